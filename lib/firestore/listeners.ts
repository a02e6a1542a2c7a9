import { doc, getFirestore, onSnapshot, type Query } from 'firebase/firestore';

import type { Observer } from '@/types/observer';

import { decodeSnapshot, detectNewerDocument } from './snapshots';

/**
 * Reports only what the server confirmed, since offline Firestore's cache would report a missing document. A
 * document in a newer format is not reported.
 */
export function watchDocument<Data>(path: string, observer: Observer<Data | null>): () => void {
  return onSnapshot(
    doc(getFirestore(), path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache || detectNewerDocument(snapshot)) return;
      observer.next(snapshot.exists() ? decodeSnapshot<Data>(snapshot) : null);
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
      if (snapshot.metadata.fromCache || snapshot.docs.some(detectNewerDocument)) return;
      observer.next(
        snapshot.docs.map((document) => ({ ...decodeSnapshot<Data>(document), id: document.id })),
      );
    },
    observer.error,
  );
}

/** Reports the union of the results of `queries`, once each has answered. */
export function watchQueryUnion<Data>(
  queries: Query[],
  observer: Observer<(Data & { id: string })[]>,
): () => void {
  const resultsByQuery = new Map<Query, (Data & { id: string })[]>();
  const unsubscribers = queries.map((query) =>
    watchQuery<Data>(query, {
      next(documents) {
        resultsByQuery.set(query, documents);
        if (resultsByQuery.size < queries.length) return;
        // A document that moves between two queries is briefly in both results.
        const documentsById = new Map(
          [...resultsByQuery.values()].flat().map((document) => [document.id, document]),
        );
        observer.next([...documentsById.values()]);
      },
      error(error) {
        unsubscribeAll();
        observer.error(error);
      },
    }),
  );

  function unsubscribeAll(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
  }

  return unsubscribeAll;
}
