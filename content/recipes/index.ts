import type { Recipe } from '@/domain/catalog/schema';
import { RECIPE_CATEGORIES } from '@/domain/catalog/vocabulary';

import { buildRecipe } from './buildRecipe';
import { DEFINITIONS_BY_CATEGORY } from './definitions';

/** Model-written recipes. They have not been test-cooked or reviewed by a nutritionist. */
export const recipes: Recipe[] = RECIPE_CATEGORIES.flatMap((category) =>
  DEFINITIONS_BY_CATEGORY[category].map((definition) => buildRecipe(definition, category)),
);
