import { toEpochDay, type DateKey } from '../dates';
import { isInRanges, listOnRanges, type DayRange } from '../member/toggles';
import type { Summary } from '../member/types';

/** The ranges are disjoint and in ascending order. */
export function listPausedRanges(summary: Summary): readonly DayRange[] {
  return listOnRanges(summary.pauseEvents);
}

export function isPausedOn(summary: Summary, date: DateKey): boolean {
  return isInRanges(listPausedRanges(summary), toEpochDay(date));
}
