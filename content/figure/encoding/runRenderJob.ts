import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createCanvas } from '@napi-rs/canvas';

import { getAppearance } from '../appearance';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../drawing/camera';
import { drawFrame } from '../drawing/drawFrame';
import { createScene } from '../drawing/scene';
import { MOVE_ANIMATIONS } from '../poses';
import { getFfmpegArguments } from './ffmpegArguments';
import type { RenderJob } from './renderJobs';

const execFileAsync = promisify(execFile);

function* generateFrames({ moveId, variant, cameraYaw, frameCount }: RenderJob): Generator<Buffer> {
  const scene = createScene(MOVE_ANIMATIONS[moveId], getAppearance(moveId, variant), cameraYaw);
  const canvas = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  const context = canvas.getContext('2d');
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    context.reset();
    drawFrame(context, scene, frameIndex / frameCount);
    yield canvas.data();
  }
}

/** Draws the frames of `job` and writes its outputs under `mediaDirectory`. Requires ffmpeg on PATH. */
export async function runRenderJob(job: RenderJob, mediaDirectory: string): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'daylily-figure-'));
  try {
    const framesPath = path.join(temporaryDirectory, 'frames.rgba');
    await writeFile(framesPath, generateFrames(job));
    for (const { format, mediaId } of job.outputs) {
      // Encoding to a temporary file keeps the previous media intact if ffmpeg fails.
      const encodedPath = path.join(temporaryDirectory, path.basename(mediaId));
      await execFileAsync('ffmpeg', getFfmpegArguments(job, format, framesPath, encodedPath));
      const outputPath = path.join(mediaDirectory, mediaId);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await copyFile(encodedPath, outputPath);
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
