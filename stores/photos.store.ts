import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { LOCAL_PHOTO_ID_PREFIX } from '@/domain/photos/localIds';
import { openRemovalQueue, type RemovalQueue } from '@/lib/media/removalQueue';
import { EMPTY_UPLOAD_QUEUE, openUploadQueue, type UploadQueue } from '@/lib/media/uploadQueue';
import { getServices } from '@/lib/services';
import type { Replica } from '@/lib/sync/replica';
import { t } from '@/locales';
import type { MediaAudience, MediaFile } from '@/types/mediaStorage';

import { showToast } from './toast.store';

export const useUploadQueueStore = create(() => EMPTY_UPLOAD_QUEUE);

let queues: { uploads: UploadQueue; removals: RemovalQueue } | undefined;

export function openPhotoQueues(replica: Replica, flushOutbox: () => void): void {
  const { mediaStorage } = getServices();
  if (!mediaStorage) return;
  queues = {
    uploads: openUploadQueue(replica, mediaStorage, {
      onChange: (state) => useUploadQueueStore.setState(state),
      onPhotoResolved: flushOutbox,
      onPhotoLost: () =>
        showToast({ kind: 'error', title: t('photos.lostTitle'), body: t('photos.lostMessage') }),
    }),
    removals: openRemovalQueue(replica, mediaStorage),
  };
}

export function closePhotoQueues(): void {
  queues?.uploads.close();
  queues?.removals.close();
  queues = undefined;
  useUploadQueueStore.setState(EMPTY_UPLOAD_QUEUE);
}

export function flushPhotoQueues(): void {
  void queues?.uploads.flush();
  void queues?.removals.flush();
}

export function removeUnreferencedPhotos(): void {
  queues?.removals.enqueueUnreferencedPhotos().catch(console.error);
}

/** Copies `files` into the upload queue, and returns their local ids. */
export async function storeLocalPhotos(files: MediaFile[], audience: MediaAudience): Promise<string[]> {
  if (files.length === 0) return [];
  if (!queues) throw new Error('storeLocalPhotos was called before openPhotoQueues');
  const photos = files.map((file) => ({ id: LOCAL_PHOTO_ID_PREFIX + randomUUID(), file, audience }));
  await queues.uploads.storePhotos(photos);
  return photos.map(({ id }) => id);
}
