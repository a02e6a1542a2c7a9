import { useIsFocused } from '@react-navigation/native';

import { findById } from '@/domain/collections';
import {
  LEADERBOARD_SIZE,
  rankRows,
  RECOUNT_INTERVAL_MS,
  type Board,
  type LeaderboardRow,
} from '@/domain/community/publicRows';
import { getAllTimePoints, getWeekPoints } from '@/domain/rewards/points';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { useHiddenUserIds } from './useCommunity';
import { useRemoteSubscription, useRemoteValue } from '../data/useRemoteData';
import { useMember } from '../member/useMember';

/**
 * The top rows, live while the screen is in view. Hidden rows are left out before ranking and replaced, since a gap
 * in the ranks or a short list reveals a block.
 */
export function useTopRows(board: Board) {
  const hiddenIds = useHiddenUserIds();
  const rowCount = LEADERBOARD_SIZE + hiddenIds.length;
  const rows = useRemoteSubscription<(LeaderboardRow & { id: string })[]>(
    useIsFocused() ? ['leaderboard', board] : null,
    ({ community }, observer) => community.watchTopRows(board, rowCount, observer),
    { reloadKey: [rowCount] },
  );
  const shownRows = rows.data?.filter(({ id }) => !hiddenIds.includes(id)).slice(0, LEADERBOARD_SIZE);
  return { ...rows, data: shownRows && rankRows(shownRows, board.weekStart) };
}

/** Her points and her rank on `board`. The server counts the rank if she is not in `topRows`. */
export function useOwnStanding(board: Board, topRows: { id: string; rank: number }[] | undefined) {
  const userId = useAuthStore(selectUserId);
  const ownRow = findById(topRows ?? [], userId);
  const ownPoints = useMember(({ summary }) =>
    board.weekStart ? getWeekPoints(summary, board.weekStart) : getAllTimePoints(summary),
  );

  // Her own row is excluded, since it has more than `ownPoints` until an untick has synced.
  const excludedIds = [userId, ...useHiddenUserIds()];
  // Whoever enters the top rows may have overtaken her.
  const topIds = topRows?.map(({ id }) => id).sort();
  const countedRank = useRemoteValue(
    topIds && !ownRow ? ['rank', board] : null,
    ({ community }) => community.fetchRank(board, ownPoints, excludedIds),
    { reloadKey: [ownPoints, excludedIds, topIds], refetchIntervalMs: RECOUNT_INTERVAL_MS },
  );

  return { ownPoints, ownRank: ownRow?.rank ?? countedRank.data };
}
