import { DIMENSIONS, MEASURES, toDisplayValue, type Units } from '@/domain/progress/measures';
import type { ProgressEntry } from '@/domain/progress/schema';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeMeasures(entry: ProgressEntry, units: Units): string {
  const parts = MEASURES.map((measure) => {
    const value = entry[measure];
    return (
      value !== null &&
      `${t(`progress.measures.${measure}`)} ${toDisplayValue(value, measure, units)} ${DIMENSIONS[measure][units].symbol}`
    );
  });
  return joinDetails(...parts);
}
