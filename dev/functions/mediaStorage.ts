import type { ServerMediaStorage } from '@/functions/src/mediaStorage';

import { openUploadStore } from '../media/uploadStore';

/** Works on the files that the dev media server keeps in `uploadsDirectory`. Its links are data URLs. */
export function createMediaStorageStandIn(uploadsDirectory: string): ServerMediaStorage {
  const { listUploadIds, readContent, readUpload, removeUpload } = openUploadStore(uploadsDirectory);
  const readDataUrl = (id: string) =>
    `data:${readUpload(id)?.mimeType};base64,${readContent(id).toString('base64')}`;

  return {
    listPhotos: async (userId) => listUploadIds(userId).map((id) => ({ id, url: readDataUrl(id) })),
    removePhotos: async (userId) => listUploadIds(userId).forEach(removeUpload),
  };
}
