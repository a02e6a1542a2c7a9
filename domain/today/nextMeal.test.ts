import { findNextMeal } from './nextMeal';
import { MEAL_SLOTS } from '../catalog/vocabulary';

it.each([
  [[], 'breakfast'],
  [['breakfast'], 'lunch'],
  [['lunch'], 'dinner'],
  [['snack'], 'breakfast'],
  [['lunch', 'dinner', 'snack'], 'breakfast'],
  [MEAL_SLOTS, undefined],
])('after %j, the next meal is %s', (eatenSlots, nextSlot) => {
  const meals = MEAL_SLOTS.map((slot) => ({ slot, done: eatenSlots.includes(slot) }));
  expect(findNextMeal(meals)?.slot).toBe(nextSlot);
});
