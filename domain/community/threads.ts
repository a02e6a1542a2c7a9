import { rankByScore } from '../collections';
import { DAY_MS } from '../dates';
import type { Person } from './publicRows';
import type { Specialty } from '../member/account';

export const REPLY_DEADLINE_MS = DAY_MS;

const PREVIEW_LENGTH = 100;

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
  lastMessage: { senderId: string; preview: string } | null;
  lastMessageAt: number;
  /** When the member sent her oldest message that staff have not answered. */
  waitingSince: number | null;
  isFlagged: boolean;
}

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
  sentAt: number;
}

/** Stored at `readMarkers/{threadId}_{userId}`, and written by that user herself. */
export interface ReadMarker {
  threadId: string;
  userId: string;
  sequence: number;
}

export const NO_MESSAGES = {
  messageCount: 0,
  lastMessage: null,
  lastMessageAt: 0,
  waitingSince: null,
  isFlagged: false,
};

/** The thread stays with the member when her coach changes, so the new coach sees its history. */
export function getCoachThreadId(memberId: string, specialty: Specialty): string {
  return `${memberId}_${specialty}`;
}

export function canUseThread(thread: Thread, userId: string, isCoach: boolean): boolean {
  return thread.readerIds.includes(userId) || (isCoach && thread.isFlagged);
}

export function addMessage(thread: Thread, { sequence, senderId, body, sentAt }: Message): Thread {
  const isWaiting = thread.coaching?.memberId === senderId;
  return {
    ...thread,
    messageCount: sequence,
    lastMessage: { senderId, preview: [...body].slice(0, PREVIEW_LENGTH).join('') },
    lastMessageAt: sentAt,
    waitingSince: isWaiting ? (thread.waitingSince ?? sentAt) : null,
    isFlagged: isWaiting && thread.isFlagged,
  };
}

export function hasIncomingLastMessage(thread: Thread, userId: string): boolean {
  return thread.lastMessage !== null && thread.lastMessage.senderId !== userId;
}

export function countUnread(thread: Thread, userId: string, ownMarkers: ReadMarker[]): number {
  const readSequence = ownMarkers.find((marker) => marker.threadId === thread.id)?.sequence ?? 0;
  return hasIncomingLastMessage(thread, userId) ? Math.max(0, thread.messageCount - readSequence) : 0;
}

/** The longest wait first, then answered threads from the latest. */
export function sortInbox<Item extends Thread>(threads: Item[]): Item[] {
  return rankByScore(threads, ({ waitingSince, lastMessageAt }) =>
    waitingSince === null ? lastMessageAt : Number.MAX_SAFE_INTEGER - waitingSince,
  );
}
