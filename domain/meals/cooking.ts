import { getMealItemId, isExtraMeal, listMealItems } from './items';
import { isFreezingRequired } from './storage';
import { listMealWeekDates } from './week';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import { sumBy } from '../collections';
import { countDaysBetween, getEarlierDate, getWeekStart, type DateKey } from '../dates';
import type { Profile } from '../member/profile';
import type { MealItem, Member, Summary } from '../member/types';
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

/** A product is bought on the date of its tick. Without one, assume the week's first date, or today if that is earlier. */
function hasIngredientToFreeze(
  summary: Summary,
  recipe: Recipe,
  cookingDate: DateKey,
  catalog: Catalog,
): boolean {
  const ticks = listWeekTicks(summary.shoppingTicks, getWeekStart(cookingDate));
  const [firstDate = cookingDate] = listMealWeekDates(summary, cookingDate);
  const assumedDate = getEarlierDate(firstDate, getLatestOpenedDate(summary));
  return recipe.ingredients.some((line) => {
    const { product } = getProductUsage(line, 1, catalog);
    const purchaseDate = ticks.find(({ productId }) => productId === product.id)?.date ?? assumedDate;
    return isFreezingRequired(product, countDaysBetween(purchaseDate, cookingDate));
  });
}

/** The meals that she cooks in the meal week of `date` and that satisfy `isSelected`, in order. */
function selectCookedMeals(
  member: Member,
  date: DateKey,
  catalog: Catalog,
  isSelected: (meal: DatedMeal, leftovers: DatedMeal[]) => boolean,
): CookedMeal[] {
  const weekMeals = listWeekMeals(member, date, catalog);

  return weekMeals.flatMap((meal) => {
    const recipe = catalog.recipes.find(meal.item.refId);
    if (!recipe || meal.item.leftoverOf || isExtraMeal(meal.item)) return [];
    const leftovers = weekMeals.filter((other) => isLeftoverOf(other, meal));
    if (!isSelected(meal, leftovers)) return [];
    return {
      ...meal,
      recipe,
      servings: sumBy([meal, ...leftovers], ({ item }) => countMealServings(item, member.summary.profile)),
      leftovers,
      needsFreezing: hasIngredientToFreeze(member.summary, recipe, meal.date, catalog),
    };
  });
}

/** What she cooks in the meal week of `date`, in order, whether or not she has eaten it. */
export function listCookedMeals(member: Member, date: DateKey, catalog: Catalog): CookedMeal[] {
  return selectCookedMeals(member, date, catalog, () => true);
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
