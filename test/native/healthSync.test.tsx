import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/dates';
import { signIn, signOut, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { healthStore } from '@/stores/health.store';
import { useMemberStore } from '@/stores/member.store';
import { getDate } from '@/test/support/localMember';

import { advanceTime, launchAsMember, openRoute, pressControl, toggleSwitch } from './support/app';
import { backend, services } from './support/services';

let permission;
let records;

beforeEach(async () => {
  permission = 'granted';
  records = [];
  services.health = {
    requestPermission: async () => permission,
    getPermission: async () => permission,
    readWorkouts: jest.fn(async () => records),
  };
  await launchAsMember();
  await openRoute('/settings');
  await toggleSwitch('Apple Health sync');
});

function createRecord(id, time, minutes) {
  const startedAt = new Date(`${getDate(0)}T${time}`).getTime();
  return {
    id,
    sourceId: 'watch',
    title: 'Run',
    startedAt,
    endedAt: startedAt + minutes * MINUTE_MS,
    pausedSeconds: 0,
  };
}

async function resumeApp() {
  await act(async () => useDeviceStore.setState({ isForeground: false }));
  await act(async () => useDeviceStore.setState({ isForeground: true }));
  await advanceTime(0);
}

async function syncRecords(newRecords) {
  records = newRecords;
  await resumeApp();
}

const readDay = () => useMemberStore.getState().member.days[getDate(0)];

test('the toggle turns off when the permission is withdrawn', async () => {
  permission = 'denied';
  await resumeApp();

  expect(healthStore.getValue().status).toBe('denied');
  expect(screen.getByText(/isn’t allowed to read your workouts/)).toBeOnTheScreen();
});

test('the help text disappears and sync stays off when the permission is granted again', async () => {
  permission = 'denied';
  await resumeApp();
  permission = 'granted';
  await resumeApp();

  expect(healthStore.getValue().status).toBe('off');
  expect(screen.queryByText(/isn’t allowed to read your workouts/)).toBeNull();
});

test('sync stays on across a sign-out', async () => {
  const { user } = useAuthStore.getState();
  Object.assign(backend.auth, { signOut: async () => {}, signIn: async () => user });
  await act(signOut);
  await act(() => signIn({}));
  await advanceTime(0);

  expect(healthStore.getValue().status).toBe('on');
});

test('a failed read removes no record', async () => {
  await syncRecords([createRecord('run', '10:00', 60)]);
  services.health.readWorkouts.mockRejectedValue(new Error('Binder transaction failed'));
  await resumeApp();

  expect(readDay().points).toBe(60);
});

test('a deletion is detected across an empty read', async () => {
  await syncRecords([createRecord('run', '10:00', 60)]);
  await syncRecords([]);
  await syncRecords([createRecord('walk', '15:00', 20)]);

  expect(readDay().points).toBe(20);
});

test('the default start of an activity follows its minutes', async () => {
  await syncRecords([createRecord('run', '20:15', 45)]);
  await openRoute('/');
  await pressControl('button', /Log an activity/);
  await fireEventAsync.changeText(screen.getByLabelText('Minutes'), '45');
  await pressControl('button', 'Save');

  expect(readDay().workoutLogs).toMatchObject([{ minutes: 45, mergedRecordIds: ['run'] }]);
});

test('reminders are cleared when their permission is withdrawn', async () => {
  const push = {
    registerDevice: async () => 'denied',
    clearReminders: jest.fn(),
    scheduleReminder: jest.fn(),
  };
  const replacedPush = jest.replaceProperty(services, 'push', { ...services.push, ...push });
  await resumeApp();
  replacedPush.restore();

  expect(push.clearReminders).toHaveBeenCalled();
  expect(push.scheduleReminder).not.toHaveBeenCalled();
});

test('the switch says that workouts are uploaded and that her coach sees them', () => {
  expect(screen.getByText(/from Apple Health.*uploaded.*your coach/)).toBeVisible();
});
