import type { ProgressionContext } from './context';
import { decideProgression } from './decision';
import { isWeightedLoadKind } from './load';
import { findMoveHistory } from './moveHistory';
import type { Prescription, ProgressiveMove } from './types';
import {
  capWeightScale,
  compareLoads,
  createWeightScale,
  DELOAD_RATIO,
  findDeloadWeight,
  findNearestWeight,
  findNextWeight,
  type WeightScale,
} from './weightScale';
import type { MoveProgression } from '../catalog/schema';
import type { LoggedSet } from '../sets/types';

/** After a break, the amount is reduced instead if the next easier weight differs by more than this ratio. */
const MAX_BREAK_DELOAD_RATIO = 0.3;
/** An increment of more than this ratio is preceded by sets above the range. */
const MAX_INCREMENT_RATIO = 0.55;
/** How sets grow above the range while the weights that she owns allow no increment. */
const RANGE_EXTENSIONS = { reps: { step: 2, maxExtra: 8 }, seconds: { step: 5, maxExtra: 30 } };

interface RuleInput {
  last: LoggedSet;
  progression: MoveProgression;
  scale: WeightScale;
}

function isWithinRatio(weightKg: number, baseKg: number | null, maxRatio: number): boolean {
  return baseKg !== null && Math.abs(weightKg - baseKg) <= baseKg * maxRatio;
}

function getNextMultiple(amount: number, step: number): number {
  return (Math.floor(amount / step) + 1) * step;
}

/** A workout may plan more than the range of a move without a weight, as an advanced one does. */
function getFirstSet(plannedAmount: number, progression: MoveProgression, scale: WeightScale): LoggedSet {
  const { min, max, loadKind, startWeightKg = 0 } = progression;
  const amount = Math.max(min, isWeightedLoadKind(loadKind) ? Math.min(max, plannedAmount) : plannedAmount);
  return { amount, weightKg: findNearestWeight(scale.weightsKg, startWeightKg) ?? null };
}

/** The first session's set, but with no harder weight than her last. */
function getRestartSet(plannedAmount: number, { last, progression, scale }: RuleInput): LoggedSet {
  const firstSet = getFirstSet(plannedAmount, progression, capWeightScale(scale, last.weightKg));
  return { ...firstSet, weightKg: firstSet.weightKg ?? scale.weightsKg[0] ?? last.weightKg };
}

/** Undefined if her last weight is available in this session. */
function findOwnedSubstitute({ last, progression, scale }: RuleInput): Prescription | undefined {
  if (!scale.isOwned) return undefined;
  const weightKg = capWeightScale(scale, last.weightKg).weightsKg.at(-1) ?? scale.weightsKg[0];
  if (weightKg === undefined) return undefined;
  const difference = compareLoads(scale, weightKg, last.weightKg);
  if (difference === 0) return undefined;
  return {
    amount: difference < 0 ? progression.max : progression.min,
    weightKg,
    reason: 'nearestOwnedWeight',
  };
}

function prescribeDeloadAfterBreak({ last, progression, scale }: RuleInput): Prescription {
  const reason = 'deloadAfterBreak';
  const weightKg = findDeloadWeight(scale, last.weightKg);
  if (weightKg !== undefined && isWithinRatio(weightKg, last.weightKg, MAX_BREAK_DELOAD_RATIO))
    return { amount: Math.max(progression.min, last.amount), weightKg, reason };
  const reduction = Math.max(1, Math.round(last.amount * DELOAD_RATIO));
  return { amount: Math.max(1, last.amount - reduction), weightKg: last.weightKg, reason };
}

function prescribeDeloadBelowRange({ last, progression, scale }: RuleInput): Prescription {
  const weightKg = findDeloadWeight(scale, last.weightKg);
  if (weightKg !== undefined) return { amount: progression.min, weightKg, reason: 'deloadBelowRange' };
  const amount = Math.min(progression.min, getNextMultiple(last.amount, progression.step));
  return { amount, weightKg: last.weightKg, reason: 'minLoadReached' };
}

function prescribeAmountIncrease({ last, progression: { min, max, step } }: RuleInput): Prescription {
  const amount = Math.max(min, last.amount, Math.min(max, getNextMultiple(last.amount, step)));
  return { amount, weightKg: last.weightKg, reason: 'increaseAmount' };
}

function prescribeLoadIncrease({ last, progression, scale }: RuleInput): Prescription {
  const nextKg = findNextWeight(scale, last.weightKg);
  const { step, maxExtra } = RANGE_EXTENSIONS[progression.measure];
  const extendedMax = progression.max + maxExtra;
  const isNextWeightNear = nextKg !== undefined && isWithinRatio(nextKg, last.weightKg, MAX_INCREMENT_RATIO);
  if (scale.isOwned && !isNextWeightNear && last.amount < extendedMax) {
    return {
      amount: Math.min(extendedMax, last.amount + step),
      weightKg: last.weightKg,
      reason: nextKg === undefined ? 'increaseAmountAtHeaviestWeight' : 'increaseAmountBeforeLargeIncrement',
    };
  }
  if (nextKg === undefined) return { ...last, reason: 'maxLoadReached' };
  return { amount: progression.min, weightKg: nextKg, reason: 'increaseWeight' };
}

/** The amount and weight for her next session of `move`. `plannedAmount` applies to a first session and a restart. */
export function prescribeSet(
  move: ProgressiveMove,
  plannedAmount: number,
  context: ProgressionContext,
): Prescription {
  const { progression } = move;
  const { pregnancyStatus } = context.member.summary.profile;
  const fullScale = createWeightScale(progression.loadKind, context);
  const history = findMoveHistory(move, context);
  if (!history) return { ...getFirstSet(plannedAmount, progression, fullScale), reason: 'firstSession' };

  const last = { amount: history.last.amount, weightKg: history.last.weightKg };
  const decision = decideProgression(history, progression, pregnancyStatus);
  const isWeightCapped = pregnancyStatus === 'pregnant' || decision === 'holdAfterMaxEffort';
  const input = {
    last,
    progression,
    scale: isWeightCapped ? capWeightScale(fullScale, last.weightKg) : fullScale,
  };
  if (decision === 'restartAfterBirth' || decision === 'restartAfterBreak')
    return { ...getRestartSet(plannedAmount, input), reason: decision };

  const substitute = findOwnedSubstitute(input);
  if (substitute) return substitute;

  switch (decision) {
    case 'deloadAfterBreak':
      return prescribeDeloadAfterBreak(input);
    case 'deloadBelowRange':
      return prescribeDeloadBelowRange(input);
    case 'holdAfterMaxEffort':
    case 'holdInPregnancy':
      return { ...last, reason: decision };
    case 'increaseAmount':
      return prescribeAmountIncrease(input);
    case 'increaseLoad':
      return prescribeLoadIncrease(input);
  }
}
