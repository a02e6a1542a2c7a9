import { createLocalMember, getDate } from '@/test/support/localMember';

import { MAX_SHOPPING_TICKS, mergeShoppingTick } from './ticks';

function createPayload(day, quantity = 500) {
  return { type: 'tickShoppingItem', weekStart: getDate(day), productId: 'rice', quantity };
}

test('a later untick wins over an earlier tick that arrives after it', () => {
  const member = createLocalMember();
  member.applyAction(createPayload(0, 0), { time: '10:00' });
  member.applyAction(createPayload(0, 500), { time: '09:00' });

  expect(member.summary.shoppingTicks).toMatchObject([{ productId: 'rice', quantity: 0 }]);
});

test('keeps the ticks of the latest two weeks only', () => {
  const member = createLocalMember();
  for (const day of [0, 7, 14]) member.applyAction(createPayload(day), { day });

  expect(member.summary.shoppingTicks.map(({ weekStart }) => weekStart)).toEqual([getDate(7), getDate(14)]);
});

test.each([
  ['a week after next week', 14, 'futureDate'],
  ['a weekStart that is not a Monday', 1, 'invalidAction'],
])('refuses %s', (_label, day, reason) => {
  expect(createLocalMember().tryAction(createPayload(day))).toBe(reason);
});

test('truncates to the same MAX_SHOPPING_TICKS in either order of arrival', () => {
  const ticks = Array.from({ length: MAX_SHOPPING_TICKS + 5 }, (_, index) => ({
    weekStart: getDate(0),
    productId: `product-${index}`,
    stamp: String(index).padStart(4, '0'),
  }));

  expect(ticks.reduce(mergeShoppingTick, [])).toEqual(ticks.slice(5));
  expect(ticks.reduceRight(mergeShoppingTick, [])).toEqual(ticks.slice(5));
});
