import { selectDrawnFrames } from './frameSelection';
import { getSquat, STANDING } from '../posing/standingPositions';
import { createCycle } from '../posing/timing';

const stillMotion = createCycle(0, () => STANDING);
const fastMotion = createCycle(0, getSquat);

test('a still is drawn on every fourth frame and on the last', () => {
  expect(selectDrawnFrames([stillMotion], 11)).toEqual([0, 4, 8, 10]);
});

test('every frame is drawn if any figure moves', () => {
  expect(selectDrawnFrames([stillMotion, fastMotion], 5)).toEqual([0, 1, 2, 3, 4]);
});
