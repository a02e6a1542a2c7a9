import isEqual from 'fast-deep-equal';

import { listUnique } from '@/domain/collections';
import { isLocalPhotoId } from '@/domain/photos/localIds';
import { listActionPhotoIds, listMemberPhotoIds } from '@/domain/photos/references';
import type { ProgressYear } from '@/domain/progress/types';
import type { MediaStorage } from '@/types/mediaStorage';

import { getUserKey, readRecord, writeRecord } from '../storage';
import type { Replica } from '../sync/replica';
import { createRetryingTask } from '../sync/retryingTask';

/** The parts of the mirror and the outbox that can refer to a photo. */
interface PhotoReferences {
  profilePhotoId: string | null;
  progressYears: ProgressYear[];
  outboxPhotoIds: string[];
}

/** Null while the mirror is missing, since her references are then unknown. */
function getPhotoReferences(replica: Replica): PhotoReferences | null {
  const mirror = replica.getMirror();
  if (!mirror?.summary) return null;
  return {
    profilePhotoId: mirror.summary.profile.photoId,
    progressYears: mirror.progress,
    outboxPhotoIds: replica.listOutboxActions().flatMap(listActionPhotoIds),
  };
}

function listMediaIds({ profilePhotoId, progressYears, outboxPhotoIds }: PhotoReferences): string[] {
  const photoIds = [...listMemberPhotoIds(profilePhotoId, progressYears), ...outboxPhotoIds];
  return photoIds.filter((id) => !isLocalPhotoId(id));
}

export type RemovalQueue = ReturnType<typeof openRemovalQueue>;

/**
 * Removes a photo from media storage when `replica` loses its last reference to it. A replaced photo therefore
 * stays until the server has stored the replacement, and is kept if the server refuses that.
 */
export function openRemovalQueue(replica: Replica, mediaStorage: MediaStorage) {
  const recordKey = getUserKey(replica.userId, 'unsent/photoRemovals');
  let references = getPhotoReferences(replica);
  let pendingIds: string[] = [];
  let isClosed = false;

  async function loadPendingIds(): Promise<void> {
    pendingIds = (await readRecord<string[]>(recordKey)) ?? [];
  }

  async function savePendingIds(mediaIds: string[]): Promise<void> {
    pendingIds = mediaIds;
    if (!isClosed) await writeRecord(recordKey, mediaIds);
  }

  const initialLoad = loadPendingIds();

  const removalTask = createRetryingTask(async () => {
    await initialLoad;
    for (const mediaId of pendingIds) {
      if (isClosed || !references) return;
      // Format version 1 queued a removal before the server had confirmed its action.
      if (!listMediaIds(references).includes(mediaId)) await mediaStorage.remove(mediaId);
      await savePendingIds(pendingIds.filter((id) => id !== mediaId));
    }
  });

  return {
    /** Must be called after every change of `replica`. */
    async enqueueUnreferencedPhotos(): Promise<void> {
      const previousReferences = references;
      references = getPhotoReferences(replica);
      if (!previousReferences || !references || isEqual(previousReferences, references)) return;

      const referencedIds = new Set(listMediaIds(references));
      const unreferencedIds = listMediaIds(previousReferences).filter((id) => !referencedIds.has(id));
      if (unreferencedIds.length === 0) return;
      await initialLoad;
      await savePendingIds(listUnique([...pendingIds, ...unreferencedIds]));
      await removalTask.trigger();
    },

    /** Runs the removals without waiting for a retry timer. */
    flush: removalTask.trigger,

    close(): void {
      isClosed = true;
      removalTask.stop();
    },
  };
}
