import type { Catalog } from '../catalog/catalog';
import type { Move, Workout } from '../catalog/schema';
import type { DayProfile } from '../schedule/types';

export function isMoveAllowedInStage(move: Move, { stage }: DayProfile): boolean {
  return stage === null || move.safetyTags.length === 0;
}

export function isWorkoutAllowedInStage(workout: Workout, profile: DayProfile, _catalog: Catalog): boolean {
  if (profile.stage === null) return true;
  if (profile.stage === 'pregnant') return workout.pregnancySafe;
  const isAllowedKind = workout.pregnancySafe || workout.style === 'postnatal';
  return isAllowedKind && (profile.hasHadPostnatalCheck || workout.isGentle);
}
