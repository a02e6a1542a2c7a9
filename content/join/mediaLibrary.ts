import { existsSync, readFileSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { getContentHash } from './contentHash';
import { joinMedia } from './joinMedia';
import { getSourceIds, type JoinPlan } from './joinPlan';

/** Part of every joined file's hash. Increment it when `joinMedia` changes its output for the same plan. */
const JOIN_FORMAT_VERSION = 2;

/** Uniform access to committed media files and to the ones that are joined from loops. */
export interface MediaLibrary {
  directory: string;
  isJoined(mediaId: string): boolean;
  /** Returns the ids of the files that `mediaId` needs and `directory` lacks. */
  findMissingFiles(mediaId: string): string[];
  /** Changes whenever the file's content does. A joined file is hashed by its inputs, without joining. */
  getHash(mediaId: string): string;
  writeFile(mediaId: string, outputPath: string): Promise<void>;
}

export function createMediaLibrary(directory: string, plansByMediaId: Map<string, JoinPlan>): MediaLibrary {
  const hasFile = (mediaId: string) => existsSync(path.join(directory, mediaId));
  const hashFile = (mediaId: string) => getContentHash(readFileSync(path.join(directory, mediaId)));
  // A file in `directory`, such as a filmed video, takes precedence over a plan for the same id.
  const findPlan = (mediaId: string) => (hasFile(mediaId) ? undefined : plansByMediaId.get(mediaId));

  return {
    directory,

    isJoined(mediaId) {
      return findPlan(mediaId) !== undefined;
    },

    findMissingFiles(mediaId) {
      const plan = findPlan(mediaId);
      return (plan ? getSourceIds(plan) : [mediaId]).filter((sourceId) => !hasFile(sourceId));
    },

    getHash(mediaId) {
      const plan = findPlan(mediaId);
      if (!plan) return hashFile(mediaId);
      return getContentHash(JSON.stringify([JOIN_FORMAT_VERSION, plan, getSourceIds(plan).map(hashFile)]));
    },

    async writeFile(mediaId, outputPath) {
      const plan = findPlan(mediaId);
      await mkdir(path.dirname(outputPath), { recursive: true });
      if (plan) {
        await joinMedia(plan, directory, outputPath);
      } else {
        await copyFile(path.join(directory, mediaId), outputPath);
      }
    },
  };
}
