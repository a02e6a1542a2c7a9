import type { Stamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { PLACES } from '../catalog/vocabulary';
import { findById, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { getDayProfile } from './dayProfile';
import { getWeekTrainingDays, isTrainingDay } from './daySessions';
import { getWorkoutItemId, listEnrollments, parseItemDayIndex, replaceEnrollment } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { mergeEventChanges } from './planEvents';
import { isWorkoutAllowed, isWorkoutSuitable } from './suitability';
import type { Enrollment, Planner, WorkoutChoice, WorkoutMove, WorkoutOverride } from './types';
import {
  getIndexWeek,
  createWeekdayLookup,
  getWorkoutDayDate,
  getWorkoutDayIndex,
  listWorkoutDays,
} from './workoutDays';
import { getMainItemId, getWorkoutRole } from './workoutItemId';
import { WORKOUT_PLAN_FIELDS } from '../member/profile';
import type { Summary } from '../member/types';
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

/** True if `dayIndex` names one of the training days that she had at `stamp`. */
function wasTrainingDay(summary: Summary, program: Program, dayIndex: number, stamp: Stamp): boolean {
  const earlierEvents = summary.planEvents.filter((event) => event.stamp <= stamp);
  const profile = { ...summary.profile, ...mergeEventChanges(earlierEvents) };
  const getIndexWeekday = createWeekdayLookup(summary);
  return getIndexWeekday(dayIndex) in getWeekTrainingDays(summary, program, getIndexWeek(dayIndex), profile);
}

/** True if new training days or a pause have since taken the workout off the move's source and given its target one. */
function isMoveRedundant(summary: Summary, { id, dayIndex, stamp }: WorkoutMove, catalog: Catalog): boolean {
  const program = catalog.programs.find(summary.enrollment.programId);
  const hasWorkoutAt = (index: number) =>
    listWorkoutDays(summary, getIndexWeek(index)).some(
      (day) => day.dayIndex === index && isTrainingDay(summary, day, catalog),
    );
  return (
    program !== undefined &&
    !wasTrainingDay(summary, program, dayIndex, stamp) &&
    hasWorkoutAt(dayIndex) &&
    !hasWorkoutAt(parseItemDayIndex(id))
  );
}

/** The enrollment of `summary` without the moves of each item whose last move is redundant. */
function omitRedundantMoves(summary: Summary, catalog: Catalog): Enrollment {
  const { moves } = summary.enrollment;
  const redundantMoves = moves
    .filter((move) => move === moves.findLast(({ id }) => id === move.id))
    .filter((move) => isMoveRedundant(summary, move, catalog));
  return { ...summary.enrollment, moves: moves.filter(({ id }) => !findById(redundantMoves, id)) };
}

/**
 * A choice holds while it is allowed on its date. It must also suit a period saved since, and her own must suit any
 * profile saved since. A swap can be for another place, so its place counts only if her places or equipment changed.
 */
export function deriveOverrides(
  summary: Summary,
  enrollment: Enrollment,
  catalog: Catalog,
): WorkoutOverride[] {
  const profileChange = summary.planEvents.findLast(({ changes }) =>
    WORKOUT_PLAN_FIELDS.some((field) => field in changes),
  );
  const placeChange = summary.planEvents.findLast(({ changes }) => changes.places ?? changes.equipment);
  // The life stage depends on `summary.enrollment`, which can be a later one than `enrollment`.
  const enrollmentSummary = { ...summary, enrollment };
  return listOverrides(
    omitRedundantMoves(enrollmentSummary, catalog),
    ({ workoutId, plannedBy, stamp }, dayIndex) => {
      const workout = workoutId ? catalog.workouts.find(workoutId) : undefined;
      if (!workout || workout.isRetired) return false;
      const date = getWorkoutDayDate(enrollmentSummary, dayIndex) ?? getLatestOpenedDate(summary);
      const profile = getDayProfile(enrollmentSummary, date);
      if (!isWorkoutAllowed(workout, profile, catalog)) return false;
      if (isChoiceOlderThanPeriod(summary, stamp, date)) return isWorkoutSuitable(workout, profile, catalog);
      if (plannedBy === 'coach' || !profileChange || stamp >= profileChange.stamp) return true;
      const places = placeChange && stamp < placeChange.stamp ? profile.places : [...PLACES];
      return isWorkoutSuitable(workout, { ...profile, places }, catalog);
    },
  );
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
  return [...Array(program.weeks * 7).keys()].filter((dayIndex) =>
    wasTrainingDay(summary, program, dayIndex, summary.enrollment.stamp),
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
