import type { Catalog } from '../catalog/catalog';
import { findById } from '../collections';
import { countDaysBetween, type DateKey } from '../dates';
import {
  getProgramDayIndex,
  getWorkoutItemId,
  getWorkoutSlotDate,
  listProgramWorkouts,
  type ProgramWorkout,
} from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { createWorkoutItem } from './items';
import { isWorkoutSafe, isWorkoutSuitable } from './suitability';
import { findLoadedArea, rankWorkouts, shiftIntensity } from './workoutChoice';
import type { Workout } from '../catalog/schema';
import type { BodyArea } from '../catalog/vocabulary';
import type { IntensityChange, Member, ScheduleItem, Summary, WorkoutOverride } from '../member/types';

/** One workout of the enrollment, before it is resolved to a catalogue workout. */
export interface WorkoutSlot extends ProgramWorkout {
  itemId: string;
  /** After moves and pauses. Null during an open pause. */
  date: DateKey | null;
  override: WorkoutOverride | undefined;
}

export function listWorkoutSlots(summary: Summary, catalog: Catalog): WorkoutSlot[] {
  const { enrollment } = summary;
  const program = catalog.programs.find(enrollment.programId);
  const programWorkouts = (program ? listProgramWorkouts(program) : []).filter(
    ({ dayIndex }) => enrollment.workoutDayIndexes?.includes(dayIndex) ?? true,
  );
  return programWorkouts.map((programWorkout) => {
    const itemId = getWorkoutItemId(enrollment, programWorkout.dayIndex);
    const override = findById(enrollment.overrides, itemId);
    const date = getWorkoutSlotDate(summary, programWorkout.dayIndex);
    return { ...programWorkout, itemId, date, override };
  });
}

/** The slot's item if the planner must not choose it: it is done, past, or chosen by her or her coach. */
function findFixedItem(
  { summary, days }: Member,
  slot: WorkoutSlot,
  catalog: Catalog,
): ScheduleItem | undefined {
  const isPast = slot.date !== null && slot.date < getLatestOpenedDate(summary);
  if (slot.date && (isPast || findById(summary.enrollment.completedWorkouts, slot.itemId))) {
    const storedItem = findById(days[slot.date]?.items ?? [], slot.itemId);
    const storedWorkout = storedItem && catalog.workouts.find(storedItem.refId);
    // After a flight west, a past date is today again, so it too must stay suitable.
    const isSuitable = storedWorkout && isWorkoutSuitable(storedWorkout, summary.profile);
    if (storedItem?.done || (isPast && isSuitable)) return storedItem;
  }
  if (!slot.override?.workoutId) return undefined;
  const workout = catalog.workouts.find(slot.override.workoutId);
  const isUsable = workout && !workout.isRetired && isWorkoutSafe(workout, summary.profile);
  return isUsable ? createWorkoutItem(slot.itemId, workout, slot.override.plannedBy) : undefined;
}

/** Counts in program days, so that a pause does not use up an easier or harder week. */
function isWithinChange(summary: Summary, slot: WorkoutSlot, { fromDate, toDate }: IntensityChange): boolean {
  const dayOffset = (slot.override ?? slot).dayIndex - getProgramDayIndex(summary, fromDate);
  return dayOffset >= 0 && dayOffset <= countDaysBetween(fromDate, toDate);
}

/** Keeps the workouts that satisfy `isPreferred`, or all of them if none does. */
function preferWorkouts(workouts: Workout[], isPreferred: (workout: Workout) => boolean): Workout[] {
  const preferred = workouts.filter(isPreferred);
  return preferred.length > 0 ? preferred : workouts;
}

/** Resolves a program week's slots together, so that no workout repeats and no area is loaded two days running. */
export function resolveWeek(member: Member, weekSlots: WorkoutSlot[], catalog: Catalog): ScheduleItem[] {
  const { profile, enrollment } = member.summary;
  const candidates = catalog.workouts.list().filter((workout) => isWorkoutSuitable(workout, profile));
  const items = weekSlots.flatMap((slot) => findFixedItem(member, slot, catalog) ?? []);

  function findAreaLoadedOn(dayIndex: number): BodyArea | undefined {
    const slot = weekSlots.find((candidate) => candidate.dayIndex === dayIndex);
    const item = slot && findById(items, slot.itemId);
    const workout = item && catalog.workouts.find(item.refId);
    return workout && findLoadedArea(workout);
  }

  for (const slot of weekSlots.filter(({ itemId }) => !findById(items, itemId))) {
    const previousArea = findAreaLoadedOn(slot.dayIndex - 1);
    const unused = preferWorkouts(candidates, ({ id }) => !items.some((item) => item.refId === id));
    const rested = previousArea
      ? preferWorkouts(unused, (workout) => findLoadedArea(workout) !== previousArea)
      : unused;
    const ranked = rankWorkouts(rested, slot.template, profile, slot.itemId);
    const [bestMatch] = ranked;
    if (!bestMatch) continue;
    const change = enrollment.intensityChange;
    const isShifted = change && isWithinChange(member.summary, slot, change);
    const workout = isShifted ? shiftIntensity(bestMatch, ranked, change, catalog) : bestMatch;
    items.push(createWorkoutItem(slot.itemId, workout, 'program'));
  }
  return items;
}

/** Returns a function from a date to its planned workout items. Each program week is resolved once. */
export function createWorkoutPlanner(member: Member, catalog: Catalog): (date: DateKey) => ScheduleItem[] {
  const slots = listWorkoutSlots(member.summary, catalog);
  const itemsByWeek = new Map<number, ScheduleItem[]>();

  const getWeekItems = (week: number) => {
    const items =
      itemsByWeek.get(week) ??
      resolveWeek(
        member,
        slots.filter((slot) => slot.week === week),
        catalog,
      );
    itemsByWeek.set(week, items);
    return items;
  };

  return (date) =>
    slots
      .filter((slot) => slot.date === date)
      .flatMap((slot) => findById(getWeekItems(slot.week), slot.itemId) ?? []);
}
