import { findById } from '@/domain/collections';
import { isLocalPhotoId, resolvePhotoId } from '@/domain/photos/localIds';
import { getServices } from '@/lib/services';
import { useUploadQueueStore } from '@/stores/photos.store';

import { useRemoteValue } from '../data/useRemoteData';

function useUploadedPhotoUrl(mediaId: string | null): string | null | undefined {
  const { data: url, error } = useRemoteValue(
    mediaId ? ['photoUrl', mediaId] : null,
    async () => (await getServices().mediaStorage?.getUrl(mediaId ?? '')) ?? null,
  );
  if (!mediaId) return null;
  return url === undefined && error ? null : url;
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
