import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import type { ActionPayload } from '@/domain/actions/schema';
import { MINUTE_MS } from '@/domain/dates';
import { addMissingPortions } from '@/domain/format/version2Portions';
import { decodeMember, decodeSummary } from '@/domain/member/storedFormat';
import type { Member } from '@/domain/member/types';
import { getErrorMessage } from '@/lib/errors';
import { getBackend } from '@/lib/services';
import { fetchMirror } from '@/lib/sync/fetchMirror';
import type { Mirror } from '@/lib/sync/mirror';
import { t } from '@/locales';
import { useAuthStore } from '@/stores/auth.store';
import { useCatalogStore } from '@/stores/catalog.store';
import { useDeviceStore } from '@/stores/device.store';
import { createMemberState, type MemberState } from '@/stores/memberState.store';
import { showToast } from '@/stores/toast.store';

import { useRemoteSubscription, type RemoteData } from '../data/useRemoteData';

const PRESENCE_INTERVAL_MS = 5 * MINUTE_MS;

/** Records the time while a coach has the app open, for her members to see. */
export function usePresence(): void {
  const { user, isBackendReady } = useAuthStore();
  const isForeground = useDeviceStore((device) => device.isForeground);

  useEffect(() => {
    if (!user || !isBackendReady || !isForeground) return;
    const writePresence = () =>
      getBackend()
        .then(({ messages }) => messages.writePresence(user.id))
        .catch(console.warn);
    void writePresence();
    const timer = setInterval(writePresence, PRESENCE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [user, isBackendReady, isForeground]);
}

async function adjustPlan(memberId: string, payload: ActionPayload): Promise<boolean> {
  const problem = await getBackend()
    .then(({ callables }) => callables.adjustPlan({ memberId, action: { ...payload, id: randomUUID() } }))
    .then(({ refusals: [refusal] }) => refusal && t(`sync.reasons.${refusal.reason}`), getErrorMessage);
  if (problem) showToast({ kind: 'error', title: t('sync.notSaved'), body: problem });
  return !problem;
}

/** The `MemberState` of one of the coach's members, so that the member's own components serve her coach too. */
export function useCoachedMember(memberId: string): RemoteData<MemberState> {
  const at = useDeviceStore((device) => device.at);
  const catalog = useCatalogStore((state) => state.catalog);
  const remote = useRemoteSubscription<Member>(['coachedMember', memberId], ({ members }, observer) => {
    let mirror: Mirror | null = null;
    let fetching = Promise.resolve();
    const unsubscribe = members.watchSummary(memberId, {
      ...observer,
      next(stored) {
        fetching = fetching
          .then(async () => {
            mirror = await fetchMirror(members, memberId, stored, () => mirror);
            if (stored) observer.next(decodeMember(decodeSummary(stored), mirror.days, mirror.progress));
          })
          .catch((error: Error) => {
            unsubscribe();
            observer.error(error);
          });
      },
    });
    return unsubscribe;
  });

  const member = remote.data;
  const state = useMemo(() => {
    if (!member || !catalog) return undefined;
    return createMemberState(
      {
        member: addMissingPortions(member, catalog),
        catalog,
        actor: 'coach',
        dispatch: (payload) => adjustPlan(memberId, payload),
      },
      { at, utcOffsetMinutes: member.summary.profile.utcOffsetMinutes },
    );
  }, [memberId, member, catalog, at]);
  return { ...remote, data: state };
}
