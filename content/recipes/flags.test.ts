import { deriveAllergens, deriveDiets, isPregnancySafe } from './flags';
import { INGREDIENTS } from './ingredients';

const LOW_PROTEIN_MACROS = { kcal: 400, proteinG: 5 };

function getIngredients(...ingredientIds) {
  return ingredientIds.map((ingredientId) => INGREDIENTS[ingredientId]);
}

describe('deriveDiets', () => {
  test.each([
    ['maple', ['vegetarian', 'vegan', 'glutenFree']],
    ['tamari', ['vegetarian', 'vegan', 'glutenFree']],
    ['glutenFreeOats', ['vegetarian', 'vegan', 'glutenFree']],
    ['honey', ['vegetarian', 'glutenFree']],
    ['egg', ['vegetarian', 'glutenFree']],
    ['milk', ['vegetarian', 'glutenFree']],
    ['parmesan', ['glutenFree']],
    ['pesto', ['glutenFree']],
    ['fishSauce', ['glutenFree']],
    ['chickenBreast', ['glutenFree']],
    ['soySauce', ['vegetarian', 'vegan']],
    ['oats', ['vegetarian', 'vegan']],
    ['couscous', ['vegetarian', 'vegan']],
    ['barley', ['vegetarian', 'vegan']],
    ['soba', ['vegetarian', 'vegan']],
    ['vegetableStock', ['vegetarian', 'vegan']],
    ['oysterSauce', []],
  ])('rice with %s suits %j', (ingredientId, expectedDiets) => {
    expect(deriveDiets(getIngredients('rice', ingredientId), LOW_PROTEIN_MACROS)).toEqual(expectedDiets);
  });

  test('includes highProtein at exactly 20% of energy', () => {
    expect(deriveDiets(getIngredients('tofu'), { kcal: 400, proteinG: 20 })).toContain('highProtein');
  });

  test('excludes highProtein just below 20% of energy', () => {
    expect(deriveDiets(getIngredients('tofu'), { kcal: 400, proteinG: 19.9 })).not.toContain('highProtein');
  });
});

describe('deriveAllergens', () => {
  test.each([
    ['rice', []],
    ['vegetableStock', ['gluten', 'soy', 'celery']],
    ['glutenFreeVegetableStock', ['celery']],
    ['hummus', ['sesame']],
    ['mayonnaise', ['egg', 'mustard']],
    ['pesto', ['milk', 'egg', 'peanut', 'treeNut']],
    ['driedApricots', ['sulphite']],
  ])('%s contains %j', (ingredientId, expectedAllergens) => {
    expect(deriveAllergens(getIngredients(ingredientId))).toEqual(expectedAllergens);
  });

  test('lists an allergen shared by two ingredients once', () => {
    expect(deriveAllergens(getIngredients('tofu', 'soySauce'))).toEqual(['gluten', 'soy']);
  });
});

describe('isPregnancySafe', () => {
  test.each([
    'chickenLivers',
    'runnyEgg',
    'rawEgg',
    'pinkSteak',
    'parmaHam',
    'rareTuna',
    'smokedSalmon',
    'swordfish',
    'brie',
    'goatsCheese',
    'rawBeansprouts',
    'redWine',
    'whiteWine',
  ])('is false with %s', (ingredientId) => {
    expect(isPregnancySafe(getIngredients('rice', ingredientId))).toBe(false);
  });

  test.each(['egg', 'beefStrips', 'salmon', 'feta', 'beansprouts'])('is true with %s', (ingredientId) => {
    expect(isPregnancySafe(getIngredients('rice', ingredientId))).toBe(true);
  });
});
