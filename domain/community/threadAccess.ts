import type { Thread } from './threads';

export interface ThreadUser {
  id: string;
  isCoach: boolean;
}

/** Why a coach cannot read a thread. */
export type ThreadClosureReason = 'accountDeleted' | 'reassigned' | 'coverEnded' | 'unavailable';

export function canAccessThread({ readerIds, coverGrant }: Thread, user: ThreadUser): boolean {
  return readerIds.includes(user.id) || (user.isCoach && coverGrant?.staffIds.includes(user.id) === true);
}

export function isAssignedStaff({ coaching, readerIds }: Thread, userId: string): boolean {
  return coaching !== null && coaching.memberId !== userId && readerIds.includes(userId);
}

/** The lowest sequence that `userId` may read, given that she can access the thread. */
export function getFirstReadableSequence({ readerIds, coverGrant }: Thread, userId: string): number {
  return coverGrant && !readerIds.includes(userId) ? coverGrant.firstSequence : 1;
}

/** The same condition as in firestore.rules. */
export function canReadMessage(thread: Thread, user: ThreadUser, sequence: number): boolean {
  return canAccessThread(thread, user) && sequence >= getFirstReadableSequence(thread, user.id);
}

/** Those of `staffIds` who are neither a party to the thread nor the member's former staff. */
export function listEligibleStaffIds({ memberIds, formerStaffIds }: Thread, staffIds: string[]): string[] {
  if (formerStaffIds === null) return [];
  return staffIds.filter((id) => !memberIds.includes(id) && !formerStaffIds.includes(id));
}

/** Records the member's former staff, and removes whoever has become ineligible from the cover grant. */
export function setFormerStaffIds(thread: Thread, formerStaffIds: string[]): Thread {
  const updatedThread = { ...thread, formerStaffIds };
  if (!thread.coverGrant) return updatedThread;
  const staffIds = listEligibleStaffIds(updatedThread, thread.coverGrant.staffIds);
  return { ...updatedThread, coverGrant: { ...thread.coverGrant, staffIds } };
}

/** Flags the thread, and grants the eligible ones of `staffIds` its messages from `firstSequence` on. */
export function flagThread(thread: Thread, staffIds: string[], firstSequence: number): Thread {
  return {
    ...thread,
    isFlagged: true,
    coverGrant: { staffIds: listEligibleStaffIds(thread, staffIds), firstSequence, expiresAt: null },
  };
}

/** Who is notified of a message: the other readers, and a covering coach who has replied. */
export function listRecipientIds({ readerIds, coverGrant, isFlagged }: Thread, senderId: string): string[] {
  const coveringStaffIds = coverGrant && !isFlagged ? coverGrant.staffIds : [];
  return [...readerIds, ...coveringStaffIds].filter((id) => id !== senderId);
}
