import { addDays, type DateKey } from '../dates';
import { isHabitDue } from './dueItems';
import { listActiveHabits } from './memberHabits';
import type { HistorySpan } from './weeks';
import { createExcusedDayPredicate, getDigest, getHistoryIndex, isActiveDay } from '../member/history';
import type { Summary } from '../member/types';

const MIN_ABSENCE_MISSED_DAYS = 3;

/** True if she had habits on `date`, but neither one of them nor a workout was due. */
function isPlannedRestDay(summary: Summary, date: DateKey): boolean {
  const habits = listActiveHabits(summary, date);
  return (
    habits.length > 0 &&
    getDigest(summary, date).plannedWorkoutCount === 0 &&
    !habits.some((habit) => isHabitDue(summary, habit, date))
  );
}

/** True if a span of inactive days has three or more that are neither excused nor planned rest days. */
function isAbsence(summary: Summary, { firstIndex, lastIndex }: HistorySpan): boolean {
  if (lastIndex - firstIndex + 1 < MIN_ABSENCE_MISSED_DAYS) return false;
  const isExcused = createExcusedDayPredicate(summary);
  let missedDayCount = 0;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    if (!isExcused(index) && !isPlannedRestDay(summary, addDays(summary.joinedDate, index)))
      missedDayCount += 1;
    if (missedDayCount >= MIN_ABSENCE_MISSED_DAYS) return true;
  }
  return false;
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
