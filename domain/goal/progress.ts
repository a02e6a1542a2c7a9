import { addDays, fromEpochDay, getEarlierDate, getWeekEnd, toEpochDay, type DateKey } from '../dates';
import { getEarliestTargetDate } from './bounds';
import { getValueAfterReadings, isTargetMet, listSubjectReadings } from './readings';
import { findSuspensionDate, isGoalKindSuspended } from './suspension';
import type { GoalStatus, LongTermGoal } from './types';
import type { Member } from '../member/types';

/** The delay that is within the noise of her readings, and so is not reported. */
const MAX_UNREPORTED_DELAY_DAYS = 7;

export interface GoalProgress {
  goal: LongTermGoal;
  status: GoalStatus;
  /** In the goal's stored unit. */
  value: number;
  /** 0 at the start and 1 at the target. It can lie outside that range. */
  ratio: number;
  /** The date of the first reading that met the target. */
  reachedDate: DateKey | null;
}

/** Her goal as of the end of `date`. Null if she has none. */
export function getGoalProgress(member: Member, date: DateKey): GoalProgress | null {
  const { summary } = member;
  const { goal } = summary;
  if (!goal) return null;

  const suspensionDate = findSuspensionDate(summary, goal, date);
  const lastCountedDate = suspensionDate ? getEarlierDate(date, addDays(suspensionDate, -1)) : date;
  const readings = listSubjectReadings(member, goal, goal.start.date, lastCountedDate);
  const savedEpochDay = toEpochDay(goal.savedDate);
  const firstMet = readings.find(
    ({ epochDay, value }) => epochDay >= savedEpochDay && isTargetMet(goal, value),
  );

  function getStatus({ kind, targetDate }: LongTermGoal): GoalStatus {
    if (firstMet) return 'reached';
    if (isGoalKindSuspended(kind, summary, date)) return 'suspended';
    if (suspensionDate) return 'resumable';
    return date > targetDate ? 'overdue' : 'active';
  }

  const value = firstMet?.value ?? getValueAfterReadings(goal, readings);
  return {
    goal,
    status: getStatus(goal),
    value,
    ratio: (value - goal.start.value) / (goal.targetValue - goal.start.value),
    reachedDate: firstMet ? fromEpochDay(firstMet.epochDay) : null,
  };
}

/** The date on which the maximum pace reaches the target, if that is well after the goal's own date. */
export function findDelayedDate({ goal, value }: GoalProgress, today: DateKey): DateKey | undefined {
  const earliestDate = getEarliestTargetDate({ ...goal, currentValue: value }, today);
  return earliestDate > addDays(goal.targetDate, MAX_UNREPORTED_DELAY_DAYS) ? earliestDate : undefined;
}

/** Her goal at the end of the week from `weekStart`. Null unless it was active on a date of that week. */
export function getWeekGoalProgress(member: Member, weekStart: DateKey): GoalProgress | null {
  const weekEnd = getWeekEnd(weekStart);
  const progress = getGoalProgress(member, weekEnd);
  if (!progress || progress.status === 'suspended' || progress.status === 'resumable') return null;
  const { goal, reachedDate } = progress;
  return goal.start.date <= weekEnd && (reachedDate ?? goal.targetDate) >= weekStart ? progress : null;
}
