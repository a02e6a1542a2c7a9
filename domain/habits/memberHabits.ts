import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { isToggledOn } from '../member/toggles';
import type { MemberHabit, Summary } from '../member/types';

export const STARTING_HABIT_COUNT = 2;

export function listActiveHabits(summary: Summary, date: DateKey): MemberHabit[] {
  return summary.habits.filter((habit) => isToggledOn(habit.events, date));
}

/** True for a date before she first adopted `habit`. */
export function isBeforeAdoption(habit: MemberHabit, date: DateKey): boolean {
  return !habit.events.some((event) => event.isOn && event.date <= date);
}

/** A catalogue habit follows the catalogue's wording for as long as it is published. */
export function getHabitTitle(habit: MemberHabit, catalog: Catalog): string {
  return catalog.habits.find(habit.id)?.title ?? habit.title;
}
