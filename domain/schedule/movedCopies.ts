import { saveDay } from '../activity/saveDay';
import { findById, removeById } from '../collections';
import type { Member } from '../member/types';

/** Once workout `itemId` is done, removes it from the date that another device moved it to in the meantime. */
export function removeMovedCopies(member: Member, itemId: string): Member {
  if (!findById(member.summary.enrollment.completedWorkouts, itemId)) return member;
  return Object.values(member.days)
    .filter((day) => findById(day.items, itemId)?.done === false)
    .map((day) => ({ ...day, items: removeById(day.items, itemId) }))
    .reduce(saveDay, member);
}
