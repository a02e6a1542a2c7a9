import { DIMENSIONS, type Units } from '../progress/measures';

/** A twentieth of a unit is fine enough for a 1.25 kg plate, and far coarser than the stored precision. */
const DISPLAY_STEPS_PER_UNIT = 20;
const GRAMS_PER_KG = 1_000;

function roundToDisplayStep(value: number): number {
  return Math.round(value * DISPLAY_STEPS_PER_UNIT) / DISPLAY_STEPS_PER_UNIT;
}

export function toDisplayWeight(weightKg: number, units: Units): number {
  return roundToDisplayStep(weightKg / DIMENSIONS.weightKg[units].factor);
}

/** Rounds to the gram, from which `toDisplayWeight` recovers `displayValue` exactly. */
export function toWeightKg(displayValue: number, units: Units): number {
  const weightKg = roundToDisplayStep(displayValue) * DIMENSIONS.weightKg[units].factor;
  return Math.round(weightKg * GRAMS_PER_KG) / GRAMS_PER_KG;
}
