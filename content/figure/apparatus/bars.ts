import { createCylinder, createTube, type Apparatus, type ApparatusPart } from './parts';
import { add, lerpVector, type Vector } from '../geometry/vector';
import { getGripCentre } from '../skeleton/grip';
import type { Skeleton } from '../skeleton/solveSkeleton';

export const FULL_PLATE_RADIUS = 22.5;
export const SMALL_PLATE_RADIUS = 16;

const BAR_RADIUS = 1.4;
const SLEEVE_RADIUS = 2.3;
const HAND_HALF_WIDTH = 5;
const PLATE_Z = 72;
const PLATE_THICKNESS = 5;
const BARBELL_HALF_LENGTH = 94;

export function getGripMidpoint({ arms: [rightArm, leftArm] }: Skeleton): Vector {
  return lerpVector(getGripCentre(rightArm), getGripCentre(leftArm), 0.5);
}

function createBarSegment(centre: Vector, startZ: number, endZ: number, radius = BAR_RADIUS): ApparatusPart {
  return createTube('steel', radius, add(centre, [0, 0, startZ]), add(centre, [0, 0, endZ]));
}

/** A straight bar through both hands. The segments in front of her leave a gap at each hand. */
export function createHeldBar(
  skeleton: Skeleton,
  halfLength: number,
  { isBehindNeck = false } = {},
): Apparatus {
  const centre = getGripMidpoint(skeleton);
  const gripZ = getGripCentre(skeleton.arms[0])[2] - centre[2];
  return {
    behindFigure: [createBarSegment(centre, -halfLength, halfLength)],
    heldWeight: isBehindNeck ? [] : [createBarSegment(centre, HAND_HALF_WIDTH - gripZ, gripZ)],
    overFigure: [createBarSegment(centre, gripZ + HAND_HALF_WIDTH, halfLength)],
  };
}

export function createBarbell(
  skeleton: Skeleton,
  plateRadius: number,
  { isBehindNeck = false } = {},
): Apparatus[] {
  const centre = getGripMidpoint(skeleton);
  const createPlate = (z: number) => [
    createCylinder('plate', add(centre, [0, 0, z]), plateRadius, PLATE_THICKNESS),
    createCylinder('iron', add(centre, [0, 0, z + PLATE_THICKNESS - 1]), 4, 3),
  ];
  const collarOffset = PLATE_THICKNESS + 1;
  const farSleeve = createBarSegment(centre, -BARBELL_HALF_LENGTH, -PLATE_Z, SLEEVE_RADIUS);
  const nearSleeve = createBarSegment(centre, PLATE_Z + collarOffset, BARBELL_HALF_LENGTH, SLEEVE_RADIUS);
  return [
    { behindFigure: [farSleeve, ...createPlate(-PLATE_Z)] },
    createHeldBar(skeleton, PLATE_Z - collarOffset, { isBehindNeck }),
    { overFigure: [...createPlate(PLATE_Z), nearSleeve] },
  ];
}

/** The foam sleeve that cushions a bar on her hips. */
export function createBarPad(skeleton: Skeleton): Apparatus {
  return { heldWeight: [createCylinder('pad', getGripMidpoint(skeleton), 4, 38)] };
}
