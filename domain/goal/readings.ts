import { addDays, toEpochDay, type DateKey } from '../dates';
import { isMeasureKind, type GoalSubject } from './schema';
import type { LongTermGoal } from './types';
import { getHistoryIndex } from '../member/history';
import type { Member, Summary } from '../member/types';
import type { Measure } from '../progress/measures';
import { listReadings } from '../progress/readings';
import { listMoveSessions } from '../sets/history';
import { getSmoothedValue, type TrendPoint } from '../trend';

/** A weight or measurement counts as her current one for this many days. */
const MAX_READING_AGE_DAYS = 7;

/** Under half of the finest displayed step, so that a value which is displayed as the target meets it. */
const TARGET_TOLERANCE = 0.002;

/** The running total from `fromDate`, at each date that has a workout. */
function listWorkoutTotals(summary: Summary, fromDate: DateKey): TrendPoint[] {
  const firstIndex = Math.max(0, getHistoryIndex(summary, fromDate));
  const firstEpochDay = toEpochDay(summary.joinedDate) + firstIndex;
  const totals: TrendPoint[] = [];
  for (const [offset, { workoutCount }] of summary.history.slice(firstIndex).entries()) {
    const value = (totals.at(-1)?.value ?? 0) + workoutCount;
    if (workoutCount > 0) totals.push({ epochDay: firstEpochDay + offset, value });
  }
  return totals;
}

/** The heaviest weight of each session of the move. */
function listLiftedWeights({ progress }: Member, moveId: string, fromDate: DateKey): TrendPoint[] {
  return listMoveSessions(progress, moveId, fromDate).map(({ date, sets }) => ({
    epochDay: toEpochDay(date),
    value: Math.max(...sets.map(({ weightKg }) => weightKg ?? 0)),
  }));
}

function listReadingsFrom(member: Member, subject: GoalSubject, fromDate: DateKey): TrendPoint[] {
  if (subject.kind === 'workouts') return listWorkoutTotals(member.summary, fromDate);
  if (subject.kind === 'lift') return listLiftedWeights(member, subject.moveId, fromDate);
  return listReadings(member.progress, subject.kind, fromDate);
}

/** Her logged values of `subject` in its stored unit, oldest first. Both dates are inclusive. */
export function listSubjectReadings(
  member: Member,
  subject: GoalSubject,
  fromDate: DateKey,
  toDate: DateKey,
): TrendPoint[] {
  const lastEpochDay = toEpochDay(toDate);
  return listReadingsFrom(member, subject, fromDate).filter(({ epochDay }) => epochDay <= lastEpochDay);
}

/** Her latest value of `measure`, unless it is older than `MAX_READING_AGE_DAYS`. */
export function findCurrentReading(member: Member, measure: Measure, today: DateKey): number | undefined {
  const fromDate = addDays(today, -MAX_READING_AGE_DAYS);
  return listSubjectReadings(member, { kind: measure }, fromDate, today).at(-1)?.value;
}

/** 1 if `goal` is an increase, and -1 if it is a decrease. */
export function getGoalDirection({ currentValue, targetValue }: LongTermGoal): number {
  return Math.sign(targetValue - currentValue);
}

/** True if `value` is at or beyond `targetValue` in the direction of `goal`. */
export function isTargetMet(goal: LongTermGoal, value: number, targetValue = goal.targetValue): boolean {
  return (value - targetValue) * getGoalDirection(goal) >= -TARGET_TOLERANCE;
}

function getStartPoint({ start }: LongTermGoal): TrendPoint {
  return { epochDay: toEpochDay(start.date), value: start.value };
}

/** A reading of the start date takes the place of the start value. */
export function prependStartPoint(goal: LongTermGoal, readings: TrendPoint[]): TrendPoint[] {
  const startPoint = getStartPoint(goal);
  return readings[0]?.epochDay === startPoint.epochDay ? readings : [startPoint, ...readings];
}

/** Her value after `readings`: the smoothed trend of a weight or measurement, and otherwise the last reading. */
export function getValueAfterReadings(goal: LongTermGoal, readings: TrendPoint[]): number {
  const lastPoint = readings.at(-1) ?? getStartPoint(goal);
  if (!isMeasureKind(goal.kind)) return lastPoint.value;

  const trendValue = getSmoothedValue(prependStartPoint(goal, readings), lastPoint.epochDay);
  // Only a reading reaches the target, so the trend must not pass it first.
  return isTargetMet(goal, trendValue) ? lastPoint.value : trendValue;
}
