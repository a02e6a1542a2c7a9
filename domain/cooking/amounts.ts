import type { Pack } from '../catalog/ingredientSchema';
import type { Units } from '../progress/measures';

export const GRAMS_PER_UNIT = { g: 1, kg: 1_000, oz: 28.35, lb: 453.6 };
/** Spoons and the cup have the sizes that US nutrition labels use. */
export const ML_PER_UNIT = { ml: 1, l: 1_000, tsp: 5, tbsp: 15, cup: 240, flOz: 29.57, quart: 946.35 };

export type AmountUnit = keyof typeof GRAMS_PER_UNIT | keyof typeof ML_PER_UNIT | Pack['kind'] | 'inch';

export interface Amount {
  quantity: number;
  unit: AmountUnit;
  /** An addend in a smaller unit, as in "1 lb 4 oz". */
  remainder?: Amount;
}

const OUNCES_PER_POUND = 16;
const TSP_QUANTITIES = [1 / 8, 1 / 4, 1 / 2, 3 / 4, 1, 1.25, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 6];
const CUP_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];
/** A cup fraction with a larger relative error is refined with tablespoons. */
const MAX_CUP_ERROR = 0.08;
const MIN_CUP_ML = 3.75 * ML_PER_UNIT.tbsp;
export const MAX_SPOON_ML = 8 * ML_PER_UNIT.tbsp;

/** Rounds to the nearest positive multiple of `step`. */
export function roundToStep(value: number, step: number): number {
  return Math.max(1, Math.round(value / step)) * step;
}

function findNearestCandidate(candidates: number[], value: number): number {
  return candidates.reduce((nearest, candidate) =>
    Math.abs(candidate - value) < Math.abs(nearest - value) ? candidate : nearest,
  );
}

/** Uses kilograms or litres from 1,000. */
export function createMetricAmount(quantity: number, unit: 'g' | 'ml'): Amount {
  if (quantity < 1_000) return { quantity, unit };
  return { quantity: quantity / 1_000, unit: unit === 'g' ? 'kg' : 'l' };
}

function getMetricStep(quantity: number): number {
  if (quantity < 20) return 1;
  if (quantity < 500) return 5;
  return quantity < 1_000 ? 10 : 50;
}

export function measureSpoons(ml: number): Amount {
  const tablespoons = ml / ML_PER_UNIT.tbsp;
  if (tablespoons >= 2)
    return { quantity: roundToStep(tablespoons, tablespoons < 5 ? 0.5 : 1), unit: 'tbsp' };
  const teaspoons = findNearestCandidate(TSP_QUANTITIES, ml / ML_PER_UNIT.tsp);
  const fillsHalfTablespoons = teaspoons >= 3 && teaspoons % 1.5 === 0;
  return fillsHalfTablespoons
    ? { quantity: teaspoons / 3, unit: 'tbsp' }
    : { quantity: teaspoons, unit: 'tsp' };
}

function measureCups(ml: number): Amount {
  const cups = ml / ML_PER_UNIT.cup;
  const nearestCups = Math.floor(cups) + findNearestCandidate(CUP_FRACTIONS, cups % 1);
  if (Math.abs(nearestCups - cups) <= cups * MAX_CUP_ERROR) return { quantity: nearestCups, unit: 'cup' };
  if (ml < MAX_SPOON_ML) return measureSpoons(ml);
  const quantity = Math.floor(cups * 4) / 4;
  const tablespoons = roundToStep((ml - quantity * ML_PER_UNIT.cup) / ML_PER_UNIT.tbsp, 1);
  return { quantity, unit: 'cup', remainder: { quantity: tablespoons, unit: 'tbsp' } };
}

/** Measures in a jug or in cups, or in spoons if `ml` is too small for those. */
export function measureVolume(ml: number, units: Units): Amount {
  if (units === 'imperial') return ml < MIN_CUP_ML ? measureSpoons(ml) : measureCups(ml);
  if (ml <= 2 * ML_PER_UNIT.tbsp) return measureSpoons(ml);
  return createMetricAmount(roundToStep(ml, getMetricStep(ml)), 'ml');
}

/** Measures a volume that the recipe states in spoons. */
export function measureSpoonedVolume(ml: number, units: Units): Amount {
  return units === 'metric' && ml <= MAX_SPOON_ML ? measureSpoons(ml) : measureVolume(ml, units);
}

export function measureWeight(grams: number, units: Units): Amount {
  if (units === 'metric') return createMetricAmount(roundToStep(grams, getMetricStep(grams)), 'g');
  const exactOunces = grams / GRAMS_PER_UNIT.oz;
  if (exactOunces < 6)
    return { quantity: roundToStep(exactOunces, exactOunces < 2 ? 0.25 : 0.5), unit: 'oz' };
  const ounces = Math.round(exactOunces);
  if (ounces < OUNCES_PER_POUND) return { quantity: ounces, unit: 'oz' };
  const pounds: Amount = { quantity: Math.floor(ounces / OUNCES_PER_POUND), unit: 'lb' };
  const remainder: Amount = { quantity: ounces % OUNCES_PER_POUND, unit: 'oz' };
  return remainder.quantity > 0 ? { ...pounds, remainder } : pounds;
}
