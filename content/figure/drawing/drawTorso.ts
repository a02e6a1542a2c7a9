import type { Appearance } from '../appearance';
import { shadeColor } from './colors';
import type { Painter } from './painter';
import { createDecal, createSolid } from './shapes';
import { NECKLINE, TORSO_PROFILE } from './shapeTables';
import { clamp, cos, lerp } from '../geometry/scalar';
import { createSpline } from '../geometry/spline';
import { createSurface, type Surface } from '../geometry/surface';
import { translateTransform, type Transform } from '../geometry/transform';
import type { Skeleton } from '../skeleton/solveSkeleton';

const BUMP_DEPTH = 13;
const HIGHLIGHT_COLOR = 'rgba(255,255,255,0.11)';
const WAISTLINE = 17;
const TOP_HEMS = { crop: 25.5, tank: 12.5 };

/** A parabola that is 1 at `centre` and 0 beyond `radius`. */
function getBulge(distance: number, centre: number, radius: number): number {
  return Math.max(0, 1 - ((distance - centre) / radius) ** 2);
}

export function createTorsoSurface(skeleton: Skeleton, { build, isPregnant }: Appearance): Surface {
  const getGirth = createSpline([
    [0, build.hips],
    [17, build.waist],
    [34, build.chest],
    [50, lerp(1, build.chest, 0.3)],
  ]);
  // The top of the torso follows the shoulder joints.
  function getTransform(distance: number): Transform {
    const weight = getBulge(distance, 46, 15);
    return translateTransform(
      skeleton.getSpineTransform(distance),
      0.45 * weight * skeleton.shoulderForward,
      0.85 * weight * skeleton.shoulderLift,
      0,
    );
  }
  return createSurface(getTransform, (distance) => {
    const { front, back, halfWidth } = TORSO_PROFILE(distance);
    const girth = getGirth(distance);
    const bump = isPregnant ? (BUMP_DEPTH / girth) * getBulge(distance, 14, 16) ** 0.9 : 0;
    const inhalation = 1.3 * skeleton.breath * getBulge(distance, 28, 20);
    return {
      front: front * girth + bump + inhalation,
      back: back * lerp(1, girth, 0.6),
      halfWidth: halfWidth * lerp(1, girth, 0.85) + 0.25 * bump + 0.5 * inhalation,
    };
  });
}

export function drawTorso(painter: Painter, torso: Surface, appearance: Appearance): void {
  painter.fillShapes([createSolid(torso, -9.5, 6, 1.5)], appearance.leggingsColor, 0.2);
  drawUpperTorso(painter, torso, appearance, -9.5);
}

/** Draws the torso above the spine distance `startDistance`, which must be below the waistband. */
export function drawUpperTorso(
  painter: Painter,
  torso: Surface,
  appearance: Appearance,
  startDistance: number,
): void {
  const { skinColor, leggingsColor, topColor, topStyle, isPregnant } = appearance;
  const hem = TOP_HEMS[isPregnant ? 'tank' : topStyle];
  const createBand = (start: number, end: number) =>
    createDecal(torso, { getSpan: () => [start, end], rowCount: 2 });

  painter.fillShapes([createSolid(torso, 12, 63, 2)], skinColor);

  painter.fillShapes(
    [createDecal(torso, { getSpan: () => [startDistance, Math.min(WAISTLINE, hem + 1)], rowCount: 10 })],
    leggingsColor,
  );
  if (hem > WAISTLINE) painter.fillShapes([createBand(13.5, WAISTLINE)], shadeColor(leggingsColor, 0.3));
  painter.fillShapes(
    [
      createDecal(torso, {
        getSpan: (angle) => [hem, NECKLINE(Math.abs(angle))],
        columnCount: 48,
        rowCount: 14,
      }),
    ],
    topColor,
    0.1,
  );
  if (!isPregnant) painter.fillShapes([createBand(hem, hem + 2.2)], shadeColor(topColor, 0.18), 0.1);
}

/** Draws the part of a maternity top that covers the bump, shaded so that it reads from the front. */
export function drawBump(painter: Painter, torso: Surface, { topColor }: Appearance): void {
  const getHem = (angle: number) => lerp(11.5, 1.5, clamp(cos(angle * 0.85)));
  painter.fillShapes(
    [createDecal(torso, { getSpan: (angle) => [getHem(angle), 24], rowCount: 14 })],
    topColor,
    0.15,
  );
  const underside = createDecal(torso, {
    getSpan: (angle) => [getHem(angle), getHem(angle) + 1.8 + 2 * clamp(cos(angle))],
    rowCount: 3,
  });
  const empireSeam = createDecal(torso, { getSpan: () => [28, 29.6], rowCount: 1 });
  painter.fillShapes([underside, empireSeam], shadeColor(topColor, 0.18), 0.15);
  const getHighlightRadius = (angle: number) => 5.5 * Math.sqrt(getBulge(angle, 0, 34));
  const highlight = createDecal(torso, {
    getSpan: (angle) => [16 - getHighlightRadius(angle), 16 + getHighlightRadius(angle)],
    startAngle: -34,
    endAngle: 34,
    columnCount: 24,
  });
  painter.fillShapes([highlight], HIGHLIGHT_COLOR);
}
