import type { Stamp } from '../actions/stamp';
import { compareStrings } from '../collections';
import { toEpochDay, type DateKey } from '../dates';
import { memoizeByIdentity } from '../memoize';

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

function computeOnRanges(events: ToggleEvent[]): readonly DayRange[] {
  const ranges: DayRange[] = [];
  for (const event of events) {
    const eventDay = toEpochDay(event.date);
    ranges.splice(ranges.findLastIndex((range) => range.start < eventDay) + 1);
    const lastRange = ranges.at(-1);
    if (lastRange) lastRange.end = Math.min(lastRange.end, eventDay);
    if (event.isOn) ranges.push({ start: eventDay, end: Infinity });
  }
  return ranges;
}

/** The ranges are disjoint and in ascending order. Dating a program's workouts asks for them once per workout. */
export const listOnRanges = memoizeByIdentity(computeOnRanges);

/** A binary search, so `ranges` must be disjoint and in ascending order. */
export function isInRanges(ranges: readonly DayRange[], epochDay: number): boolean {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const { start, end } = ranges[middle] as DayRange;
    if (epochDay < start) high = middle;
    else if (epochDay >= end) low = middle + 1;
    else return true;
  }
  return false;
}

export function isToggledOn(events: ToggleEvent[], date: DateKey): boolean {
  return events.findLast((event) => event.date <= date)?.isOn ?? false;
}
