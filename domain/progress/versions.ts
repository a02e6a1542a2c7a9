import { getPhotoHistory, getProgressYear, getYear } from './entries';
import { mergePhotoHistories } from './photoHistory';
import type { EntryVersion } from './types';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { compareStrings, findById, removeById, sumBy, upsertById } from '../collections';
import { getLaterDate, type DateKey } from '../dates';
import {
  MAX_ENTRY_VERSIONS_PER_YEAR,
  MAX_PHOTO_IDS_PER_YEAR,
  MAX_PROGRESS_ENTRIES_PER_YEAR,
  MIN_PROGRESS_ENTRY_DATE,
} from '../limits';
import type { Member, Summary } from '../member/types';
import { getLatestOpenedDate } from '../schedule/horizon';

/** The later stamp wins the entry's values, and both versions contribute their photos. */
function mergeVersions(stored: EntryVersion, incoming: EntryVersion): EntryVersion {
  const latest = isNewerStamp(incoming.stamp, stored.stamp) ? incoming : stored;
  // Format version 1 removes a photo by omitting it, so between two such versions the later list stands.
  if (!stored.photoHistory && !incoming.photoHistory) return latest;
  return { ...latest, photoHistory: mergePhotoHistories([stored, incoming].map(getPhotoHistory)) };
}

function countPhotoIds(version: EntryVersion): number {
  const { keptIds, removedIds } = getPhotoHistory(version);
  return keptIds.length + removedIds.length;
}

function fitsInYear(versions: EntryVersion[]): boolean {
  return (
    versions.length <= MAX_ENTRY_VERSIONS_PER_YEAR && sumBy(versions, countPhotoIds) <= MAX_PHOTO_IDS_PER_YEAR
  );
}

/** A removed entry's tombstone outranks a late save of it. The oldest are dropped only to make room. */
function pruneTombstones(versions: EntryVersion[]): EntryVersion[] {
  const tombstones = versions
    .filter((version) => !version.entry)
    .sort((first, second) => compareStrings(first.stamp, second.stamp));
  let keptVersions = versions;
  for (const { id } of tombstones) {
    if (fitsInYear(keptVersions)) break;
    keptVersions = removeById(keptVersions, id);
  }
  return keptVersions;
}

export function createVersion(version: EntryVersion, removedPhotoIds: string[] | undefined): EntryVersion {
  if (!removedPhotoIds) return version;
  const photoHistory = mergePhotoHistories([
    { keptIds: version.entry?.photoIds ?? [], removedIds: removedPhotoIds },
  ]);
  return { ...version, photoHistory };
}

/** An entry can predate `summary.joinedDate`, and can have a date after `today` that she opened before flying west. */
function assertEntryDate(summary: Summary, date: DateKey, today: DateKey): void {
  refuseUnless(date <= getLaterDate(today, getLatestOpenedDate(summary)), 'futureDate');
  refuseUnless(date >= MIN_PROGRESS_ENTRY_DATE, 'invalidAction');
}

export function saveVersion(member: Member, date: DateKey, version: EntryVersion, today: DateKey): Member {
  assertEntryDate(member.summary, date, today);
  const year = getYear(date);
  const storedYear = getProgressYear(member, year);
  const storedVersion = findById(storedYear.versions, version.id);
  const mergedVersion = storedVersion ? mergeVersions(storedVersion, version) : version;
  const versions = pruneTombstones(upsertById(storedYear.versions, mergedVersion));
  const entryCount = versions.filter(({ entry }) => entry).length;
  refuseUnless(entryCount <= MAX_PROGRESS_ENTRIES_PER_YEAR && fitsInYear(versions), 'limitReached');
  return { ...member, progress: { ...member.progress, [year]: { ...storedYear, versions } } };
}
