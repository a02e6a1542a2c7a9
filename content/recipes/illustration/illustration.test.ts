import { recipes } from '..';
import { transformPath } from './paths';
import { DEFINITIONS_BY_CATEGORY } from '../definitions';

const MAX_LAYER_COUNT = 12;

test('every topping is an ingredient of its recipe', () => {
  const unlistedToppings = Object.values(DEFINITIONS_BY_CATEGORY)
    .flat()
    .flatMap(({ id, plating: [, , ...toppings], ingredients }) =>
      toppings
        .filter((topping) => !ingredients.some(([, , ingredientId]) => ingredientId === topping))
        .map((topping) => `${id}: ${topping}`),
    );

  expect(unlistedToppings).toEqual([]);
});

test(`every illustration has 1 to ${MAX_LAYER_COUNT} layers`, () => {
  const violations = recipes.filter(
    ({ illustration }) => illustration.length === 0 || illustration.length > MAX_LAYER_COUNT,
  );

  expect(violations.map(({ id }) => id)).toEqual([]);
});

test('every path has only path commands and integers', () => {
  const paths = recipes.flatMap(({ illustration }) => illustration.map(({ path }) => path));

  expect(paths.filter((path) => !/^M[MLQCZa\d -]+$/.test(path))).toEqual([]);
});

test('transformPath scales and rotates each point before translating it', () => {
  expect(transformPath('M10 0L0 -5', [100, 50, 90], 2)).toBe('M100 70L110 50');
});
