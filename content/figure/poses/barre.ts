import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { pinAnkle, pinArm, pinFoot, pinHandToHip, swingArm, swingLeg } from '../posing/limbs';
import {
  BALL_X,
  CHAIR_IN_FRONT,
  CHAIR_ON_LEFT,
  HAND_ON_LEFT_CHAIR,
  holdChairInFront,
} from '../posing/standingPositions';
import { createCycle, createRep, easePulse, easeStep, getArc } from '../posing/timing';
import { RIGHT_SIDE } from '../skeleton/pose';

const TURNED_OUT_LEFT_FOOT = pinFoot([9, 0, -15], { yaw: -35 });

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

  'port-de-bras': {
    durationSeconds: 6,
    cameraYaw: 72,
    isBarefoot: true,
    motion: createCycle(0.5, (time) => {
      const raise = easePulse(time, 0, 0.46, 0.5, 1);
      const opening = easePulse(time, 0.42, 0.66, 0.84, 1);
      const elevation = lerp(24, 166, raise);
      const plane = lerp(-10, 76, opening);
      const reach = lerp(46, 50, opening);
      const horizontalReach = reach * sin(elevation);
      return {
        hip: [0, 90.2, 0],
        curl: -3,
        nod: -8 * raise,
        legs: (side) => pinFoot([8, 0, side * 14], { yaw: side * 45 }),
        arms: () =>
          pinArm(
            'chest',
            [
              horizontalReach * cos(plane),
              3 * raise - reach * cos(elevation),
              15 + horizontalReach * sin(plane),
            ],
            [-sin(plane), 0, cos(plane)],
            { grip: 0.25 },
          ),
      };
    }),
  },

  'rond-de-jambe': {
    durationSeconds: 4,
    cameraYaw: 14,
    cameraPitch: 13,
    isBarefoot: true,
    chair: CHAIR_ON_LEFT,
    motion: createCycle(0.76, (time) => {
      const reach = easePulse(time, 0, 0.22, 0.78, 1);
      const angle = 160 * easeStep(time, 0.22, 0.78);
      return {
        hip: [0, 90.2, -3],
        curl: -3,
        legs: (side) =>
          side === RIGHT_SIDE
            ? swingLeg({
                flexion: 27 * reach * cos(angle),
                abduction: 27 * reach * sin(angle),
                turnOut: 35,
                toePoint: 58 * reach ** 2,
              })
            : TURNED_OUT_LEFT_FOOT,
        arms: (side) => (side === RIGHT_SIDE ? pinHandToHip(side) : HAND_ON_LEFT_CHAIR),
      };
    }),
  },

  passe: {
    durationSeconds: 3.04,
    cameraYaw: 78,
    isBarefoot: true,
    chair: CHAIR_ON_LEFT,
    motion: createRep((lift) => ({
      hip: [0, 90.2, -3 - 2 * lift],
      curl: -3,
      legs: (side) =>
        side === RIGHT_SIDE
          ? pinAnkle([4 * lift, lerp(7.5, 58, lift), lerp(5, 7, lift)], {
              pitch: 112 * lift,
              yaw: lerp(35, 66, lift),
            })
          : TURNED_OUT_LEFT_FOOT,
      arms: (side) =>
        side === RIGHT_SIDE
          ? swingArm(lerp(72, 146, lift), 72, lerp(18, 58, lift), { roll: 80 * lift, grip: 0.25 })
          : HAND_ON_LEFT_CHAIR,
    })),
  },

  battement: {
    durationSeconds: 2.4,
    cameraYaw: 4,
    isBarefoot: true,
    chair: CHAIR_ON_LEFT,
    motion: createRep((lift) => ({
      hip: [0, 90.2, -3],
      lean: -4 * lift,
      curl: -3 + 5 * lift,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({ flexion: 64 * lift, turnOut: 25, toePoint: 58 * easeStep(lift, 0.1, 0.6) })
          : TURNED_OUT_LEFT_FOOT,
      arms: (side) => (side === RIGHT_SIDE ? pinHandToHip(side) : HAND_ON_LEFT_CHAIR),
    })),
  },
} satisfies AnimationGroup;
