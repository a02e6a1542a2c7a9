import { z } from 'zod/v3';

import { MINUTE_MS } from '../dates';
import { MAX_LOG_MINUTES } from '../limits';
import { createRawTextSchema, titleSchema } from '../validation';
import { MAX_QUANTITY_LENGTH, normalizeNumericText, parseQuantity } from './numbers';

export const DEFAULT_ACTIVITY_MINUTES = 30;

const MINUTE_UNIT = /^(m|mins?|minutes?)?$/;
const HOUR_UNIT = /^(h|hrs?|hours?)$/;

/** Reads `45`, `45 min`, `1.5 h` and `1h 30`. NaN for anything else, such as `1:30`, which has two readings. */
function parseMinutes(text: string): number {
  const [, hours, remainder] =
    /^(\d+)\s*(?:h|hrs?|hours?)\s*(\d[^/]*)$/.exec(normalizeNumericText(text)) ?? [];
  const quantity = parseQuantity(remainder ?? text);
  if (quantity && MINUTE_UNIT.test(quantity.unit)) return Number(hours ?? 0) * 60 + quantity.value;
  return quantity && !hours && HOUR_UNIT.test(quantity.unit) ? quantity.value * 60 : NaN;
}

const minutesSchema = createRawTextSchema(MAX_QUANTITY_LENGTH, 'minutesInvalid')
  .transform((text) => Math.round(parseMinutes(text)))
  .pipe(z.number({ message: 'minutesInvalid' }).min(1, 'minutesRange').max(MAX_LOG_MINUTES, 'minutesRange'));

export const correctionFormSchema = z.object({ minutes: minutesSchema });

export const activityFormSchema = correctionFormSchema.extend({ title: titleSchema });

/** The start of an activity of `minutesText` that ended at `endedAt`, but no earlier than `dayStartedAt`. */
export function estimateActivityStart(minutesText: string, endedAt: number, dayStartedAt: number): number {
  const minutes = minutesSchema.safeParse(minutesText).data ?? DEFAULT_ACTIVITY_MINUTES;
  return Math.max(dayStartedAt, endedAt - minutes * MINUTE_MS);
}
