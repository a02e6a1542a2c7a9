import type { Appearance } from '../appearance';
import type { Painter } from './painter';
import { createHull, type Shape } from './shapes';
import { clamp, cos, divideRange, lerp, sin } from '../geometry/scalar';
import { createSpline, type Spline } from '../geometry/spline';
import { toWorld, toWorldDirection, translateTransform, type Transform } from '../geometry/transform';
import { add, addScaled, dot, normalize, type Vector } from '../geometry/vector';

const SEGMENT_COUNT = 15;
const SEGMENT_LENGTH = 2;
/** Turns hair that lies on the floor away from a side camera, which keeps it inside the frame. */
const FLOOR_SPREAD = 0.8;
const GRAVITY: Vector = [0, -0.46, 0];
// prettier-ignore
const PONYTAIL_RADIUS = createSpline([[0, 1.9], [2, 3.2], [5, 4.1], [9, 3.1], [12, 1.7], [15, 0.3]]);
const BRAID_RADIUS: Spline = (index) => lerp(2.9, 1.3, index / SEGMENT_COUNT) * (index % 2 === 0 ? 1 : 0.62);

const liftAboveFloor = ([x, y, z]: Vector, radius: number): Vector => [x, Math.max(y, radius), z];

/** Hair that leaves `root` along its `forward` axis, falls, trails by `lag` and rests on the floor. */
function createStrand(root: Transform, getRadius: Spline, lag: Vector): Shape[] {
  const segments: Shape[] = [];
  let position = liftAboveFloor(root.origin, getRadius(0));
  let direction = normalize(root.forward);
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    direction = normalize(addScaled(add(direction, GRAVITY), lag, 0.011));
    const next = liftAboveFloor(addScaled(position, direction, SEGMENT_LENGTH), getRadius(index + 1));
    if (next[1] < 4.3) direction = normalize([direction[0] + root.up[0], 0, direction[2] - FLOOR_SPREAD]);
    segments.push(createHull([position, getRadius(index)], [next, getRadius(index + 1)]));
    position = next;
  }
  return segments;
}

/** A ball covered in smaller balls, so that its silhouette is scalloped from every angle. */
function createCurls(centre: Transform, radius: number, curlRadius: number): Shape[] {
  const curls = divideRange(-60, 90, 5).flatMap((latitude) =>
    divideRange(0, 324, 9).map((longitude) => {
      const ringRadius = radius * cos(latitude);
      const position = toWorld(
        centre,
        ringRadius * cos(longitude),
        radius * sin(latitude),
        ringRadius * sin(longitude),
      );
      return createHull([liftAboveFloor(position, curlRadius), curlRadius]);
    }),
  );
  return [createHull([liftAboveFloor(centre.origin, radius), radius]), ...curls];
}

/** Draws the hair that stands off the scalp. `lag` is the offset from the head to its recent position. */
export function drawHairstyle(painter: Painter, head: Transform, lag: Vector, appearance: Appearance): void {
  const { hairColor, topColor } = appearance;
  // A strand is swept to one side as she faces the camera, so that the head does not hide it.
  const sweep = clamp(dot(head.forward, painter.camera.direction)) ** 2;
  const createRoot = (x: number, y: number, rise: number): Transform => ({
    ...translateTransform(head, x, y, 1.5 * sweep),

    forward: toWorldDirection(head, -1, rise, 0.7 * sweep),
  });
  const drawTie = (x: number, y: number, radius: number) =>
    painter.fillShapes([createHull([toWorld(head, x, y, 0), radius])], topColor);

  switch (appearance.hairstyle) {
    case 'ponytail':
      painter.fillShapes(createStrand(createRoot(-8.6, 6.6, 0.75), PONYTAIL_RADIUS, lag), hairColor);
      drawTie(-9.2, 7.1, 2.1);
      break;
    case 'braid':
      painter.fillShapes(createStrand(createRoot(-8.6, 6, 0.6), BRAID_RADIUS, lag), hairColor);
      break;
    case 'bun':
      painter.fillShapes([createHull([liftAboveFloor(toWorld(head, -7.4, 13, 0), 4.9), 4.9])], hairColor);
      drawTie(-5.2, 9.8, 3.5);
      break;
    case 'puff':
      painter.fillShapes(createCurls(translateTransform(head, -6.4, 13.4, 0), 5.2, 2.2), hairColor);
      drawTie(-4.2, 8.8, 4.6);
      break;
    case 'curls':
      painter.fillShapes(createCurls(translateTransform(head, -2.4, 3.8, 0), 9.6, 3.4), hairColor);
      break;
  }
}
