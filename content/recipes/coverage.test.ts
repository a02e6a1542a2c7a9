import { ALLERGENS, DIETS } from '@/domain/catalog/vocabulary';

import { recipes } from '.';

/** The distinct recipes that one planned week needs, and the recipes that are quick enough to be among them. */
const WEEKLY_REQUIREMENTS = [
  { categories: ['breakfast', 'smoothie'], count: 3, isEligible: (recipe) => recipe.prepMinutes <= 10 },
  {
    categories: ['lunch'],
    count: 2,
    isEligible: (recipe) => recipe.prepMinutes <= 25 && recipe.keepDays > 0,
  },
  {
    categories: ['dinner'],
    count: 5,
    isEligible: (recipe) => recipe.prepMinutes <= 30 && recipe.keepDays > 0,
  },
  { categories: ['snack'], count: 2, isEligible: (recipe) => recipe.prepMinutes <= 10 },
  { categories: ['side'], count: 1, isEligible: (recipe) => recipe.prepMinutes <= 5 },
];

const COMMON_ALLERGEN_SETS = [
  ...ALLERGENS.map((allergen) => [allergen]),
  ['gluten', 'milk'],
  ['milk', 'egg'],
  ['fish', 'shellfish'],
  ['peanut', 'treeNut', 'sesame'],
  ['peanut', 'treeNut', 'soy'],
  ['peanut', 'treeNut', 'milk', 'egg'],
];

/** Counts only pregnancy-safe recipes, so the result holds for every pregnancy status. */
function listShortfalls(diet, avoidedAllergens, weekCount) {
  const suitableRecipes = recipes
    .filter(({ pregnancySafe, isOvernight }) => pregnancySafe && !isOvernight)
    .filter(({ diets }) => diet === 'none' || diets.includes(diet))
    .filter(({ allergens }) => !allergens.some((allergen) => avoidedAllergens.includes(allergen)));

  return WEEKLY_REQUIREMENTS.map(({ categories, count, isEligible }) => ({
    categories,
    avoidedAllergens,
    requiredCount: count * weekCount,
    availableCount: suitableRecipes.filter(({ category }) => categories.includes(category)).filter(isEligible)
      .length,
  })).filter(({ requiredCount, availableCount }) => availableCount < requiredCount);
}

describe.each(DIETS)('the diet %s', (diet) => {
  test('has two distinct weeks of quick recipes for each common set of avoided allergens', () => {
    expect(COMMON_ALLERGEN_SETS.flatMap((allergens) => listShortfalls(diet, allergens, 2))).toEqual([]);
  });

  test('has one week of quick recipes with every allergen avoided', () => {
    expect(listShortfalls(diet, ALLERGENS, 1)).toEqual([]);
  });
});
