import type { MoveAnimation } from '../animation';
import type { AnimationGroup } from './types';
import { cos, lerp } from '../geometry/scalar';
import { DOWN } from '../geometry/vector';
import { BEAT_SECONDS } from '../posing/beat';
import { GUARD_ARM, pinHookArm } from '../posing/boxingPositions';
import { blendLimb, pinArm, pinFoot, swingLeg } from '../posing/limbs';
import { createCycle, easePulse, easeStep } from '../posing/timing';
import { RIGHT_SIDE, type ArmPose, type LegPose, type Pose } from '../skeleton/pose';

type Technique = 'jab' | 'cross' | 'hook' | 'uppercut' | 'duck' | 'knee' | 'kick';
/** The beats, counted from 0 at the start of the loop, on which each technique is fully extended. */
type BeatsByTechnique = Partial<Record<Technique, number[]>>;
/** Each value runs from 0 in the guard to 1 at full extension. `chamber` is the knee lift of a knee strike or kick. */
type Extensions = Record<Exclude<Technique, 'knee'> | 'chamber', number>;

const UPPERCUT_ARM = pinArm('chest', [41, 6, 21], [0.2, -1, 0.2], { grip: 1, roll: 85 });
const UPPERCUT_WIND_UP_ARM = pinArm('chest', [25, -16, 13], [-0.2, -1, 0.2], { grip: 1, roll: 60 });

function getExtensions(
  { jab, cross, hook, uppercut, duck, knee, kick }: BeatsByTechnique,
  beat: number,
): Extensions {
  const getPulse = (peakBeats: number[] = [], rampBeats = 0.8, holdBeats = 0.05) =>
    Math.max(
      0,
      ...peakBeats.map((peak) =>
        easePulse(beat, peak - rampBeats, peak - holdBeats, peak + holdBeats, peak + rampBeats),
      ),
    );
  return {
    jab: getPulse(jab, 0.55),
    cross: getPulse(cross),
    hook: getPulse(hook, 0.9),
    uppercut: getPulse(uppercut, 0.9),
    duck: getPulse(duck, 1.2),
    chamber: getPulse(knee, 1.4) + getPulse(kick, 2, 0.8),
    kick: getPulse(kick, 1),
  };
}

function pinStraightPunch(x: number, z: number): ArmPose {
  return pinArm('world', [x, 131, z], [0, -1, Math.sign(z) * 0.4], { grip: 1, palm: DOWN });
}

function getLeadArm({ jab, hook }: Extensions): ArmPose {
  const jabArm = blendLimb(GUARD_ARM, pinStraightPunch(67.5, -4), jab);
  return blendLimb(jabArm, pinHookArm(easeStep(hook, 0.5, 1)), easeStep(hook, 0, 0.6));
}

function getRearArm({ cross, uppercut }: Extensions): ArmPose {
  const crossArm = blendLimb(GUARD_ARM, pinStraightPunch(72, 4), cross);
  const uppercutArm = blendLimb(UPPERCUT_WIND_UP_ARM, UPPERCUT_ARM, easeStep(uppercut, 0.35, 1));
  return blendLimb(crossArm, uppercutArm, easeStep(uppercut, 0, 0.35));
}

function getRearLeg({ cross, uppercut, chamber, kick }: Extensions): LegPose {
  const pivot = Math.max(cross, uppercut);
  return blendLimb(
    pinFoot([-18, 0, 15], { pitch: 14 + 31 * pivot, yaw: 28 * (1 - pivot) }),
    swingLeg({ flexion: lerp(96, 72, kick), kneeBend: lerp(118, 9, kick), toePoint: lerp(35, 12, kick) }),
    chamber,
  );
}

/** A staggered stance with the left foot in front. */
function getFightingPose(extensions: Extensions, beat: number): Pose {
  const { jab, cross, hook, uppercut, duck, chamber, kick } = extensions;
  const turn = -22 - 4 * jab + 32 * cross - 8 * hook + 28 * uppercut + 22 * chamber;
  const twist = -4 - 16 * jab + 26 * cross - 10 * hook + 20 * uppercut;
  const bounce = 1 - cos(360 * beat);
  return {
    hip: [
      3 * jab + 7 * cross + 5 * uppercut - 9 * duck + 23 * chamber,
      83 + 0.8 * bounce - 22 * duck + 4 * chamber,
      -5 * chamber,
    ],
    lean: 6 + 4 * cross + 24 * duck - 9 * chamber - 8 * kick,
    curl: 8 * chamber,
    nod: -18 * duck,
    turn,
    twist,
    headTurn: -turn - twist,
    legs: (side) => (side === RIGHT_SIDE ? getRearLeg(extensions) : pinFoot([36, 0, -10], { yaw: 10 })),
    arms: (side) => (side === RIGHT_SIDE ? getRearArm(extensions) : getLeadArm(extensions)),
  };
}

function createCombination(
  beatsByTechnique: BeatsByTechnique,
  { beatCount, posterBeat }: { beatCount: number; posterBeat: number },
): Pick<MoveAnimation, 'durationSeconds' | 'motion'> {
  return {
    durationSeconds: beatCount * BEAT_SECONDS,
    motion: createCycle(posterBeat / beatCount, (time) => {
      const beat = time * beatCount;
      return getFightingPose(getExtensions(beatsByTechnique, beat), beat);
    }),
  };
}

export const combinationAnimations = {
  'jab-cross': {
    cameraYaw: 20,
    secondaryYaw: 60,
    ...createCombination({ jab: [1], cross: [2] }, { beatCount: 4, posterBeat: 2 }),
  },

  'jab-cross-hook-uppercut': {
    cameraYaw: 36,
    ...createCombination({ jab: [1], cross: [2], hook: [3], uppercut: [4] }, { beatCount: 8, posterBeat: 4 }),
  },

  'jab-cross-duck': {
    cameraYaw: 30,
    ...createCombination({ jab: [1], cross: [2, 6], duck: [4] }, { beatCount: 8, posterBeat: 4 }),
  },

  'jab-cross-knee': {
    cameraYaw: 24,
    ...createCombination({ jab: [1, 3], cross: [2, 4], knee: [6] }, { beatCount: 8, posterBeat: 6 }),
  },

  'jab-cross-kick': {
    cameraYaw: 20,
    ...createCombination({ jab: [1], cross: [2], kick: [5] }, { beatCount: 8, posterBeat: 5 }),
  },
} satisfies AnimationGroup;
