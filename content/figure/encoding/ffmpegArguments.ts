import { FRAME_HEIGHT, FRAME_WIDTH } from '../drawing/camera';
import { MOVE_ANIMATIONS } from '../poses';
import { FRAMES_PER_SECOND, type OutputFormat, type RenderJob } from './renderJobs';

const GIF_COLOR_COUNT = 64;
/** Longer loops move slowly, so their GIFs keep every second frame. */
const MAX_FULL_RATE_GIF_FRAMES = 60;

const CONVERT_TO_BT709 = 'scale=out_color_matrix=bt709:flags=accurate_rnd+full_chroma_int,format=yuv420p';

// Loops are joined by copying packets and are cut at any frame. They therefore share one SPS and PPS
// (stitchable), have no B-frames, and have one keyframe, at the start.
// prettier-ignore
const H264_ARGUMENTS = [
  '-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '28',
  '-profile:v', 'high', '-level:v', '3.1', '-bf', '0', '-refs', '4',
  '-x264-params', 'stitchable=1:keyint=infinite:scenecut=0',
  '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1', '-color_range', 'tv',
  '-an', '-movflags', '+faststart',
];

function getGifArguments({ frameCount }: RenderJob): string[] {
  const frameStep = frameCount > MAX_FULL_RATE_GIF_FRAMES ? 2 : 1;
  const filters = [
    `framestep=${frameStep},scale=480:360:flags=area+accurate_rnd+full_chroma_int+full_chroma_inp,split[frames][samples]`,
    `[samples]palettegen=max_colors=${GIF_COLOR_COUNT}[palette]`,
    '[frames][palette]paletteuse=dither=none',
  ];
  return ['-filter_complex', filters.join(';'), '-loop', '0'];
}

function getPosterArguments({ moveId, frameCount }: RenderJob): string[] {
  const frameIndex = Math.round(MOVE_ANIMATIONS[moveId].motion.posterTime * frameCount);
  const filters = `trim=start_frame=${frameIndex},scale=640:480:flags=bicubic+accurate_rnd+full_chroma_int,format=bgra`;
  return ['-vf', filters, '-frames:v', '1', '-c:v', 'libwebp', '-quality', '88'];
}

function getOutputArguments(job: RenderJob, format: OutputFormat): string[] {
  switch (format) {
    case 'gif':
      return getGifArguments(job);
    case 'poster':
      return getPosterArguments(job);
    case 'loop':
      return ['-vf', CONVERT_TO_BT709, ...H264_ARGUMENTS];
    case 'mirrored-loop':
      return ['-vf', `hflip,${CONVERT_TO_BT709}`, ...H264_ARGUMENTS];
  }
}

/** Returns the ffmpeg arguments that encode the raw RGBA frames at `inputPath` as `format`. */
export function getFfmpegArguments(
  job: RenderJob,
  format: OutputFormat,
  inputPath: string,
  outputPath: string,
): string[] {
  // prettier-ignore
  return [
    '-y', '-v', 'error', '-filter_threads', '1', '-filter_complex_threads', '1',
    '-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${FRAME_WIDTH}x${FRAME_HEIGHT}`,
    '-framerate', String(FRAMES_PER_SECOND), '-i', inputPath,
    ...getOutputArguments(job, format), '-threads', '1', outputPath,
  ];
}
