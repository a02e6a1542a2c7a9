import type { AnimationGroup } from './types';
import { createHeldBar } from '../apparatus/bars';
import { createAssistTower } from '../apparatus/machines';
import type { Apparatus } from '../apparatus/parts';
import { createPullUpFrame, createRack, PULL_UP_BAR_HALF_LENGTH } from '../apparatus/supports';
import { lerp } from '../geometry/scalar';
import { add, UP, type Vector } from '../geometry/vector';
import { getHipAboveAnkle } from '../posing/floorPositions';
import { gripBar } from '../posing/grips';
import { pinAnkle, swingLeg } from '../posing/limbs';
import { createRep } from '../posing/timing';
import { RIGHT_SIDE, type Pose, type Side } from '../skeleton/pose';
import type { Skeleton } from '../skeleton/solveSkeleton';

const PULL_UP_BAR: Vector = [0, 208, 0];
const ASSISTED_BAR: Vector = [6, 190, 0];
const INVERTED_ROW_BAR: Vector = [-97, 85, 0];
const INVERTED_ROW_RACK = createRack({
  x: INVERTED_ROW_BAR[0] - 6,
  height: 128,
  hookHeight: INVERTED_ROW_BAR[1] - 3,
  facing: 1,
});

/** At a `pull` of 0 she hangs from straight arms, and at 1 her chin is above `bar`. */
function getPullUp(bar: Vector, pull: number): Pose & { lean: number } {
  return {
    hip: add(bar, [lerp(-2, -6, pull), lerp(-104, -49, pull), 0]),
    lean: lerp(-1, -9, pull),
    curl: lerp(-1, -5, pull),
    legs: () => swingLeg({ flexion: 6, abduction: -1.5, kneeBend: 8, toePoint: 25 }),
    arms: gripBar({ bar, halfWidth: 29, handPitch: lerp(88, 74, pull), elbowDirection: [0.3, -1, 0.6] }),
  };
}

function createPullUpStation(skeleton: Skeleton): Apparatus[] {
  return [
    createHeldBar(skeleton, PULL_UP_BAR_HALF_LENGTH),
    createPullUpFrame(PULL_UP_BAR[0], PULL_UP_BAR[1]),
  ];
}

export const hangingAnimations = {
  'assisted-pull-up': {
    durationSeconds: 4,
    cameraYaw: 28,
    isMatless: true,
    getApparatus: (skeleton) => [createHeldBar(skeleton, 44), createAssistTower(skeleton)],
    motion: createRep((pull) => {
      const pose = getPullUp(ASSISTED_BAR, pull);
      return {
        ...pose,
        legs: () => swingLeg({ flexion: pose.lean + 5.5 * pull, kneeBend: 90 + 5.5 * pull, toePoint: 40 }),
      };
    }),
  },

  'pull-up': {
    durationSeconds: 4,
    cameraYaw: 56,
    isMatless: true,
    getApparatus: createPullUpStation,
    motion: createRep((pull) => getPullUp(PULL_UP_BAR, pull)),
  },

  'hanging-knee-raise': {
    durationSeconds: 3.04,
    cameraYaw: 36,
    isMatless: true,
    getApparatus: createPullUpStation,
    motion: createRep((raise) => {
      const hang = getPullUp(PULL_UP_BAR, 0);
      return {
        ...hang,
        hip: add(hang.hip, [2 * raise, raise, 0]),
        lean: lerp(-1, -18, raise),
        curl: lerp(-1, 20, raise),
        legs: () => swingLeg({ flexion: lerp(4, 88, raise), kneeBend: lerp(8, 104, raise), toePoint: 25 }),
      };
    }),
  },

  'inverted-row': {
    durationSeconds: 3.04,
    cameraYaw: 52,
    cameraPitch: 12,
    isMatless: true,
    getApparatus: (skeleton) => [INVERTED_ROW_RACK, createHeldBar(skeleton, 80)],
    motion: createRep((pull) => {
      const incline = lerp(13.5, 31, pull);
      const legs = (side: Side) => pinAnkle([0, 7.5, side * 9], { pitch: -55, kneeDirection: UP });
      return {
        hip: getHipAboveAnkle(legs(RIGHT_SIDE), 180 - incline),
        lean: incline - 90,
        nod: 5,
        legs,
        arms: gripBar({
          bar: INVERTED_ROW_BAR,
          halfWidth: 27,
          handPitch: 62,
          elbowDirection: [0.5, -1, 0.6],
        }),
      };
    }),
  },
} satisfies AnimationGroup;
