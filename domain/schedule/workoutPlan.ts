import type { Catalog } from '../catalog/catalog';
import { findById } from '../collections';
import { countDaysBetween, type DateKey } from '../dates';
import {
  getProgramDay,
  getProgramDayIndex,
  getWorkoutItemId,
  getWorkoutSlotDate,
  listProgramWorkouts,
  type ProgramWorkout,
} from './enrollment';
import { getDayProfile } from './dayProfile';
import { createWorkoutItem } from './items';
import { isWorkoutSuitable } from './suitability';
import { findLoadedArea, rankWorkouts, shiftIntensity } from './workoutChoice';
import type { Workout } from '../catalog/schema';
import type { IntensityChange, ScheduleItem, Summary, WorkoutOverride } from '../member/types';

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

/** True if her settings changed during program week `week`, so that its done workouts can differ from its plan. */
export function hasPlanChangeInWeek(summary: Summary, week: number): boolean {
  return summary.planEvents.some(
    ({ stamp, date }) => stamp > summary.enrollment.stamp && getProgramDay(summary, date).week === week,
  );
}

/** Counts in program days, so that a pause does not use up an easier or harder week. */
function isWithinChange(summary: Summary, slot: WorkoutSlot, { fromDate, toDate }: IntensityChange): boolean {
  const dayOffset = slot.dayIndex - getProgramDayIndex(summary, fromDate);
  return dayOffset >= 0 && dayOffset <= countDaysBetween(fromDate, toDate);
}

/** Keeps the workouts that satisfy `isPreferred`, or all of them if none does. */
function preferWorkouts(workouts: Workout[], isPreferred: (workout: Workout) => boolean): Workout[] {
  const preferred = workouts.filter(isPreferred);
  return preferred.length > 0 ? preferred : workouts;
}

/** A workout that a later slot of the week must not repeat. */
interface UsedWorkout {
  dayIndex: number;
  workout: Workout;
}

function chooseWorkout(
  summary: Summary,
  slot: WorkoutSlot,
  candidates: Workout[],
  used: UsedWorkout[],
  catalog: Catalog,
): Workout | undefined {
  const previousAreas = used
    .filter(({ dayIndex }) => dayIndex === slot.dayIndex - 1)
    .flatMap(({ workout }) => findLoadedArea(workout) ?? []);
  const unused = preferWorkouts(candidates, ({ id }) => !used.some(({ workout }) => workout.id === id));
  const rested = preferWorkouts(unused, (workout) =>
    previousAreas.every((area) => area !== findLoadedArea(workout)),
  );
  const ranked = rankWorkouts(rested, slot.template, summary.profile, slot.itemId);
  const [bestMatch] = ranked;
  const change = summary.enrollment.intensityChange;
  const isShifted = bestMatch && change && isWithinChange(summary, slot, change);
  return isShifted ? shiftIntensity(bestMatch, ranked, change, catalog) : bestMatch;
}

/**
 * Resolves a program week's slots in order, so that no workout repeats and no area is loaded two days running. The
 * program chooses for a swapped or done slot too, so that a swap or a tick does not reorder the rest of the week.
 */
export function resolveWeek(summary: Summary, weekSlots: WorkoutSlot[], catalog: Catalog): ScheduleItem[] {
  const profile = {
    ...getDayProfile(summary, summary.planEvents.at(-1)?.date ?? summary.joinedDate),
    minutesPerDay: summary.profile.minutesPerDay,
  };
  const candidates = catalog.workouts
    .list()
    .filter((workout) => isWorkoutSuitable(workout, profile, catalog));
  const findWorkout = (workoutId?: string | null) =>
    workoutId ? catalog.workouts.find(workoutId) : undefined;
  const used: UsedWorkout[] = [];
  const items: ScheduleItem[] = [];

  for (const slot of weekSlots) {
    const { itemId, dayIndex, override, week } = slot;
    const planned = chooseWorkout(summary, slot, candidates, used, catalog);
    const chosen = findWorkout(override?.workoutId);
    const done = findWorkout(findById(summary.enrollment.completedWorkouts, itemId)?.workoutId);
    if (planned) used.push({ dayIndex, workout: planned });
    if (done && done !== chosen && hasPlanChangeInWeek(summary, week)) used.push({ dayIndex, workout: done });

    const workout = done ?? chosen ?? planned;
    if (workout) items.push(createWorkoutItem(itemId, workout, override?.plannedBy ?? 'program'));
  }
  return items;
}

/** Returns a function from a date to its planned workout items. Each program week is resolved once. */
export function createWorkoutPlanner(
  summary: Summary,
  catalog: Catalog,
  slots = listWorkoutSlots(summary, catalog),
): (date: DateKey) => ScheduleItem[] {
  const itemsByWeek = new Map<number, ScheduleItem[]>();

  const getWeekItems = (week: number) => {
    const items =
      itemsByWeek.get(week) ??
      resolveWeek(
        summary,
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
