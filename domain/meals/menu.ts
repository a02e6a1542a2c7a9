import { getMaxOilyFishServings } from './oilyFish';
import { rankRecipes, type WeekContext } from './recipeRanking';
import { isRecipeSuitable } from './suitability';
import { MENU_ENTRIES, SUBSTITUTE_ENTRIES, type MenuEntry } from './weekTemplate';
import type { Recipe } from '../catalog/schema';
import { sumBy } from '../collections';

/** A week's recipes, before her swaps and skips. An entry that no recipe suits is absent. */
export type Menu = ReadonlyMap<MenuEntry, Recipe>;

function isWithinOilyFishLimit(
  menu: Menu,
  entry: MenuEntry,
  recipe: Recipe,
  { profile }: WeekContext,
): boolean {
  if (!recipe.hasOilyFish) return true;
  // A substitute can fill any number of meals.
  if (SUBSTITUTE_ENTRIES.includes(entry)) return profile.pregnancyStatus !== 'pregnant';
  const servings = sumBy([...menu], ([{ occurrences }, { hasOilyFish }]) =>
    hasOilyFish ? occurrences.length : 0,
  );
  return servings + entry.occurrences.length <= getMaxOilyFishServings(profile);
}

/** Keeps each recipe of `previous` that the context's profile allows, and selects one for every other entry. */
export function reviseMenu(previous: Menu, context: WeekContext): Menu {
  const menu = new Map<MenuEntry, Recipe>();
  for (const entry of MENU_ENTRIES) {
    const recipe = previous.get(entry);
    if (
      recipe &&
      isRecipeSuitable(recipe, context.profile) &&
      isWithinOilyFishLimit(menu, entry, recipe, context)
    )
      menu.set(entry, recipe);
  }
  for (const entry of MENU_ENTRIES) {
    if (menu.has(entry)) continue;
    const dayIndexes = SUBSTITUTE_ENTRIES.includes(entry)
      ? [0]
      : entry.occurrences.map(({ dayIndex }) => dayIndex);
    const weekRecipes = [...menu].flatMap(([other, recipe]) =>
      SUBSTITUTE_ENTRIES.includes(other) ? [] : recipe,
    );
    const ranked = rankRecipes({ course: entry.course, dayIndexes, weekRecipes }, context);
    const recipe = ranked.find((candidate) => isWithinOilyFishLimit(menu, entry, candidate, context));
    if (recipe) menu.set(entry, recipe);
  }
  return menu;
}
