import type { Meditation, Workout } from '../catalog/schema';
import { MEAL_SLOTS } from '../catalog/vocabulary';
import { compareStrings } from '../collections';
import type { ItemType, Planner, ScheduleItem } from './types';
import type { Day } from '../member/types';

/** In the order in which a day lists them. */
export const ITEM_TYPES: ItemType[] = ['workout', 'meal', 'meditation', 'habit'];

export function createItem(
  id: string,
  type: ItemType,
  content: { id: string; title: string },
  plannedBy: Planner,
): ScheduleItem {
  return {
    id,
    type,
    refId: content.id,
    title: content.title,
    slot: null,
    plannedBy,
    done: false,
    doneAt: null,
  };
}

export function createWorkoutItem(itemId: string, workout: Workout, plannedBy: Planner): ScheduleItem {
  return createItem(itemId, 'workout', workout, plannedBy);
}

export function createMeditationItem(meditation: Meditation): ScheduleItem {
  return createItem('meditation', 'meditation', meditation, 'program');
}

export function getHabitItemId(habitId: string): string {
  return `habit:${habitId}`;
}

export function createHabitItem(habit: { id: string; title: string }): ScheduleItem {
  return createItem(getHabitItemId(habit.id), 'habit', habit, 'program');
}

function getItemPosition({ type, slot }: ScheduleItem): number {
  return ITEM_TYPES.indexOf(type) * MEAL_SLOTS.length + (slot ? MEAL_SLOTS.indexOf(slot) : 0);
}

/** Habits keep their order. Comparing lengths first puts the workouts of one enrollment in program order. */
function compareTiedItems(first: ScheduleItem, second: ScheduleItem): number {
  if (first.type === 'habit') return 0;
  return first.id.length - second.id.length || compareStrings(first.id, second.id);
}

export function sortItems(items: ScheduleItem[]): ScheduleItem[] {
  return [...items].sort(
    (first, second) => getItemPosition(first) - getItemPosition(second) || compareTiedItems(first, second),
  );
}

export function replaceItems(day: Day, type: ItemType, items: ScheduleItem[]): Day {
  return { ...day, items: sortItems([...day.items.filter((item) => item.type !== type), ...items]) };
}
