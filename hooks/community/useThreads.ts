import { useEffect } from 'react';

import type { Thread } from '@/domain/community/threads';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { cachedThreadsStore, cacheThreads } from '@/stores/conversations.store';

import { useRemoteSubscription } from '../data/useRemoteData';

export function useThreads() {
  const userId = useAuthStore(selectUserId);
  const threads = useRemoteSubscription<Thread[]>(['threads', userId], ({ messages }, observer) =>
    messages.watchThreads(userId, observer),
  );
  const cachedThreads = cachedThreadsStore.useStore((state) => state.value);

  useEffect(() => {
    if (threads.data) cacheThreads(threads.data).catch(console.warn);
  }, [threads.data]);

  return { ...threads, data: threads.data ?? cachedThreads ?? undefined };
}

/** The threads whose cover grant names this coach. */
export function useCoveredThreads(): Thread[] {
  const userId = useAuthStore(selectUserId);
  return (
    useRemoteSubscription<Thread[]>(['coveredThreads', userId], ({ messages }, observer) =>
      messages.watchCoveredThreads(userId, observer),
    ).data ?? []
  );
}
