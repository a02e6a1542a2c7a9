import {
  MAX_SPOON_ML,
  measureSpoonedVolume,
  measureVolume,
  measureWeight,
  ML_PER_UNIT,
  roundToStep,
  type Amount,
} from './amounts';
import { convertMeasureToGrams, getIngredient, getNameForCount, isLiquidIngredient } from './ingredients';
import type { Catalog } from '../catalog/catalog';
import type { CatalogIngredient, RecipeIngredient } from '../catalog/ingredientSchema';
import type { Recipe } from '../catalog/schema';
import type { DietaryRestrictions } from '../meals/restrictions';
import type { Units } from '../progress/measures';

export interface ScaledIngredient {
  id: string;
  name: string;
  amount: Amount;
}

const MAX_FRACTIONAL_COUNT = 3;
const MIN_QUARTERED_GRAMS = 100;

/** A small count of fruit or vegetables can be fractional. Eggs, fillets, slices and the rest are whole. */
export function roundCount(count: number, { aisle, gramsPerUnit }: CatalogIngredient): number {
  const pieceGrams = gramsPerUnit?.each;
  // An ingredient that the table lacks keeps a fraction that its recipe states.
  if (pieceGrams === undefined) return count % 0.25 === 0 ? count : roundToStep(count, 1);
  if (aisle !== 'produce' || count > MAX_FRACTIONAL_COUNT) return roundToStep(count, 1);
  return roundToStep(count, count < 1 && pieceGrams >= MIN_QUARTERED_GRAMS ? 0.25 : 0.5);
}

function measureIngredient(
  quantity: number,
  unit: RecipeIngredient['unit'],
  ingredient: CatalogIngredient,
  units: Units,
): Amount {
  if (unit === '') return { quantity: roundCount(quantity, ingredient), unit: 'piece' };
  if (unit === 'ml' || unit === 'l') return measureVolume(quantity * ML_PER_UNIT[unit], units);

  const grams = convertMeasureToGrams(quantity, unit, ingredient);
  if (unit === 'g' || unit === 'kg') {
    return units === 'imperial' && ingredient.gramsPerCup
      ? measureVolume((grams / ingredient.gramsPerCup) * ML_PER_UNIT.cup, units)
      : measureWeight(grams, units);
  }

  const ml = quantity * ML_PER_UNIT[unit];
  const isWeighed = units === 'metric' && ml > MAX_SPOON_ML && !isLiquidIngredient(ingredient);
  return isWeighed ? measureWeight(grams, units) : measureSpoonedVolume(ml, units);
}

/** The ingredients for `servings` of `recipe`, rounded to amounts that kitchen measures can give. */
export function scaleIngredients(
  recipe: Recipe,
  servings: number,
  units: Units,
  catalog: Catalog,
  restrictions: DietaryRestrictions,
): ScaledIngredient[] {
  return recipe.ingredients.map((line) => {
    const ingredient = getIngredient(catalog, line, restrictions);
    const amount = measureIngredient((line.qty * servings) / recipe.servings, line.unit, ingredient, units);
    const name = amount.unit === 'piece' ? getNameForCount(ingredient, amount.quantity) : ingredient.name;
    return { id: line.id, name, amount };
  });
}
