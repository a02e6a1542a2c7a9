import { compareStrings, sumBy } from '../collections';
import { MINUTE_MS } from '../dates';
import type { WatchRecord, WorkoutLog } from './types';
import { getPausedMs } from '../health/activeDuration';

/** The largest gap at which a record matches a log, and the most uncovered time that counts as clock slack. */
const MERGE_TOLERANCE_MINUTES = 5;

interface Interval {
  id: string;
  startedAt: number;
  endedAt: number;
}

interface MergeGroup {
  logs: Interval[];
  records: WatchRecord[];
}

type DeclinedPredicate = (logId: string, record: WatchRecord) => boolean;

/** The watch records folded into the app log with this `id`, and the minutes that they add to it. */
export interface Merge {
  id: string;
  recordIds: string[];
  extraMinutes: number;
}

function compareIntervals(first: Interval, second: Interval): number {
  return first.startedAt - second.startedAt || compareStrings(first.id, second.id);
}

function isMatch(log: Interval, record: Interval): boolean {
  const gapMs = Math.max(log.startedAt, record.startedAt) - Math.min(log.endedAt, record.endedAt);
  return gapMs <= MERGE_TOLERANCE_MINUTES * MINUTE_MS;
}

function measureUnionMs(intervals: Interval[]): number {
  let coveredUntil = -Infinity;
  return sumBy([...intervals].sort(compareIntervals), ({ startedAt, endedAt }) => {
    const addedMs = Math.max(0, endedAt - Math.max(startedAt, coveredUntil));
    coveredUntil = Math.max(coveredUntil, endedAt);
    return addedMs;
  });
}

/** Connected components of the matches. A record that matches no log is in no group. */
function groupMatches(logs: Interval[], records: WatchRecord[], isDeclined: DeclinedPredicate): MergeGroup[] {
  let groups: MergeGroup[] = logs.map((log) => ({ logs: [log], records: [] }));
  for (const record of records) {
    const linked = groups.filter((group) =>
      group.logs.some((log) => isMatch(log, record) && !isDeclined(log.id, record)),
    );
    if (linked.length === 0) continue;
    groups = [
      ...groups.filter((group) => !linked.includes(group)),
      {
        logs: linked.flatMap((group) => group.logs),
        records: [...linked.flatMap((group) => group.records), record],
      },
    ];
  }
  return groups;
}

/** The minutes that a merge adds, given those that its records cover and its app logs do not. */
export function dropClockSlack(uncoveredMinutes: number): number {
  return uncoveredMinutes > MERGE_TOLERANCE_MINUTES ? uncoveredMinutes : 0;
}

export function listMerges(
  appLogs: WorkoutLog[],
  watchRecords: WatchRecord[],
  isDeclined: DeclinedPredicate,
): Merge[] {
  const logIntervals = appLogs.flatMap(({ id, startedAt, minutes }) =>
    startedAt === null ? [] : [{ id, startedAt, endedAt: startedAt + minutes * MINUTE_MS }],
  );
  return groupMatches(logIntervals, watchRecords, isDeclined).flatMap(({ logs, records }) => {
    const [earliestLog] = [...logs].sort(compareIntervals);
    if (!earliestLog || records.length === 0) return [];
    const uncoveredMs =
      measureUnionMs([...logs, ...records]) - measureUnionMs(logs) - sumBy(records, getPausedMs);
    return {
      id: earliestLog.id,
      recordIds: records.map((record) => record.id).sort(),
      extraMinutes: dropClockSlack(Math.round(uncoveredMs / MINUTE_MS)),
    };
  });
}
