import { useEffect, useEffectEvent } from 'react';

import { listItemMediaUrls, listPrefetchItems } from '@/domain/library/offlineMedia';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { cacheMedia, pruneMediaCache, restoreMediaCache } from '@/stores/mediaCache.store';
import { useSessionStore } from '@/stores/session.store';

import { useIsOnline } from '../device/useIsOnline';
import { useMember } from '../member/useMember';

/** Keeps the GIFs of the coming week's workouts, and the audio of her next meditations, on this device. */
export function useMediaPrefetch(): void {
  const { member, catalog, today } = useMember();
  const isConnected = useSessionStore((session) => session.isConnected);
  const isOnline = useIsOnline();
  const items = listPrefetchItems(member, today);
  const joinedContentIds = items.map((item) => item.refId).join();
  const listUrls = useEffectEvent(() => items.flatMap((item) => listItemMediaUrls(catalog, item)));

  useEffect(() => {
    void restoreMediaCache();
  }, []);

  useEffect(() => {
    if (!isConnected || !isOnline) return;
    const abortController = new AbortController();
    const task = createRetryingTask(async () => {
      await cacheMedia(listUrls(), abortController.signal);
      if (!abortController.signal.aborted) await pruneMediaCache(catalog.media.list().map(({ url }) => url));
    });
    task.trigger();
    return () => {
      abortController.abort();
      task.stop();
    };
  }, [catalog, joinedContentIds, isConnected, isOnline]);
}
