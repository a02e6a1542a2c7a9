import { MINUTE_MS } from './dates';

/** Per caller. A phone sends at most one `syncActions` call a second, except while it drains a backlog. */
export const MAX_CALLS_PER_MINUTE = {
  syncActions: 300,
  changeConnection: 120,
  adjustPlan: 120,
  markThreadRead: 120,
  markNoReplyNeeded: 120,
  dismissAlerts: 120,
  getThreadClosureReason: 120,
  sendMessage: 60,
  saveStaffNote: 60,
  deleteStaffNote: 60,
  sendCheer: 60,
  answerInvitation: 60,
  sendInvitation: 10,
  backfillUnreadCounts: 10,
  submitReport: 10,
  saveStaffProfile: 10,
  deleteAccount: 10,
  exportData: 3,
};

export type CallableName = keyof typeof MAX_CALLS_PER_MINUTE;

/** A fixed window of one minute, which starts at its first call. */
export interface RateLimitWindow {
  startedAt: number;
  callCount: number;
}

/** Returns the window with a call at `now` counted, or null if that call exceeds the limit of `name`. */
export function countCall(
  name: CallableName,
  window: RateLimitWindow | undefined,
  now: number,
): RateLimitWindow | null {
  // A concurrent call can carry a `now` slightly before `startedAt`.
  if (!window || Math.abs(now - window.startedAt) >= MINUTE_MS) return { startedAt: now, callCount: 1 };
  return window.callCount < MAX_CALLS_PER_MINUTE[name]
    ? { ...window, callCount: window.callCount + 1 }
    : null;
}
