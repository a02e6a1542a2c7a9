import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { toWorld } from '../geometry/transform';
import { createArcArrow } from '../posing/arrows';
import {
  blendLimb,
  pinArm,
  pinFoot,
  pinHandToHip,
  pumpArm,
  RELAXED_ARM,
  swingArm,
  swingLeg,
} from '../posing/limbs';
import {
  BALL_X,
  CHAIR_ON_LEFT,
  createStance,
  HAND_ON_LEFT_CHAIR,
  STANDING,
} from '../posing/standingPositions';
import { createAlternatingReps, createCycle, easePulse } from '../posing/timing';
import { SHOULDER_HALF_WIDTH } from '../skeleton/dimensions';
import { RIGHT_SIDE } from '../skeleton/pose';

/** Returns the radius fraction and the angle of a spiral that leaves the centre and returns to it. */
function getSpiral(repTime: number): { radius: number; angle: number } {
  return { radius: easePulse(repTime, 0, 0.18, 0.82, 1), angle: 540 * repTime };
}

export const mobilityAnimations = {
  march: {
    durationSeconds: 1.6,
    cameraYaw: 28,
    motion: createAlternatingReps((lift, activeSide) => ({
      ...STANDING,
      hip: [1, 89.6, -2 * activeSide * lift],
      twist: -6 * activeSide * lift,
      legs: (side) =>
        side === activeSide
          ? pinFoot([BALL_X + 20 * lift, 25 * lift, side * 10], { pitch: 22 * lift })
          : pinFoot([BALL_X, 0, side * 10]),
      arms: (side) => pumpArm(-0.8 * side * activeSide * lift),
    })),
  },

  'arm-circles': {
    durationSeconds: 1.6,
    cameraYaw: 66,
    motion: createCycle(0.2, (time) => ({
      ...STANDING,
      legs: createStance(16),
      arms: () => swingArm(88 + 17 * cos(360 * time), 85 + 17 * sin(360 * time), 3, { roll: -60, grip: 0 }),
    })),
  },

  'shoulder-rolls': {
    durationSeconds: 3.2,
    cameraYaw: 20,
    isCloseUp: true,
    getArrows: ({ chest }, time) => {
      const shoulderAngle = 360 * time - 90;
      return [
        createArcArrow(
          toWorld(chest, -1, -1, SHOULDER_HALF_WIDTH),
          12.5,
          shoulderAngle - 220,
          shoulderAngle + 50,
        ),
      ];
    },
    motion: createCycle(0.56, (time) => {
      const lift = (1 - cos(360 * time)) / 2;
      const forward = sin(360 * time);
      return {
        ...STANDING,
        curl: -2 + 7 * forward,
        nod: -7 * forward,
        breath: lift,
        shoulderLift: 7.5 * lift - 2,
        shoulderForward: 5.5 * forward,
        arms: () => pinArm('chest', [6 + 11 * forward, -51 + 10 * lift, 22], [-1, 0, 0.3], { grip: 0.3 }),
      };
    }),
  },

  'hip-circles': {
    durationSeconds: 7.2,
    cameraYaw: 68,
    motion: createAlternatingReps((_, direction, repTime) => {
      const { radius, angle } = getSpiral(repTime);
      const forward = radius * cos(angle);
      const sideways = radius * direction * sin(angle);
      return {
        hip: [8 * forward, 87, 10 * sideways],
        lean: -13 * forward,
        curl: 10 * forward,
        tilt: -13 * sideways,
        sideBend: 10 * sideways,
        legs: createStance(21, 14),
        arms: pinHandToHip,
      };
    }),
  },

  'standing-side-reach': {
    durationSeconds: 7.2,
    cameraYaw: 80,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const raise = easePulse(repTime, 0, 0.38, 0.64, 1);
      const bend = activeSide * easePulse(repTime, 0.14, 0.46, 0.58, 0.88);
      return {
        ...STANDING,
        hip: [1, 90, 5 * bend],
        tilt: -3 * bend,
        sideBend: -27 * bend,
        legs: createStance(15),
        arms: (side) =>
          side === activeSide
            ? swingArm(lerp(10, 164, raise), lerp(58, 86, raise), lerp(9, 30, raise), {
                roll: lerp(-35, 60, raise),
                grip: lerp(0.3, 0.1, raise),
              })
            : blendLimb(RELAXED_ARM, pinHandToHip(side), raise),
      };
    }),
  },

  'leg-swing': {
    durationSeconds: 2,
    cameraYaw: 14,
    chair: CHAIR_ON_LEFT,
    motion: createCycle(0.25, (time) => {
      const swing = sin(360 * time);
      return {
        hip: [0, 90, -4],
        lean: 2 - 3 * swing,
        curl: 2 * swing,
        legs: (side) =>
          side === RIGHT_SIDE
            ? swingLeg({
                flexion: 11 + 35 * swing,
                abduction: 4,
                kneeBend: 8 + 16 * cos(360 * time) ** 2,
                toePoint: 12 * swing ** 2,
              })
            : pinFoot([BALL_X, 0, -9]),
        arms: (side) => (side === RIGHT_SIDE ? pinHandToHip(side) : HAND_ON_LEFT_CHAIR),
      };
    }),
  },

  'roll-down': {
    durationSeconds: 8,
    cameraYaw: 14,
    isBarefoot: true,
    motion: createCycle(0.3, (time) => {
      const curl = 62 * easePulse(time, 0.05, 0.32, 0.68, 0.94);
      const lean = 80 * easePulse(time, 0.14, 0.47, 0.54, 0.86);
      return {
        ...STANDING,
        hip: [1 - 0.19 * lean, 90 - 0.065 * lean, 0],
        lean,
        curl,
        nod: 26 * easePulse(time, 0, 0.14, 0.86, 1),
        arms: () => swingArm(3 + 0.95 * (lean + curl), 0, 8, { grip: 0.3 }),
      };
    }),
  },
} satisfies AnimationGroup;
