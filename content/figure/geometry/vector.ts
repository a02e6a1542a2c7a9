import { cos, lerp, sin } from './scalar';

/** World axes: x is forward, y is up and z is the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

export const FORWARD: Vector = [1, 0, 0];
export const BACKWARD: Vector = [-1, 0, 0];
export const UP: Vector = [0, 1, 0];
export const DOWN: Vector = [0, -1, 0];
export const RIGHT: Vector = [0, 0, 1];

export const add = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const getLength = (a: Vector): number => Math.sqrt(dot(a, a));
export const getDistance = (a: Vector, b: Vector): number => getLength(subtract(a, b));
export const normalize = (a: Vector): Vector => scale(a, 1 / (getLength(a) || 1));
export const getDirection = (start: Vector, end: Vector): Vector => normalize(subtract(end, start));

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function lerpVector(a: Vector, b: Vector, fraction: number): Vector {
  return [lerp(a[0], b[0], fraction), lerp(a[1], b[1], fraction), lerp(a[2], b[2], fraction)];
}

/** Returns the unit component of `vector` that is perpendicular to `unitAxis`. */
export function orthonormalize(vector: Vector, unitAxis: Vector): Vector {
  return normalize(addScaled(vector, unitAxis, -dot(vector, unitAxis)));
}

/** Rodrigues' rotation, right-handed about `unitAxis`. */
export function rotateVector(vector: Vector, unitAxis: Vector, degrees: number): Vector {
  const inPlane = addScaled(scale(vector, cos(degrees)), cross(unitAxis, vector), sin(degrees));
  return addScaled(inPlane, unitAxis, dot(unitAxis, vector) * (1 - cos(degrees)));
}
