import type { Stamp } from '../actions/stamp';
import type { DateKey } from '../dates';

/** In ascending precedence. Each kind includes the restrictions of those before it. */
export const PERIOD_KINDS = ['away', 'lowEnergy', 'pause'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both dates are inclusive. */
export interface PeriodSettings {
  kind: PeriodKind;
  fromDate: DateKey;
  /** Null for a pause that lasts until she resumes. */
  toDate: DateKey | null;
}

/**
 * Creates, changes or cancels the period with this `id`. From `date` onwards it overrides that period's events with
 * earlier stamps, so no event changes a date before its own.
 */
export interface PeriodEvent {
  id: string;
  stamp: Stamp;
  /** The date on which the event was made. */
  date: DateKey;
  /** Null cancels the period. */
  settings: PeriodSettings | null;
  isByCoach: boolean;
}

/** The dates on which one `PeriodEvent` is in effect, after later events and resumptions. */
export type Period = PeriodSettings & Pick<PeriodEvent, 'id' | 'stamp' | 'isByCoach'>;
