import type { Move } from '@/domain/catalog/schema';

import type { MoveId } from './moveIds';

type DerivedField =
  | 'id'
  | 'gifId'
  | 'posterId'
  | 'masterClassId'
  | 'pregnantFigure'
  | 'isOneSided'
  | 'needsChair'
  | 'earliestPostnatalStage';
type DefaultedField = 'isOnFloor' | 'isHold' | 'secondsPerRep';

export interface MoveDefinition
  extends Omit<Move, DerivedField | DefaultedField>, Partial<Pick<Move, DefaultedField>> {
  easierOption: Move['easierOption'] & { moveId?: MoveId };
  /** A workout can be `isGentle` only if all of its moves set this. */
  isLowLoad?: boolean;
  /** Needs more floor area than a hotel room has, so its workouts exclude `travel`. */
  needsOpenSpace?: boolean;
}

export type MoveDefinitions = Record<MoveId, MoveDefinition>;
