import { EMPTY_FACTS, saveDay } from '../activity/saveDay';
import type { Catalog } from '../catalog/catalog';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import { isEnrollmentItem, isPausedOn } from './enrollment';
import { listReplannableDates, listUnscheduledDates } from './horizon';
import { createHabitItem, sortItems } from './items';
import { planMeals } from './mealPlan';
import { planMeditations } from './meditationPlan';
import { isRecipeSuitable, isWorkoutSafe } from './suitability';
import { createWorkoutPlanner } from './workoutPlan';
import { getHabitTitle, listActiveHabits } from '../habits/memberHabits';
import type { Day, Member, ScheduleItem, Summary } from '../member/types';

/** True for a coach's workout from an earlier enrollment, which outlasts the change of program. */
function isCarriedCoachWorkout(
  item: ScheduleItem,
  date: DateKey,
  summary: Summary,
  catalog: Catalog,
): boolean {
  if (item.type !== 'workout' || item.plannedBy !== 'coach') return false;
  if (summary.enrollment.assignedByCoach || isEnrollmentItem(summary.enrollment, item.id)) return false;
  const workout = catalog.workouts.find(item.refId);
  return workout !== undefined && isWorkoutSafe(workout, summary.profile) && !isPausedOn(summary, date);
}

function isChosenMeal(item: ScheduleItem, summary: Summary, catalog: Catalog): boolean {
  if (item.type !== 'meal' || item.plannedBy === 'program') return false;
  const recipe = catalog.recipes.find(item.refId);
  return recipe !== undefined && isRecipeSuitable(recipe, summary.profile);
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
      workoutLogs: [],
      meditationLogs: [],
      points: 0,
    };
    const carriedWorkouts = day.items.filter(
      (item) => !item.done && isCarriedCoachWorkout(item, date, summary, catalog),
    );
    const keptItems = [
      ...day.items.filter((item) => item.done || isChosenMeal(item, summary, catalog)),
      ...carriedWorkouts,
    ];
    const plannedItems = [
      ...(carriedWorkouts.length > 0 ? [] : planWorkouts(date)),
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

/** Generates the schedule up to the horizon of `today`. Calling it again changes nothing. */
export function extendSchedule(member: Member, today: DateKey, catalog: Catalog): Member {
  const dates = listUnscheduledDates(member.summary.scheduledThrough, today);
  const scheduledThrough = dates.at(-1);
  if (!scheduledThrough) return member;
  return planDates({ ...member, summary: { ...member.summary, scheduledThrough } }, dates, catalog);
}

/** Applies `changes` to the summary, then rebuilds the unfinished items of `today` and later. */
export function replanWith(
  member: Member,
  changes: Partial<Summary>,
  today: DateKey,
  catalog: Catalog,
): Member {
  const summary = { ...member.summary, ...changes, catalogVersion: catalog.version };
  return planDates({ ...member, summary }, listReplannableDates(summary, today), catalog);
}
