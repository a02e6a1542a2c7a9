import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { buildShoppingList, type ShoppingList } from './shoppingList';
import { listMealsCookedOn } from '../meals/cooking';
import { rewindMealPlan } from '../meals/mealHistory';
import { listMealWeekDates } from '../meals/week';
import type { Member } from '../member/types';

export function getWeekShoppingList(
  member: Member,
  weekStart: DateKey,
  today: DateKey,
  catalog: Catalog,
): ShoppingList {
  const { shoppingTicks, profile } = member.summary;
  // A past batch used the ingredients of its leftovers, even if those have since been replaced.
  const cookedMeals = listMealWeekDates(member.summary, weekStart).flatMap((date) =>
    listMealsCookedOn(date < today ? rewindMealPlan(member, date, catalog) : member, date, catalog),
  );
  return buildShoppingList({
    weekStart,
    cookedMeals,
    ticks: shoppingTicks,
    today,
    units: profile.units,
    restrictions: profile,
    catalog,
  });
}
