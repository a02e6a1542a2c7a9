import type { ScheduleItem } from './types';
import type { Catalog } from '../catalog/catalog';
import { isGymOnly } from '../catalog/places';
import type { Summary } from '../member/types';

/** True if `items` include a gym workout, and she has completed none in her current program. */
export function isFirstGymVisit({ enrollment }: Summary, items: ScheduleItem[], catalog: Catalog): boolean {
  function isGymWorkout(workoutId: string): boolean {
    const workout = catalog.workouts.find(workoutId);
    return workout !== undefined && isGymOnly(workout.places);
  }
  return (
    items.some(({ refId }) => isGymWorkout(refId)) &&
    !enrollment.completedWorkouts.some(({ workoutId }) => workoutId !== null && isGymWorkout(workoutId))
  );
}
