import { formatSet, formatWeight } from '@/components/sets/setText';
import type { MoveProgression } from '@/domain/catalog/schema';
import type { Profile } from '@/domain/member/profile';
import { DIMENSIONS, type Units } from '@/domain/progress/measures';
import type { Gain } from '@/domain/progression/gain';
import { isWeightedLoadKind } from '@/domain/progression/load';
import { listOwnedWeightEquipment } from '@/domain/progression/ownedWeights';
import { toDisplayWeight } from '@/domain/sets/weight';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

type Measure = MoveProgression['measure'];

/** The i18next options that select a text's variant for the kind of move. */
export function getLoadContext(progression: MoveProgression | undefined): { context?: string } {
  if (progression?.loadKind === 'assistedStack') return { context: 'assisted' };
  if (progression?.loadKind === 'band') return { context: 'band' };
  if (isWeightedLoadKind(progression?.loadKind)) return { context: 'weighted' };
  return progression?.measure === 'seconds' ? { context: 'hold' } : {};
}

export function formatAmount(amount: number, measure: Measure): string {
  return formatSet({ amount, weightKg: null }, measure, 'metric');
}

export function describeGain(gain: Gain, measure: Measure, units: Units): string {
  switch (gain.kind) {
    case 'weight':
    case 'assistance':
      return t(`progression.gains.${gain.kind}`, { weight: formatWeight(gain.differenceKg, units) });
    case 'amount':
    case 'totalAmount':
      return t(`progression.gains.${gain.kind}`, { amount: formatAmount(gain.difference, measure) });
    case 'ladderStep':
      return t('progression.gains.ladderStep', { name: gain.previousMoveName });
  }
}

/** Empty if she has listed no weights. */
export function describeOwnedWeights(profile: Profile): string {
  const { ownedWeightsKg, units } = profile;
  const parts = listOwnedWeightEquipment(profile)
    .filter((equipment) => ownedWeightsKg[equipment].length > 0)
    .map((equipment) =>
      t('progression.owned.summary', {
        equipment: t(`terms.equipment.${equipment}`),
        weights: ownedWeightsKg[equipment].map((weightKg) => toDisplayWeight(weightKg, units)).join(', '),
        unit: DIMENSIONS.weightKg[units].symbol,
      }),
    );
  return joinDetails(...parts);
}
