import type { Catalog } from '../catalog/catalog';
import type { Habit } from '../catalog/schema';
import { findById, listUnique, sumBy } from '../collections';
import { toEpochDay, type DateKey } from '../dates';
import { MAX_ACTIVE_HABITS } from '../limits';
import { getHabitDay, isHabitDue } from './dueItems';
import {
  createTitleKey,
  getHabitSettings,
  getHabitTitle,
  listActiveHabits,
  listHabits,
} from './memberHabits';
import { getHabitPercent, listHabitStrengths, toPercent } from './strength';
import type { MemberHabit } from './types';
import { countTicks, isScheduledDay, listHabitWeeks, type HabitDay } from './weeks';
import { getHistoryIndex } from '../member/history';
import { WEEKDAYS, type Weekday } from '../member/trainingDays';
import type { Summary } from '../member/types';
import type { TrendPoint } from '../trend';

/** Each stage spans 20 percentage points. */
export const HABIT_STAGES = ['seed', 'sprouting', 'rooted', 'budding', 'blooming'] as const;
export type HabitStage = (typeof HABIT_STAGES)[number];

/** The start of the `rooted` stage, at which a habit has taken hold. */
const ROOTED_PERCENT = 40;

const WEEKDAY_PATTERN_DAYS = 84;

export function getHabitStage(percent: number): HabitStage {
  return HABIT_STAGES[Math.floor(percent / 20)] ?? 'blooming';
}

export function getHabitDayStatus(summary: Summary, habit: MemberHabit, date: DateKey) {
  const { isTicked, isExcused, isAdopted } = getHabitDay(summary, habit, date);
  if (isTicked) return 'active';
  if (isExcused) return 'paused';
  return isAdopted && !isHabitDue(summary, habit, date) ? 'notDue' : 'plain';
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

/** The closed days of the last 12 weeks on which `habit` was adopted and not excused. */
function listPatternDays(summary: Summary, habit: MemberHabit, firstOpenDate: DateKey): HabitDay[] {
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  const span = { firstIndex: firstOpenIndex - WEEKDAY_PATTERN_DAYS, lastIndex: firstOpenIndex - 1 };
  return listHabitWeeks(summary, habit, span)
    .flat()
    .filter(({ historyIndex }) => historyIndex >= span.firstIndex && historyIndex <= span.lastIndex)
    .filter(({ isAdopted, isExcused }) => isAdopted && !isExcused);
}

/** The weekdays of its current schedule on which she missed `habit` repeatedly and clearly more than usual. */
export function listOftenMissedWeekdays(
  summary: Summary,
  habit: MemberHabit,
  firstOpenDate: DateKey,
): Weekday[] {
  const { schedule } = getHabitSettings(habit, firstOpenDate);
  const dueDays = listPatternDays(summary, habit, firstOpenDate)
    .filter((day) => day.schedule.kind !== 'weekly' && isScheduledDay(day))
    .filter((day) => isScheduledDay({ ...day, schedule }));
  const countMisses = (days: HabitDay[]) => sumBy(days, ({ isTicked }) => Number(!isTicked));
  const usualMissRate = countMisses(dueDays) / dueDays.length;

  return WEEKDAYS.filter((weekday) => {
    const days = dueDays.filter((day) => day.weekday === weekday);
    return countMisses(days) >= 2 && countMisses(days) / days.length >= usualMissRate + 0.15;
  });
}

/** The weekdays on which she ticked `habit` repeatedly, and in at least half of the weeks. */
export function listUsualWeekdays(summary: Summary, habit: MemberHabit, firstOpenDate: DateKey): Weekday[] {
  const patternDays = listPatternDays(summary, habit, firstOpenDate);
  return WEEKDAYS.filter((weekday) => {
    const days = patternDays.filter((day) => day.weekday === weekday);
    return countTicks(days) >= Math.max(2, days.length / 2);
  });
}

/** Catalogue habits that she has room for and has never had or declined, her program's first. */
export function listUntriedHabits(summary: Summary, today: DateKey, catalog: Catalog): Habit[] {
  if (listActiveHabits(summary, today).length >= MAX_ACTIVE_HABITS) return [];
  const programHabitIds = catalog.programs.find(summary.enrollment.programId)?.habitIds ?? [];
  const usedTitleKeys = listHabits(summary).map((habit) => createTitleKey(getHabitTitle(habit, catalog)));
  return listUnique([
    ...programHabitIds.flatMap((id) => catalog.habits.find(id) ?? []),
    ...catalog.habits.list(),
  ])
    .filter(({ id }) => !findById(summary.habits, id) && !summary.declinedHabitIds.includes(id))
    .filter(({ title }) => !usedTitleKeys.includes(createTitleKey(title)));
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
