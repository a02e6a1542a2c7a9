import { screen, within } from '@testing-library/react-native';

import { listWorkoutVariants } from '@/domain/catalog/extraRounds';
import { ownMemberStateStore } from '@/stores/memberState.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import {
  expectPointsToday,
  launchAsMember,
  launchBeforeOnboarding,
  launchOnDay,
  openRoute,
  pressControl,
  pressElement,
  toggleSwitch,
} from './support/app';

const pressButton = (name) => pressControl('button', name);
const getProfile = () => ownMemberStateStore.getState().profile;

describe('step 3 of onboarding', () => {
  beforeEach(async () => {
    await launchBeforeOnboarding();
    await pressControl('checkbox', /Build muscle/);
    await pressButton('Continue');
    await pressButton('Continue');
  });

  async function finishOnboarding() {
    await pressButton('Continue');
    await pressButton('Build my plan');
  }

  test('saves the default days of her level if she chooses none', async () => {
    await finishOnboarding();

    expect(getProfile().trainingDays).toEqual({ mon: null, wed: null, fri: null });
  });

  test('saves her days and the minutes of one', async () => {
    await pressButton(/^Your days/);
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Saturday');
    await pressButton('20 min on Saturday');
    await pressElement(
      within(screen.getByLabelText('Minutes on Saturday')).getByRole('radio', { name: '45' }),
    );
    await pressButton('Done');
    await finishOnboarding();

    expect(getProfile().trainingDays).toEqual({ mon: null, wed: null, sat: 45 });
  });

  test('does not continue with no day selected', async () => {
    await pressButton(/^Your days/);
    for (const name of ['Monday', 'Wednesday', 'Friday']) await pressControl('checkbox', name);
    await pressButton('Close');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  test('saves her limits', async () => {
    await pressButton(/^Your body/);
    await pressControl('checkbox', 'Knees');
    await pressButton('Done');
    await finishOnboarding();

    expect(getProfile().limits).toEqual(['knees']);
  });
});

describe('Settings', () => {
  test('adds a day to the program’s weekdays if trainingDays is null', async () => {
    await launchAsMember();
    await openRoute('/settings/days');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Save');

    expect(getProfile().trainingDays).toEqual({ mon: null, wed: null, fri: null, sun: null });
  });

  test('clears weekendReminderTime when its switch is turned off', async () => {
    await launchAsMember(createLocalMember({ weekendReminderTime: '10:00' }));
    await openRoute('/settings');
    await pressControl('button', /^Reminders/);
    await toggleSwitch('Different time at weekends');

    expect(getProfile().weekendReminderTime).toBeNull();
  });
});

describe('a member who joins on a Monday that is not a training day', () => {
  const createMember = () => createLocalMember({ trainingDays: { wed: null, sat: 45 } });

  test('sees the reason, the days and the first workout of her plan', async () => {
    await launchAsMember(createMember());

    expect(screen.getByText(/chosen for your goal: build muscle/)).toBeVisible();
    expect(screen.getByText('Wed: 20 min · Sat: 45 min')).toBeVisible();
    expect(screen.getByText('Your first full workout is on Wednesday 6 January.')).toBeVisible();
  });

  test('does not see the plan card on day 2', async () => {
    await launchOnDay(createMember(), 1);

    expect(screen.queryByText(/^Your plan:/)).toBeNull();
  });

  test('cannot move the optional workout', async () => {
    await launchAsMember(createMember());

    expect(screen.getByText('Optional')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Change day' })).toBeNull();
  });

  test('does not see a skipped optional workout as missed in Program', async () => {
    await launchOnDay(createMember(), 1);
    await openRoute('/program');

    expect(screen.getByRole('button', { name: /^Week 1/ })).toHaveTextContent(/0 of 2 workouts/);
    expect(screen.queryByText('Not done')).toBeNull();
  });
});

describe('a scheduled walk', () => {
  beforeEach(async () => {
    const member = createLocalMember();
    const [{ id: itemId }] = member.listItems(0, 'workout');
    member.applyAction(
      { type: 'swapWorkout', date: getDate(0), itemId, workoutId: 'walk-20' },
      { time: '00:00' },
    );
    await launchAsMember(member);
  });

  test('is ticked by the main button of its card', async () => {
    await pressButton('I’ve done my walk');

    expectPointsToday(20);
  });

  test('is ticked by the main button of its detail screen', async () => {
    await openRoute('/workouts/walk-20');
    await pressButton('I’ve done my walk');

    expect(screen.getByText('Today’s walk is done.')).toBeVisible();
  });
});

test('a variant with extra rounds shares the favourite of its base workout', async () => {
  const workout = catalog.workouts.list().find(({ extraRound }) => extraRound);
  await launchAsMember();
  await openRoute(`/workouts/${listWorkoutVariants(workout)[0].id}`);
  await pressButton('Add to favourites');
  await openRoute(`/workouts/${workout.id}`);

  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
});

test('an unscheduled walk is logged with its listed minutes', async () => {
  await launchAsMember();
  await openRoute('/workouts/walk-40');
  await pressButton('Log this walk');
  await pressButton('Save');
  await pressButton('Back');

  expectPointsToday(40);
});
