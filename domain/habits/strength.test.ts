import * as fc from 'fast-check';

import { fromEpochDay } from '../dates';
import { getHighestStrengths, listHabitStrengths } from './strength';

const HABIT_IDS = ['water', 'walk', 'sleep'];

const dateArbitrary = fc.nat(70).map(fromEpochDay);
const summaryArbitrary = fc.record({
  joinedDate: fc.constant(fromEpochDay(0)),
  history: fc.array(fc.record({ habitIds: fc.subarray(HABIT_IDS) }), { minLength: 30, maxLength: 60 }),
  pauseEvents: fc.array(fc.record({ date: dateArbitrary, isOn: fc.boolean() })),
  skippedDates: fc.array(dateArbitrary, { maxLength: 3 }),
});

it('finds in one pass the highest strengths that the daily series give', () => {
  fc.assert(
    fc.property(summaryArbitrary, dateArbitrary, (summary, today) => {
      const series = HABIT_IDS.map((habitId) => listHabitStrengths(summary, habitId, today));
      expect(getHighestStrengths(summary, today)).toEqual({
        current: expect.closeTo(Math.max(...series.map((strengths) => strengths.at(-1))), 12),
        peak: expect.closeTo(Math.max(...series.flat()), 12),
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});
