import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Appearance } from '../appearance';
import type { Comparison } from './lessonAnimations';
import { FRAME_HEIGHT, FRAME_WIDTH, type Viewport } from '../drawing/camera';
import { drawFrame } from '../drawing/drawFrame';
import { createScene, type Scene } from '../drawing/scene';
import type { Point } from '../geometry/convexHull';
import { createCycle } from '../posing/timing';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const COLUMN_VIEWPORT: Viewport = { width: FRAME_WIDTH / 2, height: FRAME_HEIGHT };
const ROW_VIEWPORT: Viewport = { width: FRAME_WIDTH, height: FRAME_HEIGHT / 2 };
const FOCUS_RADIUS_CM = 21;
const BADGE_RADIUS = 42;
const BADGE_OFFSET = 66;

interface Verdict {
  color: string;
  /** The line segments of the badge's symbol, relative to its centre. */
  segments: [start: Point, end: Point][];
}

// prettier-ignore
const VERDICTS: Record<'incorrect' | 'correct', Verdict> = {
  incorrect: { color: '#c62839', segments: [[[-16, -16], [16, 16]], [[16, -16], [-16, 16]]] },
  correct: { color: '#1b7f4d', segments: [[[-19, 2], [-6, 15]], [[-6, 15], [19, -14]]] },
};

/** Returns the scene of one panel, which fits both forms. Floor moves are larger in rows, and others in columns. */
export function createPanelScene({ correct, incorrect }: Comparison, appearance: Appearance): Scene {
  const motion = createCycle(0, (time) => (time < 0.5 ? correct : incorrect).motion.getPose((time * 2) % 1));
  const columnScene = createScene({ ...correct, motion }, appearance, correct.cameraYaw, COLUMN_VIEWPORT);
  const rowScene = createScene({ ...correct, motion }, appearance, correct.cameraYaw, ROW_VIEWPORT);
  return rowScene.camera.pixelsPerCentimetre > columnScene.camera.pixelsPerCentimetre
    ? rowScene
    : columnScene;
}

function drawFocusRing(context: SKRSContext2D, centre: Point, radius: number, color: string): void {
  context.beginPath();
  context.arc(...centre, radius, 0, 2 * Math.PI);
  context.strokeStyle = color;
  context.lineWidth = 6;
  context.stroke();
}

function drawBadge(context: SKRSContext2D, { color, segments }: Verdict): void {
  context.beginPath();
  context.arc(BADGE_OFFSET, BADGE_OFFSET, BADGE_RADIUS, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
  context.beginPath();
  for (const [start, end] of segments) {
    context.moveTo(BADGE_OFFSET + start[0], BADGE_OFFSET + start[1]);
    context.lineTo(BADGE_OFFSET + end[0], BADGE_OFFSET + end[1]);
  }
  context.strokeStyle = 'white';
  context.lineCap = 'round';
  context.lineWidth = 10;
  context.stroke();
}

function drawPanel(
  context: SKRSContext2D,
  scene: Scene,
  verdict: Verdict,
  getFocus: Comparison['getFocus'],
  time: number,
): void {
  const { viewport, projectPoint, pixelsPerCentimetre } = scene.camera;
  const focus = getFocus(solveSkeleton(scene.animation.motion.getPose(time)));
  drawFrame(context, scene, time);
  drawFocusRing(context, projectPoint(focus), FOCUS_RADIUS_CM * pixelsPerCentimetre, verdict.color);
  drawBadge(context, verdict);
  context.strokeStyle = 'white';
  context.lineWidth = 8;
  context.strokeRect(0, 0, viewport.width, viewport.height);
}

/** Draws the incorrect form in the left or top half of the frame, and the correct form in the other. */
export function drawComparison(
  context: SKRSContext2D,
  { correct, incorrect, getFocus }: Comparison,
  panelScene: Scene,
  time: number,
): void {
  const { width, height } = panelScene.camera.viewport;
  drawPanel(context, { ...panelScene, animation: incorrect }, VERDICTS.incorrect, getFocus, time);
  context.save();
  context.translate(FRAME_WIDTH - width, FRAME_HEIGHT - height);
  drawPanel(context, { ...panelScene, animation: correct }, VERDICTS.correct, getFocus, time);
  context.restore();
}
