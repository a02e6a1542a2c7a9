import { isGymOnly } from '../catalog/places';
import type { LoadKind } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import type { ProgressionContext } from './context';
import { getLoad, isWeightedLoadKind } from './load';
import { listOwnedWeightsKg } from './ownedWeights';
import { listGridWeightsKg, WEIGHT_GRIDS } from './weightSteps';
import type { Units } from '../progress/measures';
import { toDisplayWeight } from '../sets/weight';

export const DELOAD_RATIO = 0.1;

/** The weights that can be suggested for one move in one session. */
export interface WeightScale {
  loadKind: LoadKind;
  units: Units;
  /** By ascending load. Empty for a move without a weight. */
  weightsKg: number[];
  /** True if `weightsKg` are the weights that she owns. */
  isOwned: boolean;
}

/** True if she has listed her weights of `loadKind`, and does the workout at home. */
export function isLimitedToOwnedWeights(loadKind: LoadKind, context: ProgressionContext): boolean {
  const { ownedWeightsKg, places } = context.member.summary.profile;
  const workoutPlaces = context.catalog.workouts.find(context.workoutId)?.places ?? [];
  const isAtGym = isGymOnly(places) || isGymOnly(workoutPlaces);
  return !isAtGym && listOwnedWeightsKg(ownedWeightsKg, loadKind).length > 0;
}

export function createWeightScale(loadKind: LoadKind, context: ProgressionContext): WeightScale {
  const { units, ownedWeightsKg } = context.member.summary.profile;
  if (!isWeightedLoadKind(loadKind)) return { loadKind, units, weightsKg: [], isOwned: false };
  const isOwned = isLimitedToOwnedWeights(loadKind, context);
  const weightsKg = isOwned
    ? listOwnedWeightsKg(ownedWeightsKg, loadKind)
    : listGridWeightsKg(WEIGHT_GRIDS[loadKind][units], units);
  return {
    loadKind,
    units,
    isOwned,
    weightsKg: rankByScore(weightsKg, (weightKg) => -getLoad(weightKg, loadKind)),
  };
}

/** Positive if `weightKg` is harder than `otherKg`, and 0 if they are the same weight. */
export function compareLoads(
  { loadKind }: WeightScale,
  weightKg: number | null,
  otherKg: number | null,
): number {
  return getLoad(weightKg, loadKind) - getLoad(otherKg, loadKind);
}

/** `scale` without the weights that are harder than `maxKg`. */
export function capWeightScale(scale: WeightScale, maxKg: number | null): WeightScale {
  return {
    ...scale,
    weightsKg: scale.weightsKg.filter((weightKg) => compareLoads(scale, weightKg, maxKg) <= 0),
  };
}

/** Of two equally near weights, returns the first. */
export function findNearestWeight(weightsKg: number[], targetKg: number): number | undefined {
  return rankByScore(weightsKg, (weightKg) => -Math.abs(weightKg - targetKg))[0];
}

/** The first harder weight that is one standard increment away, or else the first harder weight. */
export function findNextWeight(scale: WeightScale, currentKg: number | null): number | undefined {
  const { loadKind, units } = scale;
  if (!isWeightedLoadKind(loadKind)) return undefined;
  const { smallStep, largeStep } = WEIGHT_GRIDS[loadKind][units];
  const harderWeightsKg = scale.weightsKg.filter((weightKg) => compareLoads(scale, weightKg, currentKg) > 0);
  const isStandardIncrement = (weightKg: number) => {
    const increment = toDisplayWeight(Math.abs(weightKg - (currentKg ?? 0)), units);
    return increment >= smallStep && increment <= largeStep;
  };
  return harderWeightsKg.find(isStandardIncrement) ?? harderWeightsKg[0];
}

/** The easier weight that is nearest to a deload of `DELOAD_RATIO`. */
export function findDeloadWeight(scale: WeightScale, currentKg: number | null): number | undefined {
  const easierWeightsKg = scale.weightsKg.filter((weightKg) => compareLoads(scale, weightKg, currentKg) < 0);
  const factor = scale.loadKind === 'assistedStack' ? 1 + DELOAD_RATIO : 1 - DELOAD_RATIO;
  return findNearestWeight(easierWeightsKg, (currentKg ?? 0) * factor);
}
