import type { ActionContext } from '../actions/context';
import type { Catalog } from '../catalog/catalog';
import { addHabitEvent, listActiveHabits } from '../habits/memberHabits';
import type { Summary } from '../member/types';

/** True for a habit that only pregnancy and postnatal programs have. */
function isPerinatalHabit(habitId: string, catalog: Catalog): boolean {
  const programs = catalog.programs.list().filter(({ habitIds }) => habitIds.includes(habitId));
  return programs.length > 0 && programs.every(({ pregnancyStatus }) => pregnancyStatus !== 'none');
}

/** Her active habits that starting the gentle plan drops. */
export function listPerinatalHabitIds(summary: Summary, { catalog, today }: ActionContext): string[] {
  return listActiveHabits(summary, today)
    .map(({ id }) => id)
    .filter((id) => isPerinatalHabit(id, catalog));
}

export function dropHabits(summary: Summary, habitIds: string[], { stamp, today }: ActionContext): Summary {
  const dropEvent = { stamp, date: today, isOn: false };
  const habits = summary.habits
    .filter(({ id }) => habitIds.includes(id))
    .reduce((updated, habit) => addHabitEvent(updated, habit, dropEvent), summary.habits);
  return { ...summary, habits };
}
