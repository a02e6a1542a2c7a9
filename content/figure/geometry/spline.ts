import { getClampedItem } from './arrays';
import { clamp } from './scalar';

export type Knot = readonly [position: number, value: number];
export type Spline = (position: number) => number;

/** Returns the index of the knot that starts the segment containing `position`. */
export function findSegmentIndex(knots: readonly Knot[], position: number): number {
  let index = 0;
  while (index < knots.length - 2 && position > getClampedItem(knots, index + 1)[0]) index++;
  return index;
}

/** Cubic Hermite spline through `knots`, constant outside their range. */
export function createSpline(knots: readonly Knot[]): Spline {
  return (position) => {
    const index = findSegmentIndex(knots, position);
    const previous = getClampedItem(knots, index - 1);
    const start = getClampedItem(knots, index);
    const end = getClampedItem(knots, index + 1);
    const next = getClampedItem(knots, index + 2);
    const span = end[0] - start[0];
    const t = clamp((position - start[0]) / span);
    const startTangent = ((end[1] - previous[1]) / (end[0] - previous[0])) * span;
    const endTangent = ((next[1] - start[1]) / (next[0] - start[0])) * span;
    return (
      (2 * t ** 3 - 3 * t ** 2 + 1) * start[1] +
      (t ** 3 - 2 * t ** 2 + t) * startTangent +
      (3 * t ** 2 - 2 * t ** 3) * end[1] +
      (t ** 3 - t ** 2) * endTangent
    );
  };
}
