import type { ZodIssue } from 'zod/v3';

import type { MediaLibrary } from '@/content/join/mediaLibrary';
import { catalogContentSchema, type CatalogContent } from '@/domain/catalog/schema';

import { findIntegrityProblems } from './findIntegrityProblems';
import { findMediaProblems } from './mediaReferences';
import { formatProblem, type Problem } from './problem';
import { ScriptError } from '../support/runScript';

function createCatalogError(problems: Problem[]): ScriptError {
  return new ScriptError(['The catalogue is invalid:', ...problems.map(formatProblem)].join('\n  '));
}

function convertIssue(content: CatalogContent, { path, message }: ZodIssue): Problem {
  const [section, index, ...fieldPath] = path as [keyof CatalogContent, number, ...(string | number)[]];
  const entryId = content[section]?.[index]?.id ?? `#${index}`;
  return { section, entryId, field: fieldPath.join('.'), message };
}

/** Checks the schema, ids and cross-references of `content`, and returns it as the schema parses it. */
export function parseCatalog(content: CatalogContent): CatalogContent {
  const result = catalogContentSchema.safeParse(content);
  if (!result.success) {
    throw createCatalogError(result.error.issues.map((issue) => convertIssue(content, issue)));
  }
  const problems = findIntegrityProblems(result.data);
  if (problems.length > 0) throw createCatalogError(problems);
  return result.data;
}

/** Extends `parseCatalog` with a check that every media file exists in `library` or can be joined. */
export function validateCatalog(content: CatalogContent, library: MediaLibrary): CatalogContent {
  const parsedContent = parseCatalog(content);
  const problems = findMediaProblems(parsedContent, library);
  if (problems.length > 0) throw createCatalogError(problems);
  return parsedContent;
}
