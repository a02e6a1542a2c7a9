/** Drops half of a surrogate pair, such as from a cut emoji, which has no UTF-8 encoding. */
export function removeLoneSurrogates(text: string): string {
  return [...text].filter((character) => !/^[\uD800-\uDFFF]$/.test(character)).join('');
}

/** Composes accents, collapses runs of white space, and drops control and zero-width space characters. */
export function normalizeLine(text: string): string {
  return removeLoneSurrogates(text)
    .normalize('NFC')
    .replace(/[\u200B\u2060\u202A-\u202E]/g, '')
    .replace(/[\s\u0000-\u001F\u007F]+/g, ' ')
    .trim();
}

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}
