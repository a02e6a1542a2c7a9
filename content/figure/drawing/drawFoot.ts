import { shadeColor } from './colors';
import type { Painter } from './painter';
import { createHull, type Shape, type Sphere } from './shapes';
import { toWorld, type Transform } from '../geometry/transform';
import { dot } from '../geometry/vector';
import type { Leg } from '../skeleton/solveLeg';

const SHOE_COLOR = '#ffffff';

/** Two spheres that rest on the sole, side by side, at `x` along the foot. */
function createSection(transform: Transform, x: number, halfWidth: number, radius: number): Sphere[] {
  return [1, -1].map((sign) => [toWorld(transform, x, radius, sign * (halfWidth - radius)), radius]);
}

export function drawBareFoot(
  painter: Painter,
  leg: Leg,
  shin: Shape,
  skinColor: string,
  shade: number,
): void {
  const ball = createSection(leg.foot, 0, 3.9, 1.7);
  const instep = createHull([toWorld(leg.foot, -13, 2.8, 0), 2.8], [leg.end, 2.8], ...ball);
  const toes = createHull(...ball, ...createSection(leg.toes, 5, 2.8, 1));
  painter.fillOutlinedShapes(
    [shin, instep, toes],
    shadeColor(skinColor, shade),
    shadeColor(skinColor, shade + 0.16),
  );
}

export function drawShoe(painter: Painter, { foot, toes }: Leg, soleColor: string, shade: number): void {
  const ball = createSection(foot, 0, 4.5, 2.3);
  const upper = [
    createHull(
      ...createSection(foot, -14.4, 3.3, 2.2),
      [toWorld(foot, -12.8, 5.4, 0), 3],
      [toWorld(foot, -8, 5.6, 0), 3.2],
      ...ball,
    ),
    createHull(...ball, ...createSection(toes, 5.4, 3, 1.7)),
  ];
  painter.fillOutlinedShapes(
    upper,
    shadeColor(SHOE_COLOR, shade * 0.7),
    shadeColor(SHOE_COLOR, shade + 0.34),
  );

  // Seen from the toes, the upper hides the rear of the sole; the visible length shrinks continuously.
  const { direction } = painter.camera;
  const hiddenFraction = dot(foot.up, direction) > 0 ? Math.max(0, dot(foot.forward, direction)) ** 6 : 0;
  const soleBall = createSection(toes, 3 * hiddenFraction, 4.4, 0.6);
  const soleHeel = createSection(foot, -15.8 * (1 - hiddenFraction), 2.8, 0.6);
  const isVisible = ([centre]: Sphere) =>
    dot(foot.up, direction) < 0.2 ||
    (dot(centre, foot.right) - dot(foot.origin, foot.right)) * dot(foot.right, direction) >= 0;
  const sole = [
    createHull(...[...soleHeel, ...soleBall].filter(isVisible)),
    createHull(...soleBall.filter(isVisible), ...createSection(toes, 6.4, 2.8, 0.6)),
  ];
  painter.fillShapes(sole, shadeColor(soleColor, shade), 0.15);
}
