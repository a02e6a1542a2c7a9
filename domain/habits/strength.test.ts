import * as fc from 'fast-check';

import { fromEpochDay, toEpochDay } from '../dates';
import { createMemberHabit } from './memberHabits';
import { getHighestStrengths, listHabitStrengths } from './strength';
import { createExcusedDayPredicate } from '../member/history';
import { WEEKDAYS } from '../member/trainingDays';

const HABIT_IDS = ['water', 'walk', 'sleep'];
const ADOPTION_EVENT = { date: fromEpochDay(0), isOn: true };

const dateArbitrary = fc.nat(70).map(fromEpochDay);
const toggleEventsArbitrary = fc.array(fc.record({ date: dateArbitrary, isOn: fc.boolean() }));
const scheduleArbitrary = fc.oneof(
  fc.constant({ kind: 'daily' }),
  fc.subarray([...WEEKDAYS], { minLength: 1 }).map((weekdays) => ({ kind: 'weekdays', weekdays })),
  fc.integer({ min: 1, max: 7 }).map((timesPerWeek) => ({ kind: 'weekly', timesPerWeek })),
);
const editsArbitrary = fc.array(
  fc.record({ date: dateArbitrary, changes: fc.record({ schedule: scheduleArbitrary }) }),
  { maxLength: 3 },
);

/** `habitFields` maps fields of a habit to their arbitraries. */
function createSummaryArbitrary(habitFields) {
  const habitArbitraries = HABIT_IDS.map((id) =>
    fc
      .record(habitFields)
      .map((fields) => ({ ...createMemberHabit(id, id), events: [ADOPTION_EVENT], ...fields })),
  );
  return fc.record({
    joinedDate: fc.constant(fromEpochDay(0)),
    habits: fc.tuple(...habitArbitraries),
    history: fc.array(fc.record({ habitIds: fc.subarray(HABIT_IDS) }), { minLength: 30, maxLength: 60 }),
    pauseEvents: toggleEventsArbitrary,
    periodEvents: fc.constant([]),
    skippedDates: fc.array(dateArbitrary, { maxLength: 3 }),
  });
}

/** The formula of release 1.0, in which every habit is daily. */
function listVersion1Strengths(summary, habitId, today) {
  const retention = 0.5 ** (1 / 13);
  const isExcused = createExcusedDayPredicate(summary);
  let strength = 0;
  return Array.from({ length: Math.max(toEpochDay(today) + 1, summary.history.length) }, (_, index) => {
    if (summary.history[index]?.habitIds.includes(habitId)) strength = strength * retention + (1 - retention);
    else if (index < toEpochDay(today) && !isExcused(index)) strength *= retention;
    return strength;
  });
}

it('gives a habit with no edits the strengths of release 1.0', () => {
  fc.assert(
    fc.property(
      createSummaryArbitrary({ events: toggleEventsArbitrary }),
      dateArbitrary,
      (summary, today) => {
        expect(listHabitStrengths(summary, 'walk', today)).toEqual(
          listVersion1Strengths(summary, 'walk', today),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

it('finds the highest current strength on any schedule', () => {
  fc.assert(
    fc.property(createSummaryArbitrary({ edits: editsArbitrary }), dateArbitrary, (summary, today) => {
      const strengths = HABIT_IDS.map((habitId) => listHabitStrengths(summary, habitId, today).at(-1));
      expect(getHighestStrengths(summary, today).current).toBe(Math.max(...strengths));
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('finds the peak strength among active and dropped habits', () => {
  fc.assert(
    fc.property(
      createSummaryArbitrary({ events: toggleEventsArbitrary }),
      dateArbitrary,
      (summary, today) => {
        const strengths = HABIT_IDS.flatMap((habitId) => listHabitStrengths(summary, habitId, today));
        expect(getHighestStrengths(summary, today).peak).toBe(Math.max(...strengths));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
