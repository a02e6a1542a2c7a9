import type { Catalog } from '../catalog/catalog';
import { sumBy } from '../collections';
import { findSetGain } from './gain';
import { getBestSet } from './load';
import type { StrengthDigest } from './types';
import { countSets, getMoveKey } from '../sets/moveSets';
import type { LoggedSet, SetLog } from '../sets/types';

function countImprovements(setLogs: SetLog[], catalog: Catalog): number {
  const previousSetsByMoveKey = new Map<string, LoggedSet>();
  let improvementCount = 0;
  for (const moveSets of setLogs.flatMap(({ moves }) => moves)) {
    const move = catalog.moves.find(moveSets.moveId);
    if (!move) continue;
    const bestSet = getBestSet(moveSets.sets, move);
    const previousSet = previousSetsByMoveKey.get(getMoveKey(moveSets));
    if (previousSet && findSetGain(bestSet, previousSet, move)) improvementCount += 1;
    previousSetsByMoveKey.set(getMoveKey(moveSets), bestSet);
  }
  return improvementCount;
}

/** `setLogs` are those of one year, oldest first. */
export function createStrengthDigest(setLogs: SetLog[], catalog: Catalog): StrengthDigest {
  return {
    setCount: sumBy(setLogs, ({ moves }) => countSets(moves)),
    improvementCount: countImprovements(setLogs, catalog),
  };
}
