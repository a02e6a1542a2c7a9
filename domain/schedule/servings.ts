import { isExtraMeal } from './items';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import { sumBy } from '../collections';
import type { PlanProfile } from '../member/profile';
import type { Day } from '../member/types';

const SERVING_STEPS = [1.5, 2, 2.5];

export interface Portion {
  recipe: Recipe;
  servings: number;
}

export function getMinDailyKcal({ pregnancyStatus, goals }: PlanProfile): number {
  if (pregnancyStatus !== 'none') return 2000;
  return goals.includes('loseWeight') ? 1500 : 1800;
}

/** The day's meals by item id. Planned ones grow by half a serving in turn until they give her enough energy. */
export function listPortions(day: Day, profile: PlanProfile, catalog: Catalog): (Portion & { id: string })[] {
  const portions = day.items.flatMap((item) => {
    const recipe = item.type === 'meal' ? catalog.recipes.find(item.refId) : undefined;
    return recipe ? [{ id: item.id, recipe, servings: 1, isExtra: isExtraMeal(item) }] : [];
  });
  const planned = portions.filter(({ isExtra }) => !isExtra);
  const isEnough = () =>
    sumBy(planned, ({ recipe, servings }) => recipe.kcal * servings) >= getMinDailyKcal(profile);

  for (const servings of SERVING_STEPS) {
    for (const portion of planned) {
      if (!isEnough()) portion.servings = servings;
    }
  }
  return portions;
}
