import { getBlockId, getPairId, type Connection } from '@/domain/community/connections';
import type { Relation } from '@/domain/community/relation';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { writeChangedDocuments } from './changedDocuments';
import { decodeSnapshot } from './snapshots';

export function getConnectionRef(id: string) {
  return getFirestore().doc(`connections/${id}`);
}

export async function readConnection(transaction: Transaction, id: string): Promise<Connection | undefined> {
  return decodeSnapshot<Connection>(await transaction.get(getConnectionRef(id)));
}

export async function readRelation(
  transaction: Transaction,
  firstId: string,
  secondId: string,
): Promise<Relation> {
  const ids = [getPairId(firstId, secondId), getBlockId(firstId, secondId), getBlockId(secondId, firstId)];
  const snapshots = await transaction.getAll(...ids.map(getConnectionRef));
  const [connection = null, ...blocks] = snapshots.map((snapshot) => decodeSnapshot<Connection>(snapshot));
  return { connection, blocks: blocks.filter((block) => block !== undefined) };
}

function getDocumentsById({ connection, blocks }: Relation): Record<string, Connection> {
  const blocksById = Object.fromEntries(blocks.map((block) => [getBlockId(block.fromId, block.toId), block]));
  return connection
    ? { ...blocksById, [getPairId(connection.fromId, connection.toId)]: connection }
    : blocksById;
}

export function writeRelation(transaction: Transaction, before: Relation, after: Relation): void {
  writeChangedDocuments(transaction, getConnectionRef, getDocumentsById(before), getDocumentsById(after));
}

export function querySentRequests(senderId: string) {
  return getFirestore()
    .collection('connections')
    .where('fromId', '==', senderId)
    .where('state', '==', 'pending');
}
