import { parseSection } from '@/domain/catalog/chunks';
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
  const manifest = (await store.readManifest()) ?? (await store.readVersion1Manifest());
  if (!manifest) return content;
  const chunks = await Promise.all(manifest.chunkIds.map(store.readChunk));

  const sections = REFERENCED_SECTIONS.map((section) => {
    const currentIds = new Set(content[section].map(({ id }) => id));
    const retired = parseSection(chunks, section, manifest.chunkFormatVersion)
      .filter(({ id }) => !currentIds.has(id))
      .map((entry) => ({ ...entry, isRetired: true }));
    return [section, [...content[section], ...retired]];
  });
  return { ...content, ...Object.fromEntries(sections) };
}
