import type { Point } from '../geometry/convexHull';
import { cos, sin } from '../geometry/scalar';
import { cross, dot, type Vector } from '../geometry/vector';

export const FRAME_WIDTH = 960;
export const FRAME_HEIGHT = 720;

export interface Viewport {
  width: number;
  height: number;
}

export const FULL_VIEWPORT: Viewport = { width: FRAME_WIDTH, height: FRAME_HEIGHT };

/** An orthographic camera. */
export interface Camera {
  viewport: Viewport;
  /** Unit vector from the subject towards the camera. */
  direction: Vector;
  pixelsPerCentimetre: number;
  projectPoint: (position: Vector) => Point;
  /** Horizontal distance of `position` in front of `reference`, towards the camera. */
  getNearness: (position: Vector, reference: Vector) => number;
}

const MAX_FILL_FRACTION = 0.92;
/** The share of the spare height that goes below the subject. */
const BOTTOM_MARGIN_FRACTION = 0.36;

/** Returns the camera that centres `positions` and keeps all of them inside `viewport`. */
export function fitCamera(
  yaw: number,
  pitch: number,
  positions: readonly Vector[],
  minViewHeight: number,
  viewport = FULL_VIEWPORT,
): Camera {
  const direction: Vector = [sin(yaw) * cos(pitch), sin(pitch), cos(yaw) * cos(pitch)];
  const levelDirection: Vector = [sin(yaw), 0, cos(yaw)];
  const screenRight: Vector = [cos(yaw), 0, -sin(yaw)];
  const screenUp = cross(direction, screenRight);
  const xValues = positions.map((position) => dot(position, screenRight));
  const yValues = positions.map((position) => dot(position, screenUp));
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [bottom, top] = [Math.min(...yValues), Math.max(...yValues)];
  const pixelsPerCentimetre = Math.min(
    viewport.height / minViewHeight,
    (viewport.height * MAX_FILL_FRACTION) / (top - bottom),
    (viewport.width * MAX_FILL_FRACTION) / (right - left),
  );
  const spareHeight = viewport.height - (top - bottom) * pixelsPerCentimetre;
  const originX = viewport.width / 2 - ((left + right) / 2) * pixelsPerCentimetre;
  const originY = viewport.height - spareHeight * BOTTOM_MARGIN_FRACTION + bottom * pixelsPerCentimetre;
  return {
    viewport,
    direction,
    pixelsPerCentimetre,
    projectPoint: (position) => [
      originX + dot(position, screenRight) * pixelsPerCentimetre,
      originY - dot(position, screenUp) * pixelsPerCentimetre,
    ],
    getNearness: (position, reference) => dot(position, levelDirection) - dot(reference, levelDirection),
  };
}
