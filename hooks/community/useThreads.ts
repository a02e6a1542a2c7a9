import { useEffect } from 'react';

import { sumBy } from '@/domain/collections';
import {
  countUnread,
  hasIncomingLastMessage,
  type ReadMarker,
  type Thread,
} from '@/domain/community/threads';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { cachedThreadsStore } from '@/stores/messages.store';

import { useRemoteSubscription } from '../data/useRemoteData';

/** The header counts only her latest threads, so that the reads of a launch do not grow with her connections. */
const HEADER_THREAD_COUNT = 6;

export type ListedThread = Thread & { unreadCount: number };

export function useThreads() {
  const userId = useAuthStore(selectUserId);
  const threads = useRemoteSubscription<Thread[]>(['threads', userId], ({ messages }, observer) =>
    messages.watchThreads(userId, undefined, observer),
  );
  const { data: markers } = useRemoteSubscription<ReadMarker[]>(
    ['ownMarkers', userId, 'all'],
    ({ messages }, observer) => messages.watchOwnMarkers(userId, 'all', observer),
  );
  const cachedThreads = cachedThreadsStore.useStore((state) => state.value);

  useEffect(() => {
    if (threads.data) void cachedThreadsStore.setValue(threads.data);
  }, [threads.data]);

  const data = (threads.data ?? cachedThreads)?.map((thread): ListedThread => ({
    ...thread,
    unreadCount: markers ? countUnread(thread, userId, markers) : 0,
  }));
  return { ...threads, data };
}

export function useFlaggedThreads(): Thread[] {
  return (
    useRemoteSubscription<Thread[]>(['flaggedThreads'], ({ messages }, observer) =>
      messages.watchFlaggedThreads(observer),
    ).data ?? []
  );
}

export function useRecentUnreadCount(): number {
  const userId = useAuthStore(selectUserId);
  const { data: threads = [] } = useRemoteSubscription<Thread[]>(
    ['recentThreads', userId],
    ({ messages }, observer) => messages.watchThreads(userId, HEADER_THREAD_COUNT, observer),
  );
  const threadIds = threads
    .filter((thread) => hasIncomingLastMessage(thread, userId))
    .map(({ id }) => id)
    .sort();
  const { data: markers } = useRemoteSubscription<ReadMarker[]>(
    threadIds.length > 0 ? ['ownMarkers', userId, threadIds] : null,
    ({ messages }, observer) => messages.watchOwnMarkers(userId, threadIds, observer),
  );
  return markers ? sumBy(threads, (thread) => countUnread(thread, userId, markers)) : 0;
}
