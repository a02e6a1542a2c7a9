import { listMemberExercises } from '../body/memberExercises';
import type { Catalog } from '../catalog/catalog';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import { findSetLog } from './history';
import { getMeasuredMove, isLoggedExercise } from './loggedExercises';
import type { MeasuredMove } from './moveSets';
import type { LoggedSet, SetLog } from './types';
import type { Member } from '../member/types';
import { suggestSet } from '../progression/suggestSet';

/** The sets of workout log `logId`, or an empty set log if it is a self-paced workout's and has none. */
export function findEditableSetLog(
  member: Member,
  date: DateKey,
  logId: string,
  catalog: Catalog,
): SetLog | undefined {
  const setLog = findSetLog(member, date, logId);
  if (setLog) return setLog;
  const log = findById(member.days[date]?.workoutLogs ?? [], logId);
  if (!log?.workoutId || catalog.workouts.find(log.workoutId)?.pacing !== 'selfPaced') return undefined;
  return {
    id: logId,
    partIds: [],
    date,
    workoutId: log.workoutId,
    startedAt: log.startedAt ?? Date.parse(date),
    moves: [],
  };
}

/** The moves of the workout of which `setLog` has no set, each with the values to prefill for a first one. */
export function listUnloggedMoves(
  member: Member,
  { workoutId, date, moves }: SetLog,
  catalog: Catalog,
): (MeasuredMove & { firstSet: LoggedSet })[] {
  return listMemberExercises(member, { workoutId, date }, catalog)
    .filter((exercise) => isLoggedExercise(exercise, catalog))
    .filter(
      ({ moveId }, index, exercises) => exercises.findIndex((other) => other.moveId === moveId) === index,
    )
    .filter(({ moveId }) => moves.every((move) => move.moveId !== moveId))
    .map((exercise) => {
      const { amount, weightKg } = suggestSet(member, { exercise, date }, catalog);
      return { ...getMeasuredMove(exercise), firstSet: { amount, weightKg } };
    });
}
