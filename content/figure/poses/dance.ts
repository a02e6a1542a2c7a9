import type { AnimationGroup } from './types';
import { clamp, cos, lerp } from '../geometry/scalar';
import type { Vector } from '../geometry/vector';
import { BEAT_SECONDS } from '../posing/beat';
import {
  blendLimb,
  FIST,
  pinAnkle,
  pinArm,
  pinFoot,
  pinHandToHip,
  swingArm,
  swingLeg,
} from '../posing/limbs';
import { createSequence, type FootPlacement, type KeyPose } from '../posing/sequence';
import { BALL_X, createStance, getSideStep } from '../posing/standingPositions';
import { createAlternatingReps, createCycle, easeKeyframes, easePulse, getArc } from '../posing/timing';
import { ANKLE_HEIGHT } from '../skeleton/dimensions';
import { LEFT_SIDE, RIGHT_SIDE, SIDES, type Side } from '../skeleton/pose';

const CLAPPING_ARM = pinArm('chest', [27, -10, 2.6], [-0.3, -1, 0.6], { fingers: [0.6, 1, 0], grip: 0 });
const OPEN_ARM = pinArm('chest', [14, -24, 52], [-0.5, -1, 0.3], { roll: 40 });
const BENT_ARM = swingArm(14, 55, 125, FIST);
const RAISED_ARM = swingArm(142, 72, 4, { grip: 0 });

/** One pose per beat. The loop starts and ends in `startPose`. */
function createSteps(startPose: KeyPose, poses: KeyPose[], { posterBeat }: { posterBeat: number }) {
  return createSequence(
    startPose,
    poses.map((pose) => [BEAT_SECONDS, pose]),
    { posterSeconds: posterBeat * BEAT_SECONDS },
  );
}

/** The feet are together at the end of a grapevine in `direction`, with the trailing heel lifted. */
function getGrapevineTap(direction: Side): KeyPose {
  return {
    hip: [0, 87, direction * 40],
    sideBend: 5 * direction,
    feet: (side) =>
      side === direction
        ? { ball: [BALL_X, 0, direction * 46] }
        : { ball: [BALL_X, 0, direction * 30], pitch: 28 },
    arms: () => CLAPPING_ARM,
  };
}

/** Side, behind, side, tap. */
function listGrapevinePoses(direction: Side): KeyPose[] {
  const placeFoot = (z: number): FootPlacement => ({ ball: [BALL_X, 0, direction * z] });
  const crossedFoot: FootPlacement = { ball: [-13, 0, direction * 14], pitch: 24 };
  const createPose = (hipZ: number, leadingFoot: FootPlacement, trailingFoot: FootPlacement): KeyPose => ({
    hip: [-4, 85, direction * hipZ],
    lean: 4,
    feet: (side) => (side === direction ? leadingFoot : trailingFoot),
    arms: () => OPEN_ARM,
  });
  return [
    createPose(-22, placeFoot(-2), placeFoot(-46)),
    { ...createPose(3, placeFoot(-2), crossedFoot), sideBend: -7 * direction },
    createPose(27, placeFoot(46), crossedFoot),
    getGrapevineTap(direction),
  ];
}

/** The foot of each of `forwardSides` is forward and wide, and the arm on that side is raised. */
function getVStepPose(forwardSides: readonly Side[]): KeyPose {
  const sway = forwardSides.reduce<number>((total, side) => total + side, 0);
  return {
    hip: [14 * forwardSides.length, 88.5 - 5 * forwardSides.length, 11 * sway],
    lean: 4,
    sideBend: -5 * sway,
    feet: (side) =>
      forwardSides.includes(side)
        ? { ball: [BALL_X + 32, 0, side * 36], yaw: side * 22 }
        : { ball: [BALL_X, 0, side * 9], yaw: side * 6 },
    arms: (side) => (forwardSides.includes(side) ? RAISED_ARM : BENT_ARM),
  };
}

/** Out, out, in, in. */
function listVStepPoses(leadingSide: Side, trailingSide: Side): KeyPose[] {
  return [[leadingSide], SIDES, [trailingSide], []].map(getVStepPose);
}

export const danceAnimations = {
  'step-touch': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 78,
    motion: createAlternatingReps((opening, direction, repTime) => {
      const { hipZ, legs } = getSideStep({ direction, repTime, stepLength: 40, halfWidth: 8.5 });
      const sway = direction * opening;
      return {
        hip: [-2 * opening, 89.3 - 6 * opening, hipZ],
        lean: 3,
        tilt: -4 * sway,
        sideBend: 10 * sway,
        headTilt: -3 * sway,
        legs,
        arms: () =>
          pinArm(
            'chest',
            [lerp(25, 17, opening), lerp(-15, -24, opening), lerp(6, 46, opening)],
            [-0.5, -1, 0.3],
            { roll: 40 * opening },
          ),
      };
    }),
  },

  'hamstring-curl-step': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 28,
    motion: createAlternatingReps((curl, activeSide) => {
      const stance = createStance(24, 12);
      const curledLeg = swingLeg({
        flexion: -2,
        abduction: 12,
        kneeBend: 40 + 75 * curl,
        toePoint: 20 * curl - 15,
      });
      return {
        hip: [0, 84 + 5 * curl, -14 * activeSide * curl],
        lean: 6,
        curl: -4,
        legs: (side) => (side === activeSide ? blendLimb(stance(side), curledLeg, curl) : stance(side)),
        arms: () => pinArm('chest', [lerp(46, 6, curl), lerp(-12, -24, curl), 21], [-0.6, -1, 0.25], FIST),
      };
    }),
  },

  'mambo-step': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 40,
    cameraPitch: 11,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      // The right foot steps back and the left foot steps forward, so the legs do not cross on screen.
      const direction = -activeSide;
      const step = easePulse(repTime, 0, 0.44, 0.56, 1);
      const weightShift = easePulse(repTime, 0.02, 0.48, 0.52, 0.98);
      const heelLift = easePulse(repTime, 0.24, 0.48, 0.52, 0.76);
      const sway = activeSide * weightShift;
      return {
        hip: [1 + 26 * direction * weightShift, 89 - 2 * step, 8 * sway],
        lean: 2,
        curl: -4,
        tilt: -10 * sway,
        sideBend: 15 * sway,
        headTilt: -5 * sway,
        legs: (side) =>
          side === activeSide
            ? pinFoot([BALL_X + 42 * direction * step, 5 * getArc(step), side * 9], {
                pitch: 26 * clamp(-direction * step),
                yaw: side * 12,
              })
            : pinFoot([BALL_X, 0, side * 9], { pitch: 34 * heelLift, yaw: side * 12 }),
        arms: (side) => swingArm(44 + 28 * side * sway, 86, 58 - 16 * side * sway, { grip: 0.1, roll: 40 }),
      };
    }),
  },

  'disco-point': {
    durationSeconds: 8 * BEAT_SECONDS,
    cameraYaw: 80,
    motion: createAlternatingReps(
      (_, activeSide, repTime) => {
        const engagement = easePulse(repTime, 0, 0.2, 0.8, 1);
        const height = easeKeyframes(repTime, [
          [0, 0.6],
          [0.25, 1],
          [0.5, 0],
          [0.75, 1],
          [1, 0.6],
        ]);
        const sway = activeSide * engagement * (2 * height - 1);
        const wrist: Vector = [
          lerp(23, 7, height) + 12 * getArc(height),
          lerp(-34, 44, height),
          lerp(-12, 46, height),
        ];
        const pointingArm = pinArm('chest', wrist, [0, -0.7, 1], { grip: 1, isPointing: true });
        return {
          hip: [0, 85.5 - 1.5 * cos(1440 * repTime), 8 * sway],
          tilt: -8 * sway,
          sideBend: 6 * sway,
          twist: -8 * sway,
          headTurn: -16 * sway,
          nod: -8 * sway * activeSide,
          legs: createStance(27, 18),
          arms: (side) => blendLimb(pinHandToHip(side), pointingArm, side === activeSide ? engagement : 0),
        };
      },
      { posterTime: 0.12 },
    ),
  },

  'heel-dig': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 13,
    motion: createAlternatingReps((dig, activeSide) => ({
      hip: [-4 * dig, 89.5 - 7.5 * dig, -2 * activeSide * dig],
      lean: 2 + 5 * dig,
      curl: -3,
      legs: (side) => {
        const reach = side === activeSide ? dig : 0;
        return pinAnkle([33 * reach, ANKLE_HEIGHT + 0.5 * reach + 4 * getArc(reach), side * 10], {
          pitch: -38 * reach,
        });
      },
      arms: () => swingArm(8 + 14 * dig, 22, 55 + 65 * dig, { grip: 0.9, roll: 40 }),
    })),
  },

  grapevine: {
    cameraYaw: 82,
    ...createSteps(getGrapevineTap(LEFT_SIDE), SIDES.flatMap(listGrapevinePoses), { posterBeat: 2 }),
  },

  'v-step': {
    cameraYaw: 78,
    cameraPitch: 14,
    ...createSteps(
      getVStepPose([]),
      [...listVStepPoses(RIGHT_SIDE, LEFT_SIDE), ...listVStepPoses(LEFT_SIDE, RIGHT_SIDE)],
      { posterBeat: 2 },
    ),
  },

  'knee-lift-clap': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 44,
    motion: createAlternatingReps((lift, activeSide) => ({
      hip: [0, 86 + 3.5 * lift, -5 * activeSide * lift],
      lean: 3 - 3 * lift,
      legs: (side) => {
        const height = side === activeSide ? lift : 0;
        return pinFoot([BALL_X + 24 * height, 30 * height, side * 12], { pitch: 34 * height, yaw: side * 6 });
      },
      arms: () => blendLimb(OPEN_ARM, CLAPPING_ARM, lift),
    })),
  },

  'hip-sway': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 84,
    motion: createCycle(0, (time) => {
      const sway = 1 - 2 * easePulse(time, 0.24, 0.5, 0.74, 1);
      return {
        hip: [0, 85 - 2 * cos(1440 * time), 11 * sway],
        tilt: -11 * sway,
        sideBend: 19 * sway,
        headTilt: -4 * sway,
        legs: createStance(21, 14),
        arms: (side) => swingArm(146 - 20 * side * sway, 80, 26 - 14 * side * sway, { grip: 0.05 }),
      };
    }),
  },
} satisfies AnimationGroup;
