import type { MoveId } from './moveIds';

export function getMasterClassId(moveId: MoveId): string {
  return `master-class-${moveId}`;
}
