import { createMealPlanner } from './mealPlanner';
import { listMealWeekDates } from './week';
import { getStampLogicalTime, type Stamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { getDateEndInstant, type DateKey } from '../dates';
import type { Member } from '../member/types';
import { listPlannedDays } from '../schedule/dayPlan';
import { countEffectiveEvents } from '../schedule/planEvents';

/** `member` with the week's meals after `date` as planned at the end of `date`, before later settings, swaps and skips. */
export function rewindMealPlan(member: Member, date: DateKey, catalog: Catalog): Member {
  const { summary } = member;
  const endInstant = getDateEndInstant(date, summary.profile.utcOffsetMinutes);
  const isEarlier = ({ stamp }: { stamp: Stamp }) => getStampLogicalTime(stamp) < endInstant;
  const planEvents = summary.planEvents.slice(0, countEffectiveEvents(summary.planEvents, date));
  const laterDates = listMealWeekDates(summary, date).filter((weekDate) => weekDate > date);
  const laterDays = listPlannedDays(member, laterDates, catalog);
  const isUnchanged =
    planEvents.length === summary.planEvents.length &&
    laterDays.every(({ facts }) => [...facts.mealChoices, ...facts.mealSkips].every(isEarlier));
  if (isUnchanged) return member;

  const planMeals = createMealPlanner({ ...summary, planEvents }, member.days, catalog);
  const days = { ...member.days };
  for (const { facts, ...day } of laterDays) {
    const mealChoices = facts.mealChoices.filter(isEarlier);
    const mealSkips = facts.mealSkips.filter(isEarlier);
    days[day.date] = planMeals({ ...day, items: [], facts: { ...facts, mealChoices, mealSkips } });
  }
  return { ...member, days };
}
