import { toDisplayWeight, toWeightKg } from './weight';

it.each(['metric', 'imperial'])('round-trips every quarter of a unit up to 500 in %s units', (units) => {
  const values = Array.from({ length: 2_001 }, (_, index) => index / 4);
  expect(values.map((value) => toDisplayWeight(toWeightKg(value, units), units))).toEqual(values);
});

it('stores 25 lb as 11.34 kg', () => {
  expect(toWeightKg(25, 'imperial')).toBe(11.34);
});

it('shows 20 kg as 44.1 lb', () => {
  expect(toDisplayWeight(20, 'imperial')).toBe(44.1);
});
