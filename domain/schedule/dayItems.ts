import { findScheduledMeditationId } from '../activity/meditationLogs';
import type { Catalog } from '../catalog/catalog';
import { findById, listUnique, upsertById } from '../collections';
import { getWeekEnd } from '../dates';
import { hasMainWorkout } from './daySessions';
import {
  findItemEnrollment,
  getProgramDayIndex,
  getWorkoutItemId,
  listEnrollments,
  parseItemDayIndex,
} from './enrollment';
import { createHabitItem, createMeditationItem } from './items';
import { planMeditations } from './meditationPlan';
import { getWorkoutPlanner, listItemMoves } from './overrides';
import type { ScheduleItem } from './types';
import { findWorkoutItemDate, getIndexWeek, listWorkoutDays } from './workoutDays';
import { getWorkoutRole } from './workoutItemId';
import { getHabitProgress } from '../habits/dayProgress';
import { getHabitTitleOn } from '../habits/memberHabits';
import { isToggledOn } from '../member/toggles';
import type { Day, Summary } from '../member/types';

// Each function combines what she did on a day with its plan, given the `summary` in effect on that day. None
// depends on the open items that an earlier plan stored, so the result is the same after any sequence of replans.

export function listWorkoutItems(day: Day, summary: Summary, plannedItems: ScheduleItem[]): ScheduleItem[] {
  // The items of an enrollment that `compactPlanHistory` has dropped cannot be planned again.
  const isBeforePlanHistory = listEnrollments(summary).every(({ createdDate }) => day.date < createdDate);
  const keptItems = day.items
    .filter(({ type }) => type === 'workout')
    .flatMap((item) => {
      const enrollment = findItemEnrollment(summary, item.id);
      if (!enrollment) return item.done || isBeforePlanHistory ? item : [];
      if (!item.done) return [];
      const { isOptional, ...doneItem } = item;
      return {
        ...doneItem,
        ...(findById(plannedItems, item.id)?.isOptional && { isOptional: true as const }),
        plannedBy: getWorkoutPlanner(enrollment, item.id, item.refId),
      };
    });
  return keptItems.reduce(upsertById, plannedItems);
}

/** The workouts that were open on `day` when its week ended, and that she then moved to, or did in, a later week. */
export function listPickedUpIds(day: Day, summary: Summary, catalog: Catalog): string[] {
  const { enrollment } = summary;
  const settledIds = day.pickedUpIds.filter((itemId) => !findItemEnrollment(summary, itemId));
  const week = getIndexWeek(getProgramDayIndex(summary, day.date));
  const workoutDay = listWorkoutDays(summary, week).find(({ date }) => date === day.date);
  if (!workoutDay) return settledIds;

  const weekEnd = getWeekEnd(day.date);
  const itemIds = listUnique([
    ...(hasMainWorkout(summary, workoutDay, catalog)
      ? [getWorkoutItemId(enrollment, workoutDay.dayIndex)]
      : []),
    ...enrollment.overrides
      .filter(
        (override) =>
          getWorkoutRole(override) === 'main' && parseItemDayIndex(override.id) !== workoutDay.dayIndex,
      )
      .map(({ id }) => id),
  ]);
  const pickedUpIds = itemIds.filter((itemId) => {
    const move = listItemMoves(enrollment, itemId).findLast(({ date }) => date <= weekEnd);
    if ((move?.dayIndex ?? parseItemDayIndex(itemId)) !== workoutDay.dayIndex) return false;
    const date = findById(enrollment.completedWorkouts, itemId)?.date ?? findWorkoutItemDate(summary, itemId);
    return date === null || date > weekEnd;
  });
  return [...settledIds, ...pickedUpIds];
}

export function listMeditationItems(day: Day, summary: Summary, catalog: Catalog): ScheduleItem[] {
  const doneId = findScheduledMeditationId(day.facts);
  if (!doneId) return planMeditations(summary, day.date, catalog);
  const meditation = catalog.meditations.find(doneId);
  return meditation
    ? [createMeditationItem(meditation)]
    : day.items.filter(({ type }) => type === 'meditation');
}

export function listHabitItems(day: Day, summary: Summary, catalog: Catalog): ScheduleItem[] {
  return summary.habits
    .filter((habit) => isToggledOn(habit.events, day.date) || getHabitProgress(habit, day).doneAt !== null)
    .map((habit) => createHabitItem({ id: habit.id, title: getHabitTitleOn(habit, day.date, catalog) }));
}
