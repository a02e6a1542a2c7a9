import { isOpenConnection, type Connection } from '@/domain/community/connections';
import { getBoardPath, getPublicRows, type Person } from '@/domain/community/publicRows';
import type { Summary } from '@/domain/member/types';
import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { writeChangedDocuments } from '../store/changedDocuments';
import { decodeSnapshot } from '../store/snapshots';

const MAX_ROWS_PER_SWEEP = 5_000;

export function queryShared(collection: 'connections' | 'threads', userId: string) {
  return getFirestore().collection(collection).where('memberIds', 'array-contains', userId);
}

export function getRowRef(programId: string | null, userId: string) {
  return getFirestore().collection(getBoardPath(programId)).doc(userId);
}

/** Writes the rows that differ between the two summaries. Leave one undefined to add or remove all rows. */
export function writePublicRows(
  transaction: Transaction,
  userId: string,
  before: Summary | undefined,
  after: Summary | undefined,
): void {
  writeChangedDocuments(
    transaction,
    (boardPath) => getFirestore().collection(boardPath).doc(userId),
    before ? getPublicRows(before) : {},
    after ? getPublicRows(after) : {},
  );
}

/** Copies her name and photo to her open connections and threads. It reads, so it must precede every write. */
export async function writePersonCopies(
  transaction: Transaction,
  userId: string,
  person: Person,
): Promise<void> {
  const [connections, threads] = await Promise.all([
    transaction.get(queryShared('connections', userId)),
    transaction.get(queryShared('threads', userId)),
  ]);
  const openConnections = connections.docs.filter((snapshot) =>
    isOpenConnection(decodeSnapshot<Connection>(snapshot)),
  );
  for (const document of [...openConnections, ...threads.docs]) {
    transaction.update(document.ref, new FieldPath('people', userId), person);
  }
}

/** Clears each training date that has ended in its member's zone, since peers may know only about today. */
export async function clearPastTrainingDates(now: number): Promise<void> {
  const rows = await getFirestore()
    .collectionGroup('peers')
    .where('trainedUntil', '<=', now)
    .limit(MAX_ROWS_PER_SWEEP)
    .get();
  // The precondition skips a row that she has rewritten since the query. The next run retries other failures.
  await Promise.allSettled(
    rows.docs.map(({ ref, updateTime }) =>
      ref.update({ lastTrainedDate: null, trainedUntil: null }, { lastUpdateTime: updateTime }),
    ),
  );
}
