import type { IllustrationLayer } from '@/domain/catalog/schema';

export type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];
export type Placement = [x: number, y: number, degrees: number];

const GOLDEN_ANGLE_DEGREES = 137.5;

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

/** Distributes `count` placements evenly over an ellipse, on a Fermat spiral. */
export function distributePlacements([x, y, radiusX, radiusY]: Ellipse, count: number): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const degrees = index * GOLDEN_ANGLE_DEGREES;
    const distance = Math.sqrt((index + 0.4) / (count - 0.6));
    return [
      x + radiusX * distance * Math.cos(toRadians(degrees)),
      y + radiusY * distance * Math.sin(toRadians(degrees)),
      degrees + 70,
    ];
  });
}
