import type { Stamp } from '../actions/stamp';
import type { MealSlot } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { Planner, ScheduleItem } from '../schedule/types';

/** Identifies one meal of a day. `id` is that of its item. */
export interface MealTarget {
  id: string;
  slot: MealSlot;
}

export interface MealItem extends ScheduleItem {
  slot: MealSlot;
  /** Her own portion. Fixed while the item is done. */
  servings: number;
  /** The item at which it was cooked, or null if it is freshly made. */
  leftoverOf: { date: DateKey; itemId: string } | null;
}

export interface EmptyMealSlot extends MealTarget {
  reason: 'skipped' | 'noSuitableRecipe';
}

/** The latest recipe that she or her coach chose for the meal item with this `id`. */
export interface MealChoice {
  id: string;
  stamp: Stamp;
  slot: MealSlot;
  recipeId: string;
  plannedBy: Planner;
}

/** The latest skip, or undo of a skip, of the meal item with this `id`. */
export interface MealSkip {
  id: string;
  stamp: Stamp;
  isSkipped: boolean;
}

/** One revision of a week's menu. `recipeIds` is keyed by menu entry id. */
export interface StoredMenu {
  id: string;
  recipeIds: Record<string, string>;
}
