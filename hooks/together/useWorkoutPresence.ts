import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isSessionForInvitation, type Invitation } from '@/domain/together/invitations';
import {
  getPartnerStatus,
  hasSessionOverlap,
  HEARTBEAT_INTERVAL_MS,
  type PartnerStatus,
  type PresenceSnapshot,
} from '@/domain/together/presence';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import {
  cachedInvitationsStore,
  hasFinishedInvitation,
  participationsStore,
  publishPresence,
  recordSessionOverlap,
  startParticipation,
} from '@/stores/invitations.store';
import { playerStore } from '@/stores/player.store';

import { useRemoteSubscription } from '../data/useRemoteData';

const MAX_SESSION_INVITATIONS = 20;

/** The invitations that the workout in progress is for. One that expires during the workout stays among them. */
export function useSessionInvitations(): Invitation[] {
  const userId = useAuthStore(selectUserId);
  const now = useDeviceStore((device) => device.at);
  const session = playerStore.useStore(
    useShallow(({ value }) => value && { workoutId: value.workoutId, startedAt: value.start.at }),
  );
  const at = session?.startedAt ?? now;
  const cachedInvitations = cachedInvitationsStore.useStore((state) => state.value);
  const participations = participationsStore.useStore((state) => state.value);
  const { data: invitations = cachedInvitations } = useRemoteSubscription<Invitation[]>(
    session && ['sessionInvitations', userId, at],
    ({ together }, observer) =>
      together.watchOpenInvitations({ userId, at, maxCount: MAX_SESSION_INVITATIONS }, observer),
  );
  if (!session) return [];
  return invitations.filter(
    (invitation) =>
      isSessionForInvitation(session, invitation, userId, now) &&
      !hasFinishedInvitation(participations, invitation.id),
  );
}

function usePresenceSnapshot(invitationId: string): PresenceSnapshot | undefined {
  return useRemoteSubscription<PresenceSnapshot>(
    ['workoutPresence', invitationId],
    ({ together }, observer) => together.watchWorkoutPresence(invitationId, observer),
  ).data;
}

/** False until the server has answered. */
export function useHasSessionOverlap(invitationId: string): boolean {
  return hasSessionOverlap(usePresenceSnapshot(invitationId)?.presences ?? []);
}

/** Publishes `status` at once and then as a heartbeat, and `left` on unmounting. */
export function usePresenceHeartbeat(
  invitation: Invitation,
  logId: string,
  status: 'training' | 'paused',
): void {
  const { id, state } = invitation;
  const isOnline = useDeviceStore((device) => device.isOnline);

  const recordStart = useEffectEvent(() => startParticipation(invitation, logId));
  // The summary selects among the stored copies by `state`.
  useEffect(() => recordStart(), [id, state]);

  const hasOverlapped = useHasSessionOverlap(id);
  useEffect(() => {
    if (hasOverlapped) recordSessionOverlap(id);
  }, [id, hasOverlapped]);

  useEffect(() => () => publishPresence(id, 'left'), [id]);

  useEffect(() => {
    // Offline, the SDK would queue every heartbeat and send them all on reconnecting.
    if (!isOnline) return;
    publishPresence(id, status);
    const timer = setInterval(() => publishPresence(id, status), HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, status, isOnline]);
}

/** The live status of `memberId` in an invitation. Undefined until the server has answered. */
export function usePresenceStatus(invitationId: string, memberId: string): PartnerStatus | undefined {
  const snapshot = usePresenceSnapshot(invitationId);
  return useDeviceStore(({ at }) => snapshot && getPartnerStatus(snapshot, memberId, at));
}
