import { catalog } from '@/test/support/catalog';

import { MAX_SET_WEIGHT_KG } from '../limits';
import { stepWeight } from './weightSteps';
import { toDisplayWeight, toWeightKg } from '../sets/weight';

function stepDisplayWeight({ units, moveId, from, direction, owned = [] }) {
  const ownedWeightsKg = { dumbbells: owned.map((value) => toWeightKg(value, units)), kettlebell: [] };
  const move = catalog.moves.find(moveId);
  return toDisplayWeight(
    stepWeight(toWeightKg(from, units), direction, move, { units, ownedWeightsKg }),
    units,
  );
}

it.each([
  { units: 'metric', moveId: 'biceps-curl', from: 9, direction: 1, to: 10 },
  { units: 'metric', moveId: 'biceps-curl', from: 12, direction: -1, to: 10 },
  { units: 'metric', moveId: 'barbell-deadlift', from: 41, direction: 1, to: 42.5 },
  { units: 'metric', moveId: 'barbell-deadlift', from: 10, direction: -1, to: 7.5 },
  { units: 'imperial', moveId: 'biceps-curl', from: 20, direction: 1, to: 25 },
  { units: 'imperial', moveId: 'lat-pulldown', from: 50, direction: -1, to: 45 },
])('steps $moveId from $from to $to in $units units', (step) => {
  expect(stepDisplayWeight(step)).toBe(step.to);
});

it('stops at a weight that she owns', () => {
  expect(
    stepDisplayWeight({ units: 'imperial', moveId: 'biceps-curl', from: 7.5, direction: 1, owned: [8] }),
  ).toBe(8);
});

it('passes the heaviest weight that she owns', () => {
  expect(
    stepDisplayWeight({ units: 'metric', moveId: 'biceps-curl', from: 5, direction: 1, owned: [5] }),
  ).toBe(6);
});

it.each([
  { from: 0, direction: -1 },
  { from: MAX_SET_WEIGHT_KG, direction: 1 },
])('stays at the bound of $from kg', (step) => {
  expect(stepDisplayWeight({ units: 'metric', moveId: 'leg-press', ...step })).toBe(step.from);
});
