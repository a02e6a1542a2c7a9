import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import type { MediaLibrary } from '@/content/join/mediaLibrary';
import { Router } from 'express';

/** Serves the full-length files of `library`, joining each into `cacheDirectory` on its first request. */
export function createJoinedMediaRouter(library: MediaLibrary, cacheDirectory: string): Router {
  const pendingJoins = new Map<string, Promise<void>>();

  /** Renames the finished file into place, so that another stack never serves a partial one. */
  async function joinAtomically(mediaId: string, cachePath: string): Promise<void> {
    const tempPath = `${cachePath}.${process.pid}.tmp`;
    await library.writeFile(mediaId, tempPath);
    await rename(tempPath, cachePath);
  }

  /** Concurrent requests for one file share a single join. */
  async function ensureCached(mediaId: string, cachePath: string): Promise<void> {
    if (!existsSync(cachePath) && !pendingJoins.has(cachePath)) {
      const pendingJoin = joinAtomically(mediaId, cachePath).finally(() => pendingJoins.delete(cachePath));
      pendingJoins.set(cachePath, pendingJoin);
    }
    await pendingJoins.get(cachePath);
  }

  return Router().get('/:hash/*segments', async (request, response, next) => {
    const mediaId = request.params.segments.join('/');
    if (!library.isJoined(mediaId)) return next();

    const fileName = library.getHash(mediaId) + path.extname(mediaId);
    await ensureCached(mediaId, path.join(cacheDirectory, fileName));
    response.sendFile(fileName, { root: cacheDirectory });
  });
}
