export const FRAMES_PER_SECOND = 25;

export function countFrames(durationSeconds: number, framesPerSecond = FRAMES_PER_SECOND): number {
  return Math.round(durationSeconds * framesPerSecond);
}
