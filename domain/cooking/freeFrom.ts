import type { Catalog } from '../catalog/catalog';
import type { CatalogIngredient } from '../catalog/ingredientSchema';
import type { Recipe } from '../catalog/schema';
import type { Allergen } from '../catalog/vocabulary';
import type { DietaryRestrictions } from '../meals/restrictions';

const CLAIM_PATTERNS: Partial<Record<Allergen, RegExp>> = {
  gluten: /gluten-free,? /,
  milk: /dairy-free,? /,
  egg: /egg-free,? /,
  soy: /soya-free,? /,
};
const TRAILING_CLAIM_COMMA = /-free,(?! \w+-free)/;

const EXCLUDED_ALLERGENS_BY_DIET: Partial<Record<DietaryRestrictions['diet'], Allergen[]>> = {
  glutenFree: ['gluten'],
  vegan: ['milk', 'egg'],
};

/** The `freeFrom` allergens of an ingredient that neither her allergies nor her diet exclude. */
export function listToleratedAllergens(
  { freeFrom = [] }: CatalogIngredient,
  { diet, avoidedAllergens }: DietaryRestrictions,
): Allergen[] {
  return freeFrom.filter(
    (allergen) =>
      !avoidedAllergens.includes(allergen) && !EXCLUDED_ALLERGENS_BY_DIET[diet]?.includes(allergen),
  );
}

function removeClaims(name: string, allergens: Allergen[]): string {
  return allergens
    .flatMap((allergen) => CLAIM_PATTERNS[allergen] ?? [])
    .reduce((shortened, pattern) => shortened.replace(pattern, ''), name)
    .replace(TRAILING_CLAIM_COMMA, '-free');
}

function removeNameClaims(
  { name, pluralName }: { name: string; pluralName?: string },
  allergens: Allergen[],
) {
  return {
    name: removeClaims(name, allergens),
    pluralName: pluralName && removeClaims(pluralName, allergens),
  };
}

/**
 * `ingredient` without the free-from claims that she does not need. The result has another id, so a shopping tick
 * of the ordinary product never covers the free-from one.
 */
export function substituteOrdinaryIngredient(
  ingredient: CatalogIngredient,
  restrictions: DietaryRestrictions,
  catalog: Catalog,
): CatalogIngredient {
  const allergens = listToleratedAllergens(ingredient, restrictions);
  if (allergens.length === 0) return ingredient;
  const { id, product } = ingredient;
  const ordinary = {
    ...ingredient,
    ...removeNameClaims(ingredient, allergens),
    id: [id, ...allergens].join('+'),
    product: product && { ...product, ...removeNameClaims(product, allergens) },
  };
  return catalog.ingredients.list().find(({ name }) => name === ordinary.name) ?? ordinary;
}

/** The free-from ingredients of `recipe` for which she is shown an ordinary product. */
export function listSubstitutedIngredients(
  recipe: Recipe,
  restrictions: DietaryRestrictions,
  catalog: Catalog,
): CatalogIngredient[] {
  return recipe.ingredients
    .flatMap(({ id }) => catalog.ingredients.find(id) ?? [])
    .filter((ingredient) => listToleratedAllergens(ingredient, restrictions).length > 0);
}

/** The allergens that her ordinary products add to `recipe`. */
export function listAddedAllergens(
  recipe: Recipe,
  restrictions: DietaryRestrictions,
  catalog: Catalog,
): Allergen[] {
  return listSubstitutedIngredients(recipe, restrictions, catalog)
    .flatMap((ingredient) => listToleratedAllergens(ingredient, restrictions))
    .filter((allergen) => !recipe.allergens.includes(allergen));
}

/** The diets of `recipe` that it fits only with a free-from product that she is not shown. */
export function listConditionalDiets(
  recipe: Recipe,
  restrictions: DietaryRestrictions,
  catalog: Catalog,
): Recipe['diets'] {
  const addedAllergens = listAddedAllergens(recipe, restrictions, catalog);
  return recipe.diets.filter((diet) =>
    EXCLUDED_ALLERGENS_BY_DIET[diet]?.some((allergen) => addedAllergens.includes(allergen)),
  );
}
