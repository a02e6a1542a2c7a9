import { create } from 'zustand';

import { getCacheKey } from '@/lib/media/cacheKey';
import { createFileStore } from '@/lib/media/fileStore';

/** Maps each cache key to its local URI. */
export const useMediaCacheStore = create<Record<string, string | undefined>>(() => ({}));

const files = createFileStore('media');
const downloadsByKey = new Map<string, Promise<void>>();
let restoration: Promise<void> | undefined;

export function restoreMediaCache(): Promise<void> {
  restoration ??= files.list().then((urisByKey) => useMediaCacheStore.setState(urisByKey));
  return restoration;
}

async function cacheUrl(url: string): Promise<void> {
  const key = getCacheKey(url);
  if (useMediaCacheStore.getState()[key]) return;
  const download =
    downloadsByKey.get(key) ??
    files
      .download(url, key)
      .then((uri) => useMediaCacheStore.setState({ [key]: uri }))
      .finally(() => downloadsByKey.delete(key));
  downloadsByKey.set(key, download);
  await download;
}

/** Downloads the missing ones of `urls`, one at a time so that a playing video keeps its bandwidth. */
export async function cacheMedia(urls: string[], signal?: AbortSignal): Promise<void> {
  await restoreMediaCache();
  for (const url of urls) {
    if (!signal?.aborted) await cacheUrl(url);
  }
}

/** Removes the files whose addresses are no longer published. */
export async function pruneMediaCache(publishedUrls: string[]): Promise<void> {
  await restoreMediaCache();
  const publishedKeys = new Set(publishedUrls.map(getCacheKey));
  const staleEntries = Object.entries(useMediaCacheStore.getState()).filter(
    ([key, uri]) => uri && !publishedKeys.has(key),
  );
  useMediaCacheStore.setState(Object.fromEntries(staleEntries.map(([key]) => [key, undefined])));
  await Promise.all(staleEntries.map(([key]) => files.remove(key)));
}
