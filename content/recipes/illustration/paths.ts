import type { IllustrationLayer } from '@/domain/catalog/schema';

export type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];
export type Placement = [x: number, y: number, degrees: number];

const RING_START_DEGREES = 20;
const PIECE_ROTATION_STEP_DEGREES = 137;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function fillPath(path: string, color: string): IllustrationLayer {
  return { path, color };
}

export function strokePath(path: string, color: string, strokeWidth: number): IllustrationLayer {
  return { path, color, strokeWidth };
}

export function fillEllipses(ellipses: Ellipse[], color: string): IllustrationLayer {
  const paths = ellipses.map(([x, y, radiusX, radiusY]) => {
    const arc = `a${radiusX} ${radiusY} 0 1 0`;
    return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
  });
  return fillPath(paths.join(''), color);
}

export function fillCircle(x: number, y: number, radius: number, color: string): IllustrationLayer {
  return fillEllipses([[x, y, radius, radius]], color);
}

/** `path` may contain only absolute commands whose arguments are `x y` pairs of integers. */
export function transformPath(path: string, [offsetX, offsetY, degrees]: Placement, scale: number): string {
  const cos = Math.cos(toRadians(degrees)) * scale;
  const sin = Math.sin(toRadians(degrees)) * scale;
  return path.replace(/-?\d+ -?\d+/g, (pair) => {
    const [x = 0, y = 0] = pair.split(' ').map(Number);
    return `${Math.round(offsetX + x * cos - y * sin)} ${Math.round(offsetY + x * sin + y * cos)}`;
  });
}

/** Returns one placement at the centre of an ellipse, and the others evenly spaced around its edge. */
export function distributePlacements([x, y, radiusX, radiusY]: Ellipse, count: number): Placement[] {
  const edgePlacements = Array.from({ length: count - 1 }, (_, index): Placement => {
    const radians = toRadians(RING_START_DEGREES + (index * 360) / (count - 1));
    return [
      x + radiusX * Math.cos(radians),
      y + radiusY * Math.sin(radians),
      (index + 1) * PIECE_ROTATION_STEP_DEGREES,
    ];
  });
  return [[x, y, 0], ...edgePlacements];
}
