import { findById } from '../collections';
import { getWeekdayIndex, type DateKey } from '../dates';
import { listActiveHabits } from './memberHabits';
import type { MemberHabit } from './types';
import {
  countMissingTicks,
  countTicks,
  getHabitWeek,
  isScheduledDay,
  isWeeklyTargetDay,
  type HabitDay,
  type HabitWeek,
} from './weeks';
import type { Day, Summary } from '../member/types';
import { getHabitItemId } from '../schedule/items';
import type { ScheduleItem } from '../schedule/types';

// A day stores an item for every adopted habit. Whether one is due depends on the rest of the week, so it is derived.

export type DayItems = Pick<Day, 'date' | 'items'>;

export interface HabitEntry {
  habit: MemberHabit;
  item: ScheduleItem;
}

export function getHabitDay(summary: Summary, habit: MemberHabit, date: DateKey): HabitDay {
  return getHabitWeek(summary, habit, date)[getWeekdayIndex(date)] as HabitDay;
}

function isPlannedDay(day: HabitDay): boolean {
  return day.isAdopted && isScheduledDay(day);
}

/** A `weekly` habit is due only if the later days of the week are too few to reach its target. */
export function isDueDay(day: HabitDay, week: HabitWeek): boolean {
  if (day.schedule.kind !== 'weekly') return isPlannedDay(day);
  const laterDays = week.filter((other) => other.historyIndex > day.historyIndex && isWeeklyTargetDay(other));
  return isWeeklyTargetDay(day) && countMissingTicks(week) > laterDays.length - countTicks(laterDays);
}

export function isHabitDue(summary: Summary, habit: MemberHabit, date: DateKey): boolean {
  const week = getHabitWeek(summary, habit, date);
  return isDueDay(week[getWeekdayIndex(date)] as HabitDay, week);
}

/** True if `habit` is unticked and planned on `date`, and a `weekly` one has no tick that week or is short of its target. */
function isHabitOpen(summary: Summary, habit: MemberHabit, date: DateKey): boolean {
  const day = getHabitDay(summary, habit, date);
  if (day.isTicked || !isPlannedDay(day)) return false;
  if (day.schedule.kind !== 'weekly') return true;
  const week = getHabitWeek(summary, habit, date);
  return countTicks(week) === 0 || countMissingTicks(week) > 0;
}

/** The habits that are adopted on the day and not deleted, in her order. */
function listActiveEntries(summary: Summary, { date, items }: DayItems): HabitEntry[] {
  return listActiveHabits(summary, date).flatMap((habit) => {
    const item = findById(items, getHabitItemId(habit.id));
    return item ? { habit, item } : [];
  });
}

/** The habits that a day's list shows. A past day also shows those that she did and has since dropped or deleted. */
export function listVisibleHabitEntries(summary: Summary, day: DayItems, today: DateKey): HabitEntry[] {
  const entries = listActiveEntries(summary, day).filter(
    ({ habit, item }) => item.done || isPlannedDay(getHabitDay(summary, habit, day.date)),
  );
  if (day.date >= today) return entries;
  const inactiveEntries = day.items
    .filter((item) => item.type === 'habit' && item.done && !entries.some((entry) => entry.item === item))
    .flatMap((item) => {
      const habit = findById(summary.habits, item.refId);
      return habit ? { habit, item } : [];
    });
  return [...entries, ...inactiveEntries];
}

/** The habit items that count towards finishing the day: those that are done or due. */
export function listDueHabitItems(summary: Summary, day: DayItems): ScheduleItem[] {
  return listActiveEntries(summary, day)
    .filter(({ habit, item }) => item.done || isHabitDue(summary, habit, day.date))
    .map(({ item }) => item);
}

export function listOpenHabitEntries(summary: Summary, day: DayItems): HabitEntry[] {
  return listActiveEntries(summary, day).filter(({ habit }) => isHabitOpen(summary, habit, day.date));
}

export function listOpenHabitItems(summary: Summary, day: DayItems): ScheduleItem[] {
  return listOpenHabitEntries(summary, day).map(({ item }) => item);
}
