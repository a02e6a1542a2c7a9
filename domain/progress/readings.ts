import { sortByStamp } from '../actions/stamp';
import { groupByKey } from '../collections';
import { toEpochDay, type DateKey } from '../dates';
import type { Member } from '../member/types';
import type { TrendPoint } from '../trend';
import { getLaterVersion, getYear } from './entries';
import type { Measure } from './measures';

type Progress = Member['progress'];

/**
 * One stored value of `measure` for each date from `fromDate`, oldest first. Of one date's entries, the one saved
 * last counts. No year before that of `fromDate` is read.
 */
export function listReadings(progress: Progress, measure: Measure, fromDate: DateKey): TrendPoint[] {
  const versions = Object.entries(progress)
    .filter(([year]) => year >= getYear(fromDate))
    .flatMap(([, progressYear]) => progressYear.versions);
  const latestVersions = [...groupByKey(versions, ({ id }) => id).values()].map((entryVersions) =>
    entryVersions.reduce(getLaterVersion),
  );

  const valuesByDate = new Map<DateKey, number>();
  for (const { entry } of sortByStamp(latestVersions)) {
    if (entry && entry.date >= fromDate && entry[measure] !== null)
      valuesByDate.set(entry.date, entry[measure]);
  }
  return [...valuesByDate]
    .map(([date, value]) => ({ epochDay: toEpochDay(date), value }))
    .sort((first, second) => first.epochDay - second.epochDay);
}

/** True if an entry that is dated before `endDate` has a value of `measure`. */
export function hasReadingBefore(progress: Progress, measure: Measure, endDate: DateKey): boolean {
  return Object.values(progress).some(({ versions }) =>
    versions.some(({ entry }) => entry && entry.date < endDate && entry[measure] !== null),
  );
}
