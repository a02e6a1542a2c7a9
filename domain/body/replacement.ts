import { applyWorkoutPlace } from './equipmentAccess';
import { isMoveWithinLimits } from './limits';
import { isMoveSuitable } from './moveSuitability';
import { isNoHarderThan, listSimilarMoves } from './similarMoves';
import type { Catalog } from '../catalog/catalog';
import type { Move, Workout } from '../catalog/schema';
import type { DayProfile } from '../schedule/types';

/** With more of its moves replaced, a workout would not match its title, so another is planned. */
const MAX_REPLACED_RATIO = 0.5;

export function listWorkoutMoves(workout: Workout, catalog: Catalog): Move[] {
  return workout.moveIds.flatMap((moveId) => catalog.moves.find(moveId) ?? []);
}

/**
 * Maps the id of each move that her limits exclude from `workout` to its replacement, if it has one. A replacement
 * is never a move that the workout already uses, so the number of distinct moves is preserved.
 */
export function getLimitReplacements(
  workout: Workout,
  profile: DayProfile,
  catalog: Catalog,
): Map<string, Move> {
  const replacements = new Map<string, Move>();
  const workoutProfile = applyWorkoutPlace(profile, workout);
  const usedMoveIds = new Set(workout.moveIds);
  for (const move of listExcludedMoves(workout, profile, catalog)) {
    const replacement = listSimilarMoves(move, catalog).find(
      (candidate) =>
        !usedMoveIds.has(candidate.id) &&
        isNoHarderThan(candidate, move) &&
        isMoveSuitable(candidate, workoutProfile),
    );
    if (!replacement) continue;
    replacements.set(move.id, replacement);
    usedMoveIds.add(replacement.id);
  }
  return replacements;
}

function listExcludedMoves(workout: Workout, { limits }: DayProfile, catalog: Catalog): Move[] {
  // Returning early leaves the catalogue's `moves` section unloaded.
  if (limits.length === 0) return [];
  return listWorkoutMoves(workout, catalog).filter((move) => !isMoveWithinLimits(move, limits));
}

/** True if every set of `workout` is within her limits after replacements. A video's moves cannot be replaced. */
export function canAdaptWorkout(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  if (profile.limits.length === 0) return true;
  const areMovesKnown = workout.moveIds.length > 0;
  const excludedCount = listExcludedMoves(workout, profile, catalog).length;
  const maxReplacedCount = workout.format === 'gif' ? workout.moveIds.length * MAX_REPLACED_RATIO : 0;
  return (
    areMovesKnown &&
    excludedCount <= maxReplacedCount &&
    getLimitReplacements(workout, profile, catalog).size === excludedCount
  );
}
