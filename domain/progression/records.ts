import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { listUnique, sumBy } from '../collections';
import { toEpochDay, type DateKey } from '../dates';
import type { Member } from '../member/types';
import type { Units } from '../progress/measures';
import { listMoveSessions, listSetLogs } from '../sets/history';
import type { LoggedSet, MoveSession } from '../sets/types';
import { toDisplayWeight } from '../sets/weight';
import type { TrendPoint } from '../trend';
import { findSetGain, type Gain } from './gain';
import { getBestSet } from './load';

export type ChartMetric = 'weight' | 'bestAmount' | 'totalAmount';

export interface DatedSet extends LoggedSet {
  date: DateKey;
}

/** Each record is dated by the first session in which she did it. */
export interface MoveRecords {
  move: Move;
  measure: MoveSession['measure'];
  /** The set with the highest load, and among those the highest amount. */
  bestSet: DatedSet;
  /** The set with the highest amount, and among those the highest load. */
  highestAmountSet: DatedSet;
  /** How far `bestSet` exceeds the best set of her first session. */
  gain: Gain | undefined;
}

/** Her sessions of a move, oldest first, in the measure of the latest one. */
export function listRecordSessions(progress: Member['progress'], moveId: string): MoveSession[] {
  const sessions = listMoveSessions(progress, moveId);
  return sessions.filter(({ measure }) => measure === sessions.at(-1)?.measure);
}

export function findMoveRecords(progress: Member['progress'], move: Move): MoveRecords | undefined {
  const sessions = listRecordSessions(progress, move.id);
  const [firstSession] = sessions;
  if (!firstSession) return undefined;
  const sets = sessions.flatMap((session) => session.sets.map((set) => ({ ...set, date: session.date })));
  const highestAmount = sets.reduce((highest, { amount }) => Math.max(highest, amount), 0);
  const bestSet = getBestSet(sets, move);
  return {
    move,
    measure: firstSession.measure,
    bestSet,
    highestAmountSet: getBestSet(
      sets.filter(({ amount }) => amount === highestAmount),
      move,
    ),
    gain: findSetGain(bestSet, getBestSet(firstSession.sets, move), move),
  };
}

/** The moves that she has logged: those of her latest workout first, in that workout's order. */
export function listLoggedMoves(progress: Member['progress'], catalog: Catalog): Move[] {
  const latestFirstLogs = [...listSetLogs(progress)].reverse();
  const moveIds = listUnique(latestFirstLogs.flatMap(({ moves }) => moves.map(({ moveId }) => moveId)));
  return moveIds.flatMap((moveId) => catalog.moves.find(moveId) ?? []);
}

function getMetricValue({ sets }: MoveSession, metric: ChartMetric, move: Move, units: Units): number {
  switch (metric) {
    case 'weight':
      return toDisplayWeight(getBestSet(sets, move).weightKg ?? 0, units);
    case 'bestAmount':
      return getBestSet(sets, move).amount;
    case 'totalAmount':
      return sumBy(sets, ({ amount }) => amount);
  }
}

/** One point for each of `sessions`. */
export function listMoveTrend(
  sessions: MoveSession[],
  metric: ChartMetric,
  move: Move,
  units: Units,
): TrendPoint[] {
  return sessions.map((session) => ({
    epochDay: toEpochDay(session.date),
    value: getMetricValue(session, metric, move, units),
  }));
}
