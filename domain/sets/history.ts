import { listDuplicateAttemptIds } from '../activity/attempts';
import { compareStrings, findById, groupByKey } from '../collections';
import type { DateKey } from '../dates';
import { decodeSetLogs } from './encoding';
import { hasSets, mergeParts, mergePartsByLogId } from './mergeParts';
import type { MoveSession, SetLog, SetLogPart } from './types';
import type { Day, Member } from '../member/types';
import { memoizeByIdentity } from '../memoize';
import { getYear } from '../progress/entries';
import type { ProgressYear } from '../progress/types';

type Progress = Member['progress'];

interface YearSetHistory {
  parts: SetLogPart[];
  setLogs: SetLog[];
  sessionsByMoveId: Map<string, MoveSession[]>;
}

function buildYearHistory({ encodedSetLogs }: ProgressYear): YearSetHistory {
  const parts = decodeSetLogs(encodedSetLogs).filter(hasSets);
  const setLogs = mergePartsByLogId(parts);

  const sessions = setLogs.flatMap(({ id, workoutId, date, startedAt, moves }) =>
    moves.map((move) => ({ ...move, logId: id, workoutId, date, startedAt })),
  );
  return { parts, setLogs, sessionsByMoveId: groupByKey(sessions, ({ moveId }) => moveId) };
}

/** Cached for each year, so that a save causes only its own year to be decoded again. */
const getYearHistory = memoizeByIdentity(buildYearHistory);

/** Oldest first. No year before that of `fromDate` is decoded. */
function listYearHistories(progress: Progress, fromDate: DateKey = ''): YearSetHistory[] {
  return Object.values(progress)
    .filter(({ year }) => year >= getYear(fromDate))
    .sort((first, second) => compareStrings(first.year, second.year))
    .map(getYearHistory);
}

/** Her set logs that have sets, oldest first. */
export const listSetLogs = memoizeByIdentity((progress: Progress): SetLog[] =>
  listYearHistories(progress).flatMap(({ setLogs }) => setLogs),
);

/** Oldest first, from `fromDate` inclusive if that is given. */
export function listMoveSessions(progress: Progress, moveId: string, fromDate: DateKey = ''): MoveSession[] {
  return listYearHistories(progress, fromDate)
    .flatMap(({ sessionsByMoveId }) => sessionsByMoveId.get(moveId) ?? [])
    .filter(({ date }) => date >= fromDate);
}

/** `logId`, then the ids of the attempts that its log stands for. */
function listRepresentedLogIds(day: Day | undefined, logId: string): string[] {
  return [logId, ...(day ? listDuplicateAttemptIds(day, logId) : [])];
}

/** The sets of workout log `logId`, including those of the shorter attempts that it stands for. */
export function findSetLog(member: Member, date: DateKey, logId: string): SetLog | undefined {
  const logIds = listRepresentedLogIds(member.days[date], logId);
  const parts = listYearHistories(member.progress)
    .flatMap((history) => history.parts)
    .filter((part) => logIds.includes(part.logId));
  return parts.length > 0 ? mergeParts(parts) : undefined;
}

/** Her rating of the workout that `session` was part of. Null if there is none, or if its day is not loaded. */
export function findSessionEffort(member: Member, { date, logId }: MoveSession): number | null {
  const day = member.days[date];
  if (!day) return null;
  const log = day.workoutLogs.find(({ id }) => listRepresentedLogIds(day, id).includes(logId));
  return log?.effort ?? findById(day.facts.effortRatings, logId)?.value ?? null;
}
