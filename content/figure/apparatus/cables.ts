import { getGripMidpoint } from './bars';
import { createCylinder, createFrameTube, createTube, type Apparatus } from './parts';
import { createWeightStack, STACK_HALF_WIDTH, type WeightStack } from './weightStack';
import { toWorld } from '../geometry/transform';
import { addScaled, getDirection, getDistance, type Vector } from '../geometry/vector';
import { getGripCentre } from '../skeleton/grip';
import type { Arm } from '../skeleton/solveArm';
import type { Leg } from '../skeleton/solveLeg';
import type { Skeleton } from '../skeleton/solveSkeleton';

/** The stack hangs from a moving pulley, so it rises by half of the cable's travel. */
const STACK_TRAVEL_RATIO = 0.5;
const BAND_RADIUS = 1.2;

export interface CableStation {
  /** Stands on the +x side of `pulley`. */
  stack: WeightStack;
  pulley: Vector;
  /** The length of cable beyond `pulley` at which the plates touch. */
  restLength: number;
}

export function createCableStation({ stack, pulley, restLength }: CableStation, cableEnd: Vector): Apparatus {
  const lift = STACK_TRAVEL_RATIO * (getDistance(pulley, cableEnd) - restLength);
  return {
    behindFigure: [
      ...createWeightStack(stack, lift),
      createFrameTube(pulley, [stack.x - STACK_HALF_WIDTH, pulley[1], pulley[2]]),
    ],
    heldWeight: [createTube('cable', 0.6, pulley, cableEnd), createCylinder('iron', pulley, 5, 3)],
  };
}

/** A cable station with a forked handle: one strap of `strapLength` joins each hand to the cable. */
export function createForkedCable(
  station: CableStation,
  skeleton: Skeleton,
  strapLength: number,
): Apparatus[] {
  const [rightArm, leftArm] = skeleton.arms;
  const midpoint = getGripMidpoint(skeleton);
  const halfSpread = getDistance(midpoint, getGripCentre(rightArm));
  const fork = addScaled(
    midpoint,
    getDirection(midpoint, station.pulley),
    Math.sqrt(strapLength ** 2 - halfSpread ** 2),
  );
  const createStrap = (arm: Arm) => [
    createTube('cable', 1.2, fork, getGripCentre(arm)),
    createTube(
      'cable',
      1.6,
      ...[-5.5, 5.5].map((offset) => addScaled(getGripCentre(arm), arm.hand.right, offset)),
    ),
  ];
  return [
    createCableStation(station, fork),
    { behindFigure: createStrap(leftArm), heldWeight: createStrap(rightArm) },
  ];
}

/** A long band that runs from one hand, under both feet, to the other hand. */
export function createBandUnderFeet({
  arms: [rightArm, leftArm],
  legs: [rightLeg, leftLeg],
}: Skeleton): Apparatus {
  const getSoleEdge = (leg: Leg) => toWorld(leg.foot, -4, BAND_RADIUS, leg.side * 5);
  return {
    behindFigure: [
      createTube('band', BAND_RADIUS, getGripCentre(leftArm), getSoleEdge(leftLeg), getSoleEdge(rightLeg)),
    ],
    heldWeight: [createTube('band', BAND_RADIUS, getSoleEdge(rightLeg), getGripCentre(rightArm))],
  };
}
