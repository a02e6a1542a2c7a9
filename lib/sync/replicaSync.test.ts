import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTickAction } from '@/domain/actions/payloads';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { FORMAT_VERSION, MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import { getAllTimePoints } from '@/domain/rewards/points';
import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { createMemoryServer, failBatchesWith } from '@/test/support/memoryServer';
import { launchSyncDevice, settlePromises, USER_ID } from '@/test/support/syncDevice';

import { listKeys } from '../storage';
import { getOutboxPrefix } from './outbox';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NOW = createLocalAction({ type: 'openDay' }).at;
const DEFERRED_RETRY_DELAY_MS = 5 * MINUTE_MS;
const newMember = createLocalMember();
const writeItem = AsyncStorage.setItem.getMockImplementation();

let server;
let device;

function createWalk(logId, minutes = 10) {
  return { type: 'logActivity', date: getDate(0), logId, title: 'Walk', minutes, startedAt: null };
}

const getServerPoints = () => getAllTimePoints(server.member.summary);
const getShownPoints = () => getAllTimePoints(device.view.member.summary);
const listDeferralReasons = () => device.view.deferredEntries.map((entry) => entry.deferralReason);
const listOutboxKeys = () => listKeys(getOutboxPrefix(USER_ID));

async function restartDevice(deviceCatalog) {
  device.close();
  device = await launchSyncDevice(server, deviceCatalog);
}

async function sendFromOtherDevice(payload) {
  await server.backend.callables.syncActions({ actions: [createLocalAction(payload)] });
  await settlePromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation().mockClear();
  jest.spyOn(console, 'error').mockImplementation().mockClear();
  AsyncStorage.setItem.mockImplementation(writeItem);
  await AsyncStorage.clear();
  server = createMemoryServer(newMember.state);
  device = await launchSyncDevice(server);
});

afterEach(() => device.close());

it('removes an action from the outbox once the server has stored it', async () => {
  await device.sendAction(createWalk('walk'));
  expect([getServerPoints(), getShownPoints(), await listOutboxKeys()]).toEqual([10, 10, []]);
});

it('removes and reports an action whose refusal is final', async () => {
  server.backend.callables.syncActions.mockImplementationOnce(async ({ actions }) => ({
    revision: 1,
    refusals: [{ actionId: actions[0].id, reason: 'beforeJoining' }],
  }));
  await device.sendAction(createWalk('walk'));

  expect(device.onRefusal.mock.calls).toMatchObject([[{ reason: 'beforeJoining' }]]);
  expect(await listOutboxKeys()).toEqual([]);
});

describe('a workout ticked with the clock two days fast', () => {
  const [item] = newMember.listItems(2, 'workout');
  const { minutes } = catalog.workouts.find(item.refId);

  function setDeviceClockOffset(offsetMs) {
    jest.setSystemTime(NOW + offsetMs);
    server.clockOffsetMs = -offsetMs;
  }

  beforeEach(async () => {
    setDeviceClockOffset(2 * DAY_MS);
    await device.sendAction(createTickAction(getDate(2), item, true));
  });

  it('stays on screen, deferred with clockAhead', () => {
    expect([getShownPoints(), listDeferralReasons()]).toEqual([minutes, ['clockAhead']]);
  });

  it('is still deferred after an offline restart', async () => {
    server.backend.callables.syncActions.mockRejectedValue(new Error('The request timed out'));
    await restartDevice();
    expect(listDeferralReasons()).toEqual(['clockAhead']);
  });

  it('does not advance her schedule once the clock is corrected', async () => {
    setDeviceClockOffset(0);
    device.replicaSync.syncReplica();
    await settlePromises();
    expect(device.view.member.summary.scheduledThrough).toBe(newMember.summary.scheduledThrough);
  });

  it('syncs a day after the clock is corrected', async () => {
    setDeviceClockOffset(0);
    jest.setSystemTime(NOW + DAY_MS);
    await restartDevice();
    expect([getServerPoints(), listDeferralReasons()]).toEqual([minutes, []]);
  });
});

it('keeps the action of a newer app until the server is updated', async () => {
  const { syncActions } = server.backend.callables;
  syncActions.mockImplementationOnce((request) =>
    syncActions({ ...request, formatVersion: FORMAT_VERSION + 1 }),
  );
  await device.sendAction(createWalk('walk'));
  expect(listDeferralReasons()).toEqual(['invalidAction']);

  await jest.advanceTimersByTimeAsync(DEFERRED_RETRY_DELAY_MS);
  expect(getServerPoints()).toBe(10);
});

it('keeps the log of a meditation that only a newer app can read', async () => {
  const [meditation] = catalog.meditations.list();
  const find = (id) => catalog.meditations.find(id) ?? { ...meditation, id };
  device.replica.setCatalog({ ...catalog, meditations: { ...catalog.meditations, find } });
  await device.sendAction({ type: 'finishMeditation', logId: 'log', meditationId: 'newer-meditation' });

  expect([getShownPoints(), listDeferralReasons()]).toEqual([5, ['unknownContent']]);
});

describe('an action that throws on the server', () => {
  beforeEach(async () => {
    failBatchesWith(server, ({ logId }) => logId.startsWith('failing'));
    await device.sendAction(createWalk('failing'));
  });

  it('stays on screen, deferred with internalError', () => {
    expect([getShownPoints(), listDeferralReasons()]).toEqual([10, ['internalError']]);
  });

  it('is not sent again with each later action', async () => {
    await device.sendAction(createWalk('later'));
    expect(server.logActionError).toHaveBeenCalledTimes(1);
  });

  it('blocks no later action, even behind a full batch of its kind', async () => {
    for (let index = 0; index < MAX_ACTIONS_PER_BATCH; index++)
      await device.queueAction(createWalk(`failing-${index}`));
    await device.sendAction(createWalk('later', 7));
    expect(getServerPoints()).toBe(7);
  });

  it('syncs once the server is fixed', async () => {
    failBatchesWith(server, () => false);
    await jest.advanceTimersByTimeAsync(DEFERRED_RETRY_DELAY_MS);
    expect([getServerPoints(), await listOutboxKeys()]).toEqual([10, []]);
  });

  it('is undone when she discards it', async () => {
    await device.replica.discardDeferredActions();
    expect([getShownPoints(), await listOutboxKeys()]).toEqual([0, []]);
  });
});

it('keeps the tick of a habit whose adoption is deferred', async () => {
  failBatchesWith(server, ({ type }) => type === 'adoptHabit');
  await device.sendAction({ type: 'adoptHabit', habitId: 'custom-reading', customTitle: 'Read' });
  await device.sendAction({ type: 'tickHabit', habitId: 'custom-reading', date: getDate(0), done: true });
  failBatchesWith(server, () => false);
  await restartDevice();

  expect(getServerPoints()).toBe(2);
});

describe('an action that throws on the phone', () => {
  const error = new TypeError('The meditation is malformed');
  const failingCatalog = {
    ...catalog,
    meditations: {
      ...catalog.meditations,
      find() {
        throw error;
      },
    },
  };

  beforeEach(async () => {
    device.replica.setCatalog(failingCatalog);
    await device.queueAction(createTickAction(getDate(0), newMember.listItems(0, 'meditation')[0], true));
  });

  it('is logged', () => {
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining('tickMeditation'), error);
  });

  it('hides no later action after an offline restart', async () => {
    await device.queueAction(createWalk('later'));
    server.backend.callables.syncActions.mockRejectedValue(new Error('The request timed out'));
    await restartDevice(failingCatalog);
    expect(getShownPoints()).toBe(10);
  });

  it('is shown once the server has applied it', async () => {
    await restartDevice(failingCatalog);
    expect(getShownPoints()).toBe(5);
  });
});

describe('with storage full', () => {
  beforeEach(async () => {
    await device.queueAction(createWalk('queued', 1));
    AsyncStorage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await sendFromOtherDevice(createWalk('remote'));
  });

  it('a change on the server reaches the screen', () => {
    expect([getShownPoints(), device.view.isStorageFull]).toEqual([11, true]);
  });

  it('an accepted action stays in the outbox, since the stored mirror lacks it', async () => {
    device.replicaSync.flushOutbox();
    await settlePromises();
    expect(getServerPoints()).toBe(11);
    expect(await listOutboxKeys()).toHaveLength(1);
  });

  it('the mirror is stored once there is room', async () => {
    AsyncStorage.setItem.mockImplementation(writeItem);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(device.view.isStorageFull).toBe(false);
  });
});

describe('a damaged outbox record', () => {
  beforeEach(async () => {
    await device.queueAction(createWalk('damaged'));
    const [key] = await listOutboxKeys();
    await device.queueAction(createWalk('intact', 7));
    await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).replace('Walk', 'Wolk'));
    await restartDevice();
  });

  it('is counted and logged', () => {
    expect(device.view.damagedRecordCount).toBe(1);
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining('is damaged'));
  });

  it('blocks no other', () => {
    expect(getServerPoints()).toBe(7);
  });

  it('is reported at each launch until she dismisses it', async () => {
    await restartDevice();
    expect(device.view.damagedRecordCount).toBe(1);

    await device.replica.removeDamagedRecords();
    await restartDevice();
    expect(device.view.damagedRecordCount).toBe(0);
  });
});

describe('when the network is restored', () => {
  beforeEach(async () => {
    await device.queueAction(createWalk('walk'));
    device.replicaSync.handleNetworkRestored();
    await settlePromises();
  });

  it('Firestore’s network restarts', () => {
    expect(server.backend.network.restartNetwork).toHaveBeenCalledTimes(1);
  });

  it('the outbox is sent', () => {
    expect(getServerPoints()).toBe(10);
  });
});
