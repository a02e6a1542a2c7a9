import type { MoveId } from '../../moves/moveIds';
import type { MoveAnimation } from '../animation';
import { barreAnimations } from './barre';
import { cardioAnimations } from './cardio';
import { coreAnimations } from './core';
import { danceAnimations } from './dance';
import { equipmentAnimations } from './equipment';
import { glutesAnimations } from './glutes';
import { kickboxingAnimations } from './kickboxing';
import { mobilityAnimations } from './mobility';
import { pelvicFloorAnimations } from './pelvicFloor';
import { squatsAnimations } from './squats';
import { stretchingAnimations } from './stretching';
import { supportedAnimations } from './supported';
import { upperBodyAnimations } from './upperBody';
import { walkingAnimations } from './walking';
import { yogaAnimations } from './yoga';

export const MOVE_ANIMATIONS: Record<MoveId, MoveAnimation> = {
  ...barreAnimations,
  ...cardioAnimations,
  ...coreAnimations,
  ...danceAnimations,
  ...equipmentAnimations,
  ...glutesAnimations,
  ...kickboxingAnimations,
  ...mobilityAnimations,
  ...pelvicFloorAnimations,
  ...squatsAnimations,
  ...stretchingAnimations,
  ...supportedAnimations,
  ...upperBodyAnimations,
  ...walkingAnimations,
  ...yogaAnimations,
};
