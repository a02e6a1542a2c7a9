import type { DateKey } from '../dates';
import {
  createExcusedDayPredicate,
  EMPTY_DIGEST,
  getDigest,
  getHistoryIndex,
  isActiveDay,
} from '../member/history';
import type { Summary } from '../member/types';

/**
 * The run of active days that reaches `firstOpenDate`. That date and later ones add to it if they are active,
 * and are never a miss.
 */
export function getCurrentStreak(summary: Summary, firstOpenDate: DateKey): number {
  const isExcused = createExcusedDayPredicate(summary);
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  let streak = 0;
  for (let index = Math.max(firstOpenIndex, summary.history.length - 1); index >= 0; index -= 1) {
    if (isActiveDay(summary.history[index] ?? EMPTY_DIGEST)) streak += 1;
    else if (index < firstOpenIndex && !isExcused(index)) break;
  }
  return streak;
}

export function getLongestStreak(summary: Summary): number {
  const isExcused = createExcusedDayPredicate(summary);
  let longest = 0;
  let current = 0;
  summary.history.forEach((digest, index) => {
    if (isActiveDay(digest)) current += 1;
    else if (!isExcused(index)) current = 0;
    longest = Math.max(longest, current);
  });
  return longest;
}

export function getDayStatus(summary: Summary, date: DateKey) {
  if (isActiveDay(getDigest(summary, date))) return 'active';
  return createExcusedDayPredicate(summary)(getHistoryIndex(summary, date)) ? 'paused' : 'plain';
}
