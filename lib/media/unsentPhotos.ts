import type { MediaAudience, MediaFile } from '@/types/mediaStorage';

import { createFileStore, type FileStore } from './fileStore';
import { removeFiles } from './removeFiles';
import { getUserKey, listKeys, readRecords, removeRecords, writeRecord } from '../storage';

/** A photo in the upload queue. It is stored as a record and a file, both named by its local id. */
export interface QueuedPhoto {
  id: string;
  file: MediaFile;
  audience: MediaAudience;
}

/**
 * Holds a copy of each photo that is not uploaded yet, since the system can delete the picker's own file. A
 * file's name is its message's id or its local photo id.
 */
export function openUnsentPhotoStore(userId: string): FileStore {
  return createFileStore(`unsent-photos-${userId}`);
}

function getRecordPrefix(userId: string): string {
  return getUserKey(userId, 'unsent/photos/');
}

export async function storeQueuedPhoto(userId: string, photo: QueuedPhoto): Promise<void> {
  // The record is written first and removed last, so that every file can be found through a record's key.
  await writeRecord(getRecordPrefix(userId) + photo.id, photo);
  await openUnsentPhotoStore(userId).copy(photo.file.uri, photo.id);
}

/** Includes the photos whose record is damaged or whose file is missing. */
export async function listQueuedPhotoIds(userId: string): Promise<string[]> {
  const prefix = getRecordPrefix(userId);
  return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
}

/** The intact photos, each with the URI of its copy, which can differ from one launch to the next. */
export async function readQueuedPhotos(userId: string): Promise<QueuedPhoto[]> {
  const photos = await readRecords<QueuedPhoto>(getRecordPrefix(userId));
  if (photos.length === 0) return [];
  const urisById = await openUnsentPhotoStore(userId).list();
  return photos.flatMap((photo) => {
    const uri = urisById[photo.id];
    return uri ? [{ ...photo, file: { ...photo.file, uri } }] : [];
  });
}

export async function removeQueuedPhoto(userId: string, photoId: string): Promise<void> {
  await removeFiles(openUnsentPhotoStore(userId), (fileName) => fileName === photoId);
  await removeRecords([getRecordPrefix(userId) + photoId]);
}
