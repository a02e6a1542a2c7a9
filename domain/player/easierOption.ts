import type { Catalog } from '../catalog/catalog';
import type { Exercise } from '../catalog/schema';

/** `exercise` with the name and pictures of its easier move, if that is another illustrated move. */
export function toEasierExercise(exercise: Exercise, catalog: Catalog): Exercise {
  const easierMoveId = catalog.moves.find(exercise.moveId)?.easierOption.moveId;
  const move = easierMoveId ? catalog.moves.find(easierMoveId) : undefined;
  return move
    ? { ...exercise, moveId: move.id, name: move.name, gifId: move.gifId, posterId: move.posterId }
    : exercise;
}
