import { createFileStore } from '@/lib/media/fileStore';
import { removeFiles } from '@/lib/media/removeFiles';
import { getBackend } from '@/lib/services';
import type { MediaStorage } from '@/types/mediaStorage';

import { devHost, devPorts } from '../devServer';
import { readControls } from './controls';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOADS_URL = `http://${devHost}:${devPorts.media}/uploads`;

async function getSignedInUser() {
  await getBackend();
  return (await import('../emulatorBackend')).getSignedInUser();
}

async function requestUploads(method: string, path: string, body?: Blob): Promise<string> {
  const headers = { Authorization: `Bearer ${await (await getSignedInUser()).getIdToken()}` };
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(UPLOADS_URL + path, { method, headers, body, signal: abortController.signal });
  if (!response.ok) throw new Error(`${method} ${UPLOADS_URL}${path} returned ${response.status}`);
  return response.text();
}

function openUserFiles(userId: string) {
  return createFileStore(`uploads-${userId}`);
}

async function getOwnFiles() {
  return openUserFiles((await getSignedInUser()).uid);
}

async function getRemoteUrl(id: string): Promise<string> {
  return `${UPLOADS_URL}/tickets/${await requestUploads('POST', `/${id}/tickets`)}`;
}

/** Keeps her files in app storage, and on the dev media server for the others who may see them. */
export const mediaStorageStandIn: MediaStorage = {
  async upload(file, audience, idempotencyKey) {
    if ((await readControls()).areUploadsFailing)
      throw new Error('upload was refused because areUploadsFailing is set');
    const query = new URLSearchParams({ ...audience, mimeType: file.mimeType, idempotencyKey });
    const id = await requestUploads('POST', `?${query}`, await (await fetch(file.uri)).blob());
    await (await getOwnFiles()).copy(file.uri, id);
    return id;
  },

  getUrl: async (id) => (await (await getOwnFiles()).list())[id] ?? getRemoteUrl(id),

  async remove(id) {
    await requestUploads('DELETE', `/${id}`);
    await removeFiles(await getOwnFiles(), (fileId) => fileId === id);
  },

  clearCache: (userId) => removeFiles(openUserFiles(userId)),
};
