// All angles in content/figure are in degrees, and all lengths are in centimetres.

const RADIANS_PER_DEGREE = Math.PI / 180;

export const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
export const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);
export const atan2 = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEGREE;

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns `stepCount + 1` evenly spaced values, including `start` and `end`. */
export function divideRange(start: number, end: number, stepCount: number): number[] {
  const values: number[] = [];
  for (let index = 0; index <= stepCount; index++) values.push(lerp(start, end, index / stepCount));
  return values;
}
