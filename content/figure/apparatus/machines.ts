import { getGripMidpoint } from './bars';
import {
  createBox,
  createCylinder,
  createFrameTube,
  createPost,
  createTube,
  FRAME_RADIUS,
  type Apparatus,
} from './parts';
import { createWeightStack, STACK_HALF_WIDTH } from './weightStack';
import { atan2 } from '../geometry/scalar';
import { createTransform, toWorld } from '../geometry/transform';
import {
  add,
  addScaled,
  cross,
  getDirection,
  getDistance,
  lerpVector,
  type Vector,
} from '../geometry/vector';
import { ANKLE_HEIGHT } from '../skeleton/dimensions';
import { getGripCentre } from '../skeleton/grip';
import type { Arm } from '../skeleton/solveArm';
import type { Skeleton } from '../skeleton/solveSkeleton';

/** The angle of the leg press's rails above the horizontal. */
export const SLED_INCLINE = 40;
/** The pitch of a foot that is flat on the leg press's plate. */
export const SLED_FOOT_PITCH = -112;

const ROLLER_RADIUS = 5.5;
const ROLLER_LENGTH = 36;
const MAX_LEVER_ANGLE = 100;
const STACK_LIFT_PER_DEGREE = 0.35;
/** The x of the chest press's handles, and the height of her knees on the assist pad, at which the plates touch. */
const CHEST_PRESS_REST_X = 12;
const ASSIST_REST_HEIGHT = 106;

const setZ = ([x, y]: Vector, z: number): Vector => [x, y, z];

export function createRoller(centre: Vector): Apparatus {
  return { heldWeight: [createCylinder('pad', centre, ROLLER_RADIUS, ROLLER_LENGTH)] };
}

/** A handle in each hand, joined to the underside of the seat. */
export function createSeatHandles({ arms: [rightArm, leftArm] }: Skeleton): Apparatus {
  function createHandle(arm: Arm) {
    const grip = getGripCentre(arm);
    return createTube(
      'iron',
      1.5,
      add(grip, [8, 0, 0]),
      add(grip, [-8, 0, 0]),
      add(grip, [-10, -8, -9 * arm.side]),
    );
  }
  return { behindFigure: [createHandle(leftArm)], heldWeight: [createHandle(rightArm)] };
}

/** The rails of an inclined leg press, and the loaded sled that her feet push along them. */
export function createLegPressSled({ pelvis, legs: [rightLeg] }: Skeleton): Apparatus {
  const track = createTransform(pelvis.origin, -SLED_INCLINE);
  const ankle = setZ(rightLeg.end, 0);
  const travel = getDistance(pelvis.origin, ankle);
  const getRailPoint = (distance: number, z: number) => toWorld(track, distance, -30, z);
  const createRail = (z: number) => {
    const [bottom, top] = [getRailPoint(-14, z), getRailPoint(138, z)];
    return createFrameTube(bottom, top, [top[0], FRAME_RADIUS, z], [bottom[0], FRAME_RADIUS, z], bottom);
  };
  const footplateCentre = toWorld(createTransform(ankle, SLED_FOOT_PITCH), 2, -ANKLE_HEIGHT - 1.5, 0);
  const getHornPoint = (z: number) => toWorld(track, travel + 34, -10, z);
  const createCarriage = (z: number) =>
    createTube(
      'iron',
      2.4,
      getHornPoint(z),
      getRailPoint(travel + 4, z),
      getRailPoint(travel + 48, z),
      getHornPoint(z),
      setZ(footplateCentre, z),
    );
  return {
    behindFigure: [
      createCylinder('plate', getHornPoint(-28), 16, 5),
      createRail(-20),
      createCarriage(-20),
      createBox('iron', footplateCentre, [50, 3, 52], SLED_FOOT_PITCH),
    ],
    behindTorso: [
      createRail(20),
      createCarriage(20),
      createCylinder('plate', getHornPoint(28), 16, 5),
      createTube('steel', 2.3, getHornPoint(31), getHornPoint(42)),
    ],
  };
}

/** The lever, roller and stack of a seated leg machine. The roller is on the side to which she pushes. */
export function createLegLever({ legs: [rightLeg] }: Skeleton, movement: 'extension' | 'curl'): Apparatus[] {
  const shinDirection = getDirection(rightLeg.joint, rightLeg.end);
  const shinFront = cross([0, 0, 1], shinDirection);
  const rollerOffset = (movement === 'extension' ? 1 : -1) * (ROLLER_RADIUS + 3);
  const roller = setZ(addScaled(lerpVector(rightLeg.joint, rightLeg.end, 0.84), shinFront, rollerOffset), 0);
  const kneeBend = atan2(-shinDirection[1], shinDirection[0]);
  const lift = STACK_LIFT_PER_DEGREE * (movement === 'curl' ? kneeBend : MAX_LEVER_ANGLE - kneeBend);
  const leverZ = -ROLLER_LENGTH / 2 - 2;
  const pivot = setZ(rightLeg.joint, leverZ);
  const stack = { x: -62, z: leverZ, height: 140 };
  return [
    {
      behindFigure: [
        ...createWeightStack(stack, lift),
        createFrameTube(
          [stack.x + STACK_HALF_WIDTH, FRAME_RADIUS, leverZ],
          [pivot[0] - 18, FRAME_RADIUS, leverZ],
          pivot,
        ),
        createTube('iron', 2, pivot, setZ(roller, leverZ), roller),
        createCylinder('iron', pivot, 8, 3),
      ],
    },
    createRoller(roller),
  ];
}

/** Two levers that hang from an overhead `pivot` to her hands, and the stack behind the seat. */
export function createChestPressLevers(skeleton: Skeleton, pivot: Vector): Apparatus {
  const [rightArm, leftArm] = skeleton.arms;
  const stack = { x: -56, height: pivot[1] };
  function createLever(arm: Arm) {
    const handleEnd = add(getGripCentre(arm), [0, 0, 8 * arm.side]);
    return createTube('iron', 1.9, pivot, setZ(pivot, handleEnd[2]), handleEnd);
  }
  const createHandle = (arm: Arm) =>
    createTube('iron', 1.6, ...[-8, 8].map((z) => add(getGripCentre(arm), [0, 0, z])));
  return {
    behindFigure: [
      createLever(leftArm),
      createHandle(leftArm),
      ...createWeightStack(stack, getGripMidpoint(skeleton)[0] - CHEST_PRESS_REST_X),
      createFrameTube([stack.x, pivot[1], 0], pivot),
    ],
    heldWeight: [createHandle(rightArm)],
    overFigure: [createLever(rightArm)],
  };
}

/** The tower of an assisted pull-up. Its stack falls as the pad under her knees rises. */
export function createAssistTower(skeleton: Skeleton): Apparatus {
  const bar = getGripMidpoint(skeleton);
  const [kneeX, kneeY] = skeleton.legs[0].joint;
  const padCentre: Vector = [kneeX - 10, kneeY - 8, 0];
  const stack = { x: 74, height: bar[1] };
  const columnX = stack.x - STACK_HALF_WIDTH;
  const createBarBracket = (z: number) =>
    createFrameTube([columnX, stack.height, 0], [columnX, stack.height, z], setZ(bar, z));
  const createStep = (z: number) => [
    ...createPost([30, 28, z], 6),
    createBox('iron', [30, 30, z], [24, 4, 16]),
  ];
  return {
    behindFigure: [
      ...createStep(-32),
      createFrameTube([30, FRAME_RADIUS, -32], [columnX, FRAME_RADIUS, 0], [30, FRAME_RADIUS, 32]),
      ...createWeightStack(stack, ASSIST_REST_HEIGHT - kneeY),
      ...createStep(32),
      createBarBracket(-44),
      createTube('iron', 2.4, add(padCentre, [0, -4, 0]), [columnX, padCentre[1] - 4, 0]),
      createBox('iron', [columnX, padCentre[1] - 4, 0], [8, 16, 8]),
      createBox('pad', padCentre, [38, 6, 38]),
    ],
    overFigure: [createBarBracket(44)],
  };
}
