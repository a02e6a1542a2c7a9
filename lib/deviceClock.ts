import { getCalendars } from 'expo-localization';

import { getLocalDate, type DateKey, type Moment } from '@/domain/dates';

/** Uses `Date`'s own offset, since Hermes has had faults with named time zones. */
export function getUtcOffsetMinutes(at: number = Date.now()): number {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - new Date(at).getTimezoneOffset();
}

export function getDeviceDate(at: number = Date.now()): DateKey {
  return getLocalDate({ at, utcOffsetMinutes: getUtcOffsetMinutes(at) });
}

/** The first call loads the browser's time zone data, so it is kept out of start-up. */
export function getDeviceZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

export function getDeviceMoment(at: number = Date.now(), zone: string = getDeviceZone()): Moment {
  return { at, zone, utcOffsetMinutes: getUtcOffsetMinutes(at) };
}
