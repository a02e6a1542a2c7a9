import type { DietaryRestrictions } from './restrictions';
import type { Recipe } from '../catalog/schema';
import type { Allergen } from '../catalog/vocabulary';

/** The allergens of `recipe` that she avoids. */
export function listAvoidedAllergens(
  recipe: Recipe,
  { avoidedAllergens }: Pick<DietaryRestrictions, 'avoidedAllergens'>,
): Allergen[] {
  return recipe.allergens.filter((allergen) => avoidedAllergens.includes(allergen));
}

/** Every uneaten meal in her plan satisfies this, whoever chose it. */
export function isRecipeSuitable(recipe: Recipe, profile: DietaryRestrictions): boolean {
  return (
    (profile.diet === 'none' || recipe.diets.includes(profile.diet)) &&
    (profile.pregnancyStatus !== 'pregnant' || recipe.pregnancySafe) &&
    (profile.avoidedAllergens.length === 0 || !recipe.hasIncompleteAllergens) &&
    listAvoidedAllergens(recipe, profile).length === 0
  );
}
