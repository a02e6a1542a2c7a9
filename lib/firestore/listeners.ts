import { doc, getFirestore, onSnapshot, type Query } from 'firebase/firestore';

import type { Observer } from '@/types/observer';

/** Reports only what the server confirmed. Offline, Firestore's cache would report a missing document. */
export function watchDocument<Data>(path: string, observer: Observer<Data | null>): () => void {
  return onSnapshot(
    doc(getFirestore(), path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.next((snapshot.data() as Data | undefined) ?? null);
    },
    observer.error,
  );
}

/** Reports each server-confirmed result of `query`, with every document's id. */
export function watchQuery<Data>(query: Query, observer: Observer<(Data & { id: string })[]>): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache)
        observer.next(snapshot.docs.map((document) => ({ ...(document.data() as Data), id: document.id })));
    },
    observer.error,
  );
}
