import { INGREDIENTS } from '@/content/recipes/ingredients';
import { catalog } from '@/test/support/catalog';

import { listConditionalDiets, substituteOrdinaryIngredient } from './freeFrom';

function substituteIngredient(id, restrictions) {
  return substituteOrdinaryIngredient(
    catalog.ingredients.find(id),
    { diet: 'none', avoidedAllergens: [], ...restrictions },
    catalog,
  );
}

it.each([
  [{}, 'dried pasta'],
  [{ avoidedAllergens: ['gluten'] }, 'dried gluten-free pasta'],
  [{ diet: 'glutenFree' }, 'dried gluten-free pasta'],
  [{ avoidedAllergens: ['egg'] }, 'dried egg-free pasta'],
  [{ diet: 'vegan', avoidedAllergens: ['gluten'] }, 'dried gluten-free, egg-free pasta'],
])('names the pasta for %j "%s"', (restrictions, name) => {
  expect(substituteIngredient('glutenFreePasta', restrictions).name).toBe(name);
});

it('substitutes no catalogue ingredient that has an allergen outside freeFrom', () => {
  const undeclaredAllergens = Object.entries(INGREDIENTS).flatMap(
    ([id, { allergens = [], freeFrom = [] }]) => {
      const ordinaryAllergens = INGREDIENTS[substituteIngredient(id).id]?.allergens ?? [];
      return ordinaryAllergens.filter((allergen) => ![...allergens, ...freeFrom].includes(allergen));
    },
  );
  expect(undeclaredAllergens).toEqual([]);
});

it.each([
  ['none', ['glutenFree']],
  ['glutenFree', []],
])('lists the conditional diets of gluten-free porridge on diet %s as %j', (diet, conditionalDiets) => {
  const recipe = { diets: ['vegan', 'glutenFree'], allergens: [], ingredients: [{ id: 'glutenFreeOats' }] };
  expect(listConditionalDiets(recipe, { diet, avoidedAllergens: [] }, catalog)).toEqual(conditionalDiets);
});
