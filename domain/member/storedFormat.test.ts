import { createLocalMember } from '@/test/support/localMember';

import { decodeSummary, encodeSummary } from './storedFormat';

const { summary } = createLocalMember();

const restDayDigest = {
  workoutCount: 0,
  workoutMinutes: 0,
  meditationCount: 1,
  mealCount: 3,
  plannedWorkoutCount: 0,
  plannedWorkoutDoneCount: 0,
  styles: [],
  habitIds: ['daily-walk', 'regular-bedtime'],
  efforts: [],
};

it.each([
  ['no workout', {}],
  ['a missed workout', { plannedWorkoutCount: 1 }],
  ['a rated workout', { workoutCount: 1, workoutMinutes: 20, styles: ['strength'], efforts: [4] }],
])('round-trips the digest of a day with %s', (_name, overrides) => {
  const history = [{ ...restDayDigest, ...overrides }];

  expect(decodeSummary(encodeSummary({ ...summary, history }, 1, 1)).history).toEqual(history);
});
