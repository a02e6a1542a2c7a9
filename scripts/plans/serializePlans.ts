import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import { buildSync } from 'esbuild';

import type { PublishedContent } from '@/domain/catalog/published';
import { splitIntoChunks } from '@/domain/collections';

import type { PlanRequest } from './planRequests';
import { resolveFromRoot } from '../support/paths';

const REQUESTS_PER_TASK = 25;
const MAX_WORKER_COUNT = 8;

/** The workers run a bundle, since tsx adds a getter to each import and a wrapper to each closure, which slow the planner. */
function startWorkers(workerCount: number, content: PublishedContent): Worker[] {
  const { outputFiles } = buildSync({
    entryPoints: [resolveFromRoot('scripts/plans/planWorker.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const source = outputFiles.map(({ text }) => text).join('');
  return Array.from({ length: workerCount }, () => new Worker(source, { eval: true, workerData: content }));
}

async function runTask(worker: Worker, requests: PlanRequest[]): Promise<string[]> {
  worker.postMessage(requests);
  const [reports] = await once(worker, 'message');
  return reports;
}

/** Yields a JSON array of the plans of `requests` in parts, since thousands of plans exceed a string's maximum length. */
export async function* serializePlans(
  requests: PlanRequest[],
  content: PublishedContent,
): AsyncGenerator<string> {
  const tasks = splitIntoChunks(requests, REQUESTS_PER_TASK);
  const poolSize = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const workers = startWorkers(Math.min(poolSize, tasks.length), content);
  try {
    yield '[';
    for (const [batchIndex, batch] of splitIntoChunks(tasks, poolSize).entries()) {
      const reports = await Promise.all(workers.map((worker, index) => runTask(worker, batch[index] ?? [])));
      yield `${batchIndex > 0 ? ',' : ''}\n${reports.flat().join(',\n')}`;
    }
    yield '\n]\n';
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
