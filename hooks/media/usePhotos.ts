import { useEffect, useState } from 'react';

import { findById } from '@/domain/collections';
import { isLocalPhotoId, resolvePhotoId } from '@/domain/photos/localIds';
import { getServices } from '@/lib/services';
import { flushPhotoQueues, useUploadQueueStore } from '@/stores/photos.store';
import { useSessionStore } from '@/stores/session.store';

import { useIsOnline } from '../device/useIsOnline';

/** False where the entry point handed in no media storage, and photo controls are then absent. */
export function useHasMediaStorage(): boolean {
  return getServices().mediaStorage !== undefined;
}

export function useFailedUploads() {
  return { failedCount: useUploadQueueStore((queue) => queue.failedCount), retryUploads: flushPhotoQueues };
}

function useUploadedPhotoUrl(mediaId: string | null): string | null | undefined {
  const isConnected = useSessionStore((session) => session.isConnected);
  const isOnline = useIsOnline();
  const [resolved, setResolved] = useState<{ mediaId: string; url: string | null }>();

  useEffect(() => {
    if (!mediaId || !isConnected) return;
    let isCurrent = true;
    void Promise.resolve(getServices().mediaStorage?.getUrl(mediaId))
      .catch(() => null)
      .then((url) => isCurrent && setResolved({ mediaId, url: url ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [mediaId, isConnected, isOnline]);

  if (!mediaId) return null;
  return resolved?.mediaId === mediaId ? resolved.url : undefined;
}

/** Takes a media id or a local id. Undefined while the URL is loading, and null if the photo cannot be shown. */
export function usePhotoUrl(photoId: string | null): string | null | undefined {
  const currentId = useUploadQueueStore((queue) => photoId && resolvePhotoId(photoId, queue.resolvedIds));
  const isLocal = currentId !== null && isLocalPhotoId(currentId);
  const localUri = useUploadQueueStore((queue) =>
    isLocal ? findById(queue.photos, currentId)?.file.uri : undefined,
  );
  const uploadedUrl = useUploadedPhotoUrl(isLocal ? null : currentId);
  return isLocal ? localUri : uploadedUrl;
}
