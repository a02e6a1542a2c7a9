import { formatWeight } from '@/components/sets/setText';
import type { Units } from '@/domain/progress/measures';
import type { SetSuggestion } from '@/domain/progression/types';
import { t } from '@/locales';

import { formatAmount, getLoadContext } from './progressionText';

/** The reason for `suggestion` in one line. Null if it is the workout's own amount. */
export function describeSuggestion({ reason, weightKg }: SetSuggestion, units: Units): string | null {
  if (!reason) return null;
  const { min, max, measure } = reason.progression;
  return t(`progression.reasons.${reason.kind}`, {
    ...getLoadContext(reason.progression),
    min: formatAmount(min, measure),
    max: formatAmount(max, measure),
    weight: formatWeight(weightKg ?? 0, units),
  });
}
