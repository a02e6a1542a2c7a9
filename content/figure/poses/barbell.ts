import type { AnimationGroup } from './types';
import { createBarbell, createBarPad, FULL_PLATE_RADIUS, SMALL_PLATE_RADIUS } from '../apparatus/bars';
import { BENCH_HEIGHT, createBench, createCrosswiseBench, createRack } from '../apparatus/supports';
import { lerp } from '../geometry/scalar';
import { createSpline } from '../geometry/spline';
import { createTransform, toWorld } from '../geometry/transform';
import { lerpVector } from '../geometry/vector';
import { SUPINE_ON_BENCH } from '../posing/benchPositions';
import { addHangingGrip, gripBar } from '../posing/grips';
import { pinFoot } from '../posing/limbs';
import { createStance, getHinge, getSquat, STANDING } from '../posing/standingPositions';
import { createRep, easeStep } from '../posing/timing';
import type { Pose } from '../skeleton/pose';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const SQUAT_RACK = createRack({
  x: 84,
  height: 166,
  hookHeight: 126,
  facing: -1,
  safetyArm: { height: 66, length: 88 },
});
const BENCH_PRESS_RACK = createRack({
  x: -68,
  height: 112,
  hookHeight: 96,
  facing: 1,
  safetyArm: { height: 61, length: 38 },
});
const HIP_THRUST_BENCH_EDGE_X = -45;

// The middle knots are at knee height: the knees move back before the trunk rises, so the bar goes straight up.
// prettier-ignore
const DEADLIFT_PATH = {
  getHipX: createSpline([[0, -30], [0.45, -27], [1, 1]]),
  getHipY: createSpline([[0, 59.4], [0.45, 78], [1, 90]]),
  getLean: createSpline([[0, 67], [0.45, 57], [1, 1]]),
};

export const barbellAnimations = {
  'barbell-back-squat': {
    durationSeconds: 4,
    cameraYaw: 33,
    isMatless: true,
    getApparatus: (skeleton) => [
      SQUAT_RACK,
      ...createBarbell(skeleton, SMALL_PLATE_RADIUS, { isBehindNeck: true }),
    ],
    motion: createRep((depth) => {
      const lean = lerp(9, 45, depth);
      const pose: Pose = {
        ...getSquat(depth),
        hip: [lerp(4, -20, depth), lerp(89.9, 45, depth), 0],
        lean,
        curl: -5,
        nod: -0.45 * lean,
      };
      const bar = toWorld(solveSkeleton(pose).chest, -9, 3, 0);
      return {
        ...pose,
        arms: gripBar({
          bar,
          halfWidth: 33,
          handPitch: 85 - lean,
          elbowDirection: [-0.3 - 0.7 * depth, -1, 0.2],
        }),
      };
    }),
  },

  'barbell-front-squat': {
    durationSeconds: 4,
    cameraYaw: 33,
    isMatless: true,
    getApparatus: (skeleton) => [SQUAT_RACK, ...createBarbell(skeleton, SMALL_PLATE_RADIUS)],
    motion: createRep((depth) => {
      const lean = 24 * depth;
      const pose: Pose = {
        ...getSquat(depth),
        hip: [lerp(0, -16, depth), lerp(89.9, 43, depth), 0],
        lean,
        curl: -5,
        nod: -0.5 * lean,
        shoulderForward: 4,
      };
      const bar = toWorld(solveSkeleton(pose).chest, 7, 6, 0);
      return {
        ...pose,
        arms: gripBar({ bar, halfWidth: 30, handPitch: 176 - lean, elbowDirection: [1, -0.2, 0] }),
      };
    }),
  },

  'barbell-deadlift': {
    durationSeconds: 4,
    cameraYaw: 36,
    isMatless: true,
    getApparatus: (skeleton) => createBarbell(skeleton, FULL_PLATE_RADIUS),
    motion: createRep(
      (lift) => {
        const { getHipX, getHipY, getLean } = DEADLIFT_PATH;
        const pose: Pose = {
          ...STANDING,
          hip: [getHipX(lift), getHipY(lift), 0],
          lean: getLean(lift),
          curl: lerp(-5, -2, lift),
          nod: lerp(-12, 0, lift),
          legs: createStance(11.5, 6),
        };
        return addHangingGrip(pose, lerp(9, 12, lift), 24);
      },
      { posterTime: 0.1 },
    ),
  },

  'barbell-romanian-deadlift': {
    durationSeconds: 4,
    cameraYaw: 36,
    isMatless: true,
    getApparatus: (skeleton) => createBarbell(skeleton, SMALL_PLATE_RADIUS),
    motion: createRep((depth) =>
      addHangingGrip(
        { ...getHinge(depth), hip: [lerp(1, -24, depth), lerp(89.6, 84, depth ** 2), 0] },
        lerp(12, 7, depth),
        22,
      ),
    ),
  },

  'barbell-hip-thrust': {
    durationSeconds: 3.04,
    cameraYaw: 46,
    cameraPitch: 20,
    isMatless: true,
    getApparatus: (skeleton) => [
      createCrosswiseBench(HIP_THRUST_BENCH_EDGE_X),
      ...createBarbell(skeleton, SMALL_PLATE_RADIUS),
      createBarPad(skeleton),
    ],
    motion: createRep((lift) => {
      const lean = lerp(-44, -89, lift);
      // The trunk pivots about the shoulder blades, which stay on the edge of the bench.
      const hip = toWorld(createTransform([HIP_THRUST_BENCH_EDGE_X, BENCH_HEIGHT, 0], lean), 8.5, -36, 0);
      const bar = toWorld(createTransform(hip, lean), lerp(15, 13, lift), lerp(6, 1, lift), 0);
      return {
        hip,
        lean,
        nod: lerp(10, 42, lift),
        legs: (side) => pinFoot([45, 0, side * 15], { yaw: side * 10, kneeDirection: [1, 1, side * 0.2] }),
        arms: gripBar({
          bar,
          halfWidth: 29,
          handPitch: lerp(-20, 30, lift),
          elbowDirection: [-0.5, -1, 0.5],
        }),
      };
    }),
  },

  'barbell-bench-press': {
    durationSeconds: 3.04,
    cameraYaw: 44,
    cameraPitch: 15,
    isMatless: true,
    getApparatus: (skeleton) => [
      createBench(-78, 16),
      BENCH_PRESS_RACK,
      ...createBarbell(skeleton, SMALL_PLATE_RADIUS),
    ],
    motion: createRep(
      (depth) => ({
        ...SUPINE_ON_BENCH,
        arms: gripBar({
          bar: lerpVector([-44, 105.5, 0], [-32, 69, 0], depth),
          halfWidth: 29,
          handPitch: 95,
          elbowDirection: [0.6, -0.7, 0.7],
        }),
      }),
      { posterTime: 0.16 },
    ),
  },

  'barbell-overhead-press': {
    durationSeconds: 3.04,
    cameraYaw: 50,
    isMatless: true,
    getApparatus: (skeleton) => createBarbell(skeleton, SMALL_PLATE_RADIUS),
    motion: createRep((press) => {
      // The bar moves back over the shoulders only once it has passed the head.
      const lockout = easeStep(press, 0.45, 1);
      return {
        ...STANDING,
        lean: lerp(-2, 2, lockout),
        nod: lerp(-8, 2, lockout),
        arms: gripBar({
          bar: [lerp(11, 2, lockout), lerp(139, 195.4, press), 0],
          halfWidth: 24,
          handPitch: 98,
          elbowDirection: [0.7, -1, 0.2 + 0.6 * press],
        }),
      };
    }),
  },

  'barbell-row': {
    durationSeconds: 3.04,
    cameraYaw: 38,
    isMatless: true,
    getApparatus: (skeleton) => createBarbell(skeleton, SMALL_PLATE_RADIUS),
    motion: createRep(
      (pull) => ({
        ...getHinge(0.87),
        hip: [-22, 82, 0],
        shoulderForward: lerp(1.5, -1.5, pull),
        arms: gripBar({
          bar: lerpVector([14, 45.5, 0], [6, 80, 0], pull),
          halfWidth: 24,
          handPitch: lerp(-90, -75, pull),
          elbowDirection: [-1, 0.6, 0.45],
        }),
      }),
      { posterTime: 0.3 },
    ),
  },
} satisfies AnimationGroup;
