import { createMealItem } from './items';
import type { Menu } from './menu';
import type { WeekContext } from './recipeRanking';
import { getRestrictionsOn } from './restrictions';
import { listCookingDayIndexes } from './storage';
import { isRecipeSuitable } from './suitability';
import type { MealItem, MealTarget } from './types';
import { findMenuEntry, getTargetCourse, SUBSTITUTE_ENTRIES, type MenuEntry } from './weekTemplate';
import type { Recipe } from '../catalog/schema';
import { findById } from '../collections';
import { listAddedAllergens } from '../cooking/freeFrom';
import { addDays, type DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { DayFacts, Summary } from '../member/types';

export interface DayContext extends WeekContext {
  summary: Summary;
  /** Her profile on `date`. */
  profile: PlanProfile;
  date: DateKey;
  /** Counted from the meal week's first date. */
  dayIndex: number;
  menu: Menu;
  /** The meals of the week's earlier days, by day index. */
  earlierMeals: MealItem[][];
  /** The swaps of those days, including the swaps of skipped meals. */
  earlierChoices: DayFacts['mealChoices'][];
}

/** The occurrences of `entry` before the context's day that share one cooking of `recipe` with it. */
function listBatchOccurrences({ occurrences }: MenuEntry, recipe: Recipe, context: DayContext) {
  const dayIndexes = occurrences.map(({ dayIndex }) => dayIndex).filter((index) => index <= context.dayIndex);
  const cookingDayIndex = Math.max(...listCookingDayIndexes(recipe, dayIndexes));
  return occurrences.filter(({ dayIndex }) => dayIndex >= cookingDayIndex && dayIndex < context.dayIndex);
}

/** True if she may have cooked `recipe` on `cookingDate` with an ordinary product that she has since ruled out. */
function hasExcludedProduct(
  recipe: Recipe,
  cookingDate: DateKey,
  { summary, profile, catalog }: DayContext,
): boolean {
  // A change dated `cookingDate` can be later than the cooking.
  const earlierRestrictions = getRestrictionsOn(summary, addDays(cookingDate, -1));
  const toleratedAllergens = listAddedAllergens(recipe, profile, catalog);
  return listAddedAllergens(recipe, earlierRestrictions, catalog).some(
    (allergen) => !toleratedAllergens.includes(allergen),
  );
}

/** Undefined if the recipe of `source`, cooked `ageDays` earlier, does not keep that long. */
function createLeftover(
  target: MealTarget,
  { source, ageDays }: { source: MealItem; ageDays: number },
  context: DayContext,
): MealItem | undefined {
  const { catalog, date } = context;
  const recipe = catalog.recipes.find(source.refId);
  if (!recipe || recipe.keepDays < ageDays) return undefined;
  const leftoverOf = { date: addDays(date, -ageDays), itemId: source.id };
  const freshMeal = createMealItem(target, recipe, 'program');
  return hasExcludedProduct(recipe, leftoverOf.date, context) ? freshMeal : { ...freshMeal, leftoverOf };
}

/** The recipe to which the meal at `occurrence` was swapped, if it suits her profile. */
function findChosenRecipe(
  occurrence: MenuEntry['occurrences'][number],
  context: DayContext,
): Recipe | undefined {
  const choice = findById(context.earlierChoices[occurrence.dayIndex] ?? [], occurrence.itemId);
  const recipe = choice && context.catalog.recipes.find(choice.recipeId);
  return recipe && isRecipeSuitable(recipe, context.profile) ? recipe : undefined;
}

/**
 * The meal that the menu gives `target`: leftovers of whatever its batch's first meal actually is, or else the
 * batch's recipe, freshly cooked. The caller must check it against her profile.
 */
export function findMenuMeal(target: MealTarget, context: DayContext): MealItem | undefined {
  const entry = findMenuEntry(context.dayIndex, target.id);
  const recipe = entry && context.menu.get(entry);
  if (!entry || !recipe) return undefined;

  const occurrences = listBatchOccurrences(entry, recipe, context);
  const [cooked] = occurrences.flatMap(({ dayIndex, itemId }) => {
    const source = findById(context.earlierMeals[dayIndex] ?? [], itemId);
    return source && !source.leftoverOf ? { source, ageDays: context.dayIndex - dayIndex } : [];
  });
  if (cooked) return createLeftover(target, cooked, context);

  // A dinner is cooked at lunch only if she skipped it, since she then has its ingredients.
  const isSkippedDinner = occurrences.length > 0 && context.profile.plannedMealSlots.includes('dinner');
  const canCook = entry.course === getTargetCourse(target) || isSkippedDinner;
  if (!canCook) return undefined;

  const [skippedOccurrence] = occurrences;
  const chosenRecipe = skippedOccurrence && findChosenRecipe(skippedOccurrence, context);
  if (!chosenRecipe) return createMealItem(target, recipe, 'program');
  const isLeftoverSlot = context.dayIndex - skippedOccurrence.dayIndex <= chosenRecipe.keepDays;
  return isLeftoverSlot ? createMealItem(target, chosenRecipe, 'program') : undefined;
}

/** A freshly cooked meal for a `target` that the menu cannot fill. */
export function findSubstituteMeal(target: MealTarget, context: DayContext): MealItem | undefined {
  const entry = SUBSTITUTE_ENTRIES.find(({ course }) => course === getTargetCourse(target));
  const recipe = entry && context.menu.get(entry);
  return recipe && createMealItem(target, recipe, 'program');
}
