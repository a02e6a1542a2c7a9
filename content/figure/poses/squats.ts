import type { Chair } from '../animation';
import type { AnimationGroup } from './types';
import { lerp } from '../geometry/scalar';
import { FORWARD } from '../geometry/vector';
import { CLASPED_ARM, crossArmOverChest, pinFoot, pinHandToHip, swingArm, swingLeg } from '../posing/limbs';
import {
  BALL_X,
  CHAIR_IN_FRONT,
  createStance,
  getHinge,
  getReverseLunge,
  getSquat,
  holdChairInFront,
} from '../posing/standingPositions';
import {
  createAlternatingReps,
  createCycle,
  createHold,
  createRep,
  easeKeyframes,
  easePulse,
  getArc,
} from '../posing/timing';
import { STANDING_HEIGHT } from '../skeleton/dimensions';
import { RIGHT_SIDE } from '../skeleton/pose';

const SEAT: Chair = { x: -64, z: 0, yaw: 0 };

export const squatsAnimations = {
  squat: {
    durationSeconds: 3.04,
    cameraYaw: 24,
    secondaryYaw: 76,
    motion: createRep((depth) => ({
      ...getSquat(depth),
      arms: () =>
        swingArm(lerp(9, 118, depth), lerp(50, 4, Math.sqrt(depth)), lerp(12, 6, depth), { roll: -40 }),
    })),
  },

  'sit-to-stand': {
    durationSeconds: 4,
    cameraYaw: 20,
    chair: SEAT,
    motion: createCycle(0.25, (time) => {
      const rise = easePulse(time, 0.14, 0.44, 0.54, 0.88);
      const lean = easeKeyframes(time, [
        [0, 4],
        [0.2, 40],
        [0.46, 1],
        [0.52, 1],
        [0.8, 40],
        [1, 4],
      ]);
      return {
        hip: [lerp(-32, 1, rise), lerp(52, 90, rise), 0],
        lean,
        curl: -4,
        nod: -0.4 * lean,
        legs: createStance(15, 10),
        arms: () => CLASPED_ARM,
      };
    }),
  },

  'sumo-squat': {
    durationSeconds: 3.04,
    cameraYaw: 70,
    motion: createRep((depth) => ({
      hip: [lerp(2, -13, depth), lerp(86, 53, depth), 0],
      lean: 24 * depth,
      curl: -8 * depth,
      nod: -12 * depth,
      legs: createStance(42, 40),
      arms: () => CLASPED_ARM,
    })),
  },

  'reverse-lunge': {
    durationSeconds: 4,
    cameraYaw: 14,
    secondaryYaw: 62,
    motion: createCycle(0.35, getReverseLunge),
  },

  'side-lunge': {
    durationSeconds: 8,
    cameraYaw: 86,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const step = easePulse(repTime, 0.03, 0.28, 0.72, 0.97);
      const depth = easePulse(repTime, 0.18, 0.48, 0.55, 0.84);
      return {
        hip: [-24 * depth, 90.2 - 6 * step - 24 * depth, activeSide * (30 * step + 27.5 * depth)],
        lean: 42 * depth,
        curl: -10 * depth,
        nod: -22 * depth,
        legs: (side) =>
          side === activeSide
            ? pinFoot([BALL_X, 7 * getArc(step), side * (10 + 66 * step)], { yaw: side * (6 + 6 * step) })
            : pinFoot([BALL_X, 0, side * 10], { yaw: side * 6 }),
        arms: () => CLASPED_ARM,
      };
    }),
  },

  'curtsy-lunge': {
    durationSeconds: 8,
    cameraYaw: 90,
    cameraPitch: 14,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const step = easePulse(repTime, 0.03, 0.32, 0.68, 0.97);
      const depth = easePulse(repTime, 0.2, 0.48, 0.55, 0.82);
      // The foot moves back before it moves across, so that it clears the front leg.
      const crossing = step ** 3;
      return {
        hip: [-10 * step - 14 * depth, 90.2 - 7 * step - 25 * depth, activeSide * 9 * step],
        lean: 2 + 16 * depth,
        curl: -5,
        nod: -12 * depth,
        legs: (side) =>
          side === activeSide
            ? pinFoot([BALL_X, 0, side * 11], { yaw: side * 8, kneeDirection: FORWARD })
            : pinFoot([BALL_X - 66 * step, 6 * getArc(step), side * (11 - 63 * crossing)], {
                pitch: 58 * step,
                yaw: side * (8 + 34 * step),
                kneeDirection: [1, -0.4 * step, 0.4 * side * getArc(step)],
              }),
        arms: pinHandToHip,
      };
    }),
  },

  'split-squat': {
    durationSeconds: 4,
    cameraYaw: 22,
    motion: createRep((depth) => ({
      hip: [lerp(-34, -37, depth), lerp(80, 51, depth), 0],
      lean: 6,
      curl: -4,
      legs: (side) =>
        side === RIGHT_SIDE
          ? pinFoot([BALL_X, 0, 10])
          : pinFoot([-80, 0, -10], { pitch: lerp(54, 76, depth), kneeDirection: [1, -0.4, 0] }),
      arms: pinHandToHip,
    })),
  },

  'good-morning': {
    durationSeconds: 4,
    cameraYaw: 16,
    motion: createRep((depth) => ({
      ...getHinge(depth),
      arms: crossArmOverChest,
    })),
  },

  'single-leg-deadlift': {
    durationSeconds: 4,
    cameraYaw: 12,
    motion: createRep((depth) => ({
      hip: [-11 * depth, lerp(89.8, 87, depth), 3],
      lean: lerp(3, 80, depth),
      curl: -4,
      nod: -6 * depth,
      legs: (side) =>
        side === RIGHT_SIDE
          ? pinFoot([BALL_X, 0, 8])
          : swingLeg({ flexion: lerp(6, 2, depth), kneeBend: lerp(32, 4, depth), toePoint: 8 }),
      arms: () => swingArm(lerp(6, 74, depth), 0, 5, { grip: 0.25 }),
    })),
  },

  'calf-raise': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    chair: CHAIR_IN_FRONT,
    motion: createRep((lift) => ({
      hip: [3 + 7 * lift, STANDING_HEIGHT + 10, 0],
      lean: 2,
      legs: (side) => pinFoot([13, 0, side * 10], { pitch: 44 * lift }),
      arms: holdChairInFront,
    })),
  },

  'wall-sit': {
    durationSeconds: 4,
    cameraYaw: 7,
    wallX: -53,
    motion: createHold((exhalation) => ({
      hip: [-42, 50, 0],
      lean: -3,
      nod: 3 + 3 * exhalation,
      shoulderLift: 1.4 * (1 - exhalation),
      legs: createStance(11, 4),
      arms: () => CLASPED_ARM,
    })),
  },
} satisfies AnimationGroup;
