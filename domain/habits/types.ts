import type { Stamp } from '../actions/stamp';
import type { DateKey } from '../dates';
import type { HabitPlan } from './plan';
import type { HabitSettings } from './settings';
import type { ToggleEvent } from '../member/toggles';

/** A change of a habit's settings, in effect from `date`. */
export interface HabitEdit {
  stamp: Stamp;
  date: DateKey;
  changes: Partial<HabitSettings>;
}

export interface MemberHabit {
  id: string;
  /** Her own wording, or that of the catalogue when she adopted the habit. */
  title: string;
  plan: (HabitPlan & { stamp: Stamp }) | null;
  /** On while the habit is adopted. */
  events: ToggleEvent[];
  /** Sorted by stamp. */
  edits: HabitEdit[];
  /** The stamp of its latest deletion. A later adoption restores the habit. */
  deletionStamp: Stamp | null;
}
