import type { Chair } from '../animation';
import { CLASPED_ARM, pinFoot, pinHandToChair, RELAXED_ARM } from './limbs';
import { easePulse, easeStep, getArc } from './timing';
import { clamp, lerp } from '../geometry/scalar';
import { FORWARD } from '../geometry/vector';
import { STANDING_HEIGHT } from '../skeleton/dimensions';
import { RIGHT_SIDE, type Pose } from '../skeleton/pose';

/** The x of the ball of a foot whose ankle is under the hips. */
export const BALL_X = 11;

export function createStance(halfWidth: number, turnOut = 8): Pose['legs'] {
  return (side) => pinFoot([BALL_X, 0, side * halfWidth], { yaw: side * turnOut });
}

export const STANDING: Pose = {
  hip: [1, STANDING_HEIGHT - 0.3, 0],
  lean: 1,
  curl: -2,
  legs: createStance(12.5),
  arms: () => RELAXED_ARM,
};

export const CHAIR_IN_FRONT: Chair = { x: 42, z: 0, yaw: 0 };
export const CHAIR_ON_LEFT: Chair = { x: 10, z: -55, yaw: 90 };
export const holdChairInFront: Pose['arms'] = (side) => pinHandToChair(35, side * 14, FORWARD);
export const HAND_ON_LEFT_CHAIR = pinHandToChair(8, -47.5, [0.2, 0, -1]);

/** At a `depth` of 1 the thighs are level. */
export function getSquat(depth: number): Pose {
  return {
    ...STANDING,
    hip: [lerp(1, -24, depth), lerp(89.9, 47, depth), 0],
    lean: lerp(1, 44, depth),
    curl: lerp(-2, -12, depth),
    nod: -22 * depth,
    legs: createStance(19, 17),
  };
}

/** A hip hinge with a flat back. At a `depth` of 1 the trunk is nearly level. */
export function getHinge(depth: number): Pose {
  return {
    ...STANDING,
    hip: [lerp(1, -21, depth), lerp(89.8, 85, depth), 0],
    lean: lerp(1, 76, depth),
    curl: lerp(-2, -6, depth),
    nod: -8 * depth,
  };
}

/** One repetition over a `time` of 0 to 1, in which the left foot steps back. */
export function getReverseLunge(time: number): Pose {
  const step = easePulse(time, 0.04, 0.3, 0.7, 0.96);
  const depth = easePulse(time, 0.12, 0.48, 0.54, 0.9);
  return {
    hip: [-17 * step - 20 * depth, 90.3 - 4 * step - 35 * depth, 0],
    lean: 2 + 7 * step,
    curl: -4,
    legs: (side) =>
      side === RIGHT_SIDE
        ? pinFoot([BALL_X, 0, 10])
        : pinFoot([BALL_X - 97 * step, 7 * getArc(step), -10], {
            pitch: 58 * clamp(step * 1.6) + 18 * depth,
            kneeDirection: [1, -0.4, 0],
          }),
    arms: () => CLASPED_ARM,
  };
}

interface SideStep {
  /** 1 steps to her right and -1 to her left. */
  direction: number;
  repTime: number;
  stepLength: number;
  halfWidth: number;
}

/** The leading foot steps out and the other follows. The step is centred on z = 0. */
export function getSideStep({ direction, repTime, stepLength, halfWidth }: SideStep): {
  hipZ: number;
  legs: Pose['legs'];
} {
  const getOffset = (progress: number) => direction * stepLength * (progress - 0.5);
  return {
    hipZ: getOffset(easeStep(repTime, 0.05, 0.95)),
    legs: (side) => {
      const progress = side === direction ? easeStep(repTime, 0, 0.5) : easeStep(repTime, 0.5, 1);
      const lift = getArc(progress);
      return pinFoot([BALL_X, 4 * lift, side * halfWidth + getOffset(progress)], {
        pitch: 20 * lift,
        yaw: side * 9,
      });
    },
  };
}
