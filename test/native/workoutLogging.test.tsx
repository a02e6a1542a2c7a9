import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/dates';
import { getUserKey, readRecord } from '@/lib/storage';
import { useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { swapWorkout } from '@/test/support/planActions';

import { advanceTime, launchAsMember, openRoute, pressControl } from './support/app';

const workout = catalog.workouts.find('full-body-foundations');

const pressButton = (name) => pressControl('button', name);
const readMember = () => useMemberStore.getState().member;
const listLoggedMinutes = () => readMember().days[getDate(0)].workoutLogs.map((log) => log.minutes);

async function launchWithWorkoutOn(day) {
  const member = createLocalMember({ minutesPerDay: 10 });
  swapWorkout(member, day, workout.id, { time: '00:00' });
  await launchAsMember(member);
}

/** Opens the player with `trainedMs` already trained, since playing that long would render thousands of frames. */
async function trainFor(trainedMs) {
  await openRoute(`/workouts/${workout.id}/play`);
  await act(() => playerStore.setValue({ ...playerStore.getValue(), trainedMs }));
}

async function skipToEnd() {
  await act(() => playerStore.setValue({ ...playerStore.getValue(), positionMs: HOUR_MS }));
  await pressButton('Next move');
}

async function leavePlayer(buttonName) {
  await pressButton('Back');
  await pressButton(buttonName);
}

describe('reaching the end after 4 of 20 minutes', () => {
  beforeEach(async () => {
    await launchWithWorkoutOn(0);
    await trainFor(4 * MINUTE_MS);
    await skipToEnd();
  });

  it('stores the finished session and no log until she answers', async () => {
    const storedSession = await readRecord(getUserKey(useAuthStore.getState().user.id, 'player'));
    expect([storedSession, listLoggedMinutes()]).toMatchObject([
      { status: 'finished', trainedMs: 4 * MINUTE_MS },
      [],
    ]);
  });

  it.each([
    ['I did it all', [20]],
    ['Log 4 min', [4]],
  ])('logs the answer %s', async (answer, expectedMinutes) => {
    await pressButton(answer);
    expect(listLoggedMinutes()).toEqual(expectedMinutes);
  });

  it('leaves no log, badge or session if she logs nothing', async () => {
    await pressButton('Don’t log it');
    expect([listLoggedMinutes(), readMember().summary.badges, playerStore.getValue()]).toEqual([
      [],
      [],
      null,
    ]);
  });

  it('asks on Today if she leaves without answering', async () => {
    await pressButton('Back');
    await pressButton('Log it');
    await pressButton('Log 4 min');
    expect(listLoggedMinutes()).toEqual([4]);
  });
});

it.each([
  ['Count it once', [20]],
  ['I did it twice', [20, 20]],
])('playing a ticked workout and answering %s logs %j', async (answer, expectedMinutes) => {
  await launchWithWorkoutOn(0);
  await pressControl('checkbox', workout.title);
  await trainFor(15 * MINUTE_MS);
  await skipToEnd();
  await pressButton(answer);

  expect(screen.getByText('Well done')).toBeOnTheScreen();
  expect(listLoggedMinutes()).toEqual(expectedMinutes);
});

it('does not offer to save a half-played workout that she has ticked', async () => {
  await launchWithWorkoutOn(0);
  await trainFor(10 * MINUTE_MS);
  await leavePlayer('Finish it later');
  await pressControl('checkbox', workout.title);

  expect(screen.queryByRole('button', { name: /Save 10 min|Resume workout/ })).toBeNull();
});

it.each([
  [35 * SECOND_MS, /^You did 1 of 20 min/, false],
  [10 * MINUTE_MS, /^10 of 20 min/, true],
])('after %i ms, Today shows %s with checked %s', async (trainedMs, text, checked) => {
  await launchWithWorkoutOn(0);
  await trainFor(trainedMs);
  await leavePlayer(/^End and save/);
  await pressButton('Done');
  await advanceTime(100);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: workout.title, checked })).toBeOnTheScreen();
});

it.each([
  ['Keep it', true],
  ['Discard workout', false],
])('Discard on Today asks first, and after %s the session exists: %s', async (answer, hasSession) => {
  await launchWithWorkoutOn(2);
  await trainFor(10 * MINUTE_MS);
  await leavePlayer('Finish it later');
  await pressButton('Discard');
  await pressButton(answer);

  expect(playerStore.getValue() !== null).toBe(hasSession);
});

it('shows the summary after she saves a session whose player stayed open overnight', async () => {
  await launchWithWorkoutOn(0);
  await trainFor(10 * MINUTE_MS);
  jest.setSystemTime(Date.now() + 10 * HOUR_MS);
  await advanceTime(SECOND_MS);
  await pressButton('Save 10 min');

  expect(screen.getByText('Well done')).toBeOnTheScreen();
  expect(listLoggedMinutes()).toEqual([10]);
});
