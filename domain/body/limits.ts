import type { Move } from '../catalog/schema';
import type { BodyLimit, LoadTag } from '../catalog/vocabulary';

/** A limit excludes every move that has one of its tags. The table is model-labelled, and errs towards excluding. */
const EXCLUDED_TAGS: Record<BodyLimit, LoadTag[]> = {
  knees: ['impact', 'loadedKneeFlexion', 'deepKneeFlexion', 'kneeling', 'kneeTorque'],
  lowerBack: ['impact', 'bracedLift', 'spinalFlexion', 'spinalExtension', 'spinalRotation', 'lumbarLoad'],
  wrists: ['wristLoad'],
  shoulders: ['overhead', 'shoulderLoad', 'shoulderExtension'],
  pelvicFloor: ['impact', 'bracedLift', 'abdominalPressure', 'loadedWideStance'],
  pelvicGirdle: [
    'impact',
    'bracedLift',
    'spinalRotation',
    'abdominalPressure',
    'loadedWideStance',
    'singleLeg',
    'splitStance',
    'hipAbduction',
  ],
  noJumping: ['impact'],
};

function isExcludedByLimit({ loadTags }: Pick<Move, 'loadTags'>, limit: BodyLimit): boolean {
  return loadTags.some((tag) => EXCLUDED_TAGS[limit].includes(tag));
}

export function isMoveWithinLimits(move: Pick<Move, 'loadTags'>, limits: readonly BodyLimit[]): boolean {
  return !limits.some((limit) => isExcludedByLimit(move, limit));
}

/** The members of `limits` that exclude at least one of `moves`. */
export function listViolatedLimits(moves: Move[], limits: readonly BodyLimit[]): BodyLimit[] {
  return limits.filter((limit) => moves.some((move) => isExcludedByLimit(move, limit)));
}
