import { t } from '@/locales';

describe.each(['longerWorkouts', 'movementHabit', 'nextHabit'] as const)('the %s suggestion', (kind) => {
  test.each([
    [1, / 1 minute\b/],
    [2, / 2 minutes\b/],
  ])('pluralises a minute count of %i', (count, expected) => {
    expect(t(`review.suggestions.${kind}.message`, { count, subject: 'Walk' })).toMatch(expected);
  });
});
