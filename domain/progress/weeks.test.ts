import { logWorkout } from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { findRecentAverage, listWeeklyValues } from './weeks';

const member = createLocalMember();
[0, 1, 28].forEach((day) => logWorkout(member, day));
const { summary } = member;

it('starts at the week in which she joined', () => {
  expect(listWeeklyValues(summary, 'workoutCount', getDate(8))).toEqual([
    { weekStart: getDate(0), value: 2 },
    { weekStart: getDate(7), value: 0 },
  ]);
});

it('lists at most 12 weeks', () => {
  expect(listWeeklyValues(summary, 'minutes', getDate(400))).toHaveLength(12);
});

it('leaves the current week out of the average', () => {
  expect(findRecentAverage(summary, 'workoutCount', getDate(28))).toBe(0.5);
});

it('has no average before four finished weeks', () => {
  expect(findRecentAverage(summary, 'workoutCount', getDate(27))).toBeUndefined();
});
