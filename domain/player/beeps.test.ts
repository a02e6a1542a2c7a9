import { shouldPlayBeeps } from './beeps';

describe('shouldPlayBeeps', () => {
  it('is false in a yoga workout', () => {
    expect(shouldPlayBeeps({ style: 'yoga' }, { pattern: 'other' })).toBe(false);
  });

  it.each(['breathing', 'pelvicFloor'])('is false for a %s move in a strength workout', (pattern) => {
    expect(shouldPlayBeeps({ style: 'strength' }, { pattern })).toBe(false);
  });

  it('is true for a core move in a strength workout', () => {
    expect(shouldPlayBeeps({ style: 'strength' }, { pattern: 'core' })).toBe(true);
  });
});
