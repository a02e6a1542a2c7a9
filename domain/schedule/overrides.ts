import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import { getProgramDayIndex, getWorkoutItemId, listProgramWorkouts } from './enrollment';
import { isWorkoutSuitable } from './suitability';
import type { Enrollment, Summary, WorkoutOverride } from '../member/types';

/** The swaps and moves of unfinished workouts on `today` or later. */
export function listUpcomingOverrides(summary: Summary, today: DateKey): WorkoutOverride[] {
  const { overrides, completedWorkouts } = summary.enrollment;
  const todayIndex = getProgramDayIndex(summary, today);
  return overrides.filter(({ id, dayIndex }) => dayIndex >= todayIndex && !findById(completedWorkouts, id));
}

/** Her coach's coming workouts as overrides of `newEnrollment`. Each keeps its date and takes the next slot. */
export function carryCoachOverrides(
  summary: Summary,
  newEnrollment: Enrollment,
  newProgram: Program,
  today: DateKey,
): WorkoutOverride[] {
  const carried: WorkoutOverride[] = [];
  for (const override of listUpcomingOverrides(summary, today).filter(
    ({ plannedBy }) => plannedBy === 'coach',
  )) {
    const dayIndex = override.dayIndex - getProgramDayIndex(summary, newEnrollment.startDate);
    const id = listProgramWorkouts(newProgram)
      .filter((workout) => workout.dayIndex >= dayIndex)
      .map((workout) => getWorkoutItemId(newEnrollment, workout.dayIndex))
      .find((itemId) => !findById(carried, itemId));
    if (id) carried.push({ ...override, id, dayIndex });
  }
  return carried;
}

/** Hands her own choices that no longer suit her profile back to the planner. A moved workout keeps its day. */
export function releaseUnsuitableOverrides({ enrollment, profile }: Summary, catalog: Catalog): Enrollment {
  const overrides = enrollment.overrides.map((override) => {
    const workout = override.workoutId ? catalog.workouts.find(override.workoutId) : undefined;
    const isKept = override.plannedBy === 'coach' || (workout && isWorkoutSuitable(workout, profile));
    return isKept ? override : { ...override, workoutId: null };
  });
  return { ...enrollment, overrides };
}
