import { MAX_CHUNK_BYTES } from '@/domain/catalog/published';

import { buildChunks } from './buildChunks';

// 30 entries of 42 kB each when escaped, but of only 7,000 characters.
const tips = Array.from({ length: 30 }, (_, index) => ({ id: `tip-${index}`, text: 'é'.repeat(7_000) }));

it('keeps every chunk within MAX_CHUNK_BYTES', () => {
  const byteCounts = [...buildChunks({ tips }).values()].map((chunk) => Buffer.byteLength(chunk.json));
  expect(byteCounts).toHaveLength(3);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
});

it('preserves the entries and their order across chunks', () => {
  expect([...buildChunks({ tips }).values()].flatMap((chunk) => JSON.parse(chunk.json))).toEqual(tips);
});

it('escapes every non-ASCII character', () => {
  const [chunk] = buildChunks({ tips: [{ id: 'tip', text: 'é’🌸' }] }).values();
  expect(chunk.json).toBe('[{"id":"tip","text":"\\u00e9\\u2019\\ud83c\\udf38"}]');
});

it('rejects an entry that is larger than a chunk', () => {
  const oversizedTip = { id: 'oversized', text: 'a'.repeat(MAX_CHUNK_BYTES) };
  expect(() => buildChunks({ tips: [oversizedTip] })).toThrow('tips "oversized" does not fit');
});
