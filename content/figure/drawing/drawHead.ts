import type { Appearance } from '../appearance';
import { shadeColor } from './colors';
import { OUTLINE_WIDTH, type Painter } from './painter';
import { createDecal, createHull, createSolid } from './shapes';
import { HAIRLINE, HEAD_PROFILE } from './shapeTables';
import { cos, divideRange, lerp, sin } from '../geometry/scalar';
import { createSurface, getRingPoint, type Surface } from '../geometry/surface';
import { toWorld, toWorldDirection, translateTransform, type Transform } from '../geometry/transform';
import { dot } from '../geometry/vector';
import { SIDES } from '../skeleton/pose';

const EYE_COLOR = '#21131a';
const CHIN_HEIGHT = -11.6;
const CROWN_HEIGHT = 11.3;

/** Returns 1 where the head faces the camera at `angle` from the nose, and -1 where it faces away. */
function getVisibility(painter: Painter, head: Transform, angle: number): number {
  return dot(toWorldDirection(head, cos(angle), 0, sin(angle)), painter.camera.direction);
}

function drawFeatures(painter: Painter, head: Transform, face: Surface, appearance: Appearance): void {
  const getArc = (height: number, startAngle: number, endAngle: number, rise: number) =>
    divideRange(0, 1, 8).flatMap((fraction) => {
      const angle = lerp(startAngle, endAngle, fraction);
      const ring = face(height + rise * (1 - (2 * fraction - 1) ** 2));
      return getVisibility(painter, head, angle) > 0.02 ? [getRingPoint(ring, angle)] : [];
    });

  const frontVisibility = getVisibility(painter, head, 0);
  if (frontVisibility > 0.6) {
    const nostrils = [
      toWorld(head, 10, -3.6, -0.9),
      toWorld(head, 10.5, -4, 0),
      toWorld(head, 10, -3.6, 0.9),
    ];
    painter.strokeLine(nostrils, shadeColor(appearance.skinColor, 0.3), 0.4);
  }
  // The eyes move outward in profile, so that one stays visible.
  const eyeAngle = 27 + 10 * (1 - Math.abs(frontVisibility));
  for (const side of SIDES) {
    const angle = side * eyeAngle;
    if (getVisibility(painter, head, angle) <= 0.15) continue;
    const eye = createHull([getRingPoint(face(-0.1), angle), 0.7], [getRingPoint(face(-0.7), angle), 0.7]);
    painter.fillShapes([eye], EYE_COLOR);
    painter.strokeLine(getArc(0.2, angle, angle + side * 10, 0.1), EYE_COLOR, 0.38);
    painter.strokeLine(getArc(1.9, angle - side * 11, angle + side * 13, 0.5), appearance.hairColor, 0.45);
  }
  painter.strokeLine(getArc(-6.1, -20, 20, -0.9), appearance.lipColor, 0.8);
}

export function drawHead(painter: Painter, head: Transform, appearance: Appearance): void {
  const { skinColor, hairColor } = appearance;
  const face = createSurface((height) => translateTransform(head, 0, height, 0), HEAD_PROFILE);
  const scalp = createSurface(
    (height) => translateTransform(head, 0, height + Math.max(0, height) * 0.11, 0),
    HEAD_PROFILE,
  );
  const nose = createHull([toWorld(head, 8.4, 0, 0), 0.8], [toWorld(head, 10.1, -3.3, 0), 1.15]);

  painter.fillShapes([createSolid(scalp, 2, CROWN_HEIGHT, 0.8)], hairColor, 1);
  painter.fillShapes([createSolid(face, CHIN_HEIGHT, -6, 1)], shadeColor(skinColor, 0.18), OUTLINE_WIDTH);
  painter.fillShapes([createSolid(face, CHIN_HEIGHT, 9, 1), nose], skinColor);
  drawFeatures(painter, head, face, appearance);

  const hair = createDecal(scalp, {
    getSpan: (angle) => [HAIRLINE(angle), CROWN_HEIGHT],
    columnCount: 48,
    rowCount: 11,
  });
  painter.fillShapes([hair], hairColor, 0.85);
  painter.fillShapes([createHull([toWorld(head, 0, 10.2, 0), 2.6])], hairColor);
  for (const side of SIDES) {
    if (getVisibility(painter, head, side * 90) <= -0.2) continue;
    const ear = createHull(
      [toWorld(head, -0.4, -1.2, side * 8), 1.4],
      [toWorld(head, 0.2, -2.9, side * 7.7), 1.05],
    );
    painter.fillShapes([ear], shadeColor(skinColor, 0.06));
  }
}
