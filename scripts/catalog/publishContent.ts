import { getContentHash } from '@/content/join/contentHash';
import type { CatalogManifest, PublishedContent } from '@/domain/catalog/published';
import { FORMAT_VERSION } from '@/domain/limits';

import { buildChunks } from './buildChunks';
import type { CatalogStore } from './catalogStore';

/**
 * Writes the chunks before the manifest, so that a manifest never names a missing chunk. The previous
 * manifest's chunks are kept for clients that are still downloading them, and the version 1 manifest's for
 * version 1 apps. Unchanged content is a no-op.
 */
export async function publishContent(
  content: PublishedContent,
  store: CatalogStore,
): Promise<CatalogManifest> {
  const chunksById = buildChunks(content);
  const chunkIds = [...chunksById.keys()];
  const manifest = { version: getContentHash(chunkIds.join()), chunkFormatVersion: FORMAT_VERSION, chunkIds };

  const previousManifest = await store.readManifest();
  if (previousManifest?.version === manifest.version) return manifest;

  const storedChunkIds = await store.listChunkIds();
  for (const [chunkId, chunk] of chunksById) {
    if (!storedChunkIds.includes(chunkId)) await store.writeChunk(chunkId, chunk);
  }
  await store.writeManifest(manifest);

  const retainedManifests = [manifest, previousManifest, await store.readVersion1Manifest()];
  const retainedChunkIds = new Set(retainedManifests.flatMap((retained) => retained?.chunkIds ?? []));
  for (const chunkId of storedChunkIds) {
    if (!retainedChunkIds.has(chunkId)) await store.deleteChunk(chunkId);
  }
  return manifest;
}
