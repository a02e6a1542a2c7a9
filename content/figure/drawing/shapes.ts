import type { Camera } from './camera';
import { getClampedItem } from '../geometry/arrays';
import { getConvexHull, type Point } from '../geometry/convexHull';
import { getMeshOutlines } from '../geometry/meshOutline';
import { cos, divideRange, sin } from '../geometry/scalar';
import { getRingPoint, type Ring, type Surface } from '../geometry/surface';
import type { Vector } from '../geometry/vector';

/** A 3D shape, as a function that projects it to polygons. `margin` inflates it, for outlines. */
export type Shape = (camera: Camera, margin: number) => Point[][];
export type Sphere = readonly [centre: Vector, radius: number];

const RING_ANGLES = divideRange(0, 345, 23);
const UNIT_CIRCLE = RING_ANGLES.map((angle): Point => [cos(angle), sin(angle)]);
const COARSE_UNIT_CIRCLE = UNIT_CIRCLE.filter((_, index) => index % 2 === 0);
/** Up to this radius in pixels, the coarse circle is within a quarter of a pixel of a true one. */
const MAX_COARSE_RADIUS = 7;

/** The convex hull of spheres: one makes a ball and two make a capsule. */
export function createHull(...spheres: Sphere[]): Shape {
  return (camera, margin) => {
    const points: Point[] = [];
    for (const [centre, radius] of spheres) {
      const [centreX, centreY] = camera.projectPoint(centre);
      const pixelRadius = (radius + margin) * camera.pixelsPerCentimetre;
      for (const unitPoint of pixelRadius > MAX_COARSE_RADIUS ? UNIT_CIRCLE : COARSE_UNIT_CIRCLE) {
        points.push([centreX + unitPoint[0] * pixelRadius, centreY + unitPoint[1] * pixelRadius]);
      }
    }
    return [getConvexHull(points)];
  };
}

/** Returns the points of `ring` at `RING_ANGLES`. The projection is linear, so three points define the rest. */
function projectRing(camera: Camera, ring: Ring, margin: number): Point[] {
  const [frontX, frontY] = camera.projectPoint(getRingPoint(ring, 0, margin));
  const [sideX, sideY] = camera.projectPoint(getRingPoint(ring, 90, margin));
  const [backX, backY] = camera.projectPoint(getRingPoint(ring, 180, margin));
  const centreX = (frontX + backX) / 2;
  const centreY = (frontY + backY) / 2;
  return UNIT_CIRCLE.map((unitPoint) => [
    centreX + unitPoint[0] * (frontX - centreX) + unitPoint[1] * (sideX - centreX),
    centreY + unitPoint[0] * (frontY - centreY) + unitPoint[1] * (sideY - centreY),
  ]);
}

/** The silhouette of `surface` between the distances `start` and `end`. */
export function createSolid(surface: Surface, start: number, end: number, stepLength = 5): Shape {
  return (camera, margin) => {
    const distances = divideRange(start, end, Math.ceil((end - start) / stepLength));
    const rings = distances.map((distance) => projectRing(camera, surface(distance), margin));
    const caps = [0, rings.length - 1].map((index) => getConvexHull(getClampedItem(rings, index)));
    const closedRings = rings.map((ring) => ring.concat(ring.slice(0, 1)));
    return [...caps, ...getMeshOutlines(closedRings)];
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

const DECAL_THICKNESS = 0.25;

/** The camera-facing part of a surface region. Clothes and hair are decals, so they fit at any angle. */
export function createDecal(surface: Surface, region: DecalRegion): Shape {
  const { getSpan, startAngle = -180, endAngle = 180, columnCount = 24, rowCount = 8 } = region;
  return (camera, margin) => {
    const columns = divideRange(startAngle, endAngle, columnCount).map((angle) =>
      divideRange(...getSpan(angle), rowCount).map((distance) =>
        camera.projectPoint(getRingPoint(surface(distance), angle, margin + DECAL_THICKNESS)),
      ),
    );
    return getMeshOutlines(columns);
  };
}
