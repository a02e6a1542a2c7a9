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

import { useAsyncTask } from '../data/useAsyncTask';
import { useLiveData } from '../data/useLiveData';
import { useMember } from '../member/useMember';
import { useSession, useUserId } from '../account/useSession';

type Row = LeaderboardRow & { id: string };

export type Contact = Person & { id: string; status: ConnectionStatus };

function useIsShown(): (row: Row) => boolean {
  const { account } = useSession();
  return (row) => !account?.hiddenUserIds.includes(row.id);
}

/** The top rows, live while the screen is in view, and her own rank wherever she stands. */
export function useLeaderboard(board: Board) {
  const { summary } = useMember();
  const userId = useUserId();
  const isShown = useIsShown();
  const key = useIsFocused() ? `${board.programId}/${board.weekStart}` : null;
  const topRows = useLiveData<Row[]>(key, ({ community }, observer) =>
    community.watchTopRows(board, observer),
  );
  const rows = topRows.data && rankRows(topRows.data, board.weekStart).filter(isShown);

  const ownRow = rows?.find((row) => row.id === userId);
  const ownPoints = board.weekStart ? getWeekPoints(summary, board.weekStart) : getAllTimePoints(summary);
  const countedRank = useLiveData<number>(
    rows && !ownRow ? `${key}/${ownPoints}` : null,
    ({ community }, observer) => {
      let isCurrent = true;
      community.fetchRank(board, ownPoints).then(
        (rank) => isCurrent && observer.next(rank),
        (error: Error) => isCurrent && observer.error(error),
      );
      return () => (isCurrent = false);
    },
  );

  return { ...topRows, data: rows, ownPoints, ownRank: ownRow?.rank ?? countedRank.data };
}

export function usePeers() {
  const { programId } = useMember().summary.enrollment;
  const userId = useUserId();
  const isShown = useIsShown();
  const peers = useLiveData<Row[]>(useIsFocused() ? programId : null, ({ community }, observer) =>
    community.watchPeers(programId, observer),
  );
  return { ...peers, data: peers.data?.filter((row) => row.id !== userId && isShown(row)) };
}

export function useContacts() {
  const userId = useUserId();
  const connections = useLiveData<Connection[]>(userId, ({ community }, observer) =>
    community.watchConnections(userId, observer),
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
