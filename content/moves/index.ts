import type { Move } from '@/domain/catalog/schema';

import { getGifId, getPosterId } from '../mediaIds';
import { getMasterClassId } from './masterClassId';
import { moveDefinitions } from './moveDefinitions';
import {
  CHAIR_MOVE_IDS,
  MASTER_CLASS_MOVE_IDS,
  MOVE_IDS,
  ONE_SIDED_MOVE_IDS,
  PREGNANT_FIGURE_MOVE_IDS,
  type MoveId,
} from './moveIds';
import { findMoveProgression } from './moveProgressions';
import { findEarliestPostnatalStage } from './postnatalStages';
import { getSecondsPerRep } from './tempo';

function buildMove(moveId: MoveId): Move {
  const definition = moveDefinitions[moveId];
  const earliestPostnatalStage = findEarliestPostnatalStage(moveId);
  const progression = findMoveProgression(moveId);
  return {
    id: moveId,
    name: definition.name,
    level: definition.level,
    bodyAreas: definition.bodyAreas,
    equipment: definition.equipment,
    safetyTags: definition.safetyTags,
    pattern: definition.pattern,
    loadTags: definition.loadTags,
    isOneSided: ONE_SIDED_MOVE_IDS.includes(moveId),
    isOnFloor: definition.isOnFloor ?? false,
    isHold: definition.isHold ?? false,
    needsChair: CHAIR_MOVE_IDS.includes(moveId),
    secondsPerRep: getSecondsPerRep(moveId),
    setupSteps: definition.setupSteps,
    cues: definition.cues,
    commonMistake: definition.commonMistake,
    easierOption: definition.easierOption,
    gifId: getGifId(moveId, 'standard'),
    posterId: getPosterId(moveId, 'standard'),
    ...(PREGNANT_FIGURE_MOVE_IDS.includes(moveId) && {
      pregnantFigure: { gifId: getGifId(moveId, 'pregnant'), posterId: getPosterId(moveId, 'pregnant') },
    }),
    ...(progression && { progression }),
    ...(earliestPostnatalStage && { earliestPostnatalStage }),
    ...(MASTER_CLASS_MOVE_IDS.includes(moveId) && { masterClassId: getMasterClassId(moveId) }),
  };
}

export const moves: Move[] = MOVE_IDS.map(buildMove);
