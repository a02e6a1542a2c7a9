import { compareAttempts, listAttempts, type Attempt } from '../activity/attempts';
import { saveDay } from '../activity/saveDay';
import { saveDayWithLogs } from '../activity/workoutLogs';
import type { Catalog } from '../catalog/catalog';
import { findById, listUnique, removeById } from '../collections';
import { addDays, getWeekStart, type DateKey } from '../dates';
import type { Day, Member, ScheduleItem, Summary } from '../member/types';
import { getDay } from './dayPlan';
import { findWorkoutItemDate, isEnrollmentItem } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { createWorkoutItem, restoreItem } from './items';
import { isWorkoutSuitable } from './suitability';
import { createWorkoutPlanner } from './workoutPlan';

/** Bounds `Summary.attemptDates`. Every phone's mirror holds at least this many past days. */
const ATTEMPT_INDEX_DAYS = 28;

interface Placement {
  item: ScheduleItem;
  /** Null during an open pause. */
  date: DateKey | null;
  /** True if a day of an earlier week that loses the item must still count it as planned. */
  isPickUp: boolean;
}

function listIndexEntries({ attemptDates, enrollment }: Summary) {
  return [...attemptDates, ...enrollment.completedWorkouts];
}

/** The ids of the workout items that were attempted or completed on `date`. */
export function listAttemptedItemIds(summary: Summary, date: DateKey): string[] {
  return listUnique(listIndexEntries(summary).flatMap((entry) => (entry.date === date ? entry.id : [])));
}

/** The dates that can hold workout `itemId` or an attempt that names it, in ascending order. */
export function listItemDates(summary: Summary, itemId: string): DateKey[] {
  const attemptDates = listIndexEntries(summary).flatMap((entry) => (entry.id === itemId ? entry.date : []));
  const plannedDate = findWorkoutItemDate(summary, itemId);
  return listUnique(plannedDate ? [...attemptDates, plannedDate] : attemptDates).sort();
}

export function listItemDays({ summary, days }: Member, itemId: string): Day[] {
  return listItemDates(summary, itemId).flatMap((date) => days[date] ?? []);
}

function recordAttemptDate(summary: Summary, itemId: string, date: DateKey): Summary {
  const firstDate = addDays(getLatestOpenedDate(summary), -ATTEMPT_INDEX_DAYS);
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

/** An open item keeps its workout, unless it is still to come and no longer suits her profile. */
function getOpenPlacement(member: Member, item: ScheduleItem, catalog: Catalog): Placement {
  const { summary } = member;
  const date = findWorkoutItemDate(summary, item.id);
  const workout = catalog.workouts.find(item.refId);
  const isSuitable = workout !== undefined && isWorkoutSuitable(workout, summary.profile);
  if (date === null || date < getLatestOpenedDate(summary) || isSuitable)
    return { item, date, isPickUp: false };
  return {
    item: findById(createWorkoutPlanner(member, catalog)(date), item.id) ?? item,
    date,
    isPickUp: false,
  };
}

/** Null if the item stays where it is. */
function findPlacement(member: Member, itemId: string, catalog: Catalog): Placement | null {
  const days = listItemDays(member, itemId);
  const copies = days.flatMap((day) => findById(day.items, itemId) ?? []);
  const completion = findCompletion(days, itemId);
  if (completion) {
    const workoutId = completion.attempts[0]?.workoutId;
    const workout = workoutId ? catalog.workouts.find(workoutId) : undefined;
    const item =
      copies.find((copy) => copy.refId === workoutId) ??
      (workout ? createWorkoutItem(itemId, workout, 'member') : copies[0]);
    const isPickUp = !days.some((day) => day.pickedUpIds.includes(itemId));
    return item ? { item, date: completion.date, isPickUp } : null;
  }
  // A log that names no item can have completed a copy, and an earlier program's item has no planned date.
  const [copy] = copies;
  if (!copy || copies.some(({ done }) => done) || !isEnrollmentItem(member.summary.enrollment, itemId))
    return null;
  return getOpenPlacement(member, copy, catalog);
}

/** Keeps a workout that is done in a later week among the planned ones of `day`, so that its review is unchanged. */
function updatePickedUpIds(day: Day, { item, date, isPickUp }: Placement): Day {
  if (date === null) return day;
  const { pickedUpIds } = day;
  if (day.date >= getWeekStart(date)) {
    return pickedUpIds.includes(item.id)
      ? { ...day, pickedUpIds: pickedUpIds.filter((id) => id !== item.id) }
      : day;
  }
  return isPickUp && findById(day.items, item.id) ? markPickedUp(day, item.id) : day;
}

export function markPickedUp(day: Day, itemId: string): Day {
  return { ...day, pickedUpIds: listUnique([...day.pickedUpIds, itemId]) };
}

function applyPlacement(member: Member, day: Day, placement: Placement): Member {
  const { item, date } = placement;
  const items = day.date === date ? restoreItem(day.items, item) : removeById(day.items, item.id);
  const placedDay = { ...updatePickedUpIds(day, placement), items };
  // Only a tick's log depends on where its item is.
  return findById(day.facts.ticks, item.id) ? saveDayWithLogs(member, placedDay) : saveDay(member, placedDay);
}

/**
 * Call after an attempt at workout `itemId` changed on `changedDate`. Puts the item on the date that completes it,
 * or else on its planned date, and removes it from every other date. The days of `listItemDates` must be loaded.
 */
export function placeWorkoutItem(
  member: Member,
  itemId: string,
  changedDate: DateKey,
  catalog: Catalog,
): Member {
  const indexed = { ...member, summary: recordAttemptDate(member.summary, itemId, changedDate) };
  const placement = findPlacement(indexed, itemId, catalog);
  if (!placement) return indexed;
  return listItemDays(indexed, itemId).reduce(
    (updated, { date }) => applyPlacement(updated, getDay(updated, date, catalog), placement),
    indexed,
  );
}
