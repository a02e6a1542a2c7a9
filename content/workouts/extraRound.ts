import type { Exercise, Workout } from '@/domain/catalog/schema';
import type { Level, WorkoutStyle } from '@/domain/catalog/vocabulary';
import { sumBy } from '@/domain/collections';
import { getWorkSeconds } from '@/domain/player/timeline';

import type { WorkoutDefinition } from './types';

const FIXED_LENGTH_STYLES: readonly WorkoutStyle[] = ['tabata', 'walking', 'pregnancy', 'postnatal'];
const MAX_EXTRA_ROUNDS = 2;
const MAX_CIRCUIT_ROUNDS: Record<Level, number> = { beginner: 4, intermediate: 5, advanced: 5 };

/** A video has a fixed length. Extra rounds at most double the longest circuit, up to its level's maximum. */
export function deriveExtraRound(
  { format, style, level, main }: WorkoutDefinition,
  exercises: Exercise[],
): Pick<Workout, 'extraRound'> {
  const roundCount = Math.max(...main.map(({ rounds }) => rounds));
  const maxCount = Math.min(MAX_EXTRA_ROUNDS, roundCount, MAX_CIRCUIT_ROUNDS[level] - roundCount);
  if (format === 'video' || FIXED_LENGTH_STYLES.includes(style) || maxCount <= 0) return {};
  const repeatedSets = exercises.filter(({ roundGroup }) => roundGroup !== undefined);
  const seconds = sumBy(repeatedSets, (set) => getWorkSeconds(set) + set.restSeconds);
  return { extraRound: { seconds, maxCount } };
}
