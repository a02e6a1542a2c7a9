import type { Person } from '../community/publicRows';
import type { DateKey } from '../dates';
import type { Specialty } from '../member/account';
import type { PregnancyPosition } from '../pregnancy/position';
import type { ProgramPosition } from '../schedule/programPosition';

export type MilestoneRule = 'programs' | 'workouts' | 'streak' | 'meals';

/** A reason for staff to write to a member. */
export type Alert =
  | { reason: 'newMember' }
  | { reason: 'inactive'; sinceDate: DateKey }
  | { reason: 'missedWorkouts'; missedCount: number; plannedCount: number }
  | { reason: 'highEffort' }
  | { reason: 'milestone'; rule: MilestoneRule; count: number };

/** The fields of a roster entry that can change with time alone. */
export interface RosterStatus {
  streak: number;
  adherencePercent: number | null;
  programPosition: ProgramPosition;
  pregnancyPosition: PregnancyPosition;
  /** In the order of `ALERT_REASONS`. */
  alerts: Record<Specialty, Alert[]>;
  /** The sort key of `alerts`, lowest first. Null if there are none. */
  alertPriorities: Record<Specialty, number | null>;
}

/** Stored at `roster/{memberId}`: her row in the lists of her coach and nutritionist. */
export interface RosterEntry extends Person, RosterStatus {
  coachId: string | null;
  nutritionistId: string | null;
  sortName: string;
  namePrefixes: string[];
  /** Her latest date with a tick or a log. */
  lastActiveDate: DateKey | null;
  utcOffsetMinutes: number;
  /** The instant from which the `RosterStatus` fields must be recomputed. */
  refreshAt: number;
}

export type RosterRow = RosterEntry & { id: string };
