import type { ActionPayload } from '../actions/schema';
import type { Catalog } from '../catalog/catalog';
import { rankByScore } from '../collections';
import { listWeekDates, type DateKey } from '../dates';
import { WEEKLY_MINUTES_GUIDELINE, type WeeklyReview } from './weeklyReview';
import { listUntriedHabits } from '../habits/insights';
import { getHabitTitle, STARTING_HABIT_COUNT } from '../habits/memberHabits';
import { MINUTES_PER_DAY_OPTIONS } from '../limits';
import { isToggledOn } from '../member/toggles';
import type { Summary } from '../member/types';
import { isPausedOn } from '../schedule/enrollment';
import { createWorkoutPlanner } from '../schedule/workoutPlan';

const MAX_SUGGESTED_MINUTES_PER_DAY = 30;
const MAX_STRUGGLING_TICK_COUNT = 2;
/** A week with a longer pause says nothing about her plan. */
const MAX_PAUSED_DAYS = 3;

export interface Suggestion {
  kind:
    | 'shorterWorkouts'
    | 'longerWorkouts'
    | 'dropHabit'
    | 'movementHabit'
    | 'stressHabit'
    | 'nextHabit'
    | 'resumePlan'
    | 'easeBack'
    | 'keepPlan';
  /** The new daily minutes, or the habit's title. */
  subject: number | string;
  actions: ActionPayload[];
}

function suggestWorkoutLength(
  summary: Summary,
  review: WeeklyReview,
  catalog: Catalog,
): Suggestion | undefined {
  const { profile, enrollment } = summary;
  if (enrollment.assignedByCoach) return undefined;
  const createSuggestion = (
    kind: Suggestion['kind'],
    minutesPerDay: number | undefined,
  ): Suggestion | undefined =>
    minutesPerDay
      ? { kind, subject: minutesPerDay, actions: [{ type: 'updateProfile', changes: { minutesPerDay } }] }
      : undefined;

  if (review.workoutCount * 2 < review.plannedCount) {
    const plannedMinutes = listWeekDates(review.weekStart)
      .flatMap(createWorkoutPlanner({ summary, days: {}, progress: {} }, catalog))
      .map((item) => catalog.workouts.find(item.refId)?.minutes ?? 0);
    return createSuggestion(
      'shorterWorkouts',
      MINUTES_PER_DAY_OPTIONS.findLast((minutes) => minutes < Math.max(...plannedMinutes)),
    );
  }
  const hasDoneAll = review.plannedCount > 1 && review.plannedDoneCount === review.plannedCount;
  if (!hasDoneAll || review.minutes >= WEEKLY_MINUTES_GUIDELINE || profile.pregnancyStatus !== 'none')
    return undefined;
  return createSuggestion(
    'longerWorkouts',
    MINUTES_PER_DAY_OPTIONS.find(
      (minutes) => minutes > profile.minutesPerDay && minutes <= MAX_SUGGESTED_MINUTES_PER_DAY,
    ),
  );
}

function suggestDroppingHabit(
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion | undefined {
  const keptAllWeek = review.habits.filter(({ habit }) =>
    [review.weekStart, today].every((date) => isToggledOn(habit.events, date)),
  );
  const [weakest] = rankByScore(keptAllWeek, ({ tickCount }) => -tickCount);
  if (!weakest || keptAllWeek.length <= STARTING_HABIT_COUNT) return undefined;
  // A week in which she was mostly away says nothing about one habit.
  if (weakest.tickCount > MAX_STRUGGLING_TICK_COUNT || review.activeDayCount < 5) return undefined;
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
      habit: review.meditationCount === 0 ? untried.find(({ category }) => category === 'stress') : undefined,
    },
    { kind: 'nextHabit', habit: untried[0] },
  ] as const;
  return candidates.flatMap(({ kind, habit }): Suggestion[] =>
    habit ? [{ kind, subject: habit.title, actions: [{ type: 'adoptHabit', habitId: habit.id }] }] : [],
  )[0];
}

/** The one change that the reviewed week's figures most support. */
export function getSuggestion(
  summary: Summary,
  review: WeeklyReview,
  today: DateKey,
  catalog: Catalog,
): Suggestion {
  if (review.pausedDayCount > MAX_PAUSED_DAYS) {
    return isPausedOn(summary, today)
      ? { kind: 'resumePlan', subject: '', actions: [{ type: 'setPaused', isPaused: false }] }
      : { kind: 'easeBack', subject: '', actions: [] };
  }
  return (
    suggestWorkoutLength(summary, review, catalog) ??
    suggestDroppingHabit(review, today, catalog) ??
    suggestNewHabit(summary, review, today, catalog) ?? { kind: 'keepPlan', subject: '', actions: [] }
  );
}
