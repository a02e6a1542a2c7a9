import { catalogContent } from '@/content';

import { validateCatalog } from './validateCatalog';

function createLibrary(missingIds = []) {
  return { findMissingFiles: (mediaId) => missingIds.filter((missingId) => missingId === mediaId) };
}

/** Returns the starter catalogue plus an entry "new-entry", a copy of `section`'s first with `changes`. */
function addEntry(section, changes) {
  const entries = catalogContent[section];
  return { ...catalogContent, [section]: [...entries, { ...entries[0], id: 'new-entry', ...changes }] };
}

it('returns a valid catalogue unchanged', () => {
  expect(validateCatalog(catalogContent, createLibrary())).toEqual(catalogContent);
});

it.each([
  ['recipes', { kcal: -1 }, 'kcal: Number must be greater than 0'],
  ['recipes', { ingredients: [{ name: 'Oats', qty: 0, unit: 'g' }] }, 'ingredients.0.qty'],
  ['moves', { easierOption: { text: 'Sit.', moveId: 'nap' } }, 'easierOption.moveId: Unknown move "nap"'],
  ['moves', { masterClassId: 'nap' }, 'masterClassId: Unknown master class "nap"'],
  ['workouts', { format: 'gif' }, 'format: A GIF workout needs at least 1 exercise'],
  ['workouts', { format: 'video', mediaIds: ['a.mp4', 'b.mp4'] }, 'mediaIds: Expected 1 video, received 2'],
  ['exercises', { workoutId: 'nap' }, 'workoutId: Unknown workout "nap"'],
  ['exercises', { moveId: 'nap' }, 'moveId: Unknown move "nap"'],
  ['exercises', { order: 1 }, 'order: Duplicate order 1'],
  ['programs', { habitIds: ['nap', 'doze', 'snooze'] }, 'habitIds: Unknown habit "nap"'],
  ['programs', { weeks: 4, days: [{ week: 5, day: 1, items: [] }] }, 'days.0.week: Expected at most 4'],
])('names the entry and field of %s with %j', (section, changes, expectedMessage) => {
  expect(() => validateCatalog(addEntry(section, changes), createLibrary())).toThrow(
    `${section} "new-entry", field ${expectedMessage}`,
  );
});

it('rejects a duplicate id', () => {
  const { id } = catalogContent.habits[0];
  expect(() => validateCatalog(addEntry('habits', { id }), createLibrary())).toThrow(
    `habits "${id}", field id: Duplicate id`,
  );
});

it("rejects a GIF workout whose mediaIds omit an exercise's GIF", () => {
  const { id } = catalogContent.workouts.find((workout) => workout.format === 'gif');
  const content = addEntry('exercises', { workoutId: id, order: 999, gifId: 'gifs/nap.gif' });
  expect(() => validateCatalog(content, createLibrary())).toThrow(
    `workouts "${id}", field mediaIds: Missing exercise GIF gifs/nap.gif`,
  );
});

it('rejects a missing media file', () => {
  const content = addEntry('moves', { gifId: 'gifs/nap.gif' });
  expect(() => validateCatalog(content, createLibrary(['gifs/nap.gif']))).toThrow(
    'moves "new-entry", field gifId: Missing media file gifs/nap.gif',
  );
});

it('accepts an externally hosted video without exercises', () => {
  const url = 'https://video.example.com/filmed.mp4';
  const content = addEntry('workouts', { format: 'video', mediaIds: [url] });
  expect(validateCatalog(content, createLibrary([url])).workouts.at(-1).mediaIds).toEqual([url]);
});
