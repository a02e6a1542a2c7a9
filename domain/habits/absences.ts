import type { DateKey } from '../dates';
import { isDueDay } from './dueItems';
import { listHabits } from './memberHabits';
import { listHabitWeeks, type HistorySpan } from './weeks';
import { createExcusedDayPredicate, getHistoryIndex, isActiveDay } from '../member/history';
import type { Summary } from '../member/types';

const MIN_ABSENCE_MISSED_DAYS = 3;

/** Returns a predicate on the indexes of `span`: true if she had habits, but neither one of them nor a workout was due. */
function createRestDayPredicate(summary: Summary, span: HistorySpan): (historyIndex: number) => boolean {
  const adoptedIndexes = new Set<number>();
  const dueIndexes = new Set<number>();
  for (const week of listHabits(summary).flatMap((habit) => listHabitWeeks(summary, habit, span))) {
    for (const day of week) {
      if (day.isAdopted) adoptedIndexes.add(day.historyIndex);
      if (isDueDay(day, week)) dueIndexes.add(day.historyIndex);
    }
  }
  return (index) =>
    adoptedIndexes.has(index) && !dueIndexes.has(index) && !summary.history[index]?.plannedWorkoutCount;
}

/** True if a `span` of inactive days has three or more that are neither excused nor rest days. */
function isAbsence(summary: Summary, span: HistorySpan): boolean {
  const dayCount = span.lastIndex - span.firstIndex + 1;
  if (dayCount < MIN_ABSENCE_MISSED_DAYS) return false;
  const isExcused = createExcusedDayPredicate(summary);
  const isRestDay = createRestDayPredicate(summary, span);
  const indexes = Array.from({ length: dayCount }, (_, offset) => span.firstIndex + offset);
  return indexes.filter((index) => !isExcused(index) && !isRestDay(index)).length >= MIN_ABSENCE_MISSED_DAYS;
}

/** True from her return after an absence until she next does something. */
export function isReturningFromAbsence(summary: Summary, firstOpenDate: DateKey): boolean {
  return isAbsence(summary, {
    firstIndex: summary.history.findLastIndex(isActiveDay) + 1,
    lastIndex: getHistoryIndex(summary, firstOpenDate) - 1,
  });
}

/** Counts the absences that lie between two active days. */
export function countComebacks(summary: Summary): number {
  let comebackCount = 0;
  let previousActiveIndex = summary.history.findIndex(isActiveDay);
  summary.history.forEach((digest, index) => {
    if (!isActiveDay(digest)) return;
    if (isAbsence(summary, { firstIndex: previousActiveIndex + 1, lastIndex: index - 1 })) comebackCount += 1;
    previousActiveIndex = index;
  });
  return comebackCount;
}
