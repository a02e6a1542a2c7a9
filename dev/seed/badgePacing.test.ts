import { listBadgeProgress } from '@/domain/rewards/badges';
import { catalog } from '@/test/support/catalog';

import { simulateHistory } from './simulateHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

const TODAY = '2027-03-15';
const SAMPLE_DAY_COUNT = 70;
const TWO_YEARS_IN_DAYS = 730;
const CUMULATIVE_RULES = ['workouts', 'minutes', 'meditations', 'meals', 'sets'];

// The answers, pattern and seed of the sample member.
const { member } = simulateHistory({
  catalog,
  answers: buildOnboardingAnswers({
    minutesPerDay: 30,
    equipment: ['dumbbells'],
    trainingDays: { mon: null, wed: null, fri: null, sat: 45 },
  }),
  dayCount: SAMPLE_DAY_COUNT,
  today: TODAY,
  zone: 'America/New_York',
  pattern: 'human',
  seed: SAMPLE_DAY_COUNT,
});

/** The day of membership on which she reaches each locked badge of `rules`, by linear extrapolation. Ascending. */
function listProjectedDays(rules) {
  return listBadgeProgress(member.summary, TODAY, catalog)
    .filter(({ badge }) => rules.includes(badge.rule))
    .map(({ badge, value }) => Math.ceil((SAMPLE_DAY_COUNT * badge.threshold) / value))
    .sort((first, second) => first - second);
}

describe('at the pace of the sample member', () => {
  it.each(CUMULATIVE_RULES)('the last %s tier takes over two years', (rule) => {
    expect(listProjectedDays([rule]).at(-1)).toBeGreaterThan(TWO_YEARS_IN_DAYS);
  });

  it('a badge is earned at least every 120 days for two years', () => {
    const badgeDays = listProjectedDays(CUMULATIVE_RULES).filter((day) => day < TWO_YEARS_IN_DAYS);
    const days = [SAMPLE_DAY_COUNT, ...badgeDays, TWO_YEARS_IN_DAYS];
    const gaps = days.slice(1).map((day, index) => day - days[index]);

    expect(Math.max(...gaps)).toBeLessThanOrEqual(120);
  });
});
