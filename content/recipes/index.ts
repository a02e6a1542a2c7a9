import { ingredientSchema, type CatalogIngredient } from '@/domain/catalog/ingredientSchema';
import type { Recipe } from '@/domain/catalog/schema';
import { RECIPE_CATEGORIES } from '@/domain/catalog/vocabulary';

import { buildRecipe } from './buildRecipe';
import { DEFINITIONS_BY_CATEGORY } from './definitions';
import { INGREDIENTS } from './ingredients';

/** Model-written recipes. They have not been test-cooked or reviewed by a nutritionist. */
export const recipes: Recipe[] = RECIPE_CATEGORIES.flatMap((category) =>
  DEFINITIONS_BY_CATEGORY[category].map((definition) => buildRecipe(definition, category)),
);

/** Parsing strips the fields that only `buildRecipe` and the content tests read. */
export const ingredients: CatalogIngredient[] = Object.entries(INGREDIENTS).map(([id, ingredient]) =>
  ingredientSchema.parse({ ...ingredient, id }),
);
