import type { Catalog } from '../catalog/catalog';
import { sumBy } from '../collections';
import { getBestSet, getSetScore } from './load';
import type { StrengthDigest } from './types';
import { countSets, getMoveKey } from '../sets/moveSets';
import type { SetLog } from '../sets/types';

/** `setLogs` are those of one year, oldest first. */
export function createStrengthDigest(setLogs: SetLog[], catalog: Catalog): StrengthDigest {
  const boundaryScores: StrengthDigest['boundaryScores'] = {};
  let improvementCount = 0;
  for (const moveSets of setLogs.flatMap(({ moves }) => moves)) {
    const move = catalog.moves.find(moveSets.moveId);
    if (!move) continue;
    const moveKey = getMoveKey(moveSets);
    const score = getSetScore(getBestSet(moveSets.sets, move), move);
    const [firstScore, previousScore] = boundaryScores[moveKey] ?? [score, score];
    if (score > previousScore) improvementCount += 1;
    boundaryScores[moveKey] = [firstScore, score];
  }
  return { setCount: sumBy(setLogs, ({ moves }) => countSets(moves)), improvementCount, boundaryScores };
}

/** How often a move's best set beat that of its previous session, in the same year or an earlier one. */
export function countImprovements(digestsByYear: Record<string, StrengthDigest>): number {
  const previousScores = new Map<string, number>();
  let count = 0;
  // Integer keys enumerate in ascending order.
  for (const { improvementCount, boundaryScores } of Object.values(digestsByYear)) {
    count += improvementCount;
    for (const [moveKey, [firstScore, lastScore]] of Object.entries(boundaryScores)) {
      if (firstScore > (previousScores.get(moveKey) ?? firstScore)) count += 1;
      previousScores.set(moveKey, lastScore);
    }
  }
  return count;
}
