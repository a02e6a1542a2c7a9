import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import { getProgramDayIndex, getWorkoutItemId, listProgramWorkouts } from './enrollment';
import { isWorkoutSuitable } from './suitability';
import type { Enrollment, Summary, WorkoutOverride } from '../member/types';

/** Her coach's coming workouts as overrides of `newEnrollment`. Each keeps its date and takes the next slot. */
export function carryCoachOverrides(
  summary: Summary,
  newEnrollment: Enrollment,
  newProgram: Program,
  today: DateKey,
): WorkoutOverride[] {
  const { overrides, completedWorkouts } = summary.enrollment;
  const carried: WorkoutOverride[] = [];
  for (const override of overrides.filter(
    ({ id, plannedBy }) => plannedBy === 'coach' && !findById(completedWorkouts, id),
  )) {
    const dayIndex = override.dayIndex - getProgramDayIndex(summary, today);
    const id = listProgramWorkouts(newProgram)
      .filter((workout) => workout.dayIndex >= dayIndex)
      .map((workout) => getWorkoutItemId(newEnrollment, workout.dayIndex))
      .find((itemId) => !findById(carried, itemId));
    if (id && dayIndex >= 0) carried.push({ ...override, id, dayIndex });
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
