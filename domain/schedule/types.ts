import type { BodyArea, BodyRegion, WorkoutPurpose, WorkoutStyle } from '../catalog/vocabulary';
import type { DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import type { LifeStage } from '../pregnancy/types';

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
