import { hasWeights } from '@/domain/catalog/places';
import type { Exercise, Workout } from '@/domain/catalog/schema';
import { PURPOSE_BY_STYLE } from '@/domain/catalog/vocabulary';
import { listUnique } from '@/domain/collections';

import { expandBlock } from './expandBlock';
import type { Block, WorkoutDefinition } from './types';
import { moveDefinitions } from '../moves/moveDefinitions';
import type { MoveId } from '../moves/moveIds';

/** The rest leaves time to load the working weight. */
const RAMP_UP_SET_FIELDS = {
  caption: 'A warm-up set. Go light, at about half the weight or effort of your working sets.',
  restSeconds: 45,
};

function listBlockMoveIds(blocks: Block[]): MoveId[] {
  return listUnique(blocks.flatMap((block) => expandBlock(block)).map(({ moveId }) => moveId));
}

export function listMainLiftIds({ main }: WorkoutDefinition): MoveId[] {
  return listBlockMoveIds(main.filter(({ isMainLift }) => isMainLift));
}

/** A set of a main lift is a working set in the `main` section, and a ramp-up set in `warmUp`. */
export function getMainLiftFields(
  { moveId, section }: Pick<Exercise, 'moveId' | 'section'>,
  mainLiftIds: string[],
): Pick<Exercise, 'isMainLift'> | typeof RAMP_UP_SET_FIELDS {
  if (!mainLiftIds.includes(moveId) || section === 'coolDown') return {};
  return section === 'main' ? { isMainLift: true } : RAMP_UP_SET_FIELDS;
}

/** A GIF strength workout is self-paced if it has a main lift or uses weights. */
export function derivePacing(definition: WorkoutDefinition): Workout['pacing'] {
  const { format, style, purpose = PURPOSE_BY_STYLE[style], main } = definition;
  if (format !== 'gif' || purpose !== 'strength') return 'handsFree';
  const equipment = listBlockMoveIds(main).flatMap((moveId) => moveDefinitions[moveId].equipment);
  return hasWeights(equipment) || main.some(({ isMainLift }) => isMainLift) ? 'selfPaced' : 'handsFree';
}
