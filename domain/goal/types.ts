import type { Stamp } from '../actions/stamp';
import type { DateKey } from '../dates';
import type { GoalSettings, GoalStart } from './schema';

export type LongTermGoal = GoalSettings & {
  /** The date on which she set or last changed the goal. */
  savedDate: DateKey;
  /** The point from which her progress is measured. Changing the target or its date keeps it. */
  start: GoalStart;
};

/** A change of her pregnancy status, which suspends a goal with an earlier stamp. */
export interface GoalSuspension {
  stamp: Stamp;
  date: DateKey;
}

export type GoalStatus =
  | 'active'
  | 'reached'
  /** Its date has passed. She can still reach it. */
  | 'overdue'
  | 'suspended'
  /** Its suspension has ended, and it is inactive until she saves it again. */
  | 'resumable';
