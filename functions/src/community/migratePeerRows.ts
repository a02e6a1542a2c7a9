import type { Catalog } from '@/domain/catalog/catalog';
import { findPeerProgramId } from '@/domain/community/publicRows';
import { addMissingOrdinaryEnrollment } from '@/domain/schedule/ordinaryEnrollment';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getRowRef, writePublicRows } from './publicCopies';
import { getAccountRef, readAccount } from '../store/accounts';
import { loadCatalog } from '../store/catalog';
import { readMember, readSummary, writeMember } from '../store/members';

const MAX_ACCOUNTS_PER_SWEEP = 1_000;

async function deletePeerRow(transaction: Transaction, userId: string): Promise<void> {
  const summary = await readSummary(transaction, userId);
  const programId = summary && findPeerProgramId(summary);
  if (programId) transaction.delete(getRowRef(programId, userId));
}

/** Also stores her account in the current format, which takes it out of the sweep's query. */
async function rewriteRows(transaction: Transaction, userId: string, catalog: Catalog): Promise<void> {
  const [account, loaded, globalRow] = await Promise.all([
    readAccount(transaction, userId),
    readMember(transaction, userId, [], catalog.version),
    transaction.get(getRowRef(null, userId)),
  ]);
  if (!account) return;
  transaction.set(getAccountRef(userId), account);
  if (!loaded.member || account.deletedAt) return;

  const summary = addMissingOrdinaryEnrollment(loaded.member.summary, catalog);
  writeMember(transaction, userId, loaded, { ...loaded.member, summary });
  if (globalRow.exists) writePublicRows(transaction, userId, undefined, summary);
}

/**
 * Version 1 left pregnant and postnatal members out of every peer list, and they may never send another action.
 * Every member's row is created anew, since a row's fields or `createTime` would otherwise identify the added ones.
 */
export async function migratePeerRows(): Promise<void> {
  const firestore = getFirestore();
  const accounts = await firestore
    .collection('users')
    .where('formatVersion', '==', 1)
    .limit(MAX_ACCOUNTS_PER_SWEEP)
    .get();
  if (accounts.empty) return;

  const catalog = await loadCatalog();
  for (const { id } of accounts.docs) {
    try {
      await firestore.runTransaction((transaction) => deletePeerRow(transaction, id));
      await firestore.runTransaction((transaction) => rewriteRows(transaction, id, catalog));
    } catch (error) {
      logger.error(`migratePeerRows failed for user ${id}`, error);
    }
  }
}
