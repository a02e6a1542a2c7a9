import { z } from 'zod/v3';

import type { CatalogSection } from './published';
import { catalogContentSchema } from './schema';

type VocabularyCheck = (value: unknown) => boolean;

function getField(value: unknown, field: string): unknown {
  return (value as Record<string, unknown> | null | undefined)?.[field];
}

function createObjectCheck(shape: z.ZodRawShape): VocabularyCheck | undefined {
  const fieldChecks = Object.entries(shape).flatMap(([field, schema]) => {
    const isKnown = createVocabularyCheck(schema);
    return isKnown ? [{ field, isKnown }] : [];
  });
  if (fieldChecks.length === 0) return undefined;
  return (value) => fieldChecks.every(({ field, isKnown }) => isKnown(getField(value, field)));
}

function createUnionCheck(schema: z.ZodDiscriminatedUnion<string, z.AnyZodObject[]>): VocabularyCheck {
  const checksByTag = new Map<unknown, VocabularyCheck>(
    [...schema.optionsMap].map(([tag, option]) => [tag, createVocabularyCheck(option) ?? (() => true)]),
  );
  return (value) => checksByTag.get(getField(value, schema.discriminator))?.(value) ?? false;
}

/**
 * Derives a check of only the enum values and union tags of `schema`, or undefined if it has none. Publishing
 * validates everything else, and a full parse would slow every launch.
 */
function createVocabularyCheck(schema: z.ZodTypeAny): VocabularyCheck | undefined {
  if (schema instanceof z.ZodEnum) return (value) => schema.options.includes(value);
  if (schema instanceof z.ZodObject) return createObjectCheck(schema.shape);
  if (schema instanceof z.ZodDiscriminatedUnion) return createUnionCheck(schema);
  if (schema instanceof z.ZodEffects) return createVocabularyCheck(schema.innerType());
  if (schema instanceof z.ZodArray) {
    const isKnown = createVocabularyCheck(schema.element);
    return isKnown && ((value) => Array.isArray(value) && value.every(isKnown));
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    const isKnown = createVocabularyCheck(schema.unwrap());
    return isKnown && ((value) => value === undefined || value === null || isKnown(value));
  }
  return undefined;
}

/**
 * Removes the entries that use a style, badge rule or other term that this release does not know. Such a program
 * is retired instead, so that a member who is on it keeps her plan.
 */
export function skipUnknownEntries<Entry>(section: CatalogSection, entries: Entry[]): Entry[] {
  const isKnown =
    section === 'media' ? undefined : createVocabularyCheck(catalogContentSchema.shape[section].element);
  if (!isKnown) return entries;
  return section === 'programs'
    ? entries.map((program) => (isKnown(program) ? program : { ...program, isRetired: true }))
    : entries.filter(isKnown);
}
