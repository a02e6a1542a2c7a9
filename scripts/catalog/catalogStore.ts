import type { Firestore } from 'firebase-admin/firestore';

import {
  MANIFEST_PATH,
  VERSION_1_MANIFEST_PATH,
  type CatalogChunk,
  type CatalogManifest,
} from '@/domain/catalog/published';

export interface CatalogStore {
  readManifest(): Promise<CatalogManifest | undefined>;
  readVersion1Manifest(): Promise<CatalogManifest | undefined>;
  writeManifest(manifest: CatalogManifest): Promise<unknown>;
  listChunkIds(): Promise<string[]>;
  readChunk(chunkId: string): Promise<CatalogChunk>;
  writeChunk(chunkId: string, chunk: CatalogChunk): Promise<unknown>;
  deleteChunk(chunkId: string): Promise<unknown>;
}

export function createCatalogStore(firestore: Firestore): CatalogStore {
  const manifestDocument = firestore.doc(MANIFEST_PATH);
  const chunkCollection = firestore.collection('catalogChunks');
  return {
    readManifest: async () => (await manifestDocument.get()).data() as CatalogManifest | undefined,
    async readVersion1Manifest() {
      const manifest = (await firestore.doc(VERSION_1_MANIFEST_PATH).get()).data() as
        CatalogManifest | undefined;
      return manifest && { ...manifest, chunkFormatVersion: 1 };
    },
    writeManifest: (manifest) => manifestDocument.set(manifest),
    listChunkIds: async () => (await chunkCollection.listDocuments()).map((document) => document.id),
    readChunk: async (chunkId) => (await chunkCollection.doc(chunkId).get()).data() as CatalogChunk,
    writeChunk: (chunkId, chunk) => chunkCollection.doc(chunkId).set(chunk),
    deleteChunk: (chunkId) => chunkCollection.doc(chunkId).delete(),
  };
}
