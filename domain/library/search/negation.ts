const PREFIX_NEGATORS = ['no', 'non', 'not', 'without'];
const SUFFIX_NEGATOR = 'free';

export const NEGATORS = [...PREFIX_NEGATORS, SUFFIX_NEGATOR];

/** True for a negator and for the word that it negates, as in "no equipment" and "egg free". */
export function isInNegation(words: string[], index: number): boolean {
  return (
    NEGATORS.includes(words[index] ?? '') ||
    PREFIX_NEGATORS.includes(words[index - 1] ?? '') ||
    words[index + 1] === SUFFIX_NEGATOR
  );
}

export interface QuerySegment {
  words: string[];
  /** Applies to the first phrase of `words` only: "no equipment legs" negates "equipment". */
  startsNegated: boolean;
}

/** Splits a query's `words` at each negation, and drops the negators. "No eggs or milk" negates both. */
export function splitAtNegations(words: string[]): QuerySegment[] {
  let segment: QuerySegment = { words: [], startsNegated: false };
  const segments = [segment];

  function startSegment(startsNegated: boolean, firstWords: string[] = []): void {
    segment = { words: firstWords, startsNegated };
    segments.push(segment);
  }

  words.forEach((word, index) => {
    if (PREFIX_NEGATORS.includes(word) || (word === 'or' && segment.startsNegated)) startSegment(true);
    else if (word === SUFFIX_NEGATOR) startSegment(false);
    else if (words[index + 1] === SUFFIX_NEGATOR) startSegment(true, [word]);
    else segment.words.push(word);
  });
  return segments;
}
