import { MAX_ENROLLMENT_WEEKS, MAX_WORKOUTS_PER_DAY } from '../limits';
import type { ScheduleItem } from './types';
import { idSchema } from '../validation';

/** `additional` follows a day's main workout. Only a `main` workout can be missed or moved. */
export type WorkoutRole = 'main' | 'additional' | 'optional';

const ITEM_ID_PATTERN = /^workout:.+:(\d|[1-9]\d+)(?:-([2-9]))?$/;

/** True for an id that `getWorkoutItemId` can return for some enrollment and some version of its program. */
export function isWorkoutItemId(id: string): boolean {
  const [, dayIndex, ordinal = 1] = ITEM_ID_PATTERN.exec(id) ?? [];
  return (
    dayIndex !== undefined &&
    Number(dayIndex) < MAX_ENROLLMENT_WEEKS * 7 &&
    Number(ordinal) <= MAX_WORKOUTS_PER_DAY
  );
}

export const workoutItemIdSchema = idSchema.refine(
  isWorkoutItemId,
  'Expected workout:{enrollmentId}:{dayIndex}',
);

/** The id of the first workout of the day that `itemId` belongs to. */
export function getMainItemId(itemId: string): string {
  return itemId.replace(/(:\d+)-\d$/, '$1');
}

export function getWorkoutRole({ id, isOptional }: Pick<ScheduleItem, 'id' | 'isOptional'>): WorkoutRole {
  if (isOptional) return 'optional';
  return id === getMainItemId(id) ? 'main' : 'additional';
}
