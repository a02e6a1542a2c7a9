import type { Motion } from '../animation';
import { getClampedItem } from '../geometry/arrays';
import { toWorld } from '../geometry/transform';
import { getDistance, type Vector } from '../geometry/vector';
import { getLandmarks } from '../skeleton/landmarks';
import { solveSkeleton } from '../skeleton/solveSkeleton';

/** About one point on a phone. */
const MIN_MOVEMENT_CM = 0.7;
/** Limits the wait of details that no tracked point follows, such as hair. */
const MAX_FRAME_GAP = 4;

function listTrackedPoints(motion: Motion, time: number): Vector[] {
  const skeleton = solveSkeleton(motion.getPose(time));
  const nose = toWorld(skeleton.head, 10, 0, 0);
  return [nose, ...getLandmarks(skeleton).map(({ position }) => position)];
}

/**
 * Returns the indexes of the frames that are worth drawing, which include the first and the last. In every other
 * frame the figures have hardly moved, so the encoder repeats the previous one.
 */
export function selectDrawnFrames(motions: Motion[], frameCount: number): number[] {
  const frameIndexes: number[] = [];
  let drawnIndex = -Infinity;
  let drawnPoints: Vector[] = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const points = motions.flatMap((motion) => listTrackedPoints(motion, frameIndex / frameCount));
    const hasMoved = drawnPoints.some(
      (point, index) => getDistance(point, getClampedItem(points, index)) >= MIN_MOVEMENT_CM,
    );
    if (hasMoved || frameIndex - drawnIndex >= MAX_FRAME_GAP || frameIndex === frameCount - 1) {
      frameIndexes.push(frameIndex);
      drawnIndex = frameIndex;
      drawnPoints = points;
    }
  }
  return frameIndexes;
}
