import { z } from 'zod/v3';

import type { LoadKind, SetMeasure } from '../catalog/vocabulary';
import type { Units } from '../progress/measures';
import { AMOUNT_SCHEMAS, setWeightSchema } from '../sets/schema';
import type { LoggedSet } from '../sets/types';
import { LOAD_PRECISION } from '../sets/weight';
import { createRawTextSchema } from '../validation';
import { createMeasureTextSchema, getMeasureText } from './measureText';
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
  /** The weights that she owns, which the stepper can fill in. */
  ownedWeightsKg: number[];
}

/** NaN unless `text` is one number, with no unit or that of `measure`. */
function parseAmount(text: string, measure: SetMeasure): number {
  const quantity = parseQuantity(text);
  return quantity && AMOUNT_UNIT_PATTERNS[measure].test(quantity.unit) ? quantity.value : NaN;
}

/** Parses a typed load into kg, or null if the text is empty. The caller checks its range. */
export function createLoadTextSchema(units: Units, presetWeightsKg: (number | null)[] = []) {
  return createMeasureTextSchema({
    measure: 'weightKg',
    units,
    precision: LOAD_PRECISION,
    presetValues: presetWeightsKg,
    errorKeys: { invalid: 'setWeightInvalid', precision: 'setWeightPrecision' },
  });
}

export function getSetFormTexts(
  { amount, weightKg }: LoggedSet,
  units: Units,
): Record<keyof LoggedSet, string> {
  return {
    amount: String(amount),
    weightKg: getMeasureText(weightKg, { measure: 'weightKg', units, precision: LOAD_PRECISION }),
  };
}

export function getLoadRangeSchema(loadKind: LoadKind | undefined) {
  const isHandheld = loadKind !== undefined && HANDHELD_LOAD_KINDS.includes(loadKind);
  return isHandheld
    ? z.number({ message: 'setWeightInvalid' }).max(MAX_HANDHELD_WEIGHT_KG, 'handheldWeightRange')
    : setWeightSchema;
}

function createWeightSchema({ initialSet, loadKind, units, ownedWeightsKg }: SetFormOptions) {
  const rangeSchema = getLoadRangeSchema(loadKind);
  const isUnweighted = initialSet.weightKg === null;
  return createLoadTextSchema(units, [initialSet.weightKg, ...ownedWeightsKg]).pipe(
    isUnweighted ? rangeSchema.nullable() : rangeSchema,
  );
}

export function createSetFormSchema(options: SetFormOptions) {
  const { measure } = options;
  const amountSchema = createRawTextSchema(MAX_QUANTITY_LENGTH, `${measure}Invalid`)
    .transform((text) => parseAmount(text, measure))
    .pipe(AMOUNT_SCHEMAS[measure]);
  return z.object({ amount: amountSchema, weightKg: createWeightSchema(options) });
}
