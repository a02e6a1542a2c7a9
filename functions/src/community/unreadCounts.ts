import type { ThreadPosition } from '@/domain/community/requests';
import { setUnreadCount, type ReadMarker, type Thread } from '@/domain/community/threads';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { querySharedDocuments } from './publicCopies';
import { getAccountRef, readCallerAccount } from '../store/accounts';
import {
  countUnreadMessages,
  getReadMarkerRef,
  getThreadRef,
  readMarkerSequence,
  readThread,
} from '../store/threads';

/** Stores the unread count that follows from `marker`. It reads, so it must precede every other write. */
async function writeUnreadCount(transaction: Transaction, thread: Thread, marker: ReadMarker): Promise<void> {
  const count = marker.sequence < thread.messageCount ? await countUnreadMessages(transaction, marker) : 0;
  transaction.set(getThreadRef(thread.id), setUnreadCount(thread, marker.userId, count));
}

/** Advances the caller's read marker to `sequence`. A late or repeated call never moves it back. */
export function markThreadRead(
  { threadId, sequence }: ThreadPosition,
  { caller }: CallContext,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const [, thread, storedSequence] = await Promise.all([
      readCallerAccount(transaction, caller.id),
      readThread(transaction, threadId),
      readMarkerSequence(transaction, threadId, caller.id),
    ]);
    if (!thread?.readerIds.includes(caller.id)) throw createRefusal('threadUnavailable');

    const marker: ReadMarker = {
      threadId,
      userId: caller.id,
      sequence: Math.max(storedSequence, Math.min(sequence, thread.messageCount)),
    };
    await writeUnreadCount(transaction, thread, marker);
    transaction.set(getReadMarkerRef(threadId, caller.id), marker);
    return null;
  });
}

/** Computes the caller's unread counts, which format version 1 did not store, from her read markers. */
export async function backfillUnreadCounts(_request: unknown, { caller }: CallContext): Promise<null> {
  const firestore = getFirestore();
  const account = await firestore.runTransaction((transaction) => readCallerAccount(transaction, caller.id));
  if (!account || account.hasUnreadCounts) return null;

  for (const { id: threadId } of (await querySharedDocuments('threads', caller.id).select().get()).docs) {
    await firestore.runTransaction(async (transaction) => {
      const [thread, sequence] = await Promise.all([
        readThread(transaction, threadId),
        readMarkerSequence(transaction, threadId, caller.id),
      ]);
      if (thread) await writeUnreadCount(transaction, thread, { threadId, userId: caller.id, sequence });
    });
  }
  await getAccountRef(caller.id).update({ hasUnreadCounts: true });
  return null;
}
