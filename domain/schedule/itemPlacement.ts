import { saveDay } from '../activity/saveDay';
import { listMergeReadDates, saveDayWithLogs } from '../activity/workoutLogs';
import type { Catalog } from '../catalog/catalog';
import { findById, listUnique, removeById } from '../collections';
import type { DateKey } from '../dates';
import { getDay, replanDates } from './dayPlan';
import { findItemEnrollment, parseItemDayIndex } from './enrollment';
import { getFirstReplannableDate } from './horizon';
import { createWorkoutItem } from './items';
import { listItemMoves } from './overrides';
import { restoreItem } from './restoreItem';
import type { ScheduleItem } from './types';
import { getIndexWeek, getWorkoutDayDate, listWorkoutDays } from './workoutDays';
import { getMainItemId } from './workoutItemId';
import { hasPlanChangeInWeek } from './workoutPlan';
import { compareAttempts, listAttempts, type Attempt } from '../activity/attempts';
import type { Day, Member, Summary } from '../member/types';

interface Placement {
  item: ScheduleItem;
  date: DateKey;
}

function listIndexEntries({ attemptDates, enrollment, otherEnrollments }: Summary) {
  return [...attemptDates, ...[enrollment, ...otherEnrollments].flatMap((each) => each.completedWorkouts)];
}

/** The ids of the workout items that were attempted or completed on `date`. */
export function listAttemptedItemIds(summary: Summary, date: DateKey): string[] {
  return listUnique(listIndexEntries(summary).flatMap((entry) => (entry.date === date ? entry.id : [])));
}

/** The date that her program gives workout `itemId`, and those that it has been moved to. */
function listPlannedDates(summary: Summary, itemId: string): DateKey[] {
  const enrollment = findItemEnrollment(summary, itemId);
  if (!enrollment) return [];
  const dayIndexes = [
    parseItemDayIndex(itemId),
    ...listItemMoves(enrollment, getMainItemId(itemId)).map((move) => move.dayIndex),
  ];
  return dayIndexes.flatMap((dayIndex) => getWorkoutDayDate({ ...summary, enrollment }, dayIndex) ?? []);
}

/** The dates that can hold workout `itemId` or an attempt that names it, in ascending order. */
function listItemDates(summary: Summary, itemId: string): DateKey[] {
  const attemptDates = listIndexEntries(summary).flatMap((entry) => (entry.id === itemId ? entry.date : []));
  return listUnique([...attemptDates, ...listPlannedDates(summary, itemId)]).sort();
}

export function listItemDays({ summary, days }: Member, itemId: string): Day[] {
  return listItemDates(summary, itemId).flatMap((date) => days[date] ?? []);
}

/** The later dates in the program week of `itemId`, which `resolveWeek` keeps from repeating it. */
function listLaterWeekDates(summary: Summary, itemId: string): DateKey[] {
  const enrollment = findItemEnrollment(summary, itemId);
  if (!enrollment) return [];
  const itemIndex = parseItemDayIndex(itemId);
  const week = getIndexWeek(itemIndex);
  if (!hasPlanChangeInWeek({ ...summary, enrollment }, week)) return [];
  const days = listWorkoutDays({ ...summary, enrollment }, week);
  return days
    .slice(days.findIndex(({ dayIndex }) => dayIndex === itemIndex) + 1)
    .flatMap(({ date }) => date ?? []);
}

/** The dates whose workouts can change when `itemId` is swapped, moved, completed or reopened. */
export function listDependentDates(summary: Summary, itemId: string): DateKey[] {
  return [...listItemDates(summary, itemId), ...listLaterWeekDates(summary, itemId)];
}

/** The dates that `placeWorkoutItem` reads for `itemId`. */
export function listPlacementReadDates(summary: Summary, itemId: string): DateKey[] {
  return [
    ...listItemDates(summary, itemId).flatMap(listMergeReadDates),
    ...listLaterWeekDates(summary, itemId),
  ];
}

function recordAttemptDate(summary: Summary, itemId: string, date: DateKey): Summary {
  const firstDate = getFirstReplannableDate(summary);
  const otherEntries = summary.attemptDates.filter((entry) =>
    entry.id === itemId ? entry.date !== date : entry.date >= firstDate,
  );
  return { ...summary, attemptDates: [...otherEntries, { id: itemId, date }] };
}

/** The earliest day with a complete played log or watch record of `itemId`, or else with a complete tick. */
function findCompletion(days: Day[], itemId: string): { date: DateKey; attempts: Attempt[] } | undefined {
  const completions = days
    .map((day) => ({
      date: day.date,
      attempts: listAttempts(day)
        .filter((attempt) => attempt.itemId === itemId && attempt.isComplete)
        .sort(compareAttempts),
    }))
    .filter(({ attempts }) => attempts.length > 0);
  return (
    completions.find(({ attempts }) => attempts.some(({ origin }) => origin !== 'tick')) ?? completions[0]
  );
}

/** Null if no attempt that names `itemId` completes it. */
function findDonePlacement(days: Day[], itemId: string, catalog: Catalog): Placement | null {
  const completion = findCompletion(days, itemId);
  if (!completion) return null;
  const copies = days.flatMap((day) => findById(day.items, itemId) ?? []);
  const workoutId = completion.attempts[0]?.workoutId;
  const workout = workoutId ? catalog.workouts.find(workoutId) : undefined;
  const item =
    copies.find((copy) => copy.refId === workoutId) ??
    (workout ? createWorkoutItem(itemId, workout, 'member') : copies[0]);
  return item ? { item, date: completion.date } : null;
}

function applyPlacement(member: Member, day: Day, { item, date }: Placement): Member {
  const items = day.date === date ? restoreItem(day.items, item) : removeById(day.items, item.id);
  const placedDay = { ...day, items };
  // Only a tick's log depends on where its item is.
  return findById(day.facts.ticks, item.id) ? saveDayWithLogs(member, placedDay) : saveDay(member, placedDay);
}

/**
 * Call after an attempt at workout `itemId` changed on `changedDate`. Puts the item on the date that completes it,
 * or else on its planned date, and removes it from every other date.
 */
export function placeWorkoutItem(
  member: Member,
  itemId: string,
  changedDate: DateKey,
  catalog: Catalog,
): Member {
  const indexed = { ...member, summary: recordAttemptDate(member.summary, itemId, changedDate) };
  const days = listItemDays(indexed, itemId);
  const placement = findDonePlacement(days, itemId, catalog);
  const placed = placement
    ? days.reduce(
        (updated, { date }) => applyPlacement(updated, getDay(updated, date, catalog), placement),
        indexed,
      )
    : indexed;
  return replanDates(placed, listDependentDates(placed.summary, itemId), catalog, ['workout']);
}
