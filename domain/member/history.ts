import { listUnique, sumBy } from '../collections';
import { countDaysBetween, toEpochDay, type DateKey } from '../dates';
import { isInRanges } from './toggles';
import type { Day, DayDigest, Member, Summary } from './types';
import { listPausedRanges } from '../schedule/pauses';
import type { ItemType, ScheduleItem } from '../schedule/types';
import { getWorkoutRole } from '../schedule/workoutItemId';

export const EMPTY_DIGEST: DayDigest = {
  workoutCount: 0,
  workoutMinutes: 0,
  meditationCount: 0,
  mealCount: 0,
  plannedWorkoutCount: 0,
  plannedWorkoutDoneCount: 0,
  styles: [],
  habitIds: [],
  efforts: [],
};

export function countPickedUpWorkouts({ pickedUpIds, pickedUpCount = 0 }: Day): number {
  return pickedUpIds.length + pickedUpCount;
}

/** A main workout counts as planned, and so does an optional one once it is done. */
function isCountedWorkout(item: ScheduleItem): boolean {
  if (item.type !== 'workout') return false;
  const role = getWorkoutRole(item);
  return role === 'main' || (role === 'optional' && item.done);
}

export function createDigest(day: Day): DayDigest {
  const { items, workoutLogs, meditationLogs } = day;
  const listDoneItems = (type: ItemType) => items.filter((item) => item.type === type && item.done);
  const trainingLogs = workoutLogs.filter((log) => !log.isMasterClass);
  return {
    workoutCount: trainingLogs.filter((log) => !log.pendingMatch).length,
    workoutMinutes: sumBy(workoutLogs, (log) => log.pendingMatch?.extraMinutes ?? log.minutes),
    meditationCount: meditationLogs.length,
    // A side, a second snack or an extra belongs to the meal of its slot.
    mealCount: new Set(listDoneItems('meal').map(({ slot }) => slot)).size,
    plannedWorkoutCount: items.filter(isCountedWorkout).length + countPickedUpWorkouts(day),
    plannedWorkoutDoneCount: listDoneItems('workout').filter(isCountedWorkout).length,
    styles: listUnique(trainingLogs.flatMap((log) => log.style ?? [])).sort(),
    habitIds: listDoneItems('habit')
      .map((item) => item.refId)
      .sort(),
    efforts: trainingLogs.flatMap((log) => log.effort ?? []),
  };
}

export function getHistoryIndex(summary: Summary, date: DateKey): number {
  return countDaysBetween(summary.joinedDate, date);
}

export function getDigest(summary: Summary, date: DateKey): DayDigest {
  return summary.history[getHistoryIndex(summary, date)] ?? EMPTY_DIGEST;
}

export function setDigest(summary: Summary, date: DateKey, digest: DayDigest): Summary {
  const index = getHistoryIndex(summary, date);
  const history = summary.history.slice();
  while (history.length < index) history.push(EMPTY_DIGEST);
  history[index] = digest;
  return { ...summary, history };
}

/** Makes `date` her `joinedDate` if it is earlier. */
export function extendHistoryBack(summary: Summary, date: DateKey): Summary {
  if (date >= summary.joinedDate) return summary;
  const addedDigests = Array<DayDigest>(countDaysBetween(date, summary.joinedDate)).fill(EMPTY_DIGEST);
  // `joinedDate` seeds the selection of `menus`, so the next replan selects them again.
  return { ...summary, joinedDate: date, history: [...addedDigests, ...summary.history], menus: [] };
}

export function isActiveDay(digest: DayDigest): boolean {
  const { workoutCount, workoutMinutes, meditationCount, mealCount, habitIds } = digest;
  return workoutCount + workoutMinutes + meditationCount + mealCount + habitIds.length > 0;
}

/** True if `date` has a stored day that `member` does not hold, as on a phone for a date before its mirror. */
export function isUnloadedDay({ summary, days }: Member, date: DateKey): boolean {
  const digest = getDigest(summary, date);
  return !days[date] && (isActiveDay(digest) || digest.plannedWorkoutCount > 0);
}

/** Returns a predicate on history indexes: true for a paused or skipped date, which is never a miss. */
export function createExcusedDayPredicate(summary: Summary): (historyIndex: number) => boolean {
  const joinedDay = toEpochDay(summary.joinedDate);
  const skippedDays = new Set(summary.skippedDates.map(toEpochDay));
  const pausedRanges = listPausedRanges(summary);
  return (historyIndex) => {
    const epochDay = joinedDay + historyIndex;
    return skippedDays.has(epochDay) || isInRanges(pausedRanges, epochDay);
  };
}
