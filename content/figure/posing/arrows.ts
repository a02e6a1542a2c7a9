import type { Arrow } from '../animation';
import { cos, divideRange, lerp, sin } from '../geometry/scalar';
import { toWorld } from '../geometry/transform';
import { add, type Vector } from '../geometry/vector';
import type { Skeleton } from '../skeleton/solveSkeleton';

const SEGMENT_COUNT = 24;
const BREATH_FAN_ANGLES = [-10, 18];

/** An arc in her side view. An angle of 0 is in front of `centre` and 90 is above it. */
export function createArcArrow(centre: Vector, radius: number, startAngle: number, endAngle: number): Arrow {
  return divideRange(startAngle, endAngle, SEGMENT_COUNT).map((angle) =>
    add(centre, [radius * cos(angle), radius * sin(angle), 0]),
  );
}

/** Air that leaves her face in the first half of the loop and enters it in the second, as in `createHold`. */
export function getBreathArrows({ head }: Skeleton, time: number): Arrow[] {
  const isExhaling = time < 0.5;
  const nearDistance = lerp(13, 24, sin(180 * time));
  return BREATH_FAN_ANGLES.map((angle) => {
    const outward = [nearDistance, nearDistance + 20].map((distance) =>
      toWorld(head, 10 + distance * cos(angle), -4 + distance * sin(angle), 0),
    );
    return isExhaling ? outward : outward.reverse();
  });
}
