import { BACKGROUND_COLOR, CIRCLE_COLOR, FLOOR_COLOR, shadeColor } from './colors';
import { createRoundedPolygon, drawChair, drawWall } from './drawFurniture';
import type { Painter } from './painter';
import type { Scene } from './scene';
import { getConvexHull } from '../geometry/convexHull';
import { cos, divideRange, sin } from '../geometry/scalar';
import type { Vector } from '../geometry/vector';
import type { Skeleton } from '../skeleton/solveSkeleton';

const SHADOW_RADIUS = 10;
const SHADOW_COLOR = 'rgba(58,22,48,0.11)';

function drawBackdrop({ context, camera }: Painter, floorPoints: readonly Vector[]): void {
  const { width, height } = camera.viewport;
  const horizonPoints: Vector[] = [[0, 15, 0], ...floorPoints.map(([x, , z]): Vector => [x, 5, z])];
  const horizonY = Math.min(...horizonPoints.map((position) => camera.projectPoint(position)[1]));
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.fillStyle = CIRCLE_COLOR;
  context.beginPath();
  context.arc(width / 2, height * 0.52, Math.min(width, height) * 0.43, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = FLOOR_COLOR;
  // An even row keeps the edge sharp in the half-size GIF.
  context.fillRect(0, 2 * Math.round(horizonY / 2), width, height);
}

function drawShadow(painter: Painter, { legs, pelvis, chest }: Skeleton): void {
  const centres = [pelvis.origin, chest.origin, ...legs.flatMap((leg) => [leg.foot.origin, leg.end])];
  const outline = centres.flatMap(([x, , z]) =>
    divideRange(0, 340, 17).map((angle): Vector => [
      x + SHADOW_RADIUS * cos(angle),
      0,
      z + SHADOW_RADIUS * sin(angle),
    ]),
  );
  painter.fillShapes([(camera) => [getConvexHull(outline.map(camera.projectPoint))]], SHADOW_COLOR);
}

/** Draws everything behind the figure. */
export function drawBackground(painter: Painter, scene: Scene, skeleton: Skeleton): void {
  const { animation, appearance, matCorners, apparatusFootprint } = scene;
  drawBackdrop(painter, [...matCorners, ...apparatusFootprint]);
  const matUnderside = matCorners.map(([x, , z]): Vector => [x, -1.3, z]);
  painter.fillShapes([createRoundedPolygon(matUnderside, 1)], shadeColor(appearance.matColor, 0.18));
  painter.fillShapes([createRoundedPolygon(matCorners, 1)], appearance.matColor);
  drawShadow(painter, skeleton);
  if (animation.wallX !== undefined) drawWall(painter, animation.wallX);
  if (animation.chair) drawChair(painter, animation.chair);
}
