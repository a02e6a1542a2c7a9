import { fromEpochDay } from '@/domain/dates';
import { DIMENSIONS, MEASURES, toDisplayValue, type Measure, type Units } from '@/domain/progress/measures';
import type { ProgressEntry } from '@/domain/progress/schema';
import { getSmoothedValue, type TrendPoint } from '@/domain/trend';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

export function formatMeasure(storedValue: number, measure: Measure, units: Units): string {
  return `${toDisplayValue(storedValue, measure, units)} ${DIMENSIONS[measure][units].symbol}`;
}

/** The size of `storedChange` in her unit, to a tenth. */
export function getDisplayChange(storedChange: number, measure: Measure, units: Units): number {
  return Number(toDisplayValue(Math.abs(storedChange), measure, units).toFixed(1));
}

export function formatMeasureChange(storedChange: number, measure: Measure, units: Units): string {
  return `${getDisplayChange(storedChange, measure, units)} ${DIMENSIONS[measure][units].symbol}`;
}

/** The change in the smoothed trend of `readings`. Undefined for fewer than two. */
export function describeTrendChange(
  readings: TrendPoint[],
  measure: Measure,
  units: Units,
): string | undefined {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first === last) return undefined;
  const change = getSmoothedValue(readings, last.epochDay) - getSmoothedValue(readings, first.epochDay);
  const values = {
    amount: formatMeasureChange(change, measure, units),
    date: formatDate(fromEpochDay(first.epochDay), 'withYear'),
  };
  if (getDisplayChange(change, measure, units) === 0) return t('progress.trend.steady', values);
  return t(change > 0 ? 'progress.trend.up' : 'progress.trend.down', values);
}

export function describeMeasures(entry: ProgressEntry, units: Units): string {
  const parts = MEASURES.map((measure) => {
    const value = entry[measure];
    return value !== null && `${t(`progress.measures.${measure}`)} ${formatMeasure(value, measure, units)}`;
  });
  return joinDetails(...parts);
}
