import { GRAMS_PER_UNIT, ML_PER_UNIT } from './amounts';
import { substituteOrdinaryIngredient } from './freeFrom';
import type { Catalog } from '../catalog/catalog';
import type { CatalogIngredient, RecipeIngredient } from '../catalog/ingredientSchema';
import type { DietaryRestrictions } from '../meals/restrictions';

/** The ingredient that she uses for a recipe's line. The table lacks those of a version 1 recipe. */
export function getIngredient(
  catalog: Catalog,
  { id, name, unit }: RecipeIngredient,
  restrictions: DietaryRestrictions,
): CatalogIngredient {
  const ingredient = catalog.ingredients.find(id);
  if (ingredient) return substituteOrdinaryIngredient(ingredient, restrictions, catalog);
  const isLiquid = unit === 'ml' || unit === 'l';
  return { id, name, aisle: 'other', gramsPerUnit: isLiquid ? { ml: 1 } : {} };
}

export function isLiquidIngredient({ gramsPerUnit }: CatalogIngredient): boolean {
  return gramsPerUnit?.ml !== undefined;
}

/** The density of water if the ingredient has no weight for a unit of volume. */
export function getGramsPerMl({ gramsPerUnit: { ml, tbsp, tsp } = {} }: CatalogIngredient): number {
  if (ml) return ml;
  if (tbsp) return tbsp / ML_PER_UNIT.tbsp;
  return tsp ? tsp / ML_PER_UNIT.tsp : 1;
}

export function convertMeasureToGrams(
  quantity: number,
  unit: Exclude<RecipeIngredient['unit'], ''>,
  ingredient: CatalogIngredient,
): number {
  if (unit === 'g' || unit === 'kg') return quantity * GRAMS_PER_UNIT[unit];
  return quantity * ML_PER_UNIT[unit] * getGramsPerMl(ingredient);
}

export function getNameForCount(names: { name: string; pluralName?: string }, count: number): string {
  return count > 1 ? (names.pluralName ?? names.name) : names.name;
}
