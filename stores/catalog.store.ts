import { create } from 'zustand';

import type { Catalog } from '@/domain/catalog/catalog';
import type { CatalogManifest } from '@/domain/catalog/published';
import { isNewerFormat } from '@/domain/format/migrate';
import { downloadCatalog, readCachedCatalog } from '@/lib/catalogCache';
import type { Backend } from '@/lib/firebase/backend';
import { newerDataStore } from '@/lib/newerData';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { keepSubscribed } from '@/lib/sync/subscription';

export const useCatalogStore = create<{ catalog: Catalog | null }>(() => ({ catalog: null }));

export async function restoreCatalog(): Promise<void> {
  useCatalogStore.setState({ catalog: await readCachedCatalog() });
}

/** Downloads the catalogue whenever its published version differs from the cached one. */
export function watchCatalog(backend: Backend): () => void {
  let manifest: CatalogManifest | null = null;

  const downloadTask = createRetryingTask(async () => {
    if (!manifest || manifest.version === useCatalogStore.getState().catalog?.version) return;
    useCatalogStore.setState({ catalog: await downloadCatalog(manifest, backend.catalog.fetchChunk) });
  });
  const unsubscribe = keepSubscribed<CatalogManifest | null>(backend.catalog.watchManifest, (newManifest) => {
    if (isNewerFormat(newManifest?.chunkFormatVersion)) {
      newerDataStore.setState({ isOnServer: true });
      return;
    }
    manifest = newManifest;
    downloadTask.trigger();
  });

  return () => {
    unsubscribe();
    downloadTask.stop();
  };
}
