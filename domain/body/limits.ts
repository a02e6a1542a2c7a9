import type { Move } from '../catalog/schema';
import type { BodyLimit } from '../catalog/vocabulary';

export function isMoveWithinLimits(move: Move, limits: BodyLimit[]): boolean {
  return !(limits.includes('noJumping') && move.loadTags.includes('impact'));
}
