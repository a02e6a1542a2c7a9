import type { Recipe } from '@/domain/catalog/schema';
import { ALLERGENS, type Allergen } from '@/domain/catalog/vocabulary';
import { isSideMeal } from '@/domain/meals/items';
import type { MealItem, MealTarget } from '@/domain/member/types';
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

export function describeMeal(item: MealItem, recipe: Recipe | undefined): string {
  return joinDetails(
    getMealLabel(item),
    item.leftoverOf ? t('nutrition.leftovers.title') : recipe && formatMinutes(recipe.prepMinutes),
    item.servings > 1 && formatServings(item.servings),
  );
}
