import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Catalog } from '@/domain/catalog/catalog';
import { createCatalogFromChunks } from '@/domain/catalog/chunks';
import type { CatalogChunk, CatalogManifest, CatalogSection } from '@/domain/catalog/published';
import { findById } from '@/domain/collections';

import { listKeys, readRecord, removeRecords, writeRecord } from './storage';

const INDEX_KEY = 'catalog/index';
const CHUNK_KEY_PREFIX = 'catalog/chunk/';

interface CacheIndex extends Omit<CatalogManifest, 'chunkIds'> {
  chunks: { id: string; section: CatalogSection }[];
}

type CachedChunk = CatalogChunk & { id: string };

/** Checks `json` against the content hash in `id`. Unlike a record's checksum, the digest runs off the JS thread. */
async function isChunkIntact({ id, section, json }: CachedChunk): Promise<boolean> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, json);
  return `${section}-${digest}`.startsWith(id);
}

async function readIntactChunks(index: CacheIndex | null): Promise<CachedChunk[]> {
  const chunks = await Promise.all(
    (index?.chunks ?? []).map(async ({ id, section }) => {
      const chunk = { id, section, json: (await AsyncStorage.getItem(CHUNK_KEY_PREFIX + id)) ?? '' };
      return (await isChunkIntact(chunk)) ? [chunk] : [];
    }),
  );
  return chunks.flat();
}

async function writeChunks(
  { version, chunkFormatVersion }: CatalogManifest,
  chunks: CachedChunk[],
): Promise<void> {
  const entries = chunks.map(({ id, json }): [string, string] => [CHUNK_KEY_PREFIX + id, json]);
  const staleKeys = (await listKeys(CHUNK_KEY_PREFIX)).filter(
    (key) => !entries.some(([newKey]) => newKey === key),
  );

  await AsyncStorage.multiSet(entries);
  const index: CacheIndex = {
    version,
    chunkFormatVersion,
    chunks: chunks.map(({ id, section }) => ({ id, section })),
  };
  await writeRecord(INDEX_KEY, index);
  // The old version stays whole until the index refers to the new one.
  await removeRecords(staleKeys);
}

/** Null if any chunk is missing or damaged. */
export async function readCachedCatalog(): Promise<Catalog | null> {
  const index = await readRecord<CacheIndex>(INDEX_KEY);
  const chunks = await readIntactChunks(index);
  return index?.chunks.length === chunks.length ? createCatalogFromChunks(index, chunks) : null;
}

/** Fetches only the chunks that are not cached intact. Returns the catalogue even if it cannot be stored. */
export async function downloadCatalog(
  manifest: CatalogManifest,
  fetchChunk: (chunkId: string) => Promise<CatalogChunk>,
): Promise<Catalog> {
  const cachedChunks = await readIntactChunks(await readRecord<CacheIndex>(INDEX_KEY));
  const chunks = await Promise.all(
    manifest.chunkIds.map(async (id) => findById(cachedChunks, id) ?? { ...(await fetchChunk(id)), id }),
  );
  const catalog = createCatalogFromChunks(manifest, chunks);
  await writeChunks(manifest, chunks).catch(console.warn);
  return catalog;
}
