import { createMealItem } from './items';
import type { Menu } from './menu';
import { rankRecipes, type WeekContext } from './recipeRanking';
import { listCookingDayIndexes } from './storage';
import { isRecipeSuitable } from './suitability';
import { findMenuEntry, getTargetCourse, type MenuEntry } from './weekTemplate';
import type { Recipe } from '../catalog/schema';
import { findById } from '../collections';
import { addDays, type DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { DayFacts, MealItem, MealTarget, Summary } from '../member/types';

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

/** Undefined if the recipe of `source`, cooked `ageDays` earlier, does not keep that long. */
function createLeftover(
  target: MealTarget,
  { source, ageDays }: { source: MealItem; ageDays: number },
  { catalog, date }: DayContext,
): MealItem | undefined {
  const recipe = catalog.recipes.find(source.refId);
  if (!recipe || recipe.keepDays < ageDays) return undefined;
  const leftoverOf = { date: addDays(date, -ageDays), itemId: source.id };
  return { ...createMealItem(target, recipe, 'program'), leftoverOf };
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
  const { dayIndex, menu, profile } = context;
  const request = {
    course: getTargetCourse(target),
    dayIndexes: [dayIndex],
    weekRecipes: [...menu.values()],
  };
  // In pregnancy, oily fish here could exceed the limit or displace a later meal that she has shopped for.
  const recipe = rankRecipes(request, context).find(
    ({ hasOilyFish }) => !hasOilyFish || profile.pregnancyStatus !== 'pregnant',
  );
  return recipe && createMealItem(target, recipe, 'program');
}
