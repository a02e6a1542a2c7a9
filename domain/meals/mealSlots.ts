import { MEAL_SLOTS } from '../catalog/vocabulary';
import type { Profile } from '../member/profile';

type MealSlotSettings = Pick<Profile, 'plannedMealSlots' | 'previousMealSlots'>;

/** The profile changes that turn meals off, or back on with the slots that she had. */
export function toggleDailyMeals({
  plannedMealSlots,
  previousMealSlots,
}: MealSlotSettings): MealSlotSettings {
  if (plannedMealSlots.length > 0) return { plannedMealSlots: [], previousMealSlots: plannedMealSlots };
  return { plannedMealSlots: previousMealSlots ?? [...MEAL_SLOTS] };
}
