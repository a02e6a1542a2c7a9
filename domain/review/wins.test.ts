import { createLocalMember, getDate } from '@/test/support/localMember';

import { getWeeklyReview } from './weeklyReview';
import { listWeeklyWins } from './wins';

function createReview(daysByItemType) {
  const member = createLocalMember();
  for (const [type, days] of Object.entries(daysByItemType))
    days.forEach((day) => member.tickItem(day, type));
  return getWeeklyReview(member.summary, getDate(0));
}

it.each([
  [{ workout: [0, 2, 4] }, { kind: 'allWorkouts', count: 3 }],
  [{ workout: [0] }, { kind: 'workouts', count: 1 }],
  [{ habit: [0, 1, 2, 3, 4, 5, 6] }, { kind: 'habitsKept', count: 1 }],
  [{ habit: [0, 1, 2, 3, 4] }, { kind: 'habit', count: 5 }],
  [{ habit: [0, 1] }, { kind: 'activeDays', count: 2 }],
  [{}, { kind: 'freshStart', count: 0 }],
])('for the ticks %j, lists %j first', (daysByItemType, expected) => {
  expect(listWeeklyWins(createReview(daysByItemType))[0]).toMatchObject(expected);
});

it('lists the pause for a paused week with no activity', () => {
  expect(listWeeklyWins({ ...createReview({}), pausedDayCount: 7 })).toEqual([{ kind: 'rest', count: 0 }]);
});

it('lists at most three wins', () => {
  const review = { ...createReview({ workout: [0, 2, 4] }), minutes: 150, meditationCount: 2 };

  expect(listWeeklyWins(review).map(({ kind }) => kind)).toEqual(['allWorkouts', 'guideline', 'activeDays']);
});
