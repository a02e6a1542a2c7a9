import { sumBy } from '../collections';
import type { LoggedSet, MoveSets } from './types';

export type MeasuredMove = Pick<MoveSets, 'moveId' | 'measure'>;

/** Unique within a set log. A workout can have both counted and timed sets of one move. */
export function getMoveKey({ moveId, measure }: MeasuredMove): string {
  return `${moveId}/${measure}`;
}

export function isSameMove(first: MeasuredMove, second: MeasuredMove): boolean {
  return getMoveKey(first) === getMoveKey(second);
}

export function countSets(moves: MoveSets[]): number {
  return sumBy(moves, ({ sets }) => sets.length);
}

function listSets(moves: MoveSets[], move: MeasuredMove): LoggedSet[] {
  return moves.find((other) => isSameMove(other, move))?.sets ?? [];
}

/** Appends `move` if `moves` lacks it, and drops it if `sets` is empty. */
function replaceSets(moves: MoveSets[], move: MeasuredMove, sets: LoggedSet[]): MoveSets[] {
  const replacement = { moveId: move.moveId, measure: move.measure, sets };
  const replaced = moves.some((other) => isSameMove(other, move))
    ? moves.map((other) => (isSameMove(other, move) ? replacement : other))
    : [...moves, replacement];
  return replaced.filter((moveSets) => moveSets.sets.length > 0);
}

export function addSet(moves: MoveSets[], move: MeasuredMove, { amount, weightKg }: LoggedSet): MoveSets[] {
  return replaceSets(moves, move, [...listSets(moves, move), { amount, weightKg }]);
}

export function updateSet(
  moves: MoveSets[],
  move: MeasuredMove,
  setIndex: number,
  set: LoggedSet,
): MoveSets[] {
  const sets = listSets(moves, move).map((other, index) => (index === setIndex ? set : other));
  return replaceSets(moves, move, sets);
}

export function removeSet(moves: MoveSets[], move: MeasuredMove, setIndex: number): MoveSets[] {
  const sets = listSets(moves, move).filter((_, index) => index !== setIndex);
  return replaceSets(moves, move, sets);
}

/** Appends the sets of each move in `later` to those of the same move in `earlier`. */
export function concatMoveSets(earlier: MoveSets[], later: MoveSets[]): MoveSets[] {
  return later.reduce(
    (merged, move) => replaceSets(merged, move, [...listSets(merged, move), ...move.sets]),
    earlier,
  );
}
