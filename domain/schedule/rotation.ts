import { toEpochDay, type DateKey } from '../dates';
import { hashString } from '../hash';

/** A prime larger than any pool, so stepping by it visits every index before repeating one. */
const ROTATION_STRIDE = 104_729;

/** Picks the entry for `date`. No entry repeats within `pool.length` consecutive dates. */
export function pickForDate<Entry>(pool: Entry[], date: DateKey, seed: string): Entry | undefined {
  return pool[(toEpochDay(date) * ROTATION_STRIDE + hashString(seed)) % pool.length];
}
