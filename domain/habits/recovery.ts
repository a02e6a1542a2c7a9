import { rankByScore } from '../collections';
import type { DateKey } from '../dates';
import { isReturningFromAbsence } from './absences';
import { listOpenHabitEntries, type DayItems } from './dueItems';
import { getHabitSettings, listActiveHabits } from './memberHabits';
import { getHabitPercent } from './strength';
import type { MemberHabit } from './types';
import { listAdoptedSteps, listHabitWeeks } from './weeks';
import { getHistoryIndex } from '../member/history';
import type { Summary } from '../member/types';
import { findPeriodKind } from '../periods/periodPlan';

export function hasTwoMinuteVersion(habit: MemberHabit, date: DateKey): boolean {
  return getHabitSettings(habit, date).goal.kind === 'check';
}

/** True if the latest step of `habit` in this week or the last is a miss. */
function hasMissedLatestStep(summary: Summary, habit: MemberHabit, today: DateKey): boolean {
  const todayIndex = getHistoryIndex(summary, today);
  const weeks = listHabitWeeks(summary, habit, { firstIndex: todayIndex - 7, lastIndex: todayIndex });
  return weeks.flatMap((week) => listAdoptedSteps(week, todayIndex)).at(-1)?.isDone === false;
}

function listOpenTwoMinuteHabits(summary: Summary, day: DayItems): MemberHabit[] {
  return listOpenHabitEntries(summary, day)
    .map(({ habit }) => habit)
    .filter((habit) => hasTwoMinuteVersion(habit, day.date));
}

/**
 * The one habit whose two-minute version Today shows: the first open one while she is away or low on energy, and
 * otherwise the first whose latest step is a miss. `day` is today.
 */
export function findTwoMinuteHintHabit(
  summary: Summary,
  day: DayItems,
  firstOpenDate: DateKey,
): MemberHabit | undefined {
  // The welcome-back notice already shows a two-minute version.
  if (isReturningFromAbsence(summary, firstOpenDate)) return undefined;
  const habits = listOpenTwoMinuteHabits(summary, day);
  if (findPeriodKind(summary, day.date)) return habits[0];
  if (firstOpenDate !== day.date) return undefined;
  return habits.find((habit) => hasMissedLatestStep(summary, habit, day.date));
}

function rankByStrength(summary: Summary, habits: MemberHabit[], today: DateKey) {
  const strengths = habits.map((habit) => ({ habit, percent: getHabitPercent(summary, habit.id, today) }));
  return rankByScore(strengths, ({ percent }) => percent);
}

export function findStrongestHabit(
  summary: Summary,
  today: DateKey,
): { habit: MemberHabit; percent: number } | undefined {
  return rankByStrength(summary, listActiveHabits(summary, today), today)[0];
}

/** The strongest habit that is open on `day` and has a two-minute version. */
export function findRecoveryHabit(summary: Summary, day: DayItems): MemberHabit | undefined {
  return rankByStrength(summary, listOpenTwoMinuteHabits(summary, day), day.date)[0]?.habit;
}
