import type { AnimationGroup } from './types';
import { lerp } from '../geometry/scalar';
import { pinArm, pinFoot, pinHandToHip, swingArm, swingLeg } from '../posing/limbs';
import {
  BALL_X,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  HAND_ON_LEFT_CHAIR,
  holdChairInFront,
} from '../posing/standingPositions';
import { createRep, getArc } from '../posing/timing';
import { RIGHT_SIDE } from '../skeleton/pose';

export const barreAnimations = {
  plie: {
    durationSeconds: 4,
    cameraYaw: 82,
    secondaryYaw: 36,
    isBarefoot: true,
    motion: createRep((depth) => ({
      hip: [-2 * depth, lerp(86, 63, depth), 0],
      curl: -2,
      headTurn: -14 * depth,
      headTilt: -3 * depth,
      legs: (side) => pinFoot([7, 0, side * 45], { yaw: side * 56 }),
      arms: () =>
        pinArm(
          'chest',
          [lerp(19, 14, depth) + 12 * getArc(depth), lerp(-42, -8, depth), lerp(11, 62, depth)],
          [-0.6, 0.1, 1 - depth],
          { grip: 0.25 },
        ),
    })),
  },

  'releve-plie': {
    durationSeconds: 3.04,
    cameraYaw: 74,
    isBarefoot: true,
    chair: CHAIR_ON_LEFT,
    motion: createRep((depth) => ({
      hip: [2, lerp(95.5, 77, depth), -4],
      curl: -2,
      legs: (side) => pinFoot([5, 0, side * 9 - 4], { pitch: 44, yaw: side * 48 }),
      arms: (side) =>
        side === RIGHT_SIDE ? swingArm(146, 72, 58, { roll: 80, grip: 0.25 }) : HAND_ON_LEFT_CHAIR,
    })),
  },

  'arabesque-lift': {
    durationSeconds: 3.04,
    cameraYaw: 12,
    isBarefoot: true,
    chair: CHAIR_IN_FRONT,
    motion: createRep((lift) => ({
      hip: [-14, 89.8, -2],
      lean: lerp(22.5, 33, lift),
      curl: lerp(-10, -18, lift),
      nod: -8,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({ flexion: lerp(-6, -26, lift), turnOut: 15, kneeBend: 2, toePoint: 58 })
          : pinFoot([0, 0, -9], { yaw: -12 }),
      arms: holdChairInFront,
    })),
  },

  'standing-side-leg-lift': {
    durationSeconds: 3.04,
    cameraYaw: 76,
    isBarefoot: true,
    chair: CHAIR_ON_LEFT,
    motion: createRep((lift) => ({
      hip: [0, 90, -4 - 2 * lift],
      tilt: -5 * lift,
      sideBend: 5 * lift,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({ abduction: lerp(4, 33, lift), turnOut: 12, kneeBend: 2, toePoint: 40 * lift ** 2 })
          : pinFoot([BALL_X, 0, -11], { yaw: -14 }),
      arms: (side) => (side === RIGHT_SIDE ? pinHandToHip(side) : HAND_ON_LEFT_CHAIR),
    })),
  },
} satisfies AnimationGroup;
