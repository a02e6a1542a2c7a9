import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';

/** True if fresh meat or fish of `recipe`, bought on the week's first day, does not keep until `dayIndex`. */
export function isFreezingRequired(recipe: Recipe, dayIndex: number, catalog: Catalog): boolean {
  return recipe.ingredients.some(
    ({ id }) => dayIndex > (catalog.ingredients.find(id)?.fridgeDays ?? Infinity),
  );
}

/** Those of the ascending `dayIndexes` on which `recipe` must be cooked. Leftovers cover the others. */
export function listCookingDayIndexes({ keepDays }: Recipe, dayIndexes: number[]): number[] {
  const cookingDayIndexes: number[] = [];
  for (const dayIndex of dayIndexes) {
    if (dayIndex > (cookingDayIndexes.at(-1) ?? -Infinity) + keepDays) cookingDayIndexes.push(dayIndex);
  }
  return cookingDayIndexes;
}
