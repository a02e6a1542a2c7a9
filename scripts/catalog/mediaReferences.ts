import type { MediaLibrary } from '@/content/join/mediaLibrary';
import type { CatalogContent } from '@/domain/catalog/schema';

import type { Problem } from './problem';

interface MediaReference extends Omit<Problem, 'message'> {
  mediaId: string;
}

function listSectionReferences<Field extends string>(
  section: keyof CatalogContent,
  entries: ({ id: string } & Partial<Record<NoInfer<Field>, string | string[]>>)[],
  fields: Field[],
): MediaReference[] {
  return entries.flatMap((entry) =>
    fields.flatMap((field) => {
      const mediaIds: string | string[] = entry[field] ?? [];
      return [mediaIds].flat().map((mediaId) => ({ section, entryId: entry.id, field, mediaId }));
    }),
  );
}

function listMediaReferences(content: CatalogContent): MediaReference[] {
  const pregnantFigures = content.moves.flatMap(({ id, pregnantFigure }) =>
    pregnantFigure ? [{ id, ...pregnantFigure }] : [],
  );
  return [
    ...listSectionReferences('moves', content.moves, ['gifId', 'posterId']),
    ...listSectionReferences('moves', pregnantFigures, ['gifId', 'posterId']),
    ...listSectionReferences('workouts', content.workouts, ['mediaIds', 'posterId', 'musicId']),
    ...listSectionReferences('exercises', content.exercises, ['gifId', 'posterId']),
    ...listSectionReferences('meditations', content.meditations, ['audioId']),
  ];
}

/** Returns every distinct media id in `content`, sorted. */
export function listMediaIds(content: CatalogContent): string[] {
  return [...new Set(listMediaReferences(content).map((reference) => reference.mediaId))].sort();
}

/** An https URL names a file that is hosted elsewhere, so it is neither checked nor copied. */
export function isExternalMedia(mediaId: string): boolean {
  return mediaId.startsWith('https://');
}

/** Reports each missing file once, at the first entry that needs it. */
export function findMediaProblems(content: CatalogContent, library: MediaLibrary): Problem[] {
  const problemsByFileId = new Map<string, Problem>();
  for (const { mediaId, ...location } of listMediaReferences(content)) {
    if (isExternalMedia(mediaId)) continue;
    for (const fileId of library.findMissingFiles(mediaId)) {
      if (problemsByFileId.has(fileId)) continue;
      problemsByFileId.set(fileId, { ...location, message: `Missing media file ${fileId}` });
    }
  }
  return [...problemsByFileId.values()];
}
