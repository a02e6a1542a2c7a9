import type { Move } from '@/domain/catalog/schema';

import type { MoveId } from './moveIds';

type DerivedField = 'id' | 'gifId' | 'posterId' | 'loopId' | 'masterClassId' | 'pattern' | 'loadTags';

export interface MoveDefinition extends Omit<Move, DerivedField> {
  easierOption: { text: string; moveId?: MoveId };
  /** A workout can be `isGentle` only if all of its moves set this. */
  isLowLoad?: boolean;
  /** Needs more floor area than a hotel room has, so its workouts exclude `travel`. */
  needsOpenSpace?: boolean;
  /** Overrides the default tempo of a counted set. */
  secondsPerRep?: number;
}

export type MoveDefinitions = Record<MoveId, MoveDefinition>;
