import { catalog } from '@/test/support/catalog';
import {
  LIFT_GOAL,
  logLift,
  logWeight,
  logWorkout,
  saveGoal,
  WEIGHT_GOAL,
  WORKOUT_GOAL,
} from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { findWeeklyStep } from './weeklyStep';

let member;

const findStep = (day) => findWeeklyStep(member.state, member.summary.goal, getDate(day), catalog);

beforeEach(() => {
  member = createLocalMember();
});

describe('a weight goal', () => {
  beforeEach(() => saveGoal(member, WEIGHT_GOAL));

  it('divides the remaining change among the remaining weeks', () => {
    expect(findStep(0)).toEqual({ fromValue: 70, targetValue: 69.5, endDate: getDate(6), isMet: false });
  });

  it('keeps its target when she logs a weight during the week', () => {
    logWeight(member, 3, 70.8);

    expect(findStep(3).targetValue).toBe(69.5);
  });

  it('is met by a reading at its target', () => {
    logWeight(member, 5, 69.5);

    expect(findStep(5).isMet).toBe(true);
  });

  it('stays within 1% when she is behind', () => {
    logWeight(member, 76, 70);

    expect(findStep(77).targetValue).toBe(69.3);
  });

  it('stays within 1% of a last reading that is above her trend', () => {
    for (let day = 60; day < 76; day += 1) logWeight(member, day, 68);
    logWeight(member, 76, 70);

    expect(findStep(77).targetValue).toBe(69.3);
  });

  it('is prorated in the week in which she changes the goal', () => {
    saveGoal(member, { ...WEIGHT_GOAL, targetValue: 63, targetDate: getDate(82) }, 12);

    expect(findStep(12).targetValue).toBe(69.9);
  });

  it('has no step for a week before its latest change', () => {
    saveGoal(member, { ...WEIGHT_GOAL, targetValue: 66 }, 12);

    expect(findStep(6)).toBeNull();
  });

  it('has no step in a paused week', () => {
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 6 });

    expect(findStep(8)).toBeNull();
  });
});

it.each([70, 70.25])('has no step from %s kg if the week’s share rounds to zero', (currentValue) => {
  saveGoal(member, { ...WEIGHT_GOAL, currentValue, targetValue: 68 }, 6);

  expect(findStep(6)).toBeNull();
});

it('raises the target of a weight increase', () => {
  saveGoal(member, { ...WEIGHT_GOAL, currentValue: 50, targetValue: 53.6 });

  expect(findStep(0).targetValue).toBe(50.3);
});

describe('a workout goal', () => {
  beforeEach(() => saveGoal(member, WORKOUT_GOAL));

  it('is met by the week’s share of the workouts', () => {
    [0, 2, 4].forEach((day) => logWorkout(member, day));

    expect([findStep(2).isMet, findStep(4).isMet]).toEqual([false, true]);
  });

  it('asks for at most one workout a day', () => {
    expect(findStep(77)).toMatchObject({ fromValue: 0, targetValue: 7 });
  });

  it('still counts the week’s workouts after she changes the goal', () => {
    logWorkout(member, 7);
    saveGoal(member, { ...WORKOUT_GOAL, currentValue: 1, targetValue: 22 }, 9);

    expect(findStep(9)).toMatchObject({ fromValue: 0, targetValue: 2 });
  });
});

describe('a lift goal', () => {
  it('keeps her weight while the week’s share is under half an increment', () => {
    saveGoal(member, { ...LIFT_GOAL, targetValue: 8 });

    expect(findStep(0).targetValue).toBe(6);
  });

  it('rises by at most one increment', () => {
    saveGoal(member, LIFT_GOAL);
    logLift(member, 76, 8);

    expect(findStep(77).targetValue).toBe(9);
  });

  it('has no step for a barbell lift after her postnatal check', () => {
    member = createLocalMember({ pregnancyStatus: 'postnatal', hasHadPostnatalCheck: true });
    saveGoal(member, { ...LIFT_GOAL, moveId: 'barbell-back-squat' });

    expect(findStep(0)).toBeNull();
  });

  it('ends on the goal’s date in its last week', () => {
    saveGoal(member, { ...LIFT_GOAL, targetDate: getDate(9) });

    expect(findStep(8).endDate).toBe(getDate(9));
  });
});
