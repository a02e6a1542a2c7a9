import type { Motion } from '../animation';
import { getClampedItem } from '../geometry/arrays';
import { clamp, cos, lerp, sin } from '../geometry/scalar';
import { findSegmentIndex, type Knot } from '../geometry/spline';
import { LEFT_SIDE, RIGHT_SIDE, type Pose, type Side } from '../skeleton/pose';

/** Eases from 0 at `start` to 1 at `end`. */
export function easeStep(time: number, start: number, end: number): number {
  return (1 - cos(180 * clamp((time - start) / (end - start)))) / 2;
}

/** Eases from 0 to 1, holds, and eases back to 0. */
export function easePulse(
  time: number,
  riseStart: number,
  riseEnd: number,
  fallStart: number,
  fallEnd: number,
): number {
  return easeStep(time, riseStart, riseEnd) - easeStep(time, fallStart, fallEnd);
}

export function easeKeyframes(time: number, keyframes: readonly Knot[]): number {
  const index = findSegmentIndex(keyframes, time);
  const [startTime, startValue] = getClampedItem(keyframes, index);
  const [endTime, endValue] = getClampedItem(keyframes, index + 1);
  return lerp(startValue, endValue, easeStep(time, startTime, endTime));
}

/** A half sine that is 1 midway between `start` and `end` and 0 outside them: a step or a jump. */
export function getArc(time: number, start = 0, end = 1): number {
  return sin(180 * clamp((time - start) / (end - start)));
}

export const getRepProgress = (time: number): number => easePulse(time, 0.04, 0.47, 0.55, 0.96);

export function createCycle(posterTime: number, getPose: (time: number) => Pose): Motion {
  return { posterTime, getPose };
}

/** One repetition: `progress` goes from 0 to 1 and back, with a pause at both ends. */
export function createRep(getPose: (progress: number) => Pose, { posterTime = 0.52 } = {}): Motion {
  return createCycle(posterTime, (time) => getPose(getRepProgress(time)));
}

/** A repetition on the right, then one on the left. `repTime` runs from 0 to 1 in each. */
export function createAlternatingReps(
  getPose: (progress: number, activeSide: Side, repTime: number) => Pose,
  { posterTime = 0.26 } = {},
): Motion {
  return createCycle(posterTime, (time) => {
    const isFirstRep = time < 0.5;
    const repTime = isFirstRep ? time * 2 : time * 2 - 1;
    return getPose(getRepProgress(repTime), isFirstRep ? RIGHT_SIDE : LEFT_SIDE, repTime);
  });
}

/** One breath in a held position: `exhalation` goes from 0 to 1 and back. */
export function createHold(getPose: (exhalation: number) => Pose): Motion {
  return createCycle(0.5, (time) => {
    const exhalation = easePulse(time, 0, 0.5, 0.5, 1);
    return { breath: 1 - exhalation, ...getPose(exhalation) };
  });
}
