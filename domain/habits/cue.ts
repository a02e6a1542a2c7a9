const TIME_PHRASE =
  /^(after|before|when(ever)?|while|once|during|as|at|on|in|with|every|each|(first|last) thing|(right|straight|just) (after|before))\b/;
const NOUN_PHRASE =
  /^(i|we|my|our|the|an?|breakfast|lunch(time)?|dinner|supper|coffee|tea|school|class|bedtime|morning|afternoon|evening)\b|^work$|^\d/;
/** Requires a vowel before the suffix, to exclude verbs such as "bring". */
const GERUND = /^\w*[aeiouy]\w*ing\b/;

interface ParsedCue {
  /** A `timePhrase` needs no lead-in, a `nounPhrase` follows "After", and a `verbPhrase` follows "After I". */
  form: 'timePhrase' | 'nounPhrase' | 'verbPhrase';
  text: string;
}

/** Classifies a typed `cue` by its first words, and sets its case for its position in the sentence. */
export function parseCue(cue: string): ParsedCue {
  const lowerCaseCue = cue.toLowerCase();
  if (TIME_PHRASE.test(lowerCaseCue))
    return { form: 'timePhrase', text: cue.charAt(0).toUpperCase() + cue.slice(1) };

  const text = cue.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase()).replace(/^i\b/, 'I');
  const isNounPhrase = NOUN_PHRASE.test(lowerCaseCue) || GERUND.test(lowerCaseCue);
  return { form: isNounPhrase ? 'nounPhrase' : 'verbPhrase', text };
}
