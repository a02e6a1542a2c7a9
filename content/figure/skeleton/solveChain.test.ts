import { solveChain } from './solveChain';
import { FORWARD } from '../geometry/vector';

test('the joint bends towards the pole when the target is in reach', () => {
  const { joint } = solveChain([0, 8, 0], [0, 0, 0], 5, 5, FORWARD);
  expect(joint).toEqual([3, 4, 0]);
});

test('the miss distance is the shortfall when the target is out of reach', () => {
  const { missDistance } = solveChain([0, 14, 0], [0, 0, 0], 5, 5, FORWARD);
  expect(missDistance).toBeCloseTo(4, 1);
});
