import type { Motion } from '../animation';
import type { AnimationGroup } from './types';
import { clamp, lerp, sin } from '../geometry/scalar';
import { add, lerpVector } from '../geometry/vector';
import { BEAT_SECONDS } from '../posing/beat';
import {
  getHipAboveAnkle,
  getLeanOverHands,
  getPlank,
  HIGH_PLANK_INCLINE,
  pinTuckedToes,
  PLANK_HANDS_X,
  PLANK_TOES_X,
} from '../posing/floorPositions';
import { blendLimb, FIST, pinFoot, pumpArm, swingArm, swingLeg } from '../posing/limbs';
import { BALL_X, getSquat } from '../posing/standingPositions';
import {
  createAlternatingReps,
  createCycle,
  easeKeyframes,
  easePulse,
  easeStep,
  getArc,
} from '../posing/timing';
import type { ArmPose, LegPose, Pose, Side } from '../skeleton/pose';

function sweepArm(raise: number): ArmPose {
  return swingArm(lerp(13, 154, raise), 84, lerp(4, 28, raise), { roll: lerp(-50, 20, raise), grip: 0.05 });
}

/** Jogs on the spot; `getLiftedLeg` poses the free leg for a `lift` from 0 to 1. */
function createJog(getLiftedLeg: (lift: number) => LegPose): Motion {
  return createAlternatingReps((_, activeSide, repTime) => {
    const lift = getArc(repTime);
    const flight = 1 - getArc(repTime, 0.05, 0.95);
    const getSupportLeg = (side: Side) =>
      pinFoot([BALL_X, 4 * flight ** 2, side * 9], { pitch: 12 + 18 * flight });
    return {
      hip: [3, 89.5 + 6 * flight, 0],
      lean: 4,
      curl: -2,
      twist: -7 * activeSide * lift,
      legs: (side) =>
        side === activeSide ? blendLimb(getSupportLeg(side), getLiftedLeg(lift), lift) : getSupportLeg(side),
      arms: (side) => pumpArm(-side * activeSide * lift),
    };
  });
}

function getBurpeePose(time: number): Pose {
  const crouch = easePulse(time, 0.02, 0.19, 0.6, 0.75);
  const extension = easePulse(time, 0.2, 0.34, 0.45, 0.59);
  const jump = getArc(time, 0.73, 0.89);
  const landing = getArc(time, 0.88, 1);
  const armRaise = easePulse(time, 0.64, 0.79, 0.82, 0.99);
  const hop = getArc(extension);
  const plank = getPlank(HIGH_PLANK_INCLINE);
  const floorHip = add(lerpVector([-8, 43, 0], plank.hip, extension), [0, 26 * hop, 0]);
  const lean = lerp(10 * landing, getLeanOverHands(floorHip, PLANK_HANDS_X), crouch);
  const freeArm = swingArm(6 + 1.05 * lean + 160 * armRaise * (1 - crouch), 10, 6, { roll: -60 });
  return {
    hip: lerpVector([8 - 6 * landing, 89.8 + 19 * jump - 9 * landing, 0], floorHip, crouch),
    lean,
    nod: -12 * crouch,
    legs: (side) =>
      pinFoot([lerp(19, PLANK_TOES_X, extension), 14 * (hop + jump), side * lerp(15, 8, extension)], {
        pitch: lerp(16 * crouch + 36 * jump, 77, extension),
        kneeDirection: [1, -extension, 0.3 * side * (1 - extension)],
      }),
    arms: (side) => blendLimb(freeArm, plank.arms(side), easeStep(crouch, 0.55, 0.95)),
  };
}

export const cardioAnimations = {
  'jumping-jack': {
    durationSeconds: 2 * BEAT_SECONDS,
    cameraYaw: 78,
    motion: createCycle(0.42, (time) => {
      const spread = easePulse(time, 0.1, 0.4, 0.6, 0.9);
      const flight = getArc((time * 2) % 1, 0.2, 0.8);
      const dip = getArc((time * 2 + 0.2) % 1, 0, 0.4);
      return {
        hip: [-3 * dip, 88.5 - 5 * spread + 11 * flight - 4 * dip, 0],
        lean: 4 * dip,
        legs: (side) =>
          pinFoot([BALL_X, 6 * flight, side * lerp(9, 40, spread)], {
            pitch: 28 * flight,
            yaw: side * lerp(6, 22, spread),
          }),
        arms: () => sweepArm(easePulse(time, 0, 0.5, 0.5, 1)),
      };
    }),
  },

  'step-jack': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 78,
    motion: createAlternatingReps((step, activeSide) => ({
      hip: [-3 * step, 89 - 6 * step, 3 * activeSide * step],
      lean: 2 + 4 * step,
      sideBend: -4 * activeSide * step,
      legs: (side) =>
        side === activeSide
          ? pinFoot([BALL_X, 4 * getArc(step), side * (9 + 44 * step)], {
              pitch: 28 * step,
              yaw: side * (8 + 18 * step),
            })
          : pinFoot([BALL_X, 0, side * 9], { yaw: side * 8 }),
      arms: () => sweepArm(step),
    })),
  },

  'high-knees': {
    durationSeconds: 2 * BEAT_SECONDS,
    cameraYaw: 24,
    motion: createJog((lift) => swingLeg({ flexion: 98 * lift, kneeBend: 105 * lift, toePoint: 22 })),
  },

  'butt-kicks': {
    durationSeconds: 2 * BEAT_SECONDS,
    cameraYaw: 16,
    motion: createJog((lift) => swingLeg({ flexion: 2, kneeBend: lerp(60, 132, lift), toePoint: 28 })),
  },

  'squat-jump': {
    durationSeconds: 2.24,
    cameraYaw: 26,
    motion: createCycle(0.62, (time) => {
      const depth =
        0.05 +
        0.87 * (easeStep(time, 0, 0.32) - clamp((time - 0.36) / 0.14) ** 2) +
        0.45 * getArc(time, 0.74, 1) ** 1.3;
      const flight = getArc(time, 0.5, 0.74);
      const squat = getSquat(depth);
      const elevation = easeKeyframes(time, [
        [0, 20],
        [0.33, -22],
        [0.6, 112],
        [0.86, 55],
        [1, 20],
      ]);
      return {
        ...squat,
        hip: add(squat.hip, [0, 25 * flight, 0]),
        legs: (side) =>
          pinFoot([BALL_X, 19 * flight, side * 19], { pitch: 42 * Math.sqrt(flight), yaw: side * 17 }),
        arms: () => swingArm(elevation, 14, 16),
      };
    }),
  },

  skater: {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 90,
    cameraPitch: 12,
    motion: createCycle(0.25, (time) => {
      const swing = sin(360 * time);
      const shift = sin(90 * swing);
      const landing = easeStep(Math.abs(swing), 0.2, 1);
      return {
        hip: [-20 * landing, 101 - 33 * landing, 36 * shift],
        lean: 14 + 28 * landing,
        tilt: -12 * swing * landing,
        curl: -8,
        nod: -24 * landing,
        twist: -22 * shift,
        headTurn: 18 * shift,
        legs: (side) => {
          const support = easeStep(side * shift, -0.25, 0.8);
          const trail = easeStep(-side * swing, 0, 1);
          // The foot moves back before it moves across, so that it clears the supporting leg.
          const crossing = trail ** 2;
          return pinFoot(
            [
              BALL_X - 70 * trail,
              19 * (1 - support) - 12 * trail,
              side * (28 + 12 * support - 114 * crossing),
            ],
            {
              pitch: 24 * (1 - support) + 36 * trail,
              yaw: side * (12 + 36 * crossing),
              kneeDirection: [1, 0, 0.2 * side * trail],
            },
          );
        },
        arms: (side) => {
          const opening = (1 + side * swing) / 2;
          return swingArm(lerp(38, 64, swing ** 2), lerp(-20, 112, opening), lerp(28, 10, opening), FIST);
        },
      };
    }),
  },

  'mountain-climber': {
    durationSeconds: 1.44,
    cameraYaw: 14,
    motion: createAlternatingReps((drive, activeSide) => {
      const plank = getPlank(HIGH_PLANK_INCLINE);
      const hip = getHipAboveAnkle(pinTuckedToes(-74, 0, 77), 26.5);
      return {
        ...plank,
        hip,
        lean: getLeanOverHands(hip, PLANK_HANDS_X),
        legs: (side) => {
          const tuck = side === activeSide ? drive : 0;
          return pinFoot([-74 + 52 * tuck, 7 * Math.sqrt(tuck), side * 8], {
            pitch: 77 + 36 * tuck,
            kneeDirection: [0.4 + tuck, -1, 0],
          });
        },
      };
    }),
  },

  burpee: { durationSeconds: 8 * BEAT_SECONDS, cameraYaw: 14, motion: createCycle(0.28, getBurpeePose) },
} satisfies AnimationGroup;
