import { MAX_PROGRAM_WEEKS } from '../limits';
import { idSchema } from '../validation';

/** True for an id that `getWorkoutItemId` can return for some enrollment and some version of its program. */
export function isWorkoutItemId(id: string): boolean {
  const dayIndex = /^workout:.+:(\d|[1-9]\d+)$/.exec(id)?.[1];
  return dayIndex !== undefined && Number(dayIndex) < MAX_PROGRAM_WEEKS * 7;
}

export const workoutItemIdSchema = idSchema.refine(
  isWorkoutItemId,
  'Expected workout:{enrollmentId}:{dayIndex}',
);
