import type { MoveId } from '../../moves/moveIds';
import type { MoveAnimation } from '../animation';
import { MOVE_ANIMATIONS } from '../poses';
import { MISTAKES, type Mistake } from './mistakes';
import { ALL_FOURS } from '../posing/floorPositions';
import { createCycle } from '../posing/timing';
import type { Pose } from '../skeleton/pose';

const SLOWDOWN_FACTOR = 2;
const STILL_LOOP_SECONDS = 2;
/** A faster move is slowed to this duration, so that there is time to compare the two figures. */
const MIN_COMPARISON_SECONDS = 4;

/** The set-up of the moves whose loops do not start in it. */
const SET_UP_POSES: Partial<Record<MoveId, Pose>> = { 'downward-dog': ALL_FOURS };

export interface Comparison extends Pick<Mistake, 'getFocus'> {
  correct: MoveAnimation;
  incorrect: MoveAnimation;
}

export function createSetUpAnimation(moveId: MoveId): MoveAnimation {
  const animation = MOVE_ANIMATIONS[moveId];
  const pose = SET_UP_POSES[moveId] ?? animation.motion.getPose(0);
  return { ...animation, durationSeconds: STILL_LOOP_SECONDS, motion: createCycle(0, () => pose) };
}

export function createSlowAnimation(moveId: MoveId): MoveAnimation {
  const animation = MOVE_ANIMATIONS[moveId];
  return { ...animation, durationSeconds: animation.durationSeconds * SLOWDOWN_FACTOR };
}

export function createComparison(moveId: MoveId): Comparison {
  const mistake = MISTAKES[moveId];
  if (!mistake) throw new Error(`MISTAKES has no entry for master class move "${moveId}"`);
  const { motion, durationSeconds } = MOVE_ANIMATIONS[moveId];
  const correct = {
    ...MOVE_ANIMATIONS[moveId],
    ...mistake.camera,
    durationSeconds: Math.max(durationSeconds, MIN_COMPARISON_SECONDS),
  };
  const incorrectMotion = createCycle(motion.posterTime, (time) => {
    const correctPose = motion.getPose(time);
    return { ...correctPose, ...mistake.getPoseChanges(time, correctPose) };
  });
  return { correct, incorrect: { ...correct, motion: incorrectMotion }, getFocus: mistake.getFocus };
}
