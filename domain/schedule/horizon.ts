import { addDays, getLaterDate, listDates, type DateKey } from '../dates';
import { MAX_REPLAN_DAYS, SCHEDULE_HORIZON_DAYS } from '../limits';
import type { Summary } from '../member/types';

/** Time zones span 26 hours, so her date can step back by up to two days. */
export const MAX_DATE_REWIND_DAYS = 2;

/** The latest local date on which she has acted. */
export function getLatestOpenedDate(summary: Pick<Summary, 'scheduledThrough'>): DateKey {
  return addDays(summary.scheduledThrough, -SCHEDULE_HORIZON_DAYS);
}

/** Dates that an action on `today` adds to the schedule. After a long absence, older ones are left out. */
export function listUnscheduledDates(scheduledThrough: DateKey, today: DateKey): DateKey[] {
  const firstDate = getLaterDate(addDays(scheduledThrough, 1), addDays(today, -SCHEDULE_HORIZON_DAYS));
  return listDates(firstDate, addDays(today, SCHEDULE_HORIZON_DAYS));
}

export function getFirstReplannableDate(summary: Summary): DateKey {
  return getLaterDate(summary.joinedDate, addDays(getLatestOpenedDate(summary), -MAX_REPLAN_DAYS));
}

/** Dates that an action made on `fromDate` replans. One that is delivered late also replans the days since. */
export function listReplannableDates(summary: Summary, fromDate: DateKey): DateKey[] {
  return listDates(getLaterDate(fromDate, getFirstReplannableDate(summary)), summary.scheduledThrough);
}
