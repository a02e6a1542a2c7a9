import { CLOSED_THREAD_FIELDS } from '@/domain/community/threads';
import { FieldValue, getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { querySharedDocuments, writePublicDocuments } from './publicCopies';
import { getReportsRef } from '../moderation/reports';
import { deleteInvitations, readOpenInvitations } from '../store/invitations';
import { readSummary } from '../store/members';
import { getRateLimitsRef } from '../store/rateLimits';

/** Removes her rows and open invitations, and closes her connections and threads to every reader. It reads before it writes. */
export async function hideFromCommunity(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<void> {
  const [summary, connections, threads, invitations] = await Promise.all([
    readSummary(transaction, userId),
    transaction.get(querySharedDocuments('connections', userId)),
    transaction.get(querySharedDocuments('threads', userId)),
    readOpenInvitations(transaction, userId, now),
  ]);
  deleteInvitations(transaction, invitations);
  writePublicDocuments(transaction, userId, summary, undefined);
  connections.forEach(({ ref }) => transaction.delete(ref));
  threads.forEach(({ ref }) => transaction.update(ref, CLOSED_THREAD_FIELDS));
}

async function deleteMatches(query: Query): Promise<void> {
  await Promise.all((await query.get()).docs.map(({ ref }) => ref.delete()));
}

async function updateMatches(query: Query, changes: object): Promise<void> {
  await Promise.all((await query.get()).docs.map(({ ref }) => ref.update(changes)));
}

export async function purgeFromCommunity(userId: string): Promise<void> {
  const firestore = getFirestore();
  for (const { id, ref } of (await querySharedDocuments('threads', userId).get()).docs) {
    // The thread goes last, since it is how an interrupted purge finds the rest.
    await deleteMatches(firestore.collection('readMarkers').where('threadId', '==', id));
    await firestore.recursiveDelete(ref.collection('messages'));
    await ref.delete();
  }
  for (const { ref } of (await querySharedDocuments('invitations', userId).get()).docs) {
    await firestore.recursiveDelete(ref.collection('workoutPresence'));
    await ref.delete();
  }
  await updateMatches(firestore.collection('users').where('hiddenUserIds', 'array-contains', userId), {
    hiddenUserIds: FieldValue.arrayRemove(userId),
  });
  await deleteMatches(getReportsRef().where('reporterId', '==', userId));
  await deleteMatches(getReportsRef().where('reportedId', '==', userId));
  await firestore.recursiveDelete(getRateLimitsRef(userId));

  // A former coach also leaves these, in her former members' threads.
  await deleteMatches(firestore.collectionGroup('messages').where('senderId', '==', userId));
  await deleteMatches(firestore.collection('readMarkers').where('userId', '==', userId));
  for (const field of ['formerStaffIds', 'coverGrant.staffIds']) {
    await updateMatches(firestore.collection('threads').where(field, 'array-contains', userId), {
      [field]: FieldValue.arrayRemove(userId),
    });
  }
  await updateMatches(firestore.collection('threads').where('lastMessage.senderId', '==', userId), {
    lastMessage: null,
  });
  await firestore.doc(`presence/${userId}`).delete();
}
