import { useEffect, useState } from 'react';

import type { DateKey } from '@/domain/dates';
import { getMirrorStartDate } from '@/lib/sync/mirror';
import { loadDays } from '@/stores/member.store';
import { useSessionStore } from '@/stores/session.store';

import { useIsOnline } from '../device/useIsOnline';
import { useMember } from '../member/useMember';

/** Makes `member.days` hold every stored day from `from` to `to`, fetching those that are older than the mirror. */
export function useStoredDays(from: DateKey, to: DateKey) {
  const isMirrored = from >= getMirrorStartDate(useMember().summary);
  const isConnected = useSessionStore((session) => session.isConnected);
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ key: string; status: 'ready' | 'failed' }>();
  const key = `${from}/${to}/${attempt}`;
  const isReady = isMirrored || (result?.key === key && result.status === 'ready');

  useEffect(() => {
    if (isReady || !isConnected || !isOnline) return;
    loadDays(from, to).then(
      () => setResult({ key, status: 'ready' }),
      () => setResult({ key, status: 'failed' }),
    );
  }, [from, to, key, isReady, isConnected, isOnline]);

  return {
    isReady,
    hasFailed: !isReady && (!isOnline || result?.key === key),
    retry: () => setAttempt(attempt + 1),
  };
}
