import { POSTNATAL_STAGE_KINDS, type PostnatalStageKind } from '@/domain/catalog/vocabulary';

import type { MoveId } from './moveIds';

/** The moves that each stage adds to the one before. An unlisted move waits for the strength stage or later. */
// prettier-ignore
const MOVE_IDS_BY_STAGE: Partial<Record<PostnatalStageKind, readonly MoveId[]>> = {
  postnatalRest: ['chair-breathing'],
  postnatalEarly: [
    'pelvic-floor-hold', 'pelvic-floor-squeeze', 'seated-breathing', 'shoulder-rolls', 'neck-stretch',
    'shoulder-blade-squeeze', 'standing-pelvic-tilt', 'walk',
  ],
  postnatalMobility: [
    'march', 'step-touch', 'heel-dig', 'mambo-step', 'arm-circles', 'hip-circles', 'standing-side-reach',
    'standing-w-pull', 'cat-cow', 'seated-cat-cow', 'childs-pose', 'hamstring-stretch',
    'seated-hamstring-stretch', 'calf-stretch', 'chest-opener', 'butterfly', 'seated-side-bend', 'sun-breath',
  ],
};

export function findEarliestPostnatalStage(moveId: MoveId): PostnatalStageKind | undefined {
  return POSTNATAL_STAGE_KINDS.find((kind) => MOVE_IDS_BY_STAGE[kind]?.includes(moveId));
}
