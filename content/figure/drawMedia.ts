// Usage: npm run content:draw [-- <move id>...]
import path from 'node:path';

import { MOVE_IDS, type MoveId } from '../moves/moveIds';
import { getRenderJobs } from './encoding/renderJobs';
import { runRenderJob } from './encoding/runRenderJob';

const MEDIA_DIRECTORY = path.join(__dirname, '..', 'media');

function parseMoveId(argument: string): MoveId {
  const moveId = MOVE_IDS.find((id) => id === argument);
  if (!moveId)
    throw new Error(`Unknown move id "${argument}"; expected one of MOVE_IDS in content/moves/moveIds.ts`);
  return moveId;
}

async function drawMedia(commandArguments: string[]): Promise<void> {
  const moveIds = commandArguments.length > 0 ? commandArguments.map(parseMoveId) : MOVE_IDS;
  for (const job of moveIds.flatMap(getRenderJobs)) {
    await runRenderJob(job, MEDIA_DIRECTORY);
    console.log(job.outputs.map(({ mediaId }) => mediaId).join(' '));
  }
}

drawMedia(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
