import AsyncStorage from '@react-native-async-storage/async-storage';

import { downloadCatalog, readCachedCatalog } from './catalogCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function downloadVersion(version) {
  const chunk = { section: 'tips', json: JSON.stringify([{ id: version }]) };
  return downloadCatalog({ version, chunkIds: [`tips-${version}`] }, async () => chunk);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await downloadVersion('old');
});

it('keeps the cached version when a new one cannot be stored', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(downloadVersion('new')).rejects.toThrow('The disk is full');
  expect((await readCachedCatalog()).tips.list()).toEqual([{ id: 'old' }]);
});

it('removes the chunks of the old version once the new one is stored', async () => {
  await downloadVersion('new');
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['catalog/chunk/tips-new', 'catalog/index']);
});
