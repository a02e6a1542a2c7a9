import type { Catalog } from '../catalog/catalog';
import type { Aisle, CatalogIngredient, Pack, RecipeIngredient } from '../catalog/ingredientSchema';
import {
  convertMeasureToGrams,
  getGramsPerMl,
  getIngredient,
  isLiquidIngredient,
} from '../cooking/ingredients';
import { roundCount } from '../cooking/scaleIngredient';
import type { DietaryRestrictions } from '../meals/restrictions';

/** One thing to buy. Its base unit is the pack if it has one, and otherwise the gram. */
export interface Product {
  id: string;
  name: string;
  pluralName?: string;
  aisle: Aisle;
  pack?: Omit<Pack, 'grams'>;
  /** How a product without a pack is measured. */
  measure: 'weight' | 'volume';
  /** True if a small amount is listed in spoons, for comparison with what is left in the jar. */
  isSpooned: boolean;
  gramsPerMl: number;
  fridgeDays?: number;
}

/** What one ingredient line takes of a product. */
export interface ProductUsage {
  product: Product;
  /** In the product's base unit. */
  quantity: number;
  isByproduct: boolean;
}

function createProduct(ingredient: CatalogIngredient, isCounted: boolean): Product {
  const { aisle, fridgeDays, gramsPerUnit, product } = ingredient;
  const { name, pluralName } = product ?? ingredient;
  return {
    id: product?.id ?? ingredient.id,
    name,
    pluralName,
    aisle,
    pack: product?.pack ?? (isCounted || gramsPerUnit?.each ? { kind: 'piece' } : undefined),
    measure: isLiquidIngredient(ingredient) ? 'volume' : 'weight',
    isSpooned: aisle === 'storeCupboard' && Boolean(gramsPerUnit?.tsp ?? gramsPerUnit?.tbsp),
    gramsPerMl: getGramsPerMl(ingredient),
    fridgeDays,
  };
}

/** A count is rounded as the recipe screen rounds it, so that she has every egg that she is told to use. */
function convertToBaseUnit(
  quantity: number,
  unit: RecipeIngredient['unit'],
  ingredient: CatalogIngredient,
): number {
  const pieceGrams = ingredient.gramsPerUnit?.each ?? 1;
  const grams =
    unit === ''
      ? roundCount(quantity, ingredient) * pieceGrams
      : convertMeasureToGrams(quantity, unit, ingredient);
  return grams / (ingredient.product?.pack?.grams ?? pieceGrams);
}

export function getProductUsage(
  line: RecipeIngredient,
  factor: number,
  catalog: Catalog,
  restrictions: DietaryRestrictions,
): ProductUsage {
  const ingredient = getIngredient(catalog, line, restrictions);
  return {
    product: createProduct(ingredient, line.unit === ''),
    quantity: convertToBaseUnit(line.qty * factor, line.unit, ingredient),
    isByproduct: ingredient.product?.isByproduct ?? false,
  };
}
