import type { Catalog } from '@/domain/catalog/catalog';
import { createCatalogFromChunks } from '@/domain/catalog/chunks';
import { MANIFEST_PATH, type CatalogChunk, type CatalogManifest } from '@/domain/catalog/published';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

let cachedCatalog: Catalog | undefined;

/** Costs one read while this instance holds the published version. */
export async function loadCatalog(): Promise<Catalog> {
  const firestore = getFirestore();
  const manifest = (await firestore.doc(MANIFEST_PATH).get()).data() as CatalogManifest | undefined;
  if (!manifest)
    throw new HttpsError('unavailable', `${MANIFEST_PATH} does not exist. Publish the catalogue.`);

  if (cachedCatalog?.version !== manifest.version) {
    const snapshots = await firestore.getAll(
      ...manifest.chunkIds.map((id) => firestore.doc(`catalogChunks/${id}`)),
    );
    cachedCatalog = createCatalogFromChunks(
      manifest,
      snapshots.map((snapshot) => snapshot.data() as CatalogChunk),
    );
  }
  return cachedCatalog;
}
