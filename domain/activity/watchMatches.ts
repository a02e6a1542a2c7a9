import { compareStrings, findById, rankByScore } from '../collections';
import type { DateKey } from '../dates';
import type { Tick, WatchRecord, WorkoutLog } from './types';
import { dropClockSlack } from './watchMerge';
import type { Day, DayFacts, Member } from '../member/types';

// A log without a true start time cannot be matched to a watch record by time alone, so she is asked.

/** A watch log and an app log of one day that may be the same workout. */
interface WatchMatch {
  watchLog: WorkoutLog;
  appLog: WorkoutLog;
}

/** A match that waits for her answer. */
export interface PendingMatch extends WatchMatch {
  date: DateKey;
  recordStartedAt: number;
}

export function getMatchAnswerId(logId: string, recordId: string): string {
  return `${logId}/${recordId}`;
}

function findAnswer(facts: DayFacts, logId: string, recordId: string) {
  return findById(facts.matchAnswers, getMatchAnswerId(logId, recordId));
}

function findLogTick(facts: DayFacts, logId: string): Tick | undefined {
  return facts.ticks.find((tick) => tick.workoutLog?.id === logId);
}

/** True if she said that the log and `record` are different workouts, in an answer or when she ticked. */
export function isDeclinedMatch(facts: DayFacts, logId: string, record: WatchRecord): boolean {
  const answer = findAnswer(facts, logId, record.id);
  if (answer) return !answer.isSame;
  const tick = findLogTick(facts, logId);
  if (!tick || tick.stamp < record.stamp) return false;
  // Format version 1 stores her refusal only as a missing start time.
  return tick.declinesWatchRecords ?? tick.workoutLog?.startedAt === null;
}

/** Gives `log` the start time of the record that she confirmed, so that the two merge like any others. */
export function applyConfirmedStart(facts: DayFacts, log: WorkoutLog): WorkoutLog {
  const starts = facts.watchRecords
    .filter((record) => findAnswer(facts, log.id, record.id)?.isSame)
    .map((record) => record.startedAt);
  return starts.length > 0 ? { ...log, startedAt: Math.min(...starts), isStartEstimated: false } : log;
}

function hasTrueStart(log: WorkoutLog): boolean {
  return log.startedAt !== null && !(log.isStartEstimated ?? log.origin === 'tick');
}

function isPossibleMatch(facts: DayFacts, { watchLog, appLog }: WatchMatch): boolean {
  const record = findById(facts.watchRecords, watchLog.id);
  if (!record || isDeclinedMatch(facts, appLog.id, record)) return false;
  // She logs a workout after doing it, so a record that starts later is another workout.
  return record.startedAt < (findLogTick(facts, appLog.id)?.at ?? appLog.startedAt ?? Infinity);
}

/** The day's watch logs that match no app log and that no tick refers to. */
export function listUnclaimedWatchLogs(day: Pick<Day, 'facts' | 'workoutLogs'>): WorkoutLog[] {
  return day.workoutLogs.filter(
    (log) => log.source === 'watch' && !day.facts.ticks.some((tick) => tick.watchRecordId === log.id),
  );
}

/** Pairs each log at most once, closest in length first. */
function listPossibleMatches(facts: DayFacts, logs: WorkoutLog[]): WatchMatch[] {
  const appLogs = logs.filter((log) => !hasTrueStart(log) && log.mergedRecordIds.length === 0);
  const candidates = listUnclaimedWatchLogs({ facts, workoutLogs: logs })
    .flatMap((watchLog) => appLogs.map((appLog) => ({ watchLog, appLog })))
    .filter((candidate) => isPossibleMatch(facts, candidate));
  const getSimilarity = ({ watchLog, appLog }: WatchMatch) => -Math.abs(watchLog.minutes - appLog.minutes);

  const matches: WatchMatch[] = [];
  for (const { watchLog, appLog } of rankByScore(candidates, getSimilarity)) {
    const isPaired = matches.some((match) => match.watchLog === watchLog || match.appLog === appLog);
    if (!isPaired) matches.push({ watchLog, appLog });
  }
  return matches;
}

/** Sets `pendingMatch` on each watch log in `logs` that may duplicate an app log. */
export function markPendingMatches(facts: DayFacts, logs: WorkoutLog[]): WorkoutLog[] {
  const matches = listPossibleMatches(facts, logs);
  return logs.map((log) => {
    const appLog = matches.find((match) => match.watchLog === log)?.appLog;
    if (!appLog) return log;
    const extraMinutes = dropClockSlack(log.minutes - appLog.minutes);
    return { ...log, pendingMatch: { logId: appLog.id, extraMinutes } };
  });
}

export function listPendingMatches({ date, facts, workoutLogs }: Day): PendingMatch[] {
  return workoutLogs.flatMap((watchLog) => {
    const appLog = watchLog.pendingMatch && findById(workoutLogs, watchLog.pendingMatch.logId);
    const record = findById(facts.watchRecords, watchLog.id);
    return appLog && record ? [{ date, recordStartedAt: record.startedAt, watchLog, appLog }] : [];
  });
}

export function findLatestPendingMatch({ days }: Member): PendingMatch | undefined {
  return Object.values(days)
    .flatMap(listPendingMatches)
    .sort((first, second) => compareStrings(first.date, second.date))
    .at(-1);
}
