import type { Apparatus } from './apparatus/parts';
import type { Vector } from './geometry/vector';
import type { Pose } from './skeleton/pose';
import type { Skeleton } from './skeleton/solveSkeleton';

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

/** A polyline with an arrowhead at its last point. */
export type Arrow = readonly Vector[];

export type Equipment =
  'dumbbells' | 'right-dumbbell' | 'goblet-dumbbell' | 'kettlebell' | 'long-band' | 'loop-band';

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
  isBarefoot?: boolean;
  equipment?: Equipment;
  /** A chair or a wall replaces the mat. */
  chair?: Chair;
  wallX?: number;
  /** She is on bare ground, as outdoors or in a gym. */
  isMatless?: boolean;
  /** The bars, benches and machines of one frame. Within a layer, later items cover earlier ones. */
  getApparatus?: (skeleton: Skeleton) => Apparatus[];
  /** Arrows that show the direction of a movement too small to read from the pose. */
  getArrows?: (skeleton: Skeleton, time: number) => Arrow[];
  motion: Motion;
}
