import { groupByKey } from '../collections';
import { concatMoveSets } from './moveSets';
import type { SetLog, SetLogPart } from './types';

/** `parts` must be sorted oldest first, and not be empty. The result has the log id of the first. */
export function mergeParts(parts: SetLogPart[]): SetLog {
  const { logId, date, startedAt, workoutId } = parts[0] as SetLogPart;
  return {
    id: logId,
    partIds: parts.map(({ id }) => id),
    date,
    startedAt,
    workoutId,
    moves: parts.map(({ moves }) => moves).reduce(concatMoveSets),
  };
}

export function hasSets({ moves }: SetLogPart): boolean {
  return moves.length > 0;
}

/** One set log for each `logId` in `parts`, oldest first. */
export function mergePartsByLogId(parts: SetLogPart[]): SetLog[] {
  return [...groupByKey(parts, ({ logId }) => logId).values()].map(mergeParts);
}
