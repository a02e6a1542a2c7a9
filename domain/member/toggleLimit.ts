import { refuseUnless } from '../actions/refusal';
import { sumBy } from '../collections';
import { MAX_TOGGLE_EVENTS } from '../limits';
import type { Summary } from './types';

/** A toggle that is on, or a period, reserves the event that ends it, so she can always resume, cancel or drop. */
function countReservedEvents({ pauseEvents, periodEvents, habits }: Summary): number {
  const toggles = [pauseEvents, ...habits.map((habit) => habit.events)];
  const toggleEventCount = sumBy(toggles, (events) => events.length + (events.at(-1)?.isOn ? 1 : 0));
  const latestSettingsById = new Map(periodEvents.map(({ id, settings }) => [id, settings]));
  const uncancelledCount = [...latestSettingsById.values()].filter(Boolean).length;
  return toggleEventCount + periodEvents.length + uncancelledCount;
}

/** Refuses a change from `before` to `after` that adds pause, period or habit events beyond `MAX_TOGGLE_EVENTS`. */
export function assertToggleLimit(before: Summary, after: Summary): void {
  const limit = Math.max(MAX_TOGGLE_EVENTS, countReservedEvents(before));
  refuseUnless(countReservedEvents(after) <= limit, 'limitReached');
}
