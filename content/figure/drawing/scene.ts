import { CHAIR_BACK_HEIGHT, type MoveAnimation } from '../animation';
import { getApparatusBounds } from '../apparatus/parts';
import type { Appearance } from '../appearance';
import { fitCamera, FULL_VIEWPORT, type Camera } from './camera';
import { getChairCorners } from './drawFurniture';
import { divideRange } from '../geometry/scalar';
import { add, type Vector } from '../geometry/vector';
import { getLandmarks, type Landmark } from '../skeleton/landmarks';
import { solveSkeleton } from '../skeleton/solveSkeleton';

/** Everything that is constant over one loop. */
export interface Scene {
  animation: MoveAnimation;
  appearance: Appearance;
  camera: Camera;
  /** Empty when the move has no mat. */
  matCorners: Vector[];
  /** The points at which the apparatus stands on the floor. */
  apparatusFootprint: Vector[];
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
const ARM_LANDMARK_NAMES = ['elbow', 'wrist', 'fingers'];
const MAX_CONTACT_HEIGHT = 12;
const MIN_VIEW_HEIGHT = 145;
const CLOSE_UP_VIEW_HEIGHT = 124;
const CLOSE_UP_MIN_HEIGHT = 62;

function getMatEdges(coordinates: number[], minHalfSize: number): number[] {
  const [minimum, maximum] = [Math.min(...coordinates), Math.max(...coordinates)];
  const halfSize = Math.max(minHalfSize, (maximum - minimum) / 2 + MAT_MARGIN);
  return [(minimum + maximum) / 2 - halfSize, (minimum + maximum) / 2 + halfSize];
}

/** Returns a mat that lies across the primary view, under her body and under hands that touch the floor. */
function fitMat(animation: MoveAnimation, landmarks: Landmark[]): Vector[] {
  if (animation.isMatless || animation.chair || animation.wallX !== undefined) return [];
  const contacts = landmarks.filter(
    ({ name, position }) => !ARM_LANDMARK_NAMES.includes(name) || position[1] < MAX_CONTACT_HEIGHT,
  );
  const { matAxis = animation.cameraYaw >= MIN_FRONT_VIEW_YAW ? 'z' : 'x' } = animation;
  const xEdges = getMatEdges(
    contacts.map(({ position }) => position[0]),
    matAxis === 'x' ? MAT_HALF_LENGTH : MAT_HALF_WIDTH,
  );
  const zEdges = getMatEdges(
    contacts.map(({ position }) => position[2]),
    matAxis === 'z' ? MAT_HALF_LENGTH : MAT_HALF_WIDTH,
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
  viewport = FULL_VIEWPORT,
): Scene {
  const { chair, motion, cameraPitch = DEFAULT_CAMERA_PITCH } = animation;
  const skeletons = divideRange(0, 1, SAMPLE_COUNT).map((time) => solveSkeleton(motion.getPose(time)));
  const landmarks = skeletons.flatMap(getLandmarks);
  const apparatusBounds = skeletons
    .flatMap((skeleton) => animation.getApparatus?.(skeleton) ?? [])
    .flatMap(getApparatusBounds);
  const apparatusFootprint = apparatusBounds.filter(([, y]) => y < MAX_CONTACT_HEIGHT);
  const matCorners = fitMat(animation, landmarks);
  const chairCorners = chair
    ? [0, CHAIR_BACK_HEIGHT].flatMap((height) => getChairCorners(chair, height))
    : [];
  const floorPoint: Vector = [0, -12, 0];
  const { pregnantYaw = Math.min(cameraYaw, MAX_PREGNANT_CAMERA_YAW) } = animation;
  const yaw = appearance.isPregnant ? pregnantYaw : cameraYaw;
  const positions = [
    ...landmarks.flatMap(getExtremePoints),
    ...matCorners,
    ...chairCorners,
    ...apparatusBounds,
    floorPoint,
  ];
  const camera = animation.isCloseUp
    ? fitCamera(
        yaw,
        cameraPitch,
        positions.filter(([, y]) => y > CLOSE_UP_MIN_HEIGHT),
        CLOSE_UP_VIEW_HEIGHT,
        viewport,
      )
    : fitCamera(yaw, cameraPitch, positions, MIN_VIEW_HEIGHT, viewport);
  return { animation, appearance, camera, matCorners, apparatusFootprint };
}
