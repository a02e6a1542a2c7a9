import type { Move } from '../catalog/schema';
import { MAX_SET_WEIGHT_KG } from '../limits';
import { isWeightedLoadKind, type WeightedLoadKind } from './load';
import { listOwnedWeightsKg, mergeWeights } from './ownedWeights';
import type { Profile } from '../member/profile';
import type { Units } from '../progress/measures';
import { toDisplayWeight, toWeightKg } from '../sets/weight';

/** The weights that a gym has, in display values: `smallStep` apart below `largeStepFrom`, then `largeStep` apart. */
interface WeightGrid {
  lightest: number;
  smallStep: number;
  largeStep: number;
  largeStepFrom: number;
}

function createUniformGrid(lightest: number, step: number): WeightGrid {
  return { lightest, smallStep: step, largeStep: step, largeStepFrom: 0 };
}

const DUMBBELL_GRIDS = {
  metric: { lightest: 1, smallStep: 1, largeStep: 2, largeStepFrom: 10 },
  imperial: { lightest: 2.5, smallStep: 2.5, largeStep: 5, largeStepFrom: 20 },
};
const STACK_GRIDS = { metric: createUniformGrid(2.5, 2.5), imperial: createUniformGrid(5, 5) };

export const WEIGHT_GRIDS: Record<WeightedLoadKind, Record<Units, WeightGrid>> = {
  dumbbell: DUMBBELL_GRIDS,
  dumbbellPair: DUMBBELL_GRIDS,
  kettlebell: { metric: createUniformGrid(4, 2), imperial: createUniformGrid(10, 5) },
  barbell: { metric: createUniformGrid(10, 2.5), imperial: createUniformGrid(20, 5) },
  stack: STACK_GRIDS,
  assistedStack: STACK_GRIDS,
};

/** The weights of `grid` from its lightest to `MAX_SET_WEIGHT_KG`, ascending. */
export function listGridWeightsKg(grid: WeightGrid, units: Units): number[] {
  const weightsKg: number[] = [];
  let value = grid.lightest;
  while (toWeightKg(value, units) <= MAX_SET_WEIGHT_KG) {
    weightsKg.push(toWeightKg(value, units));
    value += value < grid.largeStepFrom ? grid.smallStep : grid.largeStep;
  }
  return weightsKg;
}

/** The adjacent weight among those of the move's grid and those that she owns. Returns `weightKg` at either end. */
export function stepWeight(weightKg: number, direction: 1 | -1, move: Move, profile: Profile): number {
  const { units, ownedWeightsKg } = profile;
  const moveLoadKind = move.progression?.loadKind;
  const loadKind = isWeightedLoadKind(moveLoadKind) ? moveLoadKind : 'dumbbell';
  const gridWeightsKg = listGridWeightsKg({ ...WEIGHT_GRIDS[loadKind][units], lightest: 0 }, units);
  const weightsKg = mergeWeights(listOwnedWeightsKg(ownedWeightsKg, loadKind), gridWeightsKg, units);
  const value = toDisplayWeight(weightKg, units);
  const adjacentKg =
    direction === 1
      ? weightsKg.find((otherKg) => toDisplayWeight(otherKg, units) > value)
      : weightsKg.findLast((otherKg) => toDisplayWeight(otherKg, units) < value);
  return adjacentKg ?? weightKg;
}
