import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { findById } from '@/domain/collections';
import { listProgressEntries } from '@/domain/progress/entries';
import { isEmptyEntry, type ProgressEntry } from '@/domain/progress/schema';
import type { MediaFile } from '@/types/mediaStorage';

import { useMember } from './useMember';
import { usePhotoStorage } from './usePhotos';

/** An uploaded photo's id, or a picked file that is not uploaded yet. */
export type DraftPhoto = string | MediaFile;

/** Saves and removes one progress entry with its photos. Without `initialEntry`, it makes a new one. */
export function useProgressEntryEditor(initialEntry: ProgressEntry | undefined) {
  const { member, dispatch } = useMember();
  const { mediaStorage, removePhotos } = usePhotoStorage();
  const [entryId] = useState(() => initialEntry?.id ?? randomUUID());
  const [photos, setPhotos] = useState<DraftPhoto[]>(initialEntry?.photoIds ?? []);
  const storedEntry = findById(listProgressEntries(member.progress), entryId);
  const storedPhotoIds = storedEntry?.photoIds ?? [];

  async function uploadPhoto(photo: DraftPhoto): Promise<DraftPhoto> {
    return typeof photo === 'string' || !mediaStorage
      ? photo
      : mediaStorage.upload(photo, { kind: 'coach' }).catch(() => photo);
  }

  /** A failed upload holds nothing else back: the rest is saved, and the photo stays here for a retry. */
  async function saveEntry(values: Omit<ProgressEntry, 'id' | 'photoIds'>) {
    const uploadedPhotos = await Promise.all(photos.map(uploadPhoto));
    setPhotos(uploadedPhotos);
    const entry = {
      ...values,
      id: entryId,
      photoIds: uploadedPhotos.filter((photo) => typeof photo === 'string'),
    };
    const hasFailedUpload = entry.photoIds.length < photos.length;
    if (isEmptyEntry(entry)) return hasFailedUpload ? 'uploadFailed' : 'empty';

    if (!(await dispatch({ type: 'saveProgressEntry', entry, previousDate: storedEntry?.date })))
      return 'refused';
    await removePhotos(storedPhotoIds.filter((id) => !entry.photoIds.includes(id)));
    return hasFailedUpload ? 'savedWithoutPhoto' : 'saved';
  }

  async function removeEntry(): Promise<void> {
    if (storedEntry && (await dispatch({ type: 'removeProgressEntry', entryId, date: storedEntry.date })))
      await removePhotos(storedPhotoIds);
  }

  const hasPhotoChanges =
    photos.length !== storedPhotoIds.length || photos.some((photo, index) => photo !== storedPhotoIds[index]);
  return { photos, setPhotos, hasPhotoChanges, saveEntry, removeEntry };
}
