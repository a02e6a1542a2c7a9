import type { DateKey } from '../dates';
import {
  createExcusedDayPredicate,
  EMPTY_DIGEST,
  getDigest,
  getHistoryIndex,
  isActiveDay,
} from '../member/history';
import type { DayDigest, Summary } from '../member/types';

type DayPredicate = (digest: DayDigest) => boolean;

/**
 * The run of counted days that reaches `today`. Today is not a miss while it is open, and neither is a
 * later date, which she can have lived already before flying west.
 */
export function getCurrentStreak(
  summary: Summary,
  today: DateKey,
  isCounted: DayPredicate = isActiveDay,
): number {
  const isExcused = createExcusedDayPredicate(summary);
  const todayIndex = getHistoryIndex(summary, today);
  let streak = 0;
  for (let index = Math.max(todayIndex, summary.history.length - 1); index >= 0; index -= 1) {
    if (isCounted(summary.history[index] ?? EMPTY_DIGEST)) streak += 1;
    else if (index < todayIndex && !isExcused(index)) break;
  }
  return streak;
}

export function getLongestStreak(summary: Summary, isCounted: DayPredicate = isActiveDay): number {
  const isExcused = createExcusedDayPredicate(summary);
  let longest = 0;
  let current = 0;
  summary.history.forEach((digest, index) => {
    if (isCounted(digest)) current += 1;
    else if (!isExcused(index)) current = 0;
    longest = Math.max(longest, current);
  });
  return longest;
}

export function getDayStatus(summary: Summary, date: DateKey, isCounted: DayPredicate = isActiveDay) {
  if (isCounted(getDigest(summary, date))) return 'active';
  return createExcusedDayPredicate(summary)(getHistoryIndex(summary, date)) ? 'paused' : 'plain';
}
