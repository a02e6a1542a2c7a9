import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekEnd,
  getWeekStart,
  listDates,
  toEpochDay,
  type DateKey,
} from '../dates';
import { getMaxDailyChange, roundToDisplayTenth } from './bounds';
import { getGoalDirection, getValueAfterReadings, isTargetMet, listSubjectReadings } from './readings';
import { isMeasureKind } from './schema';
import { isLiftDisallowed } from './suspension';
import type { LongTermGoal } from './types';
import type { Profile } from '../member/profile';
import type { Member } from '../member/types';
import { findPeriodOn } from '../periods/periods';
import { isProgressiveMove } from '../progression/load';
import { listOwnedWeightsKg } from '../progression/ownedWeights';
import { prescribeSet } from '../progression/prescribeSet';
import { stepWeight } from '../progression/weightSteps';
import { isPausedOn } from '../schedule/pauses';
import { listMoveSessions } from '../sets/history';
import type { TrendPoint } from '../trend';

/** One week's share of what remains of a goal. Values are in the goal's stored unit. */
export interface WeeklyStep {
  /** Her value when the step began. */
  fromValue: number;
  targetValue: number;
  /** Sunday, or the goal's date if that is earlier. */
  endDate: DateKey;
  isMet: boolean;
}

/** Whichever of her trend and her last reading is farther from the target, so that the pace holds for both. */
function getFromValue(goal: LongTermGoal, earlierReadings: TrendPoint[]): number {
  const value = getValueAfterReadings(goal, earlierReadings);
  const lastValue = earlierReadings.at(-1)?.value ?? value;
  return getGoalDirection(goal) > 0 ? Math.min(value, lastValue) : Math.max(value, lastValue);
}

/** The next weight that she owns, unless she has a gym or no heavier one. Otherwise it is the next standard weight. */
function getNextLiftWeight(weightKg: number, move: Move, profile: Profile): number {
  const loadKind = move.progression?.loadKind;
  const ownedWeightsKg =
    loadKind && !profile.places.includes('gym') ? listOwnedWeightsKg(profile.ownedWeightsKg, loadKind) : [];
  return ownedWeightsKg.find((ownedKg) => ownedKg > weightKg) ?? stepWeight(weightKg, 1, move, profile);
}

/** Moves `fromValue` by about `change` towards the target, to a value that she can log. */
function getStepTarget(
  goal: LongTermGoal,
  { fromValue, change }: { fromValue: number; change: number },
  profile: Profile,
  catalog: Catalog,
): number {
  if (goal.kind === 'workouts') return fromValue + Math.max(1, Math.round(change));
  if (goal.kind === 'lift') {
    const move = catalog.moves.find(goal.moveId);
    const nextWeightKg = Math.min(
      goal.targetValue,
      move ? getNextLiftWeight(fromValue, move, profile) : fromValue,
    );
    return change >= (nextWeightKg - fromValue) / 2 ? nextWeightKg : fromValue;
  }
  const direction = getGoalDirection(goal);
  return roundToDisplayTenth(fromValue + direction * change, -direction, goal.kind, profile.units);
}

/** True if a break lowers the suggestion for her first session of the lift from `fromDate`, as known on `date`. */
function isLiftReducedAfterBreak(
  member: Member,
  moveId: string,
  { fromDate, date }: { fromDate: DateKey; date: DateKey },
  catalog: Catalog,
): boolean {
  const move = catalog.moves.find(moveId);
  const sessions = listMoveSessions(member.progress, moveId);
  const lastSession = sessions.findLast((session) => session.date < fromDate);
  if (!isProgressiveMove(move) || !lastSession) return false;
  const nextSession = sessions.find((session) => session.date >= fromDate && session.date <= date);
  const { reason } = prescribeSet(move, move.progression.min, {
    member,
    catalog,
    workoutId: lastSession.workoutId,
    date: nextSession ? addDays(nextSession.date, -1) : date,
  });
  return reason === 'deloadAfterBreak' || reason === 'restartAfterBreak';
}

/**
 * The step of the week of `date`. Null for a paused week, one before she saved the goal, a lift that is disallowed
 * or reduced after a break, or a change of weight or measurement that rounds to zero.
 */
export function findWeeklyStep(
  member: Member,
  goal: LongTermGoal,
  date: DateKey,
  catalog: Catalog,
): WeeklyStep | null {
  const { summary } = member;
  const weekStart = getWeekStart(date);
  const endDate = getEarlierDate(getWeekEnd(weekStart), goal.targetDate);
  // Saving restarts the step from the value that she gave. The week's workouts still count.
  const isRestarted = goal.savedDate >= weekStart && goal.kind !== 'workouts';
  const fromDate = isRestarted ? goal.savedDate : getLaterDate(weekStart, goal.start.date);
  // Away and Low energy days plan no weights.
  const isStepDate = (stepDate: DateKey) =>
    goal.kind === 'lift' ? !findPeriodOn(summary, stepDate) : !isPausedOn(summary, stepDate);
  const dayCount = listDates(fromDate, endDate).filter(isStepDate).length;
  if (goal.savedDate > endDate || dayCount === 0 || isLiftDisallowed(goal, summary, date, catalog))
    return null;

  if (goal.kind === 'lift' && isLiftReducedAfterBreak(member, goal.moveId, { fromDate, date }, catalog))
    return null;

  const fromEpochDay = toEpochDay(fromDate);
  const readings = listSubjectReadings(member, goal, goal.start.date, date);
  const earlierReadings = readings.filter(({ epochDay }) => epochDay < fromEpochDay);
  const fromValue = isRestarted ? goal.currentValue : getFromValue(goal, earlierReadings);
  const dailyChange = Math.min(
    Math.abs(goal.targetValue - fromValue) / (countDaysBetween(fromDate, goal.targetDate) + 1),
    getMaxDailyChange({ kind: goal.kind, currentValue: fromValue }),
  );

  const change = dailyChange * dayCount;
  const targetValue = getStepTarget(goal, { fromValue, change }, summary.profile, catalog);
  // Rounding can leave a slow goal's step at or behind `fromValue`, where it would be met with no change.
  if (isMeasureKind(goal.kind) && isTargetMet(goal, fromValue, targetValue)) return null;

  const isMet = readings.some(
    ({ epochDay, value }) => epochDay >= fromEpochDay && isTargetMet(goal, value, targetValue),
  );
  return { fromValue, targetValue, endDate, isMet };
}
