import type { PeriodEvent } from './types';
import { sortByStamp } from '../actions/stamp';

function isOverriddenBy(event: PeriodEvent, other: PeriodEvent): boolean {
  return other.id === event.id && other.stamp >= event.stamp && other.date <= event.date;
}

/** Keeps `events` sorted by stamp, without duplicates or events that another overrides on every date. */
export function addPeriodEvent(events: PeriodEvent[], newEvent: PeriodEvent): PeriodEvent[] {
  if (events.some((event) => isOverriddenBy(newEvent, event))) return events;
  return sortByStamp([...events.filter((event) => !isOverriddenBy(event, newEvent)), newEvent]);
}
