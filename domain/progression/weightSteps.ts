import type { Move } from '../catalog/schema';
import { MAX_SET_WEIGHT_KG } from '../limits';
import type { Profile } from '../member/profile';
import { toDisplayWeight, toWeightKg } from '../sets/weight';

/** The next weight in `direction`, or `weightKg` at either end of the range. */
export function stepWeight(weightKg: number, direction: 1 | -1, _move: Move, { units }: Profile): number {
  const nextKg = toWeightKg(Math.round(toDisplayWeight(weightKg, units)) + direction, units);
  return nextKg >= 0 && nextKg <= MAX_SET_WEIGHT_KG ? nextKg : weightKg;
}
