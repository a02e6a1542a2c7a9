import { hasWeights, isGymOnly } from '../catalog/places';
import type { Workout } from '../catalog/schema';
import { BODY_AREAS, EQUIPMENT, LEVELS, PLACES, WORKOUT_STYLES, type Place } from '../catalog/vocabulary';
import { rankByScore } from '../collections';

export const WORKOUT_FILTER_OPTIONS = {
  style: WORKOUT_STYLES,
  duration: ['upTo10', 'upTo20', 'upTo30', 'over30'],
  level: LEVELS,
  bodyArea: BODY_AREAS,
  equipment: ['none', ...EQUIPMENT],
  place: PLACES,
} as const;

export type WorkoutFilterName = keyof typeof WORKOUT_FILTER_OPTIONS;

/** A filter's name and one of its options, such as `level.beginner`. */
export type WorkoutFilter = {
  [Name in WorkoutFilterName]: `${Name}.${(typeof WORKOUT_FILTER_OPTIONS)[Name][number]}`;
}[WorkoutFilterName];

export const WORKOUT_FILTER_NAMES = Object.keys(WORKOUT_FILTER_OPTIONS) as WorkoutFilterName[];

export function listFilterOptions(name: WorkoutFilterName): WorkoutFilter[] {
  return WORKOUT_FILTER_OPTIONS[name].map((option) => `${name}.${option}` as WorkoutFilter);
}

function getDurationFilter(minutes: number): WorkoutFilter {
  if (minutes <= 10) return 'duration.upTo10';
  if (minutes <= 20) return 'duration.upTo20';
  return minutes <= 30 ? 'duration.upTo30' : 'duration.over30';
}

/** Any workout can be done at a gym, but the library lists it there only if it uses weights or machines. */
export function listLibraryPlaces({ places, equipment }: Workout): Place[] {
  return hasWeights(equipment) || isGymOnly(places) ? places : places.filter((place) => place !== 'gym');
}

function listMatchingFilters(workout: Workout): WorkoutFilter[] {
  const equipment = workout.equipment.length > 0 ? workout.equipment : (['none'] as const);
  return [
    `style.${workout.style}`,
    `level.${workout.level}`,
    getDurationFilter(workout.minutes),
    ...workout.bodyAreas.map((area) => `bodyArea.${area}` as const),
    ...equipment.map((item) => `equipment.${item}` as const),
    ...listLibraryPlaces(workout).map((place) => `place.${place}` as const),
  ];
}

/** Options of one filter combine with OR, and different filters with AND. The gym filter lists gym-only workouts first. */
export function filterWorkouts(workouts: Workout[], filters: WorkoutFilter[]): Workout[] {
  const groups = WORKOUT_FILTER_NAMES.map((name) =>
    filters.filter((filter) => filter.startsWith(`${name}.`)),
  ).filter((group) => group.length > 0);
  const matches = workouts.filter((workout) =>
    groups.every((group) => listMatchingFilters(workout).some((filter) => group.includes(filter))),
  );
  return filters.includes('place.gym')
    ? rankByScore(matches, ({ places }) => Number(isGymOnly(places)))
    : matches;
}
