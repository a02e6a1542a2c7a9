import { stem } from 'porter2';

import { removeStopWords } from './tokenizer';

/** Every phrase is written as `tokenizeText` returns it, with one space between words. */
export interface Thesaurus {
  /** Each phrase of a group finds every other. */
  synonyms: string[][];
  /** A key finds each of its values, but not the reverse: "pasta" finds "penne". */
  hypernyms: Record<string, string[]>;
  /** Two-word names that their first word must not find: "olives" does not find "olive oil". */
  compounds: string[];
}

const splitPhrase = (phrase: string) => removeStopWords(phrase.split(' '));
const stemPhrase = (phrase: string) => splitPhrase(phrase).map(stem);

export function compileThesaurus({ synonyms, hypernyms, compounds }: Thesaurus) {
  const compoundKeys = new Set(compounds.map((compound) => stemPhrase(compound).join(' ')));
  const rulesByFirstStem = new Map<string | undefined, { stems: string[]; aliases: string[][] }[]>();

  function addRule(phrase: string, aliases: string[]): void {
    const stems = stemPhrase(phrase);
    const rules = rulesByFirstStem.get(stems[0]) ?? [];
    rulesByFirstStem.set(stems[0], [...rules, { stems, aliases: aliases.map(splitPhrase) }]);
  }

  for (const group of synonyms) {
    for (const phrase of group) {
      addRule(
        phrase,
        group.filter((synonym) => synonym !== phrase),
      );
    }
  }
  for (const [hypernym, phrases] of Object.entries(hypernyms)) {
    for (const phrase of phrases) addRule(phrase, [hypernym]);
  }

  return {
    isCompoundAt: (stems: string[], index: number): boolean =>
      compoundKeys.has(`${stems[index]} ${stems[index + 1]}`),

    /**
     * Lists the words of each synonym and hypernym of the phrases that start at `stems[index]`. If that stem
     * `isPhraseOnly`, it has none of its own: "fish sauce" is not "seafood".
     */
    listAliasesAt: (stems: string[], index: number, isPhraseOnly: boolean): string[][] =>
      (rulesByFirstStem.get(stems[index]) ?? [])
        .filter((rule) => !isPhraseOnly || rule.stems.length > 1)
        .filter((rule) => rule.stems.every((ruleStem, offset) => ruleStem === stems[index + offset]))
        .flatMap((rule) => rule.aliases),
  };
}
