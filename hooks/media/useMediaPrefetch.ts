import { useEffect } from 'react';

import { listPrefetchItems, listPrefetchUrls } from '@/domain/library/offlineMedia';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { cacheMedia, pruneMediaCache } from '@/stores/mediaCache.store';
import { useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { useMember } from '../member/useMember';

/** Keeps the GIFs of the coming week's workouts, and the audio of her next meditations, on this device. */
export function useMediaPrefetch(): void {
  const catalog = useMember((state) => state.catalog);
  const items = useMember(({ member, today }) => listPrefetchItems(member, today));
  const isBackendReady = useAuthStore((auth) => auth.isBackendReady);
  const isOnline = useDeviceStore((device) => device.isOnline);

  useEffect(() => {
    if (!isBackendReady || !isOnline) return;
    const abortController = new AbortController();
    const task = createRetryingTask(async () => {
      await cacheMedia(listPrefetchUrls(catalog, items), abortController.signal);
      if (!abortController.signal.aborted) await pruneMediaCache(catalog.media.list().map(({ url }) => url));
    });
    task.trigger();
    return () => {
      abortController.abort();
      task.stop();
    };
  }, [catalog, items, isBackendReady, isOnline]);
}
