import { sortByStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { compareStrings, findById, rankByScore, removeById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import { DEFAULT_HABIT_SETTINGS, type HabitSettings } from './settings';
import type { HabitEdit, MemberHabit } from './types';
import { addToggleEvent, isToggledOn, type ToggleEvent } from '../member/toggles';
import type { Summary } from '../member/types';

export const STARTING_HABIT_COUNT = 2;

export function createMemberHabit(id: string, title: string): MemberHabit {
  return { id, title, plan: null, events: [], edits: [], deletionStamp: null };
}

export function isHabitDeleted({ deletionStamp, events }: MemberHabit): boolean {
  return deletionStamp !== null && !events.some(({ isOn, stamp }) => isOn && stamp > deletionStamp);
}

/** Her active and dropped habits, sorted by `habitOrder`. Those that it omits come last, in order of adoption. */
export function listHabits({ habits, habitOrder }: Summary): MemberHabit[] {
  const orderedIds = habitOrder?.habitIds ?? [];
  const getPosition = (id: string) => (orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length);
  return rankByScore(
    habits.filter((habit) => !isHabitDeleted(habit)),
    ({ id }) => -getPosition(id),
  );
}

export function listActiveHabits(summary: Summary, date: DateKey): MemberHabit[] {
  return listHabits(summary).filter((habit) => isToggledOn(habit.events, date));
}

/** Adds `event` to the habit with `id`, which is created if it is new. Habits stay in order of their first event. */
export function addHabitEvent(
  habits: MemberHabit[],
  { id, title }: { id: string; title: string },
  event: ToggleEvent,
): MemberHabit[] {
  const storedHabit = findById(habits, id) ?? createMemberHabit(id, title);
  const habit = { ...storedHabit, events: addToggleEvent(storedHabit.events, event) };
  if (storedHabit.events.some(({ stamp }) => stamp <= event.stamp)) return upsertById(habits, habit);

  const getFirstStamp = ({ events }: MemberHabit) => events[0]?.stamp ?? '';
  return [...removeById(habits, id), habit].sort((first, second) =>
    compareStrings(getFirstStamp(first), getFirstStamp(second)),
  );
}

/** Keeps the edits sorted by stamp, with each stamp once. */
export function addHabitEdit(habit: MemberHabit, edit: HabitEdit): MemberHabit {
  return { ...habit, edits: sortByStamp([...habit.edits.filter(({ stamp }) => stamp !== edit.stamp), edit]) };
}

/** True for a date before she first adopted `habit`. */
export function isBeforeAdoption(habit: MemberHabit, date: DateKey): boolean {
  return !habit.events.some((event) => event.isOn && event.date <= date);
}

function listEffectiveEdits(habit: MemberHabit, date: DateKey): HabitEdit[] {
  return habit.edits.filter((edit) => edit.date <= date);
}

export function getHabitSettings(habit: MemberHabit, date: DateKey): Omit<HabitSettings, 'title'> {
  return listEffectiveEdits(habit, date).reduce(
    (settings, { changes }) => ({ ...settings, ...changes }),
    DEFAULT_HABIT_SETTINGS,
  );
}

/** A catalogue habit follows the catalogue's wording for as long as it is published, unless she has renamed it. */
export function getHabitTitle(habit: MemberHabit, catalog: Catalog): string {
  const editedTitle = habit.edits.findLast(({ changes }) => changes.title)?.changes.title;
  return editedTitle ?? catalog.habits.find(habit.id)?.title ?? habit.title;
}

/** The title that the stored item of `date` has. A rename replans no earlier date. */
export function getHabitTitleOn(habit: MemberHabit, date: DateKey, catalog: Catalog): string {
  return getHabitTitle({ ...habit, edits: listEffectiveEdits(habit, date) }, catalog);
}

/** Titles that differ only in case, punctuation or spacing have the same key. */
export function createTitleKey(title: string): string {
  return title
    .toLowerCase()
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim();
}

/** An active or dropped habit other than `id` whose title matches `title`. */
export function findDuplicateHabit(
  summary: Summary,
  { id, title }: { id: string; title: string },
  catalog: Catalog,
): MemberHabit | undefined {
  const titleKey = createTitleKey(title);
  return listHabits(summary).find(
    (habit) => habit.id !== id && createTitleKey(getHabitTitle(habit, catalog)) === titleKey,
  );
}
