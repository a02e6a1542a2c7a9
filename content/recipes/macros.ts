import type { Recipe } from '@/domain/catalog/schema';

import type { MeasuredIngredient } from './ingredients/types';
import { getUsdaFood } from './usda/foods';

export type Macros = Pick<Recipe, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

const USDA_REFERENCE_GRAMS = 100;

export function convertToGrams({ ingredient, quantity, unit }: MeasuredIngredient): number {
  if (unit === 'g') return quantity;
  const unitGrams = ingredient.gramsPerUnit?.[unit];
  if (unitGrams === undefined) {
    throw new Error(`Ingredient "${ingredient.name}" has no gramsPerUnit entry for unit "${unit}"`);
  }
  return quantity * unitGrams;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Sums the ingredients as measured. Cooking losses and discarded marinade are not subtracted. */
export function computeMacrosPerServing(measuredIngredients: MeasuredIngredient[], servings: number): Macros {
  const total = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const measured of measuredIngredients) {
    const food = getUsdaFood(measured.ingredient.usdaId);
    const scale = convertToGrams(measured) / USDA_REFERENCE_GRAMS;
    total.kcal += food.kcal * scale;
    total.proteinG += food.protein_g * scale;
    total.carbsG += food.carbs_g * scale;
    total.fatG += food.fat_g * scale;
  }
  return {
    kcal: Math.round(total.kcal / servings),
    proteinG: roundToTenth(total.proteinG / servings),
    carbsG: roundToTenth(total.carbsG / servings),
    fatG: roundToTenth(total.fatG / servings),
  };
}
