import { screen } from '@testing-library/react-native';

import { createLocalMember } from '@/test/support/localMember';

import {
  expectPointsToday,
  expectStreak,
  fillField,
  launchAsMember,
  launchOnDay,
  openRoute,
  pressControl,
  pressElement,
  restartApp,
} from './support/app';
import { connectServer, flushOutbox } from './support/server';

const pressButton = (name) => pressControl('button', name);

/** A member who ticked her first habit on each of her first `dayCount` days. */
function createMemberWithTicks(dayCount) {
  const member = createLocalMember();
  for (let day = 0; day < dayCount; day += 1) member.tickItem(day, 'habit');
  return member;
}

test('she writes a habit and its plan, and Today shows its cue after a restart', async () => {
  await launchAsMember();
  await pressButton('See all habits');
  await pressButton('Add a habit');
  await pressButton('Write your own');
  await fillField('Habit name', 'Read <b>one</b> page');
  await pressButton('Save');
  await pressButton('Make a plan');
  await fillField('After I…', 'After I get into {{bed}}.');
  await pressButton('Save');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Read <b>one</b> page' })).toHaveTextContent(
    /After I get into \{\{bed\}\}$/,
  );
});

test('a curated habit that she adopts earns points from today', async () => {
  await launchAsMember();
  await openRoute('/habits/add');
  await pressControl('radio', 'Sleep');
  await pressElement(screen.getAllByRole('button', { name: /^Add / })[0]);
  await pressElement(screen.getByRole('checkbox'));
  await pressButton('Back');

  expectPointsToday(2);
});

test('a miss lowers a habit’s strength, a pause does not, and the calendar corrects the miss', async () => {
  const member = createMemberWithTicks(13);
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 13 });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 16 });
  await launchOnDay(member, 17);
  const row = screen.getByRole('button', { name: member.listItems(0, 'habit')[0].title });
  expect(row).toHaveTextContent(/Two minutes counts today/);
  await pressElement(row);
  expect(screen.getByText('Rooted · 47% strong')).toBeVisible();

  await pressButton('Wednesday 20 January');
  expect(screen.getByText('Rooted · 53% strong')).toBeVisible();
});

test('after days away, she is welcomed back with the strength that she kept and one small step', async () => {
  await launchOnDay(createMemberWithTicks(13), 16);
  expect(screen.getByRole('button', { name: '43% habit strength kept' })).toBeVisible();
  await pressButton('I’ve done it');

  expectStreak(1);
});

test('the weekly review shows her week, takes its suggestion in a tap, and can be found again', async () => {
  const server = await connectServer(await launchOnDay(createMemberWithTicks(9), 9));
  await pressButton('Open my review');
  expect(screen.getByLabelText('0 of 3 planned workouts')).toBeVisible();
  expect(screen.getByText('7 of 7 days · Sprouting · 31% strong')).toBeVisible();
  await pressButton('Plan for 10 minutes a day');
  await flushOutbox();
  expect(server.member.summary.profile.minutesPerDay).toBe(10);

  await pressButton('Back');
  await pressControl('tab', 'Progress');
  await pressButton('Weekly reviews');
  expect(screen.getByRole('button', { name: /10 Jan 2027/ })).toHaveTextContent(/0 min · 14 points/);
});
