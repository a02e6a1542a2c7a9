import type { AnimationGroup } from './types';
import { clamp, cos, lerp } from '../geometry/scalar';
import type { Vector } from '../geometry/vector';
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
import { BALL_X, createStance, getSideStep } from '../posing/standingPositions';
import { createAlternatingReps, easeKeyframes, easePulse, getArc } from '../posing/timing';
import { ANKLE_HEIGHT } from '../skeleton/dimensions';

export const danceAnimations = {
  'step-touch': {
    durationSeconds: 2.24,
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
    durationSeconds: 2.4,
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
    durationSeconds: 2.4,
    cameraYaw: 40,
    cameraPitch: 11,
    motion: createAlternatingReps((_, activeSide, repTime) => {
      // The right foot steps back and the left foot steps forward, so the legs do not cross on screen.
      const direction = -activeSide;
      const step = easePulse(repTime, 0, 0.34, 0.66, 1);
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
    durationSeconds: 4.8,
    cameraYaw: 80,
    motion: createAlternatingReps(
      (_, activeSide, repTime) => {
        const engagement = easePulse(repTime, 0, 0.2, 0.8, 1);
        const height = easeKeyframes(repTime, [
          [0, 0.6],
          [0.22, 1],
          [0.5, 0],
          [0.78, 1],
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
    durationSeconds: 2.24,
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
} satisfies AnimationGroup;
