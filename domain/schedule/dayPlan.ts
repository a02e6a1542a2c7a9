import type { ActionContext } from '../actions/context';
import { saveDay } from '../activity/saveDay';
import type { Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import { listWeekDates, type DateKey } from '../dates';
import { listHabitItems, listMeditationItems, listPickedUpIds, listWorkoutItems } from './dayItems';
import { listMainItemIds } from './daySessions';
import { getFirstReplannableDate, listUnscheduledDates } from './horizon';
import { ITEM_TYPES, replaceItems } from './items';
import { countEffectiveEvents, listAffectedDates } from './planEvents';
import { deriveEnrollments, getSummaryAfterEvents } from './planHistory';
import { alignEnrollments } from './programRevision';
import type { ItemType } from './types';
import { findWorkoutItemDate } from './workoutDays';
import { createWorkoutPlanner } from './workoutPlan';
import { createMealPlanner } from '../meals/mealPlanner';
import { storeMenus } from '../meals/storedMenus';
import { createEmptyDay } from '../member/emptyDay';
import type { Day, Member, Summary } from '../member/types';

type DayPlanner = (day: Day) => Day;

interface PlanOptions {
  /** The item types to rebuild. Defaults to all. */
  types?: ItemType[];
  /** Where the meal planner reads a week's earlier days. Omit it for weeks that have no facts yet. */
  storedDays?: Member['days'];
}

/** Each returns a function that rebuilds a day's items of its type from `summary`. */
const PLANNER_FACTORIES: Record<
  Exclude<ItemType, 'meal'>,
  (summary: Summary, catalog: Catalog) => DayPlanner
> = {
  workout(summary, catalog) {
    const planWorkouts = createWorkoutPlanner(summary, catalog);
    return (day) => ({
      ...replaceItems(day, 'workout', listWorkoutItems(day, summary, planWorkouts(day.date))),
      pickedUpIds: listPickedUpIds(day, summary, catalog),
    });
  },
  meditation: (summary, catalog) => (day) =>
    replaceItems(day, 'meditation', listMeditationItems(day, summary, catalog)),
  habit: (summary, catalog) => (day) => replaceItems(day, 'habit', listHabitItems(day, summary, catalog)),
};

/** Returns a function that rebuilds a day's items, from the profile and program in effect on its date. */
function createDayPlanner(
  summary: Summary,
  catalog: Catalog,
  { types = ITEM_TYPES, storedDays = {} }: PlanOptions = {},
): DayPlanner {
  const planMeals = createMealPlanner(summary, storedDays, catalog);
  const plannersByEventCount = new Map<number, DayPlanner[]>();

  function createItemPlanners(eventCount: number): DayPlanner[] {
    const effectiveSummary = getSummaryAfterEvents(summary, eventCount, catalog);
    return types.map((type) =>
      type === 'meal' ? planMeals : PLANNER_FACTORIES[type](effectiveSummary, catalog),
    );
  }

  return (day) => {
    const eventCount = countEffectiveEvents(summary.planEvents, day.date);
    const planners = plannersByEventCount.get(eventCount) ?? createItemPlanners(eventCount);
    plannersByEventCount.set(eventCount, planners);
    return planners.reduce((planned, planItems) => planItems(planned), day);
  };
}

function planDates(member: Member, dates: DateKey[], catalog: Catalog, options?: PlanOptions): Member {
  return listUnique(dates)
    .map((date) => member.days[date] ?? createEmptyDay(date))
    .map(createDayPlanner(member.summary, catalog, options))
    .reduce(saveDay, member);
}

/** The stored day, or its plan if none is stored yet. */
export function getDay(member: Member, date: DateKey, catalog: Catalog): Day {
  return member.days[date] ?? createDayPlanner(member.summary, catalog)(createEmptyDay(date));
}

/** `getDay` for each of `dates`, resolving each program week only once. */
export function listPlannedDays(member: Member, dates: DateKey[], catalog: Catalog): Day[] {
  const planDay = createDayPlanner(member.summary, catalog);
  return dates.map((date) => member.days[date] ?? planDay(createEmptyDay(date)));
}

/** The program's workout dates that lie after the schedule's end and before `today`. */
function listAbsentWorkoutDates(summary: Summary, today: DateKey, catalog: Catalog): DateKey[] {
  if (today <= summary.scheduledThrough) return [];
  return listMainItemIds(summary, catalog)
    .flatMap((itemId) => findWorkoutItemDate(summary, itemId) ?? [])
    .filter((date) => date > summary.scheduledThrough && date < today);
}

/** Generates the schedule up to the horizon of `today`. Calling it again changes nothing. */
export function extendSchedule(member: Member, today: DateKey, catalog: Catalog): Member {
  const unscheduledDates = listUnscheduledDates(member.summary.scheduledThrough, today);
  const scheduledThrough = unscheduledDates.at(-1);
  if (!scheduledThrough) return member;
  // However long an absence was, its workout dates are stored, since weekly totals count them as planned.
  const dates = [...listAbsentWorkoutDates(member.summary, today, catalog), ...unscheduledDates].sort();
  const summary = storeMenus({ ...member.summary, scheduledThrough }, catalog);
  return planDates({ ...member, summary }, dates, catalog);
}

/** Rebuilds the open items of `types` on those of `dates` that the schedule covers. Their days must be loaded. */
export function replanDates(member: Member, dates: DateKey[], catalog: Catalog, types: ItemType[]): Member {
  const { summary, days } = member;
  const firstDate = getFirstReplannableDate(summary);
  const storedDates = dates.filter((date) => date in days);
  const unstoredDates = dates.filter(
    (date) => !(date in days) && date >= firstDate && date <= summary.scheduledThrough,
  );
  const replanned = planDates(member, storedDates, catalog, { types, storedDays: days });
  return planDates(replanned, unstoredDates, catalog, {
    storedDays: types.includes('meal') ? replanned.days : {},
  });
}

/** Rebuilds the open meals from `date` to the end of its week. The whole week's days must be loaded. */
export function replanMeals(member: Member, date: DateKey, catalog: Catalog): Member {
  const dates = listWeekDates(date).filter((weekDate) => weekDate >= date);
  return replanDates(member, dates, catalog, ['meal']);
}

/** Applies `changes` to the summary, then rebuilds the open items of `listAffectedDates`. */
export function replanWith(member: Member, changes: Partial<Summary>, context: ActionContext): Member {
  const { catalog } = context;
  const changed = deriveEnrollments(
    { ...member.summary, ...changes, catalogVersion: catalog.version },
    catalog,
  );
  const isNewCatalog = member.summary.catalogVersion !== catalog.version;
  const summary = storeMenus(alignEnrollments(changed, isNewCatalog, catalog), catalog);
  return planDates({ ...member, summary }, listAffectedDates(summary, context), catalog, {
    storedDays: member.days,
  });
}
