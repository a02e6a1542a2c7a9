import type { Catalog } from '../catalog/catalog';
import type { Workout, WorkoutTemplate } from '../catalog/schema';
import type { BodyArea, WorkoutStyle } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import { hashString } from '../hash';
import { MIN_MINUTES_PER_DAY } from '../limits';
import { getLevelIndex, getWorkoutAudience } from './suitability';
import type { PlanProfile } from '../member/profile';
import type { IntensityChange } from '../member/types';

/** Relative effort per minute, used only to tell an easier workout from a harder one. */
const STYLE_INTENSITY: Record<WorkoutStyle, number> = {
  meditation: 0.3,
  stretching: 0.4,
  yoga: 0.6,
  walking: 0.6,
  pregnancy: 0.6,
  postnatal: 0.6,
  barre: 0.9,
  toning: 1,
  danceCardio: 1,
  sculpting: 1.1,
  strength: 1.2,
  dumbbell: 1.2,
  kickboxing: 1.2,
  hiit: 1.4,
  tabata: 1.5,
};

const RESISTANCE_STYLES: WorkoutStyle[] = ['barre', 'toning', 'sculpting', 'strength', 'dumbbell'];

const SCORE_WEIGHTS = {
  styleMatch: 30,
  perStyleRank: -4,
  bodyAreaMatch: 8,
  squaredLevelGap: -9,
  relativeLengthError: -50,
  otherAudience: -100,
  maxVariety: 10,
};

export function getWorkoutLoad(workout: Workout): number {
  return workout.minutes * STYLE_INTENSITY[workout.style] * (1 + 0.25 * getLevelIndex(workout.level));
}

/** The one body area that a resistance workout concentrates on, and that needs a day to recover from it. */
export function findLoadedArea({ style, bodyAreas: [mainArea] }: Workout): BodyArea | undefined {
  return RESISTANCE_STYLES.includes(style) && mainArea !== 'fullBody' ? mainArea : undefined;
}

function scoreWorkout(workout: Workout, template: WorkoutTemplate, profile: PlanProfile): number {
  const styleRank = template.styles.indexOf(workout.style);
  const targetMinutes = Math.max(MIN_MINUTES_PER_DAY, profile.minutesPerDay * template.minutesRatio);
  const audience = getWorkoutAudience(workout) ?? profile.pregnancyStatus;
  return (
    (styleRank >= 0 ? SCORE_WEIGHTS.styleMatch + styleRank * SCORE_WEIGHTS.perStyleRank : 0) +
    (workout.bodyAreas.includes(template.bodyArea) ? SCORE_WEIGHTS.bodyAreaMatch : 0) +
    (getLevelIndex(profile.level) - getLevelIndex(workout.level)) ** 2 * SCORE_WEIGHTS.squaredLevelGap +
    (Math.abs(workout.minutes - targetMinutes) / targetMinutes) * SCORE_WEIGHTS.relativeLengthError +
    (audience === profile.pregnancyStatus ? 0 : SCORE_WEIGHTS.otherAudience)
  );
}

/** Orders `candidates` by their match with `template`. `varietySeed` reorders close matches. */
export function rankWorkouts(
  candidates: Workout[],
  template: WorkoutTemplate,
  profile: PlanProfile,
  varietySeed: string,
): Workout[] {
  return rankByScore(
    candidates,
    (workout) =>
      scoreWorkout(workout, template, profile) +
      (hashString(`${varietySeed}/${workout.id}`) % SCORE_WEIGHTS.maxVariety),
  );
}

/**
 * The best-ranked workout whose load lies past that of `planned` and, where possible, past those of the workouts
 * that she rated. It is `planned` itself if there is none.
 */
export function shiftIntensity(
  planned: Workout,
  ranked: Workout[],
  { direction, ratedWorkoutIds }: IntensityChange,
  catalog: Catalog,
): Workout {
  const isShifted = (workout: Workout, from: Workout) =>
    direction === 'easier'
      ? getWorkoutLoad(workout) <= getWorkoutLoad(from) * 0.8
      : getWorkoutLoad(workout) >= getWorkoutLoad(from) * 1.1;
  const rated = ratedWorkoutIds.flatMap((id) => catalog.workouts.find(id) ?? []);
  const shifted = ranked.filter(
    (workout) => isShifted(workout, planned) && !ratedWorkoutIds.includes(workout.id),
  );
  return shifted.find((workout) => rated.every((from) => isShifted(workout, from))) ?? shifted[0] ?? planned;
}
