import { z } from 'zod/v3';

import { MAX_QUANTITY_LENGTH, parseQuantity } from '../input/numbers';
import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_ENTRY } from '../limits';
import { createParagraphSchema, createRawTextSchema, dateKeySchema, idSchema } from '../validation';
import { DIMENSIONS, MEASURES, UNITS, type Measure, type Units } from './measures';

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

/** Reads a typed value into the stored unit. A unit that she typed overrides `defaultUnits`. */
function createTypedValueSchema(measure: Measure, defaultUnits: Units) {
  const dimension = DIMENSIONS[measure];
  return createRawTextSchema(MAX_QUANTITY_LENGTH, `${dimension.name}Invalid`)
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const quantity = parseQuantity(text);
      const units = quantity?.unit
        ? UNITS.find((option) => dimension[option].pattern.test(quantity.unit))
        : defaultUnits;
      if (quantity && units) return Number((quantity.value * dimension[units].factor).toFixed(4));
      context.addIssue({ code: 'custom', message: `${dimension.name}Invalid`, fatal: true });
      return z.NEVER;
    })
    .pipe(createStoredValueSchema(measure));
}

export function createProgressFormSchema(units: Units) {
  return z.object({
    date: dateKeySchema,
    weightKg: createTypedValueSchema('weightKg', units),
    waistCm: createTypedValueSchema('waistCm', units),
    hipsCm: createTypedValueSchema('hipsCm', units),
    note: noteSchema,
  });
}
