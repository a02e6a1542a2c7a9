import type { Stamp } from '../actions/stamp';
import { compareStrings } from '../collections';
import { addDays, getWeekStart, toEpochDay, type DateKey } from '../dates';
import type { Member, Summary } from '../member/types';
import { getWeekTotals } from '../review/weeklyReview';
import type { TrendPoint } from '../trend';
import { toDisplayValue, type Measure, type Units } from './measures';
import type { ProgressEntry } from './schema';

const CHARTED_WEEK_COUNT = 12;

/** Stored at `members/{userId}/progress/{year}`, so that years of entries take a few reads. */
export interface ProgressYear {
  year: string;
  /** The latest version of each entry. `entry` is null once it is removed. */
  versions: { id: string; stamp: Stamp; entry: ProgressEntry | null }[];
}

export function getYear(date: DateKey): string {
  return date.slice(0, 4);
}

/** Oldest first. */
export function listProgressEntries(progress: Member['progress']): ProgressEntry[] {
  return Object.values(progress)
    .flatMap(({ versions }) => versions.flatMap(({ entry }) => entry ?? []))
    .sort((first, second) => compareStrings(first.date, second.date));
}

export function listMeasureTrend(entries: ProgressEntry[], measure: Measure, units: Units): TrendPoint[] {
  return entries.flatMap(({ date, [measure]: value }) =>
    value === null ? [] : [{ epochDay: toEpochDay(date), value: toDisplayValue(value, measure, units) }],
  );
}

/** Her last 12 weeks, oldest first, the current one included. */
export function listRecentWeeks(summary: Summary, today: DateKey) {
  return Array.from({ length: CHARTED_WEEK_COUNT }, (_, index) => {
    const weekStart = addDays(getWeekStart(today), 7 * (index + 1 - CHARTED_WEEK_COUNT));
    return { weekStart, ...getWeekTotals(summary, weekStart) };
  });
}
