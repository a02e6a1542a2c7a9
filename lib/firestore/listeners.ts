import { doc, getFirestore, onSnapshot } from 'firebase/firestore';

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
