import { setServices } from '@/lib/services';

import { discardMessage } from './discardedMessages.store';
import { unsentMessagesStore } from './messages.store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/native/support/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/native/support/fakeImageManipulator'));
jest.mock('./auth.store', () => ({
  useAuthStore: jest.requireActual('zustand').create(() => ({ user: { id: 'member' } })),
}));

const hasMessage = jest.fn();
const removePhoto = jest.fn();

setServices({
  loadBackend: async () => ({ messages: { hasMessage } }),
  mediaStorage: { remove: removePhoto },
});

beforeEach(async () => {
  jest.useFakeTimers();
  removePhoto.mockClear();
  await unsentMessagesStore.waitUntilLoaded();
  await unsentMessagesStore.setValue([{ id: 'message', threadId: 'thread', body: '', imageId: 'media-1' }]);
});

it('deletes the uploaded photo of a discarded message', async () => {
  hasMessage.mockResolvedValue(false);
  await discardMessage('message');

  expect(removePhoto.mock.calls).toEqual([['media-1']]);
});

it('keeps the photo of a discarded message that did arrive', async () => {
  hasMessage.mockResolvedValue(true);
  await discardMessage('message');

  expect(removePhoto).not.toHaveBeenCalled();
});

it('deletes the photo of a message discarded offline once the server answers', async () => {
  hasMessage.mockRejectedValueOnce(new Error('The client is offline')).mockResolvedValue(false);
  await discardMessage('message');
  expect(removePhoto).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(removePhoto.mock.calls).toEqual([['media-1']]);
});
