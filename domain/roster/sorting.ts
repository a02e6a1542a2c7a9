import type { RosterEntry } from './types';

export const ROSTER_SORTS = ['name', 'mostRecentlyActive', 'leastRecentlyActive'] as const;

export type RosterSort = (typeof ROSTER_SORTS)[number];

export const ROSTER_ORDERINGS: Record<RosterSort, { field: keyof RosterEntry; direction: 'asc' | 'desc' }> = {
  name: { field: 'sortName', direction: 'asc' },
  mostRecentlyActive: { field: 'lastActiveDate', direction: 'desc' },
  leastRecentlyActive: { field: 'lastActiveDate', direction: 'asc' },
};
