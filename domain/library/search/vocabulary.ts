import SearchableMap from 'minisearch/SearchableMap';
import { stem } from 'porter2';

import { listUnique } from '../../collections';

/** A shorter word is the ending of, or one edit from, too many unrelated words. */
const MIN_INEXACT_LENGTH = 4;

/** Lists `word` with each pair of adjacent letters swapped, which Levenshtein distance counts as two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The words of an index. It resolves a typed word to the stems that it may mean. */
export function createVocabulary() {
  const stemsByWord = new Map<string, string>();
  const knownStems = new Set<string>();
  // Keyed by the unstemmed word, since "stretchi" is a prefix of "stretching" but not of its stem.
  const radixTree = new SearchableMap<string>();

  /** Returns the stem of `word`. */
  function addWord(word: string): string {
    const cachedStem = stemsByWord.get(word);
    if (cachedStem !== undefined) return cachedStem;
    const wordStem = stem(word);
    stemsByWord.set(word, wordStem);
    knownStems.add(wordStem);
    radixTree.set(word, wordStem);
    return wordStem;
  }

  function hasWord(word: string): boolean {
    return knownStems.has(stem(word));
  }

  function matchWholeWord(word: string): string[] {
    return hasWord(word) ? [stem(word)] : [];
  }

  function matchPrefix(prefix: string): string[] {
    return listUnique([...radixTree.atPrefix(prefix).values()]);
  }

  /** Matches the last part of a closed compound: "brod" in "rugbrod". */
  function matchSuffix(suffix: string): string[] {
    return [...stemsByWord.keys()].filter((word) => word.endsWith(suffix)).map(stem);
  }

  /** Another first letter usually makes another word, such as "veal" and "meal", so it is not a typo. */
  function matchTypo(word: string): string[] {
    // The index may have only the singular, from which a mistyped plural is two edits.
    const neighbours = listUnique([word, word.replace(/s$/, '')])
      .flatMap((form) => [...radixTree.fuzzyGet(form, 1).keys()])
      .filter((neighbour) => neighbour[0] === word[0]);
    return [...neighbours, ...listTranspositions(word)].flatMap(matchWholeWord);
  }

  /** Returns the stems from the strictest matcher that has any. */
  function resolveWord(word: string): string[] {
    const allowsInexactMatch = word.length >= MIN_INEXACT_LENGTH;
    const matchers = [matchWholeWord, matchPrefix, ...(allowsInexactMatch ? [matchSuffix, matchTypo] : [])];
    for (const matchWord of matchers) {
      const stems = matchWord(word);
      if (stems.length > 0) return listUnique(stems);
    }
    return [];
  }

  return { addWord, hasWord, matchPrefix, resolveWord };
}
