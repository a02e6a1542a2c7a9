import type { Stamp } from '../actions/stamp';
import type { SetMeasure } from '../catalog/vocabulary';
import type { DateKey } from '../dates';

/** One set that she did. Both sides of a one-sided move form one set. */
export interface LoggedSet {
  /** Whole reps or seconds, according to the `measure` of its move. */
  amount: number;
  /** Of one dumbbell, the loaded bar or the stack. Null for a move with no weight. */
  weightKg: number | null;
}

/** The sets of one move in one workout, in the order in which she did them. Never empty. */
export interface MoveSets {
  moveId: string;
  measure: SetMeasure;
  sets: LoggedSet[];
}

/** The sets of the workout log with this `id`. */
export interface SetLog {
  id: string;
  stamp: Stamp;
  date: DateKey;
  startedAt: number;
  workoutId: string;
  /** Empty once she has removed every set. The stored log then only outranks a late save. */
  moves: MoveSets[];
}

export type SetLogContent = Omit<SetLog, 'stamp'>;

export interface MoveSession extends MoveSets {
  logId: string;
  workoutId: string;
  date: DateKey;
  startedAt: number;
}
