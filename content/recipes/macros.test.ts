import { INGREDIENTS } from './ingredients';
import { convertToGrams } from './macros';

describe('convertToGrams', () => {
  test.each([
    [80, 'g', 'oats', 80],
    [200, 'ml', 'milk', 206],
    [2, 'tsp', 'honey', 14],
    [2, 'tbsp', 'oliveOil', 27],
    [3, 'each', 'egg', 150],
  ])('%d %s of %s weighs %d g', (quantity, unit, ingredientId, expectedGrams) => {
    expect(convertToGrams({ ingredient: INGREDIENTS[ingredientId], quantity, unit })).toBeCloseTo(
      expectedGrams,
    );
  });

  test('throws for a unit with no gram weight', () => {
    expect(() => convertToGrams({ ingredient: INGREDIENTS.egg, quantity: 1, unit: 'tbsp' })).toThrow(
      'Ingredient "egg" has no gramsPerUnit entry for unit "tbsp"',
    );
  });
});
