import { randomUUID } from 'node:crypto';

import type { Action, ActionPayload } from '@/domain/actions/schema';
import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

/** Returns the epoch milliseconds of a wall-clock time in `zone`, such as `2027-03-14T07:30`. */
export function parseZonedTime(localDateTime: string, zone: string): number {
  return parseISO(localDateTime, { in: tz(zone) }).getTime();
}

/** Stamps `payload` as a phone in the IANA time zone `zone` would at `at` (epoch milliseconds). */
export function buildAction(payload: ActionPayload, { at = Date.now(), zone = 'UTC' } = {}): Action {
  return { ...payload, id: randomUUID(), at, zone, utcOffsetMinutes: tzOffset(zone, new Date(at)) };
}
