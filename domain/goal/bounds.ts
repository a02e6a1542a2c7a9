import { addDays, type DateKey } from '../dates';
import { MAX_GOAL_DAYS } from '../limits';
import { isMeasureKind, type GoalSettings } from './schema';
import { DIMENSIONS, toStoredValue, type Measure, type Units } from '../progress/measures';

/** Of her current weight or measurement, in either direction. */
const MAX_WEEKLY_CHANGE_RATIO = 0.01;
const MAX_REDUCTION_RATIO = 0.1;
const MIN_BMI = 18.5;
const MAX_DAILY_WORKOUT_PACE = 1;

/** Absorbs the rounding of a value that was typed in lb or in. In kg or cm. */
const VALUE_TOLERANCE = 0.001;

export type GoalViolation =
  | { field: 'targetValue'; rule: 'noChange' | 'noIncrease' }
  | { field: 'targetValue'; rule: 'minBmi' | 'maxReduction' | 'maxIncrease'; nearestValue: number }
  | { field: 'targetDate'; rule: 'maxPace' | 'maxDate'; nearestDate: DateKey };

/** Rounds a stored value to a tenth of her unit: up if `direction` is positive, and otherwise down. */
export function roundToDisplayTenth(
  value: number,
  direction: number,
  measure: Measure,
  units: Units,
): number {
  const toTenths = (storedValue: number) => (storedValue / DIMENSIONS[measure][units].factor) * 10;
  const tenths =
    direction > 0
      ? Math.ceil(toTenths(value - VALUE_TOLERANCE / 2))
      : Math.floor(toTenths(value + VALUE_TOLERANCE / 2));
  return toStoredValue(tenths / 10, measure, units);
}

/** A lift has no limit here, since its progression rules pace it. */
export function getMaxDailyChange({
  kind,
  currentValue,
}: Pick<GoalSettings, 'kind' | 'currentValue'>): number {
  if (kind === 'workouts') return MAX_DAILY_WORKOUT_PACE;
  return kind === 'lift' ? Infinity : (currentValue * MAX_WEEKLY_CHANGE_RATIO) / 7;
}

/** The date on which she reaches the target at the maximum pace from `today`, and at least tomorrow. */
export function getEarliestTargetDate(settings: GoalSettings, today: DateKey): DateKey {
  const change = Math.abs(settings.targetValue - settings.currentValue) - VALUE_TOLERANCE;
  return addDays(today, Math.max(1, Math.ceil(change / getMaxDailyChange(settings))));
}

function getLowerBound(settings: GoalSettings): { rule: 'minBmi' | 'maxReduction'; minValue: number } {
  const reducedValue = settings.currentValue * (1 - MAX_REDUCTION_RATIO);
  const minBmiWeightKg = settings.kind === 'weightKg' ? MIN_BMI * (settings.heightCm / 100) ** 2 : 0;
  return minBmiWeightKg > reducedValue
    ? { rule: 'minBmi', minValue: minBmiWeightKg }
    : { rule: 'maxReduction', minValue: reducedValue };
}

function findValueViolation(settings: GoalSettings, units: Units): GoalViolation | undefined {
  const { kind, currentValue, targetValue } = settings;
  const field = 'targetValue';
  const roundValue = (value: number, direction: number) =>
    isMeasureKind(kind) ? roundToDisplayTenth(value, direction, kind, units) : value;

  if (!isMeasureKind(kind) && targetValue <= currentValue) return { field, rule: 'noIncrease' };
  if (Math.abs(targetValue - currentValue) <= VALUE_TOLERANCE) return { field, rule: 'noChange' };

  const { rule, minValue } = getLowerBound(settings);
  if (targetValue < minValue - VALUE_TOLERANCE) return { field, rule, nearestValue: roundValue(minValue, 1) };

  const maxValue = currentValue + getMaxDailyChange(settings) * MAX_GOAL_DAYS;
  if (targetValue > maxValue + VALUE_TOLERANCE)
    return { field, rule: 'maxIncrease', nearestValue: roundValue(maxValue, -1) };
  return undefined;
}

function findDateViolation(settings: GoalSettings, today: DateKey): GoalViolation | undefined {
  const { targetDate } = settings;
  const field = 'targetDate';
  const maxDate = addDays(today, MAX_GOAL_DAYS);
  const earliestDate = getEarliestTargetDate(settings, today);

  if (targetDate < earliestDate) return { field, rule: 'maxPace', nearestDate: earliestDate };
  if (targetDate > maxDate) return { field, rule: 'maxDate', nearestDate: maxDate };
  return undefined;
}

/** The first rule that `settings` breaks. `units` affects only the rounding of `nearestValue`. */
export function findGoalViolation(
  settings: GoalSettings,
  today: DateKey,
  units: Units,
): GoalViolation | undefined {
  return findValueViolation(settings, units) ?? findDateViolation(settings, today);
}
