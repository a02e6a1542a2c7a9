import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** Path coordinates have the flower's centre at the origin and its petal tips at this distance. */
const MODEL_RADIUS = 100;

/** One ring of three petals. Paths describe the petal that points up. */
interface PetalRing {
  rotationDegrees: number;
  outlinePath: string;
  shadePath: string;
  /** The underside, visible where the tip curls back. */
  curlPath: string;
  midribPath: string;
  curlColor: string;
  gradientStops: [offset: number, color: string][];
}

const OUTER_RING: PetalRing = {
  rotationDegrees: 60,
  outlinePath: 'M0 0C-14-14-28-38-24-62C-21-81-6-95 14-97C10-88 23-76 24-56C25-34 12-14 0 0Z',
  shadePath: 'M0 0C-3-40-7-76 14-97C10-88 23-76 24-56C25-34 12-14 0 0Z',
  curlPath: 'M-20-74C-14-87-2-95 14-97C9-84-6-85-20-74Z',
  midribPath: 'M-3 0C-4-28-4-48-1-68C-1-48 1-28 3 0Z',
  curlColor: '#E8657A',
  gradientStops: [
    [0.12, '#F5B94F'],
    [0.4, '#D9504A'],
    [0.6, '#B8324B'],
    [1, '#B8324B'],
  ],
};

const INNER_RING: PetalRing = {
  rotationDegrees: 0,
  outlinePath: 'M0 2C-18-8-36-36-31-61C-27-83-7-97 16-99C13-88 31-79 32-55C33-32 17-9 0 2Z',
  shadePath: 'M0 2C-3-40-7-78 16-99C13-88 31-79 32-55C33-32 17-9 0 2Z',
  curlPath: 'M-26-74C-18-89-2-97 16-99C10-84-9-87-26-74Z',
  midribPath: 'M-4 0C-5-30-5-54 1-77C-1-54 1-30 4 0Z',
  curlColor: '#FFB8B4',
  gradientStops: [
    [0.08, '#FFE08A'],
    [0.27, '#FBBE4F'],
    [0.5, '#F8776A'],
    [1, '#F0607A'],
  ],
};

const STAMENS = [
  { filamentPath: 'M0 3Q-4-18-19-31', x: -19, y: -31, antherDegrees: -45 },
  { filamentPath: 'M0 3Q4-22-5-45', x: -5, y: -45, antherDegrees: -20 },
  { filamentPath: 'M0 3Q11-18 12-44', x: 12, y: -44, antherDegrees: 8 },
  { filamentPath: 'M0 3Q17-9 24-29', x: 24, y: -29, antherDegrees: 30 },
  { filamentPath: 'M0 3Q17-1 29-12', x: 29, y: -12, antherDegrees: 55 },
  { filamentPath: 'M0 3Q-10-10-26-14', x: -26, y: -14, antherDegrees: -70 },
];

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function drawPetalRing(context: SKRSContext2D, ring: PetalRing): void {
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, MODEL_RADIUS);
  for (const [offset, color] of ring.gradientStops) gradient.addColorStop(offset, color);

  for (const petalDegrees of [0, 120, 240]) {
    context.save();
    context.rotate(convertToRadians(ring.rotationDegrees + petalDegrees));
    context.fillStyle = gradient;
    context.fill(new Path2D(ring.outlinePath));
    context.fillStyle = 'rgba(170, 30, 50, 0.13)';
    context.fill(new Path2D(ring.shadePath));
    context.fillStyle = ring.curlColor;
    context.fill(new Path2D(ring.curlPath));
    context.fillStyle = '#FFD277';
    context.fill(new Path2D(ring.midribPath));
    context.restore();
  }
}

function drawStamens(context: SKRSContext2D): void {
  context.lineCap = 'round';
  context.lineWidth = 2;
  context.strokeStyle = '#FFFAF6';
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
