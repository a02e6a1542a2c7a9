import { isDeepStrictEqual } from 'node:util';

import { flagThread, listEligibleStaffIds, setFormerStaffIds } from '@/domain/community/threadAccess';
import { removeExpiredCoverGrant, REPLY_DEADLINE_MS, type Thread } from '@/domain/community/threads';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { decodeSnapshot } from '../store/snapshots';
import {
  getMessagesRef,
  getThreadRef,
  readCoachThreads,
  readFormerStaffIds,
  readThread,
} from '../store/threads';

async function readFirstUnansweredSequence(transaction: Transaction, thread: Thread): Promise<number> {
  const { docs } = await transaction.get(
    getMessagesRef(thread.id).where('sentAt', '==', thread.waitingSince),
  );
  const message = docs.find((document) => document.get('senderId') === thread.coaching?.memberId);
  return message?.get('sequence') ?? thread.messageCount;
}

/** Flags the thread for the eligible ones of `staffIds`, if it has been waiting since `deadline` or earlier. */
export function flagOverdueThread(threadId: string, staffIds: string[], deadline: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const thread = await readThread(transaction, threadId);
    if (!thread?.coaching || (thread.waitingSince ?? Infinity) > deadline) return;
    const coachThreads = await readCoachThreads(transaction, thread.coaching.memberId);
    const formerStaffIds = await readFormerStaffIds(transaction, coachThreads);
    const firstSequence = await readFirstUnansweredSequence(transaction, thread);

    for (const { id } of coachThreads) {
      if (id !== threadId) transaction.update(getThreadRef(id), { formerStaffIds });
    }
    transaction.set(
      getThreadRef(threadId),
      flagThread(setFormerStaffIds(thread, formerStaffIds), staffIds, firstSequence),
    );
  });
}

/**
 * Flags each thread whose oldest unanswered message is 24 hours old. It also gives a grant to a thread that format
 * version 1 flagged, and adds new staff to the existing grants.
 */
async function flagOverdueThreads(now: number): Promise<void> {
  const deadline = now - REPLY_DEADLINE_MS;
  const overdue = await getFirestore().collection('threads').where('waitingSince', '<=', deadline).get();
  if (overdue.empty) return;
  const staff = await getFirestore().collection('users').where('role', '==', 'coach').select().get();
  const staffIds = staff.docs.map(({ id }) => id);

  for (const snapshot of overdue.docs) {
    const thread = decodeSnapshot<Thread>(snapshot);
    const isUpToDate =
      thread.isFlagged &&
      isDeepStrictEqual(thread.coverGrant?.staffIds, listEligibleStaffIds(thread, staffIds));
    if (!isUpToDate) await flagOverdueThread(snapshot.id, staffIds, deadline);
  }
}

async function removeExpiredCoverGrants(now: number): Promise<void> {
  const expired = await getFirestore().collection('threads').where('coverGrant.expiresAt', '<=', now).get();
  for (const { id, ref } of expired.docs) {
    await getFirestore().runTransaction(async (transaction) => {
      const thread = await readThread(transaction, id);
      if (thread) transaction.set(ref, removeExpiredCoverGrant(thread, now));
    });
  }
}

export async function flagUnansweredThreads(now: number): Promise<void> {
  await removeExpiredCoverGrants(now);
  await flagOverdueThreads(now);
}
