import type { MoveAnimation } from '../animation';
import { getLeanOverHands, KNEE_HEIGHT, PLANK_HANDS_X } from './floorPositions';
import { blendLimb, pinFoot, swingArm } from './limbs';
import { easeStep, getArc } from './timing';
import { cos, lerp, sin } from '../geometry/scalar';
import { add, getDistance, lerpVector, type Vector } from '../geometry/vector';
import { SHIN_LENGTH, THIGH_LENGTH } from '../skeleton/dimensions';
import { SIDES, type ArmPose, type PinnedLeg, type Pose, type Side, type TrunkPose } from '../skeleton/pose';

/** The arguments of `pinFoot`. */
export interface FootPlacement {
  ball: Vector;
  pitch?: number;
  yaw?: number;
  kneeDirection?: Vector;
}

export interface KeyPose extends TrunkPose {
  feet: (side: Side) => FootPlacement;
  arms: Pose['arms'];
  /** The distance from the chest to palms at `PLANK_HANDS_X`. Between two poses that set it, it determines `lean`. */
  armReach?: number;
}

/** A movement to `pose` that takes `seconds`. Repeating a pose holds it. */
type Transition = readonly [seconds: number, pose: KeyPose];

// prettier-ignore
const TRUNK_SCALARS = [
  'lean', 'tilt', 'turn', 'curl', 'sideBend', 'twist', 'nod', 'headTilt', 'headTurn',
  'shoulderLift', 'shoulderForward', 'breath',
] as const;
const STEP_HEIGHT_RATIO = 0.14;
const MAX_STEP_HEIGHT = 9;

function getKneeDirection({ yaw = 0, kneeDirection }: FootPlacement): Vector {
  return kneeDirection ?? [cos(yaw), 0, sin(yaw)];
}

/** A foot that changes position leaves the floor in an arc. */
function interpolateFoot(start: FootPlacement, end: FootPlacement, fraction: number): PinnedLeg {
  const stepHeight = Math.min(MAX_STEP_HEIGHT, STEP_HEIGHT_RATIO * getDistance(start.ball, end.ball));
  return pinFoot(add(lerpVector(start.ball, end.ball, fraction), [0, stepHeight * getArc(fraction), 0]), {
    pitch: lerp(start.pitch ?? 0, end.pitch ?? 0, fraction),
    yaw: lerp(start.yaw ?? 0, end.yaw ?? 0, fraction),
    kneeDirection: lerpVector(getKneeDirection(start), getKneeDirection(end), fraction),
  });
}

/** Two swung arms are interpolated by angle, so that a straight arm stays straight. */
function interpolateArm(start: ArmPose, end: ArmPose, fraction: number): ArmPose {
  if (start.kind !== 'swung' || end.kind !== 'swung') return blendLimb(start, end, fraction);
  return swingArm(
    lerp(start.elevation, end.elevation, fraction),
    lerp(start.plane, end.plane, fraction),
    lerp(start.elbowBend, end.elbowBend, fraction),
    {
      roll: lerp(start.roll ?? 0, end.roll ?? 0, fraction),
      grip: lerp(start.grip ?? 0, end.grip ?? 0, fraction),
    },
  );
}

/** Returns the hip height at `hipX` at which the knee of a leg that bends towards +x touches the floor. */
function getKneelingHipHeight({ ankle }: PinnedLeg, hipX: number): number {
  const kneeX = ankle[0] + Math.sqrt(Math.max(0, SHIN_LENGTH ** 2 - (ankle[1] - KNEE_HEIGHT) ** 2));
  return KNEE_HEIGHT + Math.sqrt(Math.max(0, THIGH_LENGTH ** 2 - (hipX - kneeX) ** 2));
}

function interpolatePose(start: KeyPose, end: KeyPose, fraction: number): Pose {
  const legs = (side: Side) => interpolateFoot(start.feet(side), end.feet(side), fraction);
  const [hipX, hipY, hipZ] = lerpVector(start.hip, end.hip, fraction);
  const minHipHeights = SIDES.map((side) => getKneelingHipHeight(legs(side), hipX));
  const pose: Pose = {
    hip: [hipX, Math.max(hipY, ...minHipHeights), hipZ],
    legs,
    arms: (side) => interpolateArm(start.arms(side), end.arms(side), fraction),
  };
  for (const key of TRUNK_SCALARS) pose[key] = lerp(start[key] ?? 0, end[key] ?? 0, fraction);
  if (start.armReach && end.armReach) {
    pose.lean = getLeanOverHands(pose.hip, PLANK_HANDS_X, lerp(start.armReach, end.armReach, fraction));
  }
  return pose;
}

function getSequencePose(startPose: KeyPose, transitions: readonly Transition[], seconds: number): Pose {
  let previousPose = startPose;
  let startSeconds = 0;
  for (const [transitionSeconds, pose] of transitions) {
    const endSeconds = startSeconds + transitionSeconds;
    if (seconds < endSeconds) {
      return interpolatePose(previousPose, pose, easeStep(seconds, startSeconds, endSeconds));
    }
    previousPose = pose;
    startSeconds = endSeconds;
  }
  return interpolatePose(previousPose, previousPose, 0);
}

/** Eases from `startPose` through `transitions`, the last of which must end in `startPose`. */
export function createSequence(
  startPose: KeyPose,
  transitions: readonly Transition[],
  { posterSeconds }: { posterSeconds: number },
): Pick<MoveAnimation, 'durationSeconds' | 'motion'> {
  const durationSeconds = transitions.reduce((total, [seconds]) => total + seconds, 0);
  return {
    durationSeconds,
    motion: {
      posterTime: posterSeconds / durationSeconds,
      getPose: (time) => getSequencePose(startPose, transitions, time * durationSeconds),
    },
  };
}
