import { catalogContent, mediaLibrary } from '@/content';
import { createCatalogStore } from '@/scripts/catalog/catalogStore';
import { isExternalMedia, listMediaIds } from '@/scripts/catalog/mediaReferences';
import { publishContent } from '@/scripts/catalog/publishContent';
import { getMediaUrl } from '@/scripts/catalog/publishMedia';
import { parseCatalog } from '@/scripts/catalog/validateCatalog';
import type { Firestore } from 'firebase-admin/firestore';

/** Unlike `content:publish`, only warns about missing media, so an entry can be tried before it is drawn. */
export async function publishDevCatalog(firestore: Firestore, mediaBaseUrl: string): Promise<void> {
  const content = parseCatalog(catalogContent);
  const mediaIds = listMediaIds(content);
  const missingIds = mediaIds.filter(
    (id) => !isExternalMedia(id) && mediaLibrary.findMissingFiles(id).length > 0,
  );
  if (missingIds.length > 0) {
    console.warn(`Missing media files: ${missingIds.length}. \`npm run content:build\` lists them.`);
  }

  const media = mediaIds.map((id) => ({
    id,
    url: missingIds.includes(id) ? `${mediaBaseUrl}/${id}` : getMediaUrl(id, mediaBaseUrl, mediaLibrary),
  }));
  await publishContent({ ...content, media }, createCatalogStore(firestore));
}
