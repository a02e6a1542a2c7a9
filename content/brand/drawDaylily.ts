import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** Path coordinates have the flower's centre at the origin and its petal tips at this distance. */
const MODEL_RADIUS = 100;

/** A ring of three petals. `layers` draw the petal that points up, back to front. */
interface PetalRing {
  rotationDegrees: number;
  layers: { color: string; path: string }[];
}

// Each ring's layers are: the curled underside, the blade, its shaded half, and two bands of the throat.
const OUTER_RING: PetalRing = {
  rotationDegrees: 60,
  layers: [
    { color: '#EE7486', path: 'M-22-68C-17-85-3-95 14-97L4-68Z' },
    {
      color: '#C93E57',
      path: 'M0 0C-14-14-30-42-22-68C-10-85 7-82 14-97C11-87 24-77 24-56C25-34 12-14 0 0Z',
    },
    { color: '#B8324B', path: 'M0 0C-1-40-5-72 14-97C11-87 24-77 24-56C25-34 12-14 0 0Z' },
    { color: '#E8684D', path: 'M0 0C-17-20-13-44 0.5-65C3-44 21-26 0 0Z' },
    { color: '#F5A544', path: 'M0 0C-10-14-8-28-1-43C3-28 12-16 0 0Z' },
  ],
};

const INNER_RING: PetalRing = {
  rotationDegrees: 0,
  layers: [
    { color: '#FFB9B9', path: 'M-29-67C-23-86-5-97 16-99L4-67Z' },
    {
      color: '#FA7A82',
      path: 'M0 0C-18-10-38-38-29-67C-15-87 8-82 16-99C13-88 32-79 32-55C33-32 17-10 0 0Z',
    },
    { color: '#F06474', path: 'M0 0C-1-40-5-74 16-99C13-88 32-79 32-55C33-32 17-10 0 0Z' },
    { color: '#FCA05F', path: 'M0 0C-26-16-19-47 1.5-70C6-49 31-22 0 0Z' },
    { color: '#FFD068', path: 'M0 3C-16-6-13-27-1-46C4-29 19-9 0 3Z' },
  ],
};

const STAMENS = [
  { filamentPath: 'M0 1Q-4-18-19-31', x: -19, y: -31, antherDegrees: -45 },
  { filamentPath: 'M0 1Q4-22-5-45', x: -5, y: -45, antherDegrees: -20 },
  { filamentPath: 'M0 1Q11-18 12-44', x: 12, y: -44, antherDegrees: 8 },
  { filamentPath: 'M0 1Q17-9 24-29', x: 24, y: -29, antherDegrees: 30 },
  { filamentPath: 'M0 1Q17-1 29-12', x: 29, y: -12, antherDegrees: 55 },
  { filamentPath: 'M0 1Q-10-10-26-14', x: -26, y: -14, antherDegrees: -70 },
];

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function drawPetalRing(context: SKRSContext2D, ring: PetalRing): void {
  for (const petalDegrees of [0, 120, 240]) {
    context.save();
    context.rotate(convertToRadians(ring.rotationDegrees + petalDegrees));
    for (const layer of ring.layers) {
      context.fillStyle = layer.color;
      context.fill(new Path2D(layer.path));
    }
    context.restore();
  }
}

function drawStamens(context: SKRSContext2D): void {
  context.lineCap = 'round';
  context.lineWidth = 1.6;
  context.strokeStyle = '#8E2440';
  context.fillStyle = '#5E1830';
  for (const stamen of STAMENS) {
    context.stroke(new Path2D(stamen.filamentPath));
    context.beginPath();
    context.ellipse(stamen.x, stamen.y, 5, 2.4, convertToRadians(stamen.antherDegrees), 0, 2 * Math.PI);
    context.fill();
  }
}

/** Draws the brand mark around the origin of `context`, with petal tips `radius` pixels from it. */
export function drawDaylily(context: SKRSContext2D, radius: number): void {
  context.save();
  context.scale(radius / MODEL_RADIUS, radius / MODEL_RADIUS);
  drawPetalRing(context, OUTER_RING);
  drawPetalRing(context, INNER_RING);
  drawStamens(context);
  context.restore();
}
