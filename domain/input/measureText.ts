import { z } from 'zod/v3';

import {
  DIMENSIONS,
  toDisplayValue,
  toStoredValue,
  UNITS,
  type Measure,
  type Precision,
  type Units,
} from '../progress/measures';
import { createRawTextSchema } from '../validation';
import { hasAmbiguousSeparator, MAX_QUANTITY_LENGTH, normalizeNumericText, parseQuantity } from './numbers';

const POUNDS_PER_STONE = 14;
/** Captures the stones, and the text of the pounds if there is any. */
const STONES_PATTERN = /^(.*\d) ?(?:stones?|sts?)[.,]?(?: and)? ?(\d.*)?$/;
const FLOAT_TOLERANCE = 1e-9;

interface MeasureTextOptions {
  measure: Measure;
  /** The units of a number that is typed without one. */
  units: Units;
  precision: Precision;
  /** The stored values that the field can be filled with, such as its initial value. */
  presetValues: (number | null)[];
  /** The keys of the messages for text that does not parse, and for a number that is finer than `precision`. */
  errorKeys: { invalid: string; precision: string };
}

type ParseResult = { value: number; units: Units } | { errorKey: string };

/** Null unless `text` is one number, with no unit or a unit of `measure`. */
function parseSingleUnit(text: string, measure: Measure, defaultUnits: Units) {
  const quantity = parseQuantity(text);
  const units = quantity?.unit
    ? UNITS.find((option) => DIMENSIONS[measure][option].pattern.test(quantity.unit))
    : defaultUnits;
  return quantity && units ? { value: quantity.value, units } : null;
}

/** Returns pounds. Null for `10.4 st`, which can mean 10 st 4 lb, so only quarters of a stone are accepted. */
function parseStones(stonesText: string, poundsText: string | undefined): number | null {
  const stones = parseQuantity(stonesText)?.value;
  if (stones === undefined) return null;
  if (poundsText === undefined) return Number.isInteger(stones * 4) ? stones * POUNDS_PER_STONE : null;

  const pounds = parseSingleUnit(poundsText, 'weightKg', 'imperial');
  const isValid = Number.isInteger(stones) && pounds?.units === 'imperial' && pounds.value < POUNDS_PER_STONE;
  return isValid ? stones * POUNDS_PER_STONE + pounds.value : null;
}

function parseMeasureText(text: string, { measure, units, errorKeys }: MeasureTextOptions): ParseResult {
  const [, stonesText, poundsText] = STONES_PATTERN.exec(normalizeNumericText(text)) ?? [];
  if (measure === 'weightKg' && stonesText !== undefined) {
    const pounds = parseStones(stonesText, poundsText);
    return pounds === null ? { errorKey: 'stonesInvalid' } : { value: pounds, units: 'imperial' };
  }
  return parseSingleUnit(text, measure, units) ?? { errorKey: errorKeys.invalid };
}

/** The text that a field shows for `storedValue`. */
export function getMeasureText(
  storedValue: number | null,
  { measure, units, precision }: Pick<MeasureTextOptions, 'measure' | 'units' | 'precision'>,
): string {
  return storedValue === null ? '' : String(toDisplayValue(storedValue, measure, units, precision));
}

/**
 * Parses a typed weight or length into the stored metric unit, or null if the text is empty. It accepts only a
 * number that is displayed as typed.
 */
export function createMeasureTextSchema(options: MeasureTextOptions) {
  const { measure, precision, presetValues, errorKeys } = options;
  return createRawTextSchema(MAX_QUANTITY_LENGTH, errorKeys.invalid).transform((text, context) => {
    function rejectText(message: string): never {
      context.addIssue({ code: 'custom', message, fatal: true });
      return z.NEVER;
    }

    if (text === '') return null;
    // Parsing the rounded text of a value that was entered in other units would change that value.
    const presetValue = presetValues.find((value) => getMeasureText(value, options) === text);
    if (presetValue !== undefined) return presetValue;
    if (hasAmbiguousSeparator(text)) return rejectText('thousandsSeparator');

    const parsed = parseMeasureText(text, options);
    if ('errorKey' in parsed) return rejectText(parsed.errorKey);
    const storedValue = toStoredValue(parsed.value, measure, parsed.units, precision);
    const displayValue = toDisplayValue(storedValue, measure, parsed.units, precision);
    return Math.abs(displayValue - parsed.value) > FLOAT_TOLERANCE
      ? rejectText(errorKeys.precision)
      : storedValue;
  });
}
