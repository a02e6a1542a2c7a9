import type { DietaryRestrictions } from './restrictions';
import type { Catalog } from '../catalog/catalog';
import { sumBy } from '../collections';
import type { MealItem } from './types';

/** The NHS limit. */
const MAX_WEEKLY_SERVINGS_IN_PREGNANCY = 2;

export function getMaxOilyFishServings({ pregnancyStatus }: DietaryRestrictions): number {
  return pregnancyStatus === 'pregnant' ? MAX_WEEKLY_SERVINGS_IN_PREGNANCY : Infinity;
}

export function isOilyFishMeal({ refId }: MealItem, catalog: Catalog): boolean {
  return catalog.recipes.find(refId)?.hasOilyFish ?? false;
}

export function countOilyFishServings(meals: MealItem[], catalog: Catalog): number {
  return sumBy(meals, (meal) => (isOilyFishMeal(meal, catalog) ? meal.servings : 0));
}
