import type { Catalog } from '../catalog/catalog';
import { findById, upsertById } from '../collections';
import { getMinDailyKcal, sumKcal } from '../meals/energy';
import { isExtraMeal, listMealItems } from '../meals/items';
import type { Day, Member } from '../member/types';

export const MAX_VERSION_1_SERVINGS = 2.5;

/** Version 1's rule: the planned meals grow by half a serving in turn until they total `minKcal`. */
function addDayPortions({ needsPortions, ...day }: Day, minKcal: number, catalog: Catalog): Day {
  let meals = listMealItems(day).filter((meal) => !isExtraMeal(meal));
  for (const servings of [1.5, 2, MAX_VERSION_1_SERVINGS]) {
    for (const meal of meals) {
      if (sumKcal(meals, catalog) < minKcal) meals = upsertById(meals, { ...meal, servings });
    }
  }
  return { ...day, items: day.items.map((item) => findById(meals, item.id) ?? item) };
}

/**
 * Gives her version 1 days the servings that version 1 displayed and did not store. They depend on her profile and
 * on `catalog`, which a document's migration cannot read.
 */
export function addMissingPortions(member: Member, catalog: Catalog): Member {
  const minKcal = getMinDailyKcal(member.summary.profile);
  const entries = Object.values(member.days)
    .filter((day) => day.needsPortions)
    .map((day) => [day.date, addDayPortions(day, minKcal, catalog)]);
  return { ...member, days: { ...member.days, ...Object.fromEntries(entries) } };
}
