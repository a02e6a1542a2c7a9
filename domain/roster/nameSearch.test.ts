import { findQueryPrefix, getSortName, listNamePrefixes, matchesSearchText } from './nameSearch';

it.each([
  ['Zoë Álvarez', 'ZOE', true],
  ['Zoë Álvarez', 'alv', true],
  ['Zoe Alvarez', 'Álvarez, Zoë ', true],
  ['Mary-Jane Smith', 'm smith', true],
  ['Mary-Jane Smith', 'maryjane', true],
  ['Siobhán O’Brien', "o'brien", true],
  ['Siobhán O’Brien', 'obrien', true],
  ['Siobhán O’Brien', 'brien', true],
  ['Łucja Sørensen', 'lucja soren', true],
  ['Ольга Иванова', 'иван', true],
  ['Mary-Jane Smith', 'mary jones', false],
])('matches the name %s against "%s" as %s', (name, searchText, isMatch) => {
  expect(matchesSearchText(listNamePrefixes(name), searchText)).toBe(isMatch);
});

it.each([
  ['M. Álvarez', 'alvarez'],
  [' - ', null],
])('queries "%s" by the prefix %s', (searchText, prefix) => {
  expect(findQueryPrefix(searchText)).toBe(prefix);
});

it('sorts names without regard to case or accents', () => {
  expect(['Zoe', 'Émilie', 'anna'].map(getSortName).sort()).toEqual(['anna', 'emilie', 'zoe']);
});
