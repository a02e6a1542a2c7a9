import { createTickAction } from '../actions/payloads';
import type { ActionPayload } from '../actions/schema';
import { findById } from '../collections';
import { DAY_MS, MINUTE_MS, type DateKey } from '../dates';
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
}

/**
 * The start times from which records are read and imported. Reading starts earlier by the longest record's
 * length, so that a copy is never seen without its original.
 */
export function getSyncWindow(joinedAt: number, lastSyncAt: number | null) {
  const importFrom = lastSyncAt === null ? joinedAt : Math.max(joinedAt, lastSyncAt - READ_OVERLAP_MS);
  return { readFrom: Math.max(joinedAt, importFrom - DAY_MS), importFrom };
}

function getDurationMs({ startedAt, endedAt }: HealthWorkout): number {
  return endedAt - startedAt;
}

/** True if over half of `record` lies inside a longer record from another app. Ids break a tie in length. */
function isCopyOf(record: HealthWorkout, other: HealthWorkout): boolean {
  const overlapMs = Math.min(record.endedAt, other.endedAt) - Math.max(record.startedAt, other.startedAt);
  const extraMs = getDurationMs(other) - getDurationMs(record);
  const isOtherLonger = extraMs > 0 || (extraMs === 0 && other.id < record.id);
  return other.sourceId !== record.sourceId && isOtherLonger && overlapMs * 2 > getDurationMs(record);
}

/** Removes a copy that was imported before its original synced, and moves a tick that used it to the original. */
function listReplacementActions(
  { date, items, facts }: Day,
  copyId: string,
  originalId: string,
): ActionPayload[] {
  const tickedItems = items.filter((item) => findById(facts.ticks, item.id)?.watchRecordId === copyId);
  return [
    { type: 'removeLog', date, logId: copyId },
    ...tickedItems.map((item) => createTickAction(date, item, true, originalId)),
  ];
}

/** The actions that bring her logs up to date with `workouts`. `getDate` gives an instant's local date. */
export function listImportActions(
  member: Member,
  workouts: HealthWorkout[],
  { importFrom, today }: { importFrom: number; today: DateKey },
  getDate: (at: number) => DateKey,
): ActionPayload[] {
  const days = Object.values(member.days);
  const removedIds = new Set(days.flatMap((day) => day.facts.removedLogIds));
  const storedById = new Map(
    days.flatMap((day) => day.facts.watchRecords.map((record) => [record.id, { ...record, day }])),
  );
  const records = workouts.filter(
    (workout) => getDurationMs(workout) >= MINUTE_MS && getDurationMs(workout) <= DAY_MS,
  );

  return records.flatMap((record): ActionPayload[] => {
    const { id, startedAt, endedAt } = record;
    const date = getDate(startedAt);
    const stored = storedById.get(id);
    if (removedIds.has(id) || startedAt < importFrom) return [];
    if (date < member.summary.joinedDate || date > today) return [];
    const original = records.find((other) => isCopyOf(record, other));
    if (original) return stored ? listReplacementActions(stored.day, id, original.id) : [];
    if (stored?.startedAt === startedAt && stored.endedAt === endedAt) return [];

    const title = [...record.title].slice(0, MAX_TITLE_LENGTH).join('');
    return [
      {
        type: 'importWatchRecord',
        date,
        recordId: id,
        title,
        startedAt,
        endedAt,
        previousDate: stored?.day.date,
      },
    ];
  });
}
