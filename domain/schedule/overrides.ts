import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { findById, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { getDayProfile } from './dayProfile';
import { getWeekTrainingDays } from './daySessions';
import { getWorkoutItemId, listEnrollments, parseItemDayIndex, replaceEnrollment } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { mergeEventChanges } from './planEvents';
import { isWorkoutAllowed, isWorkoutSuitable } from './suitability';
import { getIndexWeek, createWeekdayLookup, getWorkoutDayDate, getWorkoutDayIndex } from './workoutDays';
import { getMainItemId, getWorkoutRole } from './workoutItemId';
import { WORKOUT_PLAN_FIELDS } from '../member/profile';
import type {
  Enrollment,
  Planner,
  Summary,
  WorkoutChoice,
  WorkoutMove,
  WorkoutOverride,
} from '../member/types';
import { isChoiceOlderThanPeriod } from '../periods/periodPlan';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';

/** The moves of workout `itemId`, of which the last one applies. */
export function listItemMoves({ carriedMoves, moves }: Enrollment, itemId: string): WorkoutMove[] {
  return [...carriedMoves, ...moves].filter(({ id }) => id === itemId);
}

/** In ascending priority. A swap outranks every move, which only keeps the workout that its author saw. */
function listItemChoices(enrollment: Enrollment, itemId: string): WorkoutChoice[] {
  return [...listItemMoves(enrollment, itemId), ...enrollment.swaps.filter(({ id }) => id === itemId)];
}

/** Who chose `workoutId` for item `itemId`. */
export function getWorkoutPlanner(enrollment: Enrollment, itemId: string, workoutId: string | null): Planner {
  const choices = listItemChoices(enrollment, itemId).filter((choice) => choice.workoutId === workoutId);
  if (workoutId === null || choices.length === 0) return 'program';
  return choices.some(({ plannedBy }) => plannedBy === 'coach') ? 'coach' : 'member';
}

/** Merges the swaps and moves of each item. A choice that fails `isUsable` does not set the workout. */
function listOverrides(
  enrollment: Enrollment,
  isUsable: (choice: WorkoutChoice, dayIndex: number) => boolean,
): WorkoutOverride[] {
  const { carriedMoves, moves, swaps } = enrollment;
  const itemIds = listUnique([...carriedMoves, ...moves, ...swaps].map(({ id }) => id)).sort();
  return itemIds.map((id) => {
    const dayIndex = listItemMoves(enrollment, getMainItemId(id)).at(-1)?.dayIndex ?? parseItemDayIndex(id);
    const workoutId =
      listItemChoices(enrollment, id).findLast((choice) => isUsable(choice, dayIndex))?.workoutId ?? null;
    return { id, workoutId, dayIndex, plannedBy: getWorkoutPlanner(enrollment, id, workoutId) };
  });
}

/**
 * A choice holds while it is allowed on its date. It must also suit a period saved since, and her own must suit any
 * profile that she has saved since.
 */
export function deriveOverrides(
  summary: Summary,
  enrollment: Enrollment,
  catalog: Catalog,
): WorkoutOverride[] {
  const profileChange = summary.planEvents.findLast(({ changes }) =>
    WORKOUT_PLAN_FIELDS.some((field) => field in changes),
  );
  // The life stage depends on `summary.enrollment`, which can be a later one than `enrollment`.
  const enrollmentSummary = { ...summary, enrollment };
  return listOverrides(enrollment, ({ workoutId, plannedBy, stamp }, dayIndex) => {
    const workout = workoutId ? catalog.workouts.find(workoutId) : undefined;
    if (!workout || workout.isRetired) return false;
    const date = getWorkoutDayDate(enrollmentSummary, dayIndex) ?? getLatestOpenedDate(summary);
    const profile = getDayProfile(enrollmentSummary, date);
    const isBeforeProfileChange = profileChange !== undefined && stamp < profileChange.stamp;
    const mustBeSuitable =
      (isBeforeProfileChange && plannedBy !== 'coach') || isChoiceOlderThanPeriod(summary, stamp, date);
    return mustBeSuitable
      ? isWorkoutSuitable(workout, profile, catalog)
      : isWorkoutAllowed(workout, profile, catalog);
  });
}

/** The swaps and moves of unfinished workouts on `today` or later. */
export function listUpcomingOverrides(summary: Summary, today: DateKey): WorkoutOverride[] {
  const { overrides, completedWorkouts } = summary.enrollment;
  return overrides.filter(
    ({ id, dayIndex }) =>
      !findById(completedWorkouts, id) && (getWorkoutDayDate(summary, dayIndex) ?? today) >= today,
  );
}

/** The day indexes of her enrollment that fall on the training days that she had when it was created. */
function listInitialDayIndexes(summary: Summary, program: Program): number[] {
  const earlierEvents = summary.planEvents.filter(({ stamp }) => stamp <= summary.enrollment.stamp);
  const profile = { ...summary.profile, ...mergeEventChanges(earlierEvents) };
  const getIndexWeekday = createWeekdayLookup(summary);
  return [...Array(program.weeks * 7).keys()].filter(
    (dayIndex) =>
      getIndexWeekday(dayIndex) in getWeekTrainingDays(summary, program, getIndexWeek(dayIndex), profile),
  );
}

/** Her coach's workouts in `previous` from the start of `next`. Each keeps its date and takes the next slot. */
function listCarriedMoves(
  summary: Summary,
  previous: Enrollment,
  next: Enrollment,
  catalog: Catalog,
): WorkoutMove[] {
  const program = catalog.programs.find(next.programId);
  if (!program || next.assignedByCoach) return [];
  // A workout that was chosen for her pregnancy or recovery must not reappear once she has left that plan.
  if (program.id === GENTLE_PROGRAM_ID) return [];
  const nextSummary = { ...summary, enrollment: next };
  const overrides = listOverrides(previous, () => true)
    .filter((override) => override.plannedBy === 'coach' && getWorkoutRole(override) === 'main')
    .flatMap(({ workoutId, dayIndex }) => {
      const date = getWorkoutDayDate({ ...summary, enrollment: previous }, dayIndex);
      return date && date >= next.startDate
        ? { workoutId, dayIndex: getWorkoutDayIndex(nextSummary, date) }
        : [];
    })
    .sort((first, second) => first.dayIndex - second.dayIndex);

  const carried: WorkoutMove[] = [];
  for (const { workoutId, dayIndex } of overrides) {
    const id = listInitialDayIndexes(nextSummary, program)
      .filter((slotIndex) => slotIndex >= dayIndex)
      .map((slotIndex) => getWorkoutItemId(next, slotIndex))
      .find((itemId) => !findById(carried, itemId));
    if (id)
      carried.push({
        id,
        stamp: next.stamp,
        date: next.createdDate,
        workoutId,
        dayIndex,
        plannedBy: 'coach',
      });
  }
  return carried;
}

/** Recomputes `carriedMoves` of each enrollment from the one before it. The oldest keeps its own. */
export function carryCoachOverrides(summary: Summary, catalog: Catalog): Summary {
  const updated: Enrollment[] = [];
  for (const enrollment of listEnrollments(summary)) {
    const previous = updated.at(-1);
    updated.push(
      previous
        ? { ...enrollment, carriedMoves: listCarriedMoves(summary, previous, enrollment, catalog) }
        : enrollment,
    );
  }
  return updated.reduce(replaceEnrollment, summary);
}
