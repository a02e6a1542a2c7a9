import { catalogContent } from '@/content';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { FORMAT_VERSION } from '../limits';
import { createCatalogFromChunks } from './chunks';

function createCatalogWith(sections) {
  const chunks = Object.entries({ ...catalogContent, ...sections }).map(([section, entries]) => ({
    section,
    json: JSON.stringify(entries),
  }));
  return createCatalogFromChunks({ version: 'next', chunkFormatVersion: FORMAT_VERSION }, chunks);
}

/** The starter catalogue plus a copy of the first entry of `section`, with `changes` and the id "added". */
function createCatalogWithEntry(section, changes) {
  const entries = catalogContent[section];
  return createCatalogWith({ [section]: [...entries, { ...entries[0], ...changes, id: 'added' }] });
}

it.each(Object.keys(catalogContent))('lists all the starter %s', (section) => {
  expect(createCatalogWith({})[section].list()).toHaveLength(catalogContent[section].length);
});

it.each([
  ['badges', { rule: 'unknownRule' }],
  ['workouts', { style: 'unknownStyle' }],
  ['workouts', { format: 'unknownFormat' }],
  ['workouts', { equipment: ['dumbbells', 'unknownEquipment'] }],
  ['moves', { safetyTags: ['unknownTag'] }],
  ['exercises', { section: 'unknownSection' }],
  ['exercises', { side: 'unknownSide' }],
  ['recipes', { allergens: ['unknownAllergen'] }],
  ['meditations', { theme: 'unknownTheme' }],
  ['habits', { category: 'unknownCategory' }],
  ['programs', { goals: ['unknownGoal'] }],
  ['programs', { days: [{ week: 1, day: 1, items: [{ type: 'unknownType' }] }] }],
])('does not list an entry of %s with %j', (section, changes) => {
  const listedIds = createCatalogWithEntry(section, changes)
    [section].list()
    .map(({ id }) => id);
  expect(listedIds).toEqual(catalogContent[section].map(({ id }) => id));
});

it('keeps an entry that has an unknown field', () => {
  expect(createCatalogWithEntry('workouts', { unknownField: 1 }).workouts.find('added')).toBeDefined();
});

it('ignores an unknown section', () => {
  const catalog = createCatalogWith({ unknownSection: [{ id: 'added' }] });
  expect(catalog.workouts.list()).toHaveLength(catalogContent.workouts.length);
});

it('applies a tick while a badge has an unknown rule', () => {
  const member = createLocalMember();
  member.applyAction(
    { type: 'tickHabit', date: getDate(0), done: true, habitId: member.summary.habits[0].id },
    { catalog: createCatalogWithEntry('badges', { rule: 'unknownRule' }) },
  );
  expect(member.readDay(0).points).toBe(2);
});

it('keeps planning her program after it gains an item of an unknown type', () => {
  const member = createLocalMember();
  const plannedWorkouts = member.listItems(2, 'workout');
  const programs = catalogContent.programs.map((program) => ({
    ...program,
    days: program.days.map((day) => ({ ...day, items: [{ type: 'unknownType' }, ...day.items] })),
  }));
  member.applyAction({ type: 'openDay' }, { catalog: createCatalogWith({ programs }) });
  expect(member.listItems(2, 'workout')).toEqual([plannedWorkouts[0]]);
});
