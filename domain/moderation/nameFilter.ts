import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  englishDataset,
  parseRawPattern,
  RegExpMatcher,
  resolveLeetSpeakTransformer,
} from 'obscenity';

// The library's recommended setup matches inside words and folds accents and Cyrillic into ASCII, so it rejects
// names such as Annalise, Bích and György. Its dataset is therefore matched against whole, unfolded words.

/** Words in the dataset that are also given names, surnames or initials. */
const ALLOWED_WORDS = new Set(
  `abbo abbos abeed abo abos anal bich chink cock cocke cocks cum dck dick dyke fack feck felch fk fock fu fuk hooker
   kike negro porn prick prn semen tit wank
   danal ganal janal kanal lanal panal ranal sanal tanal vanal yanal zanal`.split(/\s+/),
);

/** Patterns for compounds and inflections, which match inside a word too. `|` is a word boundary. */
const SUBSTRING_PATTERNS =
  `arsehole asshole |bitch blowjob |boobs| bullshit cocksuck cunt[s]| cuntface dickhead dumbass
   faggot[s]| fatass| fuck |hitler| jackass |nigga nigger |porno| pornstar pussy retarded shitface shithead |shitty|
   |sluts| slutty |titties |tranny| |wanker[s]| whore[s]|`.split(/\s+/);

/** A single letter and the separator before the next single letter, as in "w.o.r.d". */
const SEPARATED_LETTER = /\b([a-z])[\s.-]+(?=[a-z]\b)/g;

const LETTER = /[\p{L}\p{M}]/u;

const datasetMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  blacklistMatcherTransformers: [resolveLeetSpeakTransformer()],
});

const substringMatcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(SUBSTRING_PATTERNS.map(parseRawPattern)),
  blacklistMatcherTransformers: [
    resolveLeetSpeakTransformer(),
    collapseDuplicatesTransformer({
      defaultThreshold: 2,
      customThresholds: new Map(['a', 'i', 'u'].map((vowel) => [vowel, 1])),
    }),
  ],
});

function hasBlockedWord(text: string): boolean {
  return datasetMatcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const match = text.slice(startIndex, endIndex + 1);
    const adjacentCharacters = text.charAt(startIndex - 1) + text.charAt(endIndex + 1);
    return !LETTER.test(adjacentCharacters) && !ALLOWED_WORDS.has(match);
  });
}

function hasBlockedSubstring(text: string): boolean {
  return substringMatcher.hasMatch(text.replace(SEPARATED_LETTER, '$1'));
}

/** True if `name` contains English profanity or a slur. */
export function isOffensiveName(name: string): boolean {
  const text = name.normalize('NFKC').toLowerCase().replaceAll('_', ' ');
  return hasBlockedWord(text) || hasBlockedSubstring(text);
}
