import { listWeekMeals, type DatedMeal } from './cooking';
import { countOilyFishServings, getMaxOilyFishServings } from './oilyFish';
import { rankRecipes } from './recipeRanking';
import { isRecipeSuitable } from './suitability';
import type { MealItem, MealTarget } from './types';
import { listMealWeekDates } from './week';
import { getTargetCourse } from './weekTemplate';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import { listUnique } from '../collections';
import { countDaysBetween, getWeekStart, type DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { Member } from '../member/types';

/** How many of `listSwapRecipes` a member is offered. */
export const SWAP_CHOICE_COUNT = 4;

export type MealRefusal = 'unsuitableRecipe' | 'oilyFishLimit' | 'itemAlreadyDone';

/** A week's meals, partitioned by how a swap on `date` affects them. */
interface SwapScope {
  date: DateKey;
  replacedMeal: MealItem | undefined;
  leftovers: DatedMeal[];
  otherMeals: MealItem[];
}

function getSwapScope(member: Member, date: DateKey, { id }: MealTarget, catalog: Catalog): SwapScope {
  const weekMeals = listWeekMeals(member, date, catalog);
  const replaced = weekMeals.find((meal) => meal.date === date && meal.item.id === id);
  const leftovers = weekMeals.filter(
    ({ item }) => item.leftoverOf?.date === date && item.leftoverOf.itemId === id,
  );
  const others = weekMeals.filter((meal) => meal !== replaced && !leftovers.includes(meal));
  return { date, replacedMeal: replaced?.item, leftovers, otherMeals: others.map(({ item }) => item) };
}

function findSwapRefusal(
  recipe: Recipe,
  scope: SwapScope,
  profile: PlanProfile,
  catalog: Catalog,
): MealRefusal | null {
  if (!isRecipeSuitable(recipe, profile)) return 'unsuitableRecipe';
  if (scope.replacedMeal?.done) return 'itemAlreadyDone';
  if (!recipe.hasOilyFish) return null;
  const keptLeftovers = scope.leftovers.filter(
    ({ date }) => countDaysBetween(scope.date, date) <= recipe.keepDays,
  );
  const weekServings = countOilyFishServings(scope.otherMeals, catalog) + 1 + keptLeftovers.length;
  return weekServings > getMaxOilyFishServings(profile) ? 'oilyFishLimit' : null;
}

/** Why `recipe` cannot be planned at `target` on `date`, or null if it can. */
export function findMealRefusal(
  member: Member,
  date: DateKey,
  target: MealTarget,
  recipe: Recipe,
  catalog: Catalog,
): MealRefusal | null {
  return findSwapRefusal(
    recipe,
    getSwapScope(member, date, target, catalog),
    member.summary.profile,
    catalog,
  );
}

/** Every other recipe of the course that can be planned at `target` on `date`, best for her week first. */
export function listSwapRecipes(
  member: Member,
  date: DateKey,
  target: MealTarget,
  catalog: Catalog,
): Recipe[] {
  const { profile, joinedDate } = member.summary;
  const scope = getSwapScope(member, date, target, catalog);
  const weekDates = listMealWeekDates(member.summary, date);
  const request = {
    course: getTargetCourse(target),
    dayIndexes: [scope, ...scope.leftovers].map((meal) => weekDates.indexOf(meal.date)),
    weekRecipes: listUnique(scope.otherMeals.flatMap(({ refId }) => catalog.recipes.find(refId) ?? [])),
  };
  return rankRecipes(request, { catalog, profile, joinedDate, weekStart: getWeekStart(date) }).filter(
    (recipe) => recipe.id !== scope.replacedMeal?.refId && !findSwapRefusal(recipe, scope, profile, catalog),
  );
}
