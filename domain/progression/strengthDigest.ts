import type { StrengthDigest } from './types';
import type { Catalog } from '../catalog/catalog';
import type { SetLog } from '../sets/types';

/** `setLogs` are those of one year, oldest first. */
export function createStrengthDigest(setLogs: SetLog[], _catalog: Catalog): StrengthDigest {
  return { sessionCount: setLogs.length };
}
