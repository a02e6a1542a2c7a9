export type SuggestionReason = { kind: 'firstTime' } | { kind: 'repeat' };

export interface SetSuggestion {
  amount: number;
  weightKg: number | null;
  reason: SuggestionReason;
  /** The previous ladder step, if this is her first session on the suggested move's. */
  previousMoveId?: string;
}

/** The figures of one year's set logs that badges are computed from. */
export interface StrengthDigest {
  sessionCount: number;
}
