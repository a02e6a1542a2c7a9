import { createExtraMealItem, createMealItem } from './items';
import { pickForDate } from './rotation';
import { isRecipeSuitable } from './suitability';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import { MEAL_SLOTS, type MealSlot, type RecipeCategory } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { Day, ScheduleItem, Summary } from '../member/types';

export const SLOT_BY_CATEGORY: Record<RecipeCategory, MealSlot> = {
  breakfast: 'breakfast',
  smoothie: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  side: 'dinner',
  snack: 'snack',
  dessert: 'snack',
};

/** A pool of 16 dinners keeps any one from repeating within two weeks. */
const SLOT_LIMITS: Record<MealSlot, { maxMinutes: number; minPoolSize: number }> = {
  breakfast: { maxMinutes: 15, minPoolSize: 10 },
  lunch: { maxMinutes: 30, minPoolSize: 10 },
  dinner: { maxMinutes: 45, minPoolSize: 16 },
  snack: { maxMinutes: 15, minPoolSize: 7 },
};

/** Desserts are in the library for her to choose, and are never planned for her. */
export function listSlotRecipes(catalog: Catalog, profile: PlanProfile, slot: MealSlot): Recipe[] {
  return catalog.recipes
    .list()
    .filter(
      ({ category }) => category !== 'dessert' && category !== 'side' && SLOT_BY_CATEGORY[category] === slot,
    )
    .filter((recipe) => isRecipeSuitable(recipe, profile));
}

/** The quick recipes, topped up with the next quickest where her diet would leave too few. */
function listPlannableRecipes(catalog: Catalog, profile: PlanProfile, slot: MealSlot): Recipe[] {
  const { maxMinutes, minPoolSize } = SLOT_LIMITS[slot];
  const recipes = listSlotRecipes(catalog, profile, slot);
  const sortedMinutes = recipes.map((recipe) => recipe.prepMinutes).sort((first, second) => first - second);
  const minutesLimit = Math.max(maxMinutes, sortedMinutes[minPoolSize - 1] ?? Infinity);
  return recipes.filter((recipe) => recipe.prepMinutes <= minutesLimit);
}

/** Returns a function from a date to its planned meal items. */
export function createMealPlanner(summary: Summary, catalog: Catalog): (date: DateKey) => ScheduleItem[] {
  const pools = MEAL_SLOTS.map((slot) => ({
    slot,
    recipes: listPlannableRecipes(catalog, summary.profile, slot),
  }));
  return (date) =>
    pools.flatMap(({ slot, recipes }) => {
      const recipe = pickForDate(recipes, date, `${summary.joinedDate}/${slot}`);
      return recipe ? [createMealItem(slot, recipe, 'program')] : [];
    });
}

/** The item that "Log as eaten" ticks: the day's own if `recipe` is on it, or else an extra one. */
export function getMealItemFor(day: Day, recipe: Recipe): ScheduleItem {
  return (
    day.items.find(({ type, refId }) => type === 'meal' && refId === recipe.id) ??
    createExtraMealItem(SLOT_BY_CATEGORY[recipe.category], recipe)
  );
}
