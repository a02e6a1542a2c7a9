import { formatMeasure, formatMeasureChange, getDisplayChange } from '@/components/progress/progressText';
import { formatWeight } from '@/components/sets/setText';
import type { Catalog } from '@/domain/catalog/catalog';
import { countDaysBetween, type DateKey } from '@/domain/dates';
import type { GoalViolation } from '@/domain/goal/bounds';
import type { GoalProgress } from '@/domain/goal/progress';
import { isMeasureKind, type GoalKind, type GoalSettings, type GoalSubject } from '@/domain/goal/schema';
import type { WeeklyStep } from '@/domain/goal/weeklyStep';
import type { Summary } from '@/domain/member/types';
import { isOnGentlePlan } from '@/domain/pregnancy/gentlePlan';
import type { Units } from '@/domain/progress/measures';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

function formatGoalValue(value: number, kind: GoalKind, units: Units): string {
  if (kind === 'workouts') return t('goal.workoutCount', { count: value });
  return kind === 'lift' ? formatWeight(value, units) : formatMeasure(value, kind, units);
}

/** Formats the size of a `change` in the stored unit. */
export function formatGoalChange(change: number, kind: GoalKind, units: Units): string {
  return isMeasureKind(kind)
    ? formatMeasureChange(change, kind, units)
    : formatGoalValue(Math.abs(change), kind, units);
}

export function getSubjectName(subject: GoalSubject, catalog: Catalog): string {
  const move = subject.kind === 'lift' ? catalog.moves.find(subject.moveId) : undefined;
  return move?.name ?? t(`goal.kinds.${subject.kind}.name`);
}

export function describeGoal(goal: GoalSettings, units: Units, catalog: Catalog): string {
  // A no-break space keeps the unit on the line of its number.
  const value = formatGoalValue(goal.targetValue, goal.kind, units).replace(' ', '\u00A0');
  return goal.kind === 'workouts'
    ? value
    : t('goal.target', { subject: getSubjectName(goal, catalog), value });
}

export function describeGoalChange({ goal: { kind, start }, value }: GoalProgress, units: Units): string {
  const change = value - start.value;
  const values = { amount: formatGoalChange(change, kind, units), date: formatDate(start.date, 'short') };
  const shownChange = isMeasureKind(kind) ? getDisplayChange(change, kind, units) : change;
  if (shownChange === 0) return t('goal.change.none', values);
  if (kind === 'workouts') return t('goal.change.workouts', values);
  return t(change > 0 ? 'goal.change.up' : 'goal.change.down', values);
}

export function describeWeeklyStep(step: WeeklyStep, { goal, value }: GoalProgress, units: Units): string {
  const { fromValue, targetValue, endDate } = step;
  if (goal.kind === 'workouts')
    return t('goal.step.workouts', {
      done: Math.min(value, targetValue) - fromValue,
      count: targetValue - fromValue,
    });

  const targetText = formatGoalValue(targetValue, goal.kind, units);
  if (goal.kind === 'lift')
    return t(targetValue > fromValue ? 'goal.step.heavierLift' : 'goal.step.sameLift', { value: targetText });
  return t('goal.step.measure', { value: targetText, weekday: formatDate(endDate, 'weekday') });
}

/** Undefined for a lift, whose weight rises in fixed increments, and for a pace that rounds to zero. */
export function describePace(settings: GoalSettings, today: DateKey, units: Units): string | undefined {
  const { kind, currentValue, targetValue, targetDate } = settings;
  if (kind === 'lift') return undefined;
  const weeklyChange = ((targetValue - currentValue) * 7) / countDaysBetween(today, targetDate);
  const shownChange =
    kind === 'workouts' ? Number(weeklyChange.toFixed(1)) : getDisplayChange(weeklyChange, kind, units);
  if (shownChange === 0) return undefined;
  const amount = formatGoalChange(kind === 'workouts' ? shownChange : weeklyChange, kind, units);
  return t('goal.form.pace', { amount });
}

/** Undefined if `violation` has no nearest value or date. */
export function formatNearestValidValue(
  violation: GoalViolation,
  kind: GoalKind,
  units: Units,
): string | undefined {
  if ('nearestDate' in violation) return formatDate(violation.nearestDate, 'withYear');
  return 'nearestValue' in violation ? formatGoalValue(violation.nearestValue, kind, units) : undefined;
}

export function describeViolation(violation: GoalViolation, settings: GoalSettings, units: Units): string {
  const { kind, currentValue } = settings;
  const values = {
    current: formatGoalValue(currentValue, kind, units),
    nearest: formatNearestValidValue(violation, kind, units),
  };
  return violation.rule === 'maxPace'
    ? t(`goal.violations.maxPace.${isMeasureKind(kind) ? 'measure' : kind}`, values)
    : t(`goal.violations.${violation.rule}`, values);
}

/** Selects the variant of a text that names no pregnancy or birth. */
export function getSuspensionContext(summary: Summary): { context?: string } {
  return isOnGentlePlan(summary) ? { context: 'gentlePlan' } : {};
}
