import type { DateKey } from '@/domain/dates';
import { getMirrorStartDate } from '@/lib/sync/mirror';
import { loadDays } from '@/stores/member.store';

import { useRemoteValue, type RemoteData } from './useRemoteData';
import { useMember } from '../member/useMember';

/** Makes `member.days` hold every stored day from `from` to `to`, fetching those that are older than the mirror. */
export function useStoredDays(from: DateKey, to: DateKey): RemoteData<true> {
  const isMirrored = useMember(({ summary }) => from >= getMirrorStartDate(summary));
  const remote = useRemoteValue<true>(isMirrored ? null : ['days', from, to], async () => {
    await loadDays(from, to);
    return true;
  });
  return { ...remote, data: isMirrored || remote.data };
}
