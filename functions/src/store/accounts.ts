import type { Account } from '@/domain/member/account';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../refusal';
import { decodeSnapshot } from './snapshots';

export function getAccountRef(userId: string) {
  return getFirestore().doc(`users/${userId}`);
}

export async function readAccount(transaction: Transaction, userId: string): Promise<Account | undefined> {
  return decodeSnapshot<Account>(await transaction.get(getAccountRef(userId)));
}

/** Undefined before the caller's first call. Throws for a deleted account, whose token is valid for an hour more. */
export async function readCallerAccount(
  transaction: Transaction,
  callerId: string,
): Promise<Account | undefined> {
  const account = await readAccount(transaction, callerId);
  if (account?.deletedAt) throw createRefusal('accountDeleted');
  return account;
}
