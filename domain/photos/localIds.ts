import { findActionDefinition } from '../actions/registry';
import type { ActionPayload } from '../actions/schema';

/** Media storage assigns a photo's id on upload. Until then, actions refer to the photo by a local id. */
export const LOCAL_PHOTO_ID_PREFIX = 'local-photo-';

/** Maps a local id to its media id, or to null if the photo will never be uploaded. */
export type ResolvedPhotoIds = Record<string, string | null>;

export function isLocalPhotoId(photoId: string): boolean {
  return photoId.startsWith(LOCAL_PHOTO_ID_PREFIX);
}

/** The local ids of the photos that `action` adds, keeps or removes. */
export function listLocalPhotoIds(action: ActionPayload): string[] {
  const photos = findActionDefinition(action.type)?.listPhotoIds?.(action);
  return photos ? [...photos.keptIds, ...photos.removedIds].filter(isLocalPhotoId) : [];
}

/** Returns `photoId` itself if `resolvedIds` has no entry for it. */
export function resolvePhotoId(photoId: string, resolvedIds: ResolvedPhotoIds): string | null {
  const resolvedId = isLocalPhotoId(photoId) ? resolvedIds[photoId] : undefined;
  return resolvedId === undefined ? photoId : resolvedId;
}

/** Replaces each resolved local id in `action` with its media id, and omits one that resolved to null. */
export function resolveActionPhotoIds<Payload extends ActionPayload>(
  action: Payload,
  resolvedIds: ResolvedPhotoIds,
): Payload {
  const resolveIds = (photoIds: string[]) => photoIds.flatMap((id) => resolvePhotoId(id, resolvedIds) ?? []);
  return { ...action, ...findActionDefinition(action.type)?.mapPhotoIds?.(action, resolveIds) };
}
