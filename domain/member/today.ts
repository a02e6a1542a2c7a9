import {
  addDays,
  getEarlierDate,
  getGraceDate,
  getLaterDate,
  getLocalDate,
  type DateKey,
  type Moment,
} from '../dates';
import type { Summary } from './types';
import { getLatestOpenedDate } from '../schedule/horizon';

/**
 * Her current date, for every screen and rule. It is the device's date, except that a zone change never takes
 * it below her latest opened date. Correcting a fast clock does, since that date has then not begun in the zone
 * where she opened it.
 */
export function getToday(summary: Summary, now: Omit<Moment, 'zone'>): DateKey {
  const dateInOpenedZone = getLocalDate({ at: now.at, utcOffsetMinutes: summary.openedUtcOffsetMinutes });
  return getLaterDate(getLocalDate(now), getEarlierDate(getLatestOpenedDate(summary), dateInOpenedZone));
}

/** The earliest date that cannot yet count as missed: yesterday during the grace period, and otherwise today. */
export function getFirstOpenDate(summary: Summary, now: Omit<Moment, 'zone'>): DateKey {
  const today = getToday(summary, now);
  return getGraceDate(now) < today && today > summary.joinedDate ? addDays(today, -1) : today;
}

/** Sets `heldDate` if `getToday` is ahead of the device, so that an action's date is independent of its delivery. */
export function holdOpenedDate(summary: Summary, now: Moment): Moment {
  const today = getToday(summary, now);
  return today === getLocalDate(now) ? now : { ...now, heldDate: today };
}

/** Updates `openedUtcOffsetMinutes` for an action at `moment`. Call it before the action extends the schedule. */
export function recordOpenedUtcOffset(summary: Summary, moment: Moment): Summary {
  const date = getLocalDate(moment);
  const openedDate = getLatestOpenedDate(summary);
  if (date < openedDate) return summary;
  const openedUtcOffsetMinutes =
    date > openedDate
      ? moment.utcOffsetMinutes
      : Math.max(moment.utcOffsetMinutes, summary.openedUtcOffsetMinutes);
  return { ...summary, openedUtcOffsetMinutes };
}
