import { ANKLE_HEIGHT, ANKLE_TO_BALL, HIP_HALF_WIDTH, SHIN_LENGTH, THIGH_LENGTH } from './dimensions';
import type { LegAngles, LegPose, PinnedLeg, Side } from './pose';
import { solveChain, type Chain } from './solveChain';
import { lerp } from '../geometry/scalar';
import { rotateTransform, toWorld, translateTransform, type Transform } from '../geometry/transform';
import { add, addScaled, cross, lerpVector, normalize, orthonormalize, UP } from '../geometry/vector';

export interface Leg extends Chain {
  side: Side;
  /** The origins of `foot` and `toes` are on the sole, under the ball. */
  foot: Transform;
  toes: Transform;
}

const ANKLE_TO_HEEL = 4;
const ANKLE_TO_TOE_TIP = 17.5;

function convertAngles(socket: Transform, side: Side, angles: LegAngles): PinnedLeg {
  const { flexion = 0, abduction = 0, turnOut = 0, kneeBend = 0, toePoint = 0 } = angles;
  const flexed = rotateTransform(socket, socket.right, flexion);
  const abducted = rotateTransform(flexed, flexed.forward, -side * abduction);
  const thigh = rotateTransform(abducted, abducted.up, -side * turnOut);
  const shin = rotateTransform(translateTransform(thigh, 0, -THIGH_LENGTH, 0), thigh.right, -kneeBend);
  const foot = rotateTransform(translateTransform(shin, 0, -SHIN_LENGTH, 0), shin.right, -toePoint);
  // A free foot slides over the floor instead of passing through it.
  const heelHeight = toWorld(foot, -ANKLE_TO_HEEL, -ANKLE_HEIGHT, 0)[1];
  const toeHeight = toWorld(foot, ANKLE_TO_TOE_TIP, -ANKLE_HEIGHT, 0)[1];
  return {
    kind: 'pinned',
    ankle: addScaled(foot.origin, UP, Math.max(0, -heelHeight, -toeHeight)),
    kneeDirection: add(thigh.forward, shin.forward),
    footForward: foot.forward,
    footUp: foot.up,
    toeBend: 0,
  };
}

function resolveTarget(socket: Transform, side: Side, pose: LegPose): PinnedLeg {
  if (pose.kind === 'pinned') return pose;
  if (pose.kind === 'swung') return convertAngles(socket, side, pose);
  const start = resolveTarget(socket, side, pose.start);
  const end = resolveTarget(socket, side, pose.end);
  return {
    kind: 'pinned',
    ankle: lerpVector(start.ankle, end.ankle, pose.fraction),
    kneeDirection: lerpVector(start.kneeDirection, end.kneeDirection, pose.fraction),
    footForward: lerpVector(start.footForward, end.footForward, pose.fraction),
    footUp: lerpVector(start.footUp, end.footUp, pose.fraction),
    toeBend: lerp(start.toeBend, end.toeBend, pose.fraction),
  };
}

export function solveLeg(pelvis: Transform, side: Side, pose: LegPose): Leg {
  const socket = translateTransform(pelvis, 0, 0, side * HIP_HALF_WIDTH);
  const target = resolveTarget(socket, side, pose);
  const chain = solveChain(socket.origin, target.ankle, THIGH_LENGTH, SHIN_LENGTH, target.kneeDirection);
  const forward = normalize(target.footForward);
  const up = orthonormalize(target.footUp, forward);
  const ankle = { origin: chain.end, forward, up, right: cross(forward, up) };
  const foot = translateTransform(ankle, ANKLE_TO_BALL, -ANKLE_HEIGHT, 0);
  return { ...chain, side, foot, toes: rotateTransform(foot, foot.right, target.toeBend) };
}
