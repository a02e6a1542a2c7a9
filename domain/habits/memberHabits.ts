import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { isToggledOn } from '../member/toggles';
import type { MemberHabit, Summary } from '../member/types';

export const STARTING_HABIT_COUNT = 2;

export function listActiveHabits(summary: Summary, date: DateKey): MemberHabit[] {
  return summary.habits.filter((habit) => isToggledOn(habit.events, date));
}

/** A catalogue habit follows the catalogue's wording for as long as it is published. */
export function getHabitTitle(habit: MemberHabit, catalog: Catalog): string {
  return catalog.habits.find(habit.id)?.title ?? habit.title;
}
