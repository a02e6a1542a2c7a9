import { rankByScore, sumBy } from '../collections';
import { fromEpochDay, toEpochDay, type DateKey } from '../dates';
import { isInRanges, type DayRange } from '../member/toggles';
import type { Summary } from '../member/types';
import { memoizeByIdentity } from '../memoize';
import { listPeriods } from '../periods/periods';
import type { Period } from '../periods/types';

function getDayRange({ fromDate, toDate }: Period): DayRange {
  return { start: toEpochDay(fromDate), end: toDate ? toEpochDay(toDate) + 1 : Infinity };
}

/** Joins the ranges that overlap or touch, and sorts the result. */
function mergeRanges(ranges: DayRange[]): DayRange[] {
  const merged: DayRange[] = [];
  for (const { start, end } of rankByScore(ranges, (range) => -range.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Dating a program's workouts asks for the same ranges once per workout. */
const mergePausePeriods = memoizeByIdentity((periods: readonly Period[]) =>
  mergeRanges(periods.filter(({ kind }) => kind === 'pause').map(getDayRange)),
);

/** The ranges are disjoint and in ascending order. */
export function listPausedRanges(summary: Summary): readonly DayRange[] {
  return mergePausePeriods(listPeriods(summary));
}

export function isPausedOn(summary: Summary, date: DateKey): boolean {
  return isInRanges(listPausedRanges(summary), toEpochDay(date));
}

/** The days of `pausedRanges` from `fromDate` inclusive to `toDate` exclusive. */
export function countPausedDays(
  pausedRanges: readonly DayRange[],
  fromDate: DateKey,
  toDate: DateKey,
): number {
  return sumBy(pausedRanges, ({ start, end }) =>
    Math.max(0, Math.min(end, toEpochDay(toDate)) - Math.max(start, toEpochDay(fromDate))),
  );
}

/** The first `count` unpaused dates from `fromDate`. There are fewer if a pause has no end. */
export function listUnpausedDates(summary: Summary, fromDate: DateKey, count: number): DateKey[] {
  const comingRanges = listPausedRanges(summary).filter(({ end }) => end > toEpochDay(fromDate));
  const skipPause = (day: number) =>
    comingRanges.find(({ start, end }) => start <= day && day < end)?.end ?? day;
  const dates: DateKey[] = [];
  let epochDay = skipPause(toEpochDay(fromDate));
  while (dates.length < count && epochDay < Infinity) {
    dates.push(fromEpochDay(epochDay));
    epochDay = skipPause(epochDay + 1);
  }
  return dates;
}
