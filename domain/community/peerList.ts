import { findById, rankByScore } from '../collections';
import { hasTrainedToday, type PeerRow } from './publicRows';

type Row = PeerRow & { id: string };

export interface Peer extends Row {
  isConnected: boolean;
  hasTrainedToday: boolean;
}

/**
 * Her connections, then the other `pageRows`, each group with those who trained today first. A connection who is
 * also in `pageRows` takes that row, which is the more recent.
 */
export function listPeers(connectedRows: Row[], pageRows: Row[], now: number): Peer[] {
  const rows = [...connectedRows.filter(({ id }) => !findById(pageRows, id)), ...pageRows];
  const peers = rows.map((row) => ({
    ...row,
    isConnected: findById(connectedRows, row.id) !== undefined,
    hasTrainedToday: hasTrainedToday(row, now),
  }));
  const trainedFirst = rankByScore(peers, (peer) => Number(peer.hasTrainedToday));
  return rankByScore(trainedFirst, (peer) => Number(peer.isConnected));
}
