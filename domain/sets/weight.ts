import { toDisplayValue, toStoredValue, type Precision, type Units } from '../progress/measures';

/** Tenths as on a 17.6 lb kettlebell, and quarters as on a 1.25 kg plate. A load is stored to the gram. */
export const LOAD_PRECISION: Precision = { decimalCount: 1, fractionStep: 1 / 4, storedDecimalCount: 3 };

export function toDisplayWeight(weightKg: number, units: Units): number {
  return toDisplayValue(weightKg, 'weightKg', units, LOAD_PRECISION);
}

export function toWeightKg(displayValue: number, units: Units): number {
  return toStoredValue(displayValue, 'weightKg', units, LOAD_PRECISION);
}
