import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { findLatestMissedWorkout, listSwapOptions } from './alternatives';
import { getPercentComplete } from './enrollment';
import { findNextProgram } from './programOverview';
import { createTickAction } from '../actions/payloads';

// Her program has workouts on days 0, 2 and 4 of its first week.
const getWorkoutItem = (member, day) => member.listItems(day, 'workout')[0];
const getWorkout = (member, day) => catalog.workouts.find(getWorkoutItem(member, day).refId);
const updateProfile = (member, changes, options) =>
  member.applyAction({ type: 'updateProfile', changes }, options);
const swapWorkout = (member, day, workoutId, options) =>
  member.tryAction(
    { type: 'swapWorkout', date: getDate(day), itemId: getWorkoutItem(member, day).id, workoutId },
    options,
  );
const moveWorkout = (member, day, toDay, options) =>
  member.tryAction(
    {
      type: 'moveWorkout',
      date: getDate(day),
      itemId: getWorkoutItem(member, day).id,
      toDate: getDate(toDay),
    },
    options,
  );
const countWorkouts = (member, days) => days.map((day) => member.listItems(day, 'workout').length);

describe('a profile change', () => {
  it('rebuilds unfinished meals for her new diet', () => {
    const member = createLocalMember({ diet: 'highProtein' });
    updateProfile(member, { diet: 'vegan' });
    const recipes = [0, 14]
      .flatMap((day) => member.listItems(day, 'meal'))
      .map((meal) => catalog.recipes.find(meal.refId));
    expect(recipes.filter((recipe) => recipe.diets.includes('vegan'))).toHaveLength(8);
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

describe('a swap', () => {
  it('survives a later replan', () => {
    const member = createLocalMember();
    swapWorkout(member, 0, 'five-minute-wake-up');
    updateProfile(member, { diet: 'vegan' });
    expect(getWorkout(member, 0).id).toBe('five-minute-wake-up');
  });

  it.each(['member', 'coach'])('by the %s is refused if it is unsafe in pregnancy', (actor) => {
    expect(
      swapWorkout(createLocalMember({ pregnancyStatus: 'pregnant' }), 0, 'full-body-foundations', { actor }),
    ).toBe('unsafeWorkout');
  });

  it('is refused for a done workout', () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    expect(swapWorkout(member, 0, 'five-minute-wake-up')).toBe('itemAlreadyDone');
  });

  it.each([
    ['short on time', { isShort: true, place: null }, (workout) => workout.minutes <= 10],
    [
      'travelling',
      { isShort: false, place: 'travel' },
      (workout) => workout.places.includes('travel') && workout.equipment.length === 0,
    ],
  ])('offers only fitting, safe workouts when she is pregnant and %s', (_name, criteria, isFitting) => {
    const member = createLocalMember({
      pregnancyStatus: 'pregnant',
      equipment: ['dumbbells'],
      minutesPerDay: 45,
    });
    const options = listSwapOptions(member.state, getDate(0), getWorkout(member, 0), criteria, catalog);
    expect(options.filter((workout) => workout.pregnancySafe && isFitting(workout))).toHaveLength(8);
  });
});

it('offers the program’s own workout first after a swap', () => {
  const member = createLocalMember({ minutesPerDay: 45 });
  const original = getWorkout(member, 0);
  swapWorkout(member, 0, 'five-minute-wake-up');
  const criteria = { isShort: false, place: null };
  expect(listSwapOptions(member.state, getDate(0), getWorkout(member, 0), criteria, catalog)[0]).toBe(
    original,
  );
});

describe('a move', () => {
  it('survives a later replan', () => {
    const member = createLocalMember();
    moveWorkout(member, 0, 1);
    updateProfile(member, { diet: 'vegan' });
    expect(countWorkouts(member, [0, 1, 2])).toEqual([0, 1, 1]);
  });

  it('picks a missed workout up, which is then no longer missed', () => {
    const member = createLocalMember();
    const { item } = findLatestMissedWorkout(member.state, getDate(1), catalog);
    moveWorkout(member, 0, 1, { day: 1 });
    expect([
      getWorkoutItem(member, 1).refId,
      findLatestMissedWorkout(member.state, getDate(1), catalog),
    ]).toEqual([item.refId, undefined]);
  });

  it('into the past is refused', () => {
    expect(moveWorkout(createLocalMember(), 2, 0, { day: 1 })).toBe('dateNotPlannable');
  });
});

describe('a pause', () => {
  it('shifts the remaining workouts by its length', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 4 });
    expect(countWorkouts(member, [1, 2, 3, 4, 5, 6, 7])).toEqual([0, 0, 0, 0, 1, 0, 1]);
  });

  it('does not bring back the workout that she did on its first day', () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    member.applyAction({ type: 'setPaused', isPaused: true });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3 });
    expect(countWorkouts(member, [0, 3, 5])).toEqual([1, 0, 1]);
  });
});

describe('a program', () => {
  it('counts planned workouts done as its percentage', () => {
    const member = createLocalMember();
    [0, 2].forEach((day) => member.tickItem(day, 'workout'));
    member.applyAction(
      { type: 'logActivity', date: getDate(1), logId: 'walk', title: 'Walk', minutes: 30, startedAt: null },
      { day: 1 },
    );
    expect(getPercentComplete({ ...member.summary.enrollment, plannedWorkoutCount: 20 })).toBe(10);
  });

  it('completes on the day after its last week', () => {
    const member = createLocalMember();
    const lastDay = member.summary.enrollment.weeks * 7 - 1;
    const states = [lastDay, lastDay + 1].map((day) => {
      member.applyAction({ type: 'openDay' }, { day });
      return member.summary.enrollment.state;
    });
    expect(states).toEqual(['active', 'completed']);
  });

  it('leaves meals, a meditation and habits on the schedule after its end', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'openDay' }, { day: 100 });
    expect(
      member
        .readDay(100)
        .items.map((item) => item.type)
        .join(),
    ).toBe('meal,meal,meal,meal,meditation,habit,habit');
  });

  it('is followed by a different one', () => {
    const { summary } = createLocalMember();
    expect(findNextProgram(summary, catalog).id).not.toBe(summary.enrollment.programId);
  });

  it('for weight loss is refused in pregnancy', () => {
    const { id } = catalog.programs.list().find((program) => program.goals.includes('loseWeight'));
    expect(
      createLocalMember({ pregnancyStatus: 'pregnant' }).tryAction({ type: 'startProgram', programId: id }),
    ).toBe('unsuitableProgram');
  });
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

describe('a meal that she adds to her plan', () => {
  const meatRecipe = catalog.recipes.list().find((recipe) => !recipe.diets.includes('vegetarian'));
  const payload = { type: 'planMeal', date: getDate(1), slot: 'lunch', recipeId: meatRecipe.id };

  it.each([
    ['stays through a replan', { minutesPerDay: 30 }, true],
    ['goes once it is off her diet', { diet: 'vegan' }, false],
  ])('%s', (_name, changes, isKept) => {
    const member = createLocalMember();
    member.applyAction(payload);
    updateProfile(member, changes);
    expect(member.listItems(1, 'meal')[1].refId === meatRecipe.id).toBe(isKept);
  });

  it('is refused if it is off her diet', () => {
    expect(createLocalMember({ diet: 'vegan' }).tryAction(payload)).toBe('unsuitableRecipe');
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

describe('a moved workout', () => {
  it('shifts with a pause that covers its new date', () => {
    const member = createLocalMember();
    moveWorkout(member, 0, 1);
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3 });
    expect(countWorkouts(member, [0, 1, 2, 3, 4])).toEqual([0, 0, 0, 1, 1]);
  });

  it('is shortened when she lowers her minutes', () => {
    const member = createLocalMember({ minutesPerDay: 30 });
    moveWorkout(member, 0, 1);
    updateProfile(member, { minutesPerDay: 10 });
    expect(getWorkout(member, 1).minutes).toBeLessThanOrEqual(10);
  });
});

it('counts a workout finished offline even if her coach’s later swap arrives first', () => {
  const member = createLocalMember();
  const { id: itemId, refId: workoutId } = getWorkoutItem(member, 0);
  swapWorkout(member, 0, 'five-minute-wake-up', { actor: 'coach', time: '12:00' });
  member.applyAction(
    { type: 'finishWorkout', logId: 'log', workoutId, itemId, minutes: 10 },
    { time: '08:00' },
  );
  expect(getWorkoutItem(member, 0)).toMatchObject({ refId: workoutId, done: true });
});

it('counts a coach’s swap that outlasted a change of program towards the new one', () => {
  const member = createLocalMember();
  swapWorkout(member, 0, 'five-minute-wake-up', { actor: 'coach' });
  updateProfile(member, { level: 'advanced' });
  member.tickItem(0, 'workout');
  expect(member.summary.enrollment.completedWorkouts).toHaveLength(1);
});

it('records a finished program when her coach assigns the next before she opens the app', () => {
  const member = createLocalMember();
  const { weeks, programId } = member.summary.enrollment;
  const days = Array.from({ length: (weeks - 1) * 7 }, (_, day) => day);
  days.filter((day) => getWorkoutItem(member, day)).forEach((day) => member.tickItem(day, 'workout'));
  member.applyAction({ type: 'startProgram', programId }, { actor: 'coach', day: weeks * 7 });
  expect(member.summary.finishedProgramIds).toEqual([programId]);
});
