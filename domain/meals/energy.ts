import { getMealItemId } from './items';
import { isOilyFishMeal } from './oilyFish';
import type { Catalog } from '../catalog/catalog';
import { findById, sumBy, upsertById } from '../collections';
import { MAX_MEAL_SERVINGS } from '../limits';
import type { MealItem } from './types';
import type { PlanProfile } from '../member/profile';

/** The item ids, in the order in which their servings increase. */
const SERVING_INCREASE_ORDER = [
  getMealItemId('dinner', true),
  getMealItemId('dinner'),
  getMealItemId('lunch'),
  getMealItemId('snack'),
  getMealItemId('snack', true),
  getMealItemId('breakfast'),
];

export function getMinDailyKcal({ pregnancyStatus, goals }: PlanProfile): number {
  if (pregnancyStatus !== 'none') return 2000;
  return goals.includes('loseWeight') ? 1500 : 1800;
}

export function sumKcal(meals: MealItem[], catalog: Catalog): number {
  return sumBy(meals, ({ refId, servings }) => (catalog.recipes.find(refId)?.kcal ?? 0) * servings);
}

/** Increases the servings of uneaten `meals` in turn until they total `minKcal`. Oily fish stays at one serving. */
export function increaseServings(meals: MealItem[], minKcal: number, catalog: Catalog): MealItem[] {
  let increased = meals;
  for (const itemId of SERVING_INCREASE_ORDER) {
    if (sumKcal(increased, catalog) >= minKcal) break;
    const meal = findById(increased, itemId);
    if (meal && !meal.done && !isOilyFishMeal(meal, catalog))
      increased = upsertById(increased, { ...meal, servings: MAX_MEAL_SERVINGS });
  }
  return increased;
}
