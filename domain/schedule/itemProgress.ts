import { listAttempts, listItemAttempts } from '../activity/attempts';
import type { Workout } from '../catalog/schema';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import { listItemDays } from './itemPlacement';
import { findWorkoutItemDate } from './workoutDays';
import type { Day, Member, Summary } from '../member/types';

/** The minutes of the log that completes item `itemId` of `day`. The listed minutes if that log is not loaded. */
export function getCompletedMinutes(day: Day | undefined, itemId: string, workout: Workout): number {
  const item = day && findById(day.items, itemId);
  if (!item) return workout.minutes;
  const [log] = listItemAttempts(day, item).flatMap((attempt) => findById(day.workoutLogs, attempt.id) ?? []);
  return log?.minutes ?? workout.minutes;
}

/** The minutes of her longest attempt at the open item `itemId`, on any date. 0 if she made none. */
export function getPartialMinutes(member: Member, itemId: string, workout: Workout): number {
  const attempts = listItemDays(member, itemId)
    .flatMap(listAttempts)
    .filter((attempt) => attempt.itemId === itemId && attempt.workoutId === workout.id);
  return Math.max(0, ...attempts.map((attempt) => attempt.minutes));
}

/** The date on which she did a workout that was planned for `plannedDate`, if it is another one. */
export function findOtherCompletionDate(summary: Summary, plannedDate: DateKey): DateKey | undefined {
  return summary.enrollment.completedWorkouts.find(
    ({ id, date }) => date !== plannedDate && findWorkoutItemDate(summary, id) === plannedDate,
  )?.date;
}
