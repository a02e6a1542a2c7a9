import { z } from 'zod/v3';

import { MAX_HEIGHT_CM, MIN_HEIGHT_CM } from '../limits';
import { DIMENSIONS, type Units } from '../progress/measures';
import { createRawTextSchema } from '../validation';
import { MAX_QUANTITY_LENGTH, normalizeNumericText, parseQuantity } from './numbers';

const { metric: CENTIMETRE, imperial: INCH } = DIMENSIONS.waistCm;
const INCHES_PER_FOOT = 12;
const CM_PER_METRE = 100;
/** A number without a unit is in metres below this. */
const MAX_UNITLESS_METRES = 3;

/** Captures the feet, and the text of the inches if there is any. */
const FEET_PATTERN = /^([3-8])(?: ?(?:feet|foot|ft|['‘’′`])[.,]?(?: and)?| ?-| ) ?(\d.*)?$/;
/** Captures the metres and centimetres of `1m63` and `1 m 63 cm`. */
const METRES_AND_CM_PATTERN = /^([12])(?: ?m ?| )(\d\d)(?: ?cm)?$/;
const METRE_UNIT_PATTERN = /^(m|met(re|er)s?)$/;

export const heightCmSchema = z
  .number({ message: 'heightInvalid' })
  .min(MIN_HEIGHT_CM, 'heightRange')
  .max(MAX_HEIGHT_CM, 'heightRange');

function parseFeetAndInches(feetText: string, inchesText = '0'): number | null {
  const inches = parseQuantity(inchesText);
  if (!inches || inches.value >= INCHES_PER_FOOT) return null;
  if (inches.unit !== '' && !INCH.pattern.test(inches.unit)) return null;
  return (Number(feetText) * INCHES_PER_FOOT + inches.value) * INCH.factor;
}

/** Null for `5.4`, which can mean 5 ft 4 in or 5.4 ft. */
function convertUnitlessHeight(value: number, units: Units): number | null {
  if (value < MAX_UNITLESS_METRES) return value * CM_PER_METRE;
  if (value < INCHES_PER_FOOT) return null;
  return units === 'imperial' && value < CM_PER_METRE ? value * INCH.factor : value;
}

/** Returns cm, or null if `text` is not one height. */
function parseHeightText(text: string, units: Units): number | null {
  const normalizedText = normalizeNumericText(text);
  const [, feetText, inchesText] = FEET_PATTERN.exec(normalizedText) ?? [];
  if (feetText) return parseFeetAndInches(feetText, inchesText);
  const [, metresText, cmText] = METRES_AND_CM_PATTERN.exec(normalizedText) ?? [];
  if (metresText) return Number(metresText) * CM_PER_METRE + Number(cmText);

  const quantity = parseQuantity(text);
  if (!quantity) return null;
  if (quantity.unit === '') return convertUnitlessHeight(quantity.value, units);
  if (METRE_UNIT_PATTERN.test(quantity.unit)) return quantity.value * CM_PER_METRE;
  if (INCH.pattern.test(quantity.unit)) return quantity.value * INCH.factor;
  return CENTIMETRE.pattern.test(quantity.unit) ? quantity.value : null;
}

/** The text that a field shows for `heightCm`. */
export function getHeightText(heightCm: number | null, units: Units): string {
  if (heightCm === null) return '';
  if (units === 'metric') return `${Math.round(heightCm)} cm`;
  const inches = Math.round(heightCm / INCH.factor);
  return `${Math.floor(inches / INCHES_PER_FOOT)} ft ${inches % INCHES_PER_FOOT}`;
}

/** Parses a typed height into cm. The rounded text of `presetHeightCm` gives that height unchanged. */
export function createHeightTextSchema(units: Units, presetHeightCm: number | null = null) {
  return createRawTextSchema(MAX_QUANTITY_LENGTH, 'heightInvalid')
    .transform((text) =>
      text === getHeightText(presetHeightCm, units) ? presetHeightCm : parseHeightText(text, units),
    )
    .pipe(heightCmSchema)
    .transform((heightCm) => Number(heightCm.toFixed(2)));
}
