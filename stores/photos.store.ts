import { getServices } from '@/lib/services';
import { createRetryingTask } from '@/lib/sync/retryingTask';

import { createUserStore } from './createUserStore';

/** Photos that she has removed and that media storage has yet to confirm, so that a removal made offline completes. */
const pendingRemovalsStore = createUserStore<string[]>('unsent/photoRemovals', []);

const removalTask = createRetryingTask(async () => {
  for (const photoId of pendingRemovalsStore.getValue()) {
    await getServices().mediaStorage?.remove(photoId);
    await pendingRemovalsStore.setValue(pendingRemovalsStore.getValue().filter((id) => id !== photoId));
  }
});

export async function resumePhotoRemovals(): Promise<void> {
  await pendingRemovalsStore.waitUntilLoaded();
  await removalTask.trigger();
}

export async function removePhotos(photoIds: string[]): Promise<void> {
  await pendingRemovalsStore.waitUntilLoaded();
  await pendingRemovalsStore.setValue([...pendingRemovalsStore.getValue(), ...photoIds]);
  void removalTask.trigger();
}
