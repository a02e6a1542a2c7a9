import { compareStrings, findById, rankByScore } from '../collections';
import { MINUTE_MS } from '../dates';
import type { Tick, WorkoutLog } from './types';
import type { Day, DayFacts } from '../member/types';
import type { ScheduleItem } from '../schedule/types';

/** The share of a workout's listed minutes from which a log completes its schedule item. */
const MIN_COMPLETE_RATIO = 0.5;

/** A tick or a played log of a catalogue workout. Several attempts can describe one training session. */
export interface Attempt {
  /** The id of its log, or of the watch record that a tick uses instead. */
  id: string;
  origin: WorkoutLog['origin'];
  workoutId: string | null;
  /** The schedule item that it names, which can be planned for another date. */
  itemId: string | null;
  /** After corrections and before watch merges. Infinite for a watch record, which outranks every app log. */
  minutes: number;
  isComplete: boolean;
  isRepeat: boolean;
  doneAt: number;
}

function createLogAttempt(facts: DayFacts, log: WorkoutLog): Attempt {
  const minutes = Math.round(findById(facts.minuteCorrections, log.id)?.value ?? log.minutes);
  return {
    id: log.id,
    origin: log.origin,
    workoutId: log.workoutId,
    itemId: log.itemId ?? null,
    minutes,
    isComplete: minutes >= (log.listedMinutes ?? 0) * MIN_COMPLETE_RATIO,
    isRepeat: log.isRepeat ?? true,
    doneAt: (log.startedAt ?? 0) + log.minutes * MINUTE_MS,
  };
}

function createTickAttempt({ facts, items }: Day, tick: Tick): Attempt | null {
  const tickFields = { itemId: tick.id, isRepeat: false, doneAt: tick.at };
  if (tick.workoutLog) return { ...createLogAttempt(facts, tick.workoutLog), ...tickFields };
  if (!tick.watchRecordId) return null;
  return {
    ...tickFields,
    id: tick.watchRecordId,
    origin: 'import',
    workoutId: tick.watchWorkoutId ?? findById(items, tick.id)?.refId ?? null,
    minutes: Infinity,
    isComplete: true,
  };
}

/** The attempts of `day` that are not removed, duplicates included. */
export function listAttempts(day: Day): Attempt[] {
  const { facts } = day;
  return [
    ...facts.workoutLogs.filter((log) => log.origin === 'player').map((log) => createLogAttempt(facts, log)),
    ...facts.ticks.flatMap((tick) => createTickAttempt(day, tick) ?? []),
  ].filter((attempt) => !facts.removedLogIds.includes(attempt.id));
}

/** A total order: the longest first, then a played log before a tick, then the earliest. */
export function compareAttempts(first: Attempt, second: Attempt): number {
  if (first.minutes !== second.minutes) return second.minutes - first.minutes;
  if (first.origin !== second.origin) return first.origin === 'tick' ? 1 : -1;
  return first.doneAt - second.doneAt || compareStrings(first.id, second.id);
}

function isSameSession(first: Attempt, second: Attempt): boolean {
  if (first.isRepeat || second.isRepeat) return false;
  const isSameWorkout = first.workoutId === second.workoutId;
  if (first.itemId === null || second.itemId === null) return isSameWorkout;
  // A partial log of a workout that she then swapped for another is a session of its own.
  return first.itemId === second.itemId && (isSameWorkout || (first.isComplete && second.isComplete));
}

/** The ids of the attempts of `day` that describe the same session as `logId` and rank below it. */
export function listDuplicateAttemptIds(day: Day, logId: string): string[] {
  const attempts = listAttempts(day);
  const attempt = findById(attempts, logId);
  return attempt ? attempts.filter((other) => isDuplicateOf(other, attempt)).map(({ id }) => id) : [];
}

function isDuplicateOf(attempt: Attempt, other: Attempt): boolean {
  return isSameSession(attempt, other) && compareAttempts(attempt, other) > 0;
}

/** True for a tick whose item an attempt on another date has completed, and so moved to that date. */
function isDisplacedTick({ origin, isComplete, itemId }: Attempt, day: Day): boolean {
  return origin === 'tick' && isComplete && !day.items.some((item) => item.id === itemId);
}

/** The ids of the attempts of `day` that yield no log, because another attempt stands for their session. */
export function listUncountedLogIds(day: Day): string[] {
  const attempts = listAttempts(day);
  const candidates = attempts.filter((attempt) => !isDisplacedTick(attempt, day));
  return attempts
    .filter(
      (attempt) => isDisplacedTick(attempt, day) || candidates.some((other) => isDuplicateOf(attempt, other)),
    )
    .map(({ id }) => id);
}

/**
 * The attempts of `day` that apply to its `item`, best first. Those that name no item go in turn to the day's
 * items of their workout: first to items that one has completed already, and last to items completed by name.
 */
export function listItemAttempts(day: Day, item: ScheduleItem): Attempt[] {
  const attempts = listAttempts(day);
  const unnamed = attempts.filter(({ itemId, workoutId }) => itemId === null && workoutId === item.refId);

  function getPriority({ id, doneAt }: ScheduleItem): number {
    if (unnamed.some((attempt) => attempt.doneAt === doneAt)) return 2;
    return attempts.some((attempt) => attempt.itemId === id && attempt.isComplete) ? 0 : 1;
  }

  const sameItems = day.items.filter(({ type, refId }) => type === 'workout' && refId === item.refId);
  const itemIndex = rankByScore(sameItems, getPriority).findIndex(({ id }) => id === item.id);
  return [
    ...attempts.filter((attempt) => attempt.itemId === item.id),
    ...unnamed.filter((_, index) => index % sameItems.length === itemIndex),
  ].sort(compareAttempts);
}
