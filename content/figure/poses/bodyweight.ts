import { CHAIR_SEAT_HEIGHT } from '../animation';
import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { add, DOWN, FORWARD, lerpVector } from '../geometry/vector';
import {
  getHipAboveAnkle,
  getPlank,
  KNEE_HEIGHT,
  pinKneelingLeg,
  pinTuckedToes,
  PLANK_TOES_X,
  PRONE,
} from '../posing/floorPositions';
import {
  pinAnkle,
  pinArm,
  pinFoot,
  pinHandToHip,
  pinPalmToFloor,
  pinPalmToSeat,
  swingArm,
  swingLeg,
} from '../posing/limbs';
import { BALL_X, CHAIR_IN_FRONT, getHinge, holdChairInFront } from '../posing/standingPositions';
import { createHold, createRep, getArc } from '../posing/timing';
import { STANDING_HEIGHT, THIGH_LENGTH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type PinnedLeg, type Side } from '../skeleton/pose';

function pinToesToSeat(side: Side): PinnedLeg {
  const leg = pinTuckedToes(PLANK_TOES_X, side * 8, 88);
  return { ...leg, ankle: add(leg.ankle, [0, CHAIR_SEAT_HEIGHT, 0]) };
}

export const bodyweightAnimations = {
  'incline-push-up': {
    durationSeconds: 3.04,
    cameraYaw: 8,
    chair: { x: 72, z: 0, yaw: 180 },
    motion: createRep(
      (depth) => ({
        ...getPlank(lerp(39.4, 28.5, depth)),
        arms: (side) => pinPalmToSeat(34, side * 18),
      }),
      { posterTime: 0.18 },
    ),
  },

  'decline-push-up': {
    durationSeconds: 3.04,
    cameraYaw: 12,
    chair: { x: -106, z: 0, yaw: 0 },
    motion: createRep(
      (depth) => {
        const incline = lerp(-1.8, -12, depth);
        return {
          hip: getHipAboveAnkle(pinToesToSeat(RIGHT_SIDE), incline),
          lean: 90 - incline,
          nod: -14,
          legs: pinToesToSeat,
          arms: (side) => pinPalmToFloor(44, side * 22),
        };
      },
      { posterTime: 0.18 },
    ),
  },

  'knee-plank': {
    durationSeconds: 4,
    cameraYaw: 12,
    motion: createHold((exhalation) => {
      const incline = 20 + 0.9 * exhalation;
      return {
        hip: [THIGH_LENGTH * cos(incline), KNEE_HEIGHT + THIGH_LENGTH * sin(incline), 0],
        lean: 97 - incline,
        nod: -4,
        shoulderForward: 1.3 * exhalation,
        legs: (side) => pinKneelingLeg(0, side * 8),
        arms: (side) =>
          pinArm('world', [105.5, 2.8, side * 11], DOWN, { fingers: [1, -0.07, 0], palm: DOWN, grip: 0 }),
      };
    }),
  },

  'knee-side-plank': {
    durationSeconds: 4,
    cameraYaw: 124,
    cameraPitch: 11,
    motion: createHold((exhalation) => {
      const incline = 23.5 + 1.4 * exhalation;
      return {
        hip: [0, 11 + THIGH_LENGTH * sin(incline), THIGH_LENGTH * cos(incline)],
        tilt: 90 - incline,
        sideBend: 4 * exhalation - 2,
        legs: () => swingLeg({ abduction: -4.5, kneeBend: 85, toePoint: 25 }),
        arms: (side) =>
          side === RIGHT_SIDE
            ? pinArm('world', [22.8, 2.8, 86], [-1, -1, 0], { palm: DOWN, grip: 0 })
            : swingArm(108 + 3 * exhalation, 90, 2, { grip: 0 }),
      };
    }),
  },

  'bulgarian-split-squat': {
    durationSeconds: 4,
    cameraYaw: 14,
    chair: { x: -112, z: -6, yaw: 0 },
    motion: createRep((depth) => ({
      hip: [lerp(-17, -29, depth), lerp(86, 53, depth), 0],
      lean: lerp(9, 18, depth),
      curl: -4,
      nod: -6 * depth,
      legs: (side) =>
        side === RIGHT_SIDE
          ? pinFoot([BALL_X, 0, 10])
          : pinAnkle([-73, CHAIR_SEAT_HEIGHT + 6, -10], { pitch: 158, kneeDirection: [0.6, -1, 0] }),
      arms: pinHandToHip,
    })),
  },

  'single-leg-sit-to-stand': {
    durationSeconds: 4,
    cameraYaw: 20,
    chair: { x: -60, z: 0, yaw: 0 },
    motion: createRep(
      (depth) => {
        const lean = 2 + 26 * depth + 16 * getArc(depth);
        return {
          hip: [lerp(0, -28, depth), lerp(90, 52, depth), 3],
          lean,
          curl: -4,
          nod: -0.4 * lean,
          legs: (side) =>
            side === RIGHT_SIDE
              ? pinFoot([BALL_X, 0, 8])
              : pinAnkle(lerpVector([30, 16, -8], [46, 20, -8], depth), {
                  pitch: lerp(-10, -50, depth),
                  kneeDirection: [1, 1, 0],
                }),
          arms: () => swingArm(lerp(62, 80, depth) + lean, 4, 6, { roll: -60 }),
        };
      },
      { posterTime: 0.34 },
    ),
  },

  'single-leg-calf-raise': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    chair: CHAIR_IN_FRONT,
    motion: createRep((lift) => ({
      hip: [3 + 7 * lift, STANDING_HEIGHT + 10, 3],
      lean: 2,
      legs: (side) =>
        side === RIGHT_SIDE
          ? pinFoot([13, 0, 8], { pitch: 44 * lift })
          : swingLeg({ flexion: 4, kneeBend: 78, toePoint: 25 }),
      arms: holdChairInFront,
    })),
  },

  'bent-over-t-raise': {
    durationSeconds: 3.04,
    cameraYaw: 56,
    motion: createRep((raise) => ({
      ...getHinge(0.72),
      shoulderForward: lerp(1.5, -2, raise),
      arms: () => swingArm(lerp(52, 88, raise), lerp(4, 92, raise), 3, { grip: 0.1, palm: FORWARD }),
    })),
  },

  'prone-w-pull': {
    durationSeconds: 4,
    cameraYaw: 16,
    cameraPitch: 36,
    motion: createRep((pull) => ({
      ...PRONE,
      curl: lerp(-12, -18, pull),
      nod: 4,
      shoulderForward: -2 * pull,
      arms: () =>
        swingArm(lerp(152, 52, pull), lerp(80, 94, pull), lerp(6, 108, pull), { palm: DOWN, grip: 0 }),
    })),
  },
} satisfies AnimationGroup;
