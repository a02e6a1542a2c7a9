import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { catalogContent } from '@/content';
import { createCatalog } from '@/domain/catalog/catalog';
import type { PublishedContent } from '@/domain/catalog/published';

import { buildPlanReport } from './plans/planReport';
import { parsePlanRequests, type PlanRequest } from './plans/planRequests';
import { runScript, ScriptError } from './support/runScript';

function readInputFile(filePath: string): Promise<Buffer> {
  // npm runs a script in the project's root, and sets INIT_CWD to the caller's directory.
  return readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).catch((error: Error) => {
    throw new ScriptError(`Cannot read FILE: ${error.message}`);
  });
}

/** Yields a JSON array one plan at a time, since thousands of plans exceed the maximum length of a string. */
function* serializePlans(requests: PlanRequest[]): Generator<string> {
  const content: PublishedContent = { ...catalogContent, media: [] };
  const catalog = createCatalog('local', (section) => content[section]);
  yield '[';
  for (const [index, request] of requests.entries()) {
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(buildPlanReport(request, catalog))}`;
  }
  yield '\n]\n';
}

runScript(async () => {
  const [filePath, ...otherArguments] = process.argv.slice(2);
  if (!filePath || otherArguments.length > 0)
    throw new ScriptError('Usage: npm run --silent plan:print -- FILE');

  const requests = parsePlanRequests(await readInputFile(filePath));
  await pipeline(serializePlans(requests), process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough.
    if (error.code !== 'EPIPE') throw error;
  });
});
