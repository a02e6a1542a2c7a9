/** The most characters in a typed number with its unit. */
export const MAX_QUANTITY_LENGTH = 24;

const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

const QUANTITY_PATTERN = /^(.*\d[.,]?) ?([a-z#"“”'‘’′]*)\.?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9][.,]\d{3}(?!\d)/;
/** Single digits only, so that `321/2` and `20/40` are not fractions. */
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?| and ))?(\d) ?\/ ?(\d)$/;

/** Lower-cases, trims, and maps fractions and full-width, Arabic, Persian and Devanagari digits to ASCII. */
export function normalizeNumericText(text: string): string {
  // Without a space before the fraction, NFKC turns `32½` into `321⁄2`.
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - (ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? 0));
    })
    .replace(/\u066B/g, '.')
    .replace(/[\u200B-\u200F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** True for text such as `1,100`, which can mean 1.1 or 1100. */
export function hasAmbiguousSeparator(text: string): boolean {
  return THOUSANDS_PATTERN.test(normalizeNumericText(text));
}

/** Parses a decimal such as `65,5` or a proper fraction such as `32 1/2`. Null for any other `normalizedText`. */
function parseNumber(normalizedText: string): number | null {
  if (DECIMAL_PATTERN.test(normalizedText)) return Number(normalizedText.replace(',', '.'));
  const match = FRACTION_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : null;
}

/**
 * Splits typed text such as ` 65,5 kg ` or `32½"` into its number and its unit, which is empty if none was typed.
 * Null if the text is not one unambiguous number.
 */
export function parseQuantity(text: string): { value: number; unit: string } | null {
  if (hasAmbiguousSeparator(text)) return null;
  const [, numberText = '', unit = ''] = QUANTITY_PATTERN.exec(normalizeNumericText(text)) ?? [];
  const value = parseNumber(numberText);
  return value === null ? null : { value, unit };
}

/** True if `text` has any character that is not part of a number. */
export function hasTypedUnit(text: string): boolean {
  return /[^\d .,/-]/.test(normalizeNumericText(text));
}
