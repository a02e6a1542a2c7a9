import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import {
  ANTHER,
  FILAMENT,
  INNER_RING,
  MODEL_RADIUS,
  OUTER_RING,
  STAMENS,
  type PetalRing,
} from '@/constants/daylily';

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
  context.lineWidth = FILAMENT.width;
  context.strokeStyle = FILAMENT.color;
  context.fillStyle = ANTHER.color;
  for (const stamen of STAMENS) {
    context.stroke(new Path2D(stamen.filamentPath));
    context.beginPath();
    const rotation = convertToRadians(stamen.antherDegrees);
    context.ellipse(stamen.x, stamen.y, ANTHER.radiusX, ANTHER.radiusY, rotation, 0, 2 * Math.PI);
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
