import type { Program, Recipe, Workout } from '../catalog/schema';
import { LEVELS, type Level, type PregnancyStatus } from '../catalog/vocabulary';
import type { PlanProfile } from '../member/profile';

export function getLevelIndex(level: Level): number {
  return LEVELS.indexOf(level);
}

export function isWithinLevel(content: { level: Level }, profile: PlanProfile): boolean {
  return getLevelIndex(content.level) <= getLevelIndex(profile.level);
}

/** The pregnancy status that `workout` is written for, or null for a general workout. */
export function getWorkoutAudience(workout: Workout): PregnancyStatus | null {
  if (workout.style === 'pregnancy') return 'pregnant';
  return workout.style === 'postnatal' ? 'postnatal' : null;
}

export function isWorkoutSafe(workout: Workout, profile: PlanProfile): boolean {
  switch (profile.pregnancyStatus) {
    case 'none':
      return true;
    case 'pregnant':
      return workout.pregnancySafe;
    case 'postnatal': {
      const isAllowedKind = workout.pregnancySafe || getWorkoutAudience(workout) !== null;
      const isGentleBeginner = workout.isGentle && workout.level === 'beginner';
      return isAllowedKind && (profile.hasHadPostnatalCheck || isGentleBeginner);
    }
  }
}

/** True when a program may plan `workout` for her. */
export function isWorkoutSuitable(workout: Workout, profile: PlanProfile): boolean {
  return (
    !workout.isMasterClass &&
    (profile.pregnancyStatus !== 'none' || getWorkoutAudience(workout) === null) &&
    isWorkoutSafe(workout, profile) &&
    isWithinLevel(workout, profile) &&
    workout.minutes <= profile.minutesPerDay &&
    workout.places.some((place) => profile.places.includes(place)) &&
    workout.equipment.every((equipment) => profile.equipment.includes(equipment))
  );
}

export function isRecipeSuitable(recipe: Recipe, profile: PlanProfile): boolean {
  const matchesDiet = profile.diet === 'none' || recipe.diets.includes(profile.diet);
  return matchesDiet && (profile.pregnancyStatus !== 'pregnant' || recipe.pregnancySafe);
}

export function isProgramSafe(program: Program, profile: PlanProfile): boolean {
  const isForbiddenWeightLoss = profile.pregnancyStatus !== 'none' && program.goals.includes('loseWeight');
  return program.pregnancyStatus === profile.pregnancyStatus && !isForbiddenWeightLoss;
}
