import type { DayProfile } from './types';
import { hasRequiredEquipment } from '../body/equipmentAccess';
import { canAdaptWorkout } from '../body/replacement';
import type { Catalog } from '../catalog/catalog';
import { isWithinLevel } from '../catalog/levels';
import type { Program, Workout } from '../catalog/schema';
import type { PregnancyStatus } from '../catalog/vocabulary';
import type { PlanProfile } from '../member/profile';
import { isWorkoutAllowedInStage } from '../pregnancy/stageRules';

/** The pregnancy status that `workout` is written for, or null for a general workout. */
export function getWorkoutAudience(workout: Workout): Exclude<PregnancyStatus, 'none'> | null {
  if (workout.style === 'pregnancy') return 'pregnant';
  return workout.style === 'postnatal' ? 'postnatal' : null;
}

/** True if her pregnancy or postnatal stage, if she has one, permits `workout`. */
export function isWorkoutSafe(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  return profile.stage === null || isWorkoutAllowedInStage(workout, profile, catalog);
}

/** True when she or her coach may put `workout` in her plan. */
export function isWorkoutAllowed(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  return isWorkoutSafe(workout, profile, catalog) && canAdaptWorkout(workout, profile, catalog);
}

export function hasSharedPlace(content: Workout | Program, profile: PlanProfile): boolean {
  return content.places.some((place) => profile.places.includes(place));
}

/** True when a program may plan `workout` for her. */
export function isWorkoutSuitable(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  return (
    !workout.isMasterClass &&
    (profile.pregnancyStatus !== 'none' || getWorkoutAudience(workout) === null) &&
    isWithinLevel(workout, profile) &&
    workout.minutes <= profile.minutesPerDay &&
    hasSharedPlace(workout, profile) &&
    hasRequiredEquipment(workout, profile) &&
    isWorkoutAllowed(workout, profile, catalog)
  );
}

export function isProgramSafe(program: Program, profile: PlanProfile): boolean {
  const isForbiddenWeightLoss = profile.pregnancyStatus !== 'none' && program.goals.includes('loseWeight');
  return program.pregnancyStatus === profile.pregnancyStatus && !isForbiddenWeightLoss;
}
