import { createLocalMember } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';
import {
  countWorkouts,
  getWorkout,
  moveWorkout,
  swapWorkout,
  updateProfile,
} from '@/test/support/planActions';
import { adjustTraining } from '@/test/support/staffActions';

const ANSWERS = { trainingDays: { mon: null, wed: null, fri: null }, minutesPerDay: 30 };
const GYM_WORKOUT_ID = 'gym-in-and-out';

let member;

describe('a workout that she moved from Wednesday to Thursday', () => {
  beforeEach(() => {
    member = createLocalMember(ANSWERS);
    moveWorkout(member, 2, 3);
  });

  it('is not planned twice when her coach replaces Wednesday with Thursday', () => {
    adjustTraining(member, { trainingDays: { mon: null, thu: null, sat: null } }, { day: 1 });
    expect(countWorkouts(member, [2, 3, 4, 5])).toEqual([0, 1, 0, 1]);
  });

  it('stays when her coach only removes Wednesday', () => {
    adjustTraining(member, { trainingDays: { mon: null, fri: null } }, { day: 1 });
    expect(countWorkouts(member, [2, 3, 4])).toEqual([0, 1, 1]);
  });

  it('is not added to Monday’s workout after a pause of both days', () => {
    member.applyAction(buildSavePeriod('pause', 2, 3), { day: 1 });
    expect(countWorkouts(member, [7, 8, 9])).toEqual([1, 0, 1]);
  });
});

describe('a gym workout that she swapped in while Gym is not one of her places', () => {
  beforeEach(() => {
    member = createLocalMember(ANSWERS);
    member.applyAction(buildSavePeriod('away', 7, 13));
    swapWorkout(member, 4, GYM_WORKOUT_ID);
    swapWorkout(member, 9, GYM_WORKOUT_ID);
  });

  it('stays on an ordinary day and an Away day when her coach changes her level', () => {
    adjustTraining(member, { level: 'intermediate' }, { day: 1 });
    expect([4, 9].map((day) => getWorkout(member, day).id)).toEqual([GYM_WORKOUT_ID, GYM_WORKOUT_ID]);
  });

  it.each([{ minutesPerDay: 10 }, { places: ['travel'] }])('is replaced when she saves %j', (changes) => {
    updateProfile(member, changes, { day: 1 });
    expect(getWorkout(member, 4).id).not.toBe(GYM_WORKOUT_ID);
  });
});
