import { listUnique } from '@/domain/collections';
import { getCoachThreadId, type ReadMarker, type Thread } from '@/domain/community/threads';
import { SPECIALTIES } from '@/domain/member/account';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { decodeSnapshot } from './snapshots';

export function getThreadRef(threadId: string) {
  return getFirestore().doc(`threads/${threadId}`);
}

export function getMessagesRef(threadId: string) {
  return getThreadRef(threadId).collection('messages');
}

export function getReadMarkerRef(threadId: string, userId: string) {
  return getFirestore().doc(`readMarkers/${threadId}_${userId}`);
}

export async function readThread(transaction: Transaction, threadId: string): Promise<Thread | undefined> {
  return decodeSnapshot<Thread>(await transaction.get(getThreadRef(threadId)));
}

/** The member's thread of each specialty in which she has ever had staff. */
export async function readCoachThreads(transaction: Transaction, memberId: string): Promise<Thread[]> {
  const threads = await Promise.all(
    SPECIALTIES.map((specialty) => readThread(transaction, getCoachThreadId(memberId, specialty))),
  );
  return threads.filter((thread) => thread !== undefined);
}

/** Format version 1 recorded no former staff, so every other user who wrote or read in the thread counts as one. */
async function deriveFormerStaffIds(transaction: Transaction, thread: Thread): Promise<string[]> {
  const [messages, markers] = await Promise.all([
    transaction.get(getMessagesRef(thread.id).select('senderId')),
    transaction.get(getFirestore().collection('readMarkers').where('threadId', '==', thread.id)),
  ]);
  const userIds: string[] = [
    ...messages.docs.map((message) => message.get('senderId')),
    ...markers.docs.map((marker) => marker.get('userId')),
  ];
  return userIds.filter((id) => !thread.memberIds.includes(id));
}

export async function readFormerStaffIds(
  transaction: Transaction,
  coachThreads: Thread[],
): Promise<string[]> {
  const idsByThread = await Promise.all(
    coachThreads.map((thread) => thread.formerStaffIds ?? deriveFormerStaffIds(transaction, thread)),
  );
  return listUnique(idsByThread.flat());
}

/** The sequence in the user's read marker, or 0 if she has none. */
export async function readMarkerSequence(
  transaction: Transaction,
  threadId: string,
  userId: string,
): Promise<number> {
  return (await transaction.get(getReadMarkerRef(threadId, userId))).get('sequence') ?? 0;
}

/** Counts the messages after the marker that other users sent. */
export async function countUnreadMessages(
  transaction: Transaction,
  { threadId, userId, sequence }: ReadMarker,
): Promise<number> {
  const messages = getMessagesRef(threadId);
  const laterMessages = messages.where('sequence', '>', sequence);
  const ownLaterMessages = messages.where('senderId', '==', userId).where('sequence', '>', sequence);
  const [later, own] = await Promise.all([
    transaction.get(laterMessages.count()),
    transaction.get(ownLaterMessages.count()),
  ]);
  return later.data().count - own.data().count;
}
