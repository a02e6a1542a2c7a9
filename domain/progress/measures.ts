export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const MEASURES = ['weightKg', 'waistCm', 'hipsCm'] as const;
export type Measure = (typeof MEASURES)[number];

const WEIGHT = {
  name: 'weight',
  min: 30,
  max: 250,
  metric: { symbol: 'kg', factor: 1, pattern: /^(kgs?|kilos?|kilogram(me)?s?)$/ },
  imperial: { symbol: 'lb', factor: 0.45359237, pattern: /^(lbs?|pounds?|#)$/ },
};

const LENGTH = {
  name: 'length',
  min: 30,
  max: 200,
  metric: { symbol: 'cm', factor: 1, pattern: /^(cms?|centimet(re|er)s?)$/ },
  imperial: { symbol: 'in', factor: 2.54, pattern: /^(ins?|inch(es)?|["“”]|['‘’′]{2})$/ },
};

/** Bounds are in the stored metric unit, and `factor` converts to it. */
export const DIMENSIONS = { weightKg: WEIGHT, waistCm: LENGTH, hipsCm: LENGTH };

/** A typed or displayed value has up to `decimalCount` decimals, or is a multiple of `fractionStep`. */
export interface Precision {
  decimalCount: number;
  fractionStep: number;
  /** Enough decimals of the metric unit to recover every such value, in either system of units. */
  storedDecimalCount: number;
}

/** Hundredths as on bathroom scales, and eighths as on a tape measure. */
export const BODY_PRECISION: Precision = { decimalCount: 2, fractionStep: 1 / 8, storedDecimalCount: 4 };

/** Rounds a tie up. The inner rounding removes the floating-point error that would otherwise decide a tie. */
function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Math.round(value * scale * 1e6) / 1e6) / scale;
}

export function toStoredValue(
  displayValue: number,
  measure: Measure,
  units: Units,
  precision = BODY_PRECISION,
): number {
  return roundToDecimals(displayValue * DIMENSIONS[measure][units].factor, precision.storedDecimalCount);
}

export function toDisplayValue(
  storedValue: number,
  measure: Measure,
  units: Units,
  { decimalCount, fractionStep, storedDecimalCount } = BODY_PRECISION,
): number {
  const { factor } = DIMENSIONS[measure][units];
  const value = storedValue / factor;
  const nearestFraction = Math.round(value / fractionStep) * fractionStep;
  const isFraction = Math.abs(nearestFraction * factor - storedValue) <= 10 ** -storedDecimalCount;
  return isFraction ? nearestFraction : roundToDecimals(value, decimalCount);
}
