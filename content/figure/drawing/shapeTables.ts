import { createSpline } from '../geometry/spline';
import { createProfile } from '../geometry/surface';

// Profile rows are [distance along the bone, front, back, half width].

export const TORSO_PROFILE = createProfile([
  [-9.5, 1, 7.5, 3],
  [-7, 5, 10, 11],
  [-2, 7.8, 12, 16.4],
  [4, 8.8, 11.8, 16.6],
  [11, 9, 9.2, 14.2],
  [19, 8.7, 6.9, 11.8],
  [27, 9.4, 7.6, 12.4],
  [30.5, 11.6, 8.2, 13.1],
  [34.5, 13.3, 8.7, 13.7],
  [39.5, 10.6, 9, 13.8],
  [44, 7.2, 8.5, 15],
  [48, 4.9, 7, 14.6],
  [50.5, 3.9, 5.7, 8.4],
  [53.5, 3.8, 4.6, 4.6],
  [57, 4.2, 4, 4.1],
  [63, 4.6, 3.6, 4.1],
]);

export const THIGH_PROFILE = createProfile([
  [0, 8.6, 9, 8.8],
  [8, 8.8, 8.8, 8.7],
  [18, 8.2, 7.6, 7.7],
  [30, 6.5, 5.9, 6],
  [42, 4.9, 4.9, 4.8],
]);

export const SHIN_PROFILE = createProfile([
  [0, 4.9, 4.9, 4.8],
  [6, 4.3, 5.4, 4.8],
  [13, 4, 6.3, 5.1],
  [24, 3.4, 4.5, 3.9],
  [35, 2.8, 2.9, 2.7],
  [42, 3, 3, 2.7],
]);

export const UPPER_ARM_PROFILE = createProfile([
  [0, 4.6, 4.6, 4.6],
  [6, 4.6, 4.6, 4.5],
  [15, 4, 4, 3.8],
  [28, 3.1, 3.1, 3.1],
]);

export const FOREARM_PROFILE = createProfile([
  [0, 3.1, 3.1, 3.1],
  [6, 3.5, 3.5, 3.3],
  [16, 2.5, 2.5, 2.5],
  [24, 2, 2, 2],
]);

export const HEAD_PROFILE = createProfile([
  [-11.6, 7.4, -5.4, 1.2],
  [-10.7, 8.7, -2.6, 3.2],
  [-8.2, 9.1, 1.2, 5.6],
  [-5, 9.5, 5.2, 7.1],
  [-1, 9.3, 8.4, 7.8],
  [3, 9.4, 9.4, 8],
  [7, 8, 8.3, 6.9],
  [10, 4.7, 5.1, 4.2],
  [11.3, 0.6, 0.8, 0.6],
]);

/** Spine distance of the upper edge of the top, by angle from the front. */
export const NECKLINE = createSpline([
  [0, 44.2],
  [15, 45],
  [32, 48],
  [55, 50.2],
  [90, 50.8],
  [140, 50.4],
  [180, 49.6],
]);

/** Height of the hairline above the centre of the head, by angle from the front. */
export const HAIRLINE = createSpline([
  [-180, -6.5],
  [-125, -5.5],
  [-100, 0],
  [-80, -0.5],
  [-55, 3.6],
  [-22, 7.2],
  [0, 5.8],
  [30, 4.2],
  [58, 2.2],
  [80, -0.8],
  [100, 0],
  [125, -5.5],
  [180, -6.5],
]);
