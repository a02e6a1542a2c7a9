import { memoizeByIdentity } from './memoize';

const copyArray = memoizeByIdentity((values) => [...values]);

it('returns the cached result for the same argument', () => {
  const values = [1];
  expect(copyArray(values)).toBe(copyArray(values));
});

it('computes a new result for an equal but distinct argument', () => {
  expect(copyArray([1])).not.toBe(copyArray([1]));
});
