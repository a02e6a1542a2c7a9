import { isLoggableDate } from '../actions/dateRules';
import { createTickAction } from '../actions/payloads';
import type { ActionPayload } from '../actions/schema';
import type { WatchRecord } from '../activity/types';
import { findById } from '../collections';
import { DAY_MS, MINUTE_MS, type DateKey } from '../dates';
import { getActiveMs, getPausedMs } from './activeDuration';
import { MAX_TITLE_LENGTH } from '../limits';
import type { Day, Member } from '../member/types';

/** Watches sync late, so each read goes back this far before the previous one. */
const READ_OVERLAP_MS = 7 * DAY_MS;

export interface HealthWorkout {
  /** The health store's own record id. */
  id: string;
  /** The app that wrote the record. */
  sourceId: string;
  title: string;
  startedAt: number;
  endedAt: number;
  /** The whole seconds between `startedAt` and `endedAt` for which the workout was paused. */
  pausedSeconds: number;
}

/** One read of this device's health store. */
export interface HealthRead {
  workouts: HealthWorkout[];
  /** The record ids that the store returned before this read. */
  previousIds: string[];
  importFrom: number;
  readAt: number;
}

type TimeSpan = Pick<HealthWorkout, 'startedAt' | 'endedAt'>;

/**
 * The start times from which records are read and imported. Reading starts earlier by the longest record's
 * length, so that a copy is never seen without its original.
 */
export function getSyncWindow(joinedAt: number, lastSyncAt: number | null) {
  const importFrom = lastSyncAt === null ? joinedAt : Math.max(joinedAt, lastSyncAt - READ_OVERLAP_MS);
  return { readFrom: Math.max(joinedAt, importFrom - DAY_MS), importFrom };
}

function getSpanMs({ startedAt, endedAt }: TimeSpan): number {
  return endedAt - startedAt;
}

function measureOverlapMs(first: TimeSpan, second: TimeSpan): number {
  return Math.min(first.endedAt, second.endedAt) - Math.max(first.startedAt, second.startedAt);
}

/** True if over half of `record` lies inside a longer record from another app. Ids break a tie in length. */
function isCopyOf(record: HealthWorkout, other: HealthWorkout): boolean {
  const overlapMs = measureOverlapMs(record, other);
  const extraMs = getSpanMs(other) - getSpanMs(record);
  const isOtherLonger = extraMs > 0 || (extraMs === 0 && other.id < record.id);
  return other.sourceId !== record.sourceId && isOtherLonger && overlapMs * 2 > getSpanMs(record);
}

function isImportableLength(record: HealthWorkout): boolean {
  return getActiveMs(record) >= MINUTE_MS && getSpanMs(record) <= DAY_MS;
}

function isUpToDate(stored: WatchRecord, record: HealthWorkout): boolean {
  return (
    !stored.isRetracted &&
    stored.startedAt === record.startedAt &&
    stored.endedAt === record.endedAt &&
    getPausedMs(stored) === getPausedMs(record)
  );
}

function createImportAction(date: DateKey, record: HealthWorkout | WatchRecord) {
  const { id: recordId, startedAt, endedAt, pausedSeconds } = record;
  const title = [...record.title].slice(0, MAX_TITLE_LENGTH).join('');
  return { type: 'importWatchRecord', date, recordId, title, startedAt, endedAt, pausedSeconds } as const;
}

/** Moves each tick that uses `recordId` to `replacementId`, or gives it a log of its own if that is null. */
function listRetickActions(
  { date, items, facts }: Day,
  recordId: string,
  replacementId: string | null,
): ActionPayload[] {
  return items
    .filter((item) => findById(facts.ticks, item.id)?.watchRecordId === recordId)
    .map((item) => createTickAction(date, item, true, replacementId));
}

/**
 * True if `read` would contain `stored` unless the health store had deleted it. An empty read proves nothing,
 * since iOS returns one for a denied permission. Nor does the absence of a record from another phone's store.
 */
function isCoveredByRead(
  stored: WatchRecord,
  { workouts, previousIds, importFrom, readAt }: HealthRead,
): boolean {
  const isFromThisStore = previousIds.includes(stored.id) || findById(workouts, stored.id) !== undefined;
  return (
    workouts.length > 0 && isFromThisStore && stored.startedAt >= importFrom && stored.startedAt < readAt
  );
}

/** The actions that bring her logs up to date with `read`. `getDate` gives an instant's local date. */
export function listImportActions(
  member: Member,
  read: HealthRead,
  today: DateKey,
  getDate: (at: number) => DateKey,
): ActionPayload[] {
  const days = Object.values(member.days);
  const removedIds = new Set(days.flatMap((day) => day.facts.removedLogIds));
  const isKept = ({ id }: { id: string }) => !removedIds.has(id);
  const storedRecords = days
    .flatMap((day) => day.facts.watchRecords.map((record) => ({ ...record, day })))
    .filter(isKept);
  const candidates = read.workouts.filter(isImportableLength);
  const records = candidates
    .filter((record) => !candidates.some((other) => isCopyOf(record, other)))
    .filter(isKept);

  const retractions = storedRecords
    .filter((stored) => !stored.isRetracted && isCoveredByRead(stored, read) && !findById(records, stored.id))
    .flatMap(({ day, ...stored }) => {
      const replacement = records.find((record) => measureOverlapMs(stored, record) > 0);
      const retraction = { ...createImportAction(day.date, stored), isRetracted: true };
      const reticks = listRetickActions(day, stored.id, replacement?.id ?? null);
      if (isLoggableDate(member.summary, day.date, today)) return [retraction, ...reticks];
      // A tick past the backdate limit cannot get a log of its own, so it keeps a record that has no replacement.
      return reticks.length > 0 && !replacement ? [] : [retraction];
    });
  const imports = records.flatMap((record) => {
    const date = getDate(record.startedAt);
    const stored = findById(storedRecords, record.id);
    if (record.startedAt < read.importFrom || date < member.summary.joinedDate || date > today) return [];
    if (stored && isUpToDate(stored, record)) return [];
    return [{ ...createImportAction(date, record), previousDate: stored?.day.date }];
  });
  // Retractions go first, so that a record and its replacement never earn a badge together.
  return [...retractions, ...imports];
}
