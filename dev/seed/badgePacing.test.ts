import { DAY_MS } from '@/domain/dates';
import { catalog } from '@/test/support/catalog';

import { simulateHistory } from './simulateHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

const TODAY = '2029-01-03';

// The answers, pattern and seed of the sample member.
const { member } = simulateHistory({
  catalog,
  answers: buildOnboardingAnswers({
    minutesPerDay: 30,
    equipment: ['dumbbells'],
    trainingDays: { mon: null, wed: null, fri: null, sat: 45 },
  }),
  dayCount: 730,
  today: TODAY,
  zone: 'America/New_York',
  pattern: 'human',
  seed: 70,
});

describe('over two years, the sample member', () => {
  const { badges } = member.summary;

  it('earns a badge at least every 90 days', () => {
    const instants = [...badges.map(({ earnedAt }) => earnedAt), Date.parse(TODAY)];
    const gapsInDays = instants.slice(1).map((instant, index) => (instant - instants[index]) / DAY_MS);
    console.log(
      badges.length,
      Math.max(...gapsInDays),
      badges.map((b) => b.id + ':' + Math.round((b.earnedAt - instants[0]) / DAY_MS)).join(' '),
    ); // DEBUG

    expect(Math.max(...gapsInDays)).toBeLessThan(90);
  });

  it('leaves at least 5 badges locked', () => {
    expect(catalog.badges.list().length - badges.length).toBeGreaterThanOrEqual(5);
  });
});
