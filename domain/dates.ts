/** A calendar date as `YYYY-MM-DD`. Date keys sort chronologically as strings. */
export type DateKey = string;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/**
 * An instant with the device's zone at that instant. Dates derive from `utcOffsetMinutes`, so the phone and
 * the server agree without depending on either one's time zone database.
 */
export interface Moment {
  at: number;
  zone: string;
  utcOffsetMinutes: number;
  /** Replaces the device's date. `holdOpenedDate` sets a later one, and `getSessionStart` an earlier one. */
  heldDate?: DateKey;
}

/** Days since 1970-01-01. */
export function toEpochDay(date: DateKey): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): DateKey {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function getLocalDate({ at, utcOffsetMinutes, heldDate }: Omit<Moment, 'zone'>): DateKey {
  return heldDate ?? fromEpochDay(Math.floor((at + utcOffsetMinutes * MINUTE_MS) / DAY_MS));
}

/** A date can still be finished for this long after its midnight. */
const GRACE_PERIOD_HOURS = 3;
export const GRACE_PERIOD_MS = GRACE_PERIOD_HOURS * HOUR_MS;
/** `HH:mm` on the 24-hour clock. */
export const GRACE_PERIOD_END_TIME = `${String(GRACE_PERIOD_HOURS).padStart(2, '0')}:00`;

/** The device's previous date during the grace period, and otherwise its current date. */
export function getGraceDate({ at, utcOffsetMinutes }: Omit<Moment, 'zone'>): DateKey {
  return getLocalDate({ at: at - GRACE_PERIOD_MS, utcOffsetMinutes });
}

/** The instant at which `date` ends in a zone with `utcOffsetMinutes`. */
export function getDateEndInstant(date: DateKey, utcOffsetMinutes: number): number {
  return (toEpochDay(date) + 1) * DAY_MS - utcOffsetMinutes * MINUTE_MS;
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: DateKey, to: DateKey): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Includes both bounds. Empty when `to` is before `from`. */
export function listDates(from: DateKey, to: DateKey): DateKey[] {
  const dateCount = Math.max(0, countDaysBetween(from, to) + 1);
  const firstEpochDay = toEpochDay(from);
  return Array.from({ length: dateCount }, (_, offset) => fromEpochDay(firstEpochDay + offset));
}

export function getLaterDate(first: DateKey, second: DateKey): DateKey {
  return first > second ? first : second;
}

export function getEarlierDate(first: DateKey, second: DateKey): DateKey {
  return first < second ? first : second;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: DateKey): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: DateKey): DateKey {
  return addDays(date, -getWeekdayIndex(date));
}

/** The Sunday on or after `date`. */
export function getWeekEnd(date: DateKey): DateKey {
  return addDays(getWeekStart(date), 6);
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: DateKey): DateKey[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDays(weekStart, 6));
}
