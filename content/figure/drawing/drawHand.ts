import { OUTLINE_WIDTH, type Painter } from './painter';
import { createHull, type Shape } from './shapes';
import { cos, lerp, sin } from '../geometry/scalar';
import { toWorld, type Transform } from '../geometry/transform';
import { dot } from '../geometry/vector';
import type { Arm } from '../skeleton/solveArm';

const PALM_LENGTH = 7.6;
const FINGER_OUTLINE_WIDTH = 0.3;

/** From the little finger to the index finger; `offset` is towards the thumb. */
const FINGERS = [
  { offset: -2.4, length: 5.8 },
  { offset: -0.8, length: 7.3 },
  { offset: 0.8, length: 7.9 },
  { offset: 2.4, length: 7.2 },
];

function createFinger(hand: Transform, grip: number, offset: number, length: number): Shape[] {
  const spread = offset * 0.14 * (1 - grip);
  const boneLength = length / 2;
  const middleX = PALM_LENGTH + boneLength * cos(75 * grip);
  const middleY = boneLength * sin(75 * grip);
  const knuckle = toWorld(hand, PALM_LENGTH, 0, offset);
  const middle = toWorld(hand, middleX, middleY, offset + spread);
  const tip = toWorld(
    hand,
    middleX + boneLength * cos(180 * grip),
    middleY + boneLength * sin(180 * grip),
    offset + 2 * spread,
  );
  const radius = lerp(0.85, 1.15, grip);
  return [createHull([knuckle, 1.1], [middle, radius]), createHull([middle, radius], [tip, radius - 0.17])];
}

/** `wristCover` is the end of the forearm, refilled to hide the outline across the wrist. */
export function drawHand(
  painter: Painter,
  arm: Arm,
  wristCover: Shape,
  color: string,
  outlineColor: string,
): void {
  const { hand, grip } = arm;
  const palm = createHull(
    [hand.origin, 2],
    [toWorld(hand, 4.6, 1.4 * grip, 0), lerp(1.8, 3, grip)],
    [toWorld(hand, PALM_LENGTH - 0.6, 0, 2.1), 1.45],
    [toWorld(hand, PALM_LENGTH - 0.6, 0, -2.1), 1.45],
  );
  const thumbTip = toWorld(hand, lerp(8, 6.8, grip), lerp(0.5, 4, grip), lerp(5.4, 3, grip));
  const thumb = createHull([toWorld(hand, 2.6, 0.4, 1.6), 1.45], [thumbTip, 0.9]);
  const fingers = FINGERS.map(({ offset, length }, index) => {
    const isExtended = arm.isPointing && index === FINGERS.length - 1;
    return createFinger(hand, isExtended ? 0 : grip, offset, length);
  });
  const isThumbNear = dot(hand.right, painter.camera.direction) > 0;

  painter.fillShapes([palm, thumb], outlineColor, OUTLINE_WIDTH);
  for (const finger of isThumbNear ? fingers : fingers.reverse()) {
    painter.fillShapes(finger, outlineColor, FINGER_OUTLINE_WIDTH);
    painter.fillShapes(finger, color);
  }
  painter.fillShapes([palm, thumb, wristCover], color);
}
