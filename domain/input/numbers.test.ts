import { parseQuantity } from './numbers';

describe('parseQuantity', () => {
  it.each(['1,000', '1.000', '2,000 workouts'])('returns null for the ambiguous "%s"', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });

  it('parses a decimal comma', () => {
    expect(parseQuantity('1,63 m')).toEqual({ value: 1.63, unit: 'm' });
  });
});
