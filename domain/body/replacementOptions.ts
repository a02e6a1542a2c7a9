import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { listUnique, rankByScore } from '../collections';
import { applyWorkoutPlace } from './equipmentAccess';
import type { MemberExercise } from './memberExercises';
import { isMoveAllowed, isMoveSuitable } from './moveSuitability';
import { listSimilarMoves } from './similarMoves';
import type { DayProfile } from '../schedule/types';

/** Each option's pictures are downloaded with the workout. */
const MAX_ALTERNATIVES = 3;
/** Keeps a section from becoming one move repeated. */
const MAX_USES_IN_SECTION = 2;

/** The number of distinct default moves for which `exercises` use `move`. */
function countMoveUses(move: Move, exercises: MemberExercise[]): number {
  return listUnique(
    exercises.filter(({ moveId }) => moveId === move.id).map(({ defaultMoveId }) => defaultMoveId),
  ).length;
}

/**
 * The moves that the player offers in place of `exercise`, one of the workout's `exercises`: its default move if
 * she has replaced that, then the most similar suitable moves. Those that its section uses come last.
 */
export function listReplacementOptions(
  exercise: MemberExercise,
  exercises: MemberExercise[],
  profile: DayProfile,
  catalog: Catalog,
): Move[] {
  const defaultMove = catalog.moves.find(exercise.defaultMoveId);
  const workout = catalog.workouts.find(exercise.workoutId);
  if (!defaultMove || !workout) return [];
  const workoutProfile = applyWorkoutPlace(profile, workout);
  const sectionExercises = exercises.filter(({ section }) => section === exercise.section);
  const candidates = listSimilarMoves(defaultMove, catalog).filter(
    (move) =>
      move.id !== exercise.moveId &&
      isMoveSuitable(move, workoutProfile) &&
      countMoveUses(move, sectionExercises) < MAX_USES_IN_SECTION,
  );
  const alternatives = rankByScore(candidates, (move) => -countMoveUses(move, sectionExercises)).slice(
    0,
    MAX_ALTERNATIVES,
  );
  const canRevert = exercise.moveId !== defaultMove.id && isMoveAllowed(defaultMove, profile);
  return canRevert ? [defaultMove, ...alternatives] : alternatives;
}
