import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Upload } from './uploadAccess';

/** Keeps each upload in `directory` as two files, its content and its `Upload` record. */
export function openUploadStore(directory: string) {
  mkdirSync(directory, { recursive: true });
  const getPath = (uploadId: string, extension: 'json' | 'bin') =>
    path.join(directory, `${path.basename(uploadId)}.${extension}`);

  function readUpload(uploadId: string): Upload | null {
    const recordPath = getPath(uploadId, 'json');
    return existsSync(recordPath) ? JSON.parse(readFileSync(recordPath, 'utf8')) : null;
  }

  return {
    readUpload,
    readContent: (uploadId: string) => readFileSync(getPath(uploadId, 'bin')),

    listUploadIds(ownerId: string): string[] {
      return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.bin'))
        .map((fileName) => path.parse(fileName).name)
        .filter((uploadId) => readUpload(uploadId)?.ownerId === ownerId);
    },

    /** Returns its id. The record is written first, so another process never lists an upload with a partial one. */
    addUpload(upload: Upload, content: Buffer, idempotencyKey: string = randomUUID()): string {
      const uploadId = createHash('sha256').update(`${upload.ownerId}/${idempotencyKey}`).digest('hex');
      writeFileSync(getPath(uploadId, 'json'), JSON.stringify(upload));
      writeFileSync(getPath(uploadId, 'bin'), content);
      return uploadId;
    },

    removeUpload(uploadId: string): void {
      rmSync(getPath(uploadId, 'bin'), { force: true });
      rmSync(getPath(uploadId, 'json'), { force: true });
    },
  };
}
