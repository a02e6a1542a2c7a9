import {
  collection,
  FieldPath,
  getCountFromServer,
  getFirestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { Connection } from '@/domain/community/connections';
import {
  getBoardPath,
  LEADERBOARD_SIZE,
  type Board,
  type LeaderboardRow,
} from '@/domain/community/publicRows';
import type { Observer } from '@/types/observer';

import { watchQuery } from './listeners';

type RowsObserver = Observer<(LeaderboardRow & { id: string })[]>;

function getRows(programId: string | null) {
  return collection(getFirestore(), getBoardPath(programId));
}

function getPointsField({ weekStart }: Board): FieldPath {
  return weekStart ? new FieldPath('weekPoints', weekStart) : new FieldPath('allTimePoints');
}

export function watchTopRows(board: Board, observer: RowsObserver): () => void {
  return watchQuery(
    query(getRows(board.programId), orderBy(getPointsField(board), 'desc'), limit(LEADERBOARD_SIZE)),
    observer,
  );
}

export async function fetchRank(board: Board, points: number): Promise<number> {
  const higherRows = await getCountFromServer(
    query(getRows(board.programId), where(getPointsField(board), '>', points)),
  );
  return higherRows.data().count + 1;
}

/** Those who trained most recently come first. */
export function watchPeers(programId: string, observer: RowsObserver): () => void {
  return watchQuery(
    query(getRows(programId), orderBy('lastTrainedDate', 'desc'), limit(LEADERBOARD_SIZE)),
    observer,
  );
}

export function watchConnections(userId: string, observer: Observer<Connection[]>): () => void {
  return watchQuery<Connection>(
    query(collection(getFirestore(), 'connections'), where('readerIds', 'array-contains', userId)),
    observer,
  );
}
