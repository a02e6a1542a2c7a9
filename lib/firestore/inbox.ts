import { collection, getFirestore, limit, orderBy, query, where } from 'firebase/firestore';

import { rankByScore } from '@/domain/collections';
import type { Thread } from '@/domain/community/threads';
import type { Observer } from '@/types/observer';

import { watchQueryUnion } from './listeners';

function getThreads() {
  return collection(getFirestore(), 'threads');
}

/** Her own and her covered threads in which a member awaits a reply, from the longest wait. */
export function watchWaitingThreads(
  staffId: string,
  maxCount: number,
  observer: Observer<Thread[]>,
): () => void {
  const ownThreads = query(
    getThreads(),
    where('readerIds', 'array-contains', staffId),
    where('waitingSince', '>', 0),
    orderBy('waitingSince'),
    limit(maxCount),
  );
  const coveredThreads = query(
    getThreads(),
    where('coverGrant.staffIds', 'array-contains', staffId),
    where('waitingSince', '>', 0),
    orderBy('waitingSince'),
    limit(maxCount),
  );
  return watchQueryUnion<Thread>([ownThreads, coveredThreads], {
    ...observer,
    next: (threads) =>
      observer.next(rankByScore(threads, ({ waitingSince }) => -(waitingSince ?? 0)).slice(0, maxCount)),
  });
}

/** Her own and her covered threads that have a message, from the latest. */
export function watchInboxThreads(
  staffId: string,
  maxCount: number,
  observer: Observer<Thread[]>,
): () => void {
  const ownThreads = query(
    getThreads(),
    where('readerIds', 'array-contains', staffId),
    where('lastMessageAt', '>', 0),
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  );
  const coveredThreads = query(
    getThreads(),
    where('coverGrant.staffIds', 'array-contains', staffId),
    where('lastMessageAt', '>', 0),
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  );
  return watchQueryUnion<Thread>([ownThreads, coveredThreads], {
    ...observer,
    next: (threads) =>
      observer.next(rankByScore(threads, ({ lastMessageAt }) => lastMessageAt).slice(0, maxCount)),
  });
}
