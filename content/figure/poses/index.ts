import type { MoveId } from '../../moves/moveIds';
import type { MoveAnimation } from '../animation';
import { bandAnimations } from './bands';
import { barbellAnimations } from './barbell';
import { barreAnimations } from './barre';
import { bodyweightAnimations } from './bodyweight';
import { cableAnimations } from './cable';
import { cardioAnimations } from './cardio';
import { combinationAnimations } from './combinations';
import { coreAnimations } from './core';
import { danceAnimations } from './dance';
import { dumbbellAnimations } from './dumbbells';
import { equipmentAnimations } from './equipment';
import { glutesAnimations } from './glutes';
import { hangingAnimations } from './hanging';
import { kickboxingAnimations } from './kickboxing';
import { machineAnimations } from './machines';
import { mobilityAnimations } from './mobility';
import { pelvicFloorAnimations } from './pelvicFloor';
import { squatsAnimations } from './squats';
import { stretchingAnimations } from './stretching';
import { supportedAnimations } from './supported';
import { upperBodyAnimations } from './upperBody';
import { walkingAnimations } from './walking';
import { yogaAnimations } from './yoga';
import { yogaFlowAnimations } from './yogaFlows';

export const MOVE_ANIMATIONS: Record<MoveId, MoveAnimation> = {
  ...bandAnimations,
  ...barbellAnimations,
  ...barreAnimations,
  ...bodyweightAnimations,
  ...cableAnimations,
  ...cardioAnimations,
  ...combinationAnimations,
  ...coreAnimations,
  ...danceAnimations,
  ...dumbbellAnimations,
  ...equipmentAnimations,
  ...glutesAnimations,
  ...hangingAnimations,
  ...kickboxingAnimations,
  ...machineAnimations,
  ...mobilityAnimations,
  ...pelvicFloorAnimations,
  ...squatsAnimations,
  ...stretchingAnimations,
  ...supportedAnimations,
  ...upperBodyAnimations,
  ...walkingAnimations,
  ...yogaAnimations,
  ...yogaFlowAnimations,
};
