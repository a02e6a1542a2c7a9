import type { Pose } from './skeleton/pose';

export interface Motion {
  /** A pure function of the loop time, which runs from 0 to 1. */
  getPose: (time: number) => Pose;
  /** Loop time of the most recognisable frame. */
  posterTime: number;
}

export const CHAIR_SEAT_HEIGHT = 43;
export const CHAIR_SEAT_DEPTH = 40;
export const CHAIR_BACK_HEIGHT = 95;

/** `x` and `z` locate the middle of the backrest. At a `yaw` of 0 the seat extends along +x. */
export interface Chair {
  x: number;
  z: number;
  yaw: number;
}

export type Equipment = 'dumbbells' | 'goblet-dumbbell' | 'kettlebell' | 'long-band' | 'loop-band';

export interface MoveAnimation {
  durationSeconds: number;
  /** 0 views her right side and 90 views her front. */
  cameraYaw: number;
  cameraPitch?: number;
  /** Camera yaw of the secondary lesson loop. */
  secondaryYaw?: number;
  /** Overrides the camera yaw that is derived for the pregnant figure. */
  pregnantYaw?: number;
  /** Frames only the upper body. */
  isCloseUp?: boolean;
  /** The world axis of the long side of the mat. The default lies across the view. */
  matAxis?: 'x' | 'z';
  /** An outdoor move has no mat. */
  isOutdoors?: boolean;
  isBarefoot?: boolean;
  equipment?: Equipment;
  /** A chair or a wall replaces the mat. */
  chair?: Chair;
  wallX?: number;
  motion: Motion;
}
