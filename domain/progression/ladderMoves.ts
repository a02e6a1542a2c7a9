import { isProgressiveMove } from './load';
import type { ProgressiveMove } from './types';
import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';

/** Follows `link` from `move`, nearest first. Stops before a move would repeat. */
function listLinkedMoves(
  move: Move,
  link: 'easierMoveId' | 'harderMoveId',
  catalog: Catalog,
): ProgressiveMove[] {
  const findLinkedMove = ({ progression }: Move) => {
    const moveId = progression?.[link];
    return moveId === undefined ? undefined : catalog.moves.find(moveId);
  };
  const moves: ProgressiveMove[] = [];
  let linkedMove = findLinkedMove(move);
  while (isProgressiveMove(linkedMove) && !moves.includes(linkedMove)) {
    moves.push(linkedMove);
    linkedMove = findLinkedMove(linkedMove);
  }
  return moves;
}

/** The ladder steps below `move`, easiest first. */
export function listEasierSteps(move: Move, catalog: Catalog): ProgressiveMove[] {
  return listLinkedMoves(move, 'easierMoveId', catalog).reverse();
}

/** The ladder steps above `move`, easiest first. */
export function listHarderSteps(move: Move, catalog: Catalog): ProgressiveMove[] {
  return listLinkedMoves(move, 'harderMoveId', catalog);
}

export function isOnSameLadder(first: Move, second: Move, catalog: Catalog): boolean {
  return (
    listHarderSteps(first, catalog).some(({ id }) => id === second.id) ||
    listHarderSteps(second, catalog).some(({ id }) => id === first.id)
  );
}
