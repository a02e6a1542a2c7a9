import type { MealItem, MealTarget } from './types';
import type { Recipe } from '../catalog/schema';
import type { MealSlot, RecipeCategory } from '../catalog/vocabulary';
import type { Day } from '../member/types';
import { createItem } from '../schedule/items';
import type { Planner, ScheduleItem } from '../schedule/types';

export const SLOT_BY_CATEGORY: Record<RecipeCategory, MealSlot> = {
  breakfast: 'breakfast',
  smoothie: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  side: 'dinner',
  snack: 'snack',
  dessert: 'snack',
};

export function getMealItemId(slot: MealSlot, isSide = false): string {
  return `${isSide ? 'side' : 'meal'}:${slot}`;
}

export function getMealTarget(slot: MealSlot, isSide = false): MealTarget {
  return { id: getMealItemId(slot, isSide), slot };
}

export function getExtraMealTarget(slot: MealSlot, recipeId: string): MealTarget {
  return { id: `${getMealItemId(slot)}:${recipeId}`, slot };
}

/** True for dinner's side and the second snack. */
export function isSideMeal({ id, slot }: Pick<ScheduleItem, 'id' | 'slot'>): boolean {
  return slot !== null && id === getMealItemId(slot, true);
}

/** True for a recipe that she logged in addition to her plan. */
export function isExtraMeal(item: Pick<ScheduleItem, 'id' | 'slot'>): boolean {
  return item.slot !== null && item.id !== getMealItemId(item.slot) && !isSideMeal(item);
}

export function isMealItem(item: ScheduleItem): item is MealItem {
  return item.type === 'meal';
}

export function listMealItems({ items }: Pick<Day, 'items'>): MealItem[] {
  return items.filter(isMealItem);
}

/** One freshly cooked serving. */
export function createMealItem({ id, slot }: MealTarget, recipe: Recipe, plannedBy: Planner): MealItem {
  return { ...createItem(id, 'meal', recipe, plannedBy), slot, servings: 1, leftoverOf: null };
}

/** The item that "Log as eaten" ticks: the day's own if `recipe` is on it, or else an extra one. */
export function getMealItemFor(day: Day, recipe: Recipe): MealItem {
  return (
    listMealItems(day).find(({ refId }) => refId === recipe.id) ??
    createMealItem(getExtraMealTarget(SLOT_BY_CATEGORY[recipe.category], recipe.id), recipe, 'member')
  );
}
