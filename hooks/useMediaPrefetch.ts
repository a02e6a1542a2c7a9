import { useEffect } from 'react';

import { listComingWeekWorkoutIds, listWorkoutPictureUrls } from '@/domain/library/offlineMedia';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { cacheMedia, pruneMediaCache, restoreMediaCache } from '@/stores/mediaCache.store';
import { useSessionStore } from '@/stores/session.store';

import { useIsOnline } from './useIsOnline';
import { useMember } from './useMember';

/** Keeps the GIFs of the coming week's workouts on this device. */
export function useMediaPrefetch(): void {
  const { member, catalog, today } = useMember();
  const isConnected = useSessionStore((session) => session.isConnected);
  const isOnline = useIsOnline();
  const joinedWorkoutIds = listComingWeekWorkoutIds(member, today).join();

  useEffect(() => {
    void restoreMediaCache();
  }, []);

  useEffect(() => {
    if (!isConnected || !isOnline) return;
    const abortController = new AbortController();
    const task = createRetryingTask(async () => {
      const urls = joinedWorkoutIds
        .split(',')
        .flatMap((workoutId) => listWorkoutPictureUrls(catalog, workoutId));
      await cacheMedia(urls, abortController.signal);
      if (!abortController.signal.aborted) await pruneMediaCache(catalog.media.list().map(({ url }) => url));
    });
    task.trigger();
    return () => {
      abortController.abort();
      task.stop();
    };
  }, [catalog, joinedWorkoutIds, isConnected, isOnline]);
}
