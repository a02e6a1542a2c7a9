/** The three listed code points are blank symbols: a Braille cell, an object placeholder and a notehead. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\uFFFC\u{1D159}]/u;

/** Returns the empty string if `text` has no visible character. */
export function clearInvisibleText(text: string): string {
  return VISIBLE_CHARACTER.test(text) ? text : '';
}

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
