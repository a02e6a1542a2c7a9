import { listExercises, type Catalog } from '../catalog/catalog';
import type { Exercise } from '../catalog/schema';
import type { DateKey } from '../dates';
import type { Summary } from '../member/types';

interface WorkoutOnDate {
  workoutId: string;
  date: DateKey;
  sessionReplacements?: Record<string, string>;
}

export function listMemberExercises(
  _summary: Summary,
  { workoutId }: WorkoutOnDate,
  catalog: Catalog,
): Exercise[] {
  return listExercises(catalog, workoutId);
}
