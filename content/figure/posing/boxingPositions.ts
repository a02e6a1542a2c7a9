import { pinArm } from './limbs';
import { lerp } from '../geometry/scalar';
import { DOWN } from '../geometry/vector';
import type { ArmPose } from '../skeleton/pose';

export const GUARD_ARM = pinArm('chest', [19, 3, 11], [0.2, -1, 0.2], { grip: 1, roll: 20 });

/** A bent arm with the elbow at shoulder height. The fist is lateral at a `sweep` of 0 and in front at 1. */
export function pinHookArm(sweep: number): ArmPose {
  return pinArm('chest', [lerp(20, 32, sweep), lerp(11, 9, sweep), lerp(45, 29, sweep)], [0.1, -0.1, 1], {
    grip: 1,
    palm: DOWN,
  });
}
