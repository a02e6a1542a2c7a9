import {
  collection,
  documentId,
  FieldPath,
  getCountFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';

import { splitIntoChunks } from '@/domain/collections';
import type { Connection } from '@/domain/community/connections';
import {
  getBoardPath,
  getRowPoints,
  hasTrainedToday,
  type Board,
  type LeaderboardRow,
  type PeerRow,
} from '@/domain/community/publicRows';
import type { Observer } from '@/types/observer';

import { watchQuery } from './listeners';
import { decodeSnapshot } from './snapshots';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

type WithId<Row> = Row & { id: string };

function getRows(programId: string | null) {
  return collection(getFirestore(), getBoardPath(programId));
}

function getPointsField({ weekStart }: Board): FieldPath {
  return weekStart ? new FieldPath('weekPoints', weekStart) : new FieldPath('allTimePoints');
}

async function countRows(rows: Query): Promise<number> {
  return (await getCountFromServer(rows)).data().count;
}

/** The rows of those of `userIds` who are on the board. */
async function fetchRows<Row>(programId: string | null, userIds: string[]): Promise<WithId<Row>[]> {
  const snapshots = await Promise.all(
    splitIntoChunks(userIds, MAX_IDS_PER_QUERY).map((ids) =>
      getDocsFromServer(query(getRows(programId), where(documentId(), 'in', ids))),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((row) => ({ ...decodeSnapshot<Row>(row), id: row.id })));
}

export function watchTopRows(
  board: Board,
  rowCount: number,
  observer: Observer<WithId<LeaderboardRow>[]>,
): () => void {
  return watchQuery(
    query(getRows(board.programId), orderBy(getPointsField(board), 'desc'), limit(rowCount)),
    observer,
  );
}

/** The rank of `points` among the rows of all but `excludedIds`. */
export async function fetchRank(board: Board, points: number, excludedIds: string[]): Promise<number> {
  const [higherCount, excludedRows] = await Promise.all([
    countRows(query(getRows(board.programId), where(getPointsField(board), '>', points))),
    fetchRows<LeaderboardRow>(board.programId, excludedIds),
  ]);
  return 1 + higherCount - excludedRows.filter((row) => getRowPoints(row, board.weekStart) > points).length;
}

/** Those who trained most recently come first. */
export function watchPeers(
  programId: string,
  rowCount: number,
  observer: Observer<WithId<PeerRow>[]>,
): () => void {
  return watchQuery(query(getRows(programId), orderBy('lastTrainedDate', 'desc'), limit(rowCount)), observer);
}

export function fetchPeers(programId: string, userIds: string[]): Promise<WithId<PeerRow>[]> {
  return fetchRows(programId, userIds);
}

/** Counts all of a program's peers but `excludedIds`. */
export async function fetchPeerCounts(programId: string, excludedIds: string[], now: number) {
  const [rowCount, trainedRowCount, excludedRows] = await Promise.all([
    countRows(getRows(programId)),
    countRows(query(getRows(programId), where('trainedUntil', '>', now))),
    fetchPeers(programId, excludedIds),
  ]);
  return {
    peerCount: rowCount - excludedRows.length,
    trainedCount: trainedRowCount - excludedRows.filter((row) => hasTrainedToday(row, now)).length,
  };
}

/** At most one pending request to `userId`, so that the reads of a launch do not grow with her requests. */
export function watchFirstReceivedRequest(userId: string, observer: Observer<Connection[]>): () => void {
  const requests = query(
    collection(getFirestore(), 'connections'),
    where('readerIds', 'array-contains', userId),
    where('toId', '==', userId),
    where('state', '==', 'pending'),
    limit(1),
  );
  return watchQuery<Connection>(requests, observer);
}

export function watchConnections(userId: string, observer: Observer<Connection[]>): () => void {
  return watchQuery<Connection>(
    query(collection(getFirestore(), 'connections'), where('readerIds', 'array-contains', userId)),
    observer,
  );
}
