import type { ReactNode } from 'react';

/** Transforms apply about the view's centre: scale first, then rotation, then translation. */
export interface Keyframe {
  opacity: number;
  translateY: number;
  /** In degrees, clockwise. */
  rotation: number;
  scaleX: number;
  scaleY: number;
}

export const IDENTITY_KEYFRAME: Keyframe = { opacity: 1, translateY: 0, rotation: 0, scaleX: 1, scaleY: 1 };

/** The control points of an ease-out cubic Bézier curve. */
export const EASING_POINTS = [0.22, 0.8, 0.3, 1] as const;

export interface TransitionViewProps {
  /** From 0, which draws `from`, to 1, which draws `to`. Its first value is drawn with no transition. */
  progress: number;
  from?: Partial<Keyframe>;
  to?: Partial<Keyframe>;
  /** Pass 0 for reduced motion. */
  durationMs: number;
  children: ReactNode;
}
