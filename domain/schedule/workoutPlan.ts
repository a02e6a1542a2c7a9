import type { Catalog } from '../catalog/catalog';
import { findById, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { MAX_WORKOUTS_PER_DAY } from '../limits';
import { planDayWorkouts, type DatedWorkout, type DayWorkouts } from './dayWorkouts';
import { getProgramDay, getProgramDayIndex, getWorkoutItemId, parseItemDayIndex } from './enrollment';
import { createWorkoutItem } from './items';
import { isOptionalWorkoutDate } from './optionalDates';
import type { ScheduleItem } from './types';
import {
  findWorkoutItemDate,
  getIndexWeek,
  createWeekdayLookup,
  listWorkoutDays,
  type WorkoutDay,
} from './workoutDays';
import type { Summary } from '../member/types';

export interface DatedItem {
  item: ScheduleItem;
  /** The date on which it was done, or else is planned. Null during an open pause. */
  date: DateKey | null;
}

/** A day's workouts on the date that its latest move gives them. */
interface PlacedWorkouts extends DayWorkouts {
  date: DateKey | null;
  isMoved: boolean;
}

/** True if her settings changed during program week `week`, so that its done workouts can differ from its plan. */
export function hasPlanChangeInWeek(summary: Summary, week: number): boolean {
  return summary.planEvents.some(
    ({ stamp, date }) => stamp > summary.enrollment.stamp && getProgramDay(summary, date).week === week,
  );
}

function findWorkout(workoutId: string | null | undefined, catalog: Catalog) {
  return workoutId ? catalog.workouts.find(workoutId) : undefined;
}

/** A moved day is planned again for its new date, whose minutes and rules can differ. */
function placeDayWorkouts(
  summary: Summary,
  day: WorkoutDay,
  planned: DayWorkouts,
  catalog: Catalog,
): PlacedWorkouts {
  const { dayIndex } = day;
  const override = findById(summary.enrollment.overrides, getWorkoutItemId(summary.enrollment, dayIndex));
  if (!override || override.dayIndex === dayIndex) return { ...planned, date: day.date, isMoved: false };
  const date = findWorkoutItemDate(summary, override.id);
  const getIndexWeekday = createWeekdayLookup(summary);
  const movedDay = { dayIndex, weekday: getIndexWeekday(dayIndex), date };
  return { ...planDayWorkouts(summary, movedDay, [], catalog), date, isMoved: true };
}

/** Applies her swaps and completions to `placed`. A swap drops the additional workouts that it leaves no time for. */
function listDayItems(
  summary: Summary,
  dayIndex: number,
  placed: PlacedWorkouts,
  catalog: Catalog,
): DatedItem[] {
  const { enrollment } = summary;
  const isOnOptionalDate = !placed.isMoved && isOptionalWorkoutDate(summary, placed.date);
  const datedItems: DatedItem[] = [];
  let remainingMinutes = placed.availableMinutes;

  for (let ordinal = 1; ordinal <= MAX_WORKOUTS_PER_DAY; ordinal += 1) {
    const itemId = getWorkoutItemId(enrollment, dayIndex, ordinal);
    const override = findById(enrollment.overrides, itemId);
    const completion = findById(enrollment.completedWorkouts, itemId);
    const planned = placed.workouts[ordinal - 1];
    const hasSlot = planned !== undefined || (placed.isMoved && ordinal === 1);
    const chosen = hasSlot ? findWorkout(override?.workoutId, catalog) : undefined;
    const open = chosen ?? (planned && planned.minutes <= remainingMinutes ? planned : undefined);
    remainingMinutes -= open?.minutes ?? 0;

    const workout = findWorkout(completion?.workoutId, catalog) ?? open;
    if (!workout) continue;
    const item = createWorkoutItem(itemId, workout, override?.plannedBy ?? 'program');
    const isOptional = placed.isOptional || (isOnOptionalDate && ordinal === 1 && !completion);
    datedItems.push({
      item: isOptional ? { ...item, isOptional: true } : item,
      date: completion?.date ?? placed.date,
    });
  }
  return datedItems;
}

/**
 * Resolves the days of program week `week` in date order. The program chooses for a swapped, moved or done day too,
 * so that none of those changes the rest of the week.
 */
export function resolveWeek(summary: Summary, week: number, catalog: Catalog): DatedItem[] {
  const { enrollment } = summary;
  const earlier: DatedWorkout[] = [];

  return listWorkoutDays(summary, week).flatMap((day) => {
    const planned = planDayWorkouts(summary, day, earlier, catalog);
    earlier.push(...planned.workouts.map((workout) => ({ date: day.date, workout })));

    const itemId = getWorkoutItemId(enrollment, day.dayIndex);
    const done = findWorkout(findById(enrollment.completedWorkouts, itemId)?.workoutId, catalog);
    const isChosen = done?.id === findById(enrollment.overrides, itemId)?.workoutId;
    if (done && !isChosen && hasPlanChangeInWeek(summary, week))
      earlier.push({ date: day.date, workout: done });

    return listDayItems(summary, day.dayIndex, placeDayWorkouts(summary, day, planned, catalog), catalog);
  });
}

/** The program weeks that can have an item on `date`: its own, and those of items moved to its week or done on it. */
function listSourceWeeks(summary: Summary, date: DateKey): number[] {
  const { overrides, completedWorkouts } = summary.enrollment;
  const week = getIndexWeek(getProgramDayIndex(summary, date));
  const arrivals = [
    ...overrides.filter(({ dayIndex }) => getIndexWeek(dayIndex) === week),
    ...completedWorkouts.filter((completion) => completion.date === date),
  ];
  return listUnique([week, ...arrivals.map(({ id }) => getIndexWeek(parseItemDayIndex(id)))]);
}

/** Returns a function from a date to its planned workout items. Each program week is resolved once. */
export function createWorkoutPlanner(summary: Summary, catalog: Catalog): (date: DateKey) => ScheduleItem[] {
  const itemsByWeek = new Map<number, DatedItem[]>();

  function getWeekItems(week: number): DatedItem[] {
    const items = itemsByWeek.get(week) ?? resolveWeek(summary, week, catalog);
    itemsByWeek.set(week, items);
    return items;
  }

  return (date) =>
    listSourceWeeks(summary, date)
      .flatMap(getWeekItems)
      .flatMap((dated) => (dated.date === date ? dated.item : []));
}
