import type { Recipe } from '../catalog/schema';
import type { RecipeCategory, RecipeDiet } from '../catalog/vocabulary';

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
