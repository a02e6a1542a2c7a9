import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkout, getWorkoutItem, swapWorkout, updateProfile } from '@/test/support/planActions';

import { createTickAction } from '../actions/payloads';

describe('a profile change', () => {
  it('rebuilds unfinished meals for her new diet', () => {
    const member = createLocalMember({ diet: 'highProtein' });
    updateProfile(member, { diet: 'vegan' });
    const recipes = [0, 14]
      .flatMap((day) => member.listItems(day, 'meal'))
      .map((meal) => catalog.recipes.find(meal.refId));
    expect(new Set(recipes.map((recipe) => recipe.diets.includes('vegan')))).toEqual(new Set([true]));
  });

  it('leaves done items as they are', () => {
    const member = createLocalMember({ diet: 'highProtein' });
    ['meal', 'workout'].forEach((type) => member.tickItem(0, type));
    const listDoneItems = () => member.readDay(0).items.filter((item) => item.done);
    const expected = listDoneItems();
    updateProfile(member, { diet: 'vegan', pregnancyStatus: 'pregnant' });
    expect(listDoneItems()).toEqual(expected);
  });

  it('leaves past days as they are', () => {
    const member = createLocalMember();
    const expected = member.readDay(0);
    updateProfile(member, { diet: 'vegan', level: 'advanced' }, { day: 1 });
    expect(member.readDay(0)).toEqual(expected);
  });

  it('keeps her program when it still serves a goal of hers', () => {
    const member = createLocalMember({ goals: ['buildMuscle'] });
    updateProfile(member, { goals: ['stress', 'buildMuscle'], minutesPerDay: 30 }, { day: 3 });
    expect(member.summary.enrollment.startDate).toBe(getDate(0));
  });

  it('keeps a coach’s swap through a change of program', () => {
    const member = createLocalMember();
    swapWorkout(member, 2, 'five-minute-wake-up', { actor: 'coach' });
    updateProfile(member, { level: 'advanced' });
    expect(member.listItems(2, 'workout')).toMatchObject([
      { refId: 'five-minute-wake-up', plannedBy: 'coach' },
    ]);
  });

  it('drops a coach’s swap that has become unsafe', () => {
    const member = createLocalMember();
    swapWorkout(member, 2, 'full-body-foundations', { actor: 'coach' });
    updateProfile(member, { pregnancyStatus: 'pregnant' });
    expect(getWorkout(member, 2).pregnancySafe).toBe(true);
  });
});

describe('an unsafe workout from before she became pregnant', () => {
  function createMemberWithUnsafeWorkout() {
    const member = createLocalMember();
    swapWorkout(member, 0, 'full-body-foundations');
    return member;
  }
  const listTodaysWorkoutIds = (member) => member.listItems(0, 'workout').map((item) => item.refId);

  it('leaves Today when she unticks it', () => {
    const member = createMemberWithUnsafeWorkout();
    const item = getWorkoutItem(member, 0);
    member.tickItem(0, 'workout');
    updateProfile(member, { pregnancyStatus: 'pregnant' });
    member.applyAction(createTickAction(getDate(0), item, false));
    expect(listTodaysWorkoutIds(member)).not.toContain('full-body-foundations');
  });

  it('does not return when she flies west into its date', () => {
    const member = createMemberWithUnsafeWorkout();
    updateProfile(member, { pregnancyStatus: 'pregnant' }, { day: 1, time: '00:30' });
    member.applyAction({ type: 'openDay' }, { zone: 'Pacific/Honolulu', time: '23:00' });
    expect(listTodaysWorkoutIds(member)).not.toContain('full-body-foundations');
  });
});

it('counts a coach’s swap that outlasted a change of program towards the new one', () => {
  const member = createLocalMember();
  swapWorkout(member, 0, 'five-minute-wake-up', { actor: 'coach' });
  updateProfile(member, { level: 'advanced' });
  member.tickItem(0, 'workout');
  expect(member.summary.enrollment.completedWorkouts).toHaveLength(1);
});

it('replaces a planned workout that a new catalogue withdraws', () => {
  const member = createLocalMember();
  const withdrawnId = getWorkout(member, 2).id;
  const newCatalog = createTestCatalog(
    { workouts: catalog.workouts.list().filter(({ id }) => id !== withdrawnId) },
    'next',
  );
  member.applyAction({ type: 'openDay' }, { catalog: newCatalog });
  expect(getWorkout(member, 2).id).not.toBe(withdrawnId);
});

describe('a workout that she unticks after a change of plan', () => {
  function untickAfter(change) {
    const member = createLocalMember({ level: 'advanced', minutesPerDay: 60 });
    const item = getWorkoutItem(member, 0);
    member.tickItem(0, 'workout');
    member.applyAction(change);
    member.applyAction(createTickAction(getDate(0), item, false));
    return member.listItems(0, 'workout').map(({ refId }) => catalog.workouts.find(refId));
  }

  it('is removed with its program', () => {
    expect(untickAfter({ type: 'updateProfile', changes: { level: 'beginner' } })).toEqual([]);
  });

  it('is shortened to her new minutes', () => {
    expect(untickAfter({ type: 'updateProfile', changes: { minutesPerDay: 10 } })).toMatchObject([
      { minutes: 10 },
    ]);
  });

  it('leaves a paused day', () => {
    expect(untickAfter({ type: 'setPaused', isPaused: true })).toEqual([]);
  });
});

it.each([
  { type: 'adoptHabit', habitId: 'stretch', customTitle: 'Stretch' },
  { type: 'updateProfile', changes: { diet: 'vegan' } },
])('%j after a swap changes no coming workout', (payload) => {
  const member = createLocalMember({ minutesPerDay: 45 });
  const listWorkoutIds = () => [0, 2, 4].map((day) => getWorkout(member, day).id);
  swapWorkout(member, 0, 'five-minute-wake-up');
  const expected = listWorkoutIds();
  member.applyAction(payload);
  expect(listWorkoutIds()).toEqual(expected);
});
