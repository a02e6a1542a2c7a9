import { getMinDailyKcal, increaseServings, sumKcal } from './energy';
import { createMealItem, getMealItemId, isExtraMeal, listMealItems } from './items';
import { findMenuMeal, findSubstituteMeal, type DayContext } from './menuMeals';
import { countOilyFishServings, getMaxOilyFishServings } from './oilyFish';
import { isRecipeSuitable } from './suitability';
import { getTargetCourse, MAIN_TARGETS, SIDE_TARGETS } from './weekTemplate';
import { isNewerStamp } from '../actions/stamp';
import { findById } from '../collections';
import type { EmptyMealSlot, MealChoice, MealItem, MealTarget } from './types';
import type { Day, DayFacts } from '../member/types';
import { mergeEventChanges } from '../schedule/planEvents';

export interface DayMeals {
  meals: MealItem[];
  emptyMealSlots: EmptyMealSlot[];
}

interface DayInput extends DayContext {
  facts: DayFacts;
  eatenMeals: MealItem[];
}

function listEatenMeals(day: Day): MealItem[] {
  return listMealItems(day)
    .filter(({ done }) => done)
    .map((meal) => {
      if (isExtraMeal(meal)) return meal;
      const choice = findById(day.facts.mealChoices, meal.id);
      return { ...meal, plannedBy: choice?.recipeId === meal.refId ? choice.plannedBy : 'program' };
    });
}

/** Eating the meal, or choosing a recipe for it afterwards, ends a skip. */
function hasActiveSkip(itemId: string, { facts, eatenMeals }: DayInput): boolean {
  const skip = findById(facts.mealSkips, itemId);
  if (!skip?.isSkipped || findById(eatenMeals, itemId)) return false;
  return isNewerStamp(skip.stamp, findById(facts.mealChoices, itemId)?.stamp);
}

/** An uneaten side is skipped with its dinner. */
function isMealSkipped(target: MealTarget, input: DayInput): boolean {
  const isOpenSide = getTargetCourse(target) === 'side' && !findById(input.eatenMeals, target.id);
  return hasActiveSkip(target.id, input) || (isOpenSide && hasActiveSkip(getMealItemId('dinner'), input));
}

/** True if `meal` suits her profile, and keeps the week within the oily-fish limit beside `selectedMeals`. */
function isMealAllowed(meal: MealItem, selectedMeals: MealItem[], input: DayInput): boolean {
  const { catalog, profile, earlierMeals, eatenMeals } = input;
  const recipe = catalog.recipes.find(meal.refId);
  if (!recipe || !isRecipeSuitable(recipe, profile)) return false;
  if (!recipe.hasOilyFish || isMealSkipped(meal, input)) return true;
  const openMeals = selectedMeals.filter(
    (other) => !findById(eatenMeals, other.id) && !isMealSkipped(other, input),
  );
  const weekMeals = [...earlierMeals.flat(), ...eatenMeals, ...openMeals, meal];
  return countOilyFishServings(weekMeals, catalog) <= getMaxOilyFishServings(profile);
}

/** True if `choice` swapped a meal of a slot that she has since turned off. One added to an unplanned slot stays. */
function isChoiceDisabled({ slot, stamp }: MealChoice, { summary, profile }: DayInput): boolean {
  if (profile.plannedMealSlots.includes(slot)) return false;
  const earlierEvents = summary.planEvents.filter((event) => event.stamp < stamp);
  return mergeEventChanges(earlierEvents).plannedMealSlots?.includes(slot) ?? true;
}

/** Choosing the recipe of `menuMeal` again keeps it a leftover, if it is one. */
function findChosenMeal(
  target: MealTarget,
  menuMeal: MealItem | undefined,
  input: DayInput,
): MealItem | undefined {
  const choice = findById(input.facts.mealChoices, target.id);
  const recipe = choice && input.catalog.recipes.find(choice.recipeId);
  if (!choice || !recipe || isChoiceDisabled(choice, input)) return undefined;
  const leftoverOf = menuMeal?.refId === recipe.id ? menuMeal.leftoverOf : null;
  return { ...createMealItem(target, recipe, choice.plannedBy), leftoverOf };
}

/**
 * One uneaten serving of what she ate at `target`, or else of the first allowed of her choice, the menu's meal and a
 * substitute. Without `isPlanned`, the last two are not considered.
 */
function selectMeal(
  target: MealTarget,
  isPlanned: boolean,
  selectedMeals: MealItem[],
  input: DayInput,
): MealItem | undefined {
  const eatenMeal = findById(input.eatenMeals, target.id);
  if (eatenMeal) return { ...eatenMeal, servings: 1, done: false };

  const menuMeal = isPlanned ? findMenuMeal(target, input) : undefined;
  const candidates = [findChosenMeal(target, menuMeal, input), menuMeal];
  const allowedMeal = candidates.find((meal) => meal && isMealAllowed(meal, selectedMeals, input));
  return allowedMeal ?? (isPlanned ? findSubstituteMeal(target, input) : undefined);
}

function selectMainMeals(input: DayInput): MealItem[] {
  const meals: MealItem[] = [];
  for (const target of MAIN_TARGETS) {
    const meal = selectMeal(target, input.profile.plannedMealSlots.includes(target.slot), meals, input);
    if (meal) meals.push(meal);
  }
  return meals;
}

function addSideMeals(mainMeals: MealItem[], minKcal: number, input: DayInput): MealItem[] {
  const meals = [...mainMeals];
  for (const target of SIDE_TARGETS) {
    const meal = selectMeal(target, sumKcal(meals, input.catalog) < minKcal, meals, input);
    if (meal) meals.push(meal);
  }
  return meals;
}

/**
 * The first pass treats every meal as uneaten, so that a tick changes no other meal. The second makes up for an
 * eaten meal that was smaller than it would be planned today.
 */
function assignServings(meals: MealItem[], minKcal: number, { eatenMeals, catalog }: DayInput): MealItem[] {
  const planned = increaseServings(meals, minKcal, catalog);
  const withEatenMeals = planned.map((meal) => findById(eatenMeals, meal.id) ?? meal);
  return increaseServings(withEatenMeals, minKcal, catalog);
}

function listEmptySlots(meals: MealItem[], input: DayInput): EmptyMealSlot[] {
  const skipped = meals.filter(({ id }) => hasActiveSkip(id, input));
  const unfilled = MAIN_TARGETS.filter(
    ({ id, slot }) => input.profile.plannedMealSlots.includes(slot) && !findById(meals, id),
  );
  return [
    ...skipped.map(({ id, slot }) => ({ id, slot, reason: 'skipped' as const })),
    ...unfilled.map((target) => ({ ...target, reason: 'noSuitableRecipe' as const })),
  ];
}

/** Combines the facts of `day` with the menu. Skipped meals are removed last, so that no other meal compensates. */
export function planDayMeals(day: Day, context: DayContext): DayMeals {
  const { profile } = context;
  const input = { ...context, facts: day.facts, eatenMeals: listEatenMeals(day) };
  const mainMeals = selectMainMeals(input);
  const isFullyPlanned = MAIN_TARGETS.every(
    ({ id, slot }) => profile.plannedMealSlots.includes(slot) && findById(mainMeals, id),
  );
  const minKcal = isFullyPlanned ? getMinDailyKcal(profile) : 0;
  const meals = assignServings(addSideMeals(mainMeals, minKcal, input), minKcal, input);
  return {
    meals: [...meals.filter((meal) => !isMealSkipped(meal, input)), ...input.eatenMeals.filter(isExtraMeal)],
    emptyMealSlots: listEmptySlots(meals, input),
  };
}
