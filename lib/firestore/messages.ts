import {
  collection,
  doc,
  FieldPath,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Timestamp,
} from 'firebase/firestore';

import type { Message, ReadMarker, Thread } from '@/domain/community/threads';
import type { Observer } from '@/types/observer';

import { watchDocument, watchQuery } from './listeners';
import { decodeSnapshot } from './snapshots';

function getCollection(path: string) {
  return collection(getFirestore(), path);
}

/** Latest first. */
export function watchThreads(userId: string, observer: Observer<Thread[]>): () => void {
  const threads = query(
    getCollection('threads'),
    where('readerIds', 'array-contains', userId),
    orderBy('lastMessageAt', 'desc'),
  );
  return watchQuery<Thread>(threads, observer);
}

/** Firestore serves this by merging single-field indexes, which requires that the query has no `orderBy`. */
export function watchUnreadThreads(
  userId: string,
  maxCount: number,
  observer: Observer<Thread[]>,
): () => void {
  const threads = query(
    getCollection('threads'),
    where('readerIds', 'array-contains', userId),
    where(new FieldPath('hasUnread', userId), '==', true),
    limit(maxCount),
  );
  return watchQuery<Thread>(threads, observer);
}

export function watchThread(threadId: string, observer: Observer<Thread | null>): () => void {
  return watchDocument(`threads/${threadId}`, observer);
}

function queryMessagesAfter(threadId: string, sequence: number) {
  return query(
    getCollection(`threads/${threadId}/messages`),
    where('sequence', '>', sequence),
    orderBy('sequence', 'desc'),
  );
}

export function watchMessagesAfter(
  threadId: string,
  sequence: number,
  observer: Observer<Message[]>,
): () => void {
  return watchQuery<Message>(queryMessagesAfter(threadId, sequence), observer);
}

export async function fetchMessagesBetween(
  threadId: string,
  afterSequence: number,
  lastSequence: number,
): Promise<Message[]> {
  const snapshot = await getDocsFromServer(
    query(queryMessagesAfter(threadId, afterSequence), where('sequence', '<=', lastSequence)),
  );
  return snapshot.docs.map((document) => decodeSnapshot<Message>(document));
}

export async function hasMessage(threadId: string, messageId: string): Promise<boolean> {
  return (await getDocFromServer(doc(getCollection(`threads/${threadId}/messages`), messageId))).exists();
}

export function watchThreadMarkers(threadId: string, observer: Observer<ReadMarker[]>): () => void {
  return watchQuery<ReadMarker>(
    query(getCollection('readMarkers'), where('threadId', '==', threadId)),
    observer,
  );
}

export function writePresence(staffId: string): Promise<void> {
  return setDoc(doc(getCollection('presence'), staffId), { lastActiveAt: serverTimestamp() });
}

export function watchLastActive(staffId: string, observer: Observer<number | null>): () => void {
  return watchDocument<{ lastActiveAt: Timestamp }>(`presence/${staffId}`, {
    ...observer,
    next: (presence) => observer.next(presence?.lastActiveAt.toMillis() ?? null),
  });
}
