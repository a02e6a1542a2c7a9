import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { listProgressEntries } from '@/domain/progress/entries';
import { useMemberStore } from '@/stores/member.store';

import { advanceTime, launchAsMember, openRoute, pressControl } from './support/app';
import { contentsByUri, resetFileSystem } from './support/fakeFileSystem';
import { JPEG_CONTENT } from './support/fakeImageManipulator';
import { services } from './support/services';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/fakeImageManipulator'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/photo.jpg';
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

async function choosePhoto(content = JPEG_CONTENT) {
  contentsByUri.set(PICKED_URI, content);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: PICKED_URI, mimeType: 'image/jpeg', fileSize: 4 }],
  });
  await pressControl('button', 'Choose a photo');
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
    contentsByUri.delete(PICKED_URI);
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
