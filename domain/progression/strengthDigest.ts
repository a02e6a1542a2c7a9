import type { Catalog } from '../catalog/catalog';
import { compareStrings, sumBy } from '../collections';
import type { SetLog } from '../sets/types';
import { getBestSet, getSetScore } from './load';
import type { StrengthDigest } from './types';

type MoveScores = StrengthDigest['scoresByMoveId'];

/** `digests` must be oldest first. */
function mergeDigests(digests: StrengthDigest[]): StrengthDigest {
  const scoresByMoveId: MoveScores = {};
  for (const [moveId, [first, best]] of digests.flatMap((digest) => Object.entries(digest.scoresByMoveId))) {
    const [earlierFirst, earlierBest] = scoresByMoveId[moveId] ?? [first, best];
    scoresByMoveId[moveId] = [earlierFirst, Math.max(earlierBest, best)];
  }
  return { setCount: sumBy(digests, ({ setCount }) => setCount), scoresByMoveId };
}

function createLogDigest({ moves }: SetLog, catalog: Catalog): StrengthDigest {
  const scoresByMoveId: MoveScores = {};
  for (const { moveId, measure, sets } of moves) {
    const move = catalog.moves.find(moveId);
    if (move?.progression?.measure !== measure) continue;
    const score = getSetScore(getBestSet(sets, move), move);
    scoresByMoveId[moveId] = [score, score];
  }
  return { setCount: sumBy(moves, ({ sets }) => sets.length), scoresByMoveId };
}

/** `setLogs` are those of one year, oldest first. */
export function createStrengthDigest(setLogs: SetLog[], catalog: Catalog): StrengthDigest {
  return mergeDigests(setLogs.map((log) => createLogDigest(log, catalog)));
}

function mergeYearDigests(digestsByYear: Record<string, StrengthDigest>): StrengthDigest {
  const entries = Object.entries(digestsByYear).sort(([first], [second]) => compareStrings(first, second));
  return mergeDigests(entries.map(([, digest]) => digest));
}

export function countLoggedSets(digestsByYear: Record<string, StrengthDigest>): number {
  return sumBy(Object.values(digestsByYear), ({ setCount }) => setCount);
}

/** The number of moves in which she has beaten the best set of her first session. */
export function countImprovedMoves(digestsByYear: Record<string, StrengthDigest>): number {
  return Object.values(mergeYearDigests(digestsByYear).scoresByMoveId).filter(([first, best]) => best > first)
    .length;
}
