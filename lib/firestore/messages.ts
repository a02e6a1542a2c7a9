import {
  collection,
  doc,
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
export function watchThreads(
  userId: string,
  maxCount: number | undefined,
  observer: Observer<Thread[]>,
): () => void {
  const threads = query(
    getCollection('threads'),
    where('readerIds', 'array-contains', userId),
    orderBy('lastMessageAt', 'desc'),
  );
  return watchQuery<Thread>(maxCount ? query(threads, limit(maxCount)) : threads, observer);
}

export function watchFlaggedThreads(observer: Observer<Thread[]>): () => void {
  return watchQuery<Thread>(query(getCollection('threads'), where('isFlagged', '==', true)), observer);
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

/** Her markers for `threadIds`, of which there may be 1 to 30, or for all threads. */
export function watchOwnMarkers(
  userId: string,
  threadIds: string[] | 'all',
  observer: Observer<ReadMarker[]>,
): () => void {
  const markers = query(getCollection('readMarkers'), where('userId', '==', userId));
  return watchQuery<ReadMarker>(
    threadIds === 'all' ? markers : query(markers, where('threadId', 'in', threadIds)),
    observer,
  );
}

export function watchThreadMarkers(threadId: string, observer: Observer<ReadMarker[]>): () => void {
  return watchQuery<ReadMarker>(
    query(getCollection('readMarkers'), where('threadId', '==', threadId)),
    observer,
  );
}

export function writeMarker(marker: ReadMarker): Promise<void> {
  return setDoc(doc(getCollection('readMarkers'), `${marker.threadId}_${marker.userId}`), marker);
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
