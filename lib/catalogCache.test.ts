import AsyncStorage from '@react-native-async-storage/async-storage';

import { NewerFormatError } from '@/domain/format/migrate';
import { hashString } from '@/domain/hash';
import { FORMAT_VERSION } from '@/domain/limits';
import { buildChunks } from '@/scripts/catalog/buildChunks';

import { downloadCatalog, readCachedCatalog } from './catalogCache';
import { listKeys } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('@/test/support/fakeCrypto'));

async function downloadVersion(version, chunkFormatVersion = FORMAT_VERSION) {
  const chunksById = buildChunks({ tips: [{ id: version }], media: [] });
  const fetchedSections = [];
  const manifest = { version, chunkFormatVersion, chunkIds: [...chunksById.keys()] };
  const catalog = await downloadCatalog(manifest, async (id) => {
    fetchedSections.push(chunksById.get(id).section);
    return chunksById.get(id);
  });
  return { catalog, fetchedSections };
}

async function replaceInCachedTips(text, replacement) {
  const [key] = await listKeys('catalog/chunk/tips');
  await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).replace(text, replacement));
}

const listTipIds = (catalog) => catalog.tips.list().map(({ id }) => id);

beforeEach(async () => {
  await AsyncStorage.clear();
  await downloadVersion('old');
});

it('removes the chunks of the old version once the new one is stored', async () => {
  await downloadVersion('new');
  expect(await listKeys('catalog/chunk/tips')).toHaveLength(1);
  expect(listTipIds(await readCachedCatalog())).toEqual(['new']);
});

it('reads the cache of a version 1 app', async () => {
  const [[id, { section, json }]] = buildChunks({ tips: [{ id: 'tip' }] });
  const index = JSON.stringify({ version: 'first', chunks: [{ id, section, length: json.length }] });
  await AsyncStorage.multiSet([
    ['catalog/index', `1:${hashString(index)}:${index}`],
    [`catalog/chunk/${id}`, json],
  ]);
  expect(listTipIds(await readCachedCatalog())).toEqual(['tip']);
});

it('keeps the cached version when the published format is newer', async () => {
  await expect(downloadVersion('new', FORMAT_VERSION + 1)).rejects.toThrow(NewerFormatError);
  expect(listTipIds(await readCachedCatalog())).toEqual(['old']);
});

describe('with storage full', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  });

  it('returns the downloaded version', async () => {
    expect(listTipIds((await downloadVersion('new')).catalog)).toEqual(['new']);
  });

  it('keeps the cached version', async () => {
    await downloadVersion('new');
    expect(listTipIds(await readCachedCatalog())).toEqual(['old']);
  });
});

describe.each([
  ['invalid JSON', '{', '('],
  ['valid JSON', 'old', 'odd'],
])('with one changed character that leaves %s', (_name, text, replacement) => {
  beforeEach(() => replaceInCachedTips(text, replacement));

  it('reads no cached catalogue', async () => {
    expect(await readCachedCatalog()).toBeNull();
  });

  it('repairs the cache by fetching only the damaged chunk', async () => {
    expect((await downloadVersion('old')).fetchedSections).toEqual(['tips']);
    expect(listTipIds(await readCachedCatalog())).toEqual(['old']);
  });
});
