import { compareStrings, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { mergePhotoHistories, type PhotoHistory } from './photoHistory';
import type { ProgressEntry } from './schema';
import type { EntryVersion, ProgressYear } from './types';
import type { Member } from '../member/types';
import { encodeSetLogs } from '../sets/encoding';

export function getYear(date: DateKey): string {
  return date.slice(0, 4);
}

/** An empty year if none is stored. */
export function getProgressYear({ progress }: Member, year: string): ProgressYear {
  return progress[year] ?? { year, versions: [], encodedSetLogs: encodeSetLogs([]) };
}

export function getPhotoHistory(version: EntryVersion): PhotoHistory {
  return version.photoHistory ?? { keptIds: version.entry?.photoIds ?? [], removedIds: [] };
}

/** A move to another year writes the same stamp to both years, and the version that holds the entry wins. */
export function getLaterVersion(first: EntryVersion, second: EntryVersion): EntryVersion {
  if (first.stamp === second.stamp) return first.entry ? first : second;
  return first.stamp > second.stamp ? first : second;
}

/** Merges one entry's versions: the latest one's values and photo order, with the photos of them all. */
function mergeEntryVersions(versions: EntryVersion[]): ProgressEntry | null {
  const { entry } = versions.reduce(getLaterVersion);
  if (!entry) return null;
  const { keptIds } = mergePhotoHistories(versions.map(getPhotoHistory));
  return {
    ...entry,
    photoIds: listUnique([...entry.photoIds, ...keptIds]).filter((id) => keptIds.includes(id)),
  };
}

/** Returns each entry once, although an entry has a version in every year that it has been dated in. */
export function mergeProgressYears(years: ProgressYear[]): ProgressEntry[] {
  const versionsById = new Map<string, EntryVersion[]>();
  for (const version of years.flatMap(({ versions }) => versions)) {
    versionsById.set(version.id, [...(versionsById.get(version.id) ?? []), version]);
  }
  return [...versionsById.values()].flatMap((versions) => mergeEntryVersions(versions) ?? []);
}

/** Oldest first. */
export function listProgressEntries(progress: Member['progress']): ProgressEntry[] {
  return mergeProgressYears(Object.values(progress)).sort(
    (first, second) => compareStrings(first.date, second.date) || compareStrings(first.id, second.id),
  );
}
