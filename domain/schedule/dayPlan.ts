import { EMPTY_FACTS, saveDay } from '../activity/saveDay';
import type { Catalog } from '../catalog/catalog';
import { findById, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { listReplannableDates, listUnscheduledDates } from './horizon';
import { createHabitItem, sortItems } from './items';
import { planMeals } from './mealPlan';
import { planMeditations } from './meditationPlan';
import { alignEnrollmentWithProgram } from './programRevision';
import { isRecipeSuitable, isWorkoutSafe, isWorkoutSuitable } from './suitability';
import { createWorkoutPlanner, listWorkoutSlots } from './workoutPlan';
import { getHabitTitle, listActiveHabits } from '../habits/memberHabits';
import type { Day, Member, ScheduleItem, Summary } from '../member/types';

function isAllowedItem({ type, refId }: ScheduleItem, { profile }: Summary, catalog: Catalog): boolean {
  const workout = type === 'workout' ? catalog.workouts.find(refId) : undefined;
  const recipe = type === 'meal' ? catalog.recipes.find(refId) : undefined;
  return (!workout || isWorkoutSafe(workout, profile)) && (!recipe || isRecipeSuitable(recipe, profile));
}

function isChosenMeal(item: ScheduleItem, summary: Summary, catalog: Catalog): boolean {
  return item.type === 'meal' && item.plannedBy !== 'program' && isAllowedItem(item, summary, catalog);
}

/** Returns a function that plans a date afresh, keeping the stored items that a replan must not touch. */
function createDayPlanner(member: Member, catalog: Catalog): (date: DateKey) => Day {
  const { summary } = member;
  const planWorkouts = createWorkoutPlanner(member, catalog);

  return (date) => {
    const day = member.days[date] ?? {
      date,
      items: [],
      facts: EMPTY_FACTS,
      pickedUpIds: [],
      workoutLogs: [],
      meditationLogs: [],
      points: 0,
    };
    const keptItems = day.items.filter((item) => item.done || isChosenMeal(item, summary, catalog));
    const plannedItems = [
      ...planWorkouts(date),
      ...planMeals(summary, date, catalog),
      ...planMeditations(summary, date, catalog),
      ...listActiveHabits(summary, date).map((habit) =>
        createHabitItem({ id: habit.id, title: getHabitTitle(habit, catalog) }),
      ),
    ];
    const items = [
      ...keptItems.filter((item) => !findById(plannedItems, item.id)),
      ...plannedItems.map((item) => findById(keptItems, item.id) ?? item),
    ];
    return { ...day, items: sortItems(items) };
  };
}

function planDates(member: Member, dates: DateKey[], catalog: Catalog): Member {
  return dates.map(createDayPlanner(member, catalog)).reduce(saveDay, member);
}

/** The stored day, or its plan if none is stored yet. */
export function getDay(member: Member, date: DateKey, catalog: Catalog): Day {
  return member.days[date] ?? createDayPlanner(member, catalog)(date);
}

/** The program's workout dates that lie after the schedule's end and before `today`. */
function listAbsentWorkoutDates(summary: Summary, today: DateKey, catalog: Catalog): DateKey[] {
  return listWorkoutSlots(summary, catalog)
    .flatMap((slot) => slot.date ?? [])
    .filter((date) => date > summary.scheduledThrough && date < today);
}

/** Generates the schedule up to the horizon of `today`. Calling it again changes nothing. */
export function extendSchedule(member: Member, today: DateKey, catalog: Catalog): Member {
  const unscheduledDates = listUnscheduledDates(member.summary.scheduledThrough, today);
  const scheduledThrough = unscheduledDates.at(-1);
  if (!scheduledThrough) return member;
  // However long an absence was, its workout dates are stored, since weekly totals count them as planned.
  const dates = listUnique([
    ...listAbsentWorkoutDates(member.summary, today, catalog),
    ...unscheduledDates,
  ]).sort();
  return planDates({ ...member, summary: { ...member.summary, scheduledThrough } }, dates, catalog);
}

/** Applies `changes` to the summary, then rebuilds the unfinished items of `today` and later. */
export function replanWith(
  member: Member,
  changes: Partial<Summary>,
  today: DateKey,
  catalog: Catalog,
): Member {
  const changed = { ...member.summary, ...changes, catalogVersion: catalog.version };
  const summary = { ...changed, enrollment: alignEnrollmentWithProgram(changed, catalog) };
  return planDates({ ...member, summary }, listReplannableDates(summary, today), catalog);
}

/** Like `replanWith`, but keeps the stored workouts, which a replan can reorder after a swap. */
export function replanExceptWorkouts(
  member: Member,
  changes: Partial<Summary>,
  today: DateKey,
  catalog: Catalog,
): Member {
  const updated = { ...member, summary: { ...member.summary, ...changes } };
  const keepStoredWorkouts = (planned: Day): Day => ({
    ...planned,
    items: [
      ...(member.days[planned.date] ?? planned).items.filter((item) => item.type === 'workout'),
      ...planned.items.filter((item) => item.type !== 'workout'),
    ],
  });
  return listReplannableDates(updated.summary, today)
    .map(createDayPlanner(updated, catalog))
    .map(keepStoredWorkouts)
    .reduce(saveDay, updated);
}

/** True for a workout that her program no longer has on `date`, or would no longer choose for her. */
function isOutdatedWorkout(item: ScheduleItem, date: DateKey, summary: Summary, catalog: Catalog): boolean {
  const workout = item.type === 'workout' ? catalog.workouts.find(item.refId) : undefined;
  if (!workout) return false;
  const hasSlot = listWorkoutSlots(summary, catalog).some(
    (slot) => slot.itemId === item.id && slot.date === date,
  );
  return !hasSlot || (item.plannedBy === 'program' && !isWorkoutSuitable(workout, summary.profile));
}

/** Replans if today has an unfinished item that is unsafe, off her diet or outdated, such as one just unticked. */
export function replanIfDisallowed(member: Member, today: DateKey, catalog: Catalog): Member {
  const { summary } = member;
  const hasDisallowedItem = member.days[today]?.items.some(
    (item) =>
      !item.done &&
      (!isAllowedItem(item, summary, catalog) || isOutdatedWorkout(item, today, summary, catalog)),
  );
  return hasDisallowedItem ? replanWith(member, {}, today, catalog) : member;
}
