import type { Move, MoveProgression } from '../catalog/schema';
import type { LoggedSet } from '../sets/types';

export type ProgressiveMove = Move & { progression: MoveProgression };

export type SuggestionReason =
  | 'firstSession'
  | 'restartAfterBirth'
  | 'restartAfterBreak'
  | 'deloadAfterBreak'
  | 'deloadBelowRange'
  /** She is below the range, and there is no lighter weight. */
  | 'minLoadReached'
  | 'holdAfterMaxEffort'
  | 'holdInPregnancy'
  | 'nearestOwnedWeight'
  | 'increaseAmount'
  | 'increaseAmountAtHeaviestWeight'
  | 'increaseAmountBeforeLargeIncrement'
  | 'increaseWeight'
  /** She is at the top of the range, and there is no heavier weight. */
  | 'maxLoadReached'
  | 'harderStep'
  | 'easierStep';

export interface Prescription extends LoggedSet {
  reason: SuggestionReason;
}

/** The values that are prefilled for a move's first set. */
export interface SetSuggestion extends LoggedSet {
  /** Null if the amount is the workout's own. */
  reason: { kind: SuggestionReason; progression: MoveProgression } | null;
  /** The ladder step that she did last time, if this move is another. */
  previousMoveId?: string;
}

export interface LadderChange {
  reason: 'harderStep' | 'easierStep';
  fromMoveId: string;
  toMoveId: string;
}

/** The figures of one year's set logs that badges are computed from. */
export interface StrengthDigest {
  setCount: number;
  /** How often a move's best set beat that of its previous session in the same year. */
  improvementCount: number;
  /** By move key, the scores of the best sets of its first and last sessions, for comparison with other years. */
  boundaryScores: Record<string, [first: number, last: number]>;
}
