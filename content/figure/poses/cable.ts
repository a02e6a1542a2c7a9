import type { AnimationGroup } from './types';
import { createHeldBar, getGripMidpoint } from '../apparatus/bars';
import { createCableStation, createForkedCable, type CableStation } from '../apparatus/cables';
import { createRoller } from '../apparatus/machines';
import { createBox, createFrameTube, FRAME_RADIUS, type Apparatus } from '../apparatus/parts';
import { createBench } from '../apparatus/supports';
import { lerp } from '../geometry/scalar';
import { DOWN, lerpVector, UP } from '../geometry/vector';
import { SEATED_ON_BENCH } from '../posing/benchPositions';
import { gripBar } from '../posing/grips';
import { FIST, pinAnkle, pinArm, swingArm } from '../posing/limbs';
import { createStance, STANDING } from '../posing/standingPositions';
import { createRep } from '../posing/timing';

const PULLDOWN_STATION: CableStation = { stack: { x: 96, height: 182 }, pulley: [8, 182, 0], restLength: 24 };
const ROW_STATION: CableStation = { stack: { x: 130, height: 140 }, pulley: [102, 58, 0], restLength: 22 };
const FACE_PULL_STATION: CableStation = {
  stack: { x: 136, height: 182 },
  pulley: [108, 152, 0],
  restLength: 10,
};
const PUSHDOWN_STATION: CableStation = {
  stack: { x: 84, height: 186 },
  pulley: [46, 186, 0],
  restLength: 60,
};
const PALLOF_STATION: CableStation = {
  stack: { x: 60, z: 125, height: 165 },
  pulley: [33, 118, 125],
  restLength: 92,
};

const THIGH_PAD_FRAME: Apparatus = {
  behindTorso: [
    createFrameTube([0, FRAME_RADIUS, 0], [77, FRAME_RADIUS, 0]),
    createFrameTube([30, FRAME_RADIUS, 0], [30, 62, 0]),
  ],
};

const ROW_FOOT_PITCH = -58;
const ROW_FOOTPLATE: Apparatus = {
  behindFigure: [
    createFrameTube([0, FRAME_RADIUS, 0], [111, FRAME_RADIUS, 0]),
    createFrameTube([96, FRAME_RADIUS, 0], [85, 26, 0]),
    createBox('iron', [83, 27, 0], [34, 3, 42], ROW_FOOT_PITCH),
  ],
};

export const cableAnimations = {
  'lat-pulldown': {
    durationSeconds: 3.04,
    cameraYaw: 38,
    isMatless: true,
    getApparatus: (skeleton) => [
      createCableStation(PULLDOWN_STATION, getGripMidpoint(skeleton)),
      THIGH_PAD_FRAME,
      createBench(-20, 20),
      createRoller([30, 62, 0]),
      createHeldBar(skeleton, 54),
    ],
    motion: createRep(
      (pull) => ({
        ...SEATED_ON_BENCH,
        lean: lerp(-7, -12, pull),
        curl: lerp(-2, -7, pull),
        nod: 3,
        arms: gripBar({
          bar: lerpVector([5, 152, 0], [4, 98, 0], pull),
          halfWidth: 33,
          handPitch: lerp(82, 70, pull),
          elbowDirection: [0.1 - 0.3 * pull, -1, 0.6],
        }),
      }),
      { posterTime: 0.36 },
    ),
  },

  'seated-cable-row': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    isMatless: true,
    getApparatus: (skeleton) => [
      ...createForkedCable(ROW_STATION, skeleton, 19),
      ROW_FOOTPLATE,
      createBench(-36, 26),
    ],
    motion: createRep((pull) => ({
      ...SEATED_ON_BENCH,
      lean: lerp(7, -2, pull),
      curl: lerp(-2, -5, pull),
      shoulderForward: lerp(2, -2, pull),
      legs: (side) => pinAnkle([72, 27, side * 12], { pitch: ROW_FOOT_PITCH, kneeDirection: UP }),
      arms: (side) =>
        pinArm(
          'world',
          [lerp(50, 6, pull), lerp(72, 72, pull), side * lerp(8, 16, pull)],
          [-1, -0.7, side * 0.45],
          {
            grip: 1,
            palm: [0, 0, -side],
          },
        ),
    })),
  },

  'face-pull': {
    durationSeconds: 3.04,
    cameraYaw: 30,
    cameraPitch: 18,
    isMatless: true,
    getApparatus: (skeleton) => createForkedCable(FACE_PULL_STATION, skeleton, 36),
    motion: createRep((pull) => ({
      ...STANDING,
      hip: [0, 89, 0],
      lean: -2,
      shoulderForward: lerp(2, -2, pull),
      legs: createStance(15),
      arms: (side) =>
        pinArm('chest', lerpVector([50, 8, 7], [9, 13, 29], pull), [-0.3, -0.25, 1], {
          grip: 1,
          palm: lerpVector(DOWN, [0.6, -0.3, -side], pull),
        }),
    })),
  },

  'triceps-pushdown': {
    durationSeconds: 3.04,
    cameraYaw: 28,
    isMatless: true,
    getApparatus: (skeleton) => [
      createCableStation(PUSHDOWN_STATION, getGripMidpoint(skeleton)),
      createHeldBar(skeleton, 30),
    ],
    motion: createRep(
      (extension) => ({
        ...STANDING,
        hip: [-4, 88.5, 0],
        lean: 12,
        arms: () => swingArm(22, 0, lerp(98, 8, extension), { grip: 1, roll: -90 }),
      }),
      { posterTime: 0.22 },
    ),
  },

  'pallof-press': {
    durationSeconds: 4,
    cameraYaw: 52,
    cameraPitch: 12,
    isMatless: true,
    getApparatus: (skeleton) => createForkedCable(PALLOF_STATION, skeleton, 12),
    motion: createRep((press) => ({
      ...STANDING,
      hip: [-4, 86, 0],
      lean: 6,
      curl: -4,
      legs: createStance(20, 10),
      arms: () => pinArm('chest', [lerp(17, 48, press), lerp(-14, -11, press), 4], [-0.3, -1, 0.5], FIST),
    })),
  },
} satisfies AnimationGroup;
