import type { ActionPayload } from '../actions/schema';
import { mergeProgressYears, type ProgressYear } from '../progress/entries';

/** The ids of her profile photo and of her entries' photos. */
export function listMemberPhotoIds(profilePhotoId: string | null, progressYears: ProgressYear[]): string[] {
  const entryPhotoIds = mergeProgressYears(progressYears).flatMap((entry) => entry.photoIds);
  return profilePhotoId ? [profilePhotoId, ...entryPhotoIds] : entryPhotoIds;
}

/** The ids of the photos that `action` adds or keeps. */
export function listActionPhotoIds(action: ActionPayload): string[] {
  if (action.type === 'saveProgressEntry') return action.entry.photoIds;
  return action.type === 'updateProfile' && action.changes.photoId ? [action.changes.photoId] : [];
}
