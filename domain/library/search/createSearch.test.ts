import fc from 'fast-check';

import { terms } from '@/locales/en/terms';
import { catalog } from '@/test/support/catalog';

import { createSearch } from './createSearch';
import { createRecipeSearch } from './recipeSearch';
import { buildTextIndex } from './textIndex';
import { createWorkoutSearch } from './workoutSearch';

describe('index construction', () => {
  function createSoupSearch() {
    const entries = ['Tomato soup', 'Pea soup'];
    const thesaurus = { synonyms: [], hypernyms: {}, compounds: [] };
    const buildIndex = jest.fn(() => buildTextIndex(entries, (title) => ({ title: [title] }), thesaurus));
    return { entries, buildIndex, search: createSearch({ entries, buildIndex, quantities: {} }) };
  }

  it('is skipped for a blank query', () => {
    const { entries, buildIndex, search } = createSoupSearch();

    expect(search.findEntries('  ')).toEqual(entries);
    expect(buildIndex).not.toHaveBeenCalled();
  });

  it('runs in prepareIndex and not again for a query', () => {
    const { buildIndex, search } = createSoupSearch();
    search.prepareIndex();
    buildIndex.mockClear();

    expect(search.findEntries('tomatoes')).toEqual(['Tomato soup']);
    expect(buildIndex).not.toHaveBeenCalled();
  });
});

describe.each([
  ['workouts', createWorkoutSearch(catalog, terms)],
  ['recipes', createRecipeSearch(catalog, terms)],
])('the search of %s', (section, search) => {
  const entries = catalog[section].list();

  it('ranks each entry in the top two for its own title', () => {
    const outranked = entries.filter((entry) => !search.findEntries(entry.title).slice(0, 2).includes(entry));

    expect(outranked.map(({ title }) => title)).toEqual([]);
  });

  it('has a match for any prefix of a title', () => {
    fc.assert(
      fc.property(fc.constantFrom(...entries), fc.nat(), ({ title }, length) => {
        expect(search.findEntries(title.slice(0, length % title.length))).not.toHaveLength(0);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns distinct entries for arbitrary input', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('no', 'free', 'or', 'under', '10', 'min', 'hour', 'legs', 'egg', '[a-z]+', '__proto__'),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const results = search.findEntries(words.join(' '));
        expect(new Set(results).size).toBe(results.length);
      }),
      { seed: 1 },
    );
  });
});
