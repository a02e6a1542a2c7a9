import type { Catalog } from '../catalog/catalog';
import type { Exercise } from '../catalog/schema';
import type { DateKey } from '../dates';
import { isProgressiveMove } from './load';
import { prescribeSet } from './prescribeSet';
import type { LadderChange, SetSuggestion } from './types';
import type { Member } from '../member/types';

interface SuggestionQuery {
  /** From `listMemberExercises`, or the easier option of such an exercise. */
  exercise: Exercise & { ladderChange?: LadderChange };
  date: DateKey;
}

/** Her first set of `exercise` on `date`. The amount of a timed set is always `exercise.seconds`. */
export function suggestSet(
  member: Member,
  { exercise, date }: SuggestionQuery,
  catalog: Catalog,
): SetSuggestion {
  const { workoutId, reps, seconds, ladderChange } = exercise;
  const plannedAmount = reps ?? seconds ?? 1;
  const move = catalog.moves.find(exercise.moveId);
  if (!isProgressiveMove(move)) return { amount: plannedAmount, weightKg: null, reason: null };

  const { progression } = move;
  const { amount, weightKg, reason } = prescribeSet(move, plannedAmount, {
    member,
    catalog,
    workoutId,
    date,
  });
  if (ladderChange?.toMoveId === move.id) {
    return {
      amount: seconds ?? progression.min,
      weightKg,
      reason: { kind: ladderChange.reason, progression },
      previousMoveId: ladderChange.fromMoveId,
    };
  }
  const isPrescribed = progression.measure === 'reps' ? reps !== undefined : seconds === amount;
  return isPrescribed
    ? { amount, weightKg, reason: { kind: reason, progression } }
    : { amount: plannedAmount, weightKg, reason: null };
}
