import { describeWeekdays } from '@/components/profile/trainingDaysText';
import type { Catalog } from '@/domain/catalog/catalog';
import { parseCue } from '@/domain/habits/cue';
import { getHabitStage } from '@/domain/habits/insights';
import type { CountGoal, HabitGoal, HabitSchedule } from '@/domain/habits/settings';
import { countTicks, getWeeklyTarget, type HabitWeek } from '@/domain/habits/weeks';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeStrength(percent: number): string {
  return joinDetails(t(`habits.stage.${getHabitStage(percent)}`), t('habits.strength', { percent }));
}

export function getTwoMinuteVersion(habitId: string, catalog: Catalog): string {
  return catalog.habits.find(habitId)?.twoMinuteVersion ?? t('habits.ownTwoMinuteVersion');
}

export function describeCue(cue: string): string {
  const { form, text } = parseCue(cue);
  return t(`habits.plan.cue.${form}`, { text });
}

export function describeSchedule(schedule: HabitSchedule): string {
  if (schedule.kind === 'weekly') return t('habits.timesPerWeek', { count: schedule.timesPerWeek });
  return schedule.kind === 'weekdays'
    ? describeWeekdays(schedule.weekdays)
    : t('habits.form.scheduleKind.daily');
}

/** As in "8 glasses". */
export function describeTarget({ target, unit }: CountGoal): string {
  return t('habits.target', { target, unit: unit || t('habits.defaultUnit') });
}

export function describeGoal(goal: HabitGoal): string | undefined {
  if (goal.kind === 'count') return describeTarget(goal);
  return goal.kind === 'avoid' ? t('habits.toAvoid') : undefined;
}

export function describeWeeklyProgress(week: HabitWeek): string {
  const tickCount = countTicks(week);
  const target = getWeeklyTarget(week);
  if (tickCount > target) return t('habits.weekExceeded', { count: tickCount - target });
  if (target === 0) return t('habits.bonusWeek');
  return t(tickCount === target ? 'habits.weekMet' : 'habits.weekProgress', { tickCount, target });
}

export function describeHabitWeek(totals: {
  tickCount: number;
  dayCount: number;
  extraCount: number;
}): string {
  const days = t('habits.weekDays', { days: totals.tickCount, count: totals.dayCount });
  return totals.extraCount > 0 ? t('habits.weekDaysWithExtra', { days, extra: totals.extraCount }) : days;
}
