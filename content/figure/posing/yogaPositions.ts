import {
  getLeanOverHands,
  getPlank,
  HIGH_PLANK_INCLINE,
  PLANK_HANDS_X,
  PLANK_TOES_X,
} from './floorPositions';
import { pinArm, pinPalmToFloor, swingArm, WRIST_HEIGHT } from './limbs';
import type { FootPlacement, KeyPose } from './sequence';
import { BALL_X } from './standingPositions';
import { BACKWARD, DOWN } from '../geometry/vector';
import { RIGHT_SIDE, type ArmPose, type Side } from '../skeleton/pose';

// Positions along the mat. All share the hand position `PLANK_HANDS_X`, so the palms stay planted between them.

const MAT_FRONT_BALL_X = 40;
const KNEELING_BALL_X = -64.7;
const FOOT_Z = 9;
const HAND_Z = 20;

export function pinPrayerHand(side: Side): ArmPose {
  return pinArm('chest', [19, -13, 2.6], [0, -0.7, 1], {
    fingers: [0.2, 1, -0.08 * side],
    palm: [0, 0, -side],
    grip: 0,
  });
}

function placeFrontFoot(side: Side): FootPlacement {
  return { ball: [MAT_FRONT_BALL_X, 0, side * FOOT_Z] };
}

function placeTuckedToes(x: number, side: Side, pitch: number): FootPlacement {
  return { ball: [x, 0, side * FOOT_Z], pitch, kneeDirection: [1, -1, 0] };
}

/** The top of the foot lies on the floor. */
function placePointedFoot(x: number, side: Side): FootPlacement {
  return { ball: [x, 7, side * FOOT_Z], pitch: 150, kneeDirection: [1, -1, 0] };
}

function createHandSupportedPose(pose: Omit<KeyPose, 'arms'>, armReach = 51.4): KeyPose {
  return {
    ...pose,
    armReach,
    lean: getLeanOverHands(pose.hip, PLANK_HANDS_X, armReach),
    arms: (side) => pinPalmToFloor(PLANK_HANDS_X, side * HAND_Z),
  };
}

export const MOUNTAIN: KeyPose = {
  hip: [30, 90.2, 0],
  lean: 1,
  curl: -2,
  feet: placeFrontFoot,
  arms: () => swingArm(10, 50, 6, { grip: 0.1 }),
};

export const UPWARD_SALUTE: KeyPose = {
  ...MOUNTAIN,
  hip: [32, 90.2, 0],
  curl: -12,
  nod: -14,
  breath: 1,
  arms: () => swingArm(160, 16, 4),
};

export const FORWARD_FOLD: KeyPose = {
  hip: [15, 85, 0],
  lean: 114,
  curl: 40,
  nod: 12,
  feet: placeFrontFoot,
  arms: (side) => pinPalmToFloor(PLANK_HANDS_X, side * HAND_Z),
};

/** A fold that puts no weight on the hands. */
export const SHIN_FOLD: KeyPose = {
  ...FORWARD_FOLD,
  hip: [14, 88, 0],
  lean: 103,
  arms: () => swingArm(102, 4, 4, { grip: 0.3 }),
};

export const HALF_LIFT: KeyPose = {
  hip: [12, 88, 0],
  lean: 95,
  curl: -6,
  nod: -8,
  breath: 1,
  feet: placeFrontFoot,
  arms: (side) => pinArm('world', [33, 43, side * 13], [-1, 0.3, side * 0.4], { palm: BACKWARD, grip: 0.2 }),
};

function createLunge(rearBallX: number): KeyPose {
  return createHandSupportedPose({
    hip: [-5, 46, 0],
    nod: -16,
    feet: (side) => (side === RIGHT_SIDE ? placeTuckedToes(rearBallX, side, 70) : placeFrontFoot(side)),
  });
}

/** The rear foot is placed for `PLANK`. */
export const LONG_LUNGE = createLunge(PLANK_TOES_X);
/** The rear foot is placed for `TABLETOP`. */
export const SHORT_LUNGE = createLunge(KNEELING_BALL_X);

export const PLANK = createHandSupportedPose({
  hip: getPlank(HIGH_PLANK_INCLINE).hip,
  nod: -8,
  feet: (side) => placeTuckedToes(PLANK_TOES_X, side, 77),
});

export const LOWERED_PLANK: KeyPose = {
  hip: [10.2, 10, 0],
  lean: 87,
  curl: -6,
  nod: -4,
  feet: (side) => placePointedFoot(-86.2, side),
  arms: (side) =>
    pinArm('world', [PLANK_HANDS_X, WRIST_HEIGHT, side * HAND_Z], [-1, 0.5, 0.15 * side], {
      fingers: [1, -0.07, 0],
      palm: DOWN,
      grip: 0,
    }),
};

export const COBRA: KeyPose = { ...LOWERED_PLANK, curl: -60, breath: 1 };

/** The feet are placed as in `PLANK`. */
export const LONG_DOWNWARD_DOG = createHandSupportedPose(
  { hip: [-25, 71.6, 0], nod: 30, feet: (side) => placeTuckedToes(PLANK_TOES_X, side, 35) },
  55,
);

/** The feet are placed as in `TABLETOP`. */
export const SHORT_DOWNWARD_DOG = createHandSupportedPose(
  { hip: [-19.8, 76, 0], nod: 30, feet: (side) => placeTuckedToes(KNEELING_BALL_X, side, 28) },
  55,
);

export const TABLETOP = createHandSupportedPose({
  hip: [-6, 47.1, 0],
  nod: -2,
  breath: 1,
  feet: (side) => placePointedFoot(KNEELING_BALL_X, side),
});

export const CHILDS_POSE: KeyPose = {
  hip: [-46, 27, 0],
  lean: 82,
  curl: 34,
  nod: -18,
  feet: TABLETOP.feet,
  arms: TABLETOP.arms,
};

// Positions across the mat. The left foot stays planted, and the right foot steps out along +z.

const REAR_FOOT: FootPlacement = { ball: [BALL_X, 0, -56] };

export const MOUNTAIN_AT_MAT_END: KeyPose = {
  ...MOUNTAIN,
  hip: [1, 90.2, -47],
  feet: (side) => (side === RIGHT_SIDE ? { ball: [BALL_X, 0, -38] } : REAR_FOOT),
  arms: pinPrayerHand,
};

export const WIDE_STANCE: KeyPose = {
  hip: [0, 75, 0],
  curl: -2,
  headTurn: -30,
  breath: 1,
  feet: (side) => (side === RIGHT_SIDE ? { ball: [1, 0, 67], yaw: 86 } : REAR_FOOT),
  arms: () => swingArm(90, 89, 1, { roll: -65, grip: 0 }),
};

export const WARRIOR_TWO: KeyPose = { ...WIDE_STANCE, hip: [0, 65, 10], headTurn: -68, breath: 0 };

export const REVERSE_WARRIOR: KeyPose = {
  ...WARRIOR_TWO,
  tilt: -8,
  sideBend: -26,
  headTurn: -40,
  breath: 1,
  arms: (side) =>
    side === RIGHT_SIDE ? swingArm(166, 88, 22, { roll: 60 }) : swingArm(48, 80, 4, { roll: -65 }),
};

export const SIDE_ANGLE: KeyPose = {
  ...WARRIOR_TWO,
  tilt: 32,
  sideBend: 20,
  headTurn: 12,
  arms: (side) =>
    side === RIGHT_SIDE
      ? pinArm('world', [20, 55, 40], [-0.4, -0.4, 1], { grip: 0.2 })
      : swingArm(172, 88, 4, { roll: 60 }),
};
