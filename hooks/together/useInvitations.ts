import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findById } from '@/domain/collections';
import { HOUR_MS } from '@/domain/dates';
import { isInvitationOpen, type Invitation, type InvitationAnswer } from '@/domain/together/invitations';
import { getBackend } from '@/lib/services';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import {
  cachedInvitationsStore,
  hasFinishedInvitation,
  missedInvitationIdsStore,
  participationsStore,
  reportPendingFinishes,
} from '@/stores/invitations.store';
import { playerStore } from '@/stores/player.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteSubscription } from '../data/useRemoteData';

/** Bounds the reads of a launch. Later invitations are in their threads, and reach Today in turn. */
const MAX_CACHED_INVITATIONS = 4;

/** Keeps `cachedInvitationsStore` current, and reports any finish that the last launch could not. */
export function useInvitationSync(): void {
  const userId = useAuthStore(selectUserId);
  const isBackendReady = useAuthStore((auth) => auth.isBackendReady);
  // The query's time bound is fixed, so it is renewed hourly to drop the expired invitations.
  const hour = useDeviceStore(({ at }) => Math.floor(at / HOUR_MS));
  const { data: invitations } = useRemoteSubscription<Invitation[]>(
    ['openInvitations', userId, hour],
    ({ together }, observer) =>
      together.watchOpenInvitations({ userId, at: Date.now(), maxCount: MAX_CACHED_INVITATIONS }, observer),
  );

  useEffect(() => {
    if (invitations) cachedInvitationsStore.setValue(invitations).catch(console.warn);
  }, [invitations]);

  useEffect(() => {
    if (isBackendReady) void reportPendingFinishes();
  }, [isBackendReady]);
}

/** Her open invitations, soonest first, except those that she has finished on this device, or missed and not accepted. */
export function useOpenInvitations(): Invitation[] {
  const invitations = cachedInvitationsStore.useStore((state) => state.value);
  const participations = participationsStore.useStore((state) => state.value);
  const missedIds = missedInvitationIdsStore.useStore((state) => state.value);
  const unfinished = invitations
    .filter(({ id }) => !hasFinishedInvitation(participations, id))
    .filter(({ id, state }) => state === 'accepted' || !missedIds.includes(id));
  return useDeviceStore(
    useShallow(({ at }) => unfinished.filter((invitation) => isInvitationOpen(invitation, at))),
  );
}

/** Her open invitations, except those that the session in progress has joined. */
export function useUnstartedInvitations(): Invitation[] {
  const invitations = useOpenInvitations();
  const sessionLogId = playerStore.useStore(({ value }) => value?.logId ?? null);
  return participationsStore.useStore(
    useShallow(({ value }) => invitations.filter(({ id }) => findById(value, id)?.logId !== sessionLogId)),
  );
}

/** Null if it has been deleted. Until the server answers, it is this device's copy, if there is one. */
export function useInvitation(invitationId: string): Invitation | null | undefined {
  const { data } = useRemoteSubscription<Invitation | null>(
    ['invitation', invitationId],
    ({ together }, observer) => together.watchInvitation(invitationId, observer),
  );
  const cachedInvitation = cachedInvitationsStore.useStore(({ value }) => findById(value, invitationId));
  return data === undefined ? cachedInvitation : data;
}

export function useInvitationAnswer(invitationId: string) {
  return useAsyncTask(async (answer: InvitationAnswer) =>
    (await getBackend()).callables.answerInvitation({ invitationId, answer }),
  );
}
