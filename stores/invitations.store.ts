import { findById, upsertById } from '@/domain/collections';
import type { Invitation } from '@/domain/together/invitations';
import type { PresenceStatus } from '@/domain/together/presence';
import { getErrorCode } from '@/lib/errors';
import { getBackend } from '@/lib/services';

import { useAuthStore } from './auth.store';
import { createUserStore } from './createUserStore';

const MAX_STORED_PARTICIPATIONS = 20;
const MAX_STORED_MISSED_IDS = 20;

/** An invitation whose workout she has opened in the player on this device. */
interface Participation extends Invitation {
  /** The session's, and once that is saved, the id of the log that stands for it. */
  logId: string;
  /** `reported` follows `finished` once the server has answered her last presence write. */
  phase: 'started' | 'finished' | 'reported';
  /** True once both members' players have been open at the same time. */
  hasOverlapped: boolean;
}

/** Her next open invitations as last seen, so that Today has them at once and offline. */
export const cachedInvitationsStore = createUserStore<Invitation[]>('invitations', []);

export const participationsStore = createUserStore<Participation[]>('participations', []);

/** The ids of the invitations whose sender finished the workout before she answered. */
export const missedInvitationIdsStore = createUserStore<string[]>('missedInvitationIds', []);

export function recordMissedInvitation(invitationId: string): void {
  const ids = [...missedInvitationIdsStore.getValue(), invitationId];
  missedInvitationIdsStore.setValue(ids.slice(-MAX_STORED_MISSED_IDS)).catch(console.warn);
}

function saveParticipation(participation: Participation): void {
  const participations = upsertById(participationsStore.getValue(), participation);
  participationsStore.setValue(participations.slice(-MAX_STORED_PARTICIPATIONS)).catch(console.warn);
}

export function hasFinishedInvitation(participations: Participation[], invitationId: string): boolean {
  const participation = findById(participations, invitationId);
  return participation !== undefined && participation.phase !== 'started';
}

function hasRecordedOverlap(invitationId: string): boolean {
  return findById(participationsStore.getValue(), invitationId)?.hasOverlapped ?? false;
}

/** Her next presence write publishes it. */
export function recordSessionOverlap(invitationId: string): void {
  const participation = findById(participationsStore.getValue(), invitationId);
  if (participation) saveParticipation({ ...participation, hasOverlapped: true });
}

/** Also resolves if the rules deny the write, as they do once the invitation has been cancelled or deleted. */
async function writePresence(invitationId: string, status: PresenceStatus): Promise<void> {
  const userId = useAuthStore.getState().user?.id;
  if (!userId) return;
  const update = { status, hasOverlapped: hasRecordedOverlap(invitationId) };
  try {
    await (await getBackend()).together.writeWorkoutPresence(invitationId, userId, update);
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') throw error;
  }
}

/** Does nothing once she has finished, since that status is final. */
export function publishPresence(invitationId: string, status: Exclude<PresenceStatus, 'finished'>): void {
  if (hasFinishedInvitation(participationsStore.getValue(), invitationId)) return;
  writePresence(invitationId, status).catch(console.warn);
}

export function startParticipation(invitation: Invitation, logId: string): void {
  saveParticipation({
    ...invitation,
    logId,
    phase: 'started',
    hasOverlapped: hasRecordedOverlap(invitation.id),
  });
}

function reportFinish(participation: Participation): void {
  writePresence(participation.id, 'finished').then(
    () => saveParticipation({ ...participation, phase: 'reported' }),
    console.warn,
  );
}

/** Reports the end of the session `sessionLogId` to her partners, without waiting for the network. */
export function finishParticipations(sessionLogId: string, savedLogId: string): void {
  for (const started of participationsStore.getValue().filter(({ logId }) => logId === sessionLogId)) {
    const finished: Participation = { ...started, logId: savedLogId, phase: 'finished' };
    saveParticipation(finished);
    reportFinish(finished);
  }
}

/** Reports the finishes that an earlier launch could not send. */
export async function reportPendingFinishes(): Promise<void> {
  await participationsStore.waitUntilLoaded();
  participationsStore
    .getValue()
    .filter(({ phase }) => phase === 'finished')
    .forEach(reportFinish);
}
