import { MATERIAL_COLORS, shadeColor } from './colors';
import { createRoundedPolygon } from './drawFurniture';
import type { Painter } from './painter';
import { createSolid } from './shapes';
import type { ApparatusPart, Box, Cylinder } from '../apparatus/parts';
import { createBoneSurface } from '../geometry/surface';
import { add, addScaled, dot, normalize, RIGHT, scale, UP, type Vector } from '../geometry/vector';

const CORNER_RADIUS = 1.2;
const LIGHT_DIRECTION = normalize([0.1, 1, 0.45]);
const MAX_SHADE = 0.3;
const SIGNS = [-1, 1];

interface Face {
  normal: Vector;
  corners: Vector[];
}

/** The six faces, inset by CORNER_RADIUS so that the rounded box keeps its size. */
function getBoxFaces({ transform, size }: Box): Face[] {
  const x = scale(transform.forward, size[0] / 2 - CORNER_RADIUS);
  const y = scale(transform.up, size[1] / 2 - CORNER_RADIUS);
  const z = scale(transform.right, size[2] / 2 - CORNER_RADIUS);
  const getOppositeFaces = (axis: Vector, width: Vector, height: Vector) =>
    SIGNS.map((sign) => {
      const centre = addScaled(transform.origin, axis, sign);
      const edgeCentres = SIGNS.map((widthSign) => addScaled(centre, width, widthSign));
      return {
        normal: normalize(scale(axis, sign)),
        corners: edgeCentres.flatMap((point) =>
          SIGNS.map((heightSign) => addScaled(point, height, heightSign)),
        ),
      };
    });
  return [...getOppositeFaces(x, y, z), ...getOppositeFaces(z, x, y), ...getOppositeFaces(y, z, x)];
}

function drawBox(painter: Painter, box: Box, color: string): void {
  const visibleFaces = getBoxFaces(box).filter(({ normal }) => dot(normal, painter.camera.direction) > 0);
  for (const { normal, corners } of visibleFaces) {
    const shade = MAX_SHADE * (1 - Math.max(0, dot(normal, LIGHT_DIRECTION)));
    painter.fillShapes([createRoundedPolygon(corners, CORNER_RADIUS)], shadeColor(color, shade));
  }
}

function drawCylinder(painter: Painter, { centre, radius, length }: Cylinder, color: string): void {
  const getSection = () => ({ front: radius, back: radius, halfWidth: radius });
  const surface = createBoneSurface(centre, add(centre, RIGHT), UP, getSection);
  const nearEnd = length / 2;
  painter.fillShapes([createSolid(surface, -nearEnd, nearEnd, length)], shadeColor(color, MAX_SHADE));
  painter.fillShapes([createSolid(surface, nearEnd - 0.1, nearEnd)], color, -0.1 * radius);
}

export function drawApparatusPart(painter: Painter, part: ApparatusPart): void {
  const color = MATERIAL_COLORS[part.material];
  switch (part.kind) {
    case 'tube':
      return painter.strokeLine(part.points, color, 2 * part.radius);
    case 'box':
      return drawBox(painter, part, color);
    case 'cylinder':
      return drawCylinder(painter, part, color);
  }
}
