import type { AnimationGroup } from './types';
import { UP } from '../geometry/vector';
import { SUPINE } from '../posing/floorPositions';
import { pinArm, swingLeg } from '../posing/limbs';
import { createSequence } from '../posing/sequence';
import { createHold } from '../posing/timing';
import {
  CHILDS_POSE,
  COBRA,
  FORWARD_FOLD,
  HALF_LIFT,
  LONG_DOWNWARD_DOG,
  LONG_LUNGE,
  LOWERED_PLANK,
  MOUNTAIN,
  MOUNTAIN_AT_MAT_END,
  PLANK,
  REVERSE_WARRIOR,
  SHIN_FOLD,
  SHORT_DOWNWARD_DOG,
  SHORT_LUNGE,
  SIDE_ANGLE,
  TABLETOP,
  UPWARD_SALUTE,
  WARRIOR_TWO,
  WIDE_STANCE,
} from '../posing/yogaPositions';

export const yogaFlowAnimations = {
  'sun-salutation': {
    cameraYaw: 10,
    isBarefoot: true,
    ...createSequence(
      MOUNTAIN,
      [
        [2.5, UPWARD_SALUTE],
        [3, SHIN_FOLD],
        [2, HALF_LIFT],
        [1.5, FORWARD_FOLD],
        [2, LONG_LUNGE],
        [2, PLANK],
        [2.5, LOWERED_PLANK],
        [2.5, COBRA],
        [0.5, COBRA],
        [3, LONG_DOWNWARD_DOG],
        [4, LONG_DOWNWARD_DOG],
        [2, LONG_LUNGE],
        [2, FORWARD_FOLD],
        [1, SHIN_FOLD],
        [3, UPWARD_SALUTE],
        [2.5, MOUNTAIN],
      ],
      { posterSeconds: 2.5 },
    ),
  },

  'half-sun-salutation': {
    cameraYaw: 18,
    isBarefoot: true,
    ...createSequence(
      MOUNTAIN,
      [
        [2.5, UPWARD_SALUTE],
        [3, SHIN_FOLD],
        [2.5, HALF_LIFT],
        [2.5, SHIN_FOLD],
        [3, UPWARD_SALUTE],
        [2.5, MOUNTAIN],
      ],
      { posterSeconds: 8 },
    ),
  },

  'warrior-flow': {
    cameraYaw: 84,
    isBarefoot: true,
    ...createSequence(
      MOUNTAIN_AT_MAT_END,
      [
        [2, WIDE_STANCE],
        [2, WARRIOR_TWO],
        [1.5, WARRIOR_TWO],
        [2.5, REVERSE_WARRIOR],
        [1.5, REVERSE_WARRIOR],
        [3.5, SIDE_ANGLE],
        [2, SIDE_ANGLE],
        [3, WIDE_STANCE],
        [2, MOUNTAIN_AT_MAT_END],
      ],
      { posterSeconds: 9 },
    ),
  },

  'child-to-dog-flow': {
    cameraYaw: 6,
    isBarefoot: true,
    ...createSequence(
      TABLETOP,
      [
        [3, CHILDS_POSE],
        [2, CHILDS_POSE],
        [3, TABLETOP],
        [3, SHORT_DOWNWARD_DOG],
        [2, SHORT_DOWNWARD_DOG],
        [3, TABLETOP],
      ],
      { posterSeconds: 12 },
    ),
  },

  // A set of either transition lasts 8 seconds. The remaining 4 seconds only close the loop.
  'standing-to-mat': {
    cameraYaw: 10,
    isBarefoot: true,
    ...createSequence(
      MOUNTAIN,
      [
        [3, FORWARD_FOLD],
        [2.5, SHORT_LUNGE],
        [2.5, TABLETOP],
        [1.25, SHORT_LUNGE],
        [1.25, FORWARD_FOLD],
        [1.5, MOUNTAIN],
      ],
      { posterSeconds: 5.5 },
    ),
  },

  'mat-to-standing': {
    cameraYaw: 10,
    isBarefoot: true,
    ...createSequence(
      TABLETOP,
      [
        [2.5, SHORT_LUNGE],
        [2, FORWARD_FOLD],
        [3.5, MOUNTAIN],
        [1.5, FORWARD_FOLD],
        [1.25, SHORT_LUNGE],
        [1.25, TABLETOP],
      ],
      { posterSeconds: 8 },
    ),
  },

  'final-rest': {
    durationSeconds: 6,
    cameraYaw: 14,
    cameraPitch: 24,
    isBarefoot: true,
    motion: createHold((exhalation) => ({
      ...SUPINE,
      shoulderLift: 1.6 * (1 - exhalation),
      legs: () => swingLeg({ flexion: -7, abduction: 7, turnOut: 26 + 6 * exhalation, toePoint: 28 }),
      arms: (side) =>
        pinArm('world', [2, 3, side * 35], [0, -0.1, side], {
          fingers: [1, 0, 0.4 * side],
          palm: UP,
          grip: 0.3,
        }),
    })),
  },
} satisfies AnimationGroup;
