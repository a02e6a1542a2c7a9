import { compareStrings, listUnique } from '../collections';

/** An entry's photos as a two-phase set: a photo stays until a removal names it, and then stays removed. */
export interface PhotoHistory {
  keptIds: string[];
  removedIds: string[];
}

/** The result is the same for any order and any repetition of `histories`. */
export function mergePhotoHistories(histories: PhotoHistory[]): PhotoHistory {
  const mergeIds = (field: keyof PhotoHistory) =>
    listUnique(histories.flatMap((history) => history[field])).sort(compareStrings);
  const removedIds = mergeIds('removedIds');
  return { keptIds: mergeIds('keptIds').filter((id) => !removedIds.includes(id)), removedIds };
}
