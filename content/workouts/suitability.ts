import type { Workout } from '@/domain/catalog/schema';
import { EQUIPMENT, type WorkoutStyle } from '@/domain/catalog/vocabulary';

import { moveDefinitions } from '../moves/moveDefinitions';
import { CHAIR_MOVE_IDS, type MoveId } from '../moves/moveIds';

const PREGNANCY_UNSAFE_STYLES: readonly WorkoutStyle[] = ['kickboxing', 'hiit', 'tabata'];
const MAX_GENTLE_MINUTES = 20;

type Suitability = Pick<Workout, 'equipment' | 'needsChair' | 'places' | 'pregnancySafe' | 'isGentle'>;

/** Derives who can do a workout, and where, from all of its moves, warm-up and cool-down included. */
export function deriveSuitability(
  { style, level, minutes }: Pick<Workout, 'style' | 'level' | 'minutes'>,
  moveIds: MoveId[],
): Suitability {
  const moves = moveIds.map((moveId) => moveDefinitions[moveId]);
  const equipment = EQUIPMENT.filter((item) => moves.some((move) => move.equipment.includes(item)));
  const suitsTravel =
    equipment.every((item) => item === 'resistanceBand') && !moves.some((move) => move.needsOpenSpace);
  const pregnancySafe =
    !PREGNANCY_UNSAFE_STYLES.includes(style) && moves.every((move) => move.safetyTags.length === 0);
  const isLowLoad = minutes <= MAX_GENTLE_MINUTES && moves.every((move) => move.isLowLoad);
  return {
    equipment,
    needsChair: moveIds.some((moveId) => CHAIR_MOVE_IDS.includes(moveId)),
    places: suitsTravel ? ['home', 'gym', 'travel'] : ['home', 'gym'],
    pregnancySafe,
    isGentle: level === 'beginner' && pregnancySafe && equipment.length === 0 && isLowLoad,
  };
}
