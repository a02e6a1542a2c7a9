/** The props of one SVG `Path`. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface Placement {
  x: number;
  y: number;
  /** In degrees, clockwise. */
  rotation: number;
  scale: number;
}

export function fillPath(d: string, fill: string): Shape {
  return { d, fill };
}

export function strokePath(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

export function fillCircle(centerX: number, centerY: number, radius: number, fill: string): Shape {
  const arc = `a${radius} ${radius} 0 0 0`;
  return fillPath(`M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`, fill);
}

/** Moves the origin of `shapes` to the point of `placement`. */
export function placeShapes(shapes: Shape[], { x, y, rotation, scale }: Placement): Shape[] {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scale})`;
  return shapes.map((shape) => ({ ...shape, transform }));
}

interface PetalRing {
  count: number;
  length: number;
  /** The distance from a petal's axis to the Bézier control point at half its `length`. */
  width: number;
  /** The same distance at its full `length`. 0 gives a pointed petal. */
  tipWidth: number;
  /** Rotates the ring by half the angle between two petals. */
  isOffset?: boolean;
}

/** One path with `count` petals around the origin. */
export function fillPetalRing({ count, length, width, tipWidth, isOffset }: PetalRing, fill: string): Shape {
  const petals = Array.from({ length: count }, (_, index) => {
    const radians = (2 * Math.PI * (isOffset ? index + 0.5 : index)) / count;
    const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
    const formatPoint = (x: number, y: number) =>
      `${(x * cos - y * sin).toFixed(1)} ${(x * sin + y * cos).toFixed(1)}`;
    const leftSide = `C${formatPoint(-width, -length / 2)} ${formatPoint(-tipWidth, -length)} ${formatPoint(0, -length)}`;
    const rightSide = `C${formatPoint(tipWidth, -length)} ${formatPoint(width, -length / 2)} 0 0`;
    return `M0 0${leftSide}${rightSide}Z`;
  });
  return fillPath(petals.join(''), fill);
}
