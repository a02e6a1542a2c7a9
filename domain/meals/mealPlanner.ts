import { planDayMeals } from './dayMeals';
import { listMealItems } from './items';
import { createMenu, reviseMenu, type Menu } from './menu';
import type { WeekContext } from './recipeRanking';
import { listMealWeekDates } from './week';
import type { Catalog } from '../catalog/catalog';
import { addDays, getWeekStart, type DateKey } from '../dates';
import { createEmptyDay } from '../member/emptyDay';
import type { Day, Member, Summary } from '../member/types';
import { replaceItems } from '../schedule/items';
import { countEffectiveEvents, mergeEventChanges } from '../schedule/planEvents';

/** A week's menu is selected for her profile of the Friday before it, since she may shop at the weekend. */
const MENU_LEAD_DAYS = 3;

/**
 * Returns a function that rebuilds a day's meals. A day depends on the earlier days of its week, so call it in date
 * order. An earlier day that it has not planned is read from `storedDays`, or else planned as a day with no facts.
 */
export function createMealPlanner(
  summary: Summary,
  storedDays: Member['days'],
  catalog: Catalog,
): (day: Day) => Day {
  const { joinedDate, planEvents } = summary;
  const menusByDate = new Map<DateKey, Menu>();
  const plannedDaysByDate = new Map<DateKey, Day>();

  function getWeekContext(date: DateKey, eventCount = countEffectiveEvents(planEvents, date)): WeekContext {
    const profile = { ...summary.profile, ...mergeEventChanges(planEvents.slice(0, eventCount)) };
    return { catalog, profile, joinedDate, weekStart: getWeekStart(date) };
  }

  function createWeekMenu(date: DateKey): Menu {
    const eventCount = countEffectiveEvents(planEvents, addDays(getWeekStart(date), -MENU_LEAD_DAYS));
    // If she joined after that Friday, the first event holds her onboarding answers.
    return createMenu(getWeekContext(date, Math.max(eventCount, 1)));
  }

  /** Each day revises the previous day's menu, so a profile change replaces only the recipes that it rules out. */
  function getMenu(date: DateKey): Menu {
    const cachedMenu = menusByDate.get(date);
    if (cachedMenu) return cachedMenu;
    const isFirstDate = date <= joinedDate || date === getWeekStart(date);
    const previousMenu = isFirstDate ? createWeekMenu(date) : getMenu(addDays(date, -1));
    const menu = reviseMenu(previousMenu, getWeekContext(date));
    menusByDate.set(date, menu);
    return menu;
  }

  function getPlannedDay(date: DateKey): Day {
    return plannedDaysByDate.get(date) ?? storedDays[date] ?? planMeals(createEmptyDay(date));
  }

  function planMeals(day: Day): Day {
    const { date } = day;
    const earlierDates = listMealWeekDates(summary, date).filter((weekDate) => weekDate < date);
    const earlierDays = earlierDates.map(getPlannedDay);
    const { meals, emptyMealSlots } = planDayMeals(day, {
      ...getWeekContext(date),
      date,
      dayIndex: earlierDates.length,
      menu: getMenu(date),
      earlierMeals: earlierDays.map(listMealItems),
      earlierChoices: earlierDays.map(({ facts }) => facts.mealChoices),
    });
    const plannedDay = { ...replaceItems(day, 'meal', meals), emptyMealSlots };
    plannedDaysByDate.set(date, plannedDay);
    return plannedDay;
  }

  return planMeals;
}
