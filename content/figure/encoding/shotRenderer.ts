import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Shot } from '../../mediaIds';
import type { Motion, MoveAnimation } from '../animation';
import { createAppearance, type Appearance } from '../appearance';
import { drawFrame } from '../drawing/drawFrame';
import { createScene } from '../drawing/scene';
import { createPanelScene, drawComparison } from '../lessons/drawComparison';
import {
  createComparison,
  createSetUpAnimation,
  createSlowAnimation,
  type Comparison,
} from '../lessons/lessonAnimations';
import { MOVE_ANIMATIONS } from '../poses';

export interface ShotRenderer {
  durationSeconds: number;
  posterTime: number;
  /** The motion of each figure in the frame. */
  motions: Motion[];
  /** Draws the loop time `time` in a coordinate space of FRAME_WIDTH by FRAME_HEIGHT. */
  drawFrame: (context: SKRSContext2D, time: number) => void;
}

function createFigureRenderer(
  animation: MoveAnimation,
  appearance: Appearance,
  cameraYaw?: number,
): ShotRenderer {
  const scene = createScene(animation, appearance, cameraYaw);
  return {
    durationSeconds: animation.durationSeconds,
    posterTime: animation.motion.posterTime,
    motions: [animation.motion],
    drawFrame: (context, time) => drawFrame(context, scene, time),
  };
}

function createComparisonRenderer(comparison: Comparison, appearance: Appearance): ShotRenderer {
  const { correct, incorrect } = comparison;
  const panelScene = createPanelScene(comparison, appearance);
  return {
    durationSeconds: correct.durationSeconds,
    posterTime: correct.motion.posterTime,
    motions: [correct.motion, incorrect.motion],
    drawFrame: (context, time) => drawComparison(context, comparison, panelScene, time),
  };
}

export function createShotRenderer({ moveId, figure, lessonView }: Shot): ShotRenderer {
  const appearance = createAppearance(figure);
  switch (lessonView) {
    case undefined:
      return createFigureRenderer(MOVE_ANIMATIONS[moveId], appearance);
    case 'set-up':
      return createFigureRenderer(createSetUpAnimation(moveId), appearance);
    case 'slow-primary':
      return createFigureRenderer(createSlowAnimation(moveId), appearance);
    case 'slow-secondary':
      return createFigureRenderer(
        createSlowAnimation(moveId),
        appearance,
        MOVE_ANIMATIONS[moveId].secondaryYaw,
      );
    case 'mistake':
      return createComparisonRenderer(createComparison(moveId), appearance);
  }
}
