import type { AnimationGroup } from './types';
import { lerp } from '../geometry/scalar';
import { BEAT_SECONDS } from '../posing/beat';
import { GUARD_ARM, pinHookArm } from '../posing/boxingPositions';
import { blendLimb, pinArm, pinFoot, swingLeg } from '../posing/limbs';
import { BALL_X, STANDING } from '../posing/standingPositions';
import { createAlternatingReps, createCycle, easePulse, easeStep } from '../posing/timing';
import { RIGHT_SIDE, type Pose, type Side } from '../skeleton/pose';

const CHEEK_GUARD_ARM = pinArm('chest', [15, 6, 12.5], [0.1, -1, 0.55], { grip: 1, roll: 20 });

/** A square stance in which the heel on `activeSide` lifts and turns with the hip. */
function createPivotStance(activeSide: Side, pivot: number): Pose['legs'] {
  return (side) => {
    const amount = side === activeSide ? pivot : 0;
    return pinFoot([BALL_X, 0, side * 22], { pitch: 32 * amount, yaw: side * (12 - 28 * amount) });
  };
}

export const kickboxingAnimations = {
  hook: {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 90,
    cameraPitch: 5,
    motion: createAlternatingReps(
      (_, activeSide, repTime) => {
        const windUp = easePulse(repTime, 0, 0.24, 0.24, 0.5);
        const armLift = easePulse(repTime, 0.04, 0.3, 0.68, 0.96);
        const punch = easePulse(repTime, 0.22, 0.5, 0.62, 0.98);
        const rotation = activeSide * (punch - 0.4 * windUp);
        const hookArm = pinHookArm(easeStep(repTime, 0.24, 0.5));
        return {
          hip: [-2, 85.5 - 3 * windUp, -6 * rotation],
          lean: 2,
          turn: 22 * rotation,
          twist: 14 * rotation,
          headTurn: -30 * rotation,
          legs: createPivotStance(activeSide, 1.4 * punch),
          arms: (side) => blendLimb(CHEEK_GUARD_ARM, hookArm, side === activeSide ? armLift : 0),
        };
      },
      { posterTime: 0.2 },
    ),
  },

  uppercut: {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 22,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const dip = easePulse(repTime, 0, 0.24, 0.24, 0.48);
      const punch = easePulse(repTime, 0.2, 0.5, 0.58, 0.95);
      const rotation = activeSide * (punch - 0.4 * dip);
      const punchingArm = pinArm(
        'chest',
        [19 + 6 * dip + 20 * punch, 3 - 19 * dip + 7 * punch, 11 + 6 * punch],
        [0.2, -1, 0.2],
        { grip: 1, roll: 20 + 65 * punch },
      );
      return {
        hip: [-4 * dip, 85.5 - 7 * dip + 2 * punch, 0],
        lean: 5 + 9 * dip - 3 * punch,
        turn: 14 * rotation,
        twist: 14 * rotation,
        headTurn: -24 * rotation,
        legs: createPivotStance(activeSide, punch),
        arms: (side) => (side === activeSide ? punchingArm : GUARD_ARM),
      };
    }),
  },

  'front-kick': {
    durationSeconds: 8 * BEAT_SECONDS,
    cameraYaw: 22,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      const chamber = easePulse(repTime, 0.04, 0.34, 0.68, 0.96);
      const kick = easePulse(repTime, 0.3, 0.48, 0.54, 0.72);
      const kickingLeg = swingLeg({
        flexion: lerp(94, 72, kick),
        kneeBend: lerp(112, 9, kick),
        toePoint: 12,
      });
      return {
        hip: [3 * kick, 88.5, -5 * activeSide * chamber],
        lean: 3 - 5 * chamber - 9 * kick,
        curl: 7 * chamber,
        legs: (side) => blendLimb(STANDING.legs(side), kickingLeg, side === activeSide ? chamber : 0),
        arms: () => GUARD_ARM,
      };
    }),
  },

  'side-kick': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 82,
    motion: createCycle(0.51, (time) => {
      const chamber = easePulse(time, 0.04, 0.34, 0.68, 0.96);
      const kick = easePulse(time, 0.3, 0.48, 0.54, 0.72);
      const kickingLeg = swingLeg({
        flexion: lerp(86, 10, kick),
        abduction: lerp(42, 50, kick),
        turnOut: -12,
        kneeBend: lerp(112, 8, kick),
        toePoint: -5,
      });
      return {
        hip: [0, 88, -11 * chamber],
        lean: 4,
        tilt: -12 * chamber - 18 * kick,
        sideBend: 8 * kick,
        headTilt: 12 * kick,
        headTurn: -45 * chamber,
        legs: (side) =>
          side === RIGHT_SIDE
            ? blendLimb(STANDING.legs(side), kickingLeg, chamber)
            : pinFoot([8, 0, -22], { yaw: -45 }),
        arms: () => GUARD_ARM,
      };
    }),
  },

  'knee-strike': {
    durationSeconds: 4 * BEAT_SECONDS,
    cameraYaw: 20,
    motion: createCycle(0.5, (time) => {
      const strike = easePulse(time, 0.2, 0.5, 0.5, 0.8);
      return {
        hip: [lerp(-12, 3, strike), lerp(82, 89, strike), -3 * strike],
        lean: lerp(16, -5, strike),
        curl: lerp(-5, 10, strike),
        legs: (side) =>
          side === RIGHT_SIDE
            ? blendLimb(
                pinFoot([-46, 0, 10], { pitch: 45 }),
                swingLeg({ flexion: 98, kneeBend: 122, toePoint: 40 }),
                strike,
              )
            : pinFoot([BALL_X, 0, -9]),
        arms: () =>
          pinArm('chest', [lerp(45, 30, strike), lerp(14, -22, strike), 13], [0, -1, 0.5], {
            grip: lerp(0.4, 1, strike),
          }),
      };
    }),
  },
} satisfies AnimationGroup;
