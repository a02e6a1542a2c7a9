import { sumBy } from '../collections';
import { addDays, countDaysBetween, getWeekStart, listWeekDates, type DateKey } from '../dates';
import { listHabits } from '../habits/memberHabits';
import { listHabitStrengths, toPercent } from '../habits/strength';
import { getHabitWeek, getHabitWeekTotals } from '../habits/weeks';
import { getDigest, getHistoryIndex, isActiveDay } from '../member/history';
import type { Summary } from '../member/types';
import { memoizeByIdentityAndDate } from '../memoize';
import { findPeriodKind } from '../periods/periodPlan';
import { getWeekPoints } from '../rewards/points';
import { isPausedOn } from '../schedule/pauses';

/** The World Health Organization's guideline for moderate activity. */
export const WEEKLY_MINUTES_GUIDELINE = 150;

/** The week in which she joined is reviewed only if she was a member for this many of its days. */
const MIN_REVIEWED_DAYS = 4;

export const getWeekTotals = memoizeByIdentityAndDate((summary: Summary, weekStart) => {
  const digests = listWeekDates(weekStart).map((date) => getDigest(summary, date));
  return {
    plannedCount: sumBy(digests, (digest) => digest.plannedWorkoutCount),
    plannedDoneCount: sumBy(digests, (digest) => digest.plannedWorkoutDoneCount),
    workoutCount: sumBy(digests, (digest) => digest.workoutCount),
    minutes: sumBy(digests, (digest) => digest.workoutMinutes),
    meditationCount: sumBy(digests, (digest) => digest.meditationCount),
    activeDayCount: digests.filter(isActiveDay).length,
    points: getWeekPoints(summary, weekStart),
  };
});

function listHabitChanges(summary: Summary, weekStart: DateKey) {
  const startIndex = getHistoryIndex(summary, weekStart);
  return listHabits(summary).flatMap((habit) => {
    const totals = getHabitWeekTotals(getHabitWeek(summary, habit, weekStart));
    if (totals.dayCount === 0) return [];
    const strengths = listHabitStrengths(summary, habit.id, addDays(weekStart, 7));
    const percent = toPercent(strengths[startIndex + 6] ?? 0);
    return {
      habit,
      ...totals,
      percent,
      change: percent - toPercent(strengths[startIndex - 1] ?? 0),
    };
  });
}

export function getWeeklyReview(summary: Summary, weekStart: DateKey) {
  const pausedDayCount = listWeekDates(weekStart).filter((date) => isPausedOn(summary, date)).length;
  const periodKinds = listWeekDates(weekStart).map((date) => findPeriodKind(summary, date));
  return {
    weekStart,
    pausedDayCount,
    awayDayCount: periodKinds.filter((kind) => kind === 'away').length,
    lowEnergyDayCount: periodKinds.filter((kind) => kind === 'lowEnergy').length,
    ...getWeekTotals(summary, weekStart),
    habits: listHabitChanges(summary, weekStart),
  };
}

export type WeeklyReview = ReturnType<typeof getWeeklyReview>;

export function getLastWeekStart(today: DateKey): DateKey {
  return addDays(getWeekStart(today), -7);
}

export function getFirstReviewWeekStart(summary: Summary): DateKey {
  return getWeekStart(addDays(summary.joinedDate, MIN_REVIEWED_DAYS - 1));
}

/** True for the Monday of a week that has ended, from her first reviewed week onwards. */
export function hasReview(summary: Summary, weekStart: DateKey, today: DateKey): boolean {
  return (
    weekStart === getWeekStart(weekStart) &&
    weekStart >= getFirstReviewWeekStart(summary) &&
    weekStart <= getLastWeekStart(today)
  );
}

export function isReviewSeen(summary: Summary, weekStart: DateKey): boolean {
  return (summary.reviewedWeeks.seen ?? '') >= weekStart;
}

/** Latest first. */
export function listReviewWeekStarts(summary: Summary, today: DateKey): DateKey[] {
  const weekCount = Math.max(0, countDaysBetween(getFirstReviewWeekStart(summary), getWeekStart(today)) / 7);
  return Array.from({ length: weekCount }, (_, index) => addDays(getLastWeekStart(today), -7 * index));
}
