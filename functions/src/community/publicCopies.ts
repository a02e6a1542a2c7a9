import { isDeepStrictEqual } from 'node:util';

import { getPublicRows, type Person } from '@/domain/community/publicRows';
import { getLocalDate } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';

const MAX_ROWS_PER_SWEEP = 5_000;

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

/** Clears each training date that has passed in every time zone, since peers may know only about today. */
export async function clearPastTrainingDates(now: number): Promise<void> {
  const earliestToday = getLocalDate({ at: now, utcOffsetMinutes: -12 * 60 });
  const rows = await getFirestore()
    .collectionGroup('peers')
    .where('lastTrainedDate', '<', earliestToday)
    .limit(MAX_ROWS_PER_SWEEP)
    .get();
  // The precondition skips a row that she has rewritten since the query. The next run retries other failures.
  await Promise.allSettled(
    rows.docs.map(({ ref, updateTime }) =>
      ref.update({ lastTrainedDate: null }, { lastUpdateTime: updateTime }),
    ),
  );
}
