import { doc, getDocFromServer, getFirestore } from 'firebase/firestore';

import type { CatalogChunk, CatalogManifest } from '@/domain/catalog/published';
import type { Observer } from '@/types/observer';

import { watchDocument } from './listeners';

export function watchManifest(observer: Observer<CatalogManifest | null>): () => void {
  return watchDocument('catalog/manifest', observer);
}

export async function fetchChunk(chunkId: string): Promise<CatalogChunk> {
  const snapshot = await getDocFromServer(doc(getFirestore(), 'catalogChunks', chunkId));
  if (!snapshot.exists()) throw new Error(`catalogChunks/${chunkId} does not exist`);
  return snapshot.data() as CatalogChunk;
}
