// A worker thread's entry. Its `workerData` is the catalogue, and it answers plan requests with their reports as JSON.

import { parentPort, workerData } from 'node:worker_threads';

import { createCatalog } from '@/domain/catalog/catalog';
import type { PublishedContent } from '@/domain/catalog/published';

import { buildPlanReport } from './planReport';
import type { PlanRequest } from './planRequests';

const content: PublishedContent = workerData;
const catalog = createCatalog('local', (section) => content[section]);

parentPort?.on('message', (requests: PlanRequest[]) => {
  parentPort?.postMessage(requests.map((request) => JSON.stringify(buildPlanReport(request, catalog))));
});
