import { catalog } from '@/test/support/catalog';
import { createLocalDevice, deliverActions } from '@/test/support/localDevice';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { adjustTraining, applyStaffAction, STAFF_AUTHORS } from '@/test/support/staffActions';

import { listUnseenStaffEdits } from './edits';
import { parseAction } from '../actions/schema';
import { findById } from '../collections';
import { getMealTarget } from '../meals/items';
import { listSwapRecipes } from '../meals/swaps';

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];

const listWeekWorkoutIds = (member) =>
  WEEK_DAYS.map((day) => member.listItems(day, 'workout').map(({ refId }) => refId));
const listUnseenFields = ({ summary }) => listUnseenStaffEdits(summary).map(({ field }) => field);

describe('adjustTraining', () => {
  it('moves her workouts to the new trainingDays', () => {
    const member = createLocalMember();
    adjustTraining(member, { trainingDays: { mon: null, sat: null } });
    expect(WEEK_DAYS.filter((day) => member.listItems(day, 'workout').length > 0)).toEqual([0, 5]);
  });

  it.each([
    { limits: ['knees', 'wrists'] },
    { pregnancyStatus: 'pregnant', dueDate: getDate(60) },
    { pregnancyStatus: 'postnatal', birthDate: getDate(-21) },
  ])('plans the same workouts as her own change would, for %j', (answers) => {
    const settings = { level: 'advanced', minutesPerDay: 60, trainingDays: { mon: null, tue: null } };
    const [member, control] = [createLocalMember(answers), createLocalMember(answers)];
    adjustTraining(member, settings, { keepsProgram: false });
    control.applyAction({ type: 'updateProfile', changes: settings });
    expect(listWeekWorkoutIds(member)).toEqual(listWeekWorkoutIds(control));
  });

  it.each([{ pregnancyStatus: 'none' }, { limits: [] }, { minutesPerDay: 5 }, { trainingDays: {} }])(
    'refuses the settings %j',
    (settings) => {
      const action = createLocalAction({ type: 'adjustTraining', settings, keepsProgram: true });
      expect(() => parseAction(action)).toThrow('invalidAction');
    },
  );

  it.each([
    ['08:00', 45],
    ['10:00', 10],
  ])('at 09:00 and her offline change at %s give %i minutes', (time, minutesPerDay) => {
    const member = createLocalMember();
    const phone = createLocalDevice('phone', member.state);
    phone.dispatchAction({ type: 'updateProfile', changes: { minutesPerDay: 10 } }, { time });
    adjustTraining(member, { minutesPerDay: 45, level: 'intermediate' }, { time: '09:00' });

    const { profile } = deliverActions(member.state, phone.outbox).summary;
    expect(profile).toMatchObject({ minutesPerDay, level: 'intermediate' });
  });
});

describe('listUnseenStaffEdits', () => {
  it('has the author of each field', () => {
    const member = createLocalMember();
    adjustTraining(member, { level: 'intermediate' });
    adjustTraining(member, { minutesPerDay: 30 }, { specialty: 'nutritionist' });
    expect(listUnseenStaffEdits(member.summary)).toMatchObject([
      { field: 'level', author: STAFF_AUTHORS.trainer },
      { field: 'minutesPerDay', author: STAFF_AUTHORS.nutritionist },
    ]);
  });

  it('includes the program that a change of level starts', () => {
    const member = createLocalMember();
    adjustTraining(member, { level: 'advanced' }, { keepsProgram: false });
    expect(listUnseenFields(member)).toEqual(['level', 'program']);
  });

  it('includes an assigned program', () => {
    const member = createLocalMember();
    applyStaffAction(member, { type: 'startProgram', programId: 'steady-start' });
    expect(listUnseenFields(member)).toEqual(['program']);
  });

  it('omits a field that she has changed since', () => {
    const member = createLocalMember();
    adjustTraining(member, { level: 'intermediate', minutesPerDay: 30 });
    member.applyAction({ type: 'updateProfile', changes: { minutesPerDay: 15 } });
    expect(listUnseenFields(member)).toEqual(['level']);
  });

  it('keeps an edit that is newer than the one marked as seen', () => {
    const member = createLocalMember();
    adjustTraining(member, { level: 'intermediate' });
    const [{ stamp: editStamp }] = member.summary.staffEdits;
    adjustTraining(member, { minutesPerDay: 30 });
    member.applyAction({ type: 'markStaffEditsSeen', editStamp });
    expect(listUnseenFields(member)).toEqual(['minutesPerDay']);
  });

  it('ignores a staffAuthor in her own action', () => {
    const member = createLocalMember();
    member.applyAction({
      type: 'startProgram',
      programId: 'steady-start',
      staffAuthor: STAFF_AUTHORS.trainer,
    });
    expect(listUnseenFields(member)).toEqual([]);
  });
});

describe('planMeal by staff', () => {
  const DINNER = getMealTarget('dinner');

  function swapDinner(member, specialty) {
    const [recipe] = listSwapRecipes(member.state, getDate(0), DINNER, catalog);
    const payload = { type: 'planMeal', date: getDate(0), slot: 'dinner', recipeId: recipe.id };
    applyStaffAction(member, payload, { specialty });
  }

  it.each(['nutritionist', 'trainer'])('sets plannedBy to %s on the meal', (specialty) => {
    const member = createLocalMember();
    swapDinner(member, specialty);
    expect(findById(member.listItems(0, 'meal'), DINNER.id).plannedBy).toBe(specialty);
  });

  it('does not set adjustedByCoach', () => {
    const member = createLocalMember();
    swapDinner(member, 'nutritionist');
    expect(member.summary.enrollment.adjustedByCoach).toBe(false);
  });

  it('does not clear adjustedByCoach', () => {
    const member = createLocalMember();
    adjustTraining(member, { minutesPerDay: 30 });
    swapDinner(member, 'nutritionist');
    expect(member.summary.enrollment.adjustedByCoach).toBe(true);
  });
});
