import { useEffect } from 'react';

import {
  listMusicUrls,
  listPrefetchItems,
  listPrefetchUrls,
  listResumedWorkoutItems,
} from '@/domain/library/offlineMedia';
import { isPausedOn } from '@/domain/schedule/pauses';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { cacheMedia, pruneMediaCache } from '@/stores/mediaCache.store';
import { useMemberStore } from '@/stores/member.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { useMember } from '../member/useMember';

/** Keeps the coming week's GIFs, her next meditations and, if she uses it, the workout music on this device. */
export function useMediaPrefetch(): void {
  const catalog = useMember((state) => state.catalog);
  const items = useMember(({ member, today }) => listPrefetchItems(member, today));
  const pausedDate = useMember(({ summary, today }) => (isPausedOn(summary, today) ? today : null));
  const isBackendReady = useAuthStore((auth) => auth.isBackendReady);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const usesMusic = usePreferencesStore((preferences) => preferences.isMusicOnByFormat.gif);

  useEffect(() => {
    if (!isBackendReady || !isOnline) return;
    const abortController = new AbortController();
    const task = createRetryingTask(async () => {
      // Planned here and not in a selector, which would run the planner on every tick.
      const { member } = useMemberStore.getState();
      const resumedItems =
        member && pausedDate ? listResumedWorkoutItems(member.summary, pausedDate, catalog) : [];
      await cacheMedia(listPrefetchUrls(catalog, [...items, ...resumedItems]), abortController.signal);
      if (usesMusic) await cacheMedia(listMusicUrls(catalog), abortController.signal);
      if (!abortController.signal.aborted) await pruneMediaCache(catalog.media.list().map(({ url }) => url));
    });
    task.trigger();
    return () => {
      abortController.abort();
      task.stop();
    };
  }, [catalog, items, pausedDate, isBackendReady, isOnline, usesMusic]);
}
