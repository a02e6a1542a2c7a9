import { z } from 'zod/v3';

import { MAX_TITLE_LENGTH } from './limits';
import { clearInvisibleText, countCharacters, normalizeLine, removeLoneSurrogates } from './text';

// A schema's custom messages are keys of the `validation` translations, so that a form and the server
// share one schema.

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,127}$/);

export const dateKeySchema = z.string().date();

/** `HH:mm` on the 24-hour clock. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'timeInvalid');

/** Epoch milliseconds. */
export const instantSchema = z.number().int().min(0).max(Date.UTC(2200, 0));

/** Leaves room for what normalisation removes, such as decomposed accents and repeated spaces. */
const MAX_CODE_UNITS_PER_CHARACTER = 8;

/** Bounds text before it is normalised, which takes quadratic time on a run of combining marks. */
export function createRawTextSchema(maxLength: number, messageKey: string) {
  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, messageKey);
}

/** One line of typed text. `minLength` and `maxLength` apply to its normalised form. */
export function createLineSchema(minLength: number, maxLength: number, messageKey: string) {
  return createRawTextSchema(maxLength, messageKey)
    .transform(normalizeLine)
    .transform(clearInvisibleText)
    .refine((text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength, messageKey);
}

export const titleSchema = createLineSchema(1, MAX_TITLE_LENGTH, 'titleLength');

/** Typed text that keeps its line breaks. */
export function createParagraphSchema(maxLength: number, messageKey: string) {
  return createRawTextSchema(maxLength, messageKey)
    .transform(removeLoneSurrogates)
    .transform(clearInvisibleText)
    .refine((text) => countCharacters(text) <= maxLength, messageKey);
}
