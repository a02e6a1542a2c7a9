import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { drawDaylily } from './drawDaylily';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

interface BrandAsset {
  fileName: string;
  sizePixels: number;
  /** The mark's diameter as a fraction of `sizePixels`. */
  markRatio: number;
  /** Transparent when omitted. */
  backgroundColor?: string;
}

const BRAND_ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', sizePixels: 1024, markRatio: 0.8, backgroundColor: '#FFFAF6' },
  // Android's safe zone is a circle of 66/108 of the image.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markRatio: 0.56 },
  { fileName: 'splash-icon.png', sizePixels: 640, markRatio: 0.9 },
  { fileName: 'favicon.png', sizePixels: 48, markRatio: 0.99 },
  { fileName: 'logo.png', sizePixels: 480, markRatio: 0.98 },
];

function renderAsset({ sizePixels, markRatio, backgroundColor }: BrandAsset): Buffer {
  const canvas = createCanvas(sizePixels, sizePixels);
  const context = canvas.getContext('2d');
  if (backgroundColor) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, sizePixels, sizePixels);
  }
  context.translate(sizePixels / 2, sizePixels / 2);
  drawDaylily(context, (sizePixels * markRatio) / 2);
  return canvas.toBuffer('image/png');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const asset of BRAND_ASSETS) {
  const png = renderAsset(asset);
  writeFileSync(path.join(OUTPUT_DIRECTORY, asset.fileName), png);
  console.log(`assets/${asset.fileName}: ${png.length} bytes`);
}
