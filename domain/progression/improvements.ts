import { findSetGain, type Gain } from './gain';
import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { sumBy } from '../collections';
import { listEasierSteps, listHarderSteps } from './ladderMoves';
import { getBestSet, getLoad } from './load';
import type { Member } from '../member/types';
import { listMoveSessions } from '../sets/history';
import type { LoggedSet, MoveSession, MoveSets, SetLog } from '../sets/types';

export interface Improvement {
  move: Move;
  moveSets: MoveSets;
  /** Relative to her previous session. */
  gain: Gain;
  /** True if the best set also beats that of every earlier session. */
  isRecord: boolean;
}

function listEarlierSessions(progress: Member['progress'], moveId: string, setLog: SetLog): MoveSession[] {
  return listMoveSessions(progress, moveId).filter(({ startedAt }) => startedAt < setLog.startedAt);
}

/** Compares as many sets as both sessions have, so that a longer workout alone is no gain. */
function findTotalGain(sets: LoggedSet[], earlierSets: LoggedSet[], move: Move): Gain | undefined {
  const loadKind = move.progression?.loadKind;
  const pairs = sets.flatMap((set, index) => {
    const earlierSet = earlierSets[index];
    return earlierSet ? [{ set, earlierSet }] : [];
  });
  const hasEasierSet = pairs.some(
    ({ set, earlierSet }) => getLoad(set.weightKg, loadKind) < getLoad(earlierSet.weightKg, loadKind),
  );
  const difference = sumBy(pairs, ({ set, earlierSet }) => set.amount - earlierSet.amount);
  return !hasEasierSet && difference > 0 ? { kind: 'totalAmount', difference } : undefined;
}

/** A move's first session is a gain if she has done an easier step of its ladder, and no harder one. */
function findLadderGain(
  progress: Member['progress'],
  move: Move,
  setLog: SetLog,
  catalog: Catalog,
): Gain | undefined {
  const hasEarlierSession = ({ id }: Move) => listEarlierSessions(progress, id, setLog).length > 0;
  const easierStep = listEasierSteps(move, catalog).findLast(hasEarlierSession);
  if (!easierStep || listHarderSteps(move, catalog).some(hasEarlierSession)) return undefined;
  return { kind: 'ladderStep', previousMoveName: easierStep.name };
}

/** The moves of `setLog` in which she beat her previous session. */
export function listImprovements(
  progress: Member['progress'],
  setLog: SetLog,
  catalog: Catalog,
): Improvement[] {
  return setLog.moves.flatMap((moveSets) => {
    const move = catalog.moves.find(moveSets.moveId);
    if (!move) return [];
    const sessions = listEarlierSessions(progress, move.id, setLog).filter(
      ({ measure }) => measure === moveSets.measure,
    );
    const previousSets = sessions.at(-1)?.sets;
    if (!previousSets) {
      const gain = findLadderGain(progress, move, setLog, catalog);
      return gain ? [{ move, moveSets, gain, isRecord: false }] : [];
    }

    const findGainOver = (sets: LoggedSet[]) =>
      findSetGain(getBestSet(moveSets.sets, move), getBestSet(sets, move), move);
    const gain = findGainOver(previousSets) ?? findTotalGain(moveSets.sets, previousSets, move);
    const isRecord = findGainOver(sessions.flatMap(({ sets }) => sets)) !== undefined;
    return gain ? [{ move, moveSets, gain, isRecord }] : [];
  });
}
