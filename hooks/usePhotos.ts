import { useEffect, useState } from 'react';

import { getServices } from '@/lib/services';
import { removePhotos, resumePhotoRemovals } from '@/stores/photos.store';
import { useSessionStore } from '@/stores/session.store';

import { useIsOnline } from './useIsOnline';

/** `mediaStorage` is undefined where the entry point handed none in, and photo controls are then absent. */
export function usePhotoStorage() {
  return { mediaStorage: getServices().mediaStorage, removePhotos };
}

export function usePendingPhotoRemovals(): void {
  useEffect(() => {
    void resumePhotoRemovals();
  }, []);
}

/** Undefined while the address is being resolved, and null if the photo cannot be shown. */
export function usePhotoUrl(photoId: string | null): string | null | undefined {
  const isConnected = useSessionStore((session) => session.isConnected);
  const isOnline = useIsOnline();
  const [resolved, setResolved] = useState<{ photoId: string; url: string | null }>();

  useEffect(() => {
    if (!photoId || !isConnected) return;
    let isCurrent = true;
    void Promise.resolve(getServices().mediaStorage?.getUrl(photoId))
      .catch(() => null)
      .then((url) => isCurrent && setResolved({ photoId, url: url ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [photoId, isConnected, isOnline]);

  return resolved?.photoId === photoId ? resolved.url : undefined;
}
