import type { Camera } from './camera';
import { getClampedItem } from '../geometry/arrays';
import { getConvexHull, type Point } from '../geometry/convexHull';
import { cos, divideRange, sin } from '../geometry/scalar';
import { getRingPoint, type Surface } from '../geometry/surface';
import type { Vector } from '../geometry/vector';

/** A 3D shape, as a function that projects it to polygons. `margin` inflates it, for outlines. */
export type Shape = (camera: Camera, margin: number) => Point[][];
export type Sphere = readonly [centre: Vector, radius: number];

const RING_ANGLES = divideRange(0, 345, 23);
const UNIT_CIRCLE = RING_ANGLES.map((angle): Point => [cos(angle), sin(angle)]);

/** The convex hull of spheres: one makes a ball and two make a capsule. */
export function createHull(...spheres: Sphere[]): Shape {
  return (camera, margin) => {
    const points = spheres.flatMap(([centre, radius]) => {
      const [centreX, centreY] = camera.projectPoint(centre);
      const pixelRadius = (radius + margin) * camera.pixelsPerCentimetre;
      return UNIT_CIRCLE.map(([x, y]): Point => [centreX + x * pixelRadius, centreY + y * pixelRadius]);
    });
    return [getConvexHull(points)];
  };
}

/** The silhouette of `surface` between the distances `start` and `end`. */
export function createSolid(surface: Surface, start: number, end: number, stepLength = 3): Shape {
  return (camera, margin) => {
    const rings = divideRange(start, end, Math.ceil((end - start) / stepLength))
      .map(surface)
      .map((ring) => RING_ANGLES.map((angle) => camera.projectPoint(getRingPoint(ring, angle, margin))));
    return rings.slice(1).map((ring, index) => getConvexHull(ring.concat(getClampedItem(rings, index))));
  };
}

export interface DecalRegion {
  /** The distances along the surface that the decal covers at `angle`. */
  getSpan: (angle: number) => readonly [start: number, end: number];
  startAngle?: number;
  endAngle?: number;
  columnCount?: number;
  rowCount?: number;
}

function isFrontFacing(column: Point[], nextColumn: Point[], row: number): boolean {
  const [a, b, c, d] = [column[row], nextColumn[row], nextColumn[row + 1], column[row + 1]];
  if (!a || !b || !c || !d) return false;
  return (c[0] - a[0]) * (d[1] - b[1]) - (c[1] - a[1]) * (d[0] - b[0]) > 0;
}

/** Merges each run of front-facing quads between two columns into one polygon. */
function getVisibleStrips(column: Point[], nextColumn: Point[]): Point[][] {
  const strips: Point[][] = [];
  let startRow: number | undefined;
  for (let row = 0; row < column.length; row++) {
    if (isFrontFacing(column, nextColumn, row)) {
      startRow ??= row;
    } else if (startRow !== undefined) {
      strips.push([...nextColumn.slice(startRow, row + 1), ...column.slice(startRow, row + 1).reverse()]);
      startRow = undefined;
    }
  }
  return strips;
}

const DECAL_THICKNESS = 0.25;

/** The camera-facing part of a surface region. Clothes and hair are decals, so they fit at any angle. */
export function createDecal(surface: Surface, region: DecalRegion): Shape {
  const { getSpan, startAngle = -180, endAngle = 180, columnCount = 36, rowCount = 8 } = region;
  return (camera, margin) => {
    const columns = divideRange(startAngle, endAngle, columnCount).map((angle) =>
      divideRange(...getSpan(angle), rowCount).map((distance) =>
        camera.projectPoint(getRingPoint(surface(distance), angle, margin + DECAL_THICKNESS)),
      ),
    );
    return columns
      .slice(1)
      .flatMap((column, index) => getVisibleStrips(getClampedItem(columns, index), column));
  };
}
