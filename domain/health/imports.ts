import type { ActionPayload } from '../actions/schema';
import { DAY_MS, MINUTE_MS, type DateKey } from '../dates';
import { MAX_TITLE_LENGTH } from '../limits';
import type { Member } from '../member/types';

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

export function getReadStart(joinedAt: number, lastSyncAt: number | null): number {
  return lastSyncAt === null ? joinedAt : Math.max(joinedAt, lastSyncAt - READ_OVERLAP_MS);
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

/** The actions that bring her logs up to date with `workouts`. `getDate` gives an instant's local date. */
export function listImportActions(
  member: Member,
  workouts: HealthWorkout[],
  today: DateKey,
  getDate: (at: number) => DateKey,
): ActionPayload[] {
  const days = Object.values(member.days);
  const removedIds = new Set(days.flatMap((day) => day.facts.removedLogIds));
  const storedById = new Map(
    days.flatMap(({ date, facts }) => facts.watchRecords.map((record) => [record.id, { ...record, date }])),
  );
  const records = workouts.filter(
    (workout) => getDurationMs(workout) >= MINUTE_MS && getDurationMs(workout) <= DAY_MS,
  );

  return records.flatMap((record): ActionPayload[] => {
    const { id, startedAt, endedAt } = record;
    const date = getDate(startedAt);
    const stored = storedById.get(id);
    if (removedIds.has(id) || date < member.summary.joinedDate || date > today) return [];
    // The longer record can sync after its copy was imported.
    if (records.some((other) => isCopyOf(record, other)))
      return stored ? [{ type: 'removeLog', date: stored.date, logId: id }] : [];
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
        previousDate: stored?.date,
      },
    ];
  });
}
