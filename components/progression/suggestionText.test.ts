import { toWeightKg } from '@/domain/sets/weight';
import { catalog } from '@/test/support/catalog';

import { describeSuggestion } from './suggestionText';

function describeReason({ kind, moveId, units = 'metric', weight = 0 }) {
  const { progression } = catalog.moves.find(moveId);
  return describeSuggestion(
    { amount: 8, weightKg: toWeightKg(weight, units), reason: { kind, progression } },
    units,
  );
}

it.each([
  {
    kind: 'increaseWeight',
    moveId: 'barbell-back-squat',
    weight: 42.5,
    text: 'Every set reached 10 reps, so up to 42.5 kg.',
  },
  {
    kind: 'increaseWeight',
    moveId: 'farmers-carry',
    units: 'imperial',
    weight: 25,
    text: 'Every set reached 45 s, so up to 25 lb.',
  },
  {
    kind: 'increaseWeight',
    moveId: 'assisted-pull-up',
    text: 'Every set reached 10 reps, so a little less help.',
  },
  { kind: 'firstSession', moveId: 'biceps-curl', text: 'Nothing logged yet, so start light.' },
  { kind: 'firstSession', moveId: 'push-up', text: 'Nothing logged yet, so see how this feels.' },
  {
    kind: 'maxLoadReached',
    moveId: 'band-pull-apart',
    text: 'Every set reached 16 reps. Try a stronger band.',
  },
])('describes $kind for $moveId', (testCase) => {
  expect(describeReason(testCase)).toBe(testCase.text);
});
