import { CHAIR_BACK_HEIGHT, CHAIR_SEAT_DEPTH, CHAIR_SEAT_HEIGHT, type Chair } from '../animation';
import { FLOOR_COLOR, MATERIAL_COLORS, shadeColor } from './colors';
import type { Painter } from './painter';
import { createHull, type Shape, type Sphere } from './shapes';
import { createTransform, toWorld } from '../geometry/transform';
import type { Vector } from '../geometry/vector';

const WOOD_COLOR = MATERIAL_COLORS.wood;
const WALL_COLOR = '#e6cfc2';
const CHAIR_HALF_WIDTH = 20;
const WALL_HALF_WIDTH = 60;
const WALL_THICKNESS = 9;
const WALL_HEIGHT = 260;

export function createRoundedPolygon(corners: readonly Vector[], radius: number): Shape {
  return createHull(...corners.map((corner): Sphere => [corner, radius]));
}

function getChairPoint(chair: Chair, x: number, y: number, z: number): Vector {
  return toWorld(createTransform([chair.x, 0, chair.z], 0, 0, chair.yaw), x, y, z);
}

export function getChairCorners(chair: Chair, height: number): Vector[] {
  return [0, CHAIR_SEAT_DEPTH].flatMap((x) =>
    [-CHAIR_HALF_WIDTH, CHAIR_HALF_WIDTH].map((z) => getChairPoint(chair, x, height, z)),
  );
}

export function drawChair(painter: Painter, chair: Chair): void {
  const edges = [-CHAIR_HALF_WIDTH, CHAIR_HALF_WIDTH];
  const postColor = shadeColor(WOOD_COLOR, 0.2);
  const drawPost = (x: number, z: number, height: number) =>
    painter.strokeLine(
      [getChairPoint(chair, x, 1, z), getChairPoint(chair, x, height - 2, z)],
      postColor,
      3.2,
    );

  painter.fillShapes([createRoundedPolygon(getChairCorners(chair, 0), 1.5)], shadeColor(FLOOR_COLOR, 0.07));
  for (const z of edges) {
    drawPost(0, z, CHAIR_BACK_HEIGHT);
    drawPost(CHAIR_SEAT_DEPTH - 1, z, CHAIR_SEAT_HEIGHT - 1);
  }
  painter.fillShapes([createRoundedPolygon(getChairCorners(chair, CHAIR_SEAT_HEIGHT - 3.4), 1.7)], postColor);
  painter.fillShapes(
    [createRoundedPolygon(getChairCorners(chair, CHAIR_SEAT_HEIGHT - 1.7), 1.7)],
    WOOD_COLOR,
  );
  for (const top of [CHAIR_BACK_HEIGHT - 1.6, CHAIR_BACK_HEIGHT - 17, CHAIR_BACK_HEIGHT - 32]) {
    const slat = edges.flatMap((z) => [getChairPoint(chair, 0, top, z), getChairPoint(chair, 0, top - 4, z)]);
    painter.fillShapes([createRoundedPolygon(slat, 1.6)], WOOD_COLOR);
  }
}

/** Draws a wall whose face is at `wallX` and whose thickness extends away from the origin. */
export function drawWall(painter: Painter, wallX: number): void {
  const getCorners = (x: number) =>
    [0, WALL_HEIGHT].flatMap((y) => [-WALL_HALF_WIDTH, WALL_HALF_WIDTH].map((z): Vector => [x, y, z]));
  const rearCorners = getCorners(wallX + Math.sign(wallX) * WALL_THICKNESS);
  painter.fillShapes(
    [createRoundedPolygon([...getCorners(wallX), ...rearCorners], 0.2)],
    shadeColor(WALL_COLOR, 0.12),
  );
  painter.fillShapes([createRoundedPolygon(getCorners(wallX), 0.2)], WALL_COLOR);
}
