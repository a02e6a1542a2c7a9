import { createBox, createFrameTube, createTube, FRAME_RADIUS, type ApparatusPart } from './parts';

export const STACK_HALF_WIDTH = 19;

const PLATE_COUNT = 10;
const SELECTED_PLATE_COUNT = 4;
const PLATE_SPACING = 4.6;
const BOTTOM_PLATE_HEIGHT = 9;

export interface WeightStack {
  x: number;
  z?: number;
  height: number;
}

/** A framed stack whose selected plates are raised by `lift`. */
export function createWeightStack({ x, z = 0, height }: WeightStack, lift: number): ApparatusPart[] {
  const firstSelectedIndex = PLATE_COUNT - SELECTED_PLATE_COUNT;
  const getPlateHeight = (index: number) =>
    BOTTOM_PLATE_HEIGHT + index * PLATE_SPACING + (index >= firstSelectedIndex ? lift : 0);
  const [startX, endX] = [x - STACK_HALF_WIDTH, x + STACK_HALF_WIDTH];
  const pinHeight = getPlateHeight(firstSelectedIndex);
  return [
    ...[startX, endX].map((footX) =>
      createFrameTube([footX, FRAME_RADIUS, z - 20], [footX, FRAME_RADIUS, z + 20]),
    ),
    ...[x - 8, x + 8].map((rodX) => createTube('steel', 0.6, [rodX, FRAME_RADIUS, z], [rodX, height, z])),
    createTube('cable', 0.5, [x, getPlateHeight(PLATE_COUNT - 1), z], [x, height, z]),
    createFrameTube(
      [startX, FRAME_RADIUS, z],
      [startX, height, z],
      [endX, height, z],
      [endX, FRAME_RADIUS, z],
      [startX, FRAME_RADIUS, z],
    ),
    ...Array.from({ length: PLATE_COUNT }, (_, index) =>
      createBox('iron', [x, getPlateHeight(index), z], [25, PLATE_SPACING - 0.9, 10]),
    ),
    createTube('band', 1.3, [x, pinHeight, z + 5], [x, pinHeight, z + 7]),
  ];
}
