import { listUnique } from '../collections';
import type { DateKey } from '../dates';
import { findActionDefinition } from './registry';
import type { Action } from './schema';
import type { Summary } from '../member/types';

/** The dates whose stored days the server must load before it applies `actions`. */
export function listRequiredDates(summary: Summary, actions: Action[], catalogVersion: string): DateKey[] {
  const dates = actions.flatMap(
    (action) => findActionDefinition(action.type)?.listReadDates?.({ action, summary, catalogVersion }) ?? [],
  );
  // No day is stored before she joined or beyond the schedule's end.
  return listUnique(dates).filter((date) => date >= summary.joinedDate && date <= summary.scheduledThrough);
}

/** The years whose progress entries the server must load before it applies `actions`. */
export function listRequiredYears(actions: Action[]): string[] {
  return listUnique(
    actions.flatMap((action) => findActionDefinition(action.type)?.listReadYears?.(action) ?? []),
  );
}
