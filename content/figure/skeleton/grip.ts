import type { Arm } from './solveArm';
import { toWorld } from '../geometry/transform';
import type { Vector } from '../geometry/vector';

/** From the wrist to the axis of a handle in the closed hand. */
export const GRIP_OFFSET = { alongFingers: 6, fromPalm: 1.9 };

export function getGripCentre({ hand }: Arm): Vector {
  return toWorld(hand, GRIP_OFFSET.alongFingers, GRIP_OFFSET.fromPalm, 0);
}
