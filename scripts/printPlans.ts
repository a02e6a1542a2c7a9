import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { catalogContent } from '@/content';

import { parsePlanRequests } from './plans/planRequests';
import { serializePlans } from './plans/serializePlans';
import { runScript, ScriptError } from './support/runScript';

function readInputFile(filePath: string): Promise<Buffer> {
  // npm runs a script in the project's root, and sets INIT_CWD to the caller's directory.
  return readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).catch((error: Error) => {
    throw new ScriptError(`Cannot read FILE: ${error.message}`);
  });
}

runScript(async () => {
  const [filePath, ...otherArguments] = process.argv.slice(2);
  if (!filePath || otherArguments.length > 0)
    throw new ScriptError('Usage: npm run --silent plan:print -- FILE');

  const requests = parsePlanRequests(await readInputFile(filePath));
  const output = serializePlans(requests, { ...catalogContent, media: [] });
  await pipeline(output, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough.
    if (error.code !== 'EPIPE') throw error;
  });
});
