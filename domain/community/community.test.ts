import { createLocalMember, getDate } from '@/test/support/localMember';

import { getPublicRows, rankRows } from './publicRows';

it('gives tied rows the same rank', () => {
  const rows = [50, 30, 30, 10].map((allTimePoints) => ({ allTimePoints }));
  expect(rankRows(rows, null).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

it('puts only a name, a photo and points in the global row', () => {
  const member = createLocalMember();
  [6, 7].forEach((day) => member.tickItem(day, 'habit'));
  expect(getPublicRows(member.summary).leaderboard).toEqual({
    displayName: 'Test Member',
    photoId: null,
    allTimePoints: 4,
    weekPoints: { [getDate(0)]: 2, [getDate(7)]: 2 },
  });
});
