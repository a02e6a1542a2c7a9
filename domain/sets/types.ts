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

/** The stored sets of one player session or one edit. A workout that she splits over several sessions has several. */
export interface SetLogPart {
  id: string;
  /** The workout log that it belongs to. */
  logId: string;
  stamp: Stamp;
  date: DateKey;
  startedAt: number;
  workoutId: string;
  /** Empty in a tombstone, which only outranks a late save of the part. */
  moves: MoveSets[];
}

/** The sets of the workout log with this `id`, merged from the parts with `partIds`. */
export interface SetLog extends Omit<SetLogPart, 'logId' | 'stamp'> {
  partIds: string[];
}

export interface MoveSession extends MoveSets {
  logId: string;
  workoutId: string;
  date: DateKey;
  startedAt: number;
}
