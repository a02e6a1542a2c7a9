import type { AnimationGroup } from './types';
import { getWalkingPose } from '../posing/gait';
import { createCycle } from '../posing/timing';

export const walkingAnimations = {
  walk: {
    durationSeconds: 1.2,
    cameraYaw: 20,
    isMatless: true,
    motion: createCycle(0.5, getWalkingPose),
  },
} satisfies AnimationGroup;
