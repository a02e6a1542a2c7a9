import type { Recipe } from '../catalog/schema';

/** True if `food` does not keep in the fridge for `storageDays` after its purchase. */
export function isFreezingRequired(food: { fridgeDays?: number } | undefined, storageDays: number): boolean {
  return food?.fridgeDays !== undefined && storageDays > food.fridgeDays;
}

/** Those of the ascending `dayIndexes` on which `recipe` must be cooked. Leftovers cover the others. */
export function listCookingDayIndexes({ keepDays }: Recipe, dayIndexes: number[]): number[] {
  const cookingDayIndexes: number[] = [];
  for (const dayIndex of dayIndexes) {
    const lastIndex = cookingDayIndexes.at(-1);
    if (lastIndex === undefined || dayIndex > lastIndex + keepDays) cookingDayIndexes.push(dayIndex);
  }
  return cookingDayIndexes;
}
