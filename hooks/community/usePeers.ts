import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { listPeers, type Peer } from '@/domain/community/peerList';
import { hasTrainedToday, RECOUNT_INTERVAL_MS, type PeerRow } from '@/domain/community/publicRows';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { useContacts, useHiddenUserIds } from './useCommunity';
import { useRemoteSubscription, useRemoteValue, type RemoteData } from '../data/useRemoteData';

const FIRST_PAGE_SIZE = 30;

interface PeerList {
  peers: Peer[];
  /** The counts cover the whole program, not only `peers`. */
  peerCount: number;
  trainedCount: number;
}

/** The first rows, live. A longer query reads them all again, so each page doubles it to keep the total linear. */
function usePageRows(programId: string, excludedIds: string[]) {
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const rowCount = shownCount + excludedIds.length;
  const rows = useRemoteSubscription<(PeerRow & { id: string })[]>(
    useIsFocused() ? ['peers', programId] : null,
    ({ community }, observer) => community.watchPeers(programId, rowCount, observer),
    { reloadKey: [rowCount] },
  );
  const data = rows.data?.filter(({ id }) => !excludedIds.includes(id)).slice(0, shownCount);

  function loadMore(): void {
    if (data?.length === shownCount) setShownCount(2 * shownCount);
  }

  return { ...rows, data, loadMore };
}

export function usePeers(programId: string): RemoteData<PeerList> & { loadMore(): void } {
  const now = useDeviceStore((device) => device.at);
  const excludedIds = [useAuthStore(selectUserId), ...useHiddenUserIds()];
  const contacts = useContacts();
  const connectedIds = (contacts.data ?? [])
    .filter(({ status }) => status === 'connected')
    .map(({ id }) => id);
  const page = usePageRows(programId, excludedIds);

  const pageState = page.data?.map((row) => [row.id, hasTrainedToday(row, now)]);
  const overview = useRemoteValue(
    page.data ? ['peerOverview', programId] : null,
    async ({ community }) => {
      const [counts, connectedRows] = await Promise.all([
        community.fetchPeerCounts(programId, excludedIds, Date.now()),
        community.fetchPeers(programId, connectedIds),
      ]);
      return { counts, connectedRows };
    },
    { reloadKey: [excludedIds, connectedIds, pageState], refetchIntervalMs: RECOUNT_INTERVAL_MS },
  );

  const connectedRows = (overview.data?.connectedRows ?? []).filter(({ id }) => connectedIds.includes(id));
  const { error, retry } = page.error ? page : overview;
  return {
    data: page.data &&
      overview.data && { ...overview.data.counts, peers: listPeers(connectedRows, page.data, now) },
    error,
    retry,
    loadMore: page.loadMore,
  };
}
