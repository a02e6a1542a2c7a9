import type { Workout } from '../catalog/schema';
import type { Pacing } from '../catalog/vocabulary';
import { HOUR_MS, getLocalDate, MINUTE_MS, SECOND_MS, type Moment } from '../dates';
import { countCompletedSets, type SetEntry } from './setEntries';
import { getTimelineSeconds, type Segment } from './timeline';
import { toggleValue } from '../collections';

export const REST_EXTENSION_SECONDS = 15;

/** Below this share of the listed minutes, she is asked how much she did. */
const MIN_TRAINED_RATIO = 0.75;

/** A workout that began before midnight can be resumed for this long. */
const OVERNIGHT_RESUME_MS = 6 * HOUR_MS;

/** The state of both players. Every transition is a pure function of timestamps. */
export interface PlayerSession {
  logId: string;
  workoutId: string;
  format: Workout['format'];
  pacing: Pacing;
  start: Moment;
  status: 'playing' | 'paused' | 'finished';
  /** The position on the workout's timeline. */
  positionMs: number;
  /** Rest that she added, which runs out before the position moves on. */
  extraRestMs: number;
  /** Time spent in the player while it was playing. */
  trainedMs: number;
  /** The instant up to which elapsed time has been applied. */
  updatedAt: number;
  easierMoveIds: string[];
  /** The id of the replacement that she chose in this session, by the id of the move that it replaces. */
  moveReplacements: Record<string, string>;
  setEntries: SetEntry[];
  /** The attempts at this workout that existed when the session began. */
  priorAttemptIds: string[];
}

export function createSession(logId: string, workout: Workout, start: Moment): PlayerSession {
  return {
    logId,
    workoutId: workout.id,
    format: workout.format,
    pacing: workout.pacing,
    start,
    status: 'playing',
    positionMs: 0,
    extraRestMs: 0,
    trainedMs: 0,
    updatedAt: start.at,
    easierMoveIds: [],
    moveReplacements: {},
    setEntries: [],
    priorAttemptIds: [],
  };
}

export function getEndMs(segment: Segment): number {
  return (segment.startSeconds + segment.durationSeconds) * SECOND_MS;
}

/** The last index at the timeline's end, and -1 for an empty timeline. */
export function getSegmentIndex(session: PlayerSession, timeline: Segment[]): number {
  const index = timeline.findIndex((segment) => session.positionMs < getEndMs(segment));
  return index >= 0 ? index : timeline.length - 1;
}

export function findCurrentSegment(session: PlayerSession, timeline: Segment[]): Segment | undefined {
  return timeline[getSegmentIndex(session, timeline)];
}

export function getRemainingSeconds(session: PlayerSession, segment: Segment): number {
  return Math.max(0, getEndMs(segment) - session.positionMs + session.extraRestMs) / SECOND_MS;
}

/** Finishes the session at the timeline's end. */
export function seekSession(session: PlayerSession, timeline: Segment[], positionMs: number): PlayerSession {
  const totalMs = getTimelineSeconds(timeline) * SECOND_MS;
  return positionMs >= totalMs
    ? { ...session, positionMs: totalMs, status: 'finished' }
    : { ...session, positionMs };
}

/** The media time played since the last update of `session`. The wall clock bounds it, so a seek adds none. */
export function getPlayedMs(
  session: Pick<PlayerSession, 'status' | 'positionMs' | 'updatedAt'>,
  positionMs: number,
  now: number,
): number {
  if (session.status !== 'playing') return 0;
  return Math.max(0, Math.min(positionMs - session.positionMs, now - session.updatedAt));
}

export function advanceToVideoPosition(
  session: PlayerSession,
  positionMs: number,
  now: number,
): PlayerSession {
  const playedMs = getPlayedMs(session, positionMs, now);
  return { ...session, positionMs, trainedMs: session.trainedMs + playedMs, updatedAt: now };
}

export function setStatus(
  session: PlayerSession,
  status: PlayerSession['status'],
  now: number,
): PlayerSession {
  return session.status === 'finished' ? session : { ...session, status, updatedAt: now };
}

export function extendRest(session: PlayerSession): PlayerSession {
  return { ...session, extraRestMs: session.extraRestMs + REST_EXTENSION_SECONDS * SECOND_MS };
}

/** Jumps to the start of the next exercise, or finishes after the last one. */
export function skipToNextExercise(session: PlayerSession, timeline: Segment[]): PlayerSession {
  const next = timeline
    .slice(getSegmentIndex(session, timeline) + 1)
    .find((segment) => segment.kind === 'work');
  return seekSession({ ...session, extraRestMs: 0 }, timeline, (next?.startSeconds ?? Infinity) * SECOND_MS);
}

/** Jumps to the start of the previous exercise, or to the workout's start from the first one. */
export function skipToPreviousExercise(session: PlayerSession, timeline: Segment[]): PlayerSession {
  const previous = timeline
    .slice(0, getSegmentIndex(session, timeline))
    .findLast((segment) => segment.kind === 'work');
  return { ...session, extraRestMs: 0, positionMs: (previous?.startSeconds ?? 0) * SECOND_MS };
}

export function toggleEasierOption(session: PlayerSession, moveId: string): PlayerSession {
  return { ...session, easierMoveIds: toggleValue(session.easierMoveIds, moveId) };
}

export interface MoveChoice {
  moveId: string;
  replacementId: string;
}

/** Replaces a move for the rest of `session`, and rewinds a set that is in progress. */
export function replaceSessionMove(
  session: PlayerSession,
  timeline: Segment[],
  { moveId, replacementId }: MoveChoice,
): PlayerSession {
  const segment = findCurrentSegment(session, timeline);
  return {
    ...session,
    positionMs: segment?.kind === 'work' ? segment.startSeconds * SECOND_MS : session.positionMs,
    moveReplacements: { ...session.moveReplacements, [moveId]: replacementId },
  };
}

/** Moves the position from `timeline` to the same exercise of `newTimeline`: to its start, or into the rest before it. */
export function alignPosition(
  session: PlayerSession,
  timeline: Segment[],
  newTimeline: Segment[],
): PlayerSession {
  const segment = findCurrentSegment(session, timeline);
  const newSegments = newTimeline.filter(({ exercise }) => exercise.order === segment?.exercise.order);
  const [firstSegment] = newSegments;
  const workSegment = newSegments.find(({ kind }) => kind === 'work');
  if (!segment || !firstSegment || !workSegment) return session;

  const remainingRestMs = segment.kind === 'work' ? 0 : getEndMs(segment) - session.positionMs;
  const positionMs = workSegment.startSeconds * SECOND_MS - remainingRestMs;
  return { ...session, positionMs: Math.max(firstSegment.startSeconds * SECOND_MS, positionMs) };
}

/** At least 1 once she has completed a set, so that the session can be saved. */
export function getTrainedMinutes(session: PlayerSession, workout: Workout): number {
  const minMinutes = countCompletedSets(session.setEntries) > 0 ? 1 : 0;
  return Math.min(workout.minutes, Math.max(minMinutes, Math.round(session.trainedMs / MINUTE_MS)));
}

/** Reaching the end logs the listed minutes. Ending early logs those really trained. */
export function getLoggedMinutes(session: PlayerSession, workout: Workout): number {
  return session.status === 'finished' ? workout.minutes : getTrainedMinutes(session, workout);
}

export function hasSkippedMuch(trainedMinutes: number, loggedMinutes: number): boolean {
  return trainedMinutes < loggedMinutes * MIN_TRAINED_RATIO;
}

/** True if she reached the end but trained too little of it for the listed minutes to be logged unasked. */
export function needsMinutesAnswer(session: PlayerSession, workout: Workout): boolean {
  return session.status === 'finished' && hasSkippedMuch(session.trainedMs / MINUTE_MS, workout.minutes);
}

/** A workout belongs to the date it began, so one from an earlier day is saved or discarded, not resumed. */
export function isResumable(session: Pick<PlayerSession, 'start'>, now: Moment): boolean {
  return getLocalDate(session.start) === getLocalDate(now) || now.at - session.start.at < OVERNIGHT_RESUME_MS;
}
