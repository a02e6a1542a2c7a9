import { listDuplicateAttemptIds } from '../activity/attempts';
import { listReplacedMeditationLogIds } from '../activity/meditationLogs';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import type { ActionPayload } from './schema';
import { isExtraMeal, isSideMeal } from '../meals/items';
import type { MealTarget } from '../meals/types';
import type { Day } from '../member/types';
import type { ScheduleItem } from '../schedule/types';
import type { SetLog } from '../sets/types';

export function createTickAction(
  date: DateKey,
  item: ScheduleItem,
  done: boolean,
  watchRecordId?: string | null,
): ActionPayload {
  switch (item.type) {
    case 'habit':
      return { type: 'tickHabit', date, done, habitId: item.refId };
    case 'meditation':
      return { type: 'tickMeditation', date, done, meditationId: item.refId };
    case 'meal':
      return {
        type: 'tickMeal',
        date,
        done,
        slot: item.slot ?? 'snack',
        recipeId: item.refId,
        isExtra: isExtraMeal(item),
        isSide: isSideMeal(item),
      };
    case 'workout':
      return { type: 'tickWorkout', date, done, itemId: item.id, workoutId: item.refId, watchRecordId };
  }
}

export function createSwapMealAction(date: DateKey, target: MealTarget, recipeId: string): ActionPayload {
  return { type: 'planMeal', date, slot: target.slot, isSide: isSideMeal(target), recipeId };
}

export function createSkipMealAction(date: DateKey, target: MealTarget, isSkipped: boolean): ActionPayload {
  return { type: 'skipMeal', date, slot: target.slot, isSide: isSideMeal(target), isSkipped };
}

/** Replaces the parts with `partIds` by one that holds `moves`. */
export function createSaveSetsAction({
  id,
  partIds,
  date,
  workoutId,
  startedAt,
  moves,
}: SetLog): ActionPayload {
  const replacedPartIds = partIds.filter((partId) => partId !== id);
  return { type: 'saveSets', date, logId: id, replacedPartIds, workoutId, startedAt, moves };
}

/** Removes the watch records and duplicates that log `logId` stands for, which would otherwise take its place. */
function listMergedRemovalActions(day: Day, logId: string): ActionPayload[] {
  return [
    ...(findById(day.workoutLogs, logId)?.mergedRecordIds ?? []),
    ...listDuplicateAttemptIds(day, logId),
    ...listReplacedMeditationLogIds(day.facts, logId),
  ].map((id) => ({ type: 'removeLog', date: day.date, logId: id }));
}

/** Removes a workout or meditation log together with everything merged into it. */
export function listRemovalActions(day: Day, logId: string): ActionPayload[] {
  return [...listMergedRemovalActions(day, logId), { type: 'removeLog', date: day.date, logId }];
}

/**
 * The minutes that she types are the merged log's total, so they replace everything merged into it. A `setLog`
 * with parts of a removed duplicate is first moved to `logId`.
 */
export function listCorrectionActions(
  day: Day,
  logId: string,
  minutes: number,
  setLog?: SetLog,
): ActionPayload[] {
  return [
    ...(setLog?.partIds.some((id) => id !== logId) ? [createSaveSetsAction({ ...setLog, id: logId })] : []),
    ...listMergedRemovalActions(day, logId),
    { type: 'correctLogMinutes', date: day.date, logId, minutes },
  ];
}
