import {
  LIFT_GOAL,
  logLift,
  logWeight,
  logWorkout,
  readProgress,
  saveGoal,
  WEIGHT_GOAL,
  WORKOUT_GOAL,
} from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { findDelayedDate, getGoalProgress, getWeekGoalProgress } from './progress';

let member;

beforeEach(() => {
  member = createLocalMember();
});

describe('a weight goal', () => {
  beforeEach(() => saveGoal(member, WEIGHT_GOAL));

  it('starts at her current weight', () => {
    expect(readProgress(member, 0)).toMatchObject({ status: 'active', value: 70, ratio: expect.closeTo(0) });
  });

  it('follows a steady decrease', () => {
    [69.5, 69, 68.5].forEach((weightKg, index) => logWeight(member, 7 * (index + 1), weightKg));

    expect(readProgress(member, 21).ratio).toBeCloseTo(0.25, 2);
  });

  it('damps a single outlier', () => {
    for (let day = 1; day < 21; day += 1) logWeight(member, day, 70);
    logWeight(member, 21, 72);

    expect(readProgress(member, 21).value).toBeLessThan(70.5);
  });

  it('is reached on the date of the first reading at the target', () => {
    logWeight(member, 70, 64);

    expect(readProgress(member, 75)).toMatchObject({ status: 'reached', reachedDate: getDate(70) });
  });

  it('stays reached after a higher reading', () => {
    logWeight(member, 70, 64);
    logWeight(member, 71, 64.6);

    expect(readProgress(member, 71).status).toBe('reached');
  });

  it('is active again once she corrects the entry that reached it', () => {
    logWeight(member, 7, 59.5, 'entry');
    logWeight(member, 7, 69.5, 'entry');

    expect(readProgress(member, 7).status).toBe('active');
  });

  it('is not reached by a reading from before she changed the target', () => {
    logWeight(member, 28, 67);
    saveGoal(member, { ...WEIGHT_GOAL, currentValue: 69, targetValue: 67.5 }, 42);

    expect(readProgress(member, 42).status).toBe('active');
  });

  it('is overdue from the day after its date', () => {
    expect([83, 84].map((day) => readProgress(member, day).status)).toEqual(['active', 'overdue']);
  });

  it('can be reached after its date', () => {
    logWeight(member, 90, 63.8);

    expect(readProgress(member, 90).status).toBe('reached');
  });

  it('has a delayed date once the maximum pace misses its own by over a week', () => {
    const findDate = (day) => findDelayedDate(readProgress(member, day), getDate(day));

    expect([30, 31].map(findDate)).toEqual([undefined, getDate(91)]);
  });
});

describe('a workout goal', () => {
  it('counts the workouts from its start date', () => {
    [0, 1].forEach((day) => logWorkout(member, day));
    saveGoal(member, WORKOUT_GOAL, 1);
    logWorkout(member, 2);

    expect(readProgress(member, 2).value).toBe(2);
  });

  it('is reached on the date of the last workout that it needs', () => {
    saveGoal(member, { ...WORKOUT_GOAL, targetValue: 2 });
    [1, 3, 5].forEach((day) => logWorkout(member, day));

    expect(readProgress(member, 5).reachedDate).toBe(getDate(3));
  });
});

describe('a lift goal', () => {
  beforeEach(() => saveGoal(member, LIFT_GOAL));

  it('follows the heaviest set of her latest session', () => {
    logLift(member, 7, 8);

    expect(readProgress(member, 7)).toMatchObject({ value: 8, ratio: 0.25 });
  });

  it('decodes no set log of a year before its start', () => {
    logLift(member, 7, 8);
    const earlierYear = { year: '2020', versions: [], encodedSetLogs: 'invalid JSON' };
    const state = { ...member.state, progress: { ...member.state.progress, 2020: earlierYear } };

    expect(getGoalProgress(state, getDate(7)).value).toBe(8);
  });

  it('is reached by a set at the target weight', () => {
    logLift(member, 60, 14);

    expect(readProgress(member, 60).status).toBe('reached');
  });
});

describe('getWeekGoalProgress', () => {
  const readWeek = (weekIndex) => getWeekGoalProgress(member.state, getDate(7 * weekIndex));

  beforeEach(() => {
    saveGoal(member, { ...WORKOUT_GOAL, targetValue: 2 }, 7);
    [8, 15].forEach((day) => logWorkout(member, day));
  });

  it('is null for a week before the goal', () => {
    expect(readWeek(0)).toBeNull();
  });

  it('ignores the readings of later weeks', () => {
    expect(readWeek(1)).toMatchObject({ status: 'active', value: 1 });
  });

  it('reports a reached goal only in the week that reached it', () => {
    expect([readWeek(2)?.status, readWeek(3)]).toEqual(['reached', null]);
  });
});
