import { act, screen } from '@testing-library/react-native';

import { listWorkoutVariants } from '@/domain/catalog/extraRounds';
import { SECOND_MS } from '@/domain/dates';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/together/presence';
import { useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { playerStore } from '@/stores/player.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import {
  advanceTime,
  launchAsMember,
  openRoute,
  pressControl,
  restartApp,
  toggleSwitch,
} from './support/app';
import { loadVideo, playToEnd, pressButton, readDay } from './support/players';
import { connectServer } from './support/server';
import { backend, services } from './support/services';

const SETTLE_MS = 20;
const GIF_WORKOUT = findWorkout(({ format, pacing }) => format === 'gif' && pacing === 'handsFree');
const VIDEO_WORKOUT = findWorkout(({ format }) => format === 'video');
const people = { friend: { displayName: 'Robin Friend', photoId: null } };

const getUserId = () => useAuthStore.getState().user.id;
const listWrittenStatuses = () =>
  backend.together.writeWorkoutPresence.mock.calls.map((call) => call.at(-1).status);

function findWorkout(predicate) {
  return catalog.workouts.list().find(predicate);
}

function createSubscription(value) {
  return jest.fn((_parameters, observer) => {
    observer.next(value);
    return () => {};
  });
}

async function emitResult(subscription, value) {
  await act(async () => subscription.mock.lastCall.at(-1).next(value));
  await advanceTime(SETTLE_MS);
}

function emitFriendStatus(status, ageSeconds = 0) {
  const presences = [
    { id: 'friend', status, updatedAt: 0 },
    { id: getUserId(), status: 'training', updatedAt: ageSeconds * SECOND_MS },
  ];
  return emitResult(backend.together.watchWorkoutPresence, { presences, receivedAt: Date.now() });
}

/** The server never confirms a presence write. */
async function connectWithInvitation(member, fields) {
  const parties = { fromId: 'friend', toId: getUserId(), people, state: 'accepted' };
  const invitation = {
    id: 'invitation',
    ...parties,
    workoutId: GIF_WORKOUT.id,
    startsAt: Date.now(),
    ...fields,
  };
  await connectServer(
    member,
    {},
    {
      together: {
        watchOpenInvitations: createSubscription([invitation]),
        watchInvitation: createSubscription(invitation),
        watchWorkoutPresence: createSubscription({ presences: [], receivedAt: 0 }),
        writeWorkoutPresence: jest.fn(() => new Promise(() => {})),
      },
    },
  );
  backend.community.watchConnections = createSubscription([{ ...parties, cheerDates: {} }]);
  backend.callables.sendInvitation = jest.fn(async () => null);
  await advanceTime(SETTLE_MS);
}

async function launchWithInvitation(fields, member = createLocalMember()) {
  await connectWithInvitation(await launchAsMember(member), fields);
  return member;
}

async function startTogether(workout) {
  const member = await launchWithInvitation({ workoutId: workout.id });
  await pressButton('Start together');
  await advanceTime(SETTLE_MS);
  return member;
}

async function finishVideoTogether() {
  const member = await startTogether(VIDEO_WORKOUT);
  await playToEnd(await loadVideo(VIDEO_WORKOUT));
  return member;
}

async function finishVideoWhileFriendTrains() {
  await startTogether(VIDEO_WORKOUT);
  await emitFriendStatus('training');
  await playToEnd(await loadVideo(VIDEO_WORKOUT));
}

describe('Today', () => {
  test('keeps an invitation after an offline restart', async () => {
    await launchWithInvitation({ state: 'pending' });
    await restartApp();

    expect(screen.getByText('Robin invited you')).toBeVisible();
  });

  test('removes an unanswered invitation once its sender has finished', async () => {
    await launchWithInvitation({ state: 'pending' });
    await advanceTime(SETTLE_MS);
    expect(screen.getByText('Robin invited you')).toBeVisible();
    await emitFriendStatus('finished');

    expect(screen.queryByText('Robin invited you')).toBeNull();
  });

  test('keeps an accepted invitation after her partner has finished', async () => {
    await launchWithInvitation();
    await advanceTime(SETTLE_MS);
    await emitFriendStatus('finished');

    expect(screen.getByText('Robin has finished')).toBeVisible();
  });

  test('shows that her partner has started', async () => {
    await launchWithInvitation();
    await advanceTime(SETTLE_MS);
    await emitFriendStatus('training');

    expect(screen.getByText('Robin has started')).toBeVisible();
  });

  test('resumes her session of the invited workout with its extra rounds', async () => {
    const workout = findWorkout(({ format, extraRound }) => format === 'gif' && extraRound);
    await launchWithInvitation({ workoutId: workout.id });
    await openRoute(`/workouts/${listWorkoutVariants(workout)[0].id}/play`);
    const { logId } = playerStore.getValue();
    await pressButton('Back');
    await pressButton('Finish it later');
    await pressButton('Resume together');

    expect(playerStore.getValue()).toMatchObject({ logId, status: 'playing' });
  });

  test('shows her own pregnancy warning before the invited workout starts', async () => {
    const workoutId = findWorkout(({ style }) => style === 'hiit').id;
    await launchWithInvitation({ workoutId }, createLocalMember({ pregnancyStatus: 'pregnant' }));
    await pressButton('Start together');

    expect(screen.getByText(/aren’t advised in pregnancy/)).toBeVisible();
  });

  test('does not name a pregnancy workout to a member who has left her pregnancy plan', async () => {
    const workout = findWorkout(({ style }) => style === 'pregnancy');
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    member.applyAction({ type: 'leavePerinatalPlan' }, { time: '00:00' });
    await launchWithInvitation({ workoutId: workout.id }, member);

    expect(screen.getByLabelText('You and Robin')).not.toHaveTextContent(new RegExp(workout.title));
  });
});

test('an accepted invitation schedules a reminder at its start', async () => {
  const scheduleReminder = jest.spyOn(services.push, 'scheduleReminder');
  const startsAt = Date.now() + 1_234 * SECOND_MS;
  await launchWithInvitation({ startsAt });

  expect(scheduleReminder).toHaveBeenCalledWith(
    new Date(startsAt),
    expect.objectContaining({ title: 'Time to train together' }),
  );
});

test('starting an invitation early replans the reminders without its own', async () => {
  await launchWithInvitation({ startsAt: Date.now() + 1_234 * SECOND_MS });
  const scheduleReminder = jest.spyOn(services.push, 'scheduleReminder').mockClear();
  await pressButton('Start together');
  await advanceTime(SETTLE_MS);

  const titles = scheduleReminder.mock.calls.map(([, { title }]) => title);
  expect(titles).not.toEqual([]);
  expect(titles).not.toContain('Time to train together');
});

test('an invitation to a pregnancy workout is sent only after she has read what it reveals', async () => {
  await launchWithInvitation();
  await openRoute(`/invite?workoutId=${findWorkout(({ style }) => style === 'pregnancy').id}`);
  await advanceTime(SETTLE_MS);
  await pressControl('button', 'Send invitation');
  expect(screen.getByText(/likely to assume that you’re pregnant/)).toBeVisible();
  expect(backend.callables.sendInvitation).not.toHaveBeenCalled();
  await pressControl('button', 'Send anyway');

  expect(backend.callables.sendInvitation).toHaveBeenCalledTimes(1);
});

test('turning off her shared week offline says that it is still visible', async () => {
  const member = createLocalMember();
  member.applyAction({ type: 'updateProfile', changes: { isWeekShared: true } }, { time: '00:00' });
  await launchAsMember(member);
  await act(async () => useDeviceStore.setState({ isOnline: false }));
  await openRoute('/settings');
  await toggleSwitch('Share my week');

  expect(screen.getByText(/may still see your week/)).toBeVisible();
});

describe('the player', () => {
  test.each([GIF_WORKOUT, VIDEO_WORKOUT])(
    'of a $format workout shows that her partner is training',
    async (workout) => {
      await startTogether(workout);
      await emitFriendStatus('training');

      expect(screen.getByText('Robin is training')).toBeVisible();
    },
  );

  test('shows a stale heartbeat as lost contact', async () => {
    await startTogether(GIF_WORKOUT);
    await emitFriendStatus('training', 90);

    expect(screen.getByText('We’ve lost touch with Robin')).toBeVisible();
  });

  test('repeats her status as a heartbeat', async () => {
    await startTogether(GIF_WORKOUT);
    await pressButton('Pause');
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(listWrittenStatuses()).toEqual(['training', 'paused', 'paused']);
  });

  test('publishes that she left', async () => {
    await startTogether(GIF_WORKOUT);
    await pressButton('Back');
    await pressButton('Finish it later');

    expect(listWrittenStatuses().at(-1)).toBe('left');
  });

  test('publishes nothing for an invitation that she has not accepted', async () => {
    await launchWithInvitation({ state: 'pending' });
    await openRoute(`/workouts/${GIF_WORKOUT.id}/play`);
    await pressButton('Pause');

    expect(listWrittenStatuses()).toEqual([]);
  });
});

describe('finishing', () => {
  test('logs her workout although her partner never started', async () => {
    await finishVideoTogether();

    expect(readDay().workoutLogs).toMatchObject([{ minutes: VIDEO_WORKOUT.minutes }]);
  });

  test('publishes finished, and never left', async () => {
    await finishVideoTogether();

    expect(listWrittenStatuses().filter((status) => status !== 'training')).toEqual(['finished']);
  });

  test.each([
    ['finishes', 'finished', 0],
    ['leaves', 'left', 0],
    ['loses contact', 'training', 90],
  ])('says that they did it together if her partner later %s', async (_event, status, ageSeconds) => {
    await finishVideoWhileFriendTrains();
    await emitFriendStatus(status, ageSeconds);

    expect(screen.getByText('You and Robin did it together')).toBeVisible();
  });

  test('does not say that they did it together if her partner starts afterwards', async () => {
    await finishVideoTogether();
    const presences = [
      { id: getUserId(), status: 'finished', updatedAt: 0 },
      { id: 'friend', status: 'training', updatedAt: SECOND_MS },
    ];
    await emitResult(backend.together.watchWorkoutPresence, { presences, receivedAt: Date.now() });

    expect(screen.getByText('Robin is training')).toBeVisible();
    expect(screen.getByText('Your workout counts in full')).toBeVisible();
  });

  test('publishes that their sessions overlapped', async () => {
    await finishVideoWhileFriendTrains();

    expect(backend.together.writeWorkoutPresence).toHaveBeenLastCalledWith('invitation', getUserId(), {
      status: 'finished',
      hasOverlapped: true,
    });
  });

  test('is published again at the next launch if the server did not confirm it', async () => {
    const member = await finishVideoTogether();
    await restartApp();
    await connectWithInvitation(member);

    expect(listWrittenStatuses()).toEqual(['finished']);
  });
});
