import type { ActionContext } from '../actions/context';
import { listUnique } from '../collections';
import type { DateKey } from '../dates';
import { isPausedOn } from './pauses';
import type { Summary } from '../member/types';

/** The local hour from which too little of the day is left for a full workout. */
const LATE_EVENING_HOUR = 21;

export function isLateEvening({ localHour }: ActionContext): boolean {
  return localHour >= LATE_EVENING_HOUR;
}

export function isOptionalWorkoutDate({ optionalWorkoutDates }: Summary, date: DateKey | null): boolean {
  return date !== null && optionalWorkoutDates.includes(date);
}

export function addOptionalWorkoutDates(summary: Summary, dates: DateKey[]): Summary {
  return { ...summary, optionalWorkoutDates: listUnique([...summary.optionalWorkoutDates, ...dates]).sort() };
}

/** The decision of an action that can end a pause: a date that was paused until the late evening stays excused. */
export function resolvePauseEnd(summary: Summary, context: ActionContext): { excusesToday: boolean } {
  return { excusesToday: isLateEvening(context) && isPausedOn(summary, context.today) };
}

/** Keeps `date` from counting as a miss for her streak, her habits and her program. */
export function excuseDate(summary: Summary, date: DateKey): Summary {
  return addOptionalWorkoutDates({ ...summary, skippedDates: listUnique([...summary.skippedDates, date]) }, [
    date,
  ]);
}
