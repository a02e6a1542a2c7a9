import { isDeepStrictEqual } from 'node:util';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

type DocumentsByKey = Record<string, object | undefined>;

/** Sets or deletes each document that differs between `before` and `after`. */
export function writeChangedDocuments(
  transaction: Transaction,
  getRef: (key: string) => DocumentReference,
  before: DocumentsByKey,
  after: DocumentsByKey,
): void {
  for (const key of Object.keys({ ...before, ...after })) {
    const data = after[key];
    if (isDeepStrictEqual(data, before[key])) continue;
    if (data) transaction.set(getRef(key), data);
    else transaction.delete(getRef(key));
  }
}
