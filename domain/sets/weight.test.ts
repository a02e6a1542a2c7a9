import { toDisplayWeight, toWeightKg } from './weight';

it.each(['metric', 'imperial'])('round-trips every quarter of a unit up to 500 in %s units', (units) => {
  const values = Array.from({ length: 2_001 }, (_, index) => index / 4);
  expect(values.map((value) => toDisplayWeight(toWeightKg(value, units), units))).toEqual(values);
});

it.each(['metric', 'imperial'])('round-trips every tenth of a unit up to 500 in %s units', (units) => {
  const values = Array.from({ length: 5_001 }, (_, index) => index / 10);
  expect(values.map((value) => toDisplayWeight(toWeightKg(value, units), units))).toEqual(values);
});

it('stores 25 lb as 11.34 kg', () => {
  expect(toWeightKg(25, 'imperial')).toBe(11.34);
});

it.each([
  [20, 'imperial', 44.1],
  [32.5, 'imperial', 71.7],
  [11.34, 'metric', 11.3],
])('rounds a converted load of %d kg in %s units to %d', (weightKg, units, expected) => {
  expect(toDisplayWeight(weightKg, units)).toBe(expected);
});
