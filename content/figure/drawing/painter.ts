import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Camera } from './camera';
import type { Shape } from './shapes';
import type { Point } from '../geometry/convexHull';
import type { Vector } from '../geometry/vector';

export const OUTLINE_WIDTH = 0.48;

/** Draws 3D shapes and lines on a canvas in flat colours. */
export class Painter {
  constructor(
    readonly context: SKRSContext2D,
    readonly camera: Camera,
  ) {}

  fillShapes(shapes: readonly Shape[], color: string, margin = 0): void {
    this.context.beginPath();
    // A fill closes each polygon by itself.
    for (const shape of shapes) {
      for (const polygon of shape(this.camera, margin)) this.tracePoints(polygon);
    }
    this.context.fillStyle = color;
    this.context.fill();
  }

  fillOutlinedShapes(shapes: readonly Shape[], color: string, outlineColor: string): void {
    this.fillShapes(shapes, outlineColor, OUTLINE_WIDTH);
    this.fillShapes(shapes, color);
  }

  strokeLine(positions: readonly Vector[], color: string, width: number): void {
    this.context.beginPath();
    this.tracePoints(positions.map(this.camera.projectPoint));
    this.context.lineCap = 'round';
    this.context.lineJoin = 'round';
    this.context.strokeStyle = color;
    this.context.lineWidth = width * this.camera.pixelsPerCentimetre;
    this.context.stroke();
  }

  private tracePoints(points: readonly Point[]): void {
    points.forEach(([x, y], index) => (index === 0 ? this.context.moveTo(x, y) : this.context.lineTo(x, y)));
  }
}
