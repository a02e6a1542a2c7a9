import { isMoveWithinLimits } from '../body/limits';
import { isMoveAllowed } from '../body/moveSuitability';
import { getMoveDisplayFields } from '../body/replaceExercise';
import type { Catalog } from '../catalog/catalog';
import type { Exercise, Move } from '../catalog/schema';
import type { DayProfile } from '../schedule/types';

interface EasierOption {
  text: string;
  /** Set if the option is another illustrated move. */
  move?: Move;
}

/** Follows `easierOption.moveId` from `move`, as from a push-up to a knee push-up to a wall push-up. */
function listIllustratedOptions(move: Move, catalog: Catalog): Required<EasierOption>[] {
  const options: Required<EasierOption>[] = [];
  let { easierOption } = move;
  while (easierOption.moveId) {
    const easierMove = catalog.moves.find(easierOption.moveId);
    const isCycle = options.some((option) => option.move === easierMove);
    if (!easierMove || isCycle) break;
    options.push({ text: easierOption.text, move: easierMove });
    easierOption = easierMove.easierOption;
  }
  return options;
}

/** The nearest easier option of `move` that passes her limits and her pregnancy or postnatal rules. */
export function findEasierOption(
  move: Move,
  profile: DayProfile,
  catalog: Catalog,
): EasierOption | undefined {
  const { text, moveId, loadTags = [] } = move.easierOption;
  if (moveId)
    return listIllustratedOptions(move, catalog).find((option) => isMoveAllowed(option.move, profile));
  return isMoveWithinLimits({ loadTags }, profile.limits) ? { text } : undefined;
}

/** `exercise` with the name and pictures of its easier option, if that is another illustrated move. */
export function toEasierExercise(exercise: Exercise, profile: DayProfile, catalog: Catalog): Exercise {
  const move = catalog.moves.find(exercise.moveId);
  const easierMove = move && findEasierOption(move, profile, catalog)?.move;
  return easierMove ? { ...exercise, ...getMoveDisplayFields(easierMove, profile) } : exercise;
}
