import type { Specialty } from './account';
import type { PlanProfile, Profile } from './profile';
import type { ToggleEvent } from './toggles';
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
import type { MealSlot, WorkoutStyle } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { GoalSuspension, LongTermGoal } from '../goal/types';
import type { MemberHabit } from '../habits/types';
import type { PeriodEvent } from '../periods/types';
import type { ProgressYear } from '../progress/types';
import type { StrengthDigest } from '../progression/types';
import type { ShoppingTick } from '../shopping/ticks';
import type { StaffEdit } from '../staff/types';

/** A meal records its chooser's specialty. `coach` is any staff, on a workout or a format version 1 meal. */
export type Planner = 'program' | 'member' | 'coach' | Specialty;

export type ItemType = 'workout' | 'meal' | 'meditation' | 'habit';

export interface ScheduleItem {
  /** Unique within its day. A workout keeps its id when it moves to another day. */
  id: string;
  type: ItemType;
  refId: string;
  title: string;
  /** Set for meals only. */
  slot: MealSlot | null;
  plannedBy: Planner;
  /** Set on a first day's workout that is never counted as missed. */
  isOptional?: true;
  done: boolean;
  doneAt: number | null;
}

/** Identifies one meal of a day. `id` is that of its item. */
export interface MealTarget {
  id: string;
  slot: MealSlot;
}

export interface MealItem extends ScheduleItem {
  slot: MealSlot;
  /** Her own portion. Fixed while the item is done. */
  servings: number;
  /** The item at which it was cooked, or null if it is freshly made. */
  leftoverOf: { date: DateKey; itemId: string } | null;
}

export interface EmptyMealSlot extends MealTarget {
  reason: 'skipped' | 'noSuitableRecipe';
}

/** The latest recipe that she or her coach chose for the meal item with this `id`. */
export interface MealChoice {
  id: string;
  stamp: Stamp;
  slot: MealSlot;
  recipeId: string;
  plannedBy: Planner;
}

/** The latest skip, or undo of a skip, of the meal item with this `id`. */
export interface MealSkip {
  id: string;
  stamp: Stamp;
  isSkipped: boolean;
}

/** One revision of a week's menu. `recipeIds` is keyed by menu entry id. */
export interface StoredMenu {
  id: string;
  recipeIds: Record<string, string>;
}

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

/** A workout that she or her coach chose for the program's item with this `id`. */
export interface WorkoutChoice {
  id: string;
  stamp: Stamp;
  /** Null leaves the choice to the planner. */
  workoutId: string | null;
  plannedBy: Planner;
}

/** A move of the item with this `id` to day `dayIndex`. `workoutId` is the workout that its author saw. */
export interface WorkoutMove extends WorkoutChoice {
  /** The date on which the move was made. */
  date: DateKey;
  dayIndex: number;
}

/** The combined result of the swaps and moves of the program's item with this `id`. */
export interface WorkoutOverride {
  id: string;
  /** Null once the planner is free to choose again. */
  workoutId: string | null;
  /** The day that it is on, as `workoutDays.ts` counts it. */
  dayIndex: number;
  plannedBy: Planner;
}

export interface IntensityChange {
  direction: 'easier' | 'harder';
  /** The workouts that she found too hard or too easy. */
  ratedWorkoutIds: string[];
  fromDate: DateKey;
  toDate: DateKey;
}

/** A change of the settings that her plan is built from, made on `date`. */
export interface PlanEvent {
  stamp: Stamp;
  date: DateKey;
  changes: Partial<PlanProfile & { intensityChange: IntensityChange }>;
}

export interface Enrollment {
  id: string;
  stamp: Stamp;
  programId: string;
  weeks: number;
  /** The day indexes that have a main workout. A format version 1 enrollment gets them at its next replan. */
  workoutDayIndexes?: number[];
  plannedWorkoutCount: number;
  createdDate: DateKey;
  /** `createdDate`, or the day after. */
  startDate: DateKey;
  /** True if it was created late in the evening of `startDate`. */
  startsLate: boolean;
  /** From this date a pause leaves her workouts on their weekdays. In format version 1 it shifted them. */
  weekdayAnchorDate: DateKey;
  /** When she last received a new catalogue. The `workoutDayIndexes` of earlier dates are final. */
  revisionDate: DateKey;
  assignedByCoach: boolean;
  /** The latest swap of each item. */
  swaps: WorkoutChoice[];
  /** Each item's latest move of each calendar week, by her and by her coach. Sorted by stamp. */
  moves: WorkoutMove[];
  /** `workoutId` is null for one completed in format version 1. */
  completedWorkouts: { id: string; date: DateKey; workoutId: string | null }[];

  // Recomputed by `deriveEnrollments`.
  /** As of the member's latest action. Use `getEnrollmentState` for any given date. */
  state: 'active' | 'paused' | 'completed';
  adjustedByCoach: boolean;
  /** The done workouts outside `workoutDayIndexes` that count: an optional one, or one on a day that she has dropped. */
  unplannedDoneIndexes: number[];
  /** Her coach's workouts from the previous enrollment. */
  carriedMoves: WorkoutMove[];
  overrides: WorkoutOverride[];
  intensityChange: IntensityChange | null;
}

/** What is kept of the enrollment that she would have with no pregnancy status. */
export type OrdinaryEnrollment = Pick<Enrollment, 'stamp' | 'programId' | 'startDate' | 'assignedByCoach'>;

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
