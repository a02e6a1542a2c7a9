import { listMergeReadDates } from '../activity/workoutLogs';
import { findById } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { SCHEDULE_HORIZON_DAYS } from '../limits';
import { findWorkoutItemDate, getWorkoutSlotDate } from './enrollment';
import { getLatestOpenedDate, MAX_DATE_REWIND_DAYS } from './horizon';
import { listItemDates } from './itemPlacement';
import type { Summary } from '../member/types';

/**
 * The dates of each program week that has a day from `from` to `to`, or in an open pause. The planner reads their
 * past and done workouts to avoid repeating them. A pause or a move can spread a week over any length of time.
 */
function listProgramWeekDates(summary: Summary, from: DateKey, to: DateKey): DateKey[] {
  const weeks = Array.from({ length: summary.enrollment.weeks }, (_, weekIndex) =>
    [...Array(7).keys()].map((offset) => getWorkoutSlotDate(summary, weekIndex * 7 + offset)),
  );
  return weeks
    .filter((dates) => dates.some((date) => date === null || (date >= from && date <= to)))
    .flatMap((dates) => dates.filter((date) => date !== null));
}

/** The dates that `extendSchedule` reads. There are usually none, unless she returns from an absence. */
export function listExtensionReadDates(summary: Summary, today: DateKey): DateKey[] {
  if (today <= getLatestOpenedDate(summary)) return [];
  const { scheduledThrough, enrollment } = summary;
  return listProgramWeekDates(
    summary,
    addDays(scheduledThrough, 1),
    addDays(today, SCHEDULE_HORIZON_DAYS),
  ).filter((date) => date < today || enrollment.completedWorkouts.some((workout) => workout.date === date));
}

/** The dates that `replanWith` and `replanExceptWorkouts` read, given the `summary` that they plan from. */
export function listReplanReadDates(summary: Summary): DateKey[] {
  const from = addDays(getLatestOpenedDate(summary), -MAX_DATE_REWIND_DAYS);
  const to = summary.scheduledThrough;
  return [...listProgramWeekDates(summary, from, to), ...listDates(from, to)];
}

/** The dates that `placeWorkoutItem` reads for `itemId`. */
export function listPlacementReadDates(summary: Summary, itemId: string): DateKey[] {
  const { attemptDates = [], enrollment } = summary;
  const plannedDate = findWorkoutItemDate(summary, itemId);
  // Only a swap or an earlier attempt can have given the item an unsuitable workout, which the planner replaces.
  const canReplan =
    plannedDate !== null && findById([...attemptDates, ...enrollment.overrides], itemId) !== undefined;
  return [
    ...listItemDates(summary, itemId).flatMap(listMergeReadDates),
    ...(canReplan ? listProgramWeekDates(summary, plannedDate, plannedDate) : []),
  ];
}
