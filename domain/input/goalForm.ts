import { z } from 'zod/v3';

import type { Catalog } from '../catalog/catalog';
import type { GoalDraft } from '../goal/draft';
import { workoutCountSchema, type GoalKind, type GoalSettings, type GoalSubject } from '../goal/schema';
import { BODY_PRECISION, type Units } from '../progress/measures';
import { createBodyMeasureTextSchema, createMeasureValueSchema } from '../progress/schema';
import { LOAD_PRECISION } from '../sets/weight';
import { createRawTextSchema, dateKeySchema } from '../validation';
import { createHeightTextSchema, getHeightText } from './heightText';
import { getMeasureText } from './measureText';
import { MAX_QUANTITY_LENGTH, parseQuantity } from './numbers';
import { createLoadTextSchema, getLoadRangeSchema } from './setForm';

const WORKOUT_UNIT_PATTERN = /^(x|times|workouts?|sessions?)?$/;

export interface GoalFormTexts {
  currentValue: string;
  targetValue: string;
  targetDate: string;
  /** Read for a weight goal only. */
  heightCm?: string;
}

/** NaN unless `text` is one number, with no unit or one that means workouts. */
function parseWorkoutCount(text: string): number {
  const quantity = parseQuantity(text);
  return quantity && WORKOUT_UNIT_PATTERN.test(quantity.unit) ? quantity.value : NaN;
}

const workoutCountTextSchema = createRawTextSchema(MAX_QUANTITY_LENGTH, 'workoutCountInvalid')
  .transform(parseWorkoutCount)
  .pipe(workoutCountSchema);

/** The text that a field shows for a stored `value`. */
export function getGoalValueText(value: number | null, kind: GoalKind, units: Units): string {
  if (kind === 'workouts') return String(value ?? '');
  return kind === 'lift'
    ? getMeasureText(value, { measure: 'weightKg', units, precision: LOAD_PRECISION })
    : getMeasureText(value, { measure: kind, units, precision: BODY_PRECISION });
}

export function getGoalFormTexts(draft: GoalDraft, kind: GoalKind, units: Units): GoalFormTexts {
  return {
    currentValue: getGoalValueText(draft.currentValue, kind, units),
    targetValue: getGoalValueText(draft.targetValue, kind, units),
    targetDate: draft.targetDate,
    heightCm: getHeightText(draft.heightCm, units),
  };
}

function createFieldsSchema(valueSchema: z.ZodType<number, z.ZodTypeDef, string>) {
  return z.object({ currentValue: valueSchema, targetValue: valueSchema, targetDate: dateKeySchema });
}

/** Parses each field. `findGoalViolation` checks them against each other. */
export function createGoalFormSchema(
  subject: GoalSubject,
  draft: GoalDraft,
  units: Units,
  catalog: Catalog,
): z.ZodType<GoalSettings, z.ZodTypeDef, GoalFormTexts> {
  const presetValues = [draft.currentValue, draft.targetValue];
  if (subject.kind === 'lift') {
    const rangeSchema = getLoadRangeSchema(catalog.moves.find(subject.moveId)?.progression?.loadKind);
    const loadSchema = createLoadTextSchema(units, presetValues).pipe(rangeSchema);
    return createFieldsSchema(loadSchema).transform((fields) => ({ ...fields, ...subject }));
  }

  const { kind } = subject;
  if (kind === 'workouts')
    return createFieldsSchema(workoutCountTextSchema).transform((fields) => ({ ...fields, kind }));

  const fieldsSchema = createFieldsSchema(
    createBodyMeasureTextSchema(kind, units, presetValues).pipe(createMeasureValueSchema(kind)),
  );
  if (kind !== 'weightKg') return fieldsSchema.transform((fields) => ({ ...fields, kind }));
  return fieldsSchema
    .extend({ heightCm: createHeightTextSchema(units, draft.heightCm) })
    .transform((fields) => ({ ...fields, kind }));
}
