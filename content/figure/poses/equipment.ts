import type { AnimationGroup } from './types';
import { cos, lerp, sin } from '../geometry/scalar';
import { FORWARD } from '../geometry/vector';
import { SUPINE } from '../posing/floorPositions';
import { CLASPED_ARM, FIST, pinArm, swingArm } from '../posing/limbs';
import { createStance, getHinge, getSideStep, getSquat, STANDING } from '../posing/standingPositions';
import { createAlternatingReps, createCycle, createRep, easePulse, easeStep, getArc } from '../posing/timing';

/** Both hands on a kettlebell's handle, `reach` from the shoulders at `elevation` degrees from the trunk. */
function holdKettlebell(elevation: number, reach = 50.4) {
  return pinArm('chest', [reach * sin(elevation) - 1.2, -reach * cos(elevation), 4.2], [-0.3, -1, 0.5], {
    grip: 1,
    roll: -60,
  });
}

export const equipmentAnimations = {
  'biceps-curl': {
    durationSeconds: 3.04,
    cameraYaw: 26,
    equipment: 'dumbbells',
    motion: createRep(
      (curl) => ({
        ...STANDING,
        arms: () => swingArm(lerp(9, 12, curl), 14, lerp(10, 128, curl), { grip: 1, roll: 80 }),
      }),
      { posterTime: 0.32 },
    ),
  },

  'shoulder-press': {
    durationSeconds: 3.04,
    cameraYaw: 74,
    secondaryYaw: 26,
    equipment: 'dumbbells',
    motion: createRep(
      (press) => {
        const elevation = lerp(58, 168, press);
        return {
          ...STANDING,
          arms: () => swingArm(elevation, 70, 178 - elevation, { grip: 1, palm: FORWARD }),
        };
      },
      { posterTime: 0.25 },
    ),
  },

  'lateral-raise': {
    durationSeconds: 3.04,
    cameraYaw: 70,
    equipment: 'dumbbells',
    motion: createRep((raise) => ({
      ...STANDING,
      arms: () => swingArm(lerp(18, 90, raise), 78, -10, { grip: 1, roll: -90 }),
    })),
  },

  'bent-over-row': {
    durationSeconds: 3.04,
    cameraYaw: 18,
    secondaryYaw: 62,
    equipment: 'dumbbells',
    motion: createRep((pull) => ({
      ...getHinge(0.85),
      shoulderForward: lerp(1.5, -1.5, pull),
      arms: () => pinArm('chest', [lerp(44, 4, pull), lerp(-26, -29, pull), 21], [-1, -1, 0.15], FIST),
    })),
  },

  'triceps-kickback': {
    durationSeconds: 3.04,
    cameraYaw: 16,
    equipment: 'dumbbells',
    motion: createRep((extension) => ({
      ...getHinge(0.8),
      arms: () => swingArm(-22, -18, lerp(82, 3, extension), FIST),
    })),
  },

  'romanian-deadlift': {
    durationSeconds: 4,
    cameraYaw: 14,
    secondaryYaw: 64,
    equipment: 'dumbbells',
    motion: createRep((depth) => ({
      ...getHinge(depth),
      arms: () => swingArm(lerp(16, 63, depth) - 7 * getArc(depth), 2, 3, { grip: 1, roll: -90 }),
    })),
  },

  'goblet-squat': {
    durationSeconds: 3.04,
    cameraYaw: 42,
    equipment: 'goblet-dumbbell',
    motion: createRep((depth) => ({
      ...getSquat(depth),
      hip: [lerp(1, -20, depth), lerp(89.9, 46, depth), 0],
      lean: 34 * depth,
      nod: -14 * depth,
      arms: (side) =>
        pinArm('chest', [20, -9, 6.5], [0, -1, 0.3], {
          grip: 0.6,
          fingers: [0.15 + 0.25 * depth, 1, 0],
          palm: [0, 0, -side],
        }),
    })),
  },

  thruster: {
    durationSeconds: 3.2,
    cameraYaw: 38,
    equipment: 'dumbbells',
    motion: createCycle(0.32, (time) => {
      const depth = easePulse(time, 0, 0.3, 0.34, 0.58);
      const press = easePulse(time, 0.48, 0.7, 0.76, 1);
      return {
        ...getSquat(depth),
        arms: () =>
          swingArm(lerp(38 + 24 * depth, 170, press), lerp(28, 48, press), lerp(136, 7, press), FIST),
      };
    }),
  },

  'floor-press': {
    durationSeconds: 3.04,
    cameraYaw: 22,
    cameraPitch: 14,
    equipment: 'dumbbells',
    motion: createRep((press) => ({
      ...SUPINE,
      arms: (side) =>
        pinArm(
          'world',
          [lerp(-23, -38, press), lerp(27.6, 59.5, press), side * lerp(35, 16, press)],
          [0.7, -0.6, side * 0.7],
          { grip: 1, palm: [1, 0, -0.8 * side] },
        ),
    })),
  },

  'band-pull-apart': {
    durationSeconds: 3.04,
    cameraYaw: 74,
    equipment: 'long-band',
    motion: createRep((pull) => ({
      ...STANDING,
      shoulderForward: lerp(1, -1, pull),
      arms: () => swingArm(80, lerp(5, 72, pull), 3, { grip: 1, roll: -90 }),
    })),
  },

  'band-side-step': {
    durationSeconds: 4,
    cameraYaw: 85,
    equipment: 'loop-band',
    motion: createAlternatingReps((opening, direction, repTime) => {
      const { hipZ, legs } = getSideStep({ direction, repTime, stepLength: 30, halfWidth: 17 });
      return {
        hip: [-15, 76 - 3 * opening, hipZ],
        lean: 28,
        curl: -8,
        nod: -14,
        legs,
        arms: () => CLASPED_ARM,
      };
    }),
  },

  'kettlebell-deadlift': {
    durationSeconds: 4,
    cameraYaw: 24,
    equipment: 'kettlebell',
    motion: createRep((depth) => ({
      ...getHinge(0.9 * depth),
      hip: [lerp(1, -26, depth), lerp(88.5, 77, depth), 0],
      legs: createStance(27, 16),
      arms: () => holdKettlebell(lerp(20, 62, depth)),
    })),
  },

  'kettlebell-squat': {
    durationSeconds: 3.04,
    cameraYaw: 24,
    equipment: 'kettlebell',
    motion: createRep((depth) => ({
      ...getSquat(depth),
      hip: [lerp(1, -17, depth), lerp(88, 52, depth), 0],
      lean: 30 * depth,
      nod: -14 * depth,
      legs: createStance(30, 26),
      arms: () => holdKettlebell(lerp(22, 46, depth)),
    })),
  },

  'kettlebell-row': {
    durationSeconds: 3.04,
    cameraYaw: 22,
    equipment: 'kettlebell',
    motion: createRep((pull) => ({
      ...getHinge(0.85),
      legs: createStance(20, 12),
      arms: () =>
        pinArm('chest', [lerp(44, 18, pull), lerp(-21, -17, pull), 5], [-1, -0.6, 0.7], {
          grip: 1,
          fingers: [0, -1, 0],
          palm: [-1, 0, 0],
        }),
    })),
  },

  'kettlebell-swing': {
    durationSeconds: 2,
    cameraYaw: 14,
    secondaryYaw: 50,
    equipment: 'kettlebell',
    motion: createCycle(0.44, (time) => {
      const swing = easePulse(time, 0, 0.5, 0.5, 1);
      // The hips fold only once the arms are back against the body.
      const depth = 1 - easeStep(swing, 0, 0.68);
      const elevation = lerp(-36, 82, swing) + 64 * depth;
      return {
        ...getHinge(0.92 * depth),
        hip: [lerp(1, -24, depth), lerp(88.5, 77, depth), 0],
        legs: createStance(27, 16),
        arms: () => holdKettlebell(elevation),
      };
    }),
  },
} satisfies AnimationGroup;
