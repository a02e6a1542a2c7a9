import { useIsFocused } from '@react-navigation/native';

import {
  findOtherPerson,
  getConnectionStatus,
  type Connection,
  type ConnectionOperation,
  type ConnectionStatus,
} from '@/domain/community/connections';
import { rankRows, type Board, type LeaderboardRow, type Person } from '@/domain/community/publicRows';
import { getAllTimePoints, getWeekPoints } from '@/domain/rewards/points';
import { getBackend } from '@/lib/services';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteSubscription, useRemoteValue } from '../data/useRemoteData';
import { useMember } from '../member/useMember';

type Row = LeaderboardRow & { id: string };

export type Contact = Person & { id: string; status: ConnectionStatus };

function useIsShown(): (row: Row) => boolean {
  const account = useMemberStore((view) => view.account);
  return (row) => !account?.hiddenUserIds.includes(row.id);
}

/** The top rows, live while the screen is in view, and her own rank wherever she stands. */
export function useLeaderboard(board: Board) {
  const userId = useAuthStore(selectUserId);
  const isShown = useIsShown();
  const key = useIsFocused() ? ['leaderboard', board] : null;
  const topRows = useRemoteSubscription<Row[]>(key, ({ community }, observer) =>
    community.watchTopRows(board, observer),
  );
  const rows = topRows.data && rankRows(topRows.data, board.weekStart).filter(isShown);

  const ownRow = rows?.find((row) => row.id === userId);
  const ownPoints = useMember(({ summary }) =>
    board.weekStart ? getWeekPoints(summary, board.weekStart) : getAllTimePoints(summary),
  );
  const countedRank = useRemoteValue(rows && !ownRow ? ['rank', board, ownPoints] : null, ({ community }) =>
    community.fetchRank(board, ownPoints),
  );

  return { ...topRows, data: rows, ownPoints, ownRank: ownRow?.rank ?? countedRank.data };
}

export function usePeers() {
  const programId = useMember(({ summary }) => summary.enrollment.programId);
  const userId = useAuthStore(selectUserId);
  const isShown = useIsShown();
  const peers = useRemoteSubscription<Row[]>(
    useIsFocused() ? ['peers', programId] : null,
    ({ community }, observer) => community.watchPeers(programId, observer),
  );
  return { ...peers, data: peers.data?.filter((row) => row.id !== userId && isShown(row)) };
}

export function useContacts() {
  const userId = useAuthStore(selectUserId);
  const connections = useRemoteSubscription<Connection[]>(
    ['connections', userId],
    ({ community }, observer) => community.watchConnections(userId, observer),
  );
  const data = connections.data?.flatMap((connection): Contact[] => {
    const person = findOtherPerson(connection, userId);
    return person ? [{ ...person, status: getConnectionStatus(connection, userId) }] : [];
  });
  return { ...connections, data };
}

export function useConnectionChange(otherId: string, onChanged?: (operation: ConnectionOperation) => void) {
  return useAsyncTask(async (operation: ConnectionOperation) => {
    await (await getBackend()).callables.changeConnection({ otherId, operation });
    onChanged?.(operation);
  });
}
