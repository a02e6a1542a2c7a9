import type { Skeleton } from './solveSkeleton';
import { toWorld } from '../geometry/transform';
import type { Vector } from '../geometry/vector';

export interface Landmark {
  name: string;
  position: Vector;
  radius: number;
}

/** Returns spheres that approximate the extremities of the body, always in the same order. */
export function getLandmarks(skeleton: Skeleton): Landmark[] {
  return [
    { name: 'pelvis', position: skeleton.pelvis.origin, radius: 9 },
    { name: 'waist', position: skeleton.getSpineTransform(20).origin, radius: 7 },
    { name: 'chest', position: skeleton.chest.origin, radius: 8 },
    { name: 'head', position: skeleton.head.origin, radius: 9 },
    ...skeleton.legs.flatMap((leg) => [
      { name: 'knee', position: leg.joint, radius: 4.9 },
      { name: 'ankle', position: leg.end, radius: 3 },
      { name: 'heel', position: toWorld(leg.foot, -13, 3, 0), radius: 3 },
      { name: 'toes', position: toWorld(leg.toes, 5, 1.1, 0), radius: 1.1 },
    ]),
    ...skeleton.arms.flatMap((arm) => [
      { name: 'elbow', position: arm.joint, radius: 3.1 },
      { name: 'wrist', position: arm.end, radius: 2 },
      { name: 'fingers', position: toWorld(arm.hand, 15 - 8 * arm.grip, 0, 0), radius: 0.8 },
    ]),
  ];
}
