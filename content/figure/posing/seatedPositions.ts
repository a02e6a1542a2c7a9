import type { Chair } from '../animation';
import { pinArm } from './limbs';
import { createStance } from './standingPositions';
import { DOWN, type Vector } from '../geometry/vector';
import type { ArmPose, Pose } from '../skeleton/pose';

export const CHAIR_BEHIND: Chair = { x: -58, z: 0, yaw: 0 };

export function pinHandToThigh(wrist: Vector): ArmPose {
  return pinArm('world', wrist, [-1, 0, 0.4 * Math.sign(wrist[2])], {
    fingers: [1, -0.3, 0],
    palm: DOWN,
    grip: 0.2,
  });
}

export const SEATED: Pose = {
  hip: [-38, 52, 0],
  lean: 3,
  curl: -3,
  legs: createStance(11, 4),
  arms: (side) => pinHandToThigh([-15, 63, side * 12]),
};
