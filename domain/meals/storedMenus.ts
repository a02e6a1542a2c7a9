import { reviseMenu, type Menu } from './menu';
import { getRestrictionsOn, type DietaryRestrictions } from './restrictions';
import type { StoredMenu } from './types';
import { MENU_ENTRIES } from './weekTemplate';
import type { Catalog } from '../catalog/catalog';
import { findById } from '../collections';
import { addDays, getLaterDate, getWeekEnd, getWeekStart, listDates, type DateKey } from '../dates';
import type { Summary } from '../member/types';
import { getLatestOpenedDate } from '../schedule/horizon';

/** A week's menu is selected on the day before its shopping list opens. */
const MENU_LEAD_DAYS = 8;
/** Until the Friday before a week, a new diet selects its menu afresh. */
const DIET_LEAD_DAYS = 3;

/** `id` is the week's start, followed by each set of restrictions that has been applied to `menu`. */
interface MenuRevision {
  id: string;
  menu: Menu;
}

function getRestrictionsKey({ diet, pregnancyStatus, avoidedAllergens }: DietaryRestrictions): string {
  return [diet, pregnancyStatus, ...avoidedAllergens].join();
}

function encodeMenu({ id, menu }: MenuRevision): StoredMenu {
  return { id, recipeIds: Object.fromEntries([...menu].map(([entry, recipe]) => [entry.id, recipe.id])) };
}

function decodeMenu({ recipeIds }: StoredMenu, catalog: Catalog): Menu {
  return new Map(
    MENU_ENTRIES.flatMap((entry) => {
      const recipeId = recipeIds[entry.id];
      const recipe = recipeId && catalog.recipes.find(recipeId);
      return recipe ? [[entry, recipe] as const] : [];
    }),
  );
}

/** The week's first menu, then one revision for each change of her restrictions up to `date`. `menusById` caches them. */
function listMenuRevisions(
  summary: Summary,
  date: DateKey,
  catalog: Catalog,
  menusById = new Map<string, Menu>(),
): MenuRevision[] {
  const weekStart = getWeekStart(date);
  const dietDate = addDays(weekStart, -DIET_LEAD_DAYS);
  const revisions: MenuRevision[] = [];
  let previousKey: string | undefined;

  for (const revisionDate of listDates(addDays(weekStart, -MENU_LEAD_DAYS), date)) {
    const { diet } = getRestrictionsOn(summary, getLaterDate(revisionDate, dietDate));
    const profile = { ...getRestrictionsOn(summary, revisionDate), diet };
    const key = getRestrictionsKey(profile);
    if (key === previousKey) continue;
    previousKey = key;

    const previous = revisions.at(-1) ?? { id: weekStart, menu: new Map() };
    const id = `${previous.id}/${key}`;
    const storedMenu = findById(summary.menus, id);
    const baseMenu = storedMenu ? decodeMenu(storedMenu, catalog) : previous.menu;
    const menu =
      menusById.get(id) ??
      reviseMenu(baseMenu, { catalog, profile, joinedDate: summary.joinedDate, weekStart });
    menusById.set(id, menu);
    revisions.push({ id, menu });
  }
  return revisions;
}

/** Returns a function that gives the menu in effect on a date. */
export function createMenuResolver(summary: Summary, catalog: Catalog): (date: DateKey) => Menu {
  const menusById = new Map<string, Menu>();
  return (date) => listMenuRevisions(summary, date, catalog, menusById).at(-1)?.menu ?? new Map();
}

/** Stores the menus of last, this and next week, so that a new catalogue replaces only recipes that it makes unsuitable. */
export function storeMenus(summary: Summary, catalog: Catalog): Summary {
  const weekEnd = getWeekEnd(getLatestOpenedDate(summary));
  const menus = [addDays(weekEnd, -7), weekEnd, addDays(weekEnd, 7)]
    .filter((date) => date >= summary.joinedDate)
    .flatMap((date) => listMenuRevisions(summary, date, catalog))
    .map(encodeMenu);
  return { ...summary, menus };
}
