import { useMemo } from 'react';

import { getWorkoutMedia } from '@/domain/library/offlineMedia';
import { getCacheKey } from '@/lib/media/cacheKey';
import { cacheMedia, useMediaCacheStore } from '@/stores/mediaCache.store';

import { useMember } from '../member/useMember';
import { useMovePreferences } from '../member/useMovePreferences';

export function useOfflineWorkout(workoutId: string) {
  const catalog = useMember((state) => state.catalog);
  const preferences = useMovePreferences();
  const { requiredUrls, optionalUrls } = useMemo(
    () => getWorkoutMedia(catalog, workoutId, preferences),
    [catalog, workoutId, preferences],
  );
  const cacheKeys = useMemo(() => requiredUrls.map(getCacheKey), [requiredUrls]);
  const hasGifs = requiredUrls.length > 0;
  const isSaved = useMediaCacheStore((urisByKey) => hasGifs && cacheKeys.every((key) => urisByKey[key]));
  return { hasGifs, isSaved, save: () => cacheMedia([...requiredUrls, ...optionalUrls]) };
}
