import { ALLERGENS, type Allergen, type RecipeDiet } from '@/domain/catalog/vocabulary';

import type { Ingredient } from './ingredients/types';
import type { Macros } from './macros';

const KCAL_PER_PROTEIN_GRAM = 4;
const HIGH_PROTEIN_MIN_ENERGY_RATIO = 0.2;

/** Returns each allergen once, in the order of `ALLERGENS`. */
export function deriveAllergens(ingredients: Ingredient[]): Allergen[] {
  return ALLERGENS.filter((allergen) => ingredients.some(({ allergens }) => allergens?.includes(allergen)));
}

export function deriveDiets(
  ingredients: Ingredient[],
  macros: Pick<Macros, 'kcal' | 'proteinG'>,
): RecipeDiet[] {
  const proteinEnergyRatio = (macros.proteinG * KCAL_PER_PROTEIN_GRAM) / macros.kcal;
  const diets: RecipeDiet[] = [];
  if (ingredients.every(({ origin }) => origin !== 'slaughteredAnimal')) diets.push('vegetarian');
  if (ingredients.every(({ origin }) => origin === 'nonAnimal')) diets.push('vegan');
  if (proteinEnergyRatio >= HIGH_PROTEIN_MIN_ENERGY_RATIO) diets.push('highProtein');
  if (!deriveAllergens(ingredients).includes('gluten')) diets.push('glutenFree');
  return diets;
}

export function isPregnancySafe(ingredients: Ingredient[]): boolean {
  return ingredients.every(({ pregnancyRisk }) => pregnancyRisk === undefined);
}
