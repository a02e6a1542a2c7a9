import { screen } from '@testing-library/react-native';

import { logWeight, logWorkout, saveGoal, WEIGHT_GOAL, WORKOUT_GOAL } from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { fillField, launchOnDay, openRoute, pressControl, restartApp } from './support/app';

const pressButton = (name) => pressControl('button', name);
const getHeading = (name) => screen.getByRole('heading', { name });

function createMemberWithGoal(settings) {
  const member = createLocalMember();
  saveGoal(member, settings);
  return member;
}

async function openProgress(member = createLocalMember(), day = 0) {
  await launchOnDay(member, day);
  await pressControl('tab', 'Progress');
}

async function submitWeightGoal(weight, height, target) {
  await openProgress();
  await pressButton(/^Set a goal/);
  await pressButton(/^Weight/);
  await fillField('Weight now (kg)', weight);
  await fillField('Your height', height);
  await fillField('Target (kg)', target);
  await pressButton('Save goal');
}

test('a goal that is saved offline survives a restart', async () => {
  await submitWeightGoal('70', `5'4"`, '64');
  await restartApp();
  await pressControl('tab', 'Progress');

  expect(getHeading('Weight to 64 kg')).toBeVisible();
});

test('a target under a BMI of 18.5 gets an error with the lowest allowed weight', async () => {
  await submitWeightGoal('52', '1.63 m', '48');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The lowest healthy target for your height is 49.2 kg.',
  );
});

test('she can accept the earliest date for a goal that is too fast', async () => {
  await submitWeightGoal('50', '163', '57');
  await pressButton('Use 12 Apr 2027');
  await pressButton('Save goal');

  expect(screen.getByText('By 12 Apr 2027')).toBeVisible();
});

test('a lift goal names the move that she picks', async () => {
  await openProgress(createLocalMember({ equipment: ['dumbbells'] }));
  await pressButton(/^Set a goal/);
  await pressButton(/^A lift/);
  await pressButton('Goblet squat');
  await fillField('What you lift now (kg)', '6');
  await fillField('Target (kg)', '12');
  await pressButton('Save goal');

  expect(getHeading('Goblet squat to 12 kg')).toBeVisible();
});

test('ending a goal returns Progress to its link', async () => {
  await openProgress(createMemberWithGoal(WORKOUT_GOAL));
  await pressButton('Change goal');
  await pressButton('End goal');
  await pressButton('End it');

  expect(screen.getByRole('button', { name: /^Set a goal/ })).toBeVisible();
});

test('a reached goal is celebrated', async () => {
  const member = createMemberWithGoal({ ...WEIGHT_GOAL, targetValue: 69.5 });
  logWeight(member, 7, 69.5);
  await openProgress(member, 7);

  expect(screen.getByText('Reached on 11 Jan 2027')).toBeVisible();
});

test('an overdue goal keeps its progress under a new date', async () => {
  const member = createMemberWithGoal({ ...WORKOUT_GOAL, targetValue: 3, targetDate: getDate(5) });
  logWorkout(member, 1);
  await openProgress(member, 6);
  await pressButton('Choose a new date');
  await pressButton('Save goal');

  expect(screen.getByText('By 4 Apr 2027')).toBeVisible();
  expect(screen.getByText('1 workout since 4 Jan')).toBeVisible();
});

test('the weekly review shows the step of its week', async () => {
  const member = createMemberWithGoal(WORKOUT_GOAL);
  [0, 2, 7].forEach((day) => logWorkout(member, day));
  await launchOnDay(member, 7);
  await openRoute(`/reviews/${getDate(0)}`);

  expect(screen.getByText('2 of 3 workouts')).toBeVisible();
});

describe('in pregnancy', () => {
  beforeEach(async () => {
    const member = createMemberWithGoal(WEIGHT_GOAL);
    member.applyAction({
      type: 'updateProfile',
      changes: { pregnancyStatus: 'pregnant', hasSeenSafetyAdvice: true },
    });
    await openProgress(member);
  });

  test('Progress hides the target of a weight goal', () => {
    expect(getHeading('Goal on hold')).toBeVisible();
    expect(screen.queryByText(/64 kg|Dashes/)).toBeNull();
  });

  test('a link to the weight form opens a chooser without that kind', async () => {
    await openRoute('/goal/weightKg');

    expect(getHeading('What would you like to work towards?')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Weight/ })).toBeNull();
  });
});

test('the workout goal form says that it replaces a suspended goal', async () => {
  const member = createMemberWithGoal(WEIGHT_GOAL);
  member.applyAction({ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } });
  await openProgress(member);
  await pressButton('Set a workout goal');

  expect(screen.getByText('A new goal replaces the one you have.')).toBeVisible();
});
