import { moveDefinitions } from './moveDefinitions';
import type { MoveId } from './moveIds';

const DEFAULT_SECONDS_PER_REP = 3;

export function getSecondsPerRep(moveId: MoveId): number {
  return moveDefinitions[moveId].secondsPerRep ?? DEFAULT_SECONDS_PER_REP;
}
