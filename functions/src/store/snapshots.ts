import { migrateDocument } from '@/domain/format/migrate';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** The document's data in the current format. Throws `NewerFormatError` for a newer one, which fails the call. */
export function decodeSnapshot<Data>(snapshot: QueryDocumentSnapshot): Data;
export function decodeSnapshot<Data>(snapshot: DocumentSnapshot): Data | undefined;
export function decodeSnapshot(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return data && migrateDocument(snapshot.ref.parent.id, data);
}
