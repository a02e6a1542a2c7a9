import { mergeConsent } from './consent';

const NOW = 1_000;
const stored = { version: 1, givenAt: 100 };

it('keeps the stored consent when a request has none', () => {
  expect(mergeConsent(stored, null, NOW)).toBe(stored);
});

it('keeps the first consent to a version', () => {
  expect(mergeConsent(stored, { version: 1, givenAt: 200 }, NOW)).toBe(stored);
});

it('replaces the consent to an earlier version', () => {
  expect(mergeConsent(stored, { version: 2, givenAt: 200 }, NOW)).toEqual({ version: 2, givenAt: 200 });
});

it('stores no time that is in the future', () => {
  expect(mergeConsent(null, { version: 1, givenAt: NOW + 1 }, NOW).givenAt).toBe(NOW);
});
