import { getMealItemId, isExtraMeal, listMealItems } from './items';
import { isFreezingRequired } from './storage';
import type { MealItem } from './types';
import { listMealWeekDates } from './week';
import type { Catalog } from '../catalog/catalog';
import type { RecipeIngredient } from '../catalog/ingredientSchema';
import type { Recipe } from '../catalog/schema';
import { sumBy } from '../collections';
import { countDaysBetween, getEarlierDate, getWeekStart, type DateKey } from '../dates';
import type { Profile } from '../member/profile';
import type { Member, Summary } from '../member/types';
import { listPlannedDays } from '../schedule/dayPlan';
import { getLatestOpenedDate } from '../schedule/horizon';
import { getProductUsage } from '../shopping/products';
import { listWeekTicks } from '../shopping/ticks';

export interface DatedMeal {
  date: DateKey;
  item: MealItem;
}

export interface CookedMeal extends DatedMeal {
  recipe: Recipe;
  /** The whole batch: her portion and her household's, at this meal and at its `leftovers`. */
  servings: number;
  leftovers: DatedMeal[];
  /** True if its fresh meat or fish does not keep from its purchase until `date`. */
  needsFreezing: boolean;
}

/** Every meal of the meal week of `date`, in order. */
export function listWeekMeals(member: Member, date: DateKey, catalog: Catalog): DatedMeal[] {
  return listPlannedDays(member, listMealWeekDates(member.summary, date), catalog).flatMap((day) =>
    listMealItems(day).map((item) => ({ date: day.date, item })),
  );
}

function isLeftoverOf({ item }: DatedMeal, source: DatedMeal): boolean {
  const { leftoverOf, refId } = item;
  return (
    leftoverOf?.date === source.date && leftoverOf.itemId === source.item.id && refId === source.item.refId
  );
}

/** Her portion of `item`, plus one serving for each other person if it is the day's dinner. A side is hers alone. */
export function countMealServings({ id, servings }: MealItem, { dinnerHouseholdSize }: Profile): number {
  return servings + (id === getMealItemId('dinner') ? dinnerHouseholdSize - 1 : 0);
}

/** The date on which she ticked the product of `line` on the shopping list of the week of `date`. */
function findPurchaseDate(
  { shoppingTicks, profile }: Summary,
  line: RecipeIngredient,
  date: DateKey,
  catalog: Catalog,
): DateKey | undefined {
  const ticks = listWeekTicks(shoppingTicks, getWeekStart(date));
  const { product } = getProductUsage(line, 1, catalog, profile);
  return ticks.find(({ productId }) => productId === product.id)?.date;
}

/** For an unticked product, assume a purchase on the week's first date, or today if that is earlier. */
function hasIngredientToFreeze(
  summary: Summary,
  recipe: Recipe,
  cookingDate: DateKey,
  catalog: Catalog,
): boolean {
  const [firstDate = cookingDate] = listMealWeekDates(summary, cookingDate);
  const assumedDate = getEarlierDate(firstDate, getLatestOpenedDate(summary));
  return recipe.ingredients.some((line) => {
    const purchaseDate = findPurchaseDate(summary, line, cookingDate, catalog) ?? assumedDate;
    return isFreezingRequired(catalog.ingredients.find(line.id), countDaysBetween(purchaseDate, cookingDate));
  });
}

/** False for a past meal that she did not log, and whose main ingredient she had not ticked by its date. */
function isPresumedCooked(
  { date, item }: DatedMeal,
  recipe: Recipe,
  summary: Summary,
  catalog: Catalog,
): boolean {
  if (item.done || date >= getLatestOpenedDate(summary)) return true;
  const [mainLine] = recipe.ingredients;
  const purchaseDate = mainLine && findPurchaseDate(summary, mainLine, date, catalog);
  return purchaseDate !== undefined && purchaseDate <= date;
}

/**
 * The meals that she cooks in the meal week of `date` and that satisfy `isSelected`. A planned batch is split at its
 * first meal that `isPresumedCooked`, so a cooked meal's item can have a `leftoverOf`.
 */
function selectCookedMeals(
  member: Member,
  date: DateKey,
  catalog: Catalog,
  isSelected: (meal: DatedMeal, leftovers: DatedMeal[]) => boolean,
): CookedMeal[] {
  const { summary } = member;
  const weekMeals = listWeekMeals(member, date, catalog);

  return weekMeals.flatMap((source) => {
    const recipe = catalog.recipes.find(source.item.refId);
    if (!recipe || source.item.leftoverOf || isExtraMeal(source.item)) return [];
    const meals = [source, ...weekMeals.filter((other) => isLeftoverOf(other, source))];
    const splitIndex = meals.findIndex((meal) => isPresumedCooked(meal, recipe, summary, catalog));
    const batches = splitIndex > 0 ? [meals.slice(0, splitIndex), meals.slice(splitIndex)] : [meals];

    return batches.flatMap(([meal, ...leftovers]) => {
      if (!meal || !isSelected(meal, leftovers)) return [];
      return {
        ...meal,
        recipe,
        servings: sumBy([meal, ...leftovers], ({ item }) => countMealServings(item, summary.profile)),
        leftovers,
        needsFreezing: hasIngredientToFreeze(summary, recipe, meal.date, catalog),
      };
    });
  });
}

/** What she cooks on `date` itself. */
export function listMealsCookedOn(member: Member, date: DateKey, catalog: Catalog): CookedMeal[] {
  return selectCookedMeals(member, date, catalog, (meal) => meal.date === date);
}

/** The batch that item `itemId` of `date` belongs to, as its cooked meal or as a leftover. */
export function findCookedMeal(
  member: Member,
  date: DateKey,
  itemId: string,
  catalog: Catalog,
): CookedMeal | undefined {
  return selectCookedMeals(member, date, catalog, (cooked, leftovers) =>
    [cooked, ...leftovers].some((meal) => meal.date === date && meal.item.id === itemId),
  )[0];
}
