import { isOpenConnection, type Connection } from '@/domain/community/connections';
import { getBoardPath, getPublicDocuments, type Person } from '@/domain/community/publicRows';
import type { Summary } from '@/domain/member/types';
import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { writeChangedDocuments } from '../store/changedDocuments';
import { getInvitationRef, readOpenInvitations } from '../store/invitations';
import { decodeSnapshot } from '../store/snapshots';

const MAX_ROWS_PER_SWEEP = 5_000;

export function querySharedDocuments(collection: 'connections' | 'threads' | 'invitations', userId: string) {
  return getFirestore().collection(collection).where('memberIds', 'array-contains', userId);
}

export function getRowRef(programId: string | null, userId: string) {
  return getFirestore().collection(getBoardPath(programId)).doc(userId);
}

/** Writes her rows and shared week where the two summaries differ. Leave one undefined to add or remove them all. */
export function writePublicDocuments(
  transaction: Transaction,
  userId: string,
  before: Summary | undefined,
  after: Summary | undefined,
): void {
  writeChangedDocuments(
    transaction,
    (boardPath) => getFirestore().collection(boardPath).doc(userId),
    before ? getPublicDocuments(before) : {},
    after ? getPublicDocuments(after) : {},
  );
}

/** Copies her name and photo to her threads and her open connections and invitations. It reads, so it must precede every write. */
export async function writePersonCopies(
  transaction: Transaction,
  userId: string,
  person: Person,
  now: number,
): Promise<void> {
  const [connections, threads, invitations] = await Promise.all([
    transaction.get(querySharedDocuments('connections', userId)),
    transaction.get(querySharedDocuments('threads', userId)),
    readOpenInvitations(transaction, userId, now),
  ]);
  const openConnections = connections.docs.filter((snapshot) =>
    isOpenConnection(decodeSnapshot<Connection>(snapshot)),
  );
  const refs = [
    ...[...openConnections, ...threads.docs].map(({ ref }) => ref),
    ...invitations.map(({ id }) => getInvitationRef(id)),
  ];
  for (const ref of refs) transaction.update(ref, new FieldPath('people', userId), person);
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
