import { publishContent } from './publishContent';

function createMemoryStore() {
  const chunksById = new Map();
  let storedManifest;
  return {
    readManifest: async () => storedManifest,
    readVersion1Manifest: async () => undefined,
    writeManifest: jest.fn(async (manifest) => (storedManifest = manifest)),
    listChunkIds: async () => [...chunksById.keys()],
    writeChunk: jest.fn(async (chunkId, chunk) => chunksById.set(chunkId, chunk)),
    deleteChunk: async (chunkId) => chunksById.delete(chunkId),
  };
}

function buildContent(tipText) {
  return { habits: [{ id: 'water' }], tips: [{ id: 'tip', text: tipText }] };
}

it('stores a manifest that lists the stored chunks', async () => {
  const store = createMemoryStore();
  await publishContent(buildContent('first'), store);
  const { chunkIds } = await store.readManifest();
  expect(chunkIds).toEqual([expect.stringMatching(/^habits-\w+$/), expect.stringMatching(/^tips-\w+$/)]);
  expect(await store.listChunkIds()).toEqual(chunkIds);
});

it('leaves the previous manifest in place when a chunk cannot be written', async () => {
  const store = createMemoryStore();
  const previousManifest = await publishContent(buildContent('first'), store);
  store.writeChunk.mockRejectedValue(new Error('unavailable'));
  await expect(publishContent(buildContent('second'), store)).rejects.toThrow('unavailable');
  expect(await store.readManifest()).toEqual(previousManifest);
});

it('does not rewrite the manifest for unchanged content', async () => {
  const store = createMemoryStore();
  await publishContent(buildContent('first'), store);
  await publishContent(buildContent('first'), store);
  expect(store.writeManifest).toHaveBeenCalledTimes(1);
});

it('writes only the chunks that changed', async () => {
  const store = createMemoryStore();
  await publishContent(buildContent('first'), store);
  store.writeChunk.mockClear();
  await publishContent(buildContent('second'), store);
  expect(store.writeChunk.mock.calls.map(([, chunk]) => chunk.section)).toEqual(['tips']);
});

it('keeps the chunks of the version 1 manifest', async () => {
  const store = {
    ...createMemoryStore(),
    readVersion1Manifest: async () => ({ chunkIds: ['tips-version1'] }),
  };
  await store.writeChunk('tips-version1', { section: 'tips', json: '[]' });
  await publishContent(buildContent('first'), store);
  expect(await store.listChunkIds()).toContain('tips-version1');
});

it('keeps only the chunks of the current and previous manifests', async () => {
  const store = createMemoryStore();
  await publishContent(buildContent('first'), store);
  const previous = await publishContent(buildContent('second'), store);
  const current = await publishContent(buildContent('third'), store);
  expect(new Set(await store.listChunkIds())).toEqual(new Set([...previous.chunkIds, ...current.chunkIds]));
});
