import * as fc from 'fast-check';

import { LIFT_GOAL, WAIST_GOAL, WEIGHT_GOAL, WORKOUT_GOAL } from '@/test/support/goalActions';
import { getDate } from '@/test/support/localMember';

import { findGoalViolation } from './bounds';
import { toDisplayValue, toStoredValue, UNITS } from '../progress/measures';

const findViolation = (settings, units = 'metric') => findGoalViolation(settings, getDate(0), units);

describe('a weight goal', () => {
  it('accepts a reduction of exactly 10% at exactly 1% a week', () => {
    expect(findViolation({ ...WEIGHT_GOAL, targetValue: 63, targetDate: getDate(70) })).toBeUndefined();
  });

  it('accepts the same bounds typed in lb', () => {
    const [currentValue, targetValue] = [150, 135].map((lb) => toStoredValue(lb, 'weightKg', 'imperial'));

    expect(
      findViolation({ ...WEIGHT_GOAL, currentValue, targetValue, targetDate: getDate(70) }),
    ).toBeUndefined();
  });

  it('names the lowest target for a reduction of over 10%', () => {
    expect(findViolation({ ...WEIGHT_GOAL, targetValue: 62.99 })).toEqual({
      field: 'targetValue',
      rule: 'maxReduction',
      nearestValue: 63,
    });
  });

  it('names the weight at a BMI of 18.5 when that bound is the higher', () => {
    expect(findViolation({ ...WEIGHT_GOAL, currentValue: 52, targetValue: 49.1 })).toMatchObject({
      rule: 'minBmi',
      nearestValue: 49.2,
    });
  });

  it('rejects an increase that ends under a BMI of 18.5', () => {
    expect(findViolation({ ...WEIGHT_GOAL, currentValue: 45, targetValue: 47 }).rule).toBe('minBmi');
  });

  it('rounds the nearest target up to a tenth of her unit', () => {
    const { nearestValue } = findViolation({ ...WEIGHT_GOAL, targetValue: 50 }, 'imperial');

    expect(toDisplayValue(nearestValue, 'weightKg', 'imperial')).toBe(138.9);
  });

  it.each([63, 77])('names the earliest date for a target of %d kg at over 1%% a week', (targetValue) => {
    expect(findViolation({ ...WEIGHT_GOAL, targetValue, targetDate: getDate(69) })).toEqual({
      field: 'targetDate',
      rule: 'maxPace',
      nearestDate: getDate(70),
    });
  });

  it('rejects her current weight as the target', () => {
    expect(findViolation({ ...WEIGHT_GOAL, targetValue: 70 }).rule).toBe('noChange');
  });

  it('never names a nearest value or date that breaks the same field’s bounds', () => {
    const weightArbitrary = fc.integer({ min: 4_000, max: 15_000 }).map((value) => value / 100);
    const settingsArbitrary = fc.record({
      kind: fc.constant('weightKg'),
      currentValue: weightArbitrary,
      targetValue: weightArbitrary,
      heightCm: fc.integer({ min: 140, max: 180 }),
      targetDate: fc.integer({ min: -5, max: 400 }).map(getDate),
    });

    fc.assert(
      fc.property(settingsArbitrary, fc.constantFrom(...UNITS), (settings, units) => {
        const targetValue = findViolation(settings, units)?.nearestValue ?? settings.targetValue;
        const targetDate = findViolation({ ...settings, targetValue })?.nearestDate ?? settings.targetDate;

        expect([undefined, 'noChange']).toContain(
          findViolation({ ...settings, targetValue, targetDate })?.rule,
        );
      }),
      { seed: 20270104, numRuns: 500 },
    );
  });
});

it('limits a measurement goal to a reduction of 10%', () => {
  expect(findViolation({ ...WAIST_GOAL, targetValue: 60 })).toMatchObject({ nearestValue: 75.6 });
});

it('limits a workout goal to one workout a day', () => {
  expect(findViolation({ ...WORKOUT_GOAL, targetValue: 100 })).toMatchObject({ nearestDate: getDate(100) });
});

it('names the highest target when no allowed date is late enough', () => {
  expect(findViolation({ ...WORKOUT_GOAL, targetValue: 1e12 })).toMatchObject({ nearestValue: 365 });
});

it('rejects a lift target that is not above her current weight', () => {
  expect(findViolation({ ...LIFT_GOAL, targetValue: 5 }).rule).toBe('noIncrease');
});

it.each([
  [0, 1],
  [366, 365],
])('names the nearest date for a target date %d days ahead', (day, nearestDay) => {
  expect(findViolation({ ...LIFT_GOAL, targetDate: getDate(day) }).nearestDate).toBe(getDate(nearestDay));
});
