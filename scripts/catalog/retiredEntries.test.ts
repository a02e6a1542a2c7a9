import { catalogContent } from '@/content';
import { FORMAT_VERSION } from '@/domain/limits';
import { createTestCatalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { buildChunks } from './buildChunks';
import { addRetiredEntries } from './retiredEntries';

const PUBLISHED_MEDIA = [
  { id: 'videos/dance-break.mp4', url: 'https://example.com/dance-break.mp4' },
  { id: 'gifs/unused.gif', url: 'https://example.com/unused.gif' },
];

async function publishWithout(section, removedId, publishedFormatVersion = FORMAT_VERSION) {
  const chunksById = buildChunks({ ...catalogContent, media: PUBLISHED_MEDIA });
  const manifest = { chunkFormatVersion: publishedFormatVersion, chunkIds: [...chunksById.keys()] };
  const store = {
    readManifest: async () => (publishedFormatVersion > 1 ? manifest : undefined),
    readVersion1Manifest: async () => (publishedFormatVersion === 1 ? manifest : undefined),
    readChunk: async (id) => chunksById.get(id),
  };
  const content = {
    ...catalogContent,
    media: [],
    [section]: catalogContent[section].filter(({ id }) => id !== removedId),
  };
  return createTestCatalog(await addRetiredEntries(content, store), 'next');
}

it('no longer lists a removed workout', async () => {
  const catalog = await publishWithout('workouts', 'five-minute-wake-up');
  expect(catalog.workouts.list()).toHaveLength(catalogContent.workouts.length - 1);
});

it('retires a workout that only the version 1 manifest has', async () => {
  const catalog = await publishWithout('workouts', 'five-minute-wake-up', 1);
  expect(catalog.workouts.find('five-minute-wake-up').isRetired).toBe(true);
});

it('keeps the media addresses of a removed workout, and no others', async () => {
  const catalog = await publishWithout('workouts', 'dance-break');
  expect(catalog.media.list()).toEqual([PUBLISHED_MEDIA[0]]);
});

it('still counts a removed workout that she finished offline', async () => {
  const member = createLocalMember();
  const catalog = await publishWithout('workouts', 'five-minute-wake-up');
  member.applyAction(
    { type: 'finishWorkout', logId: 'log', workoutId: 'five-minute-wake-up', minutes: 5 },
    { catalog },
  );
  expect(member.readDay(0).points).toBe(5);
});

it('keeps planning a removed program for a member who is on it', async () => {
  const member = createLocalMember();
  member.applyAction(
    { type: 'openDay' },
    { catalog: await publishWithout('programs', member.summary.enrollment.programId) },
  );
  expect(member.listItems(2, 'workout')).toHaveLength(1);
});
