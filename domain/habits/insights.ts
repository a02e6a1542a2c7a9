import type { Catalog } from '../catalog/catalog';
import type { Habit } from '../catalog/schema';
import { findById, listUnique, sumBy } from '../collections';
import { addDays, getWeekdayIndex, listDates, toEpochDay, type DateKey } from '../dates';
import { MAX_ACTIVE_HABITS } from '../limits';
import { listActiveHabits } from './memberHabits';
import { getHabitPercent, listHabitStrengths, toPercent } from './strength';
import { getHistoryIndex } from '../member/history';
import { isToggledOn } from '../member/toggles';
import type { DayDigest, MemberHabit, Summary } from '../member/types';
import { getCurrentStreak, getDayStatus, getLongestStreak } from '../rewards/streak';
import type { TrendPoint } from '../trend';

/** Each stage spans 20 percentage points. */
const HABIT_STAGES = ['seed', 'sprouting', 'rooted', 'budding', 'blooming'] as const;

/** The start of the `rooted` stage, at which a habit has taken hold. */
const ROOTED_PERCENT = 40;

const WEEKDAY_PATTERN_DAYS = 84;

export function getHabitStage(percent: number): (typeof HABIT_STAGES)[number] {
  return HABIT_STAGES[Math.floor(percent / 20)] ?? 'blooming';
}

function createTickPredicate(habitId: string) {
  return (digest: DayDigest) => digest.habitIds.includes(habitId);
}

export function getHabitDayStatus(summary: Summary, habitId: string, date: DateKey) {
  return getDayStatus(summary, date, createTickPredicate(habitId));
}

export function getHabitRuns(summary: Summary, habitId: string, firstOpenDate: DateKey) {
  const isTicked = createTickPredicate(habitId);
  return {
    current: getCurrentStreak(summary, firstOpenDate, isTicked),
    best: getLongestStreak(summary, isTicked),
  };
}

/** The strength in percent on each date, from the day before her first tick. Empty until she has ticked it. */
export function listStrengthTrend(summary: Summary, habitId: string, firstOpenDate: DateKey): TrendPoint[] {
  const strengths = listHabitStrengths(summary, habitId, firstOpenDate).slice(
    0,
    getHistoryIndex(summary, firstOpenDate) + 1,
  );
  const firstIndex = strengths.findIndex((strength) => strength > 0);
  if (firstIndex < 0) return [];
  const startDay = toEpochDay(summary.joinedDate) + firstIndex - 1;
  return [0, ...strengths.slice(firstIndex)].map((strength, offset) => ({
    epochDay: startDay + offset,
    value: toPercent(strength),
  }));
}

/** The weekdays of the last 12 weeks, 0 for Monday, on which she missed it repeatedly and clearly more than usual. */
export function listOftenMissedWeekdays(
  summary: Summary,
  habit: MemberHabit,
  firstOpenDate: DateKey,
): number[] {
  const dueDays = listDates(addDays(firstOpenDate, -WEEKDAY_PATTERN_DAYS), addDays(firstOpenDate, -1))
    .filter((date) => isToggledOn(habit.events, date))
    .map((date) => ({ weekday: getWeekdayIndex(date), status: getHabitDayStatus(summary, habit.id, date) }))
    .filter(({ status }) => status !== 'paused');
  const countMisses = (days: typeof dueDays) => sumBy(days, ({ status }) => Number(status === 'plain'));
  const usualMissRate = countMisses(dueDays) / dueDays.length;

  return [0, 1, 2, 3, 4, 5, 6].filter((weekday) => {
    const days = dueDays.filter((day) => day.weekday === weekday);
    return countMisses(days) >= 2 && countMisses(days) / days.length >= usualMissRate + 0.15;
  });
}

/** Catalogue habits that she has room for and has never had or declined, her program's first. */
export function listUntriedHabits(summary: Summary, today: DateKey, catalog: Catalog): Habit[] {
  if (listActiveHabits(summary, today).length >= MAX_ACTIVE_HABITS) return [];
  const programHabitIds = catalog.programs.find(summary.enrollment.programId)?.habitIds ?? [];
  return listUnique([
    ...programHabitIds.flatMap((id) => catalog.habits.find(id) ?? []),
    ...catalog.habits.list(),
  ]).filter(({ id }) => !findById(summary.habits, id) && !summary.declinedHabitIds.includes(id));
}

/** Her program's next habit, once every habit that she has now has taken hold. */
export function findHabitOffer(summary: Summary, today: DateKey, catalog: Catalog): Habit | undefined {
  const activeHabits = listActiveHabits(summary, today);
  if (
    activeHabits.length === 0 ||
    activeHabits.some(({ id }) => getHabitPercent(summary, id, today) < ROOTED_PERCENT)
  )
    return undefined;
  const programHabitIds = catalog.programs.find(summary.enrollment.programId)?.habitIds ?? [];
  return listUntriedHabits(summary, today, catalog).find(({ id }) => programHabitIds.includes(id));
}
