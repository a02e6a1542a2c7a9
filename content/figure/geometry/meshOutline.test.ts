import { getMeshOutlines } from './meshOutline';

const createMesh = (xValues) => xValues.map((x) => [0, 1, 2].map((y) => [x, y]));

test('the outline of a flat mesh omits its interior vertex', () => {
  // prettier-ignore
  expect(getMeshOutlines(createMesh([0, 1, 2]))).toEqual([
    [[1, 0], [2, 0], [2, 1], [2, 2], [1, 2], [0, 2], [0, 1], [0, 0]],
  ]);
});

test('a back-facing mesh has no outline', () => {
  expect(getMeshOutlines(createMesh([2, 1, 0]))).toEqual([]);
});

test('a back-facing strip splits the outline in two', () => {
  expect(getMeshOutlines(createMesh([0, 2, 1, 3]))).toHaveLength(2);
});
