import { rankByScore } from '../collections';
import { addDays, type DateKey } from '../dates';
import { getHabitDayStatus } from './insights';
import { listActiveHabits } from './memberHabits';
import { getHabitPercent } from './strength';
import { createExcusedDayPredicate, getHistoryIndex, isActiveDay } from '../member/history';
import { isToggledOn } from '../member/toggles';
import type { MemberHabit, Summary } from '../member/types';
import { findPeriodKind } from '../periods/periodPlan';
import { COMEBACK_GAP_DAYS } from '../rewards/badges';

export function hasMissedYesterday(summary: Summary, habit: MemberHabit, today: DateKey): boolean {
  const yesterday = addDays(today, -1);
  return isToggledOn(habit.events, yesterday) && getHabitDayStatus(summary, habit.id, yesterday) === 'plain';
}

/** True while she is away or low on energy, and after a missed day that is closed. */
export function shouldOfferTwoMinuteVersion(
  summary: Summary,
  habit: MemberHabit,
  today: DateKey,
  firstOpenDate: DateKey,
): boolean {
  if (findPeriodKind(summary, today)) return true;
  return firstOpenDate === today && hasMissedYesterday(summary, habit, today);
}

/** True from her return after three or more missed days until she next does something. */
export function isReturningFromAbsence(summary: Summary, firstOpenDate: DateKey): boolean {
  const isExcused = createExcusedDayPredicate(summary);
  let missedDayCount = 0;
  for (
    let index = summary.history.findLastIndex(isActiveDay) + 1;
    index < getHistoryIndex(summary, firstOpenDate);
    index += 1
  ) {
    if (!isExcused(index)) missedDayCount += 1;
  }
  return missedDayCount >= COMEBACK_GAP_DAYS;
}

export function findStrongestHabit(
  summary: Summary,
  today: DateKey,
): { habit: MemberHabit; percent: number } | undefined {
  const habits = listActiveHabits(summary, today).map((habit) => ({
    habit,
    percent: getHabitPercent(summary, habit.id, today),
  }));
  return rankByScore(habits, ({ percent }) => percent)[0];
}
