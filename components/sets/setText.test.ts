import { formatSets } from './setText';

const createSet = (amount, weightKg = null) => ({ amount, weightKg });

it.each([
  ['10, 9 × 12.5 kg', 'reps', [createSet(10, 12.5), createSet(9, 12.5)]],
  ['10 × 12 kg · 8 × 14 kg', 'reps', [createSet(10, 12), createSet(8, 14)]],
  ['12, 10 reps', 'reps', [createSet(12), createSet(10)]],
  ['1 rep', 'reps', [createSet(1)]],
  ['30, 25 s', 'seconds', [createSet(30), createSet(25)]],
  ['40 s with 12 kg', 'seconds', [createSet(40, 12)]],
])('formats sets as %s', (text, measure, sets) => {
  expect(formatSets({ measure, sets }, 'metric')).toBe(text);
});
