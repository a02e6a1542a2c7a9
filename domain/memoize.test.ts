import { memoizeByIdentity, memoizeByIdentityAndDate } from './memoize';

const copyArray = memoizeByIdentity((values) => [...values]);

it('returns the cached result for the same argument', () => {
  const values = [1];
  expect(copyArray(values)).toBe(copyArray(values));
});

it('computes a new result for an equal but distinct argument', () => {
  expect(copyArray([1])).not.toBe(copyArray([1]));
});

describe('memoizeByIdentityAndDate', () => {
  const appendDate = memoizeByIdentityAndDate((values, date) => [...values, date]);
  const values = [1];

  it('returns the cached result for the same key and date', () => {
    expect(appendDate(values, '2026-01-05')).toBe(appendDate(values, '2026-01-05'));
  });

  it('computes a new result for another date', () => {
    appendDate(values, '2026-01-05');
    expect(appendDate(values, '2026-01-06')).toEqual([1, '2026-01-06']);
  });

  it('computes a new result for another key', () => {
    appendDate(values, '2026-01-05');
    expect(appendDate([2], '2026-01-05')).toEqual([2, '2026-01-05']);
  });
});
