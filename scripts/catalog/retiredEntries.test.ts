import { catalogContent } from '@/content';
import { createTestCatalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { buildChunks } from './buildChunks';
import { addRetiredEntries } from './retiredEntries';

async function publishWithout(section, removedId) {
  const chunksById = buildChunks(catalogContent);
  const store = {
    readManifest: async () => ({ chunkIds: [...chunksById.keys()] }),
    readChunk: async (id) => chunksById.get(id),
  };
  const content = {
    ...catalogContent,
    [section]: catalogContent[section].filter(({ id }) => id !== removedId),
  };
  return createTestCatalog(await addRetiredEntries(content, store), 'next');
}

it('no longer lists a removed workout', async () => {
  const catalog = await publishWithout('workouts', 'five-minute-wake-up');
  expect(catalog.workouts.list()).toHaveLength(catalogContent.workouts.length - 1);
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
