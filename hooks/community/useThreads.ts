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
