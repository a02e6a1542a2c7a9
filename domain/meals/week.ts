import { addDays, getLaterDate, getWeekStart, listWeekDates, type DateKey } from '../dates';
import type { Summary } from '../member/types';

/** The Mondays of this week and the next. The schedule's horizon always covers both weeks completely. */
export function listMealWeekStarts(today: DateKey): [DateKey, DateKey] {
  const weekStart = getWeekStart(today);
  return [weekStart, addDays(weekStart, 7)];
}

/** Monday to Sunday around `date`, without the dates before `joinedDate`. */
export function listMealWeekDates({ joinedDate }: Pick<Summary, 'joinedDate'>, date: DateKey): DateKey[] {
  return listWeekDates(date).filter((weekDate) => weekDate >= joinedDate);
}

/** True if a meal of `date` can be swapped or skipped. A week that is only partly stored therefore has no facts. */
export function isMealChangeDate({ joinedDate }: Summary, date: DateKey, today: DateKey): boolean {
  return date >= getLaterDate(today, joinedDate) && listMealWeekStarts(today).includes(getWeekStart(date));
}
