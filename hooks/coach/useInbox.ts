import { useEffect } from 'react';

import type { Thread } from '@/domain/community/threads';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { cachedThreadsStore, cacheThreads } from '@/stores/conversations.store';

import { usePagedSubscription, type PagedData } from '../data/usePagedSubscription';

const WAITING_PAGE_SIZE = 10;
const INBOX_PAGE_SIZE = 15;

export function useWaitingThreads(): PagedData<Thread> {
  const staffId = useAuthStore(selectUserId);
  const threads = usePagedSubscription<Thread>(
    ['waitingThreads', staffId],
    WAITING_PAGE_SIZE,
    ({ inbox }, maxCount, observer) => inbox.watchWaitingThreads(staffId, maxCount, observer),
  );
  // A coach who was a member still has her own threads, in which she is the one who waits.
  return { ...threads, data: threads.data?.filter(({ coaching }) => coaching?.memberId !== staffId) };
}

function useLiveInboxThreads(): PagedData<Thread> {
  const staffId = useAuthStore(selectUserId);
  return usePagedSubscription<Thread>(
    ['inboxThreads', staffId],
    INBOX_PAGE_SIZE,
    ({ inbox }, maxCount, observer) => inbox.watchInboxThreads(staffId, maxCount, observer),
  );
}

/** Returns this device's copy until the server answers. */
export function useInboxThreads(): PagedData<Thread> {
  const threads = useLiveInboxThreads();
  const cachedThreads = cachedThreadsStore.useStore((state) => state.value);
  return { ...threads, data: threads.data ?? cachedThreads?.filter(({ messageCount }) => messageCount > 0) };
}

/** Stores her own threads of the inbox's first page, which also removes the cached messages of a reassigned member. */
export function useInboxCache(): void {
  const staffId = useAuthStore(selectUserId);
  const { data: threads } = useLiveInboxThreads();

  useEffect(() => {
    if (threads)
      cacheThreads(threads.filter(({ readerIds }) => readerIds.includes(staffId))).catch(console.warn);
  }, [threads, staffId]);
}
