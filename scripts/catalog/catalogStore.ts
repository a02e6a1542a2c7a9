import type { Firestore } from 'firebase-admin/firestore';

import type { CatalogChunk, CatalogManifest } from '@/domain/catalog/published';

export interface CatalogStore {
  readManifest(): Promise<CatalogManifest | undefined>;
  writeManifest(manifest: CatalogManifest): Promise<unknown>;
  listChunkIds(): Promise<string[]>;
  readChunk(chunkId: string): Promise<CatalogChunk>;
  writeChunk(chunkId: string, chunk: CatalogChunk): Promise<unknown>;
  deleteChunk(chunkId: string): Promise<unknown>;
}

export function createCatalogStore(firestore: Firestore): CatalogStore {
  const manifestDocument = firestore.doc('catalog/manifest');
  const chunkCollection = firestore.collection('catalogChunks');
  return {
    readManifest: async () => (await manifestDocument.get()).data() as CatalogManifest | undefined,
    writeManifest: (manifest) => manifestDocument.set(manifest),
    listChunkIds: async () => (await chunkCollection.listDocuments()).map((document) => document.id),
    readChunk: async (chunkId) => (await chunkCollection.doc(chunkId).get()).data() as CatalogChunk,
    writeChunk: (chunkId, chunk) => chunkCollection.doc(chunkId).set(chunk),
    deleteChunk: (chunkId) => chunkCollection.doc(chunkId).delete(),
  };
}
