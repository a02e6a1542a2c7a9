import { z } from 'zod/v3';

import type { LoadKind, SetMeasure } from '../catalog/vocabulary';
import { DIMENSIONS, UNITS, type Units } from '../progress/measures';
import { AMOUNT_SCHEMAS, setWeightSchema } from '../sets/schema';
import type { LoggedSet } from '../sets/types';
import { toDisplayWeight, toWeightKg } from '../sets/weight';
import { createRawTextSchema } from '../validation';
import { MAX_QUANTITY_LENGTH, parseQuantity } from './numbers';

const AMOUNT_UNIT_PATTERNS: Record<SetMeasure, RegExp> = {
  reps: /^(x|reps?)?$/,
  seconds: /^(s|secs?|seconds?)?$/,
};

const HANDHELD_LOAD_KINDS: readonly LoadKind[] = ['dumbbell', 'dumbbellPair', 'kettlebell'];
/** Rejects a missing decimal point, as in 125 for 12.5. */
export const MAX_HANDHELD_WEIGHT_KG = 70;

export interface SetFormOptions {
  initialSet: LoggedSet;
  measure: SetMeasure;
  loadKind: LoadKind | undefined;
  units: Units;
}

/** NaN unless `text` is one number, with no unit or that of `measure`. */
function parseAmount(text: string, measure: SetMeasure): number {
  const quantity = parseQuantity(text);
  return quantity && AMOUNT_UNIT_PATTERNS[measure].test(quantity.unit) ? quantity.value : NaN;
}

/** NaN unless `text` is one weight. A unit that she typed overrides `defaultUnits`. */
export function parseWeightKg(text: string, defaultUnits: Units): number {
  const quantity = parseQuantity(text);
  const units = quantity?.unit
    ? UNITS.find((option) => DIMENSIONS.weightKg[option].pattern.test(quantity.unit))
    : defaultUnits;
  return quantity && units ? toWeightKg(quantity.value, units) : NaN;
}

export function getSetFormTexts(
  { amount, weightKg }: LoggedSet,
  units: Units,
): Record<keyof LoggedSet, string> {
  return {
    amount: String(amount),
    weightKg: weightKg === null ? '' : String(toDisplayWeight(weightKg, units)),
  };
}

function createWeightSchema({ initialSet, loadKind, units }: SetFormOptions) {
  const initialText = getSetFormTexts(initialSet, units).weightKg;
  const isHandheld = loadKind !== undefined && HANDHELD_LOAD_KINDS.includes(loadKind);
  const rangeSchema = isHandheld
    ? z.number({ message: 'setWeightInvalid' }).max(MAX_HANDHELD_WEIGHT_KG, 'handheldWeightRange')
    : setWeightSchema;
  // Unchanged text keeps the stored weight, which can have been entered in her other units.
  return createRawTextSchema(MAX_QUANTITY_LENGTH, 'setWeightInvalid')
    .transform((text) => (text === initialText ? initialSet.weightKg : parseWeightKg(text, units)))
    .pipe(rangeSchema.nullable());
}

export function createSetFormSchema(options: SetFormOptions) {
  const { measure } = options;
  const amountSchema = createRawTextSchema(MAX_QUANTITY_LENGTH, `${measure}Invalid`)
    .transform((text) => parseAmount(text, measure))
    .pipe(AMOUNT_SCHEMAS[measure]);
  return z.object({ amount: amountSchema, weightKg: createWeightSchema(options) });
}
