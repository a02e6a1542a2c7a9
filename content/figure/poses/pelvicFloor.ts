import type { AnimationGroup } from './types';
import { lerp } from '../geometry/scalar';
import { UP } from '../geometry/vector';
import { pinArm } from '../posing/limbs';
import { CHAIR_BEHIND, SEATED } from '../posing/seatedPositions';
import { createHold, createRep } from '../posing/timing';

export const pelvicFloorAnimations = {
  'pelvic-floor-hold': {
    durationSeconds: 4,
    cameraYaw: 48,
    chair: CHAIR_BEHIND,
    motion: createHold((exhalation) => ({
      ...SEATED,
      curl: lerp(-7, -2, exhalation),
      nod: lerp(-2, 2, exhalation),
    })),
  },

  // The contraction is invisible, so her hands rise and fall to show its tempo.
  'pelvic-floor-squeeze': {
    durationSeconds: 2,
    cameraYaw: 48,
    chair: CHAIR_BEHIND,
    motion: createRep((lift) => ({
      ...SEATED,
      curl: lerp(-3, -5, lift),
      arms: (side) =>
        pinArm('world', [-10, lerp(67, 80, lift), side * 15], [-0.6, -1, 0.4 * side], {
          fingers: [1, 0.1, -0.3 * side],
          palm: UP,
          grip: lerp(0.1, 0.4, lift),
        }),
    })),
  },
} satisfies AnimationGroup;
