import {
  LIFT_GOAL,
  logWeight,
  readProgress,
  saveGoal,
  WAIST_GOAL,
  WEIGHT_GOAL,
  WORKOUT_GOAL,
} from '@/test/support/goalActions';
import { createLocalDevice, deliverActions } from '@/test/support/localDevice';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { getGoalProgress } from './progress';

const PREGNANCY = { pregnancyStatus: 'pregnant' };
const BIRTH = { pregnancyStatus: 'postnatal', birthDate: getDate(10), hadCaesarean: false };
const CHECK = { hasHadPostnatalCheck: true };

let member;

const updateProfile = (changes, day) => member.applyAction({ type: 'updateProfile', changes }, { day });
const readStatus = (day) => readProgress(member, day).status;

beforeEach(() => {
  member = createLocalMember();
});

it.each([WEIGHT_GOAL, WAIST_GOAL, LIFT_GOAL])('suspends a $kind goal in pregnancy', (settings) => {
  saveGoal(member, settings);
  updateProfile(PREGNANCY, 5);

  expect(readStatus(5)).toBe('suspended');
});

it('keeps a workout goal active in pregnancy', () => {
  saveGoal(member, WORKOUT_GOAL);
  updateProfile(PREGNANCY, 5);

  expect(readStatus(5)).toBe('active');
});

it('keeps a goal active when her unchanged status is saved again', () => {
  saveGoal(member, WEIGHT_GOAL);
  updateProfile({ pregnancyStatus: 'none' }, 5);

  expect(readStatus(5)).toBe('active');
});

it('keeps a goal reached that she reached before her pregnancy', () => {
  saveGoal(member, WEIGHT_GOAL);
  logWeight(member, 70, 64);
  updateProfile(PREGNANCY, 75);

  expect(readStatus(75)).toBe('reached');
});

it('suspends a goal from a device that had not received her pregnancy', () => {
  const tablet = createLocalDevice('tablet', member.state);
  updateProfile(PREGNANCY, 1);
  tablet.dispatchAction({ type: 'saveGoal', goalSettings: WEIGHT_GOAL }, { day: 2 });

  expect(getGoalProgress(deliverActions(member.state, tablet.outbox), getDate(2)).status).toBe('suspended');
});

describe('a suspended weight goal', () => {
  beforeEach(() => {
    saveGoal(member, WEIGHT_GOAL);
    updateProfile(PREGNANCY, 5);
  });

  it('is not reached by a weight logged in pregnancy', () => {
    logWeight(member, 8, 64);

    expect(readStatus(8)).toBe('suspended');
  });

  it('stays suspended after the birth until she records her check', () => {
    updateProfile(BIRTH, 10);

    expect(readStatus(80)).toBe('suspended');
  });

  it('stays suspended for six weeks after the birth, even with her check', () => {
    updateProfile({ ...BIRTH, ...CHECK }, 10);

    expect([51, 52].map(readStatus)).toEqual(['suspended', 'resumable']);
  });

  it('stays suspended for the first six weeks of the gentle plan', () => {
    member.applyAction({ type: 'leavePerinatalPlan' }, { day: 10 });

    expect([51, 52].map(readStatus)).toEqual(['suspended', 'resumable']);
  });

  describe('after her check', () => {
    beforeEach(() => {
      updateProfile(BIRTH, 10);
      updateProfile(CHECK, 60);
    });

    it('does not resume by itself', () => {
      expect(readStatus(60)).toBe('resumable');
    });

    it('cannot be saved again with a date that now needs over 1% a week', () => {
      expect(member.tryAction({ type: 'saveGoal', goalSettings: WEIGHT_GOAL }, { day: 60 })).toBe(
        'goalOutOfBounds',
      );
    });

    it('restarts from her current weight when she saves it again', () => {
      saveGoal(member, { ...WEIGHT_GOAL, currentValue: 76, targetValue: 70, targetDate: getDate(200) }, 60);

      expect(readProgress(member, 60)).toMatchObject({
        status: 'active',
        goal: { start: { date: getDate(60), value: 76 } },
      });
    });
  });
});
