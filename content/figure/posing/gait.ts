import { blendLimb, pinFoot, RELAXED_ARM, swingArm } from './limbs';
import { easeKeyframes, easeStep, getArc } from './timing';
import { cos, lerp, sin } from '../geometry/scalar';
import type { Knot } from '../geometry/spline';
import { RIGHT_SIDE, type ArmPose, type LegPose, type Pose } from '../skeleton/pose';

/** The gait phase at which the foot leaves the ground. Heel strike is at 0. */
const TOE_OFF_PHASE = 0.6;
const HEEL_STRIKE_X = 41;
const TOE_OFF_X = -33;
const HEEL_TO_BALL = 17;

// prettier-ignore
const FOOT_PITCH_KEYFRAMES: readonly Knot[] = [[0, -16], [0.1, 0], [0.32, 0], [0.66, 52], [1, -16]];

function getWalkingLeg(phase: number, z: number): LegPose {
  const x =
    phase < TOE_OFF_PHASE
      ? lerp(HEEL_STRIKE_X, TOE_OFF_X, phase / TOE_OFF_PHASE)
      : lerp(TOE_OFF_X, HEEL_STRIKE_X, easeStep(phase, TOE_OFF_PHASE, 1));
  const pitch = easeKeyframes(phase, FOOT_PITCH_KEYFRAMES);
  const y = HEEL_TO_BALL * sin(Math.max(0, -pitch)) + 4 * getArc(phase, TOE_OFF_PHASE, 1);
  return pinFoot([x, y, z], { pitch });
}

/** `swing` is 1 in front and -1 behind. */
function getWalkingArm(swing: number): ArmPose {
  return blendLimb(swingArm(30 * swing - 6, 0, 42 + 20 * swing, { grip: 0.5 }), RELAXED_ARM, 0.25);
}

/** One stride on the spot over a `time` of 0 to 1, from the right heel strike. */
export function getWalkingPose(time: number): Pose {
  return {
    hip: [1, 88 - 1.8 * cos(720 * (time - 0.04)), sin(360 * time)],
    lean: 3,
    curl: -3,
    turn: 4 * cos(360 * time),
    twist: -9 * cos(360 * time),
    headTurn: 5 * cos(360 * time),
    legs: (side) => getWalkingLeg(side === RIGHT_SIDE ? time % 1 : (time + 0.5) % 1, side * 8),
    arms: (side) => getWalkingArm(-side * cos(360 * time)),
  };
}
