import type { MoveId } from '../../moves/moveIds';
import { clamp, cos, lerp, sin } from '../geometry/scalar';
import { DOWN, FORWARD, lerpVector, UP, type Vector } from '../geometry/vector';
import { ALL_FOURS, getLeanOverHands, getPlank, pinTuckedToes } from '../posing/floorPositions';
import { blendLimb, pinArm, pinFoot, swingArm, swingLeg, WRIST_HEIGHT } from '../posing/limbs';
import { BALL_X, getHinge } from '../posing/standingPositions';
import { easePulse, getArc, getRepProgress } from '../posing/timing';
import { LEFT_SIDE, RIGHT_SIDE, type Pose, type Side } from '../skeleton/pose';
import { solveChain } from '../skeleton/solveChain';
import type { Skeleton } from '../skeleton/solveSkeleton';

/** The fault that a master class shows beside the correct form. */
export interface Mistake {
  /** Overrides the camera of the move where that would hide the fault. */
  camera?: { cameraYaw: number; cameraPitch?: number };
  /** The centre of the ring that marks the fault. */
  getFocus: (skeleton: Skeleton) => Vector;
  /** Returns the fields that differ from `correctPose` at the loop time `time`. */
  getPoseChanges: (time: number, correctPose: Pose) => Partial<Pose>;
}

const SIDE_CAMERA = { cameraYaw: 4, cameraPitch: 3 };

/** The turn of the line from the hips to the chest, for each degree of `curl`. */
const CHORD_ANGLE_PER_CURL = 0.555;

const getKnees = ({ legs }: Skeleton): Vector => lerpVector(legs[0].joint, legs[1].joint, 0.5);
const getLowerBack = (skeleton: Skeleton): Vector => skeleton.getSpineTransform(15).origin;
const getMidBack = (skeleton: Skeleton): Vector => skeleton.getSpineTransform(25).origin;
const getShoulders = ({ chest }: Skeleton): Vector => chest.origin;

function getAlternatingRep(time: number): { reach: number; activeSide: Side } {
  return { reach: getRepProgress((time * 2) % 1), activeSide: time < 0.5 ? RIGHT_SIDE : LEFT_SIDE };
}

export const MISTAKES: Partial<Record<MoveId, Mistake>> = {
  // The knees fall inwards.
  squat: {
    camera: { cameraYaw: 84 },
    getFocus: getKnees,
    getPoseChanges: (time) => ({
      legs: (side) =>
        pinFoot([BALL_X, 0, side * 21], {
          yaw: side * 17,
          kneeDirection: [1, 0, side * lerp(-0.16, -0.1, getRepProgress(time))],
        }),
    }),
  },

  // A short step lifts the front heel.
  'reverse-lunge': {
    getFocus: ({ legs }) => legs[0].end,
    getPoseChanges: (time) => {
      const step = easePulse(time, 0.04, 0.3, 0.7, 0.96);
      const depth = easePulse(time, 0.12, 0.48, 0.54, 0.9);
      return {
        hip: [-6 * step - 2 * depth, 90.3 - 2 * step - 33 * depth, 0],
        lean: 2 + 16 * depth,
        legs: (side) =>
          side === RIGHT_SIDE
            ? pinFoot([BALL_X, 0, 10], { pitch: 34 * depth })
            : pinFoot([BALL_X - 54 * step, 5 * getArc(step), -10], {
                pitch: 45 * step + 31 * depth,
                kneeDirection: [1, -0.4, 0],
              }),
      };
    },
  },

  // The hips rise too high and the back arches.
  'glute-bridge': {
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const lift = getRepProgress(time);
      return {
        hip: [lerp(3, -4, lift), lerp(11.5, 40, lift), 0],
        lean: lerp(-93, -102, lift),
        curl: -48 * lift,
        nod: lerp(4, 78, lift),
        arms: (side) =>
          pinArm('world', [8.5, WRIST_HEIGHT, side * 24], [0, 0, side], {
            fingers: FORWARD,
            palm: DOWN,
            grip: 0,
          }),
      };
    },
  },

  // The hips sag.
  'push-up': {
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const depth = getRepProgress(time);
      const { hip, legs } = getPlank(lerp(6, 0, depth));
      return { hip, legs, lean: lerp(72, 84, depth), curl: lerp(-44, -32, depth), nod: 8 };
    },
  },

  // The hips sag.
  'forearm-plank': {
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const sag = easePulse(time, 0, 0.5, 0.5, 1);
      const { hip, legs } = getPlank(lerp(1.8, 0, sag));
      return { hip, legs, lean: lerp(87, 84.5, sag), curl: lerp(-34, -35, sag), nod: 10 };
    },
  },

  // The leg kicks high, the back arches and the head lifts.
  'bird-dog': {
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const { reach, activeSide } = getAlternatingRep(time);
      const leg = swingLeg({
        flexion: lerp(83, -20, reach),
        kneeBend: lerp(91, 14, reach),
        toePoint: lerp(60, 25, reach),
      });
      return {
        lean: lerp(82.8, 103, reach),
        curl: -36 * reach,
        nod: lerp(-2, -30, reach),
        legs: (side) => blendLimb(ALL_FOURS.legs(side), leg, side === activeSide ? clamp(reach * 5) : 0),
      };
    },
  },

  // The lower back lifts off the mat.
  'dead-bug': {
    camera: SIDE_CAMERA,
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const { reach, activeSide } = getAlternatingRep(time);
      return {
        hip: [lerp(3, 0, reach), lerp(11.5, 14, reach), 0],
        lean: lerp(-93, -46, reach),
        curl: -88 * reach,
        nod: lerp(4, 66, reach),
        legs: (side) =>
          side === activeSide
            ? swingLeg({ flexion: lerp(87, 45, reach), kneeBend: lerp(90, 3, reach), toePoint: 15 })
            : swingLeg({ flexion: lerp(87, 112, reach), kneeBend: 90, toePoint: 15 }),
        arms: (side) => swingArm(lerp(86, side === activeSide ? 46 : 130, reach), 3, 3, { grip: 0 }),
      };
    },
  },

  // The back rounds.
  'romanian-deadlift': {
    getFocus: getMidBack,
    getPoseChanges: (time) => {
      const depth = getRepProgress(time);
      return {
        hip: [lerp(1, -12, depth), lerp(89.8, 87, depth), 0],
        lean: lerp(1, 44, depth),
        curl: lerp(-2, 70, depth),
        nod: 14 * depth,
        arms: () => swingArm(lerp(16, 114, depth), 2, 3, { grip: 1, roll: -90 }),
      };
    },
  },

  // The trunk rises with each pull and the shoulders shrug.
  'bent-over-row': {
    getFocus: getShoulders,
    getPoseChanges: (time) => {
      const pull = getRepProgress(time);
      const { hip, lean, curl } = getHinge(lerp(0.85, 0.25, pull));
      return { hip, lean, curl, shoulderLift: 4 * pull };
    },
  },

  // The trunk leans back.
  'shoulder-press': {
    camera: { cameraYaw: 16 },
    getFocus: getLowerBack,
    getPoseChanges: (time) => {
      const press = getRepProgress(time);
      return {
        hip: [lerp(1, 11, press), lerp(89.8, 88, press), 0],
        lean: lerp(1, 2, press),
        curl: lerp(-2, -38, press),
        nod: 10 * press,
        arms: () =>
          swingArm(lerp(58, 140, press), lerp(70, 18, press), lerp(120, 8, press), {
            grip: 1,
            palm: FORWARD,
          }),
      };
    },
  },

  // Forcing the heels down rounds the back.
  'downward-dog': {
    getFocus: getMidBack,
    getPoseChanges: (time) => {
      const legs = (side: Side) => pinTuckedToes(-34, side * 9, 0);
      const [ankleX, ankleY] = legs(RIGHT_SIDE).ankle;
      const hip = solveChain([ankleX, ankleY, 0], [52, WRIST_HEIGHT, 0], 82.7, 89, UP).joint;
      const curl = lerp(84, 90, easePulse(time, 0, 0.5, 0.5, 1));
      return { hip, legs, curl, lean: getLeanOverHands(hip, 52, 46) - CHORD_ANGLE_PER_CURL * curl, nod: 0 };
    },
  },

  // The feet turn out too far and the knees roll inwards.
  plie: {
    getFocus: ({ legs }) => legs[0].joint,
    getPoseChanges: () => ({
      legs: (side) => pinFoot([3, 0, side * 47], { yaw: side * 82, kneeDirection: [1, 0, -0.35 * side] }),
    }),
  },

  // The trunk follows the cross, with a locked elbow and a flat back heel.
  'jab-cross': {
    getFocus: getShoulders,
    getPoseChanges: (time, { arms, legs }) => {
      const cross = easePulse(time, 0.34, 0.5, 0.58, 0.85);
      const lockedArm = swingArm(122, 32, 0, { grip: 1, palm: DOWN });
      return {
        lean: 6 + 30 * cross,
        nod: -18 * cross,
        legs: (side) => (side === RIGHT_SIDE ? pinFoot([-18, 0, 15], { yaw: 28 }) : legs(side)),
        arms: (side) => (side === RIGHT_SIDE ? blendLimb(arms(side), lockedArm, cross) : arms(side)),
      };
    },
  },

  // She squats and lifts the weight with her arms.
  'kettlebell-swing': {
    getFocus: ({ pelvis }) => pelvis.origin,
    getPoseChanges: (time) => {
      const depth = 1 - easePulse(time, 0, 0.5, 0.5, 1);
      const elevation = lerp(100, 36, depth);
      return {
        hip: [lerp(1, -17, depth), lerp(88.5, 49, depth), 0],
        lean: 20 * depth,
        arms: () =>
          pinArm('chest', [50.4 * sin(elevation) - 1.2, -50.4 * cos(elevation), 4.2], [-0.3, -1, 0.5], {
            grip: 1,
            roll: -60,
          }),
      };
    },
  },
};
