import { listMealItems } from './items';
import { MEAL_SLOTS } from '../catalog/vocabulary';
import { compareStrings } from '../collections';
import type { EmptyMealSlot, MealItem } from './types';
import type { Day } from '../member/types';

/** The meals and empty slots of `day`, by slot. A slot's main meal sorts first, since its id prefixes the others. */
export function listMealEntries(day: Day): (MealItem | EmptyMealSlot)[] {
  return [...listMealItems(day), ...day.emptyMealSlots].sort(
    (first, second) =>
      MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot) || compareStrings(first.id, second.id),
  );
}
