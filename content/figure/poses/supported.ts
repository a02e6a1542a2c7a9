import type { AnimationGroup } from './types';
import { lerp } from '../geometry/scalar';
import { DOWN, UP } from '../geometry/vector';
import { getBridge, getHipAboveAnkle } from '../posing/floorPositions';
import { blendLimb, FIST, pinAnkle, pinArm, pinFoot, swingLeg } from '../posing/limbs';
import { CHAIR_BEHIND, pinHandToThigh, SEATED } from '../posing/seatedPositions';
import { BALL_X, STANDING } from '../posing/standingPositions';
import { createAlternatingReps, createHold, createRep } from '../posing/timing';
import { RIGHT_SIDE, type Side } from '../skeleton/pose';

const PLANK_WALL_X = 66;

export const supportedAnimations = {
  'seated-leg-extension': {
    durationSeconds: 6,
    cameraYaw: 18,
    chair: CHAIR_BEHIND,
    motion: createAlternatingReps((extension, activeSide) => ({
      ...SEATED,
      legs: (side) =>
        blendLimb(
          SEATED.legs(side),
          swingLeg({ flexion: 90, kneeBend: 6 }),
          side === activeSide ? extension : 0,
        ),
    })),
  },

  'dumbbell-glute-bridge': {
    durationSeconds: 3.04,
    cameraYaw: 16,
    cameraPitch: 14,
    equipment: 'dumbbells',
    motion: createRep((lift) => ({
      ...getBridge(lift),
      arms: () => pinArm('pelvis', [16, 7, 13], [-0.6, 0, 1], { grip: 1, palm: DOWN }),
    })),
  },

  'chest-squeeze': {
    durationSeconds: 3.04,
    cameraYaw: 66,
    motion: createRep(
      (squeeze) => ({
        ...STANDING,
        shoulderForward: 2 * squeeze,
        arms: () =>
          pinArm(
            'chest',
            [lerp(18, 29, squeeze), 3, lerp(40, 3.5, squeeze)],
            [0, -1, lerp(0.2, -0.15, squeeze)],
            FIST,
          ),
      }),
      { posterTime: 0.24 },
    ),
  },

  'shoulder-blade-squeeze': {
    durationSeconds: 3.04,
    cameraYaw: 24,
    motion: createRep((squeeze) => ({
      ...STANDING,
      curl: -2 - 4 * squeeze,
      shoulderForward: lerp(2, -2.5, squeeze),
      arms: () => pinArm('chest', [lerp(43, 12, squeeze), -25, lerp(15, 21, squeeze)], [-1, -0.6, 0.2], FIST),
    })),
  },

  'wall-plank': {
    durationSeconds: 4,
    cameraYaw: -7,
    wallX: PLANK_WALL_X,
    motion: createHold((exhalation) => {
      const lean = 18 - exhalation;
      const legs = (side: Side) => pinFoot([BALL_X, 0, side * 9]);
      return {
        hip: getHipAboveAnkle(legs(RIGHT_SIDE), 90 - lean),
        lean,
        nod: -4,
        headTurn: -10,
        shoulderForward: 2 * exhalation,
        legs,
        arms: (side) => pinArm('world', [PLANK_WALL_X - 3, 137, side * 15], DOWN, { fingers: UP, grip: 1 }),
      };
    }),
  },

  'seated-cat-cow': {
    durationSeconds: 6.4,
    cameraYaw: 12,
    chair: CHAIR_BEHIND,
    motion: createRep((rounding) => ({
      ...SEATED,
      lean: lerp(16, -10, rounding),
      curl: lerp(-24, 38, rounding),
      nod: lerp(-10, 20, rounding),
      breath: 1 - rounding,
    })),
  },

  'seated-hamstring-stretch': {
    durationSeconds: 4.8,
    cameraYaw: 12,
    chair: CHAIR_BEHIND,
    motion: createHold((exhalation) => ({
      hip: [-22, 52, 0],
      lean: 16 + 9 * exhalation,
      curl: -6,
      nod: -4,
      legs: (side) => pinAnkle([47.5, 8, side * 9], { pitch: -55, kneeDirection: UP }),
      arms: (side) => pinHandToThigh([6, 48, side * 11]),
    })),
  },

  'chair-breathing': {
    durationSeconds: 8,
    cameraYaw: 48,
    chair: CHAIR_BEHIND,
    motion: createHold((exhalation) => ({
      ...SEATED,
      curl: lerp(-8, 2, exhalation),
      nod: lerp(-4, 5, exhalation),
      arms: (side) =>
        pinArm('chest', [lerp(11, 10, exhalation), -21, lerp(20, 15, exhalation)], [-0.3, -0.5, 1], {
          fingers: [0.5, 0, -side],
          palm: [-1, 0, -0.5 * side],
          grip: 0.1,
        }),
    })),
  },
} satisfies AnimationGroup;
