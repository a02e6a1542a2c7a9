import { screen, within } from '@testing-library/react-native';

import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkout, getWorkoutItem, swapWorkout } from '@/test/support/planActions';

import {
  advanceTime,
  expectPointsToday,
  expectStreak,
  fillField,
  launchAsMember,
  launchOnDay,
  pressControl,
  pressElement,
  restartApp,
  toggleSwitch,
} from './support/app';
import { connectServer, flushOutbox } from './support/server';

const pressButton = (name) => pressControl('button', name);

function pressFirstSheetButton(name) {
  return pressElement(within(screen.UNSAFE_getByType('Modal')).getAllByRole('button', { name })[0]);
}

describe('with the server unreachable', () => {
  test('"Short on time" swaps in a workout of 10 minutes or less in 2 taps, which syncs later', async () => {
    const member = await launchAsMember(createLocalMember({ minutesPerDay: 45 }));
    await pressButton('Short on time');
    await pressFirstSheetButton(/\d min/);
    expect(screen.getAllByText(/^\d+ min · /)[0]).toHaveTextContent(/^([5-9]|10) min · .* equipment/);
    await advanceTime(15_000);
    expect(screen.getByText(/1 change is saved on this phone/)).toBeVisible();

    const server = await connectServer(member);
    const { refId } = server.member.days[getDate(0)].items.find(({ type }) => type === 'workout');
    expect(catalog.workouts.find(refId).minutes).toBeLessThanOrEqual(10);
  });

  test('she swaps for a gym workout in 3 taps', async () => {
    await launchAsMember();
    await pressButton('Swap');
    await pressControl('radio', 'Gym');
    await pressFirstSheetButton(/Dumbbells/);

    expect(screen.queryByRole('radio', { name: 'Gym' })).toBeNull();
    expect(screen.getByText(/min · .*Dumbbells/)).toBeVisible();
  });

  test('she moves a workout to tomorrow in 2 taps, and the program shows it', async () => {
    const { title } = getWorkout(await launchAsMember(), 0);
    await pressButton('Change day');
    await pressButton(/^Tomorrow/);
    expect(screen.getByText('Rest day')).toBeVisible();

    await pressButton(/^Program/);
    expect(screen.getByRole('button', { name: /^Tomorrow/ })).toHaveTextContent(new RegExp(title));
  });

  test('she picks up a missed workout in 1 tap', async () => {
    const member = await launchOnDay(createLocalMember(), 1);
    await pressButton('Do it today');

    expect(screen.getByRole('checkbox', { name: getWorkout(member, 0).title })).toBeVisible();
  });

  test('a pause keeps her streak until she resumes', async () => {
    const member = createLocalMember();
    member.tickItem(0, 'meal');
    await launchAsMember(member);
    await pressButton(/^Adjust my week/);
    await pressControl('radio', 'Pause');
    await toggleSwitch('No end date');
    await pressButton('Save');
    expect(screen.getByText('Your plan is paused')).toBeVisible();

    jest.setSystemTime(new Date(`${getDate(4)}T21:00`));
    await advanceTime(60_000);
    expect(screen.getByRole('radio', { name: /^Friday 8 January/ })).toBeChecked();
    await pressButton('Resume my plan');
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeVisible();
    expectStreak(1);
  });

  test('she logs a walk, corrects it and removes it', async () => {
    await launchAsMember();
    await pressButton(/^Log an activity/);
    await pressButton('Save');
    expectPointsToday(30);

    await pressButton('Walk');
    await fillField('Minutes', ' 45 min');
    await pressButton('Save');
    expectPointsToday(45);

    await pressButton(/^45 min/);
    await pressButton('Remove log');
    await pressButton('Remove');
    expectPointsToday(0);
  });
});

test.each([
  ['meal', 0],
  ['meditation', 5],
  ['habit', 2],
])('ticking a %s earns %i points and starts the streak', async (type, expectedPoints) => {
  const [item] = (await launchAsMember()).listItems(0, type);
  await pressControl('checkbox', item.title);

  expectStreak(1);
  expectPointsToday(expectedPoints);
});

test('she ticks a habit 7 days back in 3 taps, and cannot go back further', async () => {
  const member = await launchOnDay(createLocalMember(), 9);
  const server = await connectServer(member);
  await pressButton('Previous week');
  await pressControl('radio', /^Wednesday 6 January/);
  await pressControl('checkbox', member.listItems(2, 'habit')[0].title);
  await flushOutbox();

  expect(screen.getByRole('radio', { name: /^Tuesday 5 January/ })).toBeDisabled();
  expect(server.member.days[getDate(2)].points).toBe(2);
});

test('a missed workout played from Program counts today, also after a restart before she answers', async () => {
  const member = createLocalMember();
  swapWorkout(member, 0, 'five-minute-wake-up');
  await launchOnDay(member, 1);
  await pressButton(/^Program/);
  await pressButton(/Yesterday/);
  await pressButton('Start workout');
  while (screen.queryByLabelText('Next move')) await pressButton('Next move');
  await restartApp();
  expectPointsToday(0);
  await pressButton('Log it');
  await pressButton('I did it all');
  const server = await connectServer(member);

  expectPointsToday(5);
  expect(screen.queryByText('Do it today')).toBeNull();
  expect(server.member.summary.enrollment.completedWorkouts).toEqual([
    { id: getWorkoutItem(member, 0).id, date: getDate(1), workoutId: 'five-minute-wake-up' },
  ]);
});

test('unticking a played workout asks before removing its log', async () => {
  const member = createLocalMember();
  const { id, title, minutes } = getWorkout(member, 0);
  member.applyAction({ type: 'finishWorkout', logId: 'log', workoutId: id, minutes });
  await launchAsMember(member);
  await pressControl('checkbox', title);
  expect(screen.getByText(/Unticking removes that log/)).toBeVisible();
  await pressButton('Remove');

  expectPointsToday(0);
});

test('after two ratings of 5, she is told why and can take an easier week', async () => {
  const member = createLocalMember({ minutesPerDay: 30 });
  for (const logId of ['first', 'second']) {
    member.applyAction({ type: 'finishWorkout', logId, workoutId: 'five-minute-wake-up', minutes: 5 });
    member.applyAction({ type: 'rateEffort', date: getDate(0), logId, effort: 5 });
  }
  await launchAsMember(member);
  expect(screen.getByText(/You rated your last two workouts 5 out of 5/)).toBeVisible();
  await pressButton('Make this week easier');

  expect(screen.getByRole('button', { name: 'Start workout' })).toBeVisible();
  expect(screen.queryByText(getWorkout(member, 0).title)).toBeNull();
});

test('after the last week, she sees what she achieved and starts the next program', async () => {
  await launchOnDay(createLocalMember(), 97);
  expect(screen.getByText(/You’ve reached the end of/)).toBeVisible();
  await pressButton('See what’s next');
  await pressButton(/^Start /);
  await pressButton('Back');

  expect(screen.getByText(/^Program · Week 1 of/)).toBeVisible();
});

test('Today advances to the next date at her midnight while the app is open', async () => {
  await launchOnDay(createLocalMember(), 0, '23:59:58');
  await advanceTime(3_000);

  expect(screen.getByRole('radio', { name: /^Tuesday 5 January/ })).toBeChecked();
});
