import type { ActionPayload } from '@/domain/actions/schema';
import { addDays, type DateKey } from '@/domain/dates';
import type { OnboardingAnswers } from '@/domain/member/profile';
import { getWeekday } from '@/domain/member/trainingDays';

import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { simulateHistory, type History, type HistoryEnvironment } from './simulateHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

const WEEK_SHARING: ActionPayload = { type: 'updateProfile', changes: { isWeekShared: true } };

const HABIT_ADOPTIONS: ActionPayload[] = [
  {
    type: 'adoptHabit',
    habitId: 'sample-vegetables',
    customTitle: 'Eat fruit and veg',
    settings: { goal: { kind: 'count', target: 5, unit: 'portions' } },
  },
  {
    type: 'adoptHabit',
    habitId: 'sample-cycling',
    customTitle: 'Cycle to work',
    settings: { schedule: { kind: 'weekly', timesPerWeek: 3 } },
  },
];

/** She trains on four weekdays. They include that of `today`, so that Today opens on a workout. */
function buildSampleAnswers(today: DateKey, overrides: Partial<OnboardingAnswers>): OnboardingAnswers {
  const trainingDays = {
    [getWeekday(today)]: null,
    [getWeekday(addDays(today, 2))]: null,
    [getWeekday(addDays(today, 4))]: null,
    [getWeekday(addDays(today, 5))]: 45,
  };
  return buildOnboardingAnswers({ minutesPerDay: 30, equipment: ['dumbbells'], trainingDays, ...overrides });
}

export function simulateSampleMember(environment: HistoryEnvironment): History {
  return simulateHistory({
    ...environment,
    answers: buildSampleAnswers(environment.today, {
      displayName: SAMPLE_ACCOUNTS.member.name,
      avoidedAllergens: ['peanut'],
    }),
    setupActions: [WEEK_SHARING, ...HABIT_ADOPTIONS],
    goalKind: 'weightKg',
    dayCount: 70,
    pattern: 'human',
    seed: 70,
  });
}

export function simulateSamplePeer(environment: HistoryEnvironment): History {
  return simulateHistory({
    ...environment,
    answers: buildSampleAnswers(environment.today, {
      displayName: SAMPLE_ACCOUNTS.peer.name,
      diet: 'vegetarian',
    }),
    setupActions: [WEEK_SHARING],
    goalKind: 'lift',
    dayCount: 66,
    pattern: 'human',
    seed: 66,
  });
}
