/** Letters that have no Unicode decomposition into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

export const STOP_WORDS = new Set(
  'a an and at best do for from i in me my n of on only or some something that the to under using want with your'.split(
    ' ',
  ),
);

/** Splits `text` into lower-case words without accents. Digits are a word of their own, so "10min" is two. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u200B-\u200F'’]/g, '')
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? character);
  return normalizedText.match(/\d+|\p{L}+/gu) ?? [];
}

export function removeStopWords(words: string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word));
}
