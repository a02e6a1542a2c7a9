import {
  addDays,
  countDaysBetween,
  getGraceDate,
  getLaterDate,
  getLocalDate,
  listDates,
  MAX_UTC_OFFSET_MINUTES,
  type DateKey,
  type Moment,
} from '../dates';
import { MAX_BACKDATE_DAYS, SCHEDULE_HORIZON_DAYS } from '../limits';
import { refuseUnless } from './refusal';
import type { Summary } from '../member/types';
import { getLatestOpenedDate } from '../schedule/horizon';

function isWithinBackdateLimit(date: DateKey, today: DateKey): boolean {
  return date >= addDays(today, -MAX_BACKDATE_DAYS);
}

export function isLoggableDate(summary: Summary, date: DateKey, today: DateKey): boolean {
  return date <= today && date >= summary.joinedDate && isWithinBackdateLimit(date, today);
}

export function isPlannableDate(summary: Summary, date: DateKey, today: DateKey): boolean {
  return date >= getLaterDate(today, summary.joinedDate) && date <= addDays(today, SCHEDULE_HORIZON_DAYS);
}

export function assertElapsedDate(summary: Summary, date: DateKey, today: DateKey): void {
  refuseUnless(date <= today, 'futureDate');
  refuseUnless(date >= summary.joinedDate, 'beforeJoining');
}

/** Like `assertElapsedDate`, but also allows a later date that she lived before flying west. */
export function assertOpenedDate(summary: Summary, date: DateKey, today: DateKey): void {
  assertElapsedDate(summary, date, getLaterDate(today, getLatestOpenedDate(summary)));
}

export function assertLoggableDate(summary: Summary, date: DateKey, today: DateKey): void {
  assertElapsedDate(summary, date, today);
  refuseUnless(isWithinBackdateLimit(date, today), 'dateTooOld');
}

/** Refuses a `heldDate` that is before the device's grace date, or that has not begun in any time zone. */
export function assertValidHeldDate({ at, utcOffsetMinutes, heldDate }: Moment): void {
  if (heldDate === undefined) return;
  refuseUnless(heldDate >= getGraceDate({ at, utcOffsetMinutes }), 'invalidAction');
  refuseUnless(heldDate <= getLocalDate({ at, utcOffsetMinutes: MAX_UTC_OFFSET_MINUTES }), 'futureDate');
}

/** Refuses unless `startedAt` falls on `date` in some time zone. */
export function assertStartMatchesDate(startedAt: number, date: DateKey): void {
  const utcDate = getLocalDate({ at: startedAt, utcOffsetMinutes: 0 });
  refuseUnless(Math.abs(countDaysBetween(utcDate, date)) <= 1, 'invalidAction');
}

/** Oldest first. */
export function listLoggableDates(summary: Summary, today: DateKey): DateKey[] {
  return listDates(getLaterDate(summary.joinedDate, addDays(today, -MAX_BACKDATE_DAYS)), today);
}
