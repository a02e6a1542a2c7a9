import { createSkipMealAction, createSwapMealAction, createTickAction } from '@/domain/actions/payloads';
import { findById } from '@/domain/collections';
import { listWeekMeals } from '@/domain/meals/cooking';
import { getMealItemId, getMealTarget } from '@/domain/meals/items';
import { listSwapRecipes } from '@/domain/meals/swaps';

import { catalog } from './catalog';
import { getDate } from './localMember';

export const getRecipe = (item) => catalog.recipes.find(item.refId);

export const findMeal = (member, day, slot) => findById(member.listItems(day, 'meal'), getMealItemId(slot));

/** The items of her first week, each with its `date`. */
export function listFirstWeekMeals(member) {
  return listWeekMeals(member.state, getDate(0), catalog).map(({ date, item }) => ({ ...item, date }));
}

/** Swaps in the first offered recipe that satisfies `isMatch`, and returns it. */
export function swapMeal(member, day, slot, isMatch = () => true, options = {}) {
  const target = getMealTarget(slot);
  const recipe = listSwapRecipes(member.state, getDate(day), target, catalog).find(isMatch);
  member.applyAction(createSwapMealAction(getDate(day), target, recipe.id), options);
  return recipe;
}

export function skipMeal(member, day, slot, isSkipped = true) {
  member.applyAction(createSkipMealAction(getDate(day), getMealTarget(slot), isSkipped));
}

export function tickMeal(member, day, item, done = true) {
  member.applyAction(createTickAction(getDate(day), item, done), { day });
}
