import AsyncStorage from '@react-native-async-storage/async-storage';

import { listProgressEntries } from '@/domain/progress/entries';
import { contentsByUri, resetFileSystem } from '@/test/native/support/fakeFileSystem';
import { getDate } from '@/test/support/localMember';
import { createFakeMediaStorage, createFakeServer, launchPhotoDevice } from '@/test/support/photoDevice';

import { getUserKey, writeRecord } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('@/test/native/support/fakeFileSystem'));

const EMPTY_MIRROR = { account: null, summary: null, days: [], progress: [] };

let server;
let mediaStorage;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  resetFileSystem();
  await AsyncStorage.clear();
  server = createFakeServer();
  mediaStorage = createFakeMediaStorage();
  device = await launchPhotoDevice(server, mediaStorage);
});

afterEach(() => device.close());

async function restartDevice() {
  device.close();
  device = await launchPhotoDevice(server, mediaStorage);
}

function saveEntry({ removedPhotoIds = [], ...values }) {
  const entry = {
    id: 'entry',
    date: getDate(0),
    weightKg: 65,
    waistCm: null,
    hipsCm: null,
    photoIds: [],
    note: '',
    ...values,
  };
  return device.dispatchAction({ type: 'saveProgressEntry', entry, removedPhotoIds });
}

/** Returns the photo's local id. */
async function saveEntryWithPhoto(name, values = {}) {
  const localId = await device.storePhoto(name);
  await saveEntry({ photoIds: [localId], ...values });
  return localId;
}

async function saveProfilePhoto(name) {
  await device.dispatchAction({ type: 'updateProfile', changes: { photoId: await device.storePhoto(name) } });
}

function setFailingUploads(...names) {
  mediaStorage.beforeUpload = async (name) => {
    if (names.includes(name)) throw new Error(`The upload of ${name} was refused`);
  };
}

/** Returns a function that lets the uploads complete. */
function suspendUploads() {
  let resumeUploads;
  const resumption = new Promise((resolve) => (resumeUploads = resolve));
  mediaStorage.beforeUpload = () => resumption;
  return resumeUploads;
}

const listServerEntries = () => listProgressEntries(server.member.progress);
const listStoredIds = () => [...mediaStorage.storedIds];

describe('an entry whose upload fails', () => {
  let localId;

  beforeEach(async () => {
    setFailingUploads('front');
    localId = await saveEntryWithPhoto('front');
    await device.syncWithServer();
  });

  it('is on the phone with its photo', () => {
    expect(listProgressEntries(device.replica.getMember().progress)).toMatchObject([{ photoIds: [localId] }]);
  });

  it('does not reach the server without its photo', () => {
    expect(listServerEntries()).toEqual([]);
  });

  it('reaches the server with its photo after a restart', async () => {
    await restartDevice();
    setFailingUploads();
    await device.syncWithServer();

    expect(listServerEntries()).toMatchObject([{ weightKg: 65, photoIds: ['media-front'] }]);
  });

  it('is uploaded after a sign-in, although the mirror arrives after the first run', async () => {
    await restartDevice();
    await device.replica.setMirror(EMPTY_MIRROR);
    setFailingUploads();
    await device.uploads.flush();
    await device.replica.setMirror(server.createMirror());
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listStoredIds()).toEqual(['media-front']);
  });

  it('is retried automatically', async () => {
    setFailingUploads();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listStoredIds()).toEqual(['media-front']);
  });

  it('blocks no other entry', async () => {
    await saveEntryWithPhoto('side', { id: 'other' });
    await device.syncWithServer();

    expect(listServerEntries()).toMatchObject([{ id: 'other', photoIds: ['media-side'] }]);
  });

  it('reaches the server once she removes the photo', async () => {
    await saveEntry({ removedPhotoIds: [localId] });
    await device.syncWithServer();

    expect(listServerEntries()).toMatchObject([{ weightKg: 65, photoIds: [] }]);
  });

  it('uploads the photo once, although two saves refer to it', async () => {
    await saveEntry({ weightKg: 64, photoIds: [localId] });
    setFailingUploads();
    mediaStorage.upload.mockClear();
    await device.syncWithServer();

    expect(mediaStorage.upload).toHaveBeenCalledTimes(1);
    expect(listServerEntries()).toMatchObject([{ weightKg: 64, photoIds: ['media-front'] }]);
  });

  it('reports a photo whose file is gone, and sends the rest', async () => {
    contentsByUri.clear();
    await restartDevice();
    await device.syncWithServer();

    expect(device.onPhotoLost).toHaveBeenCalledTimes(1);
    expect(listServerEntries()).toMatchObject([{ weightKg: 65, photoIds: [] }]);
  });
});

describe('a replaced photo', () => {
  let replacementId;

  beforeEach(async () => {
    await saveEntryWithPhoto('old');
    await device.syncWithServer();
    replacementId = await saveEntryWithPhoto('new', { removedPhotoIds: ['media-old'] });
  });

  it('is deleted once the server has stored its replacement', async () => {
    await device.syncWithServer();

    expect(listStoredIds()).toEqual(['media-new']);
  });

  it('stays while the upload of its replacement fails', async () => {
    setFailingUploads('new');
    await device.syncWithServer();

    expect(listServerEntries()).toMatchObject([{ photoIds: ['media-old'] }]);
    expect(listStoredIds()).toEqual(['media-old']);
  });

  it('stays while the upload of a second replacement fails', async () => {
    await saveEntryWithPhoto('newer', { removedPhotoIds: [replacementId] });
    setFailingUploads('newer');
    await device.syncWithServer();

    expect(listStoredIds()).toEqual(['media-old']);
  });

  it('stays, and its replacement is deleted, if the server refuses the save', async () => {
    server.isRefusing = true;
    await device.syncWithServer();

    expect(listStoredIds()).toEqual(['media-old']);
  });

  it('is deleted after a restart if its removal failed', async () => {
    mediaStorage.remove.mockRejectedValueOnce(new Error('The removal timed out'));
    await device.syncWithServer();
    expect(listStoredIds()).toContain('media-old');
    await restartDevice();
    await device.syncWithServer();

    expect(listStoredIds()).toEqual(['media-new']);
  });
});

describe('a replaced profile photo', () => {
  beforeEach(async () => {
    await saveProfilePhoto('old');
    await device.syncWithServer();
    await saveProfilePhoto('new');
  });

  it('is deleted once the server has stored its replacement', async () => {
    await device.syncWithServer();

    expect(server.member.summary.profile.photoId).toBe('media-new');
    expect(listStoredIds()).toEqual(['media-new']);
  });

  it('stays while the upload of its replacement fails', async () => {
    setFailingUploads('new');
    await device.syncWithServer();

    expect(server.member.summary.profile.photoId).toBe('media-old');
    expect(listStoredIds()).toEqual(['media-old']);
  });

  it('stays if the file of its replacement is gone', async () => {
    contentsByUri.clear();
    await restartDevice();
    await device.syncWithServer();

    expect(device.replica.getMember().summary.profile.photoId).toBe('media-old');
  });
});

it('deletes a photo that she removed during its upload', async () => {
  const resumeUploads = suspendUploads();
  const localId = await saveEntryWithPhoto('front');
  await device.syncWithServer();
  await saveEntry({ removedPhotoIds: [localId] });
  await device.syncWithServer();
  resumeUploads();
  await device.syncWithServer();

  expect(listServerEntries()).toMatchObject([{ photoIds: [] }]);
  expect(listStoredIds()).toEqual([]);
});

it('starts no upload after a sign-out', async () => {
  const resumeUploads = suspendUploads();
  await saveEntry({ photoIds: [await device.storePhoto('front'), await device.storePhoto('side')] });
  await device.syncWithServer();
  device.close();
  resumeUploads();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(mediaStorage.upload).toHaveBeenCalledTimes(1);
});

it('deletes the local copy of an uploaded photo', async () => {
  await saveEntryWithPhoto('front');
  await device.syncWithServer();

  expect(contentsByUri.size).toBe(0);
});

it('deletes the local copy of a photo whose save was interrupted', async () => {
  await device.storePhoto('front');
  await restartDevice();
  await device.syncWithServer();

  expect(contentsByUri.size).toBe(0);
});

it('deletes no photo when the mirror loses its summary', async () => {
  await saveEntryWithPhoto('front');
  await device.syncWithServer();
  await device.replica.setMirror(EMPTY_MIRROR);
  await device.syncWithServer();

  expect(listStoredIds()).toEqual(['media-front']);
});

it('completes a removal that format version 1 queued', async () => {
  mediaStorage.storedIds.add('media-old');
  await writeRecord(getUserKey('member', 'unsent/photoRemovals'), ['media-old']);
  await restartDevice();
  await device.syncWithServer();

  expect(listStoredIds()).toEqual([]);
});

it('does not queue an entry whose photo id the server would refuse', async () => {
  await expect(saveEntry({ photoIds: ['folder/front'] })).rejects.toThrow('invalidAction');
  expect(device.replica.listOutboxActions()).toEqual([]);
});

it('repeats an upload that returned an id which the server would refuse', async () => {
  mediaStorage.upload.mockResolvedValueOnce('folder/front');
  await saveEntryWithPhoto('front');
  await device.syncWithServer();
  await device.syncWithServer();

  expect(listServerEntries()).toMatchObject([{ weightKg: 65, photoIds: ['media-front'] }]);
});

it('retries an upload after a restart with the same idempotency key', async () => {
  setFailingUploads('front');
  const localId = await saveEntryWithPhoto('front');
  await device.syncWithServer();
  await restartDevice();
  await device.syncWithServer();

  expect(mediaStorage.upload.mock.calls.map(([, , idempotencyKey]) => idempotencyKey)).toEqual([
    localId,
    localId,
  ]);
});
