import type { Move } from '../catalog/schema';
import type { MovementPattern } from '../catalog/vocabulary';

const PURPOSES_BY_PATTERN = {
  squat: 'lowerBodyStrength',
  lunge: 'lowerBodyStrength',
  hinge: 'lowerBodyStrength',
  hipAbduction: 'lowerBodyStrength',
  legIsolation: 'lowerBodyStrength',
  push: 'push',
  pull: 'pull',
  core: 'core',
  cardio: 'cardio',
  strike: 'cardio',
  walk: 'walk',
  mobility: 'mobility',
  stretch: 'mobility',
  balance: 'mobility',
  breathing: 'breathing',
  pelvicFloor: 'pelvicFloor',
  other: null,
} as const satisfies Record<MovementPattern, string | null>;

export type MovePurpose = (typeof PURPOSES_BY_PATTERN)[MovementPattern];

/** A move can be replaced only by one of the same purpose. Null if its purpose is unknown. */
export function getMovePurpose({ pattern }: Pick<Move, 'pattern'>): MovePurpose {
  return PURPOSES_BY_PATTERN[pattern];
}
