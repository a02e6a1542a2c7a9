import { NEGATORS } from './negation';
import type { Clause } from './querySyntax';
import type { Term, TextIndex, TextMatch } from './textIndex';
import { rankByScore, sumBy } from '../../collections';

function sumScoresByEntry<Entry>(matches: TextMatch<Entry>[]): Map<Entry, number> {
  const scores = new Map<Entry, number>();
  for (const { entries, score } of matches) {
    for (const entry of entries) scores.set(entry, (scores.get(entry) ?? 0) + score);
  }
  return scores;
}

const isLabel = ({ field }: TextMatch<unknown>) => field === 'category' || field === 'tag';
const isPart = ({ field }: TextMatch<unknown>) => field === 'part' || field === 'minorPart';

/** A word of a label means that label: "arms" does not find every workout that has arm circles. */
function dropPartsNamedLikeLabel<Entry>(matches: TextMatch<Entry>[]): TextMatch<Entry>[] {
  const labelStems = new Set(matches.filter(isLabel).flatMap(({ matchedStems }) => matchedStems));
  return matches.filter(
    (match) => !isPart(match) || match.matchedStems.some((stem) => !labelStems.has(stem)),
  );
}

function scoreEntriesWith<Entry>(terms: Term[], index: TextIndex<Entry>): Map<Entry, number> {
  return sumScoresByEntry(dropPartsNamedLikeLabel(index.findTexts(terms)));
}

/** A label such as "egg-free" decides where there is one, since mayonnaise has egg without naming it. */
function scoreEntriesWithout<Entry>(
  entries: Entry[],
  terms: Term[],
  index: TextIndex<Entry>,
): Map<Entry, number> {
  const negatedMatches = index.findTexts([...terms, NEGATORS]);
  if (negatedMatches.some(isLabel)) return sumScoresByEntry(negatedMatches);

  const excluded = scoreEntriesWith(terms, index);
  // The index cannot tell which entries lack something that it has no word for, such as "caffeine".
  if (excluded.size === 0) return new Map();
  return new Map(entries.filter((entry) => !excluded.has(entry)).map((entry) => [entry, 0]));
}

/** Lists the `entries` that satisfy all `clauses`, by descending score. Ties keep their order. */
export function rankEntries<Entry>(entries: Entry[], clauses: Clause[], index: TextIndex<Entry>): Entry[] {
  const clauseScores = clauses.map(({ terms, isNegated }) =>
    isNegated ? scoreEntriesWithout(entries, terms, index) : scoreEntriesWith(terms, index),
  );
  return rankByScore(
    entries.filter((entry) => clauseScores.every((scores) => scores.has(entry))),
    (entry) => sumBy(clauseScores, (scores) => scores.get(entry) ?? 0),
  );
}
