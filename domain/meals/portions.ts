import { listMealItems } from './items';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import type { Day } from '../member/types';

/** Her own share of the meal item with this `id`. */
export interface Portion {
  id: string;
  recipe: Recipe;
  servings: number;
  isEaten: boolean;
}

export function listPortions(day: Day, catalog: Catalog): Portion[] {
  return listMealItems(day).flatMap(({ id, refId, servings, done }) => {
    const recipe = catalog.recipes.find(refId);
    return recipe ? { id, recipe, servings, isEaten: done } : [];
  });
}
