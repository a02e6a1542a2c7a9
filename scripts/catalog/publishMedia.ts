import path from 'node:path';

import type { MediaLibrary } from '@/content/join/mediaLibrary';

import { isExternalMedia } from './mediaReferences';

/** Returns the address of `mediaId` under `baseUrl`. Its `v` parameter invalidates cached copies. */
export function getMediaUrl(mediaId: string, baseUrl: string, library: MediaLibrary): string {
  if (isExternalMedia(mediaId)) return mediaId;
  return `${baseUrl.replace(/\/$/, '')}/${encodeURI(mediaId)}?v=${library.getHash(mediaId)}`;
}

/** Writes the files of `mediaIds` to `outputDirectory`, in the layout that `getMediaUrl` addresses. */
export async function writeMediaDirectory(
  mediaIds: string[],
  outputDirectory: string,
  library: MediaLibrary,
): Promise<void> {
  for (const mediaId of mediaIds) {
    if (!isExternalMedia(mediaId)) await library.writeFile(mediaId, path.join(outputDirectory, mediaId));
  }
}
