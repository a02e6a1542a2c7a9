import { findById, listUnique, removeById } from '@/domain/collections';
import { listLocalPhotoIds, resolveActionPhotoIds, type ResolvedPhotoIds } from '@/domain/photos/localIds';
import { listMemberPhotoIds } from '@/domain/photos/references';
import { idSchema } from '@/domain/validation';
import type { MediaStorage } from '@/types/mediaStorage';

import {
  listQueuedPhotoIds,
  readQueuedPhotos,
  removeQueuedPhoto,
  storeQueuedPhoto,
  type QueuedPhoto,
} from './unsentPhotos';
import type { Replica } from '../sync/replica';
import { createRetryingTask } from '../sync/retryingTask';

export interface UploadQueueState {
  photos: QueuedPhoto[];
  /** Not stored. It serves a form that was opened before an upload ended, and so holds a local id. */
  resolvedIds: ResolvedPhotoIds;
  /** How many uploads failed in the latest run. */
  failedCount: number;
}

export const EMPTY_UPLOAD_QUEUE: UploadQueueState = { photos: [], resolvedIds: {}, failedCount: 0 };

interface UploadQueueListeners {
  onChange(state: UploadQueueState): void;
  /** A local id has left the outbox, so an action may have become sendable. */
  onPhotoResolved(): void;
  /** A photo's file or record is unreadable, and its action goes ahead without it. */
  onPhotoLost(): void;
}

export type UploadQueue = ReturnType<typeof openUploadQueue>;

/** Returns the media id. An id that the server would refuse fails the upload, which keeps its action queued. */
async function uploadFile(mediaStorage: MediaStorage, { id, file, audience }: QueuedPhoto): Promise<string> {
  const mediaId = await mediaStorage.upload(file, audience, id);
  if (idSchema.safeParse(mediaId).success) return mediaId;
  await mediaStorage.remove(mediaId);
  throw new Error(`MediaStorage.upload returned an id that does not match idSchema: "${mediaId}"`);
}

/** Uploads the photos that the outbox of `replica` refers to by local id, and writes their media ids into it. */
export function openUploadQueue(
  replica: Replica,
  mediaStorage: MediaStorage,
  { onChange, onPhotoResolved, onPhotoLost }: UploadQueueListeners,
) {
  const { userId } = replica;
  let state = EMPTY_UPLOAD_QUEUE;
  let isClosed = false;

  function updateState(changes: Partial<UploadQueueState>): void {
    state = { ...state, ...changes };
    if (!isClosed) onChange(state);
  }

  function listOutboxLocalIds(): string[] {
    return listUnique(replica.listOutboxActions().flatMap(listLocalPhotoIds));
  }

  /** A save that was refused or interrupted leaves a photo that no action refers to. */
  async function removeOrphanedPhotos(): Promise<void> {
    const outboxIds = listOutboxLocalIds();
    const orphanedIds = (await listQueuedPhotoIds(userId)).filter((id) => !outboxIds.includes(id));
    for (const localId of orphanedIds) await removeQueuedPhoto(userId, localId);
  }

  async function loadPhotos(): Promise<void> {
    updateState({ photos: await readQueuedPhotos(userId) });
  }

  async function resolvePhoto(localId: string, mediaId: string | null): Promise<void> {
    if (isClosed) return;
    const resolvedIds = { ...state.resolvedIds, [localId]: mediaId };
    updateState({ resolvedIds, photos: removeById(state.photos, localId) });
    await replica.rewriteActions((action) => resolveActionPhotoIds(action, resolvedIds));
    onPhotoResolved();
    await removeQueuedPhoto(userId, localId);
  }

  async function uploadPhoto(localId: string): Promise<void> {
    // After a sign-out, media storage would file the photo under the next user.
    if (isClosed) return;
    const photo = findById(state.photos, localId);
    if (!photo) onPhotoLost();
    await resolvePhoto(localId, photo ? await uploadFile(mediaStorage, photo) : null);
  }

  /** A failed upload blocks no other. Rejects if any failed. */
  async function uploadPhotos(localIds: string[]): Promise<void> {
    const errors: unknown[] = [];
    for (const localId of localIds) await uploadPhoto(localId).catch((error: unknown) => errors.push(error));
    updateState({ failedCount: errors.length });
    if (errors.length > 0) throw errors[0];
  }

  const initialLoad = removeOrphanedPhotos().then(loadPhotos);

  const uploadTask = createRetryingTask(async () => {
    await initialLoad;
    const localIds = listOutboxLocalIds();
    if (localIds.length === 0) return;
    const member = replica.getMember();
    // After a sign-in, the task is retried until the mirror has been fetched.
    if (!member) throw new Error(`The mirror of user ${userId} is not loaded`);

    const currentIds = listMemberPhotoIds(member.summary.profile.photoId, Object.values(member.progress));
    await uploadPhotos(localIds.filter((id) => currentIds.includes(id)));
    // A photo that she has since removed needs no upload. It is resolved last, because the action that it
    // holds back may remove an older photo whose replacement is among the uploads above.
    for (const localId of localIds.filter((id) => !currentIds.includes(id)))
      await resolvePhoto(localId, null);
  });

  return {
    /** Must complete before an action that refers to `photos` is added to the outbox. */
    async storePhotos(photos: QueuedPhoto[]): Promise<void> {
      await initialLoad;
      await Promise.all(photos.map((photo) => storeQueuedPhoto(userId, photo)));
      await loadPhotos();
    },

    /** Runs the uploads without waiting for a retry timer. */
    flush(): Promise<void> {
      updateState({ failedCount: 0 });
      return uploadTask.trigger();
    },

    close(): void {
      isClosed = true;
      uploadTask.stop();
    },
  };
}
