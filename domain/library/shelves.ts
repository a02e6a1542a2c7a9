import { hasRequiredEquipment } from '../body/equipmentAccess';
import { getLimitReplacements, listWorkoutMoves } from '../body/replacement';
import type { Catalog } from '../catalog/catalog';
import { isWithinLevel } from '../catalog/levels';
import { isGymOnly } from '../catalog/places';
import type { Move, Workout } from '../catalog/schema';
import type { LoadTag } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import { SHORT_WORKOUT_MINUTES } from '../schedule/alternatives';
import { PURPOSE_BY_GOAL, rankGoals } from '../schedule/goals';
import { isWalk } from '../schedule/sessionWorkout';
import { getWorkoutAudience, hasSharedPlace, isWorkoutAllowed } from '../schedule/suitability';
import type { DayProfile, SessionTemplate } from '../schedule/types';
import { rankWorkouts } from '../schedule/workoutChoice';

export const SHELF_IDS = [
  'forYou',
  'tenMinutes',
  'quiet',
  'deskBreak',
  'hotelRoom',
  'periodDays',
  'strongAtFifty',
] as const;
export type ShelfId = (typeof SHELF_IDS)[number];

export interface Shelf {
  id: ShelfId;
  workouts: Workout[];
}

/** The number of a shelf's workouts that a phone shows without scrolling. */
export const LEADING_WORKOUT_COUNT = 3;
const MAX_PERIOD_DAY_MINUTES = 20;

interface Candidate {
  workout: Workout;
  /** After the replacements for her limits. */
  moves: Move[];
}

/** False if `moves` is empty, which means that they are unknown. */
function avoidsLoadTags(moves: Move[], tags: LoadTag[]): boolean {
  return moves.length > 0 && !moves.some(({ loadTags }) => loadTags.some((tag) => tags.includes(tag)));
}

function isStrengthOrCardio({ purpose }: Workout): boolean {
  return purpose === 'strength' || purpose === 'cardio';
}

/** A stage takes precedence over her goals. */
function servesGoal({ purpose }: Workout, { goals, stage }: DayProfile): boolean {
  const needsStrength = goals.includes('loseWeight') && purpose === 'strength';
  return stage !== null || needsStrength || goals.some((goal) => PURPOSE_BY_GOAL[goal] === purpose);
}

const SHELF_PREDICATES: Record<ShelfId, (candidate: Candidate, profile: DayProfile) => boolean> = {
  forYou: ({ workout }, profile) =>
    workout.minutes <= profile.minutesPerDay &&
    hasSharedPlace(workout, profile) &&
    servesGoal(workout, profile),
  tenMinutes: ({ workout }) => workout.minutes <= SHORT_WORKOUT_MINUTES,
  quiet: ({ workout, moves }) =>
    workout.purpose !== 'cardio' && !isGymOnly(workout.places) && avoidsLoadTags(moves, ['impact']),
  deskBreak: ({ workout, moves }) =>
    workout.minutes <= SHORT_WORKOUT_MINUTES &&
    workout.isGentle &&
    !isWalk(workout) &&
    !moves.some(({ isOnFloor }) => isOnFloor),
  hotelRoom: ({ workout, moves }) =>
    isStrengthOrCardio(workout) &&
    !isWalk(workout) &&
    workout.places.includes('travel') &&
    workout.equipment.length === 0 &&
    avoidsLoadTags(moves, ['impact']),
  periodDays: ({ workout, moves }, { stage }) =>
    stage === null &&
    (!isStrengthOrCardio(workout) || isWalk(workout)) &&
    workout.level === 'beginner' &&
    workout.minutes <= MAX_PERIOD_DAY_MINUTES &&
    avoidsLoadTags(moves, ['abdominalPressure']),
  strongAtFifty: ({ workout, moves }, { stage }) =>
    stage === null &&
    workout.mainLiftIds.length > 0 &&
    avoidsLoadTags(moves, ['impact', 'spinalFlexion', 'spinalRotation']),
};

function isEligibleForShelves(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  return (
    !workout.isMasterClass &&
    [null, profile.pregnancyStatus].includes(getWorkoutAudience(workout)) &&
    isWithinLevel(workout, profile) &&
    hasRequiredEquipment(workout, profile) &&
    isWorkoutAllowed(workout, profile, catalog)
  );
}

/** The eligible workouts, by how well they match her lead goal, minutes, level and equipment. */
function rankCandidates(profile: DayProfile, catalog: Catalog): Candidate[] {
  const [leadGoal = 'buildMuscle'] = rankGoals(profile.goals);
  const template: SessionTemplate = {
    purpose: PURPOSE_BY_GOAL[leadGoal],
    styles: ['pregnancy', 'postnatal'],
    bodyArea: 'fullBody',
    minutes: profile.minutesPerDay,
  };
  const eligible = catalog.workouts
    .list()
    .filter((workout) => isEligibleForShelves(workout, profile, catalog));
  return rankWorkouts(eligible, template, profile, catalog).map((workout) => {
    const replacements = getLimitReplacements(workout, profile, catalog);
    return {
      workout,
      moves: listWorkoutMoves(workout, catalog).map((move) => replacements.get(move.id) ?? move),
    };
  });
}

/** Orders `workouts` round-robin by style: the first of each style, then the second of each, and so on. */
function interleaveStyles(workouts: Workout[]): Workout[] {
  return rankByScore(
    workouts,
    (workout) => -workouts.filter(({ style }) => style === workout.style).indexOf(workout),
  );
}

/** The shelves that have a workout for her. A workout that leads one shelf comes last on those after it. */
export function listShelves(profile: DayProfile, catalog: Catalog): Shelf[] {
  const candidates = rankCandidates(profile, catalog);
  const shelves: Shelf[] = [];
  for (const id of SHELF_IDS) {
    const leadingWorkouts = shelves.flatMap(({ workouts }) => workouts.slice(0, LEADING_WORKOUT_COUNT));
    const matches = candidates.filter((candidate) => SHELF_PREDICATES[id](candidate, profile));
    const interleaved = interleaveStyles(matches.map(({ workout }) => workout));
    const workouts = rankByScore(interleaved, (workout) => Number(!leadingWorkouts.includes(workout)));
    if (workouts.length > 0) shelves.push({ id, workouts });
  }
  return shelves;
}
