import { doc, getDocFromServer, getFirestore } from 'firebase/firestore';

import { MANIFEST_PATH, type CatalogChunk, type CatalogManifest } from '@/domain/catalog/published';
import type { Observer } from '@/types/observer';

import { watchDocument } from './listeners';

export function watchManifest(observer: Observer<CatalogManifest | null>): () => void {
  return watchDocument(MANIFEST_PATH, observer);
}

export async function fetchChunk(chunkId: string): Promise<CatalogChunk> {
  const snapshot = await getDocFromServer(doc(getFirestore(), 'catalogChunks', chunkId));
  if (!snapshot.exists()) throw new Error(`catalogChunks/${chunkId} does not exist`);
  return snapshot.data() as CatalogChunk;
}
