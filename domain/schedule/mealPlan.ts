import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import { MEAL_SLOTS, type MealSlot, type RecipeCategory } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { ScheduleItem, Summary } from '../member/types';
import { createMealItem } from './items';
import { pickForDate } from './rotation';
import { isRecipeSuitable, type PlanProfile } from './suitability';

export const SLOT_BY_CATEGORY: Record<RecipeCategory, MealSlot> = {
  breakfast: 'breakfast',
  smoothie: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  snack: 'snack',
  dessert: 'snack',
};

/** Desserts are in the library for her to choose, and are never planned for her. */
export function listSlotRecipes(catalog: Catalog, profile: PlanProfile, slot: MealSlot): Recipe[] {
  return catalog.recipes
    .list()
    .filter(({ category }) => category !== 'dessert' && SLOT_BY_CATEGORY[category] === slot)
    .filter((recipe) => isRecipeSuitable(recipe, profile));
}

export function planMeals(summary: Summary, date: DateKey, catalog: Catalog): ScheduleItem[] {
  return MEAL_SLOTS.flatMap((slot) => {
    const recipe = pickForDate(
      listSlotRecipes(catalog, summary.profile, slot),
      date,
      `${summary.joinedDate}/${slot}`,
    );
    return recipe ? [createMealItem(slot, recipe, 'program')] : [];
  });
}
