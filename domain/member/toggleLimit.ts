import { refuseUnless } from '../actions/refusal';
import { sumBy } from '../collections';
import { MAX_TOGGLE_EVENTS } from '../limits';
import type { Summary } from './types';

/** A toggle that is on reserves the event that turns it off, so she can always resume or drop a habit. */
function countReservedEvents({ pauseEvents, habits }: Summary): number {
  const toggles = [pauseEvents, ...habits.map((habit) => habit.events)];
  return sumBy(toggles, (events) => events.length + (events.at(-1)?.isOn ? 1 : 0));
}

/** Refuses a change from `before` to `after` that adds pause or habit events beyond `MAX_TOGGLE_EVENTS`. */
export function assertToggleLimit(before: Summary, after: Summary): void {
  const limit = Math.max(MAX_TOGGLE_EVENTS, countReservedEvents(before));
  refuseUnless(countReservedEvents(after) <= limit, 'limitReached');
}
