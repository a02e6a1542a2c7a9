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
 * The run of counted days that reaches `firstOpenDate`. That date and later ones add to it if they are counted,
 * and are never a miss.
 */
export function getCurrentStreak(
  summary: Summary,
  firstOpenDate: DateKey,
  isCounted: DayPredicate = isActiveDay,
): number {
  const isExcused = createExcusedDayPredicate(summary);
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  let streak = 0;
  for (let index = Math.max(firstOpenIndex, summary.history.length - 1); index >= 0; index -= 1) {
    if (isCounted(summary.history[index] ?? EMPTY_DIGEST)) streak += 1;
    else if (index < firstOpenIndex && !isExcused(index)) break;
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
