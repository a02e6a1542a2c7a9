import path from 'node:path';

import type { MediaLibrary } from '@/content/join/mediaLibrary';

import { isExternalMedia } from './mediaReferences';

/**
 * A joined file is published in a directory named by its hash. An older catalogue then keeps the video that
 * matches its chapters.
 */
function getPublishedPath(mediaId: string, library: MediaLibrary): string {
  return library.isJoined(mediaId) ? `${library.getHash(mediaId)}/${mediaId}` : mediaId;
}

/** Returns the address of `mediaId` under `baseUrl`. Its `v` parameter invalidates cached copies. */
export function getMediaUrl(mediaId: string, baseUrl: string, library: MediaLibrary): string {
  if (isExternalMedia(mediaId)) return mediaId;
  const publishedPath = getPublishedPath(mediaId, library);
  return `${baseUrl.replace(/\/$/, '')}/${encodeURI(publishedPath)}?v=${library.getHash(mediaId)}`;
}

/** Writes the files of `mediaIds` to `outputDirectory`, in the layout that `getMediaUrl` addresses. */
export async function writeMediaDirectory(
  mediaIds: string[],
  outputDirectory: string,
  library: MediaLibrary,
): Promise<void> {
  for (const mediaId of mediaIds) {
    if (isExternalMedia(mediaId)) continue;
    await library.writeFile(mediaId, path.join(outputDirectory, getPublishedPath(mediaId, library)));
  }
}
