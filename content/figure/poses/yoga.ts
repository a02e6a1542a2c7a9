import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { BACKWARD, DOWN, RIGHT, UP } from '../geometry/vector';
import {
  ALL_FOURS,
  getLeanOverHands,
  KNEE_HEIGHT,
  pinKneelingLeg,
  pinTuckedToes,
  PRONE,
} from '../posing/floorPositions';
import { pinArm, pinFoot, pinPalmToFloor, swingArm, WRIST_HEIGHT } from '../posing/limbs';
import { BALL_X, createStance } from '../posing/standingPositions';
import { createCycle, createHold, createRep, easePulse } from '../posing/timing';
import { pinPrayerHand } from '../posing/yogaPositions';
import { ANKLE_TO_BALL, THIGH_LENGTH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type Pose, type Side } from '../skeleton/pose';
import { solveChain } from '../skeleton/solveChain';

/** The right foot points along +z and the left foot is turned slightly in. */
function createWideStance(halfWidth: number): Pose['legs'] {
  return (side) =>
    side === RIGHT_SIDE
      ? pinFoot([1, 0, halfWidth + ANKLE_TO_BALL], { yaw: 86 })
      : pinFoot([BALL_X, 0, -halfWidth], { yaw: 8 });
}

export const yogaAnimations = {
  'cat-cow': {
    durationSeconds: 6.4,
    cameraYaw: 10,
    isBarefoot: true,
    motion: createRep(
      (rounding) => ({
        ...ALL_FOURS,
        lean: lerp(102.6, 54, rounding),
        curl: lerp(-35, 50, rounding),
        nod: lerp(-24, 28, rounding),
        breath: 1 - rounding,
        arms: (side) => pinPalmToFloor(44, side * 16),
      }),
      { posterTime: 0 },
    ),
  },

  'childs-pose': {
    durationSeconds: 4.8,
    cameraYaw: 8,
    cameraPitch: 12,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      hip: [-33 - 0.8 * exhalation, 28.5 - 1.2 * exhalation, 0],
      lean: 84,
      curl: 34 - exhalation,
      nod: -18,
      legs: (side) => ({ ...pinKneelingLeg(3.5, side * 6), kneeDirection: [1, -0.4, side * 0.35] }),
      arms: (side) =>
        pinArm('world', [61, WRIST_HEIGHT, side * 20], [0, -0.3, side], {
          fingers: [1, -0.07, 0],
          palm: DOWN,
          grip: 0,
        }),
    })),
  },

  'downward-dog': {
    durationSeconds: 4.8,
    cameraYaw: -4,
    secondaryYaw: -42,
    isBarefoot: true,
    motion: createHold((exhalation) => {
      const legs = (side: Side) => pinTuckedToes(-64, side * 9, lerp(36, 14, exhalation));
      const [ankleX, ankleY] = legs(RIGHT_SIDE).ankle;
      const hip = solveChain(
        [ankleX, ankleY, 0],
        [52, WRIST_HEIGHT, 0],
        lerp(79, 82.7, exhalation),
        100.1,
        UP,
      ).joint;
      return {
        hip,
        lean: getLeanOverHands(hip, 52, 55.15),
        nod: 34,
        legs,
        arms: (side) => pinPalmToFloor(52, side * 17),
      };
    }),
  },

  cobra: {
    durationSeconds: 5.6,
    cameraYaw: 14,
    isBarefoot: true,
    motion: createCycle(0.5, (time) => {
      const lift = easePulse(time, 0.02, 0.36, 0.68, 0.98);
      return {
        ...PRONE,
        curl: lerp(-6, -60, lift),
        breath: lift,
        arms: (side) =>
          pinArm('world', [35, WRIST_HEIGHT, side * 21], [-1, 0.5, 0.15 * side], {
            fingers: [1, -0.07, 0],
            palm: DOWN,
            grip: 0,
          }),
      };
    }),
  },

  'warrior-two': {
    durationSeconds: 4.8,
    cameraYaw: 84,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      hip: [0, lerp(68, 64.5, exhalation), lerp(7, 10.5, exhalation)],
      curl: -2,
      headTurn: -68,
      legs: createWideStance(56),
      arms: () => swingArm(91 - 2 * exhalation, 89, 1, { roll: -65, grip: 0 }),
    })),
  },

  triangle: {
    durationSeconds: 4.8,
    cameraYaw: 86,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      hip: [0, 82, -9],
      tilt: 50,
      sideBend: 26 + 4 * exhalation,
      headTurn: 18,
      legs: createWideStance(45),
      arms: (side) =>
        side === RIGHT_SIDE
          ? pinArm('world', [6, 33, 31], [-1, 0, 0.4], { grip: 0.35, palm: BACKWARD })
          : swingArm(98 + exhalation, 90, 1, { grip: 0 }),
    })),
  },

  tree: {
    durationSeconds: 4.8,
    cameraYaw: 82,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      hip: [0, 90.4, -3.5 + exhalation],
      tilt: -3,
      sideBend: 5 - 2 * exhalation,
      curl: -2,
      shoulderLift: 1 - exhalation,
      legs: (side) =>
        side === RIGHT_SIDE
          ? {
              kind: 'pinned',
              ankle: [5, 75, 3.5],
              kneeDirection: [0.4, -0.5, 1],
              footForward: [0.1, -1, -0.08],
              footUp: RIGHT,
              toeBend: 0,
            }
          : pinFoot([BALL_X, 0, -7], { yaw: -6 }),
      arms: pinPrayerHand,
    })),
  },

  'chair-pose': {
    durationSeconds: 4.8,
    cameraYaw: 24,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      hip: [-20 - 2 * exhalation, 68 - 4 * exhalation, 0],
      lean: 38 + 2 * exhalation,
      curl: -10,
      nod: 0,
      legs: createStance(9, 0),
      arms: () => swingArm(173, 10, 3, { grip: 0 }),
    })),
  },

  'low-lunge': {
    durationSeconds: 4.8,
    cameraYaw: 16,
    isBarefoot: true,
    motion: createHold((exhalation) => {
      const thighAngle = lerp(24, 33, exhalation);
      return {
        hip: [THIGH_LENGTH * sin(thighAngle), KNEE_HEIGHT + THIGH_LENGTH * cos(thighAngle), 0],
        lean: 6,
        curl: -9,
        legs: (side) =>
          side === RIGHT_SIDE ? pinFoot([74, 0, 10], { kneeDirection: [1, 1, 0] }) : pinKneelingLeg(0, -9),
        arms: (side) =>
          pinArm('world', [47 + 4 * exhalation, 56, 9 + side * 4], [-1, -0.4, side * 0.6], {
            fingers: [1, -0.1, 0],
            palm: DOWN,
            grip: 0.3,
          }),
      };
    }),
  },
} satisfies AnimationGroup;
