import type { WorkoutStyle } from '@/domain/catalog/vocabulary';
import { SIDE_SWITCH_SECONDS } from '@/domain/player/timeline';

/** The rests that a workout definition does not state. */
interface GapSeconds {
  warmUp: number;
  coolDown: number;
  sideSwitch: number;
}

/** `coolDown` is the longest, because cool-downs move between standing and the floor. */
export const DEFAULT_GAP_SECONDS: GapSeconds = { warmUp: 5, coolDown: 10, sideSwitch: SIDE_SWITCH_SECONDS };
/** Multiples of the 4 seconds of an 8-count. */
const EIGHT_COUNT_GAP_SECONDS: GapSeconds = { warmUp: 4, coolDown: 8, sideSwitch: 4 };

const GAP_SECONDS_BY_STYLE: Partial<Record<WorkoutStyle, GapSeconds>> = {
  yoga: { warmUp: 0, coolDown: 0, sideSwitch: 0 },
  danceCardio: EIGHT_COUNT_GAP_SECONDS,
  kickboxing: EIGHT_COUNT_GAP_SECONDS,
};

export function getGapSeconds(style: WorkoutStyle): GapSeconds {
  return GAP_SECONDS_BY_STYLE[style] ?? DEFAULT_GAP_SECONDS;
}
