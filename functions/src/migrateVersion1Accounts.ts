import type { Catalog } from '@/domain/catalog/catalog';
import { findPeerProgramId } from '@/domain/community/publicRows';
import { addMissingOrdinaryEnrollment } from '@/domain/schedule/ordinaryEnrollment';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getRowRef, writePublicDocuments } from './community/publicCopies';
import { getAccountRef, readAccount } from './store/accounts';
import { loadCatalog } from './store/catalog';
import { readMember, readSummary, writeMember } from './store/members';
import { writeRosterEntry } from './store/roster';

const MAX_ACCOUNTS_PER_SWEEP = 1_000;

async function deletePeerRow(transaction: Transaction, userId: string): Promise<void> {
  const summary = await readSummary(transaction, userId);
  const programId = summary && findPeerProgramId(summary);
  if (programId) transaction.delete(getRowRef(programId, userId));
}

/** Also stores her account in the current format, which takes it out of the sweep's query. */
async function migrateAccount(
  transaction: Transaction,
  userId: string,
  catalog: Catalog,
  now: number,
): Promise<void> {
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
  if (globalRow.exists) writePublicDocuments(transaction, userId, undefined, summary);
  await writeRosterEntry(transaction, userId, { account, summary }, now);
}

/**
 * Version 1 had no roster and left pregnant and postnatal members out of every peer list. They may never sync again.
 * Every member's row is created anew, since a row's fields or `createTime` would otherwise identify the added ones.
 */
export async function migrateVersion1Accounts(now: number): Promise<void> {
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
      await firestore.runTransaction((transaction) => migrateAccount(transaction, id, catalog, now));
    } catch (error) {
      logger.error(`migrateVersion1Accounts failed for user ${id}`, error);
    }
  }
}
