import { SECOND_MS } from '../dates';
import {
  findCurrentSegment,
  getEndMs,
  getRemainingSeconds,
  seekSession,
  type PlayerSession,
} from './session';
import { completeSegment, isAwaitingConfirmation, needsConfirmation } from './sessionSets';
import { getSetValues } from './setEntries';
import { getWorkSeconds, type Segment } from './timeline';

/** A longer gap between two clock readings means that she was away from the player. */
const AWAY_THRESHOLD_MS = 3 * SECOND_MS;

/** The reps that she is to do in `segment`. Undefined for a timed exercise. */
export function getTargetReps(session: PlayerSession, { set, exercise }: Segment): number | undefined {
  return set?.measure === 'reps' ? getSetValues(session.setEntries, set).amount : exercise.reps;
}

/** The rep that a counted exercise has reached at its illustrated tempo, from 1. */
export function getCurrentRep(session: PlayerSession, segment: Segment): number {
  const reps = getTargetReps(session, segment) ?? 1;
  const progress = 1 - getRemainingSeconds(session, segment) / segment.durationSeconds;
  return Math.min(reps, Math.floor(progress * reps) + 1);
}

/** Timeline time per unit of wall time. It stretches a set whose reps or seconds differ from the timeline's. */
function getPlaybackRate(session: PlayerSession, segment: Segment): number {
  const { kind, set, exercise, durationSeconds } = segment;
  if (kind !== 'work' || !set) return 1;
  if (isAwaitingConfirmation(session, segment)) return 0;
  return (exercise.reps ?? durationSeconds) / getSetValues(session.setEntries, set).amount;
}

/** The wall time until `segment` ends. Infinite for a set that awaits her confirmation. */
export function getCountdownSeconds(session: PlayerSession, segment: Segment): number {
  return getRemainingSeconds(session, segment) / getPlaybackRate(session, segment);
}

function addElapsedTime(
  session: PlayerSession,
  timeline: Segment[],
  segment: Segment,
  elapsedMs: number,
): PlayerSession {
  const usedExtraMs = Math.min(session.extraRestMs, elapsedMs);
  const positionMs = session.positionMs + (elapsedMs - usedExtraMs) * getPlaybackRate(session, segment);
  const updated = positionMs >= getEndMs(segment) ? completeSegment(session, segment) : session;
  return seekSession({ ...updated, extraRestMs: session.extraRestMs - usedExtraMs }, timeline, positionMs);
}

/** She can rest and lift with her phone locked, so a self-paced set and its rest count up to their planned length. */
function getMaxTrainedAwayMs(session: PlayerSession, segment: Segment): number {
  if (!needsConfirmation(session, segment.set)) return 0;
  const restSeconds = segment.kind === 'work' ? 0 : getRemainingSeconds(session, segment);
  return (restSeconds + getWorkSeconds(segment.exercise)) * SECOND_MS;
}

/** Time away counts down a rest, but never an exercise. One that would start by itself is paused. */
function addTimeAway(
  session: PlayerSession,
  timeline: Segment[],
  segment: Segment,
  awayMs: number,
): PlayerSession {
  const trainedMs = session.trainedMs + Math.min(awayMs, getMaxTrainedAwayMs(session, segment));
  const status = needsConfirmation(session, segment.set) ? 'playing' : 'paused';
  if (segment.kind === 'work') return { ...session, trainedMs, status };
  if (awayMs < getRemainingSeconds(session, segment) * SECOND_MS)
    return addElapsedTime({ ...session, trainedMs }, timeline, segment, awayMs);
  return { ...session, trainedMs, status, positionMs: getEndMs(segment), extraRestMs: 0 };
}

/** Advances the GIF player to the wall clock's `now`. */
export function advanceToTime(session: PlayerSession, timeline: Segment[], now: number): PlayerSession {
  const segment = findCurrentSegment(session, timeline);
  if (session.status !== 'playing' || !segment) return session;
  const elapsedMs = Math.max(0, now - session.updatedAt);
  const updated = { ...session, updatedAt: now };
  if (elapsedMs > AWAY_THRESHOLD_MS) return addTimeAway(updated, timeline, segment, elapsedMs);
  return addElapsedTime(
    { ...updated, trainedMs: session.trainedMs + elapsedMs },
    timeline,
    segment,
    elapsedMs,
  );
}
