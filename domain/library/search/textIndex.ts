import MiniSearch from 'minisearch';

import { isInNegation } from './negation';
import { compileThesaurus, type Thesaurus } from './thesaurus';
import { removeStopWords, tokenizeText } from './tokenizer';
import { createVocabulary } from './vocabulary';

const FIELD_BOOSTS = {
  title: 40,
  /** A label that the app shows, such as a level or a diet. */
  category: 16,
  /** A property derived for search only, such as "low impact". */
  tag: 4,
  /** An ingredient or a move. */
  part: 2,
  /** A move of the warm-up or cool-down. */
  minorPart: 0.5,
};

export type SearchField = keyof typeof FIELD_BOOSTS;
export type SearchTexts = Partial<Record<SearchField, string[]>>;

/** One typed word, as the stems that it may mean. */
export type Term = string[];

interface DistinctText<Entry> {
  field: SearchField;
  text: string;
  entries: Entry[];
}

export interface TextMatch<Entry> {
  field: SearchField;
  entries: Entry[];
  matchedStems: string[];
  score: number;
}

/** Both fields hold stems separated by spaces. */
interface IndexDocument {
  id: number;
  standalone: string;
  /** Stems that mislead outside their phrase, such as "olive" in "olive oil" and "egg" in "egg-free". */
  phraseOnly: string;
}

function listDistinctTexts<Entry>(
  entries: Entry[],
  listTexts: (entry: Entry) => SearchTexts,
): DistinctText<Entry>[] {
  const rows = entries.map((entry) => ({ entry, texts: listTexts(entry) }));
  return (Object.keys(FIELD_BOOSTS) as SearchField[]).flatMap((field) => {
    const distinctTexts = new Map<string, DistinctText<Entry>>();
    for (const { entry, texts } of rows) {
      for (const text of texts[field] ?? []) {
        const distinctText = distinctTexts.get(text);
        if (distinctText) distinctText.entries.push(entry);
        else distinctTexts.set(text, { field, text, entries: [entry] });
      }
    }
    return [...distinctTexts.values()];
  });
}

/**
 * Indexes each distinct title, label, ingredient or move as a document of its own. A phrase therefore matches
 * within one text, and a text that many entries share is analysed once.
 */
export function buildTextIndex<Entry>(
  entries: Entry[],
  listTexts: (entry: Entry) => SearchTexts,
  thesaurus: Thesaurus,
) {
  const { isCompoundAt, listAliasesAt } = compileThesaurus(thesaurus);
  const vocabulary = createVocabulary();
  const textsByDocumentId: DistinctText<Entry>[] = [];
  const miniSearch = new MiniSearch<IndexDocument>({
    fields: ['standalone', 'phraseOnly'],
    tokenize: (stems) => stems.split(' '),
  });

  function addDocument(source: DistinctText<Entry>, standalone: string[], phraseOnly: string[]): void {
    const id = textsByDocumentId.length;
    textsByDocumentId.push(source);
    miniSearch.add({ id, standalone: standalone.join(' '), phraseOnly: phraseOnly.join(' ') });
  }

  function addText(source: DistinctText<Entry>): void {
    const words = removeStopWords(tokenizeText(source.text));
    const stems = words.map(vocabulary.addWord);
    const standalone: string[] = [];
    const phraseOnly: string[] = [];
    stems.forEach((stem, index) => {
      const isPhraseOnly = isInNegation(words, index) || isCompoundAt(stems, index);
      (isPhraseOnly ? phraseOnly : standalone).push(stem);
      for (const alias of listAliasesAt(stems, index, isPhraseOnly)) {
        const aliasStems = alias.map(vocabulary.addWord);
        if (aliasStems.length === 1) standalone.push(...aliasStems);
        else addDocument(source, [], aliasStems);
      }
    });
    addDocument(source, standalone, phraseOnly);
  }

  function searchDocuments(terms: Term[], fields: (keyof IndexDocument)[]): TextMatch<Entry>[] {
    const queries = terms.map((stems) => ({ combineWith: 'OR' as const, queries: stems }));
    return miniSearch.search({ combineWith: 'AND', queries }, { fields }).flatMap((result) => {
      const source = textsByDocumentId[result.id];
      if (!source) return [];
      const score = result.score * FIELD_BOOSTS[source.field];
      return { field: source.field, entries: source.entries, matchedStems: result.terms, score };
    });
  }

  /** Finds the texts that have all `terms`. A single term matches phrase-only stems if it matches no other. */
  function findTexts(terms: Term[]): TextMatch<Entry>[] {
    const standaloneMatches = terms.length === 1 ? searchDocuments(terms, ['standalone']) : [];
    return standaloneMatches.length > 0
      ? standaloneMatches
      : searchDocuments(terms, ['standalone', 'phraseOnly']);
  }

  listDistinctTexts(entries, listTexts).forEach(addText);
  return { vocabulary, findTexts };
}

export type TextIndex<Entry> = ReturnType<typeof buildTextIndex<Entry>>;
