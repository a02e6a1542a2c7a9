import { createFileStore } from '@/lib/media/fileStore';

import { contentsByUri, resetFileSystem, responsesByUrl } from './support/fakeFileSystem';

const GIF_URL = 'https://media.test/squat.gif';
const GIF_URI = 'file:///documents/media/squat.gif';

beforeEach(resetFileSystem);

test('a download ends in the document directory and leaves no temporary file', async () => {
  responsesByUrl.set(GIF_URL, 'GIF89a');

  expect(await createFileStore('media').download(GIF_URL, 'squat.gif')).toBe(GIF_URI);
  expect([...contentsByUri]).toEqual([[GIF_URI, 'GIF89a']]);
});

test('a store created after a restart lists earlier downloads', async () => {
  responsesByUrl.set(GIF_URL, 'GIF89a');
  await createFileStore('media').download(GIF_URL, 'squat.gif');

  expect(await createFileStore('media').list()).toEqual({ 'squat.gif': GIF_URI });
});

test('a failed download is not listed', async () => {
  const store = createFileStore('media');

  await expect(store.download(GIF_URL, 'squat.gif')).rejects.toThrow('Unable to download');
  expect(await store.list()).toEqual({});
});

test('a retry overwrites the partial file of a failed download', async () => {
  const store = createFileStore('media');
  await expect(store.download(GIF_URL, 'squat.gif')).rejects.toThrow('Unable to download');
  responsesByUrl.set(GIF_URL, 'GIF89a');
  await store.download(GIF_URL, 'squat.gif');

  expect(contentsByUri.get(GIF_URI)).toBe('GIF89a');
});

test('remove deletes the file', async () => {
  const store = createFileStore('media');
  responsesByUrl.set(GIF_URL, 'GIF89a');
  await store.download(GIF_URL, 'squat.gif');
  await store.remove('squat.gif');

  expect(contentsByUri.size).toBe(0);
});

test('a copy outlasts the cached file that it was made from', async () => {
  const pickedUri = 'file:///cache/ImagePicker/photo.jpg';
  contentsByUri.set(pickedUri, 'JFIF');
  await createFileStore('photos').copy(pickedUri, 'message-1');
  contentsByUri.delete(pickedUri);

  expect([...contentsByUri]).toEqual([['file:///documents/photos/message-1', 'JFIF']]);
});
