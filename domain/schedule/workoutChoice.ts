import { getWorkoutAudience } from './suitability';
import { listAvailableEquipment } from '../body/equipmentAccess';
import { isMoveWithinLimits } from '../body/limits';
import type { Catalog } from '../catalog/catalog';
import { getLevelIndex } from '../catalog/levels';
import { hasWeights, isGymOnly } from '../catalog/places';
import type { Workout } from '../catalog/schema';
import { REGIONS_BY_AREA, type BodyArea, type BodyRegion, type WorkoutStyle } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import type { DayProfile, IntensityChange, SessionTemplate } from './types';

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

const SCORE_WEIGHTS = {
  purposeMatch: 20,
  styleMatch: 30,
  perStyleRank: -4,
  mainRegionMatch: 24,
  squaredLevelGap: -8,
  relativeLengthError: -70,
  otherAudience: -100,
  usesEquipment: 30,
  usesGym: 30,
  usesWeightsForMuscle: 50,
  pushesMoreThanPulls: -20,
  replacedMoveShare: -40,
  perExtraRound: -3,
  gentleStrength: -25,
};

export function getWorkoutLoad(workout: Workout): number {
  return workout.minutes * STYLE_INTENSITY[workout.style] * (1 + 0.25 * getLevelIndex(workout.level));
}

function getFocusRegion(area: BodyArea): BodyRegion | 'fullBody' | undefined {
  return area === 'fullBody' ? area : REGIONS_BY_AREA[area][0];
}

/** True if the first body area of `workout` lies in the region of `bodyArea`. */
export function hasSameFocus({ bodyAreas: [mainArea = 'fullBody'] }: Workout, bodyArea: BodyArea): boolean {
  return getFocusRegion(mainArea) === getFocusRegion(bodyArea);
}

function scoreTemplateMatch(workout: Workout, template: SessionTemplate): number {
  const styleRank = template.styles.indexOf(workout.style);
  return (
    (workout.purpose === template.purpose ? SCORE_WEIGHTS.purposeMatch : 0) +
    (styleRank >= 0 ? SCORE_WEIGHTS.styleMatch + styleRank * SCORE_WEIGHTS.perStyleRank : 0) +
    (workout.extraRoundCount ?? 0) * SCORE_WEIGHTS.perExtraRound +
    (hasSameFocus(workout, template.bodyArea) ? SCORE_WEIGHTS.mainRegionMatch : 0) +
    (Math.abs(workout.minutes - template.minutes) / template.minutes) * SCORE_WEIGHTS.relativeLengthError
  );
}

/** A stage names its own strength workouts, so it gets no preference for equipment. */
function scoreEquipmentUse(workout: Workout, profile: DayProfile): number {
  if (
    workout.purpose !== 'strength' ||
    listAvailableEquipment(profile).length === 0 ||
    profile.stage !== null
  )
    return 0;
  return (
    (workout.equipment.length > 0 ? SCORE_WEIGHTS.usesEquipment : 0) +
    (isGymOnly(workout.places) ? SCORE_WEIGHTS.usesGym : 0) +
    (hasWeights(workout.equipment) && profile.goals.includes('buildMuscle')
      ? SCORE_WEIGHTS.usesWeightsForMuscle
      : 0) +
    (workout.pushSetCount > workout.pullSetCount ? SCORE_WEIGHTS.pushesMoreThanPulls : 0)
  );
}

/** The share of the moves of `workout` that her limits replace. */
function getReplacedMoveShare({ moveIds }: Workout, { limits }: DayProfile, catalog: Catalog): number {
  if (limits.length === 0 || moveIds.length === 0) return 0;
  const moves = moveIds.flatMap((id) => catalog.moves.find(id) ?? []);
  return moves.filter((move) => !isMoveWithinLimits(move, limits)).length / moveIds.length;
}

/** How well `workout` matches `template` and her `profile`. A higher score is better. */
export function scoreWorkout(
  workout: Workout,
  template: SessionTemplate,
  profile: DayProfile,
  catalog: Catalog,
): number {
  const levelGap = getLevelIndex(profile.level) - getLevelIndex(workout.level);
  const isTooGentle = workout.purpose === 'strength' && workout.isGentle && profile.stage === null;
  const audience = getWorkoutAudience(workout) ?? profile.pregnancyStatus;
  return (
    scoreTemplateMatch(workout, template) +
    scoreEquipmentUse(workout, profile) +
    levelGap ** 2 * SCORE_WEIGHTS.squaredLevelGap +
    getReplacedMoveShare(workout, profile, catalog) * SCORE_WEIGHTS.replacedMoveShare +
    (isTooGentle ? SCORE_WEIGHTS.gentleStrength : 0) +
    (audience === profile.pregnancyStatus ? 0 : SCORE_WEIGHTS.otherAudience)
  );
}

export function rankWorkouts(
  candidates: Workout[],
  template: SessionTemplate,
  profile: DayProfile,
  catalog: Catalog,
): Workout[] {
  return rankByScore(candidates, (workout) => scoreWorkout(workout, template, profile, catalog));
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
