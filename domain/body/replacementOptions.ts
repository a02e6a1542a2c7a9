import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import type { DayProfile } from '../schedule/types';
import type { MemberExercise } from './memberExercises';
import { isMoveAllowed, isMoveSuitable } from './moveSuitability';
import { listSimilarMoves } from './similarMoves';

/** Each option's pictures are downloaded with the workout. */
const MAX_ALTERNATIVES = 3;

/**
 * The moves that the player offers in place of `exercise`, one of the workout's `exercises`: its default move if
 * she has replaced that, then the most similar suitable moves that its section does not use.
 */
export function listReplacementOptions(
  exercise: MemberExercise,
  exercises: MemberExercise[],
  profile: DayProfile,
  catalog: Catalog,
): Move[] {
  const defaultMove = catalog.moves.find(exercise.defaultMoveId);
  if (!defaultMove) return [];
  const sectionMoveIds = new Set(
    exercises.filter(({ section }) => section === exercise.section).map(({ moveId }) => moveId),
  );
  const alternatives = listSimilarMoves(defaultMove, catalog)
    .filter((move) => !sectionMoveIds.has(move.id) && isMoveSuitable(move, profile))
    .slice(0, MAX_ALTERNATIVES);
  const canRevert = exercise.moveId !== defaultMove.id && isMoveAllowed(defaultMove, profile);
  return canRevert ? [defaultMove, ...alternatives] : alternatives;
}
