import { isLoggableDate, listLoggableDates } from '../actions/dateRules';
import type { Catalog } from '../catalog/catalog';
import { getBaseWorkoutId } from '../catalog/extraRounds';
import type { Workout } from '../catalog/schema';
import type { Place } from '../catalog/vocabulary';
import { findById, rankByScore } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { SCHEDULE_HORIZON_DAYS } from '../limits';
import { getDayProfile } from './dayProfile';
import { getEnrollmentState, isEnrollmentItem } from './enrollment';
import { isPausedOn } from './pauses';
import { isWorkoutAllowed, isWorkoutSuitable } from './suitability';
import type { DayProfile, ScheduleItem, SessionTemplate } from './types';
import { rankWorkouts } from './workoutChoice';
import { getWorkoutRole } from './workoutItemId';
import { createWorkoutPlanner } from './workoutPlan';
import type { Day, Member, Summary } from '../member/types';

export const SHORT_WORKOUT_MINUTES = 10;

const MAX_SWAP_OPTIONS = 8;

export interface SwapCriteria {
  isShort: boolean;
  /** Where she is that day, if not at her usual places. */
  place: Place | null;
}

/** The schedule item that she is swapping, and the workout that it holds now. */
export interface SwapTarget {
  date: DateKey;
  itemId: string;
  workout: Workout;
}

/** The workout that her program would have in the place of the target without any swap. */
function findProgramWorkout(
  member: Member,
  { date, itemId, workout }: SwapTarget,
  catalog: Catalog,
): Workout {
  const { enrollment } = member.summary;
  const overrides = enrollment.overrides.map((override) => ({ ...override, workoutId: null }));
  const summary = { ...member.summary, enrollment: { ...enrollment, overrides } };
  const item = findById(createWorkoutPlanner(summary, catalog)(date), itemId);
  return (item && catalog.workouts.find(item.refId)) ?? workout;
}

/** Workouts that suit her: her program's own, then those most like it. Those planned within a week come last. */
export function listSwapOptions(
  member: Member,
  target: SwapTarget,
  { isShort, place }: SwapCriteria,
  catalog: Catalog,
): { workout: Workout; isProgramWorkout: boolean }[] {
  const { date, workout: current } = target;
  const profile = getDayProfile(member.summary, date);
  const swapProfile: DayProfile = {
    ...profile,
    minutesPerDay: isShort ? SHORT_WORKOUT_MINUTES : profile.minutesPerDay,
    places: place ? [place] : profile.places,
    equipment: place === 'travel' ? [] : profile.equipment,
  };
  const planned = findProgramWorkout(member, target, catalog);
  const template: SessionTemplate = {
    purpose: place === 'gym' ? 'strength' : planned.purpose,
    styles: place === 'gym' ? ['dumbbell', 'strength', planned.style] : [planned.style],
    bodyArea: planned.bodyAreas[0] ?? 'fullBody',
    minutes: Math.min(planned.minutes, swapProfile.minutesPerDay),
  };
  const nearbyIds = listDates(addDays(date, -6), addDays(date, 6))
    .flatMap((nearbyDate) => member.days[nearbyDate]?.items ?? [])
    .map((item) => getBaseWorkoutId(item.refId));

  const candidates = catalog.workouts
    .list()
    .map((workout) =>
      workout.id === getBaseWorkoutId(planned.id) && planned.minutes <= swapProfile.minutesPerDay
        ? planned
        : workout,
    )
    .filter((workout) => workout.id !== current.id && isWorkoutSuitable(workout, swapProfile, catalog));
  const ranked = rankWorkouts(candidates, template, swapProfile, catalog);
  const getPriority = ({ id }: Workout) => (id === planned.id ? 2 : Number(!nearbyIds.includes(id)));
  return rankByScore(ranked, getPriority)
    .slice(0, MAX_SWAP_OPTIONS)
    .map((workout) => ({ workout, isProgramWorkout: workout.id === planned.id }));
}

/** The program's active dates, from today and within a week of `date`, that a workout on `date` can move to. */
export function listMoveDates(summary: Summary, date: DateKey, today: DateKey): DateKey[] {
  return listDates(today, addDays(today, SCHEDULE_HORIZON_DAYS)).filter(
    (option) =>
      option !== date &&
      option >= addDays(date, -6) &&
      option <= addDays(date, 6) &&
      getEnrollmentState(summary, option) === 'active',
  );
}

/** True for an unfinished workout of the last week that she can still bring to today. */
export function canPickUpWorkout(
  summary: Summary,
  day: Day,
  item: ScheduleItem,
  today: DateKey,
  catalog: Catalog,
): boolean {
  const { enrollment } = summary;
  const workout = isEnrollmentItem(enrollment, item.id) ? catalog.workouts.find(item.refId) : undefined;
  return (
    workout !== undefined &&
    getWorkoutRole(item) === 'main' &&
    !workout.isRetired &&
    isWorkoutAllowed(workout, getDayProfile(summary, today), catalog) &&
    !findById(enrollment.completedWorkouts, item.id) &&
    day.date < today &&
    isLoggableDate(summary, day.date, today) &&
    !isPausedOn(summary, today)
  );
}

export function findLatestMissedWorkout(member: Member, today: DateKey, catalog: Catalog) {
  return listLoggableDates(member.summary, today)
    .flatMap((date) => member.days[date] ?? [])
    .flatMap((day) => day.items.map((item) => ({ day, item })))
    .findLast(({ day, item }) => canPickUpWorkout(member.summary, day, item, today, catalog));
}
