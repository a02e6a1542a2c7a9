import { createLocalMember } from '@/test/support/localMember';
import { listFirstWeekMeals, swapMeal, tickMeal } from '@/test/support/mealActions';
import { updateProfile } from '@/test/support/planActions';

import { toggleDailyMeals } from './mealSlots';

const saveMealsToggle = (member) => updateProfile(member, toggleDailyMeals(member.summary.profile));

it('removes a swapped meal when she turns meals off', () => {
  const member = createLocalMember();
  swapMeal(member, 2, 'dinner');
  saveMealsToggle(member);
  expect(listFirstWeekMeals(member)).toEqual([]);
});

it('restores her slots and swaps when she turns meals back on', () => {
  const member = createLocalMember({ plannedMealSlots: ['dinner'] });
  swapMeal(member, 2, 'dinner');
  const before = listFirstWeekMeals(member);
  saveMealsToggle(member);
  saveMealsToggle(member);
  expect(listFirstWeekMeals(member)).toEqual(before);
});

it('counts one meal per slot, so that one day earns no five-meal badge', () => {
  const member = createLocalMember({ pregnancyStatus: 'pregnant' });
  const meals = member.listItems(0, 'meal');
  meals.forEach((meal) => tickMeal(member, 0, meal));
  expect(meals.length).toBeGreaterThan(4);
  expect(member.summary.history[0].mealCount).toBe(4);
  expect(member.summary.badges).toEqual([]);
});
