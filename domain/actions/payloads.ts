import { findById } from '../collections';
import type { DateKey } from '../dates';
import type { ActionPayload } from './schema';
import type { Day, ScheduleItem, WorkoutLog } from '../member/types';
import { isExtraMeal } from '../schedule/items';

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
      };
    case 'workout':
      return { type: 'tickWorkout', date, done, itemId: item.id, workoutId: item.refId, watchRecordId };
  }
}

/** Removes a log together with the watch records folded into it, which would otherwise take its place. */
export function listRemovalActions(day: Day, logId: string): ActionPayload[] {
  const recordIds = findById(day.workoutLogs, logId)?.mergedRecordIds ?? [];
  return [...recordIds, logId].map((id) => ({ type: 'removeLog', date: day.date, logId: id }));
}

/** The minutes that she types are the merged log's total, so they replace its watch records. */
export function listCorrectionActions(date: DateKey, log: WorkoutLog, minutes: number): ActionPayload[] {
  return [
    { type: 'correctLogMinutes', date, logId: log.id, minutes },
    ...log.mergedRecordIds.map((logId): ActionPayload => ({ type: 'removeLog', date, logId })),
  ];
}

/** The day's watch logs that match no app log and that no tick refers to. */
export function listUnclaimedWatchLogs(day: Pick<Day, 'facts' | 'workoutLogs'>): WorkoutLog[] {
  return day.workoutLogs.filter(
    (log) => log.source === 'watch' && !day.facts.ticks.some((tick) => tick.watchRecordId === log.id),
  );
}
