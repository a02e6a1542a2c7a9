import type { AnimationGroup } from './types';
import { createBox } from '../apparatus/parts';
import { createBench, createSeat } from '../apparatus/supports';
import { cos, lerp, sin } from '../geometry/scalar';
import { DOWN, lerpVector, type Vector } from '../geometry/vector';
import { SEATED_ON_BENCH, SUPINE_ON_BENCH } from '../posing/benchPositions';
import { getWalkingPose } from '../posing/gait';
import { pinArm, pinFoot, pinPalmToSeat, swingArm } from '../posing/limbs';
import { getHinge, getReverseLunge } from '../posing/standingPositions';
import { createCycle, createRep, easeStep, getArc } from '../posing/timing';
import { RIGHT_SIDE, type ArmPose, type Pose, type Side, type TrunkPose } from '../skeleton/pose';

const INCLINE_TRUNK: TrunkPose = { hip: SEATED_ON_BENCH.hip, lean: -48, nod: 4 };
const STEP_HEIGHT = 34;

/** A straight arm that holds a dumbbell beside the thigh. It stays vertical when the trunk leans by `lean`. */
function hangArm(side: Side, lean = 0): ArmPose {
  return pinArm('chest', [51 * sin(lean) - 1, -51 * cos(lean), 24], [-1, 0, 0.2], {
    grip: 1,
    palm: [0, 0, -side],
  });
}

/** `wrist` is in world coordinates, for her right arm. The left is mirrored. */
function pressDumbbells([x, y, z]: Vector): Pose['arms'] {
  return (side) =>
    pinArm('world', [x, y, side * z], [0.45, -1, side * 0.7], { grip: 1, palm: [1, 0, -0.6 * side] });
}

/** A walk with a braced trunk, which does not rotate. */
function getCarryPose(time: number): Pose {
  return { ...getWalkingPose(time), turn: 0, twist: 0, headTurn: 0, arms: (side) => hangArm(side) };
}

export const dumbbellAnimations = {
  'dumbbell-bench-press': {
    durationSeconds: 3.04,
    cameraYaw: 24,
    cameraPitch: 14,
    equipment: 'dumbbells',
    isMatless: true,
    getApparatus: () => [createBench(-78, 16)],
    motion: createRep((press) => ({
      ...SUPINE_ON_BENCH,
      arms: pressDumbbells(lerpVector([-31, 67, 36], [-43, 101, 17], press)),
    })),
  },

  'incline-dumbbell-press': {
    durationSeconds: 3.04,
    cameraYaw: 20,
    equipment: 'dumbbells',
    isMatless: true,
    getApparatus: () => [createSeat(INCLINE_TRUNK)],
    motion: createRep((press) => ({
      ...SEATED_ON_BENCH,
      ...INCLINE_TRUNK,
      arms: pressDumbbells(lerpVector([-20, 88, 35], [-29, 132, 17], press)),
    })),
  },

  'step-up': {
    durationSeconds: 4,
    cameraYaw: 16,
    equipment: 'dumbbells',
    isMatless: true,
    getApparatus: () => [
      { behindFigure: [createBox('wood', [46, STEP_HEIGHT / 2, 0], [42, STEP_HEIGHT, 54])] },
    ],
    motion: createRep(
      (progress) => {
        const rise = easeStep(progress, 0.05, 0.85);
        // The trailing foot rises above the box before it moves over it.
        const footLift = easeStep(progress, 0.15, 0.75);
        const footTravel = easeStep(progress, 0.45, 1);
        const lean = 4 + 18 * getArc(progress, -0.2, 0.9);
        return {
          hip: [lerp(3, 39, easeStep(progress, 0, 0.9)), 89 + (STEP_HEIGHT + 1) * rise, 0],
          lean,
          curl: -3,
          legs: (side) =>
            side === RIGHT_SIDE
              ? pinFoot([50, STEP_HEIGHT, 10])
              : pinFoot([lerp(6, 50, footTravel), STEP_HEIGHT * footLift + 9 * getArc(footTravel), -10], {
                  pitch: 38 * getArc(progress),
                }),
          arms: (side) => hangArm(side, lean - 3),
        };
      },
      { posterTime: 0.12 },
    ),
  },

  'one-arm-dumbbell-row': {
    durationSeconds: 3.04,
    cameraYaw: 12,
    equipment: 'right-dumbbell',
    chair: { x: 64, z: -16, yaw: 180 },
    motion: createRep((pull) => ({
      hip: [-19, 83, 0],
      lean: 77,
      curl: -5,
      nod: -6,
      legs: (side) => (side === RIGHT_SIDE ? pinFoot([-28, 0, 15], { yaw: 12 }) : pinFoot([10, 0, -11])),
      arms: (side) =>
        side === RIGHT_SIDE
          ? pinArm('world', lerpVector([22, 45.5, 19], [2, 78, 22], pull), [-1, 0.8, 0.1], {
              grip: 1,
              palm: [0, 0, -1],
            })
          : pinPalmToSeat(30, -15),
    })),
  },

  'reverse-fly': {
    durationSeconds: 3.04,
    cameraYaw: 56,
    equipment: 'dumbbells',
    motion: createRep((raise) => ({
      ...getHinge(0.85),
      shoulderForward: lerp(1.5, -2, raise),
      arms: (side) =>
        swingArm(lerp(56, 76, raise), lerp(4, 84, raise), 14, {
          grip: 1,
          palm: lerpVector([0, 0, -side], DOWN, raise),
        }),
    })),
  },

  'dumbbell-reverse-lunge': {
    durationSeconds: 4,
    cameraYaw: 18,
    equipment: 'dumbbells',
    motion: createCycle(0.45, (time) => ({ ...getReverseLunge(time), arms: (side) => hangArm(side, 2) })),
  },

  'farmers-carry': {
    durationSeconds: 1.44,
    cameraYaw: 56,
    equipment: 'dumbbells',
    isMatless: true,
    motion: createCycle(0.5, getCarryPose),
  },

  'suitcase-carry': {
    durationSeconds: 1.44,
    cameraYaw: 56,
    equipment: 'right-dumbbell',
    isMatless: true,
    motion: createCycle(0.5, (time) => ({
      ...getCarryPose(time),
      arms: (side) => (side === RIGHT_SIDE ? hangArm(side) : swingArm(26, 85, 6, { grip: 0.8 })),
    })),
  },
} satisfies AnimationGroup;
