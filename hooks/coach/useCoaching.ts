import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import type { ActionPayload } from '@/domain/actions/schema';
import { MINUTE_MS, type DateKey } from '@/domain/dates';
import { decodeMember, decodeSummary } from '@/domain/member/storedFormat';
import { getToday } from '@/domain/member/today';
import type { Member, Summary } from '@/domain/member/types';
import { getErrorMessage } from '@/lib/errors';
import { getBackend } from '@/lib/services';
import { fetchMirror } from '@/lib/sync/fetchMirror';
import type { Mirror } from '@/lib/sync/mirror';
import { t } from '@/locales';
import { useCatalogStore } from '@/stores/catalog.store';
import { useDeviceStore } from '@/stores/device.store';
import { useSessionStore } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';

import { useLiveData, type LiveData } from '../data/useLiveData';
import type { MemberContextValue } from '../member/useMember';

const PRESENCE_INTERVAL_MS = 5 * MINUTE_MS;

/** Records the time while a coach has the app open, for her members to see. */
export function usePresence(): void {
  const { user, isConnected } = useSessionStore();
  const isForeground = useDeviceStore((device) => device.isForeground);

  useEffect(() => {
    if (!user || !isConnected || !isForeground) return;
    const writePresence = () =>
      getBackend()
        .then(({ messages }) => messages.writePresence(user.id))
        .catch(console.warn);
    void writePresence();
    const timer = setInterval(writePresence, PRESENCE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [user, isConnected, isForeground]);
}

function getMemberToday(summary: Summary): DateKey {
  return getToday(summary, { at: Date.now(), utcOffsetMinutes: summary.profile.utcOffsetMinutes });
}

export function useCoachedSummary(memberId: string) {
  const catalog = useCatalogStore((state) => state.catalog);
  const { data: summary } = useLiveData<Summary | null>(memberId, ({ members }, observer) =>
    members.watchSummary(memberId, {
      ...observer,
      next: (stored) => observer.next(stored && decodeSummary(stored)),
    }),
  );
  return summary && catalog ? { summary, catalog, today: getMemberToday(summary) } : undefined;
}

async function adjustPlan(memberId: string, payload: ActionPayload): Promise<boolean> {
  const problem = await getBackend()
    .then(({ callables }) => callables.adjustPlan({ memberId, action: { ...payload, id: randomUUID() } }))
    .then(({ refusals: [refusal] }) => refusal && t(`sync.reasons.${refusal.reason}`), getErrorMessage);
  if (problem) showToast({ kind: 'error', title: t('sync.notSaved'), body: problem });
  return !problem;
}

/** A member context for one of the coach's members, so that the member's own components serve her coach too. */
export function useCoachedMember(memberId: string): LiveData<MemberContextValue> {
  const catalog = useCatalogStore((state) => state.catalog);
  const live = useLiveData<Member>(memberId, ({ members }, observer) => {
    let mirror: Mirror | null = null;
    let fetching = Promise.resolve();
    return members.watchSummary(memberId, {
      ...observer,
      next(stored) {
        fetching = fetching
          .then(async () => {
            mirror = await fetchMirror(members, memberId, stored, () => mirror);
            if (stored) observer.next(decodeMember(decodeSummary(stored), mirror.days, mirror.progress));
          })
          .catch(observer.error);
      },
    });
  });

  const member = live.data;
  const dispatch = (payload: ActionPayload) => adjustPlan(memberId, payload);
  return {
    ...live,
    data:
      member && catalog ? { member, catalog, today: getMemberToday(member.summary), dispatch } : undefined,
  };
}
