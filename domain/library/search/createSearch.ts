import { NEGATORS } from './negation';
import { extractQuantities, type Quantities } from './quantity';
import { normalizeCompounds, parseClauses, type Clause } from './querySyntax';
import { rankEntries } from './ranking';
import type { TextIndex } from './textIndex';
import { removeStopWords, STOP_WORDS, tokenizeText } from './tokenizer';

/** Bounds the cost of a pasted page of text. */
const MAX_QUERY_LENGTH = 120;

interface SearchSource<Entry> {
  entries: Entry[];
  buildIndex: () => TextIndex<Entry>;
  quantities: Quantities<Entry>;
}

export interface Search<Entry> {
  /** Builds the index, which the first query does otherwise. */
  prepareIndex(): void;
  /** Lists the entries that match `query`, best first. A blank query lists all and needs no index. */
  findEntries(query: string): Entry[];
}

/** Yields the parses of `words` in order of preference. All but the first take the last word as unfinished. */
function* generateParses(words: string[], index: TextIndex<unknown>): Generator<Clause[]> {
  const { resolveWord, matchPrefix } = index.vocabulary;
  yield parseClauses(words, resolveWord, index);

  const lastWord = words.at(-1);
  if (lastWord === undefined) return;
  const resolveWithPrefix = (word: string) => (word === lastWord ? matchPrefix(word) : resolveWord(word));
  // A whole word that starts a longer one: "abs work".
  yield parseClauses(words, resolveWithPrefix, index);
  // The start of one text, which may end inside a compound: "salad with butter".
  yield [{ terms: removeStopWords(words).map(resolveWithPrefix), isNegated: false }];
  // The start of a word that is not indexed: "yoga wit".
  if ([...STOP_WORDS, ...NEGATORS].some((word) => word.startsWith(lastWord))) {
    yield parseClauses(words.slice(0, -1), resolveWord, index);
  }
}

export function createSearch<Entry>({ entries, buildIndex, quantities }: SearchSource<Entry>): Search<Entry> {
  let builtIndex: TextIndex<Entry> | undefined;
  const getIndex = () => (builtIndex ??= buildIndex());

  function findEntries(query: string): Entry[] {
    const words = tokenizeText(query.trim().slice(0, MAX_QUERY_LENGTH));
    if (words.length === 0) return entries;

    const index = getIndex();
    const { predicates, otherWords } = extractQuantities(words, quantities);
    const candidates = entries.filter((entry) => predicates.every((isInRange) => isInRange(entry)));
    for (const clauses of generateParses(normalizeCompounds(otherWords, index), index)) {
      const matches = rankEntries(candidates, clauses, index);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  return { prepareIndex: getIndex, findEntries };
}
