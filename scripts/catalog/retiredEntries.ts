import { parseSection } from '@/domain/catalog/chunks';
import type { CatalogSection, PublishedContent } from '@/domain/catalog/published';

import type { CatalogStore } from './catalogStore';
import { listMediaIds } from './mediaReferences';

/** The sections that members' actions and enrollments, or retired recipes, refer to by id. */
const REFERENCED_SECTIONS: CatalogSection[] = [
  'workouts',
  'recipes',
  'ingredients',
  'meditations',
  'habits',
  'programs',
  'badges',
];

/**
 * Carries each published entry that `content` drops forward as retired. It is then offered to nobody, while an
 * action made offline still counts, and a member on a retired program can finish it. Its media keep their addresses.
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
  const combined: PublishedContent = { ...content, ...Object.fromEntries(sections) };

  const currentMediaIds = new Set(content.media.map(({ id }) => id));
  const retiredMediaIds = new Set(listMediaIds(combined).filter((id) => !currentMediaIds.has(id)));
  const publishedMedia = parseSection(
    chunks,
    'media',
    manifest.chunkFormatVersion,
  ) as PublishedContent['media'];
  const retiredMedia = publishedMedia.filter(({ id }) => retiredMediaIds.has(id));
  return { ...combined, media: [...content.media, ...retiredMedia] };
}
