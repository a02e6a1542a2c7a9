import { addScaled, cross, getDirection, getDistance, orthonormalize, type Vector } from '../geometry/vector';

export interface Chain {
  root: Vector;
  joint: Vector;
  end: Vector;
  hingeAxis: Vector;
  /** Distance by which `end` falls short of the target. */
  missDistance: number;
}

/** Two-bone inverse kinematics. The joint bends towards `poleDirection`. */
export function solveChain(
  root: Vector,
  target: Vector,
  upperLength: number,
  lowerLength: number,
  poleDirection: Vector,
): Chain {
  const direction = getDirection(root, target);
  const targetDistance = getDistance(root, target);
  const reach = Math.min(targetDistance, upperLength + lowerLength - 0.01);
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + reach ** 2) / (2 * reach);
  const radialOffset = Math.sqrt(Math.max(0, upperLength ** 2 - axialOffset ** 2));
  const bendDirection = orthonormalize(poleDirection, direction);
  return {
    root,
    joint: addScaled(addScaled(root, direction, axialOffset), bendDirection, radialOffset),
    end: addScaled(root, direction, reach),
    hingeAxis: cross(direction, bendDirection),
    missDistance: targetDistance - reach,
  };
}
