import { findById } from '@/domain/collections';

import { recipes } from '.';
import { INGREDIENTS } from './ingredients';

test.each([
  ['three-bean-chilli', 2],
  ['chana-masala', 1],
  ['oven-baked-mushroom-risotto', 1],
  ['mango-lassi', 0],
])('%s has keepDays %d', (recipeId, keepDays) => {
  expect(findById(recipes, recipeId).keepDays).toBe(keepDays);
});

test('every recipe that cooks rice has hasRice and keeps for at most one day', () => {
  const riceRecipes = recipes.filter(({ ingredients }) =>
    ingredients.some(({ name }) => name.endsWith(' rice')),
  );

  expect(riceRecipes).not.toHaveLength(0);
  expect(riceRecipes.filter(({ hasRice, keepDays }) => !hasRice || keepDays > 1)).toEqual([]);
});

test('no recipe with an undercooked ingredient keeps as leftovers', () => {
  const undercookedRecipes = recipes.filter(({ ingredients }) =>
    ingredients.some(({ id }) => /^(undercooked|raw)/.test(INGREDIENTS[id].pregnancyRisk)),
  );

  expect(undercookedRecipes).not.toHaveLength(0);
  expect(undercookedRecipes.filter(({ keepDays }) => keepDays > 0)).toEqual([]);
});

test.each([
  ['apple-and-hazelnut-bircher-muesli', true],
  ['mango-and-coconut-chia-pots', true],
  ['frozen-berry-yogurt-bark', true],
  ['hungarian-goulash', false],
  ['apple-and-sunflower-muesli', false],
])('%s has isOvernight %s', (recipeId, isOvernight) => {
  expect(findById(recipes, recipeId).isOvernight).toBe(isOvernight);
});

test.each([
  ['teriyaki-salmon-with-greens', true],
  ['salmon-and-dill-fishcakes', true],
  ['sardines-and-tomatoes-on-toast', true],
  ['mackerel-fennel-and-orange-salad', true],
  ['trout-with-almonds-and-green-beans', true],
  ['tuna-and-tomato-pasta', false],
  ['oven-fish-and-chips', false],
])('%s has hasOilyFish %s', (recipeId, hasOilyFish) => {
  expect(findById(recipes, recipeId).hasOilyFish).toBe(hasOilyFish);
});
