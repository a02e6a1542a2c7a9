import { cos, sin } from './scalar';
import { createSpline } from './spline';
import { toWorld, type Transform } from './transform';
import { addScaled, cross, getDirection, normalize, type Vector } from './vector';

/** An ellipse, given by its extent in front of, behind and beside an axis. */
export interface CrossSection {
  front: number;
  back: number;
  halfWidth: number;
}

export type Profile = (distance: number) => CrossSection;
export type ProfileRow = readonly [distance: number, front: number, back: number, halfWidth: number];

export interface Ring {
  transform: Transform;
  section: CrossSection;
}

/** A lofted surface: one ring for each distance along its axis. */
export type Surface = (distance: number) => Ring;

export function createProfile(rows: readonly ProfileRow[]): Profile {
  const getFront = createSpline(rows.map((row) => [row[0], row[1]]));
  const getBack = createSpline(rows.map((row) => [row[0], row[2]]));
  const getHalfWidth = createSpline(rows.map((row) => [row[0], row[3]]));
  return (distance) => ({
    front: getFront(distance),
    back: getBack(distance),
    halfWidth: getHalfWidth(distance),
  });
}

export function scaleProfile(profile: Profile, getFactor: (distance: number) => number): Profile {
  return (distance) => {
    const { front, back, halfWidth } = profile(distance);
    const factor = getFactor(distance);
    return { front: front * factor, back: back * factor, halfWidth: halfWidth * factor };
  };
}

export function createSurface(getTransform: (distance: number) => Transform, profile: Profile): Surface {
  const ringCache = new Map<number, Ring>();
  return (distance) => {
    const ring = ringCache.get(distance) ?? { transform: getTransform(distance), section: profile(distance) };
    ringCache.set(distance, ring);
    return ring;
  };
}

export function createBoneSurface(start: Vector, end: Vector, hingeAxis: Vector, profile: Profile): Surface {
  const up = getDirection(start, end);
  const forward = normalize(cross(hingeAxis, up));
  const right = cross(forward, up);
  return createSurface(
    (distance) => ({ origin: addScaled(start, up, distance), forward, up, right }),
    profile,
  );
}

/** `angle` is 0 at the front of the ring; `margin` moves the point outward. */
export function getRingPoint({ transform, section }: Ring, angle: number, margin = 0): Vector {
  const { front, back, halfWidth } = section;
  const x = (front - back) / 2 + ((front + back) / 2 + margin) * cos(angle);
  return toWorld(transform, x, 0, (halfWidth + margin) * sin(angle));
}
