import {
  createBox,
  createFrameTube,
  createPost,
  createTube,
  FRAME_RADIUS,
  type Apparatus,
  type ApparatusPart,
} from './parts';
import { createTransform, toWorld } from '../geometry/transform';
import type { TrunkPose } from '../skeleton/pose';

export const BENCH_HEIGHT = 42;
/** From the top of a seat to the hip joints. */
export const SEAT_TO_HIP = 9;

const PAD_THICKNESS = 6;
const PAD_WIDTH = 28;
const RACK_HALF_WIDTH = 55;

/** A flat bench that lies along x. */
export function createBench(startX: number, endX: number): Apparatus {
  const frameHeight = BENCH_HEIGHT - PAD_THICKNESS - 1;
  return {
    behindTorso: [
      ...[startX + 12, endX - 12].flatMap((x) => createPost([x, frameHeight, 0], 15)),
      createFrameTube([startX + 12, frameHeight, 0], [endX - 12, frameHeight, 0]),
      createBox(
        'pad',
        [(startX + endX) / 2, BENCH_HEIGHT - PAD_THICKNESS / 2, 0],
        [endX - startX, PAD_THICKNESS, PAD_WIDTH],
      ),
    ],
  };
}

/** A flat bench that lies along z, with its front edge at `edgeX`. */
export function createCrosswiseBench(edgeX: number): Apparatus {
  const x = edgeX - PAD_WIDTH / 2;
  const createLeg = (z: number) => [
    createFrameTube([x - 16, FRAME_RADIUS, z], [x + 16, FRAME_RADIUS, z]),
    createFrameTube([x, FRAME_RADIUS, z], [x, BENCH_HEIGHT - PAD_THICKNESS, z]),
  ];
  return {
    behindFigure: [
      ...[-42, 42].flatMap(createLeg),
      createBox('pad', [x, BENCH_HEIGHT - PAD_THICKNESS / 2, 0], [PAD_WIDTH, PAD_THICKNESS, 110]),
    ],
  };
}

/** A seat and a backrest that fit a trunk with a straight spine. */
export function createSeat({ hip, lean }: TrunkPose): Apparatus {
  const [hipX, hipY] = hip;
  const seatY = hipY - SEAT_TO_HIP - PAD_THICKNESS / 2;
  const backrestCentre = toWorld(createTransform(hip, lean), -13, 34, 0);
  const seatPostX = hipX + 8;
  return {
    behindFigure: [
      createFrameTube([backrestCentre[0], FRAME_RADIUS, 0], [seatPostX, FRAME_RADIUS, 0]),
      ...createPost(backrestCentre),
      createBox('pad', backrestCentre, [PAD_THICKNESS, 78, PAD_WIDTH], lean),
    ],
    behindTorso: [
      ...createPost([seatPostX, seatY, 0], 14),
      createBox('pad', [seatPostX, seatY, 0], [36, PAD_THICKNESS, PAD_WIDTH + 4]),
    ],
  };
}

interface Rack {
  x: number;
  height: number;
  hookHeight: number;
  /** The sign of x in which the hooks and the safety arms point. */
  facing: 1 | -1;
  safetyArm?: { height: number; length: number };
}

/** Two uprights, one on each side of her. */
export function createRack({ x, height, hookHeight, facing, safetyArm }: Rack): Apparatus {
  const createBracket = (y: number, z: number, length: number) =>
    createTube('iron', 1.5, [x, y, z], [x + facing * length, y, z], [x + facing * (length + 1), y + 4, z]);
  const createUpright = (z: number): ApparatusPart[] => [
    createFrameTube([x - facing * 16, FRAME_RADIUS, z], [x + facing * 44, FRAME_RADIUS, z]),
    createFrameTube([x, FRAME_RADIUS, z], [x, height, z]),
    createBracket(hookHeight, z, 9),
    ...(safetyArm ? [createBracket(safetyArm.height, z, safetyArm.length)] : []),
  ];
  const crossmember = createFrameTube(
    [x, FRAME_RADIUS, -RACK_HALF_WIDTH],
    [x, FRAME_RADIUS, RACK_HALF_WIDTH],
  );
  return {
    behindFigure: [...createUpright(-RACK_HALF_WIDTH), crossmember],
    overFigure: createUpright(RACK_HALF_WIDTH),
  };
}

export const PULL_UP_BAR_HALF_LENGTH = 62;

/** The uprights of a pull-up bar at `x` and `height`. */
export function createPullUpFrame(x: number, height: number): Apparatus {
  const createUpright = (z: number) => [
    createFrameTube([x - 36, FRAME_RADIUS, z], [x + 36, FRAME_RADIUS, z]),
    createFrameTube([x, FRAME_RADIUS, z], [x, height + 4, z]),
  ];
  return {
    behindFigure: createUpright(-PULL_UP_BAR_HALF_LENGTH),
    overFigure: createUpright(PULL_UP_BAR_HALF_LENGTH),
  };
}
