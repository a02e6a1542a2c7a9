import { z } from 'zod/v3';

import { MAX_TITLE_LENGTH } from './limits';
import { countCharacters, normalizeLine, removeLoneSurrogates } from './text';

// A schema's custom messages are keys of the `validation` translations, so that a form and the server
// share one schema.

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,127}$/);

export const dateKeySchema = z.string().date();

/** Epoch milliseconds. */
export const instantSchema = z.number().int().min(0).max(Date.UTC(2200, 0));

/** One line of typed text, normalised before its length is checked. */
export function createLineSchema(minLength: number, maxLength: number, messageKey: string) {
  return z
    .string()
    .transform(normalizeLine)
    .refine((text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength, messageKey);
}

export const titleSchema = createLineSchema(1, MAX_TITLE_LENGTH, 'titleLength');

/** Typed text that keeps its line breaks. */
export function createParagraphSchema(maxLength: number, messageKey: string) {
  return z
    .string()
    .trim()
    .transform(removeLoneSurrogates)
    .refine((text) => countCharacters(text) <= maxLength, messageKey);
}
