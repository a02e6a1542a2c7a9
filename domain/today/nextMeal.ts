import type { MealItem } from '../meals/types';

/**
 * The first open item of `meals` after the last main meal that she ate, or else the first that she skipped.
 * A snack can be eaten at any hour, so it skips nothing.
 */
export function findNextMeal(meals: MealItem[]): MealItem | undefined {
  const lastEatenIndex = meals.findLastIndex(({ done, slot }) => done && slot !== 'snack');
  const isOpen = ({ done }: MealItem) => !done;
  return meals.slice(lastEatenIndex + 1).find(isOpen) ?? meals.find(isOpen);
}
