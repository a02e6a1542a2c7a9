import { SUPINE } from './floorPositions';
import { pinFoot, RELAXED_ARM } from './limbs';
import { BENCH_HEIGHT, SEAT_TO_HIP } from '../apparatus/supports';
import type { Pose } from '../skeleton/pose';

/** On her back on a flat bench, with the head towards -x and a foot on the floor at each side. */
export const SUPINE_ON_BENCH: Pose = {
  ...SUPINE,
  hip: [0, BENCH_HEIGHT + SUPINE.hip[1], 0],
  legs: (side) => pinFoot([42, 0, side * 23], { yaw: side * 14, kneeDirection: [1, 1, side * 0.35] }),
};

/** Upright at bench height, with her feet flat on the floor. */
export const SEATED_ON_BENCH: Pose = {
  hip: [0, BENCH_HEIGHT + SEAT_TO_HIP, 0],
  legs: (side) => pinFoot([53, 0, side * 14], { yaw: side * 8, kneeDirection: [1, 1, side * 0.1] }),
  arms: () => RELAXED_ARM,
};
