import { z } from 'zod/v3';

import { createMeasureTextSchema } from '../input/measureText';
import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_ENTRY } from '../limits';
import { createParagraphSchema, dateKeySchema, idSchema } from '../validation';
import { BODY_PRECISION, DIMENSIONS, MEASURES, type Measure, type Units } from './measures';

function createStoredValueSchema(measure: Measure) {
  const { name, min, max } = DIMENSIONS[measure];
  // Comparing at two decimals lets a bound that is shown in lb or in convert back to itself.
  return z
    .number()
    .refine((value) => Number(value.toFixed(2)) >= min && Number(value.toFixed(2)) <= max, `${name}Range`)
    .nullable();
}

const noteSchema = createParagraphSchema(MAX_NOTE_LENGTH, 'noteLength');

export const progressEntrySchema = z
  .object({
    id: idSchema.max(64),
    date: dateKeySchema,
    weightKg: createStoredValueSchema('weightKg'),
    waistCm: createStoredValueSchema('waistCm'),
    hipsCm: createStoredValueSchema('hipsCm'),
    photoIds: idSchema.array().max(MAX_PHOTOS_PER_ENTRY),
    note: noteSchema,
  })
  .strict();

export type ProgressEntry = z.infer<typeof progressEntrySchema>;

/** True if she has typed no measure and no note. */
export function isBlankEntryForm(texts: Partial<Record<Measure | 'note', string>>): boolean {
  return [...MEASURES, 'note' as const].every((field) => !texts[field]?.trim());
}

export function createProgressFormSchema(units: Units, editedEntry?: ProgressEntry) {
  const createFieldSchema = (measure: Measure) =>
    createMeasureTextSchema({
      measure,
      units,
      precision: BODY_PRECISION,
      presetValues: [editedEntry?.[measure] ?? null],
      errorKeys: { invalid: `${DIMENSIONS[measure].name}Invalid`, precision: 'measurePrecision' },
    }).pipe(createStoredValueSchema(measure));

  return z.object({
    date: dateKeySchema,
    weightKg: createFieldSchema('weightKg'),
    waistCm: createFieldSchema('waistCm'),
    hipsCm: createFieldSchema('hipsCm'),
    note: noteSchema,
  });
}
