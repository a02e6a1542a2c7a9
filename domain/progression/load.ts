import type { ProgressiveMove } from './types';
import type { Move } from '../catalog/schema';
import type { LoadKind } from '../catalog/vocabulary';
import type { LoggedSet } from '../sets/types';

const LOAD_STEPS_PER_KG = 20;
/** The smallest difference in load, 0.05 kg, scores more than the largest amount of a set. */
const SCORE_PER_KG = 100_000;

export type WeightedLoadKind = Exclude<LoadKind, 'bodyweight' | 'band'>;

export function isProgressiveMove(move: Move | undefined): move is ProgressiveMove {
  return move?.progression !== undefined;
}

export function isWeightedLoadKind(loadKind: LoadKind | undefined): loadKind is WeightedLoadKind {
  return loadKind !== undefined && loadKind !== 'bodyweight' && loadKind !== 'band';
}

/**
 * A weight as a number that is higher for a harder set, so an assisting weight is negative. It is rounded, so that
 * a weight keeps its load when she changes her units.
 */
export function getLoad(weightKg: number | null, loadKind: LoadKind | undefined): number {
  const roundedKg = Math.round((weightKg ?? 0) * LOAD_STEPS_PER_KG) / LOAD_STEPS_PER_KG;
  return loadKind === 'assistedStack' ? -roundedKg : roundedKg;
}

/** Orders the sets of one move by load, then by amount. */
export function getSetScore({ amount, weightKg }: LoggedSet, move: Move): number {
  return Math.round(getLoad(weightKg, move.progression?.loadKind) * SCORE_PER_KG) + amount;
}

/** `sets` must not be empty. */
export function getBestSet<Entry extends LoggedSet>(sets: Entry[], move: Move): Entry {
  return sets.reduce((best, set) => (getSetScore(set, move) > getSetScore(best, move) ? set : best));
}
