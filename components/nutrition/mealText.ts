import type { Recipe } from '@/domain/catalog/schema';
import { ALLERGENS, type Allergen, type RecipeDiet } from '@/domain/catalog/vocabulary';
import { isSideMeal } from '@/domain/meals/items';
import type { MealItem, MealTarget } from '@/domain/meals/types';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { formatServings } from './amountText';

export function getMealLabel(target: MealTarget): string {
  if (!isSideMeal(target)) return t(`terms.meal.${target.slot}`);
  return t(target.slot === 'snack' ? 'nutrition.secondSnack' : 'terms.meal.side');
}

export function formatAllergens(allergens: Allergen[]): string {
  return ALLERGENS.filter((allergen) => allergens.includes(allergen))
    .map((allergen) => t(`terms.allergen.${allergen}`))
    .join(', ');
}

export function formatDietTag(diet: RecipeDiet, isConditional: boolean): string {
  const label = t(`terms.diet.${diet}`);
  return isConditional ? t('nutrition.dietOption', { diet: label }) : label;
}

function describePreparation(item: MealItem, recipe: Recipe, isCookedOnDate: boolean): string {
  const minutes = formatMinutes(recipe.prepMinutes);
  if (!item.leftoverOf) return minutes;
  return isCookedOnDate ? t('nutrition.leftovers.unconfirmed', { minutes }) : t('nutrition.leftovers.title');
}

/** `isCookedOnDate` is true for a leftover whose batch she is not known to have cooked. */
export function describeMeal(item: MealItem, recipe: Recipe | undefined, isCookedOnDate: boolean): string {
  return joinDetails(
    getMealLabel(item),
    recipe && describePreparation(item, recipe, isCookedOnDate),
    item.servings > 1 && formatServings(item.servings),
  );
}
