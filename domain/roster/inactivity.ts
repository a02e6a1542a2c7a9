import {
  addDays,
  countDaysBetween,
  fromEpochDay,
  getEarlierDate,
  getLaterDate,
  toEpochDay,
  type DateKey,
} from '../dates';
import { getHistoryIndex, isActiveDay } from '../member/history';
import type { Summary } from '../member/types';
import { findBirthDate, getRecoveryTimings } from '../pregnancy/stage';
import { listPausedRanges } from '../schedule/pauses';

export const MIN_INACTIVE_DAYS = 5;

export function findLastActiveDate(summary: Summary, maxDate: DateKey): DateKey | null {
  const maxIndex = getHistoryIndex(summary, maxDate);
  const lastIndex = summary.history.findLastIndex(
    (digest, index) => index <= maxIndex && isActiveDay(digest),
  );
  return lastIndex === -1 ? null : addDays(summary.joinedDate, lastIndex);
}

function findLastPausedDate(summary: Summary, maxDate: DateKey): DateKey | null {
  const maxDay = toEpochDay(maxDate);
  const range = listPausedRanges(summary).findLast(({ start }) => start <= maxDay);
  return range ? fromEpochDay(Math.min(range.end - 1, maxDay)) : null;
}

/** Early recovery is the `postnatalRest` and `postnatalEarly` stages. */
function findLastEarlyRecoveryDate(summary: Summary, maxDate: DateKey): DateKey | null {
  const birthDate = summary.profile.pregnancyStatus === 'postnatal' ? findBirthDate(summary) : null;
  if (!birthDate) return null;
  const { mobilityWeek } = getRecoveryTimings(summary.profile);
  return getEarlierDate(addDays(birthDate, mobilityWeek * 7 - 1), maxDate);
}

/** The latest date up to `maxDate` on which she was paused or in early recovery from a birth. */
export function findLastExemptDate(summary: Summary, maxDate: DateKey): DateKey | null {
  const dates = [findLastPausedDate(summary, maxDate), findLastEarlyRecoveryDate(summary, maxDate)];
  return (
    dates
      .filter((date) => date !== null)
      .sort()
      .at(-1) ?? null
  );
}

/** The latest date up to `date` on which she joined, was active or was exempt. Inactive days count from it. */
export function getInactiveSinceDate(summary: Summary, date: DateKey): DateKey {
  return [findLastActiveDate(summary, date), findLastExemptDate(summary, date)]
    .filter((candidate) => candidate !== null)
    .reduce(getLaterDate, summary.joinedDate);
}

export function isInactiveOn(summary: Summary, date: DateKey): boolean {
  return countDaysBetween(getInactiveSinceDate(summary, date), date) >= MIN_INACTIVE_DAYS;
}
