import { isItemTypeEnabled } from './itemTypes';
import { listDueHabitItems, listOpenHabitItems } from '../habits/dueItems';
import type { Day, Summary } from '../member/types';
import { ITEM_TYPES } from '../schedule/items';
import type { ItemType, ScheduleItem } from '../schedule/types';
import { getWorkoutRole } from '../schedule/workoutItemId';

/** An optional or additional workout, and a habit that is not due, count only once they are done. */
function listCountedItems(summary: Summary, day: Day, type: ItemType): ScheduleItem[] {
  if (type === 'habit') return listDueHabitItems(summary, day);
  const items = day.items.filter((item) => item.type === type);
  return type === 'workout' ? items.filter((item) => item.done || getWorkoutRole(item) === 'main') : items;
}

export function getDayProgress(summary: Summary, day: Day): { doneCount: number; totalCount: number } {
  const enabledTypes = ITEM_TYPES.filter((type) => isItemTypeEnabled(summary.profile, type));
  const items = enabledTypes.flatMap((type) => listCountedItems(summary, day, type));
  return { doneCount: items.filter(({ done }) => done).length, totalCount: items.length };
}

export function isDayComplete(summary: Summary, day: Day): boolean {
  const { doneCount, totalCount } = getDayProgress(summary, day);
  return totalCount > 0 && doneCount === totalCount;
}

/** True if `day` has a done item of `type`, and none that she may still want to tick. */
export function isSectionComplete(summary: Summary, day: Day, type: ItemType): boolean {
  if (type === 'habit' && listOpenHabitItems(summary, day).length > 0) return false;
  const items = listCountedItems(summary, day, type);
  return items.length > 0 && items.every(({ done }) => done);
}
