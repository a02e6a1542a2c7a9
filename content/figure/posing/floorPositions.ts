import { pinAnkle, pinArm, pinFoot, pinPalmToFloor, swingLeg, WRIST_HEIGHT } from './limbs';
import { atan2, cos, lerp, sin } from '../geometry/scalar';
import { DOWN, subtract, UP, type Vector } from '../geometry/vector';
import { LEG_REACH, SHIN_LENGTH, SPINE_LENGTH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type PinnedLeg, type Pose } from '../skeleton/pose';
import { solveChain } from '../skeleton/solveChain';

export const KNEE_HEIGHT = 5.2;
export const PLANK_TOES_X = -78;
export const PLANK_HANDS_X = 47;
/** The incline of the body when the arms are straight. */
export const HIGH_PLANK_INCLINE = 18.1;
const STRAIGHT_ARM_REACH = 50.6;

/** Returns the `lean` that puts the chest at `reach` from hands on the floor at `handsX`. */
export function getLeanOverHands(hip: Vector, handsX: number, reach = STRAIGHT_ARM_REACH): number {
  const chest = solveChain(hip, [handsX, WRIST_HEIGHT, 0], SPINE_LENGTH, reach, [1, 1, 0]).joint;
  const [x, y] = subtract(chest, hip);
  return atan2(x, y);
}

/** Returns the hip position that is `reach` from the ankle of `leg`, at `incline` above the horizontal. */
export function getHipAboveAnkle({ ankle }: PinnedLeg, incline: number, reach = LEG_REACH): Vector {
  return [ankle[0] + reach * cos(incline), ankle[1] + reach * sin(incline), 0];
}

export function pinTuckedToes(x: number, z: number, pitch: number): PinnedLeg {
  return pinFoot([x, 0, z], { pitch, kneeDirection: [0.4, -1, 0] });
}

/** A shin that lies on the floor behind a knee at `kneeX`. */
export function pinKneelingLeg(kneeX: number, z: number): PinnedLeg {
  return pinAnkle([kneeX - SHIN_LENGTH, 5.6, z], { pitch: 150, kneeDirection: [1, -1, 0] });
}

export function getPlank(incline: number, stanceHalfWidth = 8): Pose {
  const legs = (side: number) => pinTuckedToes(PLANK_TOES_X, side * stanceHalfWidth, 86 - incline / 2);
  return {
    hip: getHipAboveAnkle(legs(RIGHT_SIDE), incline),
    lean: 90 - incline,
    nod: -8,
    legs,
    arms: (side) => pinPalmToFloor(PLANK_HANDS_X, side * 16),
  };
}

export const ALL_FOURS: Pose = {
  hip: [0, 47.2, 0],
  lean: 82.8,
  nod: -2,
  legs: (side) => pinKneelingLeg(0, side * 9),
  arms: (side) => pinPalmToFloor(45, side * 16),
};

/** On her back, knees bent, with the head towards -x. */
export const SUPINE: Pose = {
  hip: [3, 11.5, 0],
  lean: -93,
  nod: 4,
  legs: (side) => pinFoot([56, 0, side * 10], { kneeDirection: UP }),
  arms: (side) =>
    pinArm('world', [8.5, WRIST_HEIGHT, side * 24], [0, -0.1, side], {
      fingers: [1, -0.07, 0],
      palm: DOWN,
      grip: 0,
    }),
};

/** Pivots the trunk about the shoulders. At a `lift` of 1 the knees, hips and shoulders are in line. */
export function getBridge(lift: number): Pose {
  const lean = lerp(-93, -118, lift);
  return {
    ...SUPINE,
    hip: [-42 - SPINE_LENGTH * sin(lean), 9.2 - SPINE_LENGTH * cos(lean), 0],
    lean,
    nod: lerp(4, 48, lift),
  };
}

export const PRONE: Pose = {
  ...ALL_FOURS,
  hip: [0, 10, 0],
  lean: 87,
  nod: -4,
  legs: () => swingLeg({ flexion: 0.5, toePoint: 62 }),
};

/** On her left side, facing +x, with her head on her left hand. */
export const SIDE_LYING: Pose = {
  hip: [0, 17.5, 0],
  tilt: -90,
  sideBend: 21,
  headTilt: 22,
  legs: () => swingLeg({ flexion: 28, abduction: 5, kneeBend: 62 }),
  arms: (side) =>
    side === RIGHT_SIDE
      ? pinArm('world', [23, WRIST_HEIGHT, -34], [0.3, 0.6, 1], {
          fingers: [0.5, -0.07, -1],
          palm: DOWN,
          grip: 0,
        })
      : pinArm('world', [2, 25, -67.5], [0.1, -1, -1], {
          fingers: [-0.1, 0.8, -0.5],
          palm: [0, 0.5, 1],
          grip: 0.2,
        }),
};

export const CROSS_LEGGED: Pose = {
  hip: [0, 10, 0],
  lean: 2,
  curl: -3,
  legs: (side) => ({
    kind: 'pinned',
    ankle: [side === RIGHT_SIDE ? 33 : 22, 5, -6 * side],
    kneeDirection: [0.3, 0.22, side],
    footForward: [0.15, 0, -side],
    footUp: [1, 0.15, 0],
    toeBend: 0,
  }),
  arms: () => pinArm('pelvis', [19, 13, 31], [-1, -0.4, 0.3], { palm: DOWN, grip: 0.3 }),
};
