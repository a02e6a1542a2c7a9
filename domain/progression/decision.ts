import { getLoad } from './load';
import { RESTART_AFTER_DAYS, type MoveHistory } from './moveHistory';
import type { MoveProgression } from '../catalog/schema';
import type { PregnancyStatus } from '../catalog/vocabulary';

const MAX_BREAK_DAYS = 14;
const MAX_EFFORT = 5;

export type ProgressionDecision =
  | 'restartAfterBirth'
  | 'restartAfterBreak'
  | 'deloadAfterBreak'
  | 'deloadBelowRange'
  | 'holdAfterMaxEffort'
  | 'holdInPregnancy'
  | 'increaseAmount'
  | 'increaseLoad';

/** A deload resets the count, so the session before it is not counted a second time. */
function isTwiceBelowRange({ last, previous }: MoveHistory, { min, loadKind }: MoveProgression): boolean {
  if (!previous) return false;
  const hasDeloaded = getLoad(last.weightKg, loadKind) < getLoad(previous.weightKg, loadKind);
  return !hasDeloaded && last.lowestAmount < min && previous.lowestAmount < min;
}

/** The first rule that matches `history`, in order of precedence. */
export function decideProgression(
  history: MoveHistory,
  progression: MoveProgression,
  pregnancyStatus: PregnancyStatus,
): ProgressionDecision {
  // A member who has left her postnatal plan is not reminded of the birth.
  if (history.hasGivenBirthSince)
    return pregnancyStatus === 'postnatal' ? 'restartAfterBirth' : 'restartAfterBreak';
  if (history.daysSinceLast >= RESTART_AFTER_DAYS) return 'restartAfterBreak';
  if (isTwiceBelowRange(history, progression)) return 'deloadBelowRange';
  if (history.longestBreakDays > MAX_BREAK_DAYS) return 'deloadAfterBreak';
  if (history.lastEffort === MAX_EFFORT) return 'holdAfterMaxEffort';
  if (history.last.lowestAmount < progression.max || history.hasSkippedSets) return 'increaseAmount';
  return pregnancyStatus === 'pregnant' ? 'holdInPregnancy' : 'increaseLoad';
}
