import type { Catalog } from '../catalog/catalog';
import type { Workout } from '../catalog/schema';
import type { DayProfile } from '../schedule/types';
import { isMoveWithinLimits } from './limits';

export function canAdaptWorkout(workout: Workout, { limits }: DayProfile, catalog: Catalog): boolean {
  if (limits.length === 0) return true;
  return workout.moveIds
    .flatMap((id) => catalog.moves.find(id) ?? [])
    .every((move) => isMoveWithinLimits(move, limits));
}
