import { getCalendars } from 'expo-localization';

import type { Moment } from '@/domain/dates';

/** Uses `Date`'s own offset, since Hermes has had faults with named time zones. */
export function getDeviceMoment(at: number = Date.now()): Moment {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return {
    at,
    zone: getCalendars()[0]?.timeZone ?? 'UTC',
    utcOffsetMinutes: 0 - new Date(at).getTimezoneOffset(),
  };
}
