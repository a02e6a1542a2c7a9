import type { MeasuredMove } from './moveSets';
import type { Catalog } from '../catalog/catalog';
import type { Exercise } from '../catalog/schema';

export function getMeasuredMove({ moveId, reps }: Exercise): MeasuredMove {
  return { moveId, measure: reps === undefined ? 'seconds' : 'reps' };
}

/** True for a set of the main section that is counted, or that is a timed hold or carry. */
export function isLoggedExercise({ section, reps, moveId }: Exercise, catalog: Catalog): boolean {
  if (section !== 'main') return false;
  return reps !== undefined || catalog.moves.find(moveId)?.progression?.measure === 'seconds';
}
