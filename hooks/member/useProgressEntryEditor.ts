import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { findById } from '@/domain/collections';
import { MAX_PHOTOS_PER_ENTRY } from '@/domain/limits';
import { listProgressEntries } from '@/domain/progress/entries';
import type { ProgressEntry } from '@/domain/progress/schema';
import { dispatchWithPhotos } from '@/stores/member.store';
import type { MediaFile } from '@/types/mediaStorage';

import { useMember } from './useMember';

/** A saved photo's id, or a file that she has picked in this form. */
export type DraftPhoto = string | MediaFile;

/** Saves and removes one progress entry with its photos. Without `initialEntry`, it makes a new one. */
export function useProgressEntryEditor(initialEntry: ProgressEntry | undefined) {
  const member = useMember((state) => state.member);
  const initialPhotoIds = initialEntry?.photoIds ?? [];
  const [entryId] = useState(() => initialEntry?.id ?? randomUUID());
  const [photos, setPhotos] = useState<DraftPhoto[]>(initialPhotoIds);
  const keptPhotoIds = photos.filter((photo) => typeof photo === 'string');
  const newFiles = photos.filter((photo) => typeof photo !== 'string');
  const removedPhotoIds = initialPhotoIds.filter((id) => !keptPhotoIds.includes(id));
  const findStoredEntry = () => findById(listProgressEntries(member.progress), entryId);

  /** Resolves to whether the entry was saved. */
  function saveEntry(values: Omit<ProgressEntry, 'id' | 'photoIds'>): Promise<boolean> {
    return dispatchWithPhotos(newFiles, { kind: 'coach' }, (newPhotoIds) => ({
      type: 'saveProgressEntry',
      // Two phones' photos can exceed the limit together. An omitted photo stays, since no removal names it.
      entry: {
        ...values,
        id: entryId,
        photoIds: [...keptPhotoIds, ...newPhotoIds].slice(0, MAX_PHOTOS_PER_ENTRY),
      },
      previousDate: findStoredEntry()?.date,
      removedPhotoIds,
    }));
  }

  /** Resolves to whether the entry is gone. */
  async function removeEntry(): Promise<boolean> {
    const entry = findStoredEntry();
    if (!entry) return true;
    return dispatchWithPhotos([], { kind: 'coach' }, () => ({
      type: 'removeProgressEntry',
      entryId,
      date: entry.date,
      removedPhotoIds: entry.photoIds,
    }));
  }

  return {
    photos,
    hasPhotoChanges: newFiles.length > 0 || removedPhotoIds.length > 0,
    addPhoto: (file: MediaFile) => setPhotos((current) => [...current, file]),
    removePhoto: (photo: DraftPhoto) => setPhotos((current) => current.filter((other) => other !== photo)),
    saveEntry,
    removeEntry,
  };
}
