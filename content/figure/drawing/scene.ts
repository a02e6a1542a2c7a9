import { CHAIR_BACK_HEIGHT, type MoveAnimation } from '../animation';
import type { Appearance } from '../appearance';
import { divideRange } from '../geometry/scalar';
import { add, type Vector } from '../geometry/vector';
import { getLandmarks, type Landmark } from '../skeleton/landmarks';
import { solveSkeleton } from '../skeleton/solveSkeleton';
import { fitCamera, type Camera } from './camera';
import { getChairCorners } from './drawFurniture';

/** Everything that is constant over one loop. */
export interface Scene {
  animation: MoveAnimation;
  appearance: Appearance;
  camera: Camera;
  /** Empty when the move has no mat. */
  matCorners: Vector[];
}

const SAMPLE_COUNT = 32;
const DEFAULT_CAMERA_PITCH = 8;
/** The bump has no silhouette from the front. */
const MAX_PREGNANT_CAMERA_YAW = 58;
const MIN_FRONT_VIEW_YAW = 50;
const MAT_HALF_LENGTH = 76;
const MAT_HALF_WIDTH = 32;
const MAT_MARGIN = 10;
const HAIR_RADIUS = 21;

function getMatEdges(coordinates: number[], minHalfSize: number): number[] {
  const [minimum, maximum] = [Math.min(...coordinates), Math.max(...coordinates)];
  const halfSize = Math.max(minHalfSize, (maximum - minimum) / 2 + MAT_MARGIN);
  return [(minimum + maximum) / 2 - halfSize, (minimum + maximum) / 2 + halfSize];
}

/** Returns a mat that lies across the primary view, under every landmark that nears the floor. */
function fitMat(animation: MoveAnimation, landmarks: Landmark[]): Vector[] {
  if (animation.chair || animation.wallX !== undefined) return [];
  const contacts = landmarks.filter(({ position, radius }) => position[1] - radius < 12);
  const isFrontView = animation.cameraYaw >= MIN_FRONT_VIEW_YAW;
  const xEdges = getMatEdges(
    contacts.map(({ position }) => position[0]),
    isFrontView ? MAT_HALF_WIDTH : MAT_HALF_LENGTH,
  );
  const zEdges = getMatEdges(
    contacts.map(({ position }) => position[2]),
    isFrontView ? MAT_HALF_LENGTH : MAT_HALF_WIDTH,
  );
  return xEdges.flatMap((x) => zEdges.map((z): Vector => [x, 0, z]));
}

function getExtremePoints({ name, position, radius }: Landmark): Vector[] {
  const extent = name === 'head' ? HAIR_RADIUS : radius + 3;
  const offsets: Vector[] = [
    [0, extent, 0],
    [extent, 0, -extent],
    [-extent, 0, extent],
  ];
  return offsets.map((offset) => add(position, offset));
}

export function createScene(
  animation: MoveAnimation,
  appearance: Appearance,
  cameraYaw = animation.cameraYaw,
): Scene {
  const { chair, motion, cameraPitch = DEFAULT_CAMERA_PITCH } = animation;
  const landmarks = divideRange(0, 1, SAMPLE_COUNT).flatMap((time) =>
    getLandmarks(solveSkeleton(motion.getPose(time))),
  );
  const matCorners = fitMat(animation, landmarks);
  const chairCorners = chair
    ? [0, CHAIR_BACK_HEIGHT].flatMap((height) => getChairCorners(chair, height))
    : [];
  const floorPoint: Vector = [0, -12, 0];
  const yaw = appearance.isPregnant ? Math.min(cameraYaw, MAX_PREGNANT_CAMERA_YAW) : cameraYaw;
  const camera = fitCamera(yaw, cameraPitch, [
    ...landmarks.flatMap(getExtremePoints),
    ...matCorners,
    ...chairCorners,
    floorPoint,
  ]);
  return { animation, appearance, camera, matCorners };
}
