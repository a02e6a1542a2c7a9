import { applyWorkoutPlace } from './equipmentAccess';
import type { MemberExercise } from './memberExercises';
import { isMoveAllowed, isMoveSuitable } from './moveSuitability';
import { listSimilarMoves } from './similarMoves';
import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { GYM_EQUIPMENT } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import type { DayProfile } from '../schedule/types';

const MAX_ALTERNATIVES = 3;

const RANKING_WEIGHTS = { notInWorkout: 4, samePattern: 2, hasEquipment: 1 };

/** The main piece of gym equipment that `move` occupies. Undefined if it needs none. */
export function findStation({ equipment }: Move): (typeof GYM_EQUIPMENT)[number] | undefined {
  return GYM_EQUIPMENT.find((item) => equipment.includes(item));
}

/** The moves that she can do while the station of `exercise` is taken. Loaded moves of its pattern come first. */
export function listStationAlternatives(
  exercise: MemberExercise,
  exercises: MemberExercise[],
  profile: DayProfile,
  catalog: Catalog,
): Move[] {
  const move = catalog.moves.find(exercise.moveId);
  const defaultMove = catalog.moves.find(exercise.defaultMoveId);
  const station = move && findStation(move);
  const workout = catalog.workouts.find(exercise.workoutId);
  if (!station || !defaultMove || !workout) return [];

  const workoutProfile = applyWorkoutPlace(profile, workout);
  const candidates = [
    ...(isMoveAllowed(defaultMove, profile) ? [defaultMove] : []),
    ...listSimilarMoves(defaultMove, catalog).filter((candidate) =>
      isMoveSuitable(candidate, workoutProfile),
    ),
  ].filter(({ equipment }) => !equipment.includes(station));
  return rankByScore(
    candidates,
    (candidate) =>
      RANKING_WEIGHTS.notInWorkout * Number(exercises.every(({ moveId }) => moveId !== candidate.id)) +
      RANKING_WEIGHTS.samePattern * Number(candidate.pattern === defaultMove.pattern) +
      RANKING_WEIGHTS.hasEquipment * Number(candidate.equipment.length > 0),
  ).slice(0, MAX_ALTERNATIVES);
}
