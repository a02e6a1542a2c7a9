import { CHAIR_SEAT_HEIGHT } from '../animation';
import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { DOWN, FORWARD } from '../geometry/vector';
import {
  getHipAboveAnkle,
  getLeanOverHands,
  getPlank,
  KNEE_HEIGHT,
  pinKneelingLeg,
  pinTuckedToes,
  PRONE,
} from '../posing/floorPositions';
import { pinArm, pinFoot, pinPalmToFloor, pinPalmToWall, swingArm, swingLeg } from '../posing/limbs';
import { BALL_X, STANDING } from '../posing/standingPositions';
import { createRep } from '../posing/timing';
import { THIGH_LENGTH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type Side } from '../skeleton/pose';

const PUSH_WALL_X = 76;

export const upperBodyAnimations = {
  'push-up': {
    durationSeconds: 3.04,
    cameraYaw: 12,
    secondaryYaw: 54,
    motion: createRep(
      (depth) => ({
        ...getPlank(lerp(17.5, 5.5, depth)),
        arms: (side) => pinPalmToFloor(39, side * 22),
      }),
      { posterTime: 0.22 },
    ),
  },

  'knee-push-up': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    motion: createRep(
      (depth) => {
        const incline = lerp(32.7, 12.5, depth);
        return {
          hip: [THIGH_LENGTH * cos(incline), KNEE_HEIGHT + THIGH_LENGTH * sin(incline), 0],
          lean: 90 - incline,
          nod: -4,
          legs: (side) => pinKneelingLeg(0, side * 8),
          arms: (side) => pinPalmToFloor(73, side * 22),
        };
      },
      { posterTime: 0.16 },
    ),
  },

  'wall-push-up': {
    durationSeconds: 3.04,
    cameraYaw: -7,
    wallX: PUSH_WALL_X,
    motion: createRep(
      (depth) => {
        const lean = lerp(11.2, 21, depth);
        const legs = (side: Side) => pinFoot([BALL_X, 0, side * 9]);
        return {
          hip: getHipAboveAnkle(legs(RIGHT_SIDE), 90 - lean),
          lean,
          nod: -4,
          headTurn: -10,
          legs,
          arms: (side) => pinPalmToWall(PUSH_WALL_X, 124, side * 21),
        };
      },
      { posterTime: 0.3 },
    ),
  },

  'pike-push-up': {
    durationSeconds: 3.04,
    cameraYaw: 6,
    motion: createRep((depth) => {
      const legs = (side: Side) => pinTuckedToes(-50, side * 8, lerp(52, 68, depth));
      const hip = getHipAboveAnkle(legs(RIGHT_SIDE), lerp(57, 41, depth));
      return {
        hip,
        lean: getLeanOverHands(hip, 39, lerp(53, 34, depth)),
        nod: lerp(14, -14, depth),
        legs,
        arms: (side) => pinPalmToFloor(39, side * 19),
      };
    }),
  },

  'chair-dip': {
    durationSeconds: 3.04,
    cameraYaw: 16,
    chair: { x: -55, z: 0, yaw: 0 },
    motion: createRep((depth) => ({
      hip: [lerp(0, -0.5, depth), lerp(50.5, 33, depth), 0],
      lean: lerp(-7, 2, depth),
      curl: -3,
      nod: 4,
      legs: (side) => pinFoot([60, 0, side * 10], { kneeDirection: [1, 1, 0] }),
      arms: (side) =>
        pinArm('world', [-21, CHAIR_SEAT_HEIGHT + 2.4, side * 19], [-1, 0, 0.1 * side], {
          fingers: FORWARD,
          palm: DOWN,
          grip: 0.6,
        }),
    })),
  },

  superman: {
    durationSeconds: 4,
    cameraYaw: 10,
    cameraPitch: 17,
    motion: createRep((lift) => ({
      ...PRONE,
      curl: -22 * lift,
      nod: lerp(-8, 4, lift),
      legs: () => swingLeg({ flexion: lerp(0.5, -16, lift), abduction: 2, toePoint: 62 }),
      arms: () => swingArm(lerp(153, 154, lift), 62, 2, { palm: DOWN, grip: 0 }),
    })),
  },

  'standing-w-pull': {
    durationSeconds: 3.04,
    cameraYaw: 72,
    motion: createRep((pull) => ({
      ...STANDING,
      curl: -2 - 3 * pull,
      shoulderForward: -1.5 * pull,
      arms: () => swingArm(lerp(158, 48, pull), lerp(84, 94, pull), lerp(6, 112, pull), { grip: 0 }),
    })),
  },
} satisfies AnimationGroup;
