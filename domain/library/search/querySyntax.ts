import { splitAtNegations } from './negation';
import type { Term, TextIndex } from './textIndex';
import { STOP_WORDS } from './tokenizer';

/** A word or a phrase that one text of an entry must have, or that none may have. */
export interface Clause {
  terms: Term[];
  isNegated: boolean;
}

/** Joins adjacent words that the index has as one: "kettle bell". */
function joinCompounds(words: string[], { vocabulary }: TextIndex<unknown>): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    const isCompound = previous && !STOP_WORDS.has(previous) && vocabulary.hasWord(previous + word);
    if (isCompound) joinedWords.splice(-1, 1, previous + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Splits an unknown `word` that one text of the index has as two: "stirfry". */
function splitCompound(word: string, { vocabulary, findTexts }: TextIndex<unknown>): string[] {
  if (STOP_WORDS.has(word) || vocabulary.resolveWord(word).length > 0) return [word];
  for (let headLength = word.length - 1; headLength > 1; headLength--) {
    const head = word.slice(0, headLength);
    const parts = [head, word.slice(headLength)];
    if (vocabulary.hasWord(head) && findTexts(parts.map(vocabulary.resolveWord)).length > 0) return parts;
  }
  return [word];
}

/** Joins and splits `words` so that each compound is spaced as it is in `index`. */
export function normalizeCompounds(words: string[], index: TextIndex<unknown>): string[] {
  return joinCompounds(words, index).flatMap((word) => splitCompound(word, index));
}

/** Drops stop words, and merges the alternatives of "chicken or fish" into one term. */
function resolveTerms(words: string[], resolveWord: (word: string) => Term): Term[] {
  const terms: Term[] = [];
  words.forEach((word, position) => {
    if (STOP_WORDS.has(word)) return;
    const alternatives = words[position - 1] === 'or' ? terms.pop() : undefined;
    terms.push([...(alternatives ?? []), ...resolveWord(word)]);
  });
  return terms;
}

/**
 * Groups adjacent terms that together name an ingredient, a move or a label, such as "red onion". A title does
 * not make a phrase, or "chicken curry" would miss a curry that has chicken only in its ingredients.
 */
function groupIntoPhrases(terms: Term[], index: TextIndex<unknown>): Term[][] {
  const phrases: Term[][] = [];
  for (const term of terms) {
    const phrase = phrases.at(-1);
    if (phrase && index.findTexts([...phrase, term]).some(({ field }) => field !== 'title'))
      phrase.push(term);
    else phrases.push([term]);
  }
  return phrases;
}

export function parseClauses(
  words: string[],
  resolveWord: (word: string) => Term,
  index: TextIndex<unknown>,
): Clause[] {
  return splitAtNegations(words).flatMap((segment) =>
    groupIntoPhrases(resolveTerms(segment.words, resolveWord), index).map((terms, position) => ({
      terms,
      isNegated: segment.startsNegated && position === 0,
    })),
  );
}
