import { findActionDefinition } from '../actions/registry';
import type { ActionPayload } from '../actions/schema';
import { mergeProgressYears } from '../progress/entries';
import type { ProgressYear } from '../progress/types';

/** The ids of her profile photo and of her entries' photos. */
export function listMemberPhotoIds(profilePhotoId: string | null, progressYears: ProgressYear[]): string[] {
  const entryPhotoIds = mergeProgressYears(progressYears).flatMap((entry) => entry.photoIds);
  return profilePhotoId ? [profilePhotoId, ...entryPhotoIds] : entryPhotoIds;
}

/** The ids of the photos that `action` adds or keeps. */
export function listActionPhotoIds(action: ActionPayload): string[] {
  return findActionDefinition(action.type)?.listPhotoIds?.(action).keptIds ?? [];
}
