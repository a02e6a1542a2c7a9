import { createCatalogFromChunks, type Catalog } from '@/domain/catalog/catalog';
import type { CatalogChunk, CatalogManifest } from '@/domain/catalog/published';
import type { Firestore } from 'firebase-admin/firestore';

/** Reads the catalogue that the server plans from, so that a local simulation gets the same plans. */
export async function readPublishedCatalog(firestore: Firestore): Promise<Catalog> {
  const { version, chunkIds } = (await firestore.doc('catalog/manifest').get()).data() as CatalogManifest;
  const snapshots = await firestore.getAll(...chunkIds.map((id) => firestore.doc(`catalogChunks/${id}`)));
  return createCatalogFromChunks(
    version,
    snapshots.map((snapshot) => snapshot.data() as CatalogChunk),
  );
}
