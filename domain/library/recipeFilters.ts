import { createSearch } from './search';
import type { Recipe } from '../catalog/schema';
import type { RecipeCategory, RecipeDiet } from '../catalog/vocabulary';

export const searchRecipes = createSearch<Recipe>((recipe) => [
  recipe.title,
  ...recipe.ingredients.map(({ name }) => name),
]);

/** A recipe must suit every diet in `diets`. */
export function filterRecipes(
  recipes: Recipe[],
  diets: RecipeDiet[],
  category: RecipeCategory | null,
): Recipe[] {
  return recipes.filter(
    (recipe) =>
      (category === null || recipe.category === category) &&
      diets.every((diet) => recipe.diets.includes(diet)),
  );
}
