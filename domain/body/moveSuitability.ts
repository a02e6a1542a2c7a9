import { hasRequiredEquipment } from './equipmentAccess';
import { isMoveWithinLimits } from './limits';
import { isWithinLevel } from '../catalog/levels';
import type { Move } from '../catalog/schema';
import { isMoveAllowedInStage } from '../pregnancy/stageRules';
import type { DayProfile } from '../schedule/types';

/** True if `move` passes her limits and her pregnancy or postnatal rules. */
export function isMoveAllowed(move: Move, profile: DayProfile): boolean {
  return isMoveWithinLimits(move, profile.limits) && isMoveAllowedInStage(move, profile);
}

/** True if `move` is allowed, and she has the level and the equipment for it. Every replacement must pass this. */
export function isMoveSuitable(move: Move, profile: DayProfile): boolean {
  return isMoveAllowed(move, profile) && isWithinLevel(move, profile) && hasRequiredEquipment(move, profile);
}

/** She reaches a ladder step by her logged sets, so it may be above her level. */
export function isLadderStepSuitable(move: Move, profile: DayProfile): boolean {
  return isMoveSuitable(move, { ...profile, level: move.level });
}
