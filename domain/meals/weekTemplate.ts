import { getMealTarget } from './items';
import type { MealTarget } from './types';
import { MEAL_SLOTS, type MealSlot } from '../catalog/vocabulary';

/** Selects a pool of recipes. */
export type Course = MealSlot | 'side';

/** One of a week's 14 recipes, or with no `occurrences`, its course's substitute. */
export interface MenuEntry {
  id: string;
  course: Course;
  /** The meals that it fills, in order. */
  occurrences: { dayIndex: number; itemId: string }[];
}

export const MAIN_TARGETS = MEAL_SLOTS.map((slot) => getMealTarget(slot));

/** In the order in which they are added to reach the energy floor. */
export const SIDE_TARGETS = [getMealTarget('dinner', true), getMealTarget('snack', true)];

/** Menu entry ids. A row is a day, and the columns are `MAIN_TARGETS` followed by `SIDE_TARGETS`. */
const WEEK_TEMPLATE = [
  ['breakfast1', 'lunch1', 'dinner1', 'snack1', 'side1', 'snack2'],
  ['breakfast1', 'dinner1', 'dinner2', 'snack1', 'side2', 'snack2'],
  ['breakfast1', 'lunch1', 'dinner3', 'snack1', 'side1', 'snack2'],
  ['breakfast2', 'dinner3', 'dinner2', 'snack2', 'side2', 'snack1'],
  ['breakfast2', 'lunch2', 'dinner4', 'snack2', 'side1', 'snack1'],
  ['breakfast3', 'lunch2', 'dinner5', 'snack2', 'side2', 'snack1'],
  ['breakfast3', 'dinner5', 'dinner4', 'snack1', 'side1', 'snack2'],
];

function createMenuEntries(course: Course, entryCount: number): MenuEntry[] {
  const targets = [...MAIN_TARGETS, ...SIDE_TARGETS];
  return Array.from({ length: entryCount }, (_, index) => {
    const id = `${course}${index + 1}`;
    const occurrences = WEEK_TEMPLATE.flatMap((entryIds, dayIndex) => {
      const target = targets[entryIds.indexOf(id)];
      return target ? { dayIndex, itemId: target.id } : [];
    });
    return { id, course, occurrences };
  });
}

/** Each fills the meals of its course for which the planned leftovers are unavailable. */
export const SUBSTITUTE_ENTRIES: MenuEntry[] = [...MEAL_SLOTS, 'side' as const].map((course) => ({
  id: `${course}Substitute`,
  course,
  occurrences: [],
}));

/** In selection order. Dinners have the most ingredients, so the other courses are chosen to share theirs. */
export const MENU_ENTRIES = [
  ...createMenuEntries('dinner', 5),
  ...createMenuEntries('lunch', 2),
  ...createMenuEntries('breakfast', 3),
  ...createMenuEntries('snack', 2),
  ...createMenuEntries('side', 2),
  ...SUBSTITUTE_ENTRIES,
];

export function findMenuEntry(dayIndex: number, itemId: string): MenuEntry | undefined {
  return MENU_ENTRIES.find(({ occurrences }) =>
    occurrences.some((occurrence) => occurrence.dayIndex === dayIndex && occurrence.itemId === itemId),
  );
}

/** The course that `target` is cooked from when it has no leftovers. */
export function getTargetCourse({ id, slot }: MealTarget): Course {
  return id === getMealTarget('dinner', true).id ? 'side' : slot;
}
