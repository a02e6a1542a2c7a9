import { needsGym } from '@/domain/catalog/places';
import type { Workout } from '@/domain/catalog/schema';
import { EQUIPMENT, type Place, type WorkoutStyle } from '@/domain/catalog/vocabulary';

import { moveDefinitions } from '../moves/moveDefinitions';
import { CHAIR_MOVE_IDS, type MoveId } from '../moves/moveIds';
import type { MoveDefinition } from '../moves/types';

const PREGNANCY_UNSAFE_STYLES: readonly WorkoutStyle[] = ['kickboxing', 'hiit', 'tabata'];
const MAX_GENTLE_MINUTES = 20;

type Suitability = Pick<Workout, 'equipment' | 'needsChair' | 'places' | 'pregnancySafe' | 'isGentle'>;

function derivePlaces(equipment: Workout['equipment'], moves: MoveDefinition[]): Place[] {
  if (needsGym(equipment)) return ['gym'];
  const suitsTravel =
    equipment.every((item) => item === 'resistanceBand') && !moves.some((move) => move.needsOpenSpace);
  return suitsTravel ? ['home', 'gym', 'travel'] : ['home', 'gym'];
}

/** Derives who can do a workout, and where, from all of its moves, warm-up and cool-down included. */
export function deriveSuitability(
  { style, level, minutes }: Pick<Workout, 'style' | 'level' | 'minutes'>,
  moveIds: MoveId[],
): Suitability {
  const moves = moveIds.map((moveId) => moveDefinitions[moveId]);
  const equipment = EQUIPMENT.filter((item) => moves.some((move) => move.equipment.includes(item)));
  const pregnancySafe =
    !PREGNANCY_UNSAFE_STYLES.includes(style) && moves.every((move) => move.safetyTags.length === 0);
  const isLowLoad = minutes <= MAX_GENTLE_MINUTES && moves.every((move) => move.isLowLoad);
  return {
    equipment,
    needsChair: moveIds.some((moveId) => CHAIR_MOVE_IDS.includes(moveId)),
    places: derivePlaces(equipment, moves),
    pregnancySafe,
    isGentle: level === 'beginner' && pregnancySafe && equipment.length === 0 && isLowLoad,
  };
}
