import { screen } from '@testing-library/react-native';

import { useMemberStore } from '@/stores/member.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { launchAsMember, openRoute, pressControl } from './support/app';

const SWIM_LOG = {
  type: 'logActivity',
  date: getDate(0),
  logId: 'log',
  title: 'Swim',
  minutes: 3,
  startedAt: null,
};

/** Opens the sheet of the 3-minute log that `payload` creates, `ageDays` later. */
async function openLogSheet(payload, ageDays = 0) {
  const member = createLocalMember();
  member.applyAction(payload);
  jest.setSystemTime(new Date(`${getDate(ageDays)}T21:00`));
  await launchAsMember(member);
  await openRoute('/history');
  await pressControl('button', /3 min/);
}

const readEffort = () => useMemberStore.getState().member.days[getDate(0)].workoutLogs[0].effort;

test('Discard drops a changed effort', async () => {
  await openLogSheet(SWIM_LOG);
  await pressControl('radio', /^4/);
  await pressControl('button', 'Close');
  await pressControl('button', 'Discard');

  expect(readEffort()).toBeNull();
});

test('Save stores a changed effort', async () => {
  await openLogSheet(SWIM_LOG);
  await pressControl('radio', /^4/);
  await pressControl('button', 'Save');

  expect(readEffort()).toBe(4);
});

test('a log past the backdate limit says why its minutes cannot be changed', async () => {
  await openLogSheet(SWIM_LOG, 8);

  expect(screen.getByText(/Minutes can only be changed for 7 days/)).toBeOnTheScreen();
});

test('the log of a master class has no effort scale', async () => {
  const workoutId = catalog.workouts.list().find((workout) => workout.isMasterClass).id;
  await openLogSheet({ type: 'finishWorkout', logId: 'log', workoutId, minutes: 3 });

  expect(screen.getByLabelText('Minutes')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
