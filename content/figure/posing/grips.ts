import { pinArm } from './limbs';
import { atan2, cos, sin } from '../geometry/scalar';
import { addScaled, type Vector } from '../geometry/vector';
import { FOREARM_LENGTH, UPPER_ARM_LENGTH } from '../skeleton/dimensions';
import { GRIP_OFFSET } from '../skeleton/grip';
import type { Pose } from '../skeleton/pose';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const STRAIGHT_ARM_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH - 0.1;

interface BarGrip {
  /** The centre of a bar that lies along z. */
  bar: Vector;
  halfWidth: number;
  /** The direction of the hands: 0 is forward, 90 is up and -90 is down. */
  handPitch: number;
  /** For her right arm. The left is mirrored. */
  elbowDirection: Vector;
}

/** Both hands on a bar, in an overhand grip. */
export function gripBar({ bar, halfWidth, handPitch, elbowDirection }: BarGrip): Pose['arms'] {
  const fingers: Vector = [cos(handPitch), sin(handPitch), 0];
  const palm: Vector = [sin(handPitch), -cos(handPitch), 0];
  const [wristX, wristY] = addScaled(
    addScaled(bar, fingers, -GRIP_OFFSET.alongFingers),
    palm,
    -GRIP_OFFSET.fromPalm,
  );
  const [elbowX, elbowY, elbowZ] = elbowDirection;
  return (side) =>
    pinArm('world', [wristX, wristY, side * halfWidth], [elbowX, elbowY, side * elbowZ], {
      grip: 1,
      fingers,
      palm,
    });
}

/** Returns `pose` with straight arms that hang to a bar at `barX`. */
export function addHangingGrip(pose: Pose, barX: number, halfWidth: number): Pose {
  const [shoulderX, shoulderY, shoulderZ] = solveSkeleton(pose).arms[0].root;
  const reach = Math.sqrt(STRAIGHT_ARM_LENGTH ** 2 - (halfWidth - shoulderZ) ** 2) + GRIP_OFFSET.alongFingers;
  const drop = Math.sqrt(reach ** 2 - (barX - shoulderX) ** 2);
  return {
    ...pose,
    arms: gripBar({
      bar: [barX, shoulderY - drop, 0],
      halfWidth,
      handPitch: atan2(-drop, barX - shoulderX),
      elbowDirection: [-1, 0, 0.5],
    }),
  };
}
