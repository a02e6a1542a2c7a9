import type { AnimationGroup } from './types';
import { createBandUnderFeet } from '../apparatus/cables';
import { lerp } from '../geometry/scalar';
import { FORWARD, lerpVector, UP } from '../geometry/vector';
import { FIST, pinAnkle, pinArm } from '../posing/limbs';
import { getHinge, STANDING } from '../posing/standingPositions';
import { createRep } from '../posing/timing';

export const bandAnimations = {
  'band-seated-row': {
    durationSeconds: 3.04,
    cameraYaw: 20,
    cameraPitch: 14,
    getApparatus: (skeleton) => [createBandUnderFeet(skeleton)],
    motion: createRep((pull) => ({
      hip: [0, 10, 0],
      lean: lerp(3, -1, pull),
      curl: lerp(-1, -4, pull),
      shoulderForward: lerp(2, -2, pull),
      legs: (side) => pinAnkle([79, 7, side * 9], { pitch: -72, kneeDirection: UP }),
      arms: () => pinArm('chest', lerpVector([46, -19, 14], [7, -24, 20], pull), [-1, -0.6, 0.2], FIST),
    })),
  },

  'band-bent-over-row': {
    durationSeconds: 3.04,
    cameraYaw: 26,
    getApparatus: (skeleton) => [createBandUnderFeet(skeleton)],
    motion: createRep((pull) => ({
      ...getHinge(0.72),
      hip: [-18, 84, 0],
      shoulderForward: lerp(1.5, -1.5, pull),
      arms: () => pinArm('chest', lerpVector([39, -33, 19], [5, -27, 21], pull), [-1, -1, 0.15], FIST),
    })),
  },

  'band-pulldown': {
    durationSeconds: 3.04,
    cameraYaw: 68,
    equipment: 'long-band',
    motion: createRep((pull) => ({
      ...STANDING,
      curl: -2 - 3 * pull,
      shoulderForward: -1.5 * pull,
      arms: () =>
        pinArm('chest', lerpVector([13, 51, 21], [14, -5, 43], pull), [-0.2, -1, 0.5], {
          grip: 1,
          palm: FORWARD,
        }),
    })),
  },
} satisfies AnimationGroup;
