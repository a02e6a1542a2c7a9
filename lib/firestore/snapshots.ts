import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase/firestore';

import { isNewerFormat, migrateDocument } from '@/domain/format/migrate';

import { newerDataStore } from '../newerData';

/** Returns whether the document's format is newer than the app's, and records it in `newerDataStore` if so. */
export function detectNewerDocument(snapshot: DocumentSnapshot): boolean {
  const isNewer = isNewerFormat(snapshot.get('formatVersion'));
  if (isNewer) newerDataStore.setState({ isOnServer: true });
  return isNewer;
}

/** The document's data in the current format. Throws `NewerFormatError` for a newer one. */
export function decodeSnapshot<Data>(snapshot: QueryDocumentSnapshot): Data {
  detectNewerDocument(snapshot);
  return migrateDocument(snapshot.ref.parent.id, snapshot.data()) as Data;
}
