import { buildRecipe } from './buildRecipe';
import { BREAKFASTS } from './definitions/breakfasts';

const muesli = BREAKFASTS.find(({ id }) => id === 'apple-and-hazelnut-bircher-muesli');

test('computes macros per serving from ingredient weights', () => {
  //                           kcal   protein    carbs      fat
  // 80 g oats               303.20     10.52    54.16     5.22
  // 1 apple (150 g)          78.00      0.39    20.72     0.26
  // 150 g yogurt             91.50      5.21     6.99     4.88
  // 120 ml milk (123.6 g)    61.80      4.08     5.93     2.45
  // 20 g raisins             59.80      0.61    15.84     0.09
  // 25 g hazelnuts          157.00      3.74     4.18    15.19
  // Total for 2 servings    751.30     24.55   107.82    28.09
  expect(buildRecipe(muesli, 'breakfast')).toMatchObject({
    kcal: 376,
    proteinG: 12.3,
    carbsG: 53.9,
    fatG: 14,
  });
});

test('derives flags from the listed ingredients', () => {
  const recipe = buildRecipe({ ...muesli, ingredients: [[2, 'each', 'runnyEgg']] }, 'breakfast');

  expect(recipe).toMatchObject({
    diets: ['vegetarian', 'highProtein', 'glutenFree'],
    allergens: ['egg'],
    pregnancySafe: false,
  });
});

test.each([
  [[0.5, 'each', 'onion'], { id: 'onion', qty: 0.5, unit: '', name: 'onion' }],
  [[1, 'each', 'onion'], { id: 'onion', qty: 1, unit: '', name: 'onion' }],
  [[2, 'each', 'onion'], { id: 'onion', qty: 2, unit: '', name: 'onions' }],
  [[2, 'tbsp', 'honey'], { id: 'honey', qty: 2, unit: 'tbsp', name: 'honey' }],
])('publishes the line %j as %j', (line, expectedIngredient) => {
  expect(buildRecipe({ ...muesli, ingredients: [line] }, 'breakfast').ingredients).toEqual([
    expectedIngredient,
  ]);
});
