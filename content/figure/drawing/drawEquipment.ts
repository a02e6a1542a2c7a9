import type { Build } from '../appearance';
import { MATERIAL_COLORS, shadeColor } from './colors';
import { createThighSurface } from './drawLeg';
import type { Painter } from './painter';
import { createDecal, createHull, createSolid } from './shapes';
import { clamp } from '../geometry/scalar';
import { createBoneSurface, getRingPoint } from '../geometry/surface';
import {
  addScaled,
  dot,
  getDirection,
  getDistance,
  lerpVector,
  normalize,
  scale,
  type Vector,
} from '../geometry/vector';
import { getGripCentre } from '../skeleton/grip';
import type { Arm } from '../skeleton/solveArm';
import type { Skeleton } from '../skeleton/solveSkeleton';

const WEIGHT_COLOR = MATERIAL_COLORS.iron;
const WEIGHT_FACE_COLOR = MATERIAL_COLORS.steel;
const HANDLE_COLOR = '#aeb3bf';
const BAND_COLOR = MATERIAL_COLORS.band;

/** Draws the end of a dumbbell that lies along `axis` from `centre`. */
function drawDumbbellEnd(
  painter: Painter,
  centre: Vector,
  axis: Vector,
  normal: Vector,
  radius: number,
): void {
  const getSection = () => ({ front: radius, back: radius, halfWidth: radius });
  const cylinder = createBoneSurface(centre, addScaled(centre, axis, 1), normal, getSection);
  painter.strokeLine([addScaled(centre, axis, 4.4), addScaled(centre, axis, 7)], HANDLE_COLOR, 2.4);
  painter.fillOutlinedShapes([createSolid(cylinder, 6.5, 12, 6)], WEIGHT_COLOR, HANDLE_COLOR);
  if (dot(axis, painter.camera.direction) > 0) {
    painter.fillShapes([createSolid(cylinder, 11.9, 12)], WEIGHT_FACE_COLOR, -1.2);
  }
}

/** The far end is drawn before the hand and the near end after it. */
export function drawHandDumbbell(painter: Painter, arm: Arm, end: 'near' | 'far'): void {
  const isThumbNear = dot(arm.hand.right, painter.camera.direction) > 0;
  const axis = scale(arm.hand.right, isThumbNear === (end === 'near') ? 1 : -1);
  drawDumbbellEnd(painter, getGripCentre(arm), axis, arm.hand.forward, 4.5);
}

export function drawGobletDumbbell(painter: Painter, { arms: [rightArm, leftArm] }: Skeleton): void {
  const up = normalize(lerpVector(rightArm.hand.forward, leftArm.hand.forward, 0.5));
  const [x, y, z] = lerpVector(getGripCentre(rightArm), getGripCentre(leftArm), 0.5);
  const centre: Vector = [x + 1.5, y - 2, z];
  painter.strokeLine([addScaled(centre, up, -6), addScaled(centre, up, 6)], HANDLE_COLOR, 2.8);
  for (const sign of [-1, 1]) drawDumbbellEnd(painter, centre, scale(up, sign), [0, 0, 1], 6);
}

export function drawKettlebell(painter: Painter, { arms: [rightArm, leftArm] }: Skeleton): void {
  const grip = lerpVector(getGripCentre(rightArm), getGripCentre(leftArm), 0.5);
  const outward = normalize(lerpVector(rightArm.hand.forward, leftArm.hand.forward, 0.5));
  const across = getDirection(leftArm.end, rightArm.end);
  const getPosition = (distance: number, offset: number) =>
    addScaled(addScaled(grip, outward, distance), across, offset);
  painter.strokeLine(
    [getPosition(12, -6), getPosition(1, -8), getPosition(1, 8), getPosition(12, 6)],
    WEIGHT_COLOR,
    2.8,
  );
  painter.fillOutlinedShapes([createHull([getPosition(17, 0), 9])], WEIGHT_COLOR, HANDLE_COLOR);
  painter.fillShapes([createHull([getPosition(17, 0), 4.2])], WEIGHT_FACE_COLOR);
}

export function drawLongBand(painter: Painter, { arms }: Skeleton): void {
  const stretchedLength = getDistance(arms[0].end, arms[1].end);
  painter.strokeLine(arms.map(getGripCentre), BAND_COLOR, clamp(24 / Math.sqrt(stretchedLength), 2, 4));
}

export function drawLoopBand(painter: Painter, { legs }: Skeleton, build: Build): void {
  const thighs = legs.map((leg) => createThighSurface(leg, build));
  painter.strokeLine(
    thighs.map((thigh) => getRingPoint(thigh(33), 0, -2.5)),
    shadeColor(BAND_COLOR, 0.15),
    3.8,
  );
  painter.fillShapes(
    thighs.map((thigh) => createDecal(thigh, { getSpan: () => [29.5, 36], rowCount: 1 })),
    BAND_COLOR,
    0.2,
  );
}
