import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCatalogFromChunks, type Catalog } from '@/domain/catalog/catalog';
import type { CatalogChunk, CatalogManifest, CatalogSection } from '@/domain/catalog/published';
import { findById } from '@/domain/collections';

import { listKeys, readRecord, removeRecords, writeRecord } from './storage';

const INDEX_KEY = 'catalog/index';
const CHUNK_KEY_PREFIX = 'catalog/chunk/';

/** Chunks are stored as raw JSON and checked by length, since hashing them would slow every launch. */
interface CacheIndex {
  version: string;
  chunks: { id: string; section: CatalogSection; length: number }[];
}

type CachedChunk = CatalogChunk & { id: string };

async function readIntactChunks(index: CacheIndex | null): Promise<CachedChunk[]> {
  const chunks = await Promise.all(
    (index?.chunks ?? []).map(async ({ id, section, length }) => {
      const json = await AsyncStorage.getItem(CHUNK_KEY_PREFIX + id);
      return json?.length === length ? [{ id, section, json }] : [];
    }),
  );
  return chunks.flat();
}

async function writeChunks(version: string, chunks: CachedChunk[]): Promise<void> {
  const entries = chunks.map(({ id, json }): [string, string] => [CHUNK_KEY_PREFIX + id, json]);
  const staleKeys = (await listKeys(CHUNK_KEY_PREFIX)).filter(
    (key) => !entries.some(([newKey]) => newKey === key),
  );

  await AsyncStorage.multiSet(entries);
  const index: CacheIndex = {
    version,
    chunks: chunks.map(({ id, section, json }) => ({ id, section, length: json.length })),
  };
  await writeRecord(INDEX_KEY, index);
  // The old version stays whole until the index refers to the new one.
  await removeRecords(staleKeys);
}

export async function readCachedCatalog(): Promise<Catalog | null> {
  const index = await readRecord<CacheIndex>(INDEX_KEY);
  const chunks = await readIntactChunks(index);
  return index?.chunks.length === chunks.length ? createCatalogFromChunks(index.version, chunks) : null;
}

/** Fetches only the chunks that are not cached already. */
export async function downloadCatalog(
  manifest: CatalogManifest,
  fetchChunk: (chunkId: string) => Promise<CatalogChunk>,
): Promise<Catalog> {
  const cachedChunks = await readIntactChunks(await readRecord<CacheIndex>(INDEX_KEY));
  const chunks = await Promise.all(
    manifest.chunkIds.map(async (id) => findById(cachedChunks, id) ?? { ...(await fetchChunk(id)), id }),
  );
  await writeChunks(manifest.version, chunks);
  return createCatalogFromChunks(manifest.version, chunks);
}
