import { z } from 'zod/v3';

import { createMeasureTextSchema } from '../input/measureText';
import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_ENTRY } from '../limits';
import { createParagraphSchema, dateKeySchema, idSchema } from '../validation';
import { BODY_PRECISION, DIMENSIONS, MEASURES, type Measure, type Units } from './measures';

export function createMeasureValueSchema(measure: Measure) {
  const { name, min, max } = DIMENSIONS[measure];
  // Comparing at two decimals lets a bound that is shown in lb or in convert back to itself.
  return z
    .number({ message: `${name}Invalid` })
    .refine((value) => Number(value.toFixed(2)) >= min && Number(value.toFixed(2)) <= max, `${name}Range`);
}

const noteSchema = createParagraphSchema(MAX_NOTE_LENGTH, 'noteLength');

export const progressEntrySchema = z
  .object({
    id: idSchema.max(64),
    date: dateKeySchema,
    weightKg: createMeasureValueSchema('weightKg').nullable(),
    waistCm: createMeasureValueSchema('waistCm').nullable(),
    hipsCm: createMeasureValueSchema('hipsCm').nullable(),
    photoIds: idSchema.array().max(MAX_PHOTOS_PER_ENTRY),
    note: noteSchema,
  })
  .strict();

export type ProgressEntry = z.infer<typeof progressEntrySchema>;

/** True if she has typed no measure and no note. */
export function isBlankEntryForm(texts: Partial<Record<Measure | 'note', string>>): boolean {
  return [...MEASURES, 'note' as const].every((field) => !texts[field]?.trim());
}

/** Parses a typed weight or length into its stored unit, or null if the text is empty. The caller checks its range. */
export function createBodyMeasureTextSchema(measure: Measure, units: Units, presetValues: (number | null)[]) {
  return createMeasureTextSchema({
    measure,
    units,
    precision: BODY_PRECISION,
    presetValues,
    errorKeys: { invalid: `${DIMENSIONS[measure].name}Invalid`, precision: 'measurePrecision' },
  });
}

export function createProgressFormSchema(units: Units, editedEntry?: ProgressEntry) {
  const createFieldSchema = (measure: Measure) =>
    createBodyMeasureTextSchema(measure, units, [editedEntry?.[measure] ?? null]).pipe(
      createMeasureValueSchema(measure).nullable(),
    );

  return z.object({
    date: dateKeySchema,
    weightKg: createFieldSchema('weightKg'),
    waistCm: createFieldSchema('waistCm'),
    hipsCm: createFieldSchema('hipsCm'),
    note: noteSchema,
  });
}
