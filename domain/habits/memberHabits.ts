import type { Catalog } from '../catalog/catalog';
import { compareStrings, findById, removeById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import { addToggleEvent, isToggledOn, type ToggleEvent } from '../member/toggles';
import type { MemberHabit, Summary } from '../member/types';

export const STARTING_HABIT_COUNT = 2;

export function listActiveHabits(summary: Summary, date: DateKey): MemberHabit[] {
  return summary.habits.filter((habit) => isToggledOn(habit.events, date));
}

/** Adds `event` to the habit with `id`, which is created if it is new. Habits stay in order of their first event. */
export function addHabitEvent(
  habits: MemberHabit[],
  { id, title }: { id: string; title: string },
  event: ToggleEvent,
): MemberHabit[] {
  const storedHabit: MemberHabit = findById(habits, id) ?? { id, title, plan: null, events: [] };
  const habit = { ...storedHabit, events: addToggleEvent(storedHabit.events, event) };
  if (storedHabit.events.some(({ stamp }) => stamp <= event.stamp)) return upsertById(habits, habit);

  const getFirstStamp = ({ events }: MemberHabit) => events[0]?.stamp ?? '';
  return [...removeById(habits, id), habit].sort((first, second) =>
    compareStrings(getFirstStamp(first), getFirstStamp(second)),
  );
}

/** True for a date before she first adopted `habit`. */
export function isBeforeAdoption(habit: MemberHabit, date: DateKey): boolean {
  return !habit.events.some((event) => event.isOn && event.date <= date);
}

/** A catalogue habit follows the catalogue's wording for as long as it is published. */
export function getHabitTitle(habit: MemberHabit, catalog: Catalog): string {
  return catalog.habits.find(habit.id)?.title ?? habit.title;
}
