import { SECOND_MS } from '../dates';
import {
  findCurrentSegment,
  getEndMs,
  seekSession,
  setStatus,
  skipToNextExercise,
  type PlayerSession,
} from './session';
import { getSetValues, updateSetEntry, type PlannedSet } from './setEntries';
import type { Segment } from './timeline';
import type { LoggedSet } from '../sets/types';

/** A timed set that she leaves sooner than this is skipped, not logged. */
const MIN_HELD_SECONDS = 5;

/** A hands-free counted set that she leaves after this share of it is logged, since she can outpace its tempo. */
const MIN_PLAYED_RATIO = 0.5;

export function needsConfirmation({ pacing }: PlayerSession, set: PlannedSet | undefined): boolean {
  return pacing === 'selfPaced' && set?.measure === 'reps';
}

/** True if the position stays on `segment` until she confirms its set. */
export function isAwaitingConfirmation(session: PlayerSession, { kind, set }: Segment): boolean {
  return kind === 'work' && needsConfirmation(session, set);
}

export function togglePacing(session: PlayerSession): PlayerSession {
  return { ...session, pacing: session.pacing === 'selfPaced' ? 'handsFree' : 'selfPaced' };
}

/** A completed set stays completed. */
export function changeSetValues(session: PlayerSession, set: PlannedSet, values: LoggedSet): PlayerSession {
  return { ...session, setEntries: updateSetEntry(session.setEntries, set, values) };
}

/** Logs the set that `segment` completes, if there is one. */
export function completeSegment(
  session: PlayerSession,
  { kind, set }: Segment,
  changes?: Partial<LoggedSet>,
): PlayerSession {
  if (kind !== 'work' || !set || set.hasSecondSide) return session;
  return {
    ...session,
    setEntries: updateSetEntry(session.setEntries, set, { ...changes, isCompleted: true }),
  };
}

/** Logs the set that awaits her confirmation, and starts the rest after it. */
export function confirmSet(session: PlayerSession, timeline: Segment[], now: number): PlayerSession {
  const segment = findCurrentSegment(session, timeline);
  if (!segment || !isAwaitingConfirmation(session, segment)) return session;
  const playing = setStatus(completeSegment(session, segment), 'playing', now);
  return seekSession(playing, timeline, getEndMs(segment));
}

/** Logs the running set of `segment` if she did enough of it. A timed set gets the seconds that she held. */
function completeSegmentEarly(session: PlayerSession, segment: Segment): PlayerSession {
  const { set, startSeconds, durationSeconds } = segment;
  if (!set || isAwaitingConfirmation(session, segment)) return session;
  const playedRatio = (session.positionMs / SECOND_MS - startSeconds) / durationSeconds;
  if (set.measure === 'reps')
    return playedRatio >= MIN_PLAYED_RATIO ? completeSegment(session, segment) : session;
  const heldSeconds = Math.round(playedRatio * getSetValues(session.setEntries, set).amount);
  return heldSeconds >= MIN_HELD_SECONDS
    ? completeSegment(session, segment, { amount: heldSeconds })
    : session;
}

/** Like `skipToNextExercise`, but first logs a running set of which she did enough. */
export function leaveSegment(session: PlayerSession, timeline: Segment[]): PlayerSession {
  const segment = findCurrentSegment(session, timeline);
  return skipToNextExercise(segment ? completeSegmentEarly(session, segment) : session, timeline);
}
