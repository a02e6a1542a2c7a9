import AsyncStorage from '@react-native-async-storage/async-storage';

import { NewerFormatError } from '@/domain/format/migrate';
import { hashString } from '@/domain/hash';
import { FORMAT_VERSION } from '@/domain/limits';

import { newerDataStore } from './newerData';
import { getUserKey, readRecord, removeRecords, writeRecord } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PLAYER_KEY = getUserKey('member', 'player');

function storePlayerRecord(formatVersion) {
  const json = '{"logId":"log"}';
  return AsyncStorage.setItem(PLAYER_KEY, `${formatVersion}:${hashString(json)}:${json}`);
}

beforeEach(() => newerDataStore.setState(newerDataStore.getInitialState()));

it('migrates an older record by its name', async () => {
  await storePlayerRecord(1);
  expect(await readRecord(PLAYER_KEY)).toMatchObject({ logId: 'log', priorAttemptIds: [] });
});

describe('after reading a newer record', () => {
  beforeEach(async () => {
    await storePlayerRecord(FORMAT_VERSION + 1);
    await expect(readRecord(PLAYER_KEY)).rejects.toThrow(NewerFormatError);
  });

  it('reports newer data on the device', () => {
    expect(newerDataStore.getState().isOnDevice).toBe(true);
  });

  it('refuses a write', async () => {
    await expect(writeRecord(PLAYER_KEY, null)).rejects.toThrow('read-only');
  });

  it('refuses a removal', async () => {
    await expect(removeRecords([PLAYER_KEY])).rejects.toThrow('read-only');
  });
});
