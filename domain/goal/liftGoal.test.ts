import { catalog } from '@/test/support/catalog';
import { LIFT_GOAL, logLift, saveGoal } from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';
import { updateProfile } from '@/test/support/planActions';

import { listGoalLifts } from './draft';
import { findWeeklyStep } from './weeklyStep';

let member;

const findStep = (day) => findWeeklyStep(member.state, member.summary.goal, getDate(day), catalog);
const listLiftIds = (day) => listGoalLifts(member.state, getDate(day), catalog).map(({ id }) => id);

beforeEach(() => {
  member = createLocalMember({ level: 'intermediate', equipment: ['dumbbells'] });
  saveGoal(member, { ...LIFT_GOAL, targetDate: getDate(27) });
});

it('steps to the next weight that she owns', () => {
  updateProfile(member, { ownedWeightsKg: { dumbbells: [6, 8, 14], kettlebell: [] } });
  expect(findStep(0).targetValue).toBe(8);
});

describe.each(['away', 'lowEnergy'])('in a week of kind %s', (kind) => {
  beforeEach(() => member.applyAction(buildSavePeriod(kind, 7, 13)));

  it('has no step', () => {
    expect(findStep(9)).toBeNull();
  });

  it('lists the same lifts as on an ordinary day', () => {
    expect(listLiftIds(9)).toEqual(listLiftIds(0));
  });
});

describe('after a break of three weeks', () => {
  beforeEach(() => {
    saveGoal(member, LIFT_GOAL);
    logLift(member, 0, 10);
    logLift(member, 23, 9);
  });

  it('has no step in the week of her first session', () => {
    expect([21, 24].map(findStep)).toEqual([null, null]);
  });

  it('steps from the reduced weight in the next week', () => {
    expect(findStep(28)).toMatchObject({ fromValue: 9, targetValue: 10 });
  });
});
