import { useMemo } from 'react';

import { listWorkoutPictureUrls } from '@/domain/library/offlineMedia';
import { getCacheKey } from '@/lib/media/cacheKey';
import { cacheMedia, useMediaCacheStore } from '@/stores/mediaCache.store';

import { useMember } from '../member/useMember';

export function useOfflineWorkout(workoutId: string) {
  const catalog = useMember((state) => state.catalog);
  const urls = useMemo(() => listWorkoutPictureUrls(catalog, workoutId), [catalog, workoutId]);
  const cacheKeys = useMemo(() => urls.map(getCacheKey), [urls]);
  const hasGifs = urls.length > 0;
  const isSaved = useMediaCacheStore((urisByKey) => hasGifs && cacheKeys.every((key) => urisByKey[key]));
  return { hasGifs, isSaved, save: () => cacheMedia(urls) };
}
