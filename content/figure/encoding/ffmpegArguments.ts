import type { Viewport } from '../drawing/camera';

/** Raw RGBA frames on ffmpeg's standard input. */
export interface FrameStream {
  size: Viewport;
  framesPerSecond: number;
  /** The position in the loop of each frame in the stream, ascending from 0. */
  frameIndexes: number[];
}

export interface LoopOutput {
  path: string;
  isMirrored: boolean;
}

const GIF_COLOR_COUNT = 64;
const CONVERT_TO_BT709 = 'scale=out_color_matrix=bt709:flags=area+accurate_rnd,format=yuv420p';

// Loops are joined by copying packets and are cut at any frame. They therefore share one SPS and PPS
// (stitchable, refs and chroma-qp-offset), have no B-frames, and have one keyframe, at the start.
// prettier-ignore
const H264_ARGUMENTS = [
  '-c:v', 'libx264', '-preset', 'veryfast', '-tune', 'animation', '-crf', '27',
  '-profile:v', 'high', '-level:v', '3.1', '-bf', '0', '-refs', '4',
  '-x264-params', 'stitchable=1:keyint=infinite:scenecut=0:chroma-qp-offset=-2',
  '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1', '-color_range', 'tv',
  '-an', '-movflags', '+faststart', '-threads', '1',
];

function getInputArguments({ size, framesPerSecond }: FrameStream): string[] {
  // prettier-ignore
  return [
    '-y', '-v', 'error', '-filter_complex_threads', '1',
    '-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${size.width}x${size.height}`,
    '-framerate', String(framesPerSecond), '-i', 'pipe:0',
  ];
}

/** Returns a filter that gives input frame N the timestamp `frameIndexes[N]`, by adding each gap before it. */
function getTimestampFilter({ frameIndexes }: FrameStream): string {
  const gapTerms = frameIndexes.flatMap((frameIndex, inputIndex) => {
    const skippedCount = frameIndex - (frameIndexes[inputIndex - 1] ?? -1) - 1;
    return skippedCount > 0 ? [`${skippedCount}*gte(N,${inputIndex})`] : [];
  });
  return `setpts='${['N', ...gapTerms].join('+')}'`;
}

export function getGifArguments(stream: FrameStream, outputPath: string): string[] {
  const frameCentiseconds = 100 / stream.framesPerSecond;
  const filters = [
    `${getTimestampFilter(stream)},split[frames][samples]`,
    `[samples]palettegen=max_colors=${GIF_COLOR_COUNT}[palette]`,
    '[frames][palette]paletteuse=dither=none:diff_mode=rectangle',
  ];
  // prettier-ignore
  return [
    ...getInputArguments(stream), '-filter_complex', filters.join(';'),
    '-fps_mode', 'passthrough', '-final_delay', String(frameCentiseconds), '-loop', '0', outputPath,
  ];
}

export function getLoopArguments(stream: FrameStream, outputs: LoopOutput[]): string[] {
  const frameCount = Math.max(...stream.frameIndexes) + 1;
  const copyLabels = outputs.map((_, index) => `[copy${index}]`).join('');
  const filters = [
    `${CONVERT_TO_BT709},${getTimestampFilter(stream)},split=${outputs.length}${copyLabels}`,
    ...outputs.map(({ isMirrored }, index) => `[copy${index}]${isMirrored ? 'hflip' : 'null'}[loop${index}]`),
  ];
  // A constant frame rate repeats a frame until the timestamp of the next. It would also repeat the last one.
  const timingArguments = ['-fps_mode', 'cfr', '-frames:v', String(frameCount)];
  // prettier-ignore
  return [
    ...getInputArguments(stream), '-filter_complex', filters.join(';'),
    ...outputs.flatMap(({ path }, index) => ['-map', `[loop${index}]`, ...timingArguments, ...H264_ARGUMENTS, path]),
  ];
}
