import { catalogContent } from '@/content';
import { createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildMovePreferences } from '@/test/support/movePreferences';
import { buildCancelPeriod, buildSavePeriod } from '@/test/support/periodActions';

import { getWorkoutMedia, listPrefetchItems, listResumedWorkoutItems } from './offlineMedia';

it.each([
  ['meditation', [0, 1]],
  ['workout', [0, 1, 2, 3, 4, 5, 6, 7]],
])('prefetches each %s of the days %j', (type, days) => {
  const member = createLocalMember({ goals: ['stress'] });
  const expected = days.flatMap((day) => member.listItems(day, type));
  const items = listPrefetchItems(member.state, getDate(0)).filter((item) => item.type === type);

  expect(items).not.toHaveLength(0);
  expect(items.map(({ refId }) => refId)).toEqual(expected.map(({ refId }) => refId));
});

it('prefetches during a pause the workouts that ending it would plan', () => {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('pause', 1, null), { day: 1 });
  const prefetched = listResumedWorkoutItems(member.summary, getDate(9), createTestCatalog());
  member.applyAction(buildCancelPeriod('pause'), { day: 9 });
  const planned = listPrefetchItems(member.state, getDate(9)).filter(({ type }) => type === 'workout');

  expect(prefetched).not.toHaveLength(0);
  expect(prefetched.map(({ refId }) => refId)).toEqual(planned.map(({ refId }) => refId));
});

describe('getWorkoutMedia', () => {
  const catalog = createTestCatalog({
    media: catalogContent.moves.map(({ gifId }) => ({ id: gifId, url: gifId })),
  });
  const getMedia = (preferences) => getWorkoutMedia(catalog, 'strength-in-ten', preferences);

  it('requires the GIF of a replacement for a limit', () => {
    expect(getMedia(buildMovePreferences({ limits: ['wrists'] })).requiredUrls).toContain(
      'gifs/chest-squeeze.gif',
    );
  });

  it('requires the GIF of a chosen replacement', () => {
    expect(getMedia(buildMovePreferences({}, { squat: 'calf-raise' })).requiredUrls).toContain(
      'gifs/calf-raise.gif',
    );
  });

  it('lists the GIFs of the replacement options as optional', () => {
    expect(getMedia(buildMovePreferences()).optionalUrls).toContain('gifs/wall-sit.gif');
  });
});
