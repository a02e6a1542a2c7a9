import type { DateKey, Moment } from '../dates';
import { getFirstOpenDate, getToday } from '../member/today';
import type { Member } from '../member/types';
import { isPausedOn } from '../schedule/pauses';
import { getDayProgress } from '../today/dayProgress';

function hasOpenItem({ days }: Member, date: DateKey, contentId: string): boolean {
  return days[date]?.items.some(({ refId, done }) => refId === contentId && !done) ?? false;
}

/** A paused date has nothing to finish. */
export function hasUnfinishedItems({ summary, days }: Member, date: DateKey): boolean {
  const day = days[date];
  if (!day || isPausedOn(summary, date)) return false;
  const { doneCount, totalCount } = getDayProgress(summary, day);
  return doneCount < totalCount;
}

/**
 * The start of a player session of `contentId` that begins at `now`. During the grace period it is dated yesterday
 * if she chose to finish yesterday, or if only yesterday has an open item of that content.
 */
export function getSessionStart(
  member: Member,
  { contentId, isFinishingYesterday }: { contentId: string; isFinishingYesterday: boolean },
  now: Moment,
): Moment {
  const today = getToday(member.summary, now);
  const firstOpenDate = getFirstOpenDate(member.summary, now);
  if (firstOpenDate === today) return now;
  const isYesterdaysItem =
    hasOpenItem(member, firstOpenDate, contentId) && !hasOpenItem(member, today, contentId);
  return isFinishingYesterday || isYesterdaysItem ? { ...now, heldDate: firstOpenDate } : now;
}
