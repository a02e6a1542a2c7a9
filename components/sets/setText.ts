import type { Move } from '@/domain/catalog/schema';
import type { SetMeasure } from '@/domain/catalog/vocabulary';
import { listUnique } from '@/domain/collections';
import { DIMENSIONS, type Units } from '@/domain/progress/measures';
import type { LoggedSet, MoveSets } from '@/domain/sets/types';
import { toDisplayWeight } from '@/domain/sets/weight';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function formatWeight(weightKg: number, units: Units): string {
  return t('sets.weight', {
    value: toDisplayWeight(weightKg, units),
    unit: DIMENSIONS.weightKg[units].symbol,
  });
}

/** Her unit, with what the weight of `move` refers to, as in `kg each`. */
export function describeWeightUnit({ progression }: Move, units: Units): string {
  return t('sets.weightUnit', { unit: DIMENSIONS.weightKg[units].symbol, context: progression?.loadKind });
}

/** Formats the `amounts` of sets that share one weight. */
function formatAmounts(
  amounts: number[],
  weightKg: number | null,
  measure: SetMeasure,
  units: Units,
): string {
  const list = amounts.join(', ');
  return weightKg === null
    ? t(`sets.unweighted.${measure}`, { list, count: Math.max(...amounts) })
    : t(`sets.weighted.${measure}`, { list, weight: formatWeight(weightKg, units) });
}

/** Formats as `10 × 12.5 kg`, `12 reps` or `30 s`. */
export function formatSet({ amount, weightKg }: LoggedSet, measure: SetMeasure, units: Units): string {
  return formatAmounts([amount], weightKg, measure, units);
}

/** Groups the sets by weight, as in `10, 10 × 12 kg · 8 × 14 kg`. */
export function formatSets({ measure, sets }: Pick<MoveSets, 'measure' | 'sets'>, units: Units): string {
  const groups = listUnique(sets.map((set) => set.weightKg)).map((weightKg) => {
    const amounts = sets.filter((set) => set.weightKg === weightKg).map((set) => set.amount);
    return formatAmounts(amounts, weightKg, measure, units);
  });
  return joinDetails(...groups);
}
