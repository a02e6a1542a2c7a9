import { FOREARM_LENGTH, UPPER_ARM_LENGTH } from './dimensions';
import type { ArmAnchor, ArmPose, Blend, HandPose, PinnedArm, Side, SwungArm } from './pose';
import { solveChain, type Chain } from './solveChain';
import { clamp, cos, lerp, sin } from '../geometry/scalar';
import { toWorld, toWorldDirection, type Transform } from '../geometry/transform';
import {
  add,
  addScaled,
  cross,
  dot,
  getDirection,
  lerpVector,
  normalize,
  orthonormalize,
  rotateVector,
  scale,
  subtract,
  type Vector,
} from '../geometry/vector';

export interface Arm extends Chain {
  side: Side;
  /** At the wrist: `forward` follows the fingers, `up` leaves the palm and `right` is the thumb side. */
  hand: Transform;
  grip: number;
  isPointing: boolean;
}

export interface ArmContext {
  side: Side;
  shoulder: Vector;
  anchors: Record<Exclude<ArmAnchor, 'world'>, Transform>;
}

const RELAXED_GRIP = 0.15;
/** The shoulder joint rises by this much when the arm is overhead. */
const OVERHEAD_SHOULDER_LIFT = 3.5;

function createHand(wrist: Vector, fingers: Vector, palmDirection: Vector, side: Side): Transform {
  const palm = orthonormalize(palmDirection, fingers);
  return { origin: wrist, forward: fingers, up: palm, right: scale(cross(fingers, palm), side) };
}

function attachHand(chain: Chain, side: Side, pose: HandPose): Arm {
  const fingers = pose.fingers ? normalize(pose.fingers) : getDirection(chain.joint, chain.end);
  const palm = pose.palm ?? rotateVector(scale(chain.hingeAxis, side), fingers, side * (pose.roll ?? 0));
  return {
    ...chain,
    side,
    hand: createHand(chain.end, fingers, palm, side),
    grip: pose.grip ?? RELAXED_GRIP,
    isPointing: pose.isPointing ?? false,
  };
}

function solveSwungArm({ side, shoulder, anchors: { chest } }: ArmContext, pose: SwungArm): Arm {
  const root = addScaled(shoulder, chest.up, OVERHEAD_SHOULDER_LIFT * clamp((pose.elevation - 70) / 90));
  const down = scale(chest.up, -1);
  const swingAxis = cross(down, toWorldDirection(chest, cos(pose.plane), 0, side * sin(pose.plane)));
  const joint = addScaled(root, rotateVector(down, swingAxis, pose.elevation), UPPER_ARM_LENGTH);
  const end = addScaled(
    joint,
    rotateVector(down, swingAxis, pose.elevation + pose.elbowBend),
    FOREARM_LENGTH,
  );
  return attachHand({ root, joint, end, hingeAxis: scale(swingAxis, -1), missDistance: 0 }, side, pose);
}

function solvePinnedArm({ side, shoulder, anchors }: ArmContext, pose: PinnedArm): Arm {
  let { wrist, elbowDirection } = pose;
  if (pose.anchor !== 'world') {
    const anchor = anchors[pose.anchor];
    wrist = toWorld(anchor, wrist[0], wrist[1], side * wrist[2]);
    elbowDirection = toWorldDirection(anchor, elbowDirection[0], elbowDirection[1], side * elbowDirection[2]);
  }
  const overheadFraction = clamp((dot(wrist, anchors.chest.up) - dot(shoulder, anchors.chest.up)) / 50);
  const root = addScaled(shoulder, anchors.chest.up, OVERHEAD_SHOULDER_LIFT * overheadFraction);
  return attachHand(solveChain(root, wrist, UPPER_ARM_LENGTH, FOREARM_LENGTH, elbowDirection), side, pose);
}

function getElbowDirection(arm: Arm): Vector {
  return cross(arm.hingeAxis, getDirection(arm.root, arm.end));
}

function solveBlendedArm(context: ArmContext, pose: Blend<ArmPose>): Arm {
  const { side } = context;
  const { fraction } = pose;
  const start = solveArm(context, pose.start);
  const end = solveArm(context, pose.end);
  const chain = solveChain(
    lerpVector(start.root, end.root, fraction),
    lerpVector(start.end, end.end, fraction),
    UPPER_ARM_LENGTH,
    FOREARM_LENGTH,
    lerpVector(getElbowDirection(start), getElbowDirection(end), fraction),
  );
  // Interpolating the wrist's deviation from the forearm keeps a straight wrist straight.
  const getDeviation = (arm: Arm) => subtract(arm.hand.forward, getDirection(arm.joint, arm.end));
  const deviation = lerpVector(getDeviation(start), getDeviation(end), fraction);
  return attachHand(chain, side, {
    fingers: add(getDirection(chain.joint, chain.end), deviation),
    palm: lerpVector(start.hand.up, end.hand.up, fraction),
    grip: lerp(start.grip, end.grip, fraction),
    isPointing: start.isPointing || end.isPointing,
  });
}

export function solveArm(context: ArmContext, pose: ArmPose): Arm {
  if (pose.kind === 'swung') return solveSwungArm(context, pose);
  if (pose.kind === 'pinned') return solvePinnedArm(context, pose);
  return solveBlendedArm(context, pose);
}
