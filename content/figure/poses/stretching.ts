import type { AnimationGroup } from './types';
import { clamp, cos, lerp, sin } from '../geometry/scalar';
import { BACKWARD, add, DOWN, FORWARD, type Vector } from '../geometry/vector';
import { getBreathArrows } from '../posing/arrows';
import { CROSS_LEGGED, SUPINE } from '../posing/floorPositions';
import { blendLimb, pinAnkle, pinArm, pinFoot, pinPalmToWall, swingArm, swingLeg } from '../posing/limbs';
import { CHAIR_IN_FRONT, holdChairInFront, STANDING } from '../posing/standingPositions';
import { createAlternatingReps, createHold, createRep, easePulse } from '../posing/timing';
import { STANDING_HEIGHT } from '../skeleton/dimensions';
import { RIGHT_SIDE, type Side } from '../skeleton/pose';

export const stretchingAnimations = {
  'hamstring-stretch': {
    durationSeconds: 4.8,
    cameraYaw: 6,
    motion: createHold((exhalation) => ({
      hip: [-15 - 3 * exhalation, 80, 0],
      lean: 44 + 8 * exhalation,
      curl: -6,
      nod: -10,
      legs: (side) => (side === RIGHT_SIDE ? pinAnkle([27, 8, 9], { pitch: -42 }) : pinFoot([6, 0, -9])),
      arms: () =>
        pinArm('thigh', [10, 22, 1], [0.2, 1, 0.8], { fingers: [0.55, -0.85, 0], palm: [-1, -0.5, 0] }),
    })),
  },

  'quad-stretch': {
    durationSeconds: 4.8,
    cameraYaw: 6,
    isBarefoot: true,
    chair: CHAIR_IN_FRONT,
    motion: createHold((exhalation) => {
      const ankle: Vector = [-17 - 2 * exhalation, 82 + 3 * exhalation, 9];
      return {
        hip: [8, 90, -2],
        lean: 3,
        curl: -4,
        twist: -10,
        headTurn: 10,
        legs: (side) =>
          side === RIGHT_SIDE
            ? pinAnkle(ankle, { pitch: 205, kneeDirection: [0.3, -1, 0] })
            : pinFoot([18, 0, -7]),
        arms: (side) =>
          side === RIGHT_SIDE
            ? pinArm('world', add(ankle, [1, 7, 4.5]), [-1, 0.3, 0.3], { grip: 0.65, palm: [0, 0, -1] })
            : holdChairInFront(side),
      };
    }),
  },

  'calf-stretch': {
    durationSeconds: 4.8,
    cameraYaw: -7,
    wallX: 62,
    motion: createHold((exhalation) => ({
      hip: [4 * exhalation, STANDING_HEIGHT, 0],
      lean: 20 + 2 * exhalation,
      curl: -4,
      nod: -8,
      headTurn: -10,
      legs: (side) => pinFoot([side === RIGHT_SIDE ? -26 : 34, 0, side * 9]),
      arms: (side) => pinPalmToWall(62, 124, side * 17),
    })),
  },

  'chest-opener': {
    durationSeconds: 4.8,
    cameraYaw: 12,
    motion: createHold((opening) => {
      const extension = lerp(22, 33, opening);
      return {
        ...STANDING,
        curl: -4 - 5 * opening,
        breath: opening,
        shoulderForward: -2.5,
        arms: () =>
          pinArm('chest', [-3.7 - 50 * sin(extension + 5), -50 * cos(extension + 5), 3], [-1, 0.5, 0.6], {
            grip: 0.85,
          }),
      };
    }),
  },

  'knees-to-chest': {
    durationSeconds: 4.8,
    cameraYaw: 10,
    cameraPitch: 12,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      ...SUPINE,
      hip: [3, 14, 0],
      lean: -103,
      curl: 12,
      legs: () => swingLeg({ flexion: 114 + 9 * exhalation, abduction: 4, kneeBend: 132, toePoint: 35 }),
      arms: (side) => pinArm('thigh', [-5, 7, 7], [0, 0.6, 1], { grip: 0.55, palm: [0, -0.4, -side] }),
    })),
  },

  butterfly: {
    durationSeconds: 4.8,
    cameraYaw: 78,
    cameraPitch: 15,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      ...CROSS_LEGGED,
      lean: 13 + 3 * exhalation,
      nod: -8,
      legs: (side) => ({
        kind: 'pinned',
        ankle: [29, 5, side * 7.6],
        kneeDirection: [0, lerp(0.45, 0.28, exhalation), side],
        footForward: FORWARD,
        footUp: [0, 0.15, side],
        toeBend: 0,
      }),
      arms: (side) =>
        pinArm('world', [28, 12, side * 11], [-0.5, 0, side], {
          grip: 0.6,
          fingers: [0.8, -0.6, -0.3 * side],
          palm: DOWN,
        }),
    })),
  },

  'seated-side-bend': {
    durationSeconds: 8,
    cameraYaw: 82,
    cameraPitch: 13,
    isBarefoot: true,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const raise = easePulse(repTime, 0, 0.38, 0.64, 1);
      const bend = easePulse(repTime, 0.14, 0.44, 0.6, 0.88);
      const getRestingArm = (side: Side, slide: number) =>
        pinArm('world', [2, 8.5 - 4 * slide, side * (36 + 17 * slide)], [-1, 0, 0.3 * side], {
          fingers: [0.1, -0.45 + 0.3 * slide, side],
          palm: DOWN,
          grip: 0.1,
        });
      const raisedArm = swingArm(lerp(27, 164, raise), 86, lerp(4, 32, raise), {
        roll: lerp(-90, 60, raise),
      });
      return {
        ...CROSS_LEGGED,
        sideBend: -34 * activeSide * bend,
        arms: (side) =>
          side === activeSide
            ? blendLimb(getRestingArm(side, 0), raisedArm, clamp(raise * 5))
            : getRestingArm(side, bend),
      };
    }),
  },

  'neck-stretch': {
    durationSeconds: 8,
    cameraYaw: 82,
    isCloseUp: true,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const stretch = easePulse(repTime, 0, 0.32, 0.7, 1);
      return {
        ...STANDING,
        headTilt: 32 * activeSide * stretch,
        shoulderLift: -stretch,
        breath: 1 - stretch,
      };
    }),
  },

  'seated-breathing': {
    durationSeconds: 8,
    cameraYaw: 48,
    cameraPitch: 13,
    matAxis: 'z',
    isBarefoot: true,
    getArrows: getBreathArrows,
    motion: createHold((exhalation) => ({
      ...CROSS_LEGGED,
      lean: lerp(6, -1, exhalation),
      curl: lerp(-13, 7, exhalation),
      nod: lerp(0, 3, exhalation),
      breath: 2.4 * (1 - exhalation),
      // The right hand rides on the abdomen and the left on the chest.
      arms: (side) =>
        pinArm(
          'chest',
          side === RIGHT_SIDE ? [lerp(13, 12, exhalation), -28, 9] : [lerp(17, 15, exhalation), -10, 7],
          [0, -0.6, 1],
          {
            fingers: [0.1, side === RIGHT_SIDE ? -0.1 : 0.5, -side],
            palm: BACKWARD,
            grip: 0.1,
          },
        ),
    })),
  },

  'sun-breath': {
    durationSeconds: 7.2,
    cameraYaw: 74,
    isBarefoot: true,
    motion: createRep(
      (raise) => ({
        ...STANDING,
        curl: -2 - 5 * raise,
        nod: -12 * raise,
        breath: raise,
        arms: () =>
          swingArm(lerp(13, 168, raise), 80, lerp(5, 22, raise ** 2), {
            roll: lerp(-10, 80, raise),
            grip: 0.05,
          }),
      }),
      { posterTime: 0.31 },
    ),
  },
} satisfies AnimationGroup;
