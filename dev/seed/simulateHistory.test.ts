import { actionSchema } from '@/domain/actions/schema';
import { getLocalDate } from '@/domain/dates';
import { isActiveDay } from '@/domain/member/history';
import { listOnRanges } from '@/domain/member/toggles';
import { catalog } from '@/test/support/catalog';

import { simulateHistory, type HistoryOptions } from './simulateHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

const OPTIONS: HistoryOptions = {
  catalog,
  answers: buildOnboardingAnswers(),
  dayCount: 100,
  today: '2027-04-10',
  zone: 'America/New_York',
  pattern: 'human',
  seed: 1,
};
const humanHistory = simulateHistory(OPTIONS);
const dailyHistory = simulateHistory({ ...OPTIONS, pattern: 'daily' });

it('generates the same actions from the same seed', () => {
  expect(simulateHistory(OPTIONS).actions).toEqual(humanHistory.actions);
});

it('generates only actions that match the schema', () => {
  expect(humanHistory.actions.filter((action) => !actionSchema.safeParse(action).success)).toEqual([]);
});

it('ends on the day before today', () => {
  expect(humanHistory.actions.map(getLocalDate).at(-1)).toBe('2027-04-09');
});

it('has no empty day in the daily pattern', () => {
  expect(dailyHistory.member.summary.history.filter(isActiveDay)).toHaveLength(100);
});

it('has nine empty days in the human pattern', () => {
  expect(humanHistory.member.summary.history.filter(isActiveDay)).toHaveLength(91);
});

it('pauses and resumes once in the human pattern', () => {
  const pauses = listOnRanges(humanHistory.member.summary.pauseEvents);
  expect(pauses.map(({ end }) => Number.isFinite(end))).toEqual([true]);
});

it('starts the next program after finishing one', () => {
  expect(dailyHistory.member.summary.finishedProgramIds.length).toBeGreaterThan(0);
});
