import { isDeepStrictEqual } from 'node:util';

import { getPublicRows, type Person } from '@/domain/community/publicRows';
import type { Summary } from '@/domain/member/types';
import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';

export function queryShared(collection: 'connections' | 'threads', userId: string) {
  return getFirestore().collection(collection).where('memberIds', 'array-contains', userId);
}

/** Writes the rows that differ between the two summaries. Leave one undefined to add or remove all rows. */
export function writePublicRows(
  transaction: Transaction,
  userId: string,
  before: Summary | undefined,
  after: Summary | undefined,
): void {
  const oldRows = before ? getPublicRows(before) : {};
  const newRows = after ? getPublicRows(after) : {};
  for (const path of Object.keys({ ...oldRows, ...newRows })) {
    const rowRef = getFirestore().collection(path).doc(userId);
    const row = newRows[path];
    if (!row) transaction.delete(rowRef);
    else if (!isDeepStrictEqual(row, oldRows[path])) transaction.set(rowRef, row);
  }
}

/** Copies her name and photo to her connections and threads. It reads, so it must precede every write. */
export async function writePersonCopies(
  transaction: Transaction,
  userId: string,
  person: Person,
): Promise<void> {
  const snapshots = await Promise.all([
    transaction.get(queryShared('connections', userId)),
    transaction.get(queryShared('threads', userId)),
  ]);
  for (const document of snapshots.flatMap((snapshot) => snapshot.docs)) {
    transaction.update(document.ref, new FieldPath('people', userId), person);
  }
}
