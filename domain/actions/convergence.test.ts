import * as fc from 'fast-check';

import { ACTION_GENERATORS } from '@/test/support/actionGenerators';
import { catalog } from '@/test/support/catalog';
import { applyWithDeclaredReads } from '@/test/support/declaredReads';
import {
  addDuplicateDeliveries,
  applyDeliveries,
  reorderDeliveries,
  simulateHistory,
  stepsArbitrary,
} from '@/test/support/randomHistory';
import { getVisibleState } from '@/test/support/visibleState';

import { ACTION_DEFINITIONS } from './registry';

const SAMPLE_OPTIONS = { seed: 20270104, numRuns: Number(process.env.CONVERGENCE_RUNS ?? 30) };
const ACTION_TYPES = new Set(ACTION_DEFINITIONS.map(({ type }) => type));

// A coach cannot act before onboarding, so a sequence of only coach steps gives an empty history.
const stepSequences = fc
  .sample(stepsArbitrary, SAMPLE_OPTIONS)
  .filter((steps) => steps.some(({ author }) => author !== 'coach'));

const historyCache = new Map();

/** Simulates `steps` on first use, so that a run filtered with `-t` simulates only its own histories. */
function getHistory(steps) {
  if (!historyCache.has(steps)) historyCache.set(steps, simulateHistory(steps));
  return historyCache.get(steps);
}

/** Consecutive deliveries from one author share a batch. */
function splitIntoBatches(deliveries) {
  const batches = [];
  for (const { action, actor, author } of deliveries) {
    if (batches.at(-1)?.author !== author) batches.push({ actor, author, actions: [] });
    batches.at(-1).actions.push(action);
  }
  return batches;
}

/** Applies `deliveries` as the server does: in batches that can read only their declared documents. */
function applyInBatches(deliveries) {
  return splitIntoBatches(deliveries).reduce((state, { actions, actor }) => {
    const { member, refusals } = applyWithDeclaredReads(state, actions, { catalog, actor });
    expect(refusals).toEqual([]);
    return member;
  }, null);
}

it('has a generator for every action type', () => {
  expect(new Set(Object.keys(ACTION_GENERATORS))).toEqual(ACTION_TYPES);
});

it('generates an accepted action of every type', () => {
  const deliveries = stepSequences.flatMap(getHistory);
  expect(new Set(deliveries.map(({ action }) => action.type))).toEqual(ACTION_TYPES);
});

it.each(stepSequences.map((steps) => [steps]))(
  'gives history %# the same visible state in another causal order, with duplicates',
  (steps) => {
    const history = getHistory(steps);
    const redelivered = addDuplicateDeliveries(reorderDeliveries(history));
    expect(getVisibleState(applyInBatches(redelivered))).toEqual(getVisibleState(applyDeliveries(history)));
  },
);
