import type { Catalog } from '@/domain/catalog/catalog';
import { createCatalogFromChunks } from '@/domain/catalog/chunks';
import { MANIFEST_PATH, type CatalogChunk, type CatalogManifest } from '@/domain/catalog/published';
import type { Firestore } from 'firebase-admin/firestore';

/** Reads the catalogue that the server plans from, so that a local simulation gets the same plans. */
export async function readPublishedCatalog(firestore: Firestore): Promise<Catalog> {
  const manifest = (await firestore.doc(MANIFEST_PATH).get()).data() as CatalogManifest;
  const snapshots = await firestore.getAll(
    ...manifest.chunkIds.map((id) => firestore.doc(`catalogChunks/${id}`)),
  );
  return createCatalogFromChunks(
    manifest,
    snapshots.map((snapshot) => snapshot.data() as CatalogChunk),
  );
}
