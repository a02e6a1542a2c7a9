import type { Stamp } from '../actions/stamp';
import type {
  Correction,
  CountChange,
  MatchAnswer,
  MeditationLog,
  Tick,
  WatchRecord,
  WorkoutLog,
} from '../activity/types';
import type { WorkoutStyle } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { Profile } from './profile';
import type { ToggleEvent } from './toggles';
import type { GoalSuspension, LongTermGoal } from '../goal/types';
import type { MemberHabit } from '../habits/types';
import type { EmptyMealSlot, MealChoice, MealSkip, StoredMenu } from '../meals/types';
import type { PeriodEvent } from '../periods/types';
import type { ProgressYear } from '../progress/types';
import type { StrengthDigest } from '../progression/types';
import type { Enrollment, OrdinaryEnrollment, PlanEvent, ScheduleItem } from '../schedule/types';
import type { ShoppingTick } from '../shopping/ticks';
import type { StaffEdit } from '../staff/types';

/** What she did on a date. The same actions give the same facts in any order. */
export interface DayFacts {
  ticks: Tick[];
  /** Sorted by stamp. */
  countChanges: CountChange[];
  workoutLogs: WorkoutLog[];
  watchRecords: WatchRecord[];
  matchAnswers: MatchAnswer[];
  meditationLogs: MeditationLog[];
  minuteCorrections: Correction[];
  effortRatings: Correction[];
  removedLogIds: string[];
  mealChoices: MealChoice[];
  mealSkips: MealSkip[];
}

/** Stored at `members/{userId}/days/{date}`. */
export interface Day {
  date: DateKey;
  items: ScheduleItem[];
  /** The planned meals that have no item. */
  emptyMealSlots: EmptyMealSlot[];
  facts: DayFacts;
  /** Missed workouts that she moved to, or did in, a later week. They still count as planned in this date's week. */
  pickedUpIds: string[];
  /** Further such workouts, which format version 1 counted without their ids. */
  pickedUpCount?: number;
  /** Set on a format version 1 day until `addMissingPortions` has run. */
  needsPortions?: true;
  // Recomputed from `facts`.
  workoutLogs: WorkoutLog[];
  meditationLogs: MeditationLog[];
  points: number;
}

/** The figures of one day that totals, streaks, habits and badges are recomputed from. */
export interface DayDigest {
  workoutCount: number;
  workoutMinutes: number;
  meditationCount: number;
  mealCount: number;
  plannedWorkoutCount: number;
  plannedWorkoutDoneCount: number;
  styles: WorkoutStyle[];
  habitIds: string[];
  /** The ratings of her rated workouts. Empty for a day that format version 1 last saved. */
  efforts: number[];
}

export interface EarnedBadge {
  id: string;
  earnedAt: number;
  isAnnounced: boolean;
}

/** Stored at `members/{userId}`, with `history` encoded. */
export interface Summary {
  joinedDate: DateKey;
  /** The highest logical time among her actions. The next action's is higher. */
  logicalTime: number;
  profile: Profile;
  profileStamps: Partial<Record<keyof Profile, Stamp>>;
  /** Sorted by stamp. `compactPlanHistory` bounds these and `otherEnrollments`. */
  planEvents: PlanEvent[];
  enrollment: Enrollment;
  /** Recently replaced enrollments, which a late action can still change or make current. Sorted by stamp. */
  otherEnrollments: Enrollment[];
  /** Decides her public peer list. Null until `addMissingOrdinaryEnrollment` has run. */
  ordinaryEnrollment: OrdinaryEnrollment | null;
  /** True once she has been on the gentle plan. It never reverts. */
  hasLeftPerinatalPlan: boolean;
  /** The stamp of her staff's latest change other than to a meal. */
  latestCoachStamp: Stamp | null;
  /** At most one for each field. */
  staffEdits: StaffEdit[];
  /** She has seen the `staffEdits` up to this stamp. */
  seenStaffEditStamp: Stamp | null;
  /** The recent dates on which each workout item was ticked or played, so that the server can load those days. */
  attemptDates: { id: string; date: DateKey }[];
  /** The finished programs of dropped enrollments. `listFinishedProgramIds` adds those of `otherEnrollments`. */
  finishedProgramIds: string[];
  /** On during a pause made by `setPaused`. An event that is off also ends a running pause of `periodEvents`. */
  pauseEvents: ToggleEvent[];
  /** Her dates away, of low energy and paused. Sorted by stamp. */
  periodEvents: PeriodEvent[];
  /** Dates that she lost by crossing the date line westwards, or that were paused until the late evening. */
  skippedDates: DateKey[];
  /** Dates that got their workout too late for her to do it, so that it is never missed. Sorted. */
  optionalWorkoutDates: DateKey[];
  habits: MemberHabit[];
  /** Her latest ordering of `habits`. */
  habitOrder: { stamp: Stamp; habitIds: string[] } | null;
  declinedHabitIds: string[];
  /** The latest weeks whose review she opened, and whose suggestion she accepted. */
  reviewedWeeks: { seen: DateKey | null; accepted: DateKey | null };
  goal: LongTermGoal | null;
  /** The stamp of the latest action that saved or ended `goal`. */
  goalStamp: Stamp | null;
  /** The latest few, sorted by stamp. */
  goalSuspensions: GoalSuspension[];
  badges: EarnedBadge[];
  favourites: { id: string; stamp: Stamp; isOn: boolean }[];
  watchedMasterClassIds: string[];
  /** Written by `storeMenus`. */
  menus: StoredMenu[];
  shoppingTicks: ShoppingTick[];
  /** By year. Recomputed from that year's set logs. */
  strengthDigests: Record<string, StrengthDigest>;
  /** Her latest choice for the move with this `id` in all GIF workouts. Null if she restored the move. */
  moveReplacements: { id: string; stamp: Stamp; replacementId: string | null }[];
  /** When she last answered an offer of an easier or harder week. */
  effortAnsweredAt: number;
  scheduledThrough: DateKey;
  /** The highest UTC offset among the actions of her latest opened date. */
  openedUtcOffsetMinutes: number;
  /** The catalogue version that the upcoming days were planned from. */
  catalogVersion: string;
  /** One digest per date, starting at `joinedDate`. */
  history: DayDigest[];
}

/** A member's summary and the part of her days and progress years that is loaded. */
export interface Member {
  summary: Summary;
  days: Record<DateKey, Day>;
  progress: Record<string, ProgressYear>;
}
