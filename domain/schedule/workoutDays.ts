import { findById, rankByScore } from '../collections';
import { getWeekdayIndex, type DateKey } from '../dates';
import { getProgramDayDate, getProgramDayIndex, parseItemDayIndex } from './enrollment';
import { getMainItemId } from './workoutItemId';
import { countDaysUntil, getWeekday, getWeekdayAt, type Weekday } from '../member/trainingDays';
import type { Summary } from '../member/types';

// A workout's day index names a weekday of a program week. It equals the program day until a pause shifts the
// program's weeks against the calendar. Items, swaps and moves use it, so they keep their weekday after a pause.

export interface WorkoutDay {
  dayIndex: number;
  weekday: Weekday;
  /** Null during an open pause. */
  date: DateKey | null;
}

/** The one-based program week that contains `dayIndex`. */
export function getIndexWeek(dayIndex: number): number {
  return Math.floor(dayIndex / 7) + 1;
}

export function listWeekIndexes(week: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (week - 1) * 7 + offset);
}

/** Returns a function from a day index of her enrollment to the weekday that it names. */
export function createWeekdayLookup(summary: Summary): (dayIndex: number) => Weekday {
  const { weekdayAnchorDate } = summary.enrollment;
  const firstWeekdayIndex =
    getWeekdayIndex(weekdayAnchorDate) - getProgramDayIndex(summary, weekdayAnchorDate);
  return (dayIndex) => getWeekdayAt(firstWeekdayIndex + dayIndex);
}

/**
 * The seven days of program week `week`, in date order. A pause inside the week skips some weekdays and repeats
 * others. A repeated weekday takes the index of the closest skipped one before it.
 */
export function listWorkoutDays(summary: Summary, week: number): WorkoutDay[] {
  const getIndexWeekday = createWeekdayLookup(summary);
  const dated: WorkoutDay[] = [];
  let undated: WorkoutDay[] = listWeekIndexes(week).map((dayIndex) => ({
    dayIndex,
    weekday: getIndexWeekday(dayIndex),
    date: null,
  }));
  for (const programDayIndex of listWeekIndexes(week)) {
    const date = getProgramDayDate(summary, programDayIndex);
    if (date === null) break;
    const isAnchored = date >= summary.enrollment.weekdayAnchorDate;
    const weekday = isAnchored ? getWeekday(date) : getIndexWeekday(programDayIndex);
    const [closest] = rankByScore(undated, (day) => -countDaysUntil(day.weekday, weekday));
    if (closest) dated.push({ dayIndex: closest.dayIndex, weekday, date });
    undated = undated.filter((day) => day !== closest);
  }
  return [...dated, ...undated];
}

/** Null when an open pause leaves the date unknown. */
export function getWorkoutDayDate(summary: Summary, dayIndex: number): DateKey | null {
  const days = listWorkoutDays(summary, getIndexWeek(dayIndex));
  return days.find((day) => day.dayIndex === dayIndex)?.date ?? null;
}

/** The inverse of `getWorkoutDayDate`. A paused `date` gives the program day that she resumes on. */
export function getWorkoutDayIndex(summary: Summary, date: DateKey): number {
  const programDayIndex = getProgramDayIndex(summary, date);
  const days = listWorkoutDays(summary, getIndexWeek(programDayIndex));
  return days.find((day) => day.date === date)?.dayIndex ?? programDayIndex;
}

/** The date that workout `itemId` of her enrollment is planned for, after moves and pauses. Null during an open pause. */
export function findWorkoutItemDate(summary: Summary, itemId: string): DateKey | null {
  const override = findById(summary.enrollment.overrides, getMainItemId(itemId));
  return getWorkoutDayDate(summary, override?.dayIndex ?? parseItemDayIndex(itemId));
}
