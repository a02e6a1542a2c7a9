import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { listCookedMeals } from '../meals/cooking';
import type { Member } from '../member/types';
import { buildShoppingList, type ShoppingList } from './shoppingList';

export function getWeekShoppingList(
  member: Member,
  weekStart: DateKey,
  today: DateKey,
  catalog: Catalog,
): ShoppingList {
  const { shoppingTicks, profile } = member.summary;
  const cookedMeals = listCookedMeals(member, weekStart, catalog);
  return buildShoppingList({
    weekStart,
    cookedMeals,
    ticks: shoppingTicks,
    today,
    units: profile.units,
    catalog,
  });
}
