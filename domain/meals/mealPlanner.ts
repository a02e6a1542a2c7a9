import { planDayMeals } from './dayMeals';
import { listMealItems } from './items';
import { createMenuResolver } from './storedMenus';
import { listMealWeekDates } from './week';
import type { Catalog } from '../catalog/catalog';
import { getWeekStart, type DateKey } from '../dates';
import { createEmptyDay } from '../member/emptyDay';
import type { Day, Member, Summary } from '../member/types';
import { getPlanProfileOn } from '../schedule/dayProfile';
import { replaceItems } from '../schedule/items';

/**
 * Returns a function that rebuilds a day's meals. A day depends on the earlier days of its week, so call it in date
 * order. An earlier day that it has not planned is read from `storedDays`, or else planned as a day with no facts.
 */
export function createMealPlanner(
  summary: Summary,
  storedDays: Member['days'],
  catalog: Catalog,
): (day: Day) => Day {
  const getMenu = createMenuResolver(summary, catalog);
  const plannedDaysByDate = new Map<DateKey, Day>();

  function getPlannedDay(date: DateKey): Day {
    return plannedDaysByDate.get(date) ?? storedDays[date] ?? planMeals(createEmptyDay(date));
  }

  function planMeals(day: Day): Day {
    const { date } = day;
    const earlierDates = listMealWeekDates(summary, date).filter((weekDate) => weekDate < date);
    const earlierDays = earlierDates.map(getPlannedDay);
    const { meals, emptyMealSlots } = planDayMeals(day, {
      summary,
      catalog,
      profile: getPlanProfileOn(summary, date),
      joinedDate: summary.joinedDate,
      weekStart: getWeekStart(date),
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
