import type { AnimationGroup } from './types';
import {
  createChestPressLevers,
  createLegLever,
  createLegPressSled,
  createRoller,
  createSeatHandles,
  SLED_FOOT_PITCH,
  SLED_INCLINE,
} from '../apparatus/machines';
import { createSeat } from '../apparatus/supports';
import { cos, lerp, sin } from '../geometry/scalar';
import { add, type Vector } from '../geometry/vector';
import { SEATED_ON_BENCH } from '../posing/benchPositions';
import { gripBar } from '../posing/grips';
import { pinAnkle, pinArm, swingLeg } from '../posing/limbs';
import { createRep } from '../posing/timing';
import type { Pose, TrunkPose } from '../skeleton/pose';

const LEG_PRESS_TRUNK: TrunkPose = { hip: [0, 42, 0], lean: -58, nod: 12 };
const LEG_MACHINE_TRUNK: TrunkPose = { hip: [0, 64, 0], lean: -12, nod: 8 };
const CHEST_PRESS_TRUNK: TrunkPose = { hip: SEATED_ON_BENCH.hip, lean: -8, nod: 5 };
const CHEST_PRESS_PIVOT: Vector = [36, 160, 0];
const CHEST_PRESS_LEVER_LENGTH = 74;

function gripSeatHandles({ hip }: TrunkPose, wristX: number): Pose['arms'] {
  return (side) =>
    pinArm('world', add(hip, [wristX, 1, side * 25]), [-1, -0.3, side * 0.4], {
      grip: 1,
      fingers: [0.3, -1, 0],
      palm: [0, 0, -side],
    });
}

function getLegMachinePose(kneeBend: number): Pose {
  return {
    ...LEG_MACHINE_TRUNK,
    legs: () => swingLeg({ flexion: 78, kneeBend }),
    arms: gripSeatHandles(LEG_MACHINE_TRUNK, 4),
  };
}

export const machineAnimations = {
  'leg-press': {
    durationSeconds: 4,
    cameraYaw: 6,
    isMatless: true,
    getApparatus: (skeleton) => [
      createSeat(LEG_PRESS_TRUNK),
      createLegPressSled(skeleton),
      createSeatHandles(skeleton),
    ],
    motion: createRep(
      (depth) => {
        const reach = lerp(81, 56, depth);
        return {
          ...LEG_PRESS_TRUNK,
          legs: (side) =>
            pinAnkle(
              add(LEG_PRESS_TRUNK.hip, [reach * cos(SLED_INCLINE), reach * sin(SLED_INCLINE), side * 15]),
              {
                pitch: SLED_FOOT_PITCH,
                kneeDirection: [-0.6, 1, side * 0.2],
              },
            ),
          arms: gripSeatHandles(LEG_PRESS_TRUNK, 2),
        };
      },
      { posterTime: 0.32 },
    ),
  },

  'leg-curl': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    isMatless: true,
    getApparatus: (skeleton) => [
      ...createLegLever(skeleton, 'curl'),
      createSeat(LEG_MACHINE_TRUNK),
      createRoller([33, 75.5, 0]),
      createSeatHandles(skeleton),
    ],
    motion: createRep((curl) => getLegMachinePose(lerp(10, 100, curl)), { posterTime: 0.27 }),
  },

  'leg-extension': {
    durationSeconds: 3.04,
    cameraYaw: 14,
    isMatless: true,
    getApparatus: (skeleton) => [
      ...createLegLever(skeleton, 'extension'),
      createSeat(LEG_MACHINE_TRUNK),
      createSeatHandles(skeleton),
    ],
    motion: createRep((extension) => getLegMachinePose(lerp(90, 8, extension))),
  },

  'machine-chest-press': {
    durationSeconds: 3.04,
    cameraYaw: 16,
    isMatless: true,
    getApparatus: (skeleton) => [
      createChestPressLevers(skeleton, CHEST_PRESS_PIVOT),
      createSeat(CHEST_PRESS_TRUNK),
    ],
    motion: createRep(
      (press) => {
        const leverAngle = lerp(-16, 9.5, press);
        const bar = add(CHEST_PRESS_PIVOT, [
          CHEST_PRESS_LEVER_LENGTH * sin(leverAngle),
          -CHEST_PRESS_LEVER_LENGTH * cos(leverAngle),
          0,
        ]);
        return {
          ...SEATED_ON_BENCH,
          ...CHEST_PRESS_TRUNK,
          arms: gripBar({ bar, halfWidth: 27, handPitch: 8, elbowDirection: [-0.5, -0.7, 0.8] }),
        };
      },
      { posterTime: 0.3 },
    ),
  },
} satisfies AnimationGroup;
