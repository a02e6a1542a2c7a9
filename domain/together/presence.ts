import { findById } from '../collections';
import { SECOND_MS } from '../dates';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** Allows for one lost heartbeat. */
const STALE_AFTER_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export type PresenceStatus = 'training' | 'paused' | 'left' | 'finished';
export type PartnerStatus = PresenceStatus | 'notStarted' | 'stale';

export interface PresenceUpdate {
  status: PresenceStatus;
  /** True once her phone has seen both members' players open at the same time. */
  hasOverlapped: boolean;
}

/** Stored at `invitations/{invitationId}/workoutPresence/{id}`, by the member with that `id`. */
export interface WorkoutPresence extends PresenceUpdate {
  id: string;
  /** The server's time of the write. */
  updatedAt: number;
}

/** The presence documents of one invitation, and the device's time when they arrived. */
export interface PresenceSnapshot {
  presences: WorkoutPresence[];
  receivedAt: number;
}

/**
 * Ages a heartbeat against the snapshot's latest write plus the time since it arrived, so that a wrong device clock
 * does not matter. The viewer's own heartbeats keep that write recent.
 */
export function getPartnerStatus(
  { presences, receivedAt }: PresenceSnapshot,
  partnerId: string,
  deviceNow: number,
): PartnerStatus {
  const partner = findById(presences, partnerId);
  if (!partner) return 'notStarted';
  if (partner.status === 'finished' || partner.status === 'left') return partner.status;

  const latestWriteAt = Math.max(...presences.map(({ updatedAt }) => updatedAt));
  const serverNow = latestWriteAt + Math.max(0, deviceNow - receivedAt);
  return serverNow - partner.updatedAt > STALE_AFTER_MS ? 'stale' : partner.status;
}

/** True if both members' players are open with a recent heartbeat, or if either has recorded that they were. */
export function hasSessionOverlap(presences: WorkoutPresence[]): boolean {
  if (presences.some(({ hasOverlapped }) => hasOverlapped)) return true;
  const [first, second] = presences.filter(({ status }) => status === 'training' || status === 'paused');
  if (!first || !second) return false;
  return Math.abs(first.updatedAt - second.updatedAt) <= STALE_AFTER_MS;
}

/** Offline, only a final status is still known. `lastStatus` is undefined until the server has answered. */
export function getShownStatus(lastStatus: PartnerStatus | undefined, isOnline: boolean) {
  return isOnline || lastStatus === 'finished' ? (lastStatus ?? 'connecting') : 'offline';
}
