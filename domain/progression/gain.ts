import { getLoad } from './load';
import type { Move } from '../catalog/schema';
import type { LoggedSet } from '../sets/types';

export type Gain =
  | { kind: 'weight' | 'assistance'; differenceKg: number }
  | { kind: 'amount' | 'totalAmount'; difference: number }
  | { kind: 'ladderStep'; previousMoveName: string };

/** How `set` exceeds `earlierSet`: in its load, or in its amount at the same load. */
export function findSetGain(set: LoggedSet, earlierSet: LoggedSet, move: Move): Gain | undefined {
  const loadKind = move.progression?.loadKind;
  const loadDifference = getLoad(set.weightKg, loadKind) - getLoad(earlierSet.weightKg, loadKind);
  if (loadDifference > 0) {
    const differenceKg = Math.abs((set.weightKg ?? 0) - (earlierSet.weightKg ?? 0));
    return { kind: loadKind === 'assistedStack' ? 'assistance' : 'weight', differenceKg };
  }
  const difference = set.amount - earlierSet.amount;
  return loadDifference === 0 && difference > 0 ? { kind: 'amount', difference } : undefined;
}
