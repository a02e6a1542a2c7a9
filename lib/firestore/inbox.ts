import {
  collection,
  getFirestore,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { rankByScore } from '@/domain/collections';
import type { Thread } from '@/domain/community/threads';
import type { Observer } from '@/types/observer';

import { watchQueryUnion } from './listeners';

/** One query for the threads that `staffId` reads and one for those that she covers, each with `constraints`. */
function createStaffThreadQueries(staffId: string, constraints: QueryConstraint[]) {
  return ['readerIds', 'coverGrant.staffIds'].map((field) =>
    query(collection(getFirestore(), 'threads'), where(field, 'array-contains', staffId), ...constraints),
  );
}

/** Her own and her covered threads in which a member awaits a reply, from the longest wait. */
export function watchWaitingThreads(
  staffId: string,
  maxCount: number,
  observer: Observer<Thread[]>,
): () => void {
  const queries = createStaffThreadQueries(staffId, [
    where('waitingSince', '>', 0),
    orderBy('waitingSince'),
    limit(maxCount),
  ]);
  return watchQueryUnion<Thread>(queries, {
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
  const queries = createStaffThreadQueries(staffId, [
    where('lastMessageAt', '>', 0),
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  ]);
  return watchQueryUnion<Thread>(queries, {
    ...observer,
    next: (threads) =>
      observer.next(rankByScore(threads, ({ lastMessageAt }) => lastMessageAt).slice(0, maxCount)),
  });
}
