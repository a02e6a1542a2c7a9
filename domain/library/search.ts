function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\u200B-\u200F'’]/g, '')
    .replace(/[-–—_,.;:!?&/()"“”]/g, ' ')
    .toLowerCase();
}

/** Drops a plural ending, so that "tomatoes" finds "tomato" and "berries" finds "berry". */
function toStem(word: string): string {
  return word.length > 3 ? word.replace(/(ies|es|s|y)$/, '') : word;
}

/**
 * Returns a search that ignores case, accents, punctuation and word order. Each entry's text is normalised
 * once, so a keystroke costs only substring checks.
 */
export function createSearch<Entry extends object>(listTexts: (entry: Entry) => string[]) {
  const textByEntry = new WeakMap<Entry, string>();

  function getSearchText(entry: Entry): string {
    const text = textByEntry.get(entry) ?? normalizeSearchText(listTexts(entry).join(' '));
    textByEntry.set(entry, text);
    return text;
  }

  return (entries: Entry[], query: string): Entry[] => {
    const stems = normalizeSearchText(query).split(/\s+/).filter(Boolean).map(toStem);
    return entries.filter((entry) => {
      const text = getSearchText(entry);
      return stems.every((stem) => text.includes(stem));
    });
  };
}
