import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { ALL_FOURS, getBridge, SIDE_LYING, SUPINE } from '../posing/floorPositions';
import { swingLeg } from '../posing/limbs';
import { createRep } from '../posing/timing';
import { RIGHT_SIDE } from '../skeleton/pose';

export const glutesAnimations = {
  'glute-bridge': { durationSeconds: 3.04, cameraYaw: 8, secondaryYaw: 48, motion: createRep(getBridge) },

  'single-leg-bridge': {
    durationSeconds: 3.04,
    cameraYaw: 8,
    motion: createRep((lift) => ({
      ...getBridge(lift),
      legs: (side) =>
        side === RIGHT_SIDE
          ? SUPINE.legs(side)
          : swingLeg({ flexion: lerp(52, 8, lift), kneeBend: 3, toePoint: 15 }),
    })),
  },

  'donkey-kick': {
    durationSeconds: 3.04,
    cameraYaw: 12,
    motion: createRep((lift) => ({
      ...ALL_FOURS,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({ flexion: lerp(81, -10, lift), kneeBend: 92, toePoint: lerp(55, 0, lift) })
          : ALL_FOURS.legs(side),
    })),
  },

  'fire-hydrant': {
    durationSeconds: 3.04,
    cameraYaw: 60,
    cameraPitch: 20,
    matAxis: 'x',
    motion: createRep((lift) => ({
      ...ALL_FOURS,
      nod: -22,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({
              flexion: 83,
              abduction: lerp(2, 80, lift),
              kneeBend: lerp(92, 108, lift),
              toePoint: 50,
            })
          : ALL_FOURS.legs(side),
    })),
  },

  clamshell: {
    durationSeconds: 3.04,
    cameraYaw: 84,
    pregnantYaw: 84,
    cameraPitch: 24,
    isBarefoot: true,
    motion: createRep((opening) => ({
      ...SIDE_LYING,
      legs: (side) => {
        const isTopLeg = side === RIGHT_SIDE;
        const kneeAngle = isTopLeg ? lerp(-7, 52, opening) : -2;
        const [forward, upward] = [cos(kneeAngle), sin(kneeAngle)];
        return {
          kind: 'pinned',
          ankle: [0, isTopLeg ? 12 : 4.5, 58],
          kneeDirection: [forward, upward, 0],
          footForward: [0.5 * forward, 0.4 * upward, 1],
          footUp: [forward, 0.6 * upward, -0.5],
          toeBend: 0,
        };
      },
    })),
  },

  'side-lying-leg-lift': {
    durationSeconds: 3.04,
    cameraYaw: 86,
    cameraPitch: 14,
    motion: createRep((lift) => ({
      ...SIDE_LYING,
      legs: (side) =>
        side === RIGHT_SIDE
          ? swingLeg({ abduction: lerp(-7, 34, lift), kneeBend: 2, toePoint: 10 })
          : SIDE_LYING.legs(side),
    })),
  },
} satisfies AnimationGroup;
