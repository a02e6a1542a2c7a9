import { listRequiredYears } from '@/domain/actions/documentLoading';
import { encodeSummary } from '@/domain/member/storedFormat';
import { fetchMirror } from '@/lib/sync/fetchMirror';
import { catalog } from '@/test/support/catalog';

import { simulateHistory } from './simulateHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

const SIMULATED_DAY_COUNT = 70;
/** Three years from a joining date in spring. */
const CALENDAR_YEARS = ['2027', '2028', '2029', '2030'];

const { actions, member } = simulateHistory({
  catalog,
  answers: buildOnboardingAnswers({
    level: 'intermediate',
    places: ['home', 'gym'],
    equipment: ['dumbbells', 'resistanceBand', 'kettlebell'],
    minutesPerDay: 60,
    trainingDays: { mon: null, tue: null, thu: null, fri: null },
  }),
  dayCount: SIMULATED_DAY_COUNT,
  today: '2030-04-10',
  zone: 'America/New_York',
  pattern: 'daily',
  seed: 1,
});

/** Repeats her last week and her strength digest for three years. Simulating each day would take minutes. */
function extendToThreeYears(summary) {
  const lastWeek = summary.history.slice(SIMULATED_DAY_COUNT - 7, SIMULATED_DAY_COUNT);
  const digest = summary.strengthDigests['2030'];
  return {
    ...summary,
    history: Array.from({ length: 3 * 365 }, (_, index) => lastWeek[index % 7]),
    strengthDigests: Object.fromEntries(CALENDAR_YEARS.map((year) => [year, digest])),
  };
}

describe('a member who lifts', () => {
  it('has a summary of under 50 kB after three years', () => {
    const stored = encodeSummary(extendToThreeYears(member.summary), 1, 1);

    expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(50_000);
  });

  it('fetches no progress year at launch unless one has changed', async () => {
    const backend = { fetchDaysChangedSince: async () => [], fetchProgressChangedSince: jest.fn() };
    const mirror = { account: null, summary: encodeSummary(member.summary, 1, 1), days: [], progress: [] };

    await fetchMirror(backend, 'user-id', encodeSummary(member.summary, 2, 1), () => mirror);

    expect(backend.fetchProgressChangedSince).not.toHaveBeenCalled();
  });

  it.each([
    { type: 'openDay', years: [] },
    { type: 'saveSets', years: ['2030'] },
  ])('makes the server load the progress years $years for $type', ({ type, years }) => {
    expect(listRequiredYears([actions.findLast((action) => action.type === type)])).toEqual(years);
  });
});
