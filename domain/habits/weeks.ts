import { sumBy } from '../collections';
import { getWeekdayIndex, toEpochDay, type DateKey } from '../dates';
import { countDueDaysPerWeek, DEFAULT_HABIT_SETTINGS, type HabitSchedule } from './settings';
import type { MemberHabit } from './types';
import { createExcusedDayPredicate, getHistoryIndex } from '../member/history';
import { isInRanges, listOnRanges } from '../member/toggles';
import { countDaysUntil, getWeekdayAt, WEEKDAYS, type Weekday } from '../member/trainingDays';
import type { Summary } from '../member/types';

export interface HabitDay {
  historyIndex: number;
  weekday: Weekday;
  /** The schedule in effect on this date. */
  schedule: HabitSchedule;
  isTicked: boolean;
  isAdopted: boolean;
  /** True for a paused or skipped date. */
  isExcused: boolean;
}

/** Seven days, from Monday to Sunday. */
export type HabitWeek = HabitDay[];

/** Inclusive bounds, as indexes of `summary.history`. */
export interface HistorySpan {
  firstIndex: number;
  lastIndex: number;
}

/** One application of the strength formula. Runs, insights and the review count the same steps. */
export interface HabitStep {
  day: HabitDay;
  isDone: boolean;
}

function createScheduleLookup(summary: Summary, habit: MemberHabit): (historyIndex: number) => HabitSchedule {
  const scheduleChanges = habit.edits.flatMap(({ date, changes: { schedule } }) =>
    schedule ? { startIndex: getHistoryIndex(summary, date), schedule } : [],
  );
  return (historyIndex) =>
    scheduleChanges.findLast(({ startIndex }) => startIndex <= historyIndex)?.schedule ??
    DEFAULT_HABIT_SETTINGS.schedule;
}

/** Every week that overlaps `span`, oldest first. */
export function listHabitWeeks(summary: Summary, habit: MemberHabit, span: HistorySpan): HabitWeek[] {
  const joinedDay = toEpochDay(summary.joinedDate);
  const adoptedRanges = listOnRanges(habit.events);
  const isExcused = createExcusedDayPredicate(summary);
  const getSchedule = createScheduleLookup(summary, habit);
  const createDay = (historyIndex: number, weekday: Weekday): HabitDay => ({
    historyIndex,
    weekday,
    schedule: getSchedule(historyIndex),
    isTicked: summary.history[historyIndex]?.habitIds.includes(habit.id) ?? false,
    isAdopted: isInRanges(adoptedRanges, joinedDay + historyIndex),
    isExcused: isExcused(historyIndex),
  });

  const firstWeekday = getWeekdayAt(getWeekdayIndex(summary.joinedDate) + span.firstIndex);
  const firstMondayIndex = span.firstIndex - countDaysUntil('mon', firstWeekday);
  const weeks: HabitWeek[] = [];
  for (let mondayIndex = firstMondayIndex; mondayIndex <= span.lastIndex; mondayIndex += WEEKDAYS.length) {
    weeks.push(WEEKDAYS.map((weekday, offset) => createDay(mondayIndex + offset, weekday)));
  }
  return weeks;
}

/** The week that contains `date`. */
export function getHabitWeek(summary: Summary, habit: MemberHabit, date: DateKey): HabitWeek {
  const index = getHistoryIndex(summary, date);
  return listHabitWeeks(summary, habit, { firstIndex: index, lastIndex: index }).flat();
}

/** The index of `firstOpenDate`, or of her last digest if that is later. */
export function getLastHistoryIndex(summary: Summary, firstOpenDate: DateKey): number {
  return Math.max(getHistoryIndex(summary, firstOpenDate), summary.history.length - 1);
}

/** The weeks from her first tick of `habit` onwards. Empty until she has ticked it. */
export function listWeeksSinceFirstTick(
  summary: Summary,
  habit: MemberHabit,
  firstOpenDate: DateKey,
): HabitWeek[] {
  const firstIndex = summary.history.findIndex(({ habitIds }) => habitIds.includes(habit.id));
  if (firstIndex < 0) return [];
  return listHabitWeeks(summary, habit, {
    firstIndex,
    lastIndex: getLastHistoryIndex(summary, firstOpenDate),
  });
}

/** False only on a weekday that a `weekdays` schedule omits. */
export function isScheduledDay({ schedule, weekday }: HabitDay): boolean {
  return schedule.kind !== 'weekdays' || schedule.weekdays.includes(weekday);
}

/** True for a day that counts towards the target of a `weekly` schedule. */
export function isWeeklyTargetDay({ schedule, isAdopted, isExcused }: HabitDay): boolean {
  return schedule.kind === 'weekly' && isAdopted && !isExcused;
}

export function countTicks(days: HabitDay[]): number {
  return sumBy(days, ({ isTicked }) => Number(isTicked));
}

/** `floor(timesPerWeek × target days / 7)`, with each day's own `timesPerWeek`. */
export function getWeeklyTarget(week: HabitWeek): number {
  const total = sumBy(week.filter(isWeeklyTargetDay), ({ schedule }) => countDueDaysPerWeek(schedule));
  return Math.floor(total / WEEKDAYS.length);
}

export function countMissingTicks(week: HabitWeek): number {
  return Math.max(0, getWeeklyTarget(week) - countTicks(week));
}

/** Once `week` has ended, a missed step on its Sunday for each tick short of the weekly target. */
function listShortfallSteps(week: HabitWeek, firstOpenIndex: number): HabitStep[] {
  const lastTargetDay = week.findLast(isWeeklyTargetDay);
  const { historyIndex, weekday } = week.at(-1) as HabitDay;
  if (!lastTargetDay || historyIndex >= firstOpenIndex) return [];
  const missedStep = { day: { ...lastTargetDay, historyIndex, weekday }, isDone: false };
  return Array<HabitStep>(countMissingTicks(week)).fill(missedStep);
}

/** The steps of `week` in order. An excused day, or one from `firstOpenIndex` onwards, is never a missed step. */
export function listWeekSteps(week: HabitWeek, firstOpenIndex: number): HabitStep[] {
  const steps: HabitStep[] = [];
  let tickCount = 0;
  for (const day of week) {
    const { schedule, isTicked, isExcused, historyIndex } = day;
    if (isTicked) tickCount += 1;
    const isStep =
      schedule.kind === 'weekly'
        ? isTicked && tickCount <= schedule.timesPerWeek
        : isScheduledDay(day) && (isTicked || (historyIndex < firstOpenIndex && !isExcused));
    if (isStep) steps.push({ day, isDone: isTicked });
  }
  return [...steps, ...listShortfallSteps(week, firstOpenIndex)];
}

/** `listWeekSteps` without the misses on days when the habit was not adopted, which only decay its strength. */
export function listAdoptedSteps(week: HabitWeek, firstOpenIndex: number): HabitStep[] {
  return listWeekSteps(week, firstOpenIndex).filter(({ day, isDone }) => isDone || day.isAdopted);
}

/** The number of days that `step` is worth, so that a week kept as planned is worth 7 on any schedule. */
export function getStepWeight(step: HabitStep): number {
  return WEEKDAYS.length / countDueDaysPerWeek(step.day.schedule);
}

/** The totals of a `week` that has ended. */
export function getHabitWeekTotals(week: HabitWeek) {
  const steps = listAdoptedSteps(week, Infinity);
  const doneSteps = steps.filter(({ isDone }) => isDone);
  return {
    tickCount: doneSteps.length,
    dayCount: steps.length,
    /** Ticks on unscheduled weekdays, or beyond `timesPerWeek`. */
    extraCount: countTicks(week) - doneSteps.length,
    weightedDayCount: sumBy(doneSteps, getStepWeight),
  };
}
