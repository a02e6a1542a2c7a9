/** The most characters in a typed number with its unit. */
export const MAX_QUANTITY_LENGTH = 24;

const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

/** Lower-cases, trims, and maps full-width, Arabic, Persian and Devanagari digits to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - (ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? 0));
    })
    .replace(/\u066B/g, '.')
    .replace(/[\u200B-\u200F]/g, '')
    .trim()
    .toLowerCase();
}

/**
 * Splits typed text such as ` 65,5 kg ` into its number and its unit, which is empty if none was typed.
 * Null if the text is not one number.
 */
export function parseQuantity(text: string): { value: number; unit: string } | null {
  const [, digits, unit = ''] =
    /^(\d+[.,]?\d*|[.,]\d+)\s*([a-z"”′]*)\.?$/.exec(normalizeNumericText(text)) ?? [];
  return digits === undefined ? null : { value: Number(digits.replace(',', '.')), unit };
}
