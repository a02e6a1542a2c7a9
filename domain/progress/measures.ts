export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const MEASURES = ['weightKg', 'waistCm', 'hipsCm'] as const;
export type Measure = (typeof MEASURES)[number];

const WEIGHT = {
  name: 'weight',
  min: 30,
  max: 250,
  metric: { symbol: 'kg', factor: 1, pattern: /^(kgs?|kilos?|kilograms?)$/ },
  imperial: { symbol: 'lb', factor: 0.45359237, pattern: /^(lbs?|pounds?)$/ },
};

const LENGTH = {
  name: 'length',
  min: 30,
  max: 200,
  metric: { symbol: 'cm', factor: 1, pattern: /^(cms?|centimet(re|er)s?)$/ },
  imperial: { symbol: 'in', factor: 2.54, pattern: /^(ins?|inch(es)?|"|”|′′)$/ },
};

/** Bounds are in the stored metric unit, and `factor` converts to it. */
export const DIMENSIONS = { weightKg: WEIGHT, waistCm: LENGTH, hipsCm: LENGTH };

export function toDisplayValue(
  storedValue: number,
  measure: Measure,
  units: Units,
  decimalCount = 1,
): number {
  return Number((storedValue / DIMENSIONS[measure][units].factor).toFixed(decimalCount));
}
