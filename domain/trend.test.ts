import { getSmoothedValue } from './trend';

const createDailyPoints = (getValue) =>
  Array.from({ length: 30 }, (_, epochDay) => ({ epochDay, value: getValue(epochDay) }));

it('returns the value of a single point', () => {
  expect(getSmoothedValue([{ epochDay: 5, value: 70 }], 5)).toBe(70);
});

it('does not lag behind a steady change', () => {
  const points = createDailyPoints((day) => 70 - day / 10);

  expect(getSmoothedValue(points, 29)).toBeCloseTo(67.1, 1);
});

it('removes alternating noise', () => {
  const points = createDailyPoints((day) => (day % 2 === 0 ? 69 : 71));

  expect(getSmoothedValue(points, 15)).toBeCloseTo(70, 1);
});

it('ignores a point from a year earlier', () => {
  const points = [
    { epochDay: 0, value: 90 },
    { epochDay: 365, value: 70 },
  ];

  expect(getSmoothedValue(points, 365)).toBeCloseTo(70);
});
