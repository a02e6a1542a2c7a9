import { useEffect } from 'react';

import { sumBy } from '@/domain/collections';
import { getUnreadCount, type Thread } from '@/domain/community/threads';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';
import { pendingReadsStore, syncUnreadCounts } from '@/stores/readMarkers.store';

import { useRemoteSubscription } from '../data/useRemoteData';

/** The total is exact up to this count, so that a launch reads at most one more thread than that. */
export const MAX_EXACT_UNREAD_COUNT = 9;

/** Sends the reads left from the last launch, and backfills the counts of a version 1 account. */
export function useUnreadCountSync(): void {
  const isBackendReady = useAuthStore((auth) => auth.isBackendReady);
  const hasAccount = useMemberStore(({ account }) => account !== null);

  useEffect(() => {
    if (isBackendReady && hasAccount) void syncUnreadCounts();
  }, [isBackendReady, hasAccount]);
}

/** Her unread messages in `threads`. A thread that she has just read counts as read before the server confirms it. */
export function useUnreadCount(threads: Thread[]): number {
  const userId = useAuthStore(selectUserId);
  const pendingReads = pendingReadsStore.useStore((state) => state.value);
  const isReadLocally = ({ id, messageCount }: Thread) =>
    pendingReads.some(({ threadId, sequence }) => threadId === id && sequence >= messageCount);
  return sumBy(threads, (thread) => (isReadLocally(thread) ? 0 : getUnreadCount(thread, userId)));
}

/** Her unread messages in all threads. Above `MAX_EXACT_UNREAD_COUNT` it is a lower bound. */
export function useTotalUnreadCount(): number {
  const userId = useAuthStore(selectUserId);
  const { data: threads = [] } = useRemoteSubscription<Thread[]>(
    ['unreadThreads', userId],
    ({ messages }, observer) => messages.watchUnreadThreads(userId, MAX_EXACT_UNREAD_COUNT + 1, observer),
  );
  return useUnreadCount(threads);
}
