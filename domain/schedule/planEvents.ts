import { createStamp, sortByStamp, type Stamp, type StampedAction } from '../actions/stamp';
import {
  addDays,
  getEarlierDate,
  getLocalDate,
  getWeekStart,
  listDates,
  type DateKey,
  type Moment,
} from '../dates';
import { listReplannableDates } from './horizon';
import type { PlanEvent } from './types';
import type { Summary } from '../member/types';

interface EventTime {
  stamp: Stamp;
  today: DateKey;
}

interface ReadDatesInput {
  action: StampedAction & Moment;
  summary: Summary;
}

/** Every change of her plan's settings or program records an event, so that any recent date can be replanned. */
export function addPlanEvent(
  summary: Summary,
  changes: PlanEvent['changes'],
  { stamp, today }: EventTime,
): Summary {
  if (summary.planEvents.some((event) => event.stamp === stamp)) return summary;
  return { ...summary, planEvents: sortByStamp([...summary.planEvents, { stamp, date: today, changes }]) };
}

/**
 * How many of `events` decide the plan of `date`: all up to the last one dated on or before it. An event that a
 * fast clock or an eastern zone dated later is therefore brought forward by any event that follows it.
 */
export function countEffectiveEvents(events: PlanEvent[], date: DateKey): number {
  return events.findLastIndex((event) => event.date <= date) + 1;
}

/** The dates that a change made at `stamp` replans: from its own date, or from that of an event that brings it forward. */
export function listAffectedDates(summary: Summary, { stamp, today }: EventTime): DateKey[] {
  const laterEvents = summary.planEvents.filter((event) => event.stamp > stamp);
  return listReplannableDates(summary, laterEvents.map(({ date }) => date).reduce(getEarlierDate, today));
}

/** The `listReadDates` of an action that rebuilds only the habits of `listAffectedDates`. */
export function listAffectedReadDates({ action, summary }: ReadDatesInput): DateKey[] {
  return listAffectedDates(summary, { stamp: createStamp(action), today: getLocalDate(action) });
}

/** The `listReadDates` of an action that calls `replanWith`. Meals depend on the earlier days of their week. */
export function listReplanReadDates(input: ReadDatesInput): DateKey[] {
  const [firstDate] = listAffectedReadDates(input);
  return listDates(getWeekStart(firstDate ?? getLocalDate(input.action)), input.summary.scheduledThrough);
}

/**
 * True if her clock or zone has gone back to before her latest plan event, which then does not apply to `today`.
 * A clock that shows over a day before she joined is taken to be wrong.
 */
export function isDateRewound({ joinedDate, planEvents }: Summary, today: DateKey): boolean {
  return today >= addDays(joinedDate, -1) && countEffectiveEvents(planEvents, today) < planEvents.length;
}

export function mergeEventChanges(events: PlanEvent[]): PlanEvent['changes'] {
  return Object.assign({}, ...events.map((event) => event.changes));
}

/** Drops each of the first `settledCount` events whose changes are all overwritten by later ones among them. */
export function dropOverwrittenEvents(events: PlanEvent[], settledCount: number): PlanEvent[] {
  return events.filter((event, index) => {
    if (index >= settledCount) return true;
    const laterChanges = mergeEventChanges(events.slice(index + 1, settledCount));
    return Object.keys(event.changes).some((field) => !(field in laterChanges));
  });
}
