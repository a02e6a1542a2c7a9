import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { getGifArguments, getLoopArguments, type FrameStream, type LoopOutput } from './ffmpegArguments';
import { countFrames, FRAMES_PER_SECOND } from './frameRate';
import { selectDrawnFrames } from './frameSelection';
import type { RenderJob } from './renderJobs';
import { createShotRenderer, type ShotRenderer } from './shotRenderer';
import { FRAME_WIDTH, FULL_VIEWPORT, type Viewport } from '../drawing/camera';

const GIF_SIZE: Viewport = { width: 480, height: 360 };
const POSTER_SIZE: Viewport = { width: 640, height: 480 };
const POSTER_QUALITY = 88;
/** The GIF of a longer loop has half the frame rate, to limit its size. */
const MAX_FULL_RATE_GIF_SECONDS = 2.4;

function drawScaledFrame(canvas: Canvas, renderer: ShotRenderer, time: number): void {
  const context = canvas.getContext('2d');
  context.reset();
  context.scale(canvas.width / FRAME_WIDTH, canvas.width / FRAME_WIDTH);
  renderer.drawFrame(context, time);
}

function createFrameStream(renderer: ShotRenderer, size: Viewport, framesPerSecond: number): FrameStream {
  const frameCount = countFrames(renderer.durationSeconds, framesPerSecond);
  return { size, framesPerSecond, frameIndexes: selectDrawnFrames(renderer.motions, frameCount) };
}

function* generateFrames(renderer: ShotRenderer, stream: FrameStream): Generator<Buffer> {
  const canvas = createCanvas(stream.size.width, stream.size.height);
  const frameCount = countFrames(renderer.durationSeconds, stream.framesPerSecond);
  for (const frameIndex of stream.frameIndexes) {
    drawScaledFrame(canvas, renderer, frameIndex / frameCount);
    yield canvas.data();
  }
}

async function runFfmpeg(ffmpegArguments: string[], frames: Iterable<Buffer>): Promise<void> {
  const ffmpeg = spawn('ffmpeg', ffmpegArguments, { stdio: ['pipe', 'ignore', 'inherit'] });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${ffmpegArguments.at(-1)}`);
}

async function writePoster(renderer: ShotRenderer, outputPath: string): Promise<void> {
  const canvas = createCanvas(POSTER_SIZE.width, POSTER_SIZE.height);
  drawScaledFrame(canvas, renderer, renderer.posterTime);
  await writeFile(outputPath, await canvas.encode('webp', POSTER_QUALITY));
}

async function writeGif(renderer: ShotRenderer, outputPath: string): Promise<void> {
  const isFullRate = renderer.durationSeconds <= MAX_FULL_RATE_GIF_SECONDS;
  const stream = createFrameStream(
    renderer,
    GIF_SIZE,
    isFullRate ? FRAMES_PER_SECOND : FRAMES_PER_SECOND / 2,
  );
  await runFfmpeg(getGifArguments(stream, outputPath), generateFrames(renderer, stream));
}

async function writeLoops(renderer: ShotRenderer, outputs: LoopOutput[]): Promise<void> {
  const stream = createFrameStream(renderer, FULL_VIEWPORT, FRAMES_PER_SECOND);
  await runFfmpeg(getLoopArguments(stream, outputs), generateFrames(renderer, stream));
}

/** Draws the frames of `job` and writes its outputs under `mediaDirectory`. Requires ffmpeg 5.1 on PATH. */
export async function runRenderJob(job: RenderJob, mediaDirectory: string): Promise<void> {
  const renderer = createShotRenderer(job.shot);
  // Encoding to a temporary directory keeps the previous media intact if ffmpeg fails.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'daylily-figure-'));
  const outputs = job.outputs.map((output) => ({
    ...output,
    path: path.join(temporaryDirectory, path.basename(output.mediaId)),
  }));
  try {
    if (job.format === 'loop') {
      await writeLoops(renderer, outputs);
    } else {
      const writePicture = job.format === 'gif' ? writeGif : writePoster;
      for (const output of outputs) await writePicture(renderer, output.path);
    }
    for (const output of outputs) await cp(output.path, path.join(mediaDirectory, output.mediaId));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
