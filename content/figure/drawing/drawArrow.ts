import type { Arrow } from '../animation';
import { BACKGROUND_COLOR } from './colors';
import type { Painter } from './painter';
import { getClampedItem } from '../geometry/arrays';
import { addScaled, getDirection, orthonormalize, rotateVector } from '../geometry/vector';

const ARROW_COLOR = '#7a2748';
const LINE_WIDTH = 1.5;
const HALO_WIDTH = 2.7;
const BARB_LENGTH = 4;
const BARB_ANGLE = 36;

/** A halo in the background colour keeps the arrow legible over the figure. */
export function drawArrow(painter: Painter, arrow: Arrow): void {
  const { direction } = painter.camera;
  const tip = getClampedItem(arrow, arrow.length - 1);
  const backward = orthonormalize(getDirection(tip, getClampedItem(arrow, arrow.length - 3)), direction);
  const getBarbEnd = (angle: number) => addScaled(tip, rotateVector(backward, direction, angle), BARB_LENGTH);
  const lines = [arrow, [getBarbEnd(-BARB_ANGLE), tip, getBarbEnd(BARB_ANGLE)]];
  for (const line of lines) painter.strokeLine(line, BACKGROUND_COLOR, HALO_WIDTH);
  for (const line of lines) painter.strokeLine(line, ARROW_COLOR, LINE_WIDTH);
}
