import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { findMeal, skipMeal, swapMeal, tickMeal } from '@/test/support/mealActions';

import { findCookedMeal } from './cooking';

const createMemberWithHouseholdOfFour = () =>
  createLocalMember({ dinnerHouseholdSize: 4, plannedMealSlots: ['lunch', 'dinner'] });
const findDinnerBatch = (member, day) => findCookedMeal(member.state, getDate(day), 'meal:dinner', catalog);

it.each([
  ['her lunch', 0, 5],
  ["the household's dinner", 1, 8],
])('sizes a dinner for four whose leftovers are %s', (_name, day, servings) => {
  expect(findDinnerBatch(createMemberWithHouseholdOfFour(), day).servings).toBe(servings);
});

it('sizes a side for her alone', () => {
  const { state } = createLocalMember({ dinnerHouseholdSize: 4, pregnancyStatus: 'pregnant' });
  const side = findCookedMeal(state, getDate(0), 'side:dinner', catalog);
  expect(side.servings).toBe(side.item.servings);
});

it('finds the batch of a leftover', () => {
  expect(findDinnerBatch(createMemberWithHouseholdOfFour(), 3).date).toBe(getDate(1));
});

it.each([
  ['skipped', skipMeal],
  ['swapped', swapMeal],
])('omits %s leftovers from the batch', (_name, changeMeal) => {
  const member = createMemberWithHouseholdOfFour();
  changeMeal(member, 3, 'dinner');
  expect(findDinnerBatch(member, 1)).toMatchObject({ servings: 4, leftovers: [] });
});

it('keeps the batch of an eaten meal', () => {
  const member = createMemberWithHouseholdOfFour();
  tickMeal(member, 0, findMeal(member, 0, 'dinner'));
  expect(findDinnerBatch(member, 0).servings).toBe(5);
});

it.each([
  [0, false],
  [4, true],
  [7, true],
])('sets needsFreezing of fresh chicken cooked on day %d to %s', (day, needsFreezing) => {
  const member = createMemberWithHouseholdOfFour();
  swapMeal(member, day, 'dinner', ({ ingredients }) => ingredients[0].id === 'chickenBreast');
  expect(findDinnerBatch(member, day).needsFreezing).toBe(needsFreezing);
});

it.each([
  [5, true],
  [7, false],
])("sets needsFreezing of day 9's fresh chicken, ticked on day %d, to %s", (day, needsFreezing) => {
  const member = createMemberWithHouseholdOfFour();
  swapMeal(member, 9, 'dinner', ({ ingredients }) => ingredients[0].id === 'chickenBreast');
  const tick = { type: 'tickShoppingItem', weekStart: getDate(7), productId: 'chickenBreast', quantity: 900 };
  member.applyAction(tick, { day });
  member.applyAction({ type: 'openDay' }, { day: 8 });
  expect(findDinnerBatch(member, 9).needsFreezing).toBe(needsFreezing);
});
