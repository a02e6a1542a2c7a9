import type { ProgressionContext } from './context';
import { listEasierSteps, listHarderSteps } from './ladderMoves';
import { isProgressiveMove, isWeightedLoadKind } from './load';
import { findMoveHistory, isSelfPacedSession, listPastSessions } from './moveHistory';
import { prescribeSet } from './prescribeSet';
import type { LadderChange, ProgressiveMove, SuggestionReason } from './types';
import { isLadderStepSuitable } from '../body/moveSuitability';
import type { DayProfile } from '../schedule/types';

export interface LadderStep {
  move: ProgressiveMove;
  /** Set if the progression rules move her to this step in this session. */
  change?: LadderChange;
}

function getPrescriptionReason(move: ProgressiveMove, context: ProgressionContext): SuggestionReason {
  return prescribeSet(move, move.progression.min, context).reason;
}

/** Evaluated on the date of her last session, since she stops doing a move once a harder one replaces it. */
function hasReachedMaxLoad(move: ProgressiveMove, context: ProgressionContext): boolean {
  const date = findMoveHistory(move, context)?.last.date;
  return date !== undefined && getPrescriptionReason(move, { ...context, date }) === 'maxLoadReached';
}

/** Easiest first. A weighted move leads to harder moves only once she has no heavier weight for it. */
function listLadder(move: ProgressiveMove, context: ProgressionContext): ProgressiveMove[] {
  if (isWeightedLoadKind(move.progression.loadKind) && !hasReachedMaxLoad(move, context)) return [move];
  return [...listEasierSteps(move, context.catalog), move, ...listHarderSteps(move, context.catalog)];
}

/** The hardest step that she did in her latest session on `ladder`. A circuit has no ladders, so it is left out. */
function findCurrentStep(
  ladder: ProgressiveMove[],
  context: ProgressionContext,
): ProgressiveMove | undefined {
  const startInstants = ladder.map(
    (move) =>
      listPastSessions(move, context).findLast((session) => isSelfPacedSession(session, context.catalog))
        ?.startedAt,
  );
  const latestInstant = Math.max(...startInstants.filter((instant) => instant !== undefined));
  return ladder[startInstants.lastIndexOf(latestInstant)];
}

/** Undefined if the workout's own move applies. */
function findNextStep(
  plannedMove: ProgressiveMove,
  isAvailable: (move: ProgressiveMove) => boolean,
  context: ProgressionContext,
): LadderStep | undefined {
  const ladder = listLadder(plannedMove, context);
  const current = findCurrentStep(ladder, context);
  if (!current) return undefined;
  const currentIndex = ladder.indexOf(current);
  const reason = getPrescriptionReason(current, context);
  const isRestart = reason === 'restartAfterBirth' || reason === 'restartAfterBreak';
  if (isRestart && currentIndex >= ladder.indexOf(plannedMove)) return undefined;

  const easier = ladder.slice(0, currentIndex).findLast(isAvailable);
  const harder = ladder.slice(currentIndex + 1).find(isAvailable);
  const createChange = (move: ProgressiveMove, changeReason: LadderChange['reason']) => ({
    move,
    change: { reason: changeReason, fromMoveId: current.id, toMoveId: move.id },
  });
  if (!isAvailable(current)) return easier && { move: easier };
  if (reason === 'maxLoadReached' && harder) return createChange(harder, 'harderStep');
  if (reason === 'minLoadReached' && easier) return createChange(easier, 'easierStep');
  return { move: current };
}

/**
 * Maps each of a workout's main `moveIds` to her step of its ladder, if that is another move or new to her.
 * Of several steps of one ladder only the hardest changes, and never to a move that the workout already has.
 */
export function getLadderSteps(
  moveIds: string[],
  profile: DayProfile,
  context: ProgressionContext,
): Map<string, LadderStep> {
  const steps = new Map<string, LadderStep>();
  for (const move of moveIds.map((moveId) => context.catalog.moves.find(moveId)).filter(isProgressiveMove)) {
    if (listHarderSteps(move, context.catalog).some(({ id }) => moveIds.includes(id))) continue;
    const isAvailable = (other: ProgressiveMove) =>
      (other === move || !moveIds.includes(other.id)) && isLadderStepSuitable(other, profile);
    const step = findNextStep(move, isAvailable, context);
    if (step && (step.move !== move || step.change)) steps.set(move.id, step);
  }
  return steps;
}
