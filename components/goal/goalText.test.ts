import { WAIST_GOAL, WORKOUT_GOAL } from '@/test/support/goalActions';
import { getDate } from '@/test/support/localMember';

import { describePace } from './goalText';

describe('describePace', () => {
  it('gives the weekly change in her unit', () => {
    expect(describePace(WAIST_GOAL, getDate(0), 'imperial')).toBe('That’s about 0.2 in a week.');
  });

  it.each([
    { ...WAIST_GOAL, targetValue: 83 },
    { ...WORKOUT_GOAL, targetValue: 1, targetDate: getDate(365) },
  ])('returns undefined for a $kind pace that rounds to zero', (settings) => {
    expect(describePace(settings, getDate(0), 'imperial')).toBeUndefined();
  });
});
