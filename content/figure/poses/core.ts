import type { Arrow } from '../animation';
import type { AnimationGroup } from './types';
import { clamp, cos, lerp, sin } from '../geometry/scalar';
import { DOWN, FORWARD, UP } from '../geometry/vector';
import { createArcArrow } from '../posing/arrows';
import { ALL_FOURS, getPlank, HIGH_PLANK_INCLINE, SUPINE } from '../posing/floorPositions';
import {
  blendLimb,
  crossArmOverChest,
  HAND_BEHIND_HEAD,
  pinAnkle,
  pinArm,
  swingArm,
  swingLeg,
} from '../posing/limbs';
import { STANDING } from '../posing/standingPositions';
import {
  createAlternatingReps,
  createCycle,
  createHold,
  createRep,
  easeStep,
  getArc,
} from '../posing/timing';
import { LEG_REACH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type LegPose } from '../skeleton/pose';
import type { Skeleton } from '../skeleton/solveSkeleton';

const FORWARD_ELBOW_ARM = swingArm(104, 10, 146, { grip: 0.45 });

/** At an `extension` of 0 the hip and knee are at right angles; at 1 the leg is long and low. */
function extendTabletopLeg(extension: number): LegPose {
  return swingLeg({ flexion: lerp(87, 10, extension), kneeBend: lerp(90, 3, extension), toePoint: 15 });
}

/** One arrow in front of the pelvis and one behind it, which turn with the tuck and then with the release. */
function getPelvicTiltArrows({ pelvis }: Skeleton, time: number): Arrow[] {
  const direction = time < 0.5 ? 1 : -1;
  const sweep = lerp(25, 70, easeStep(time % 0.5, 0, 0.45));
  return [-15, 180].map((angle) =>
    createArcArrow(pelvis.origin, 29, angle - 35 * direction, angle + (sweep - 35) * direction),
  );
}

export const coreAnimations = {
  'forearm-plank': {
    durationSeconds: 4,
    cameraYaw: 12,
    secondaryYaw: 52,
    motion: createHold((exhalation) => ({
      ...getPlank(7.9 + 0.6 * exhalation),
      shoulderForward: 1.3 * exhalation,
      arms: (side) =>
        pinArm('world', [78, 2.8, side * 11], DOWN, { fingers: [1, -0.07, 0], palm: DOWN, grip: 0 }),
    })),
  },

  'plank-shoulder-tap': {
    durationSeconds: 3.2,
    cameraYaw: 42,
    motion: createAlternatingReps((lift, activeSide) => {
      const plank = getPlank(HIGH_PLANK_INCLINE, 17);
      const tappingArm = pinArm('chest', [13, -6, -5], [1, -0.5, 0.4], { palm: UP });
      return {
        ...plank,
        nod: -16,
        arms: (side) => blendLimb(plank.arms(side), tappingArm, side === activeSide ? lift : 0),
      };
    }),
  },

  'side-plank': {
    durationSeconds: 4,
    cameraYaw: 62,
    cameraPitch: 10,
    motion: createHold((exhalation) => {
      const incline = 16 + 1.4 * exhalation;
      return {
        hip: [0, 9.6 + LEG_REACH * sin(incline), LEG_REACH * cos(incline)],
        tilt: 90 - incline,
        sideBend: 6 * exhalation - 2,
        legs: () => swingLeg({ abduction: -2.5, kneeBend: 1 }),
        arms: (side) =>
          side === RIGHT_SIDE
            ? pinArm('world', [22.8, 2.8, 127], [-1, -1, 0], { palm: DOWN, grip: 0 })
            : swingArm(101 + 3 * exhalation, 90, 2, { grip: 0 }),
      };
    }),
  },

  'bird-dog': {
    durationSeconds: 6.4,
    cameraYaw: 14,
    secondaryYaw: 50,
    motion: createAlternatingReps((reach, activeSide) => {
      const liftOff = clamp(reach * 5);
      const leg = swingLeg({
        flexion: lerp(83, -6, reach),
        kneeBend: lerp(91, 2, reach),
        toePoint: lerp(60, 25, reach),
      });
      const arm = swingArm(lerp(83, 168, reach), 3, 3 + 22 * getArc(reach), {
        grip: 0,
        fingers: FORWARD,
        palm: [0, -1, activeSide * reach],
      });
      return {
        ...ALL_FOURS,
        legs: (side) => blendLimb(ALL_FOURS.legs(side), leg, side === activeSide ? liftOff : 0),
        arms: (side) => blendLimb(ALL_FOURS.arms(side), arm, side === activeSide ? 0 : liftOff),
      };
    }),
  },

  'dead-bug': {
    durationSeconds: 6.4,
    cameraYaw: 12,
    cameraPitch: 12,
    secondaryYaw: -32,
    motion: createAlternatingReps((reach, activeSide) => ({
      ...SUPINE,
      legs: (side) => extendTabletopLeg(side === activeSide ? reach : 0),
      arms: (side) => swingArm(side === activeSide ? 86 : lerp(86, 166, reach), 3, 3, { grip: 0 }),
    })),
  },

  crunch: {
    durationSeconds: 3.04,
    cameraYaw: 14,
    cameraPitch: 14,
    motion: createRep((lift) => ({
      ...SUPINE,
      curl: 3 + 36 * lift,
      nod: 12,
      arms: () => HAND_BEHIND_HEAD,
    })),
  },

  'bicycle-crunch': {
    durationSeconds: 3.2,
    cameraYaw: 16,
    cameraPitch: 14,
    motion: createCycle(0.25, (time) => {
      const rotation = sin(360 * time);
      return {
        ...SUPINE,
        curl: 42,
        nod: 10,
        twist: -32 * rotation,
        legs: (side) => {
          const tuck = (1 + side * rotation) / 2;
          return swingLeg({ flexion: lerp(20, 112, tuck), kneeBend: lerp(4, 112, tuck), toePoint: 25 });
        },
        arms: () => HAND_BEHIND_HEAD,
      };
    }),
  },

  'leg-lower': {
    durationSeconds: 4,
    cameraYaw: 12,
    motion: createRep((descent) => ({
      ...SUPINE,
      legs: () => swingLeg({ flexion: lerp(86, 28, descent), abduction: -1.5, kneeBend: 5, toePoint: 30 }),
    })),
  },

  'heel-slide': {
    durationSeconds: 7.2,
    cameraYaw: 10,
    cameraPitch: 12,
    isBarefoot: true,
    motion: createAlternatingReps((progress, activeSide) => ({
      ...SUPINE,
      legs: (side) => {
        const slide = side === activeSide ? progress : 0;
        return pinAnkle([lerp(46, 85.4, slide), lerp(7.6, 6.6, slide), side * 10], {
          pitch: -60 * slide,
          kneeDirection: UP,
        });
      },
    })),
  },

  'standing-knee-to-elbow': {
    durationSeconds: 4,
    cameraYaw: 34,
    motion: createAlternatingReps((lift, activeSide) => ({
      hip: [-8 * lift, 90 - lift, -4 * activeSide * lift],
      lean: 3 * lift,
      curl: 36 * lift,
      nod: -16 * lift,
      twist: -42 * activeSide * lift,
      headTurn: 30 * activeSide * lift,
      legs: (side) =>
        blendLimb(
          STANDING.legs(side),
          swingLeg({ flexion: 116, abduction: -8, kneeBend: 110, toePoint: 25 }),
          side === activeSide ? lift : 0,
        ),
      arms: (side) => blendLimb(HAND_BEHIND_HEAD, FORWARD_ELBOW_ARM, side === activeSide ? 0 : lift),
    })),
  },

  'standing-pelvic-tilt': {
    durationSeconds: 4,
    cameraYaw: 4,
    getArrows: getPelvicTiltArrows,
    motion: createRep(
      (tuck) => ({
        ...STANDING,
        hip: [lerp(-7, 1, tuck), lerp(87.5, 86, tuck), 0],
        lean: lerp(22, -21, tuck),
        curl: lerp(-29, 32, tuck),
        nod: lerp(7, -8, tuck),
        breath: 1 - tuck,
        // Crossed arms leave the pelvis and the lumbar curve visible.
        arms: crossArmOverChest,
      }),
      { posterTime: 0.46 },
    ),
  },
} satisfies AnimationGroup;
