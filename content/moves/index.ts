import type { Move } from '@/domain/catalog/schema';

import { getGifId, getLoopId, getPosterId } from '../mediaIds';
import { getMasterClassId } from './masterClassId';
import { moveDefinitions } from './moveDefinitions';
import { MASTER_CLASS_MOVE_IDS, MOVE_IDS, type MoveId } from './moveIds';

function buildMove(moveId: MoveId): Move {
  const definition = moveDefinitions[moveId];
  return {
    id: moveId,
    name: definition.name,
    level: definition.level,
    bodyAreas: definition.bodyAreas,
    equipment: definition.equipment,
    safetyTags: definition.safetyTags,
    pattern: 'other',
    loadTags: [],
    setupSteps: definition.setupSteps,
    cues: definition.cues,
    commonMistake: definition.commonMistake,
    easierOption: definition.easierOption,
    gifId: getGifId(moveId, 'standard'),
    posterId: getPosterId(moveId, 'standard'),
    loopId: getLoopId(moveId, 'standard'),
    ...(MASTER_CLASS_MOVE_IDS.includes(moveId) && { masterClassId: getMasterClassId(moveId) }),
  };
}

export const moves: Move[] = MOVE_IDS.map(buildMove);
