import { listUnique, rankByScore } from '../collections';
import { tokenizeText } from '../library/search/tokenizer';

/** Unlike `tokenizeText`, this splits at an apostrophe, so that "Brien" finds O’Brien. */
function tokenizeName(text: string): string[] {
  return tokenizeText(text.replace(/['’]/g, ' '));
}

function listPrefixes(text: string): string[] {
  const characters = [...text];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Firestore orders strings by their bytes, so the key has no case and no accents. */
export function getSortName(displayName: string): string {
  return tokenizeText(displayName).join(' ');
}

/** A prefix starts at any word and can run into the following ones, so that "maryjane" finds Mary-Jane. */
export function listNamePrefixes(displayName: string): string[] {
  const words = tokenizeName(displayName);
  return listUnique(words.flatMap((_, index) => listPrefixes(words.slice(index).join(''))));
}

/** A query takes one `array-contains` value, so it uses the longest word of `searchText`. Null if there is no word. */
export function findQueryPrefix(searchText: string): string | null {
  return rankByScore(tokenizeName(searchText), (word) => word.length)[0] ?? null;
}

export function matchesSearchText(namePrefixes: string[], searchText: string): boolean {
  return tokenizeName(searchText).every((word) => namePrefixes.includes(word));
}
