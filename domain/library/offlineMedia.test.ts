import { createLocalMember, getDate } from '@/test/support/localMember';

import { listPrefetchItems } from './offlineMedia';

it.each([
  ['meditation', [0, 1]],
  ['workout', [0, 1, 2, 3, 4, 5, 6, 7]],
])('prefetches each %s of the days %j', (type, days) => {
  const member = createLocalMember({ goals: ['stress'] });
  const expected = days.flatMap((day) => member.listItems(day, type));
  const items = listPrefetchItems(member.state, getDate(0)).filter((item) => item.type === type);

  expect(items).not.toHaveLength(0);
  expect(items).toEqual(expected);
});
