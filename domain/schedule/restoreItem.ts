import { sortItems } from './items';
import { findById, upsertById } from '../collections';
import type { ScheduleItem } from './types';
import { isMealItem } from '../meals/items';

/** True if `items` has `item` with the same content and, for a meal, the same portion. */
export function includesItem(items: ScheduleItem[], item: ScheduleItem): boolean {
  const stored = findById(items, item.id);
  if (stored?.refId !== item.refId) return false;
  if (!isMealItem(stored) || !isMealItem(item)) return true;
  return stored.servings === item.servings && stored.leftoverOf?.date === item.leftoverOf?.date;
}

/**
 * Puts back an item that she completed, in case another device has since swapped or moved it, so that what she
 * did counts whichever action arrives first.
 */
export function restoreItem(items: ScheduleItem[], item: ScheduleItem): ScheduleItem[] {
  return includesItem(items, item) ? items : sortItems(upsertById(items, item));
}
