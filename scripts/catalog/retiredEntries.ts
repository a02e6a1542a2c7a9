import type { CatalogSection, PublishedContent } from '@/domain/catalog/published';

import type { CatalogStore } from './catalogStore';

/** The sections that members' actions and enrollments refer to by id. */
const REFERENCED_SECTIONS: CatalogSection[] = [
  'workouts',
  'recipes',
  'meditations',
  'habits',
  'programs',
  'badges',
];

/**
 * Carries each published entry that `content` drops forward as retired. It is then offered to nobody, while an
 * action made offline still counts, and a member on a retired program can finish it.
 */
export async function addRetiredEntries(
  content: PublishedContent,
  store: CatalogStore,
): Promise<PublishedContent> {
  const chunkIds = (await store.readManifest())?.chunkIds ?? [];
  const chunks = await Promise.all(chunkIds.map(store.readChunk));

  const sections = REFERENCED_SECTIONS.map((section) => {
    const currentIds = new Set(content[section].map(({ id }) => id));
    const published: { id: string }[] = chunks
      .filter((chunk) => chunk.section === section)
      .flatMap((chunk) => JSON.parse(chunk.json));
    const retired = published
      .filter(({ id }) => !currentIds.has(id))
      .map((entry) => ({ ...entry, isRetired: true }));
    return [section, [...content[section], ...retired]];
  });
  return { ...content, ...Object.fromEntries(sections) };
}
