import { formatAllergens } from '@/components/nutrition/mealText';
import { MEAL_SLOTS } from '@/domain/catalog/vocabulary';
import type { Profile } from '@/domain/member/profile';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeAvoidedAllergens({ avoidedAllergens }: Pick<Profile, 'avoidedAllergens'>): string {
  if (avoidedAllergens.length === 0) return t('food.allergens.none');
  return t('food.allergens.summary', { allergens: formatAllergens(avoidedAllergens) });
}

function describePlannedMeals({ plannedMealSlots }: Profile): string {
  const slots = MEAL_SLOTS.filter((slot) => plannedMealSlots.includes(slot));
  return slots.map((slot) => t(`terms.meal.${slot}`)).join(', ') || t('food.plannedMeals.none');
}

/** Her diet, and each other food setting that differs from its default. */
export function describeFood(profile: Profile): string {
  return joinDetails(
    t(`terms.diet.${profile.diet}`),
    profile.avoidedAllergens.length > 0 && describeAvoidedAllergens(profile),
    profile.dinnerHouseholdSize > 1 && t('food.household.summary', { size: profile.dinnerHouseholdSize }),
    profile.plannedMealSlots.length < MEAL_SLOTS.length && describePlannedMeals(profile),
  );
}
