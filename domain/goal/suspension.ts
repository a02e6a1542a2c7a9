import type { ActionContext } from '../actions/context';
import { isNewerStamp, sortByStamp } from '../actions/stamp';
import { isMoveAllowed } from '../body/moveSuitability';
import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { MAX_GOAL_SUSPENSIONS } from '../limits';
import type { GoalKind, GoalSubject } from './schema';
import type { LongTermGoal } from './types';
import type { Summary } from '../member/types';
import { getLifeStage, POSTNATAL_CHECK_WEEK } from '../pregnancy/stage';
import { getDayProfile } from '../schedule/dayProfile';

/**
 * True for a weight, measurement or lift in pregnancy and until her postnatal check. The gentle plan can follow a
 * birth and records no check, so it suspends them until the check would be due.
 */
export function isGoalKindSuspended(kind: GoalKind, summary: Summary, date: DateKey): boolean {
  const stage = getLifeStage(summary, date);
  if (kind === 'workouts' || !stage) return false;
  if (stage.kind === 'gentlePlan') return stage.week < POSTNATAL_CHECK_WEEK;
  return stage.kind !== 'postnatalStrength' && stage.kind !== 'postnatalTransition';
}

/** True for a lift that her stage or her limits rule out on `date`, as a barbell lift is after her postnatal check. */
export function isLiftDisallowed(
  subject: GoalSubject,
  summary: Summary,
  date: DateKey,
  catalog: Catalog,
): boolean {
  const move = subject.kind === 'lift' ? catalog.moves.find(subject.moveId) : undefined;
  return move !== undefined && !isMoveAllowed(move, getDayProfile(summary, date));
}

export function addGoalSuspension(summary: Summary, { stamp, today }: ActionContext): Summary {
  const others = summary.goalSuspensions.filter((suspension) => suspension.stamp !== stamp);
  const goalSuspensions = sortByStamp([...others, { stamp, date: today }]).slice(-MAX_GOAL_SUSPENSIONS);
  return { ...summary, goalSuspensions };
}

/** The date of the first suspension since she saved `goal`, whether or not it has ended by `date`. */
export function findSuspensionDate(summary: Summary, goal: LongTermGoal, date: DateKey): DateKey | undefined {
  if (goal.kind === 'workouts') return undefined;
  const suspension = summary.goalSuspensions.find(({ stamp }) => isNewerStamp(stamp, summary.goalStamp));
  if (suspension) return suspension.date;
  // A device that has not received the change of status can save a goal with a later stamp.
  return isGoalKindSuspended(goal.kind, summary, date) ? goal.savedDate : undefined;
}

/** Her goal, unless it has been suspended since she saved it. */
export function findUnsuspendedGoal(summary: Summary, today: DateKey): LongTermGoal | undefined {
  const { goal } = summary;
  return goal && !findSuspensionDate(summary, goal, today) ? goal : undefined;
}
