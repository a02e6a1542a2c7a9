import type { Stamp } from '../actions/stamp';
import { compareStrings } from '../collections';
import { toEpochDay, type DateKey } from '../dates';

/** Switches something on or off from `date` onwards, overriding every event with an earlier stamp. */
export interface ToggleEvent {
  stamp: Stamp;
  date: DateKey;
  isOn: boolean;
}

/** Epoch days from `start` up to, but not including, `end`. An open range ends at Infinity. */
export interface DayRange {
  start: number;
  end: number;
}

/** Keeps `events` sorted by stamp, with each stamp once. */
export function addToggleEvent(events: ToggleEvent[], newEvent: ToggleEvent): ToggleEvent[] {
  return [...events.filter((event) => event.stamp !== newEvent.stamp), newEvent].sort((first, second) =>
    compareStrings(first.stamp, second.stamp),
  );
}

export function listOnRanges(events: ToggleEvent[]): DayRange[] {
  let ranges: DayRange[] = [];
  for (const event of events) {
    const eventDay = toEpochDay(event.date);
    ranges = ranges
      .filter((range) => range.start < eventDay)
      .map((range) => ({ start: range.start, end: Math.min(range.end, eventDay) }));
    if (event.isOn) ranges.push({ start: eventDay, end: Infinity });
  }
  return ranges;
}

export function isInRanges(ranges: DayRange[], epochDay: number): boolean {
  return ranges.some((range) => range.start <= epochDay && epochDay < range.end);
}

export function isToggledOn(events: ToggleEvent[], date: DateKey): boolean {
  return isInRanges(listOnRanges(events), toEpochDay(date));
}
