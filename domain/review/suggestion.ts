import type { ActionPayload } from '../actions/schema';
import { listLogsBetween } from '../activity/workoutLogs';
import type { Catalog } from '../catalog/catalog';
import { rankByScore } from '../collections';
import { addDays, type DateKey } from '../dates';
import { WEEKLY_MINUTES_GUIDELINE, type WeeklyReview } from './weeklyReview';
import { findLongerMinutes, findShorterMinutes } from './workoutLength';
import { listUntriedHabits } from '../habits/insights';
import { getHabitTitle, STARTING_HABIT_COUNT } from '../habits/memberHabits';
import { findLoggedMasterClass } from '../library/masterClasses';
import { isToggledOn } from '../member/toggles';
import type { Member, Summary } from '../member/types';
import { listPeriodsOn } from '../periods/periods';
import { isRecoveringOn } from '../pregnancy/recovery';
import { getEnrollmentState } from '../schedule/enrollment';

/** The highest `weightedDayCount`, out of 7, at which dropping a habit is suggested. */
const MAX_STRUGGLING_DAY_COUNT = 2;
/** A week with more paused, away or low-energy days says nothing about her plan. */
const MAX_PERIOD_DAYS = 3;

export interface Suggestion {
  kind:
    | 'shorterWorkouts'
    | 'longerWorkouts'
    | 'dropHabit'
    | 'movementHabit'
    | 'stressHabit'
    | 'nextHabit'
    | 'nextProgram'
    | 'resumePlan'
    | 'easeBack'
    | 'lighterWeek'
    | 'recovery'
    | 'keepPlan';
  /** The new daily minutes, or the habit's title. */
  subject: number | string;
  actions: ActionPayload[];
}

function suggestWorkoutLength(
  member: Member,
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion | undefined {
  const { profile, enrollment } = member.summary;
  if (enrollment.assignedByCoach) return undefined;
  const createSuggestion = (
    kind: Suggestion['kind'],
    minutesPerDay: number | undefined,
  ): Suggestion | undefined =>
    minutesPerDay
      ? { kind, subject: minutesPerDay, actions: [{ type: 'updateProfile', changes: { minutesPerDay } }] }
      : undefined;

  // Unplanned workouts count too, since they show that she had the time. Master classes do not, and
  // `review.workoutCount` includes those stored in format version 1.
  const weekLogs = listLogsBetween(member, review.weekStart, addDays(review.weekStart, 6));
  const workoutCount =
    review.workoutCount -
    weekLogs.filter(({ log }) => !log.isMasterClass && findLoggedMasterClass(log, catalog)).length;
  const hasDoneUnderHalf = Math.max(review.plannedDoneCount, workoutCount) * 2 < review.plannedCount;
  if (hasDoneUnderHalf)
    return createSuggestion('shorterWorkouts', findShorterMinutes(member, today, catalog));

  // Her workouts on those days were short by design.
  if (review.awayDayCount + review.lowEnergyDayCount > 0) return undefined;
  const hasDoneAll = review.plannedCount > 1 && review.plannedDoneCount === review.plannedCount;
  if (!hasDoneAll || review.minutes >= WEEKLY_MINUTES_GUIDELINE || profile.pregnancyStatus !== 'none')
    return undefined;
  return createSuggestion('longerWorkouts', findLongerMinutes(member, today, catalog));
}

function suggestDroppingHabit(
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion | undefined {
  const keptAllWeek = review.habits.filter(({ habit }) =>
    [review.weekStart, today].every((date) => isToggledOn(habit.events, date)),
  );
  const habitsWithMisses = keptAllWeek.filter(({ tickCount, dayCount }) => tickCount < dayCount);
  const [weakest] = rankByScore(habitsWithMisses, ({ weightedDayCount }) => -weightedDayCount);
  if (!weakest || keptAllWeek.length <= STARTING_HABIT_COUNT) return undefined;
  // A week in which she was mostly away says nothing about one habit.
  if (weakest.weightedDayCount > MAX_STRUGGLING_DAY_COUNT || review.activeDayCount < 5) return undefined;
  return {
    kind: 'dropHabit',
    subject: getHabitTitle(weakest.habit, catalog),
    actions: [{ type: 'dropHabit', habitId: weakest.habit.id }],
  };
}

function suggestNewHabit(
  summary: Summary,
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion | undefined {
  const untried = listUntriedHabits(summary, today, catalog);
  const candidates = [
    {
      kind: 'movementHabit',
      habit:
        review.minutes < WEEKLY_MINUTES_GUIDELINE
          ? untried.find(({ category }) => category === 'movement')
          : undefined,
    },
    {
      kind: 'stressHabit',
      habit:
        summary.profile.meditationOn && review.meditationCount === 0
          ? untried.find(({ category }) => category === 'stress')
          : undefined,
    },
    { kind: 'nextHabit', habit: untried[0] },
  ] as const;
  return candidates.flatMap(({ kind, habit }): Suggestion[] =>
    habit ? [{ kind, subject: habit.title, actions: [{ type: 'adoptHabit', habitId: habit.id }] }] : [],
  )[0];
}

/** The one change that the reviewed week's figures most support. */
export function getSuggestion(
  member: Member,
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion {
  const { summary } = member;
  if (getEnrollmentState(summary, today) === 'completed')
    return { kind: 'nextProgram', subject: '', actions: [] };
  if (isRecoveringOn(summary, today)) return { kind: 'recovery', subject: '', actions: [] };
  if (review.pausedDayCount > MAX_PERIOD_DAYS) {
    const actions = listPeriodsOn(summary, today)
      .filter(({ kind }) => kind === 'pause')
      .map(({ id }): ActionPayload => ({ type: 'cancelPeriod', periodId: id }));
    return actions.length > 0
      ? { kind: 'resumePlan', subject: '', actions }
      : { kind: 'easeBack', subject: '', actions: [] };
  }
  if (review.pausedDayCount + review.awayDayCount + review.lowEnergyDayCount > MAX_PERIOD_DAYS)
    return { kind: 'lighterWeek', subject: '', actions: [] };
  return (
    suggestWorkoutLength(member, review, today, catalog) ??
    suggestDroppingHabit(review, today, catalog) ??
    suggestNewHabit(summary, review, today, catalog) ?? { kind: 'keepPlan', subject: '', actions: [] }
  );
}
