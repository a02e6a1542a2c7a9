import type { Stamp } from '../actions/stamp';
import type { WorkoutStyle } from '../catalog/vocabulary';

export interface WorkoutLog {
  id: string;
  /** Null for an activity done outside the app. */
  workoutId: string | null;
  title: string;
  style: WorkoutStyle | null;
  /** Null when only the date is known. Such a log merges only with a watch record that she confirms. */
  startedAt: number | null;
  /** True if `startedAt` is the app's estimate. Defaults to true for a tick's log, and to false otherwise. */
  isStartEstimated?: boolean;
  minutes: number;
  effort: number | null;
  source: 'app' | 'watch';
  origin: 'player' | 'tick' | 'manual' | 'import';
  mergedRecordIds: string[];
  /** The schedule item that a played log names. */
  itemId?: string | null;
  /** The workout's length in the catalogue. Absent in format version 1, whose logs complete an item at any length. */
  listedMinutes?: number;
  /** False if a played log can duplicate another. Absent in format version 1, whose played logs all count. */
  isRepeat?: boolean;
  /** Set on a master class's log. Absent in format version 1, whose master classes count as workouts. */
  isMasterClass?: true;
  /** Set on a watch log that may duplicate the app log `logId`. Until she answers, only `extraMinutes` count. */
  pendingMatch?: { logId: string; extraMinutes: number };
}

export interface MeditationLog {
  id: string;
  meditationId: string;
  completedAt: number;
  /** True for a tick's log, which a played log of the meditation replaces. Absent in format version 1. */
  isReplaceable?: boolean;
  /** True for a played log of the meditation that her device had scheduled for that day. */
  isScheduled?: boolean;
}

export interface WatchRecord {
  id: string;
  title: string;
  startedAt: number;
  endedAt: number;
  pausedSeconds?: number;
  /** True once the health store has deleted or superseded the record. A later import restores it. */
  isRetracted?: boolean;
  stamp: Stamp;
}

/** Her latest answer to whether an app log and a watch record are one workout. `id` joins their ids. */
export interface MatchAnswer {
  id: string;
  stamp: Stamp;
  isSame: boolean;
}

/** The latest tick or untick of the item with this `id`. */
export interface Tick {
  id: string;
  stamp: Stamp;
  at: number;
  done: boolean;
  /** A log that the tick made exists only while this tick is the item's latest. */
  workoutLog: WorkoutLog | null;
  meditationLog: MeditationLog | null;
  /** The watch record that stands for the workout instead of a new log. */
  watchRecordId: string | null;
  /** The workout that `watchRecordId` stands for. Absent in format version 1. */
  watchWorkoutId?: string;
  /** True if she said that none of the records imported before this tick is the workout. */
  declinesWatchRecords?: boolean;
}

/** One increment or decrement of the count of the habit item with this `id`. */
export interface CountChange {
  id: string;
  stamp: Stamp;
  at: number;
  delta: 1 | -1;
  /** The target that her device showed. */
  target: number;
}

/** The latest correction of one field of the log with this `id`. */
export interface Correction {
  id: string;
  stamp: Stamp;
  value: number;
}
