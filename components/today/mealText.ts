import type { Recipe } from '@/domain/catalog/schema';
import type { MealSlot } from '@/domain/catalog/vocabulary';
import type { ScheduleItem } from '@/domain/member/types';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

export function getMealSlot(item: ScheduleItem): MealSlot {
  return item.slot ?? 'snack';
}

export function describeMeal(item: ScheduleItem, recipe: Recipe | undefined, servings = 1): string {
  return joinDetails(
    t(`terms.meal.${getMealSlot(item)}`),
    recipe && formatMinutes(recipe.prepMinutes),
    servings > 1 && t('nutrition.portion', { servings }),
  );
}
