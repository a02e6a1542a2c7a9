import { getClampedItem } from './arrays';
import { clamp } from './scalar';

export type Knot = readonly [position: number, value: number];
export type Spline = (position: number) => number;

/** Returns the index of the knot that starts the segment containing `position`. */
export function findSegmentIndex(knots: readonly Knot[], position: number): number {
  const endIndex = knots.findIndex((knot, index) => index > 0 && position <= knot[0]);
  return (endIndex < 0 ? knots.length - 1 : endIndex) - 1;
}

/** Returns the cubic Hermite curve from the knot at `index` to the next. */
function createSegment(knots: readonly Knot[], index: number): Spline {
  const previous = getClampedItem(knots, index - 1);
  const start = getClampedItem(knots, index);
  const end = getClampedItem(knots, index + 1);
  const next = getClampedItem(knots, index + 2);
  const span = end[0] - start[0];
  const startTangent = ((end[1] - previous[1]) / (end[0] - previous[0])) * span;
  const endTangent = ((next[1] - start[1]) / (next[0] - start[0])) * span;
  return (position) => {
    const t = clamp((position - start[0]) / span);
    const square = t * t;
    const cube = square * t;
    return (
      (2 * cube - 3 * square + 1) * start[1] +
      (cube - 2 * square + t) * startTangent +
      (3 * square - 2 * cube) * end[1] +
      (cube - square) * endTangent
    );
  };
}

/** Cubic Hermite spline through `knots`, constant outside their range. */
export function createSpline(knots: readonly Knot[]): Spline {
  const segments = knots.slice(1).map((_, index) => createSegment(knots, index));
  return (position) => getClampedItem(segments, findSegmentIndex(knots, position))(position);
}
