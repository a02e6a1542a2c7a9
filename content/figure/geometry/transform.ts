import { FORWARD, lerpVector, RIGHT, rotateVector, UP, type Vector } from './vector';

/** A local coordinate system. */
export interface Transform {
  origin: Vector;
  forward: Vector;
  up: Vector;
  right: Vector;
}

export function rotateTransform(transform: Transform, unitAxis: Vector, degrees: number): Transform {
  if (degrees === 0) return transform;
  return {
    origin: transform.origin,
    forward: rotateVector(transform.forward, unitAxis, degrees),
    up: rotateVector(transform.up, unitAxis, degrees),
    right: rotateVector(transform.right, unitAxis, degrees),
  };
}

/** Applies `yaw` (to the left), then `roll` (to the right), then `pitch` (forward), about the world axes. */
export function createTransform(origin: Vector, pitch = 0, roll = 0, yaw = 0): Transform {
  const yawed = rotateTransform({ origin, forward: FORWARD, up: UP, right: RIGHT }, UP, yaw);
  return rotateTransform(rotateTransform(yawed, FORWARD, roll), RIGHT, -pitch);
}

export function toWorld({ origin, forward, up, right }: Transform, x: number, y: number, z: number): Vector {
  return [
    origin[0] + forward[0] * x + up[0] * y + right[0] * z,
    origin[1] + forward[1] * x + up[1] * y + right[1] * z,
    origin[2] + forward[2] * x + up[2] * y + right[2] * z,
  ];
}

export function toWorldDirection(transform: Transform, x: number, y: number, z: number): Vector {
  return toWorld({ ...transform, origin: [0, 0, 0] }, x, y, z);
}

export function translateTransform(transform: Transform, x: number, y: number, z: number): Transform {
  return { ...transform, origin: toWorld(transform, x, y, z) };
}

/** Accurate only for similar orientations, because the axes are not renormalized. */
export function lerpTransform(start: Transform, end: Transform, fraction: number): Transform {
  return {
    origin: lerpVector(start.origin, end.origin, fraction),
    forward: lerpVector(start.forward, end.forward, fraction),
    up: lerpVector(start.up, end.up, fraction),
    right: lerpVector(start.right, end.right, fraction),
  };
}
