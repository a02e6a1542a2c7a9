import type { Move } from '../catalog/schema';
import { findById, upsertById } from '../collections';
import type { SetSuggestion } from '../progression/types';
import { addSet, isSameMove, type MeasuredMove } from '../sets/moveSets';
import type { LoggedSet, MoveSession, MoveSets } from '../sets/types';

/** A set that the player logs. */
export interface PlannedSet extends MeasuredMove {
  /** Shared by both sides of a one-sided set. It changes when the set's move is replaced. */
  id: string;
  move: Move;
  /** Its position among the workout's `count` sets of its move, from 1. */
  number: number;
  count: number;
  /** True for the right side of a one-sided set, which is logged after its left side. */
  hasSecondSide: boolean;
  suggestion: SetSuggestion;
  lastSession: MoveSession | undefined;
}

/** The values of the planned set with this `id`, once she has changed or completed it. */
export interface SetEntry extends MeasuredMove, LoggedSet {
  id: string;
  isCompleted: boolean;
}

/** The values of `set`'s own entry, or else those of its move's latest entry, or else the suggested ones. */
export function getSetValues(entries: SetEntry[], set: PlannedSet): LoggedSet {
  const ownEntry = findById(entries, set.id);
  if (ownEntry) return { amount: ownEntry.amount, weightKg: ownEntry.weightKg };
  const { amount, weightKg } = entries.findLast((entry) => isSameMove(entry, set)) ?? set.suggestion;
  // A hold that she ended early does not shorten the next one.
  return { amount: set.measure === 'seconds' ? set.suggestion.amount : amount, weightKg };
}

export function isSetCompleted(entries: SetEntry[], set: PlannedSet): boolean {
  return findById(entries, set.id)?.isCompleted ?? false;
}

export function updateSetEntry(
  entries: SetEntry[],
  set: PlannedSet,
  changes: Partial<Pick<SetEntry, 'amount' | 'weightKg' | 'isCompleted'>>,
): SetEntry[] {
  const { id, moveId, measure } = set;
  const isCompleted = isSetCompleted(entries, set);
  return upsertById(entries, { id, moveId, measure, isCompleted, ...getSetValues(entries, set), ...changes });
}

/** The completed sets, grouped by move. */
export function listCompletedMoves(entries: SetEntry[]): MoveSets[] {
  return entries
    .filter((entry) => entry.isCompleted)
    .reduce<MoveSets[]>((moves, entry) => addSet(moves, entry, entry), []);
}

export function countCompletedSets(entries: SetEntry[]): number {
  return entries.filter((entry) => entry.isCompleted).length;
}
