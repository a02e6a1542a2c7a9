import { recipeSchema } from '@/domain/catalog/schema';
import { RECIPE_DIETS } from '@/domain/catalog/vocabulary';

import { recipes } from '.';

function filterByCategory(category) {
  return recipes.filter((recipe) => recipe.category === category);
}

test('every recipe satisfies the catalogue schema', () => {
  expect(recipeSchema.array().parse(recipes)).toEqual(recipes);
});

test.each(['id', 'title', 'description'])('every %s is unique', (field) => {
  const values = recipes.map((recipe) => recipe[field].toLowerCase());

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test.each([
  ['breakfast', 35],
  ['lunch', 40],
  ['dinner', 65],
  ['side', 10],
  ['snack', 30],
  ['smoothie', 18],
  ['dessert', 22],
])('the %s category has at least %d recipes', (category, minCount) => {
  expect(filterByCategory(category).length).toBeGreaterThanOrEqual(minCount);
});

test.each([
  ['breakfast', 200, 550],
  ['lunch', 250, 600],
  ['dinner', 350, 750],
  ['side', 150, 300],
  ['snack', 80, 280],
  ['smoothie', 100, 450],
  ['dessert', 100, 400],
])('a %s serving has %d to %d kcal', (category, minKcal, maxKcal) => {
  expect(filterByCategory(category).filter(({ kcal }) => kcal < minKcal || kcal > maxKcal)).toEqual([]);
});

describe.each(RECIPE_DIETS)('the %s diet', (diet) => {
  const dietRecipes = recipes.filter(({ diets }) => diets.includes(diet));

  test('has at least 40 recipes', () => {
    expect(dietRecipes.length).toBeGreaterThanOrEqual(40);
  });

  test.each([
    [16, ['dinner']],
    [7, ['lunch']],
    [7, ['breakfast', 'smoothie']],
    [5, ['snack']],
  ])('has at least %d pregnancy-safe recipes in %j', (minCount, categories) => {
    const safeRecipes = dietRecipes.filter(
      ({ pregnancySafe, category }) => pregnancySafe && categories.includes(category),
    );

    expect(safeRecipes.length).toBeGreaterThanOrEqual(minCount);
  });
});
