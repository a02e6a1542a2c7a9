import { HIP_HALF_WIDTH, LEG_REACH, SHOULDER_HALF_WIDTH, SPINE_LENGTH } from './dimensions';
import { LEFT_SIDE, RIGHT_SIDE, SIDES, type Pose, type TrunkPose } from './pose';
import { solveArm, type Arm } from './solveArm';
import { solveLeg, type Leg } from './solveLeg';
import { getClampedItem } from '../geometry/arrays';
import { clamp } from '../geometry/scalar';
import {
  createTransform,
  lerpTransform,
  toWorld,
  translateTransform,
  type Transform,
} from '../geometry/transform';
import { add, cross, getDirection, type Vector } from '../geometry/vector';

export interface Skeleton {
  /** `distance` is measured up the spine from the hip joints. */
  getSpineTransform: (distance: number) => Transform;
  pelvis: Transform;
  chest: Transform;
  head: Transform;
  legs: readonly [right: Leg, left: Leg];
  arms: readonly [right: Arm, left: Arm];
  shoulderForward: number;
  shoulderLift: number;
  breath: number;
}

const SKULL_BASE_DISTANCE = 64;
/** A foot at a greater horizontal distance from its hip does not bear a standing figure. */
const MAX_SUPPORT_DISTANCE = 72;

function getReachableHip(pose: Pose): Vector {
  const pelvis = createTransform(pose.hip, pose.lean, pose.tilt, pose.turn);
  const excessHeights = SIDES.map((side) => {
    const leg = pose.legs(side);
    if (leg.kind !== 'pinned') return 0;
    const socket = toWorld(pelvis, 0, 0, side * HIP_HALF_WIDTH);
    const horizontalDistance = Math.hypot(socket[0] - leg.ankle[0], socket[2] - leg.ankle[2]);
    if (horizontalDistance > MAX_SUPPORT_DISTANCE) return 0;
    return socket[1] - leg.ankle[1] - Math.sqrt(LEG_REACH ** 2 - horizontalDistance ** 2);
  });
  return add(pose.hip, [0, -Math.max(0, ...excessHeights), 0]);
}

/** Returns one transform for each centimetre from the hips to the base of the skull. */
function buildSpine(pose: TrunkPose): Transform[] {
  const { lean = 0, curl = 0, nod = 0, tilt = 0, sideBend = 0, headTilt = 0 } = pose;
  const { turn = 0, twist = 0, headTurn = 0 } = pose;
  const spine: Transform[] = [];
  let origin = pose.hip;
  for (let distance = 0; distance <= SKULL_BASE_DISTANCE; distance++) {
    const backWeight = clamp(distance / 40);
    const neckWeight = clamp((distance - 48) / 12);
    const transform = createTransform(
      origin,
      lean + curl * backWeight + nod * neckWeight,
      tilt + sideBend * backWeight + headTilt * neckWeight,
      turn + twist * backWeight + headTurn * neckWeight,
    );
    spine.push(transform);
    origin = add(origin, transform.up);
  }
  return spine;
}

export function solveSkeleton(pose: Pose): Skeleton {
  const { shoulderForward = 0, shoulderLift = 0, breath = 0 } = pose;
  const spine = buildSpine({ ...pose, hip: getReachableHip(pose) });
  const pelvis = getClampedItem(spine, 0);
  const chest = getClampedItem(spine, SPINE_LENGTH);
  const head = translateTransform(getClampedItem(spine, SKULL_BASE_DISTANCE), 1.6, 2, 0);

  function getSpineTransform(distance: number): Transform {
    if (distance < 0) return translateTransform(pelvis, 0, distance, 0);
    const index = Math.floor(distance);
    return lerpTransform(getClampedItem(spine, index), getClampedItem(spine, index + 1), distance - index);
  }

  function solveArmAboveLeg({ side, root, joint, hingeAxis }: Leg): Arm {
    const up = getDirection(joint, root);
    const thigh = { origin: joint, forward: cross(up, hingeAxis), up, right: hingeAxis };
    const shoulder = toWorld(chest, shoulderForward - 1.2, shoulderLift, side * SHOULDER_HALF_WIDTH);
    return solveArm({ side, shoulder, anchors: { pelvis, chest, head, thigh } }, pose.arms(side));
  }

  const rightLeg = solveLeg(pelvis, RIGHT_SIDE, pose.legs(RIGHT_SIDE));
  const leftLeg = solveLeg(pelvis, LEFT_SIDE, pose.legs(LEFT_SIDE));
  const arms = [solveArmAboveLeg(rightLeg), solveArmAboveLeg(leftLeg)] as const;
  return {
    getSpineTransform,
    pelvis,
    chest,
    head,
    legs: [rightLeg, leftLeg],
    arms,
    shoulderForward,
    shoulderLift,
    breath,
  };
}
