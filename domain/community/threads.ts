import { DAY_MS } from '../dates';
import type { Person } from './publicRows';
import { SPECIALTIES, type Specialty } from '../member/account';

export const REPLY_DEADLINE_MS = DAY_MS;

const COVER_GRANT_DURATION_MS = DAY_MS;
const PREVIEW_LENGTH = 100;

/** Access to the end of a coach thread for staff who are not assigned to it. */
export interface CoverGrant {
  /** All eligible staff while the thread is flagged, and then only the one who replied. */
  staffIds: string[];
  /** The sequence of the first message that was unanswered when the thread was flagged. */
  firstSequence: number;
  /** Null while the thread is flagged. */
  expiresAt: number | null;
}

/** Stored at `threads/{id}`. */
export interface Thread {
  id: string;
  kind: 'coach' | 'peer';
  memberIds: string[];
  /** `memberIds`, or nobody while a block is in force. */
  readerIds: string[];
  people: Record<string, Person>;
  /** Set for a coach thread. */
  coaching: { memberId: string; specialty: Specialty } | null;
  messageCount: number;
  /** `senderName` is absent in format version 1. */
  lastMessage: { senderId: string; senderName?: string | null; preview: string } | null;
  lastMessageAt: number;
  /** By user id, the number of messages from others after that user's read marker. */
  unreadCounts: Record<string, number>;
  /** `unreadCounts` as booleans, since a range filter on a count would need a composite index for each user. */
  hasUnread: Record<string, boolean>;
  /** The `sentAt` of the member's oldest message that staff have not answered. */
  waitingSince: number | null;
  isFlagged: boolean;
  coverGrant: CoverGrant | null;
  /** Her former staff of either specialty. Null in a version 1 thread until they are derived from its history. */
  formerStaffIds: string[] | null;
}

/** What a member did that the server recorded in her peer thread. */
export type ThreadEvent =
  { kind: 'invited'; invitationId: string } | { kind: 'cheered' | 'accepted' | 'declined' | 'cancelled' };

/** Stored at `threads/{threadId}/messages/{id}`. */
export interface Message {
  id: string;
  threadId: string;
  /** Counts from 1 within the thread. */
  sequence: number;
  senderId: string;
  /** Set for staff, since a covering or former coach is not among the thread's people. */
  senderName: string | null;
  body: string;
  imageId: string | null;
  /** Null for a message that its sender wrote. */
  event: ThreadEvent | null;
  sentAt: number;
}

/** Stored at `readMarkers/{threadId}_{userId}`. */
export interface ReadMarker {
  threadId: string;
  userId: string;
  sequence: number;
}

export const NO_MESSAGES = {
  messageCount: 0,
  lastMessage: null,
  lastMessageAt: 0,
  unreadCounts: {},
  hasUnread: {},
  waitingSince: null,
  isFlagged: false,
  coverGrant: null,
  formerStaffIds: [],
} satisfies Partial<Thread>;

/** The update that closes a thread to its readers and to covering staff. */
export const CLOSED_THREAD_FIELDS = {
  readerIds: [],
  waitingSince: null,
  isFlagged: false,
  coverGrant: null,
} satisfies Partial<Thread>;

/** The thread stays with the member when her coach changes, so the new coach sees its history. */
export function getCoachThreadId(memberId: string, specialty: Specialty): string {
  return `${memberId}_${specialty}`;
}

export function isCoachThreadId(threadId: string): boolean {
  return SPECIALTIES.some((specialty) => threadId.endsWith(`_${specialty}`));
}

export function getUnreadCount(thread: Thread, userId: string): number {
  return thread.unreadCounts[userId] ?? 0;
}

/** Replaces `unreadCounts` and `hasUnread` with one entry for each of `memberIds`. */
export function setUnreadCounts(thread: Thread, getCount: (userId: string) => number): Thread {
  return {
    ...thread,
    unreadCounts: Object.fromEntries(thread.memberIds.map((id) => [id, getCount(id)])),
    hasUnread: Object.fromEntries(thread.memberIds.map((id) => [id, getCount(id) > 0])),
  };
}

export function setUnreadCount(thread: Thread, userId: string, count: number): Thread {
  return setUnreadCounts(thread, (id) => (id === userId ? count : getUnreadCount(thread, id)));
}

export function removeExpiredCoverGrant(thread: Thread, now: number): Thread {
  return (thread.coverGrant?.expiresAt ?? Infinity) <= now ? { ...thread, coverGrant: null } : thread;
}

/** Ends the member's wait. A covering coach who has already replied keeps her grant. */
export function clearWaitingState(thread: Thread): Thread {
  const coverGrant = thread.isFlagged ? null : thread.coverGrant;
  return { ...thread, waitingSince: null, isFlagged: false, coverGrant };
}

/** Only a reply to a waiting message renews a grant, so a covering coach cannot extend it unilaterally. */
function updateWaitingState(thread: Thread, { senderId, sentAt }: Message): Thread {
  const { coaching, coverGrant, waitingSince } = thread;
  if (senderId === coaching?.memberId) return { ...thread, waitingSince: waitingSince ?? sentAt };
  if (waitingSince === null || !coverGrant?.staffIds.includes(senderId)) return clearWaitingState(thread);
  return {
    ...clearWaitingState(thread),
    coverGrant: { ...coverGrant, staffIds: [senderId], expiresAt: sentAt + COVER_GRANT_DURATION_MS },
  };
}

export function addMessage(thread: Thread, message: Message): Thread {
  const { sequence, senderId, senderName, body, sentAt } = message;
  const updatedThread = {
    ...updateWaitingState(thread, message),
    messageCount: sequence,
    lastMessage: { senderId, senderName, preview: [...body].slice(0, PREVIEW_LENGTH).join('') },
    lastMessageAt: sentAt,
  };
  return setUnreadCounts(updatedThread, (id) => getUnreadCount(thread, id) + (id === senderId ? 0 : 1));
}
