import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { migrateDeviceRecord } from '@/domain/format/migrate';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { listProgressEntries } from '@/domain/progress/entries';
import { useMemberStore } from '@/stores/member.store';
import { retryMessage, unsentMessagesStore } from '@/stores/messages.store';

import { advanceTime, launchAsMember, openRoute, pressControl } from './support/app';
import { contentsByUri, resetFileSystem } from './support/fakeFileSystem';
import { services } from './support/services';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/fakeImageManipulator'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/photo.jpg';
/** Android's picker copies the original's EXIF tags to the file that it returns. */
const CAMERA_PHOTO = { format: 'jpeg', width: 4000, height: 3000, exif: { GPSLatitude: 51.5 } };
const EMPTY_ENTRY_MESSAGE = 'Add a number, a note or a photo first.';

let completeUpload;

beforeEach(async () => {
  resetFileSystem();
  services.mediaStorage = {
    upload: jest.fn(() => new Promise((resolve) => (completeUpload = resolve))),
    remove: async () => {},
  };
  await launchAsMember();
});

async function choosePhoto(content = CAMERA_PHOTO, fileSize = MAX_PHOTO_BYTES) {
  contentsByUri.set(PICKED_URI, content);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: PICKED_URI, mimeType: 'image/jpeg', fileSize }],
  });
  await pressControl('button', 'Choose a photo');
}

/** Saves an entry with a photo of `content`, and returns the content of the file that is uploaded. */
async function uploadEntryPhoto(content) {
  await choosePhoto(content);
  await pressControl('button', 'Save');
  const [file] = services.mediaStorage.upload.mock.lastCall;
  return contentsByUri.get(file.uri);
}

function listEntries() {
  return listProgressEntries(useMemberStore.getState().member.progress);
}

describe('the entry form', () => {
  beforeEach(async () => {
    await openRoute('/entries');
    await pressControl('button', 'Log entry');
  });

  it('saves and closes without waiting for the upload', async () => {
    await choosePhoto();
    await pressControl('button', 'Save');

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('saves and uploads nothing on Discard', async () => {
    await choosePhoto();
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');

    expect(listEntries()).toEqual([]);
    expect(services.mediaStorage.upload).not.toHaveBeenCalled();
  });

  it('saves nothing and keeps her input if the photo cannot be copied', async () => {
    console.error.mockImplementation(() => {});
    await fireEventAsync.changeText(screen.getByLabelText('Weight (kg)'), '64');
    await choosePhoto();
    contentsByUri.clear();
    await pressControl('button', 'Save');

    expect(listEntries()).toEqual([]);
    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('64')).toBeOnTheScreen();
  });

  it('removes a photo whose upload ended while the form was open', async () => {
    await choosePhoto();
    await pressControl('button', 'Save');
    await pressControl('button', /2027/);
    completeUpload('media-1');
    await advanceTime(0);
    await pressControl('button', 'Remove photo');
    await fireEventAsync.changeText(screen.getByLabelText('Weight (kg)'), '64');
    await pressControl('button', 'Save');

    expect(listEntries()).toMatchObject([{ weightKg: 64, photoIds: [] }]);
  });

  it('uploads a photo without its EXIF data', async () => {
    expect(await uploadEntryPhoto(CAMERA_PHOTO)).not.toHaveProperty('exif');
  });

  it.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [640, 480, 640, 480],
  ])('uploads a PNG of %i by %i as a JPEG of %i by %i', async (width, height, newWidth, newHeight) => {
    expect(await uploadEntryPhoto({ ...CAMERA_PHOTO, format: 'png', width, height })).toEqual({
      format: 'jpeg',
      width: newWidth,
      height: newHeight,
    });
  });

  it('refuses a photo over 10 MB', async () => {
    await choosePhoto(CAMERA_PHOTO, MAX_PHOTO_BYTES + 1);

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
  });

  it('refuses a corrupt picture', async () => {
    await choosePhoto('not an image');

    expect(screen.getByText('That file couldn’t be opened as a photo.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });

  it('disables Save until the picker has returned', async () => {
    launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    await pressControl('button', 'Choose a photo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('clears the empty entry error when she types', async () => {
    await pressControl('button', 'Save');
    expect(screen.getByText(EMPTY_ENTRY_MESSAGE)).toBeOnTheScreen();
    await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Slept well');

    expect(screen.queryByText(EMPTY_ENTRY_MESSAGE)).toBeNull();
  });
});

it('the profile form saves without waiting for the upload, and the photo follows', async () => {
  await openRoute('/settings/profile');
  await choosePhoto();
  await pressControl('button', 'Save');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  completeUpload('media-1');
  await advanceTime(0);

  expect(useMemberStore.getState().member.summary.profile.photoId).toBe('media-1');
});

it('an unsent message from format version 1 uploads its photo without EXIF data', async () => {
  contentsByUri.set(PICKED_URI, CAMERA_PHOTO);
  const message = { id: 'message', threadId: 'thread', body: '', imageId: null, file: { uri: PICKED_URI } };
  await act(() => unsentMessagesStore.setValue(migrateDeviceRecord('unsent/messages', [message], 1)));
  await act(async () => retryMessage(message.id));
  await advanceTime(0);

  const [file] = services.mediaStorage.upload.mock.lastCall;
  expect(contentsByUri.get(file.uri)).not.toHaveProperty('exif');
});
