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

const SEED = 20270104;
const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 30);
const ACTION_TYPES = new Set(ACTION_DEFINITIONS.map(({ type }) => type));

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
  const deliveries = fc.sample(stepsArbitrary, { seed: SEED, numRuns: RUN_COUNT }).flatMap(simulateHistory);
  expect(new Set(deliveries.map(({ action }) => action.type))).toEqual(ACTION_TYPES);
});

it('gives the same visible state in any causal order, with duplicates and wrong clocks', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const history = simulateHistory(steps);
      fc.pre(history.length > 0);
      const redelivered = addDuplicateDeliveries(reorderDeliveries(history));
      expect(getVisibleState(applyInBatches(redelivered))).toEqual(getVisibleState(applyDeliveries(history)));
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
