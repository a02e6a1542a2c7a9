import { createTransform, toWorld, type Transform } from '../geometry/transform';
import { add, type Vector } from '../geometry/vector';

export type Material = 'frame' | 'steel' | 'iron' | 'plate' | 'pad' | 'cable' | 'band' | 'wood';

export interface Tube {
  kind: 'tube';
  material: Material;
  points: readonly Vector[];
  radius: number;
}

/** `size` is measured along the axes of `transform`, whose origin is the centre. */
export interface Box {
  kind: 'box';
  material: Material;
  transform: Transform;
  size: Vector;
}

/** The axis is parallel to z. */
export interface Cylinder {
  kind: 'cylinder';
  material: Material;
  centre: Vector;
  radius: number;
  length: number;
}

export type ApparatusPart = Tube | Box | Cylinder;

/** Back to front. `behindTorso` covers her far limbs, and `heldWeight` covers all but her near arm. */
export const APPARATUS_LAYERS = ['behindFigure', 'behindTorso', 'heldWeight', 'overFigure'] as const;

/** The parts of each layer, back to front for a camera on the +z side. */
export type Apparatus = Partial<Record<(typeof APPARATUS_LAYERS)[number], ApparatusPart[]>>;

export const FRAME_RADIUS = 2.5;

export function createTube(material: Material, radius: number, ...points: Vector[]): Tube {
  return { kind: 'tube', material, points, radius };
}

export function createFrameTube(...points: Vector[]): Tube {
  return createTube('frame', FRAME_RADIUS, ...points);
}

/** A positive `pitch` tips the top of the box towards +x. */
export function createBox(material: Material, centre: Vector, size: Vector, pitch = 0): Box {
  return { kind: 'box', material, transform: createTransform(centre, pitch), size };
}

export function createCylinder(material: Material, centre: Vector, radius: number, length: number): Cylinder {
  return { kind: 'cylinder', material, centre, radius, length };
}

/** A vertical frame tube up to `top`, on a foot that lies along z. */
export function createPost(top: Vector, footHalfLength = 18): Tube[] {
  const [x, , z] = top;
  return [
    createFrameTube([x, FRAME_RADIUS, z - footHalfLength], [x, FRAME_RADIUS, z + footHalfLength]),
    createFrameTube([x, FRAME_RADIUS, z], top),
  ];
}

const SIGNS = [-1, 1];

function getBoxCorners({ transform, size }: Box): Vector[] {
  return SIGNS.flatMap((x) =>
    SIGNS.flatMap((y) =>
      SIGNS.map((z) => toWorld(transform, (x * size[0]) / 2, (y * size[1]) / 2, (z * size[2]) / 2)),
    ),
  );
}

function getPartBounds(part: ApparatusPart): Vector[] {
  switch (part.kind) {
    case 'tube':
      return part.points.flatMap((point) => SIGNS.map((sign) => add(point, [0, sign * part.radius, 0])));
    case 'box':
      return getBoxCorners(part);
    case 'cylinder':
      return getBoxCorners(
        createBox(part.material, part.centre, [2 * part.radius, 2 * part.radius, part.length]),
      );
  }
}

/** Returns points whose convex hull approximately encloses `apparatus`. */
export function getApparatusBounds(apparatus: Apparatus): Vector[] {
  return Object.values(apparatus).flat().flatMap(getPartBounds);
}
