import type { Stamp } from '../actions/stamp';
import type { BodyArea, BodyRegion, MealSlot, WorkoutPurpose, WorkoutStyle } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { Specialty } from '../member/account';
import type { PlanProfile } from '../member/profile';
import type { LifeStage } from '../pregnancy/types';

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

/** Her profile as it applies on `date`. `minutesPerDay` is that date's. */
export interface DayProfile extends PlanProfile {
  date: DateKey;
  stage: LifeStage | null;
  periodKind: 'away' | 'lowEnergy' | null;
}

/** Describes one workout of a day, for the planner to find in the catalogue. */
export interface SessionTemplate {
  /** A hard constraint. If no suitable workout has it, the next gentler purpose applies. */
  purpose: WorkoutPurpose;
  /** In order of preference. */
  styles: WorkoutStyle[];
  bodyArea: BodyArea;
  /** The target length. */
  minutes: number;
  /** If any of these workouts is suitable, the choice is among them, within `minutes` where possible. */
  workoutIds?: string[];
  /** Restricts the choice to the workouts that train her main lifts, if any is suitable. */
  usesMainLifts?: boolean;
  /** The regions that the workout must not load. */
  restingRegions?: readonly BodyRegion[];
}

/** A day's place among her `count` training days of program week `week`. `index` counts from its first weekday. */
export interface WeekPosition {
  week: number;
  index: number;
  count: number;
  /** The sum of the minutes of those days. */
  weekMinutes: number;
}
