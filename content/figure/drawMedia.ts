// Usage: npm run content:draw [-- <move id>...]
// Draws the missing files and redraws those of the named moves. Deletes the files that the catalogue does not use.
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Worker, type JestWorkerFarm } from 'jest-worker';

import { MOVE_IDS, type MoveId } from '../moves/moveIds';
import { listDrawnMediaIds, MEDIA_DIRECTORY } from './encoding/drawnFiles';
import { filterJobOutputs, listOutputIds, listRenderJobs, type RenderJob } from './encoding/renderJobs';

type RenderPool = JestWorkerFarm<typeof import('./encoding/runRenderJob')>;

function parseMoveId(argument: string): MoveId {
  const moveId = MOVE_IDS.find((id) => id === argument);
  if (!moveId)
    throw new Error(`Unknown move id "${argument}"; expected one of MOVE_IDS in content/moves/moveIds.ts`);
  return moveId;
}

async function runJobsInParallel(jobs: RenderJob[]): Promise<void> {
  const workerPath = require.resolve('./encoding/runRenderJob');
  const pool = new Worker(workerPath, { numWorkers: availableParallelism() }) as RenderPool;
  pool.getStderr().pipe(process.stderr);
  try {
    await Promise.all(
      jobs.map(async (job) => {
        await pool.runRenderJob(job, MEDIA_DIRECTORY);
        console.log(`Drew ${listOutputIds([job]).join(' ')}`);
      }),
    );
  } finally {
    await pool.end();
  }
}

async function deleteUnusedFiles(usedMediaIds: string[]): Promise<void> {
  for (const mediaId of listDrawnMediaIds().filter((id) => !usedMediaIds.includes(id))) {
    await rm(path.join(MEDIA_DIRECTORY, mediaId));
    console.log(`Deleted ${mediaId}`);
  }
}

async function drawMedia(commandArguments: string[]): Promise<void> {
  const moveIds = commandArguments.map(parseMoveId);
  const jobs = listRenderJobs();
  const existingIds = listDrawnMediaIds();
  const redrawnIds = listOutputIds(jobs.filter((job) => moveIds.includes(job.shot.moveId)));
  await runJobsInParallel(
    filterJobOutputs(jobs, (id) => redrawnIds.includes(id) || !existingIds.includes(id)),
  );
  await deleteUnusedFiles(listOutputIds(jobs));
}

drawMedia(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
