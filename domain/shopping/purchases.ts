import type { Product } from './products';
import {
  createMetricAmount,
  GRAMS_PER_UNIT,
  MAX_SPOON_ML,
  measureSpoons,
  ML_PER_UNIT,
  type Amount,
} from '../cooking/amounts';
import type { Units } from '../progress/measures';

/** A shortage of up to this share of one pack does not justify another pack. */
const PACK_TOLERANCE = 0.1;
const FLOAT_TOLERANCE = 1e-6;

export function isQuantitySufficient(product: Product, quantity: number, requiredQuantity: number): boolean {
  return quantity > 0 && requiredQuantity - quantity <= (product.pack ? PACK_TOLERANCE : FLOAT_TOLERANCE);
}

function roundUpToStep(value: number, step: number): number {
  return Math.max(1, Math.ceil((value - FLOAT_TOLERANCE) / step)) * step;
}

export interface Purchase {
  amount: Amount;
  /** What `amount` provides, in the product's base unit. */
  quantity: number;
}

function getMetricPurchaseStep(value: number): number {
  if (value <= 250) return 10;
  return value <= 1_000 ? 50 : 100;
}

function roundUpToMetricPurchase({ measure, gramsPerMl }: Product, grams: number): Purchase {
  const unitGrams = measure === 'volume' ? gramsPerMl : 1;
  const value = roundUpToStep(grams / unitGrams, getMetricPurchaseStep(grams / unitGrams));
  return {
    amount: createMetricAmount(value, measure === 'volume' ? 'ml' : 'g'),
    quantity: value * unitGrams,
  };
}

function roundUpToUnit(grams: number, unit: Amount['unit'], unitGrams: number, step: number): Purchase {
  const value = roundUpToStep(grams / unitGrams, step);
  return { amount: { quantity: value, unit }, quantity: Math.max(grams, value * unitGrams) };
}

function roundUpToImperialPurchase({ measure, gramsPerMl }: Product, grams: number): Purchase {
  if (measure === 'weight') {
    return grams <= GRAMS_PER_UNIT.lb - GRAMS_PER_UNIT.oz
      ? roundUpToUnit(grams, 'oz', GRAMS_PER_UNIT.oz, 1)
      : roundUpToUnit(grams, 'lb', GRAMS_PER_UNIT.lb, 0.25);
  }
  return grams / gramsPerMl <= ML_PER_UNIT.quart - ML_PER_UNIT.flOz
    ? roundUpToUnit(grams, 'flOz', ML_PER_UNIT.flOz * gramsPerMl, 1)
    : roundUpToUnit(grams, 'quart', ML_PER_UNIT.quart * gramsPerMl, 0.25);
}

/** Rounds `quantity`, in the product's base unit, up to an amount that she can buy. */
export function roundUpToPurchase(product: Product, quantity: number, units: Units): Purchase {
  if (product.pack) {
    const packCount = Math.max(1, Math.ceil(quantity - PACK_TOLERANCE + FLOAT_TOLERANCE));
    return { amount: { quantity: packCount, unit: product.pack.kind }, quantity: packCount };
  }
  const ml = quantity / product.gramsPerMl;
  if (product.isSpooned && ml <= MAX_SPOON_ML) return { amount: measureSpoons(ml), quantity };
  return units === 'metric'
    ? roundUpToMetricPurchase(product, quantity)
    : roundUpToImperialPurchase(product, quantity);
}
