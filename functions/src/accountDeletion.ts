import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { CallContext } from './callable';
import { hideFromCommunity, purgeFromCommunity } from './community/removal';
import { createAccount, getAccountRef, readAccount } from './store/accounts';
import { getSummaryRef } from './store/members';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** The account document blocks her tokens, so it must outlive the last of them, which is valid for an hour. */
const PURGE_DELAY_MS = 2 * HOUR_MS;

/** Blocks sign-in and existing tokens, and hides her, at once. A repeated call completes one that failed part-way. */
export async function deleteAccount(_request: unknown, { caller, now }: CallContext): Promise<null> {
  if (caller.signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time must be within ${MAX_SIGN_IN_AGE_MS} ms of the call.`,
    );
  }

  await getFirestore().runTransaction(async (transaction) => {
    const account = (await readAccount(transaction, caller.id)) ?? createAccount(caller.email, now);
    if (account.staff)
      throw new HttpsError(
        'failed-precondition',
        'The coach role must be removed first, which reassigns her members.',
      );
    await hideFromCommunity(transaction, caller.id);
    transaction.set(getAccountRef(caller.id), { ...account, deletedAt: account.deletedAt ?? now });
  });
  await getAuth().updateUser(caller.id, { disabled: true });
  await getAuth().revokeRefreshTokens(caller.id);
  return null;
}

/** Removes the account document last, so that the next run resumes a purge that was interrupted. */
async function purgeAccount(userId: string): Promise<void> {
  await purgeFromCommunity(userId);
  await getFirestore().recursiveDelete(getSummaryRef(userId));
  // Unlike `deleteUser`, this succeeds for a user that is gone already.
  const { errors } = await getAuth().deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
  await getAccountRef(userId).delete();
}

export async function purgeDeletedAccounts(now: number): Promise<void> {
  const accounts = await getFirestore()
    .collection('users')
    .where('deletedAt', '<=', now - PURGE_DELAY_MS)
    .get();
  for (const { id } of accounts.docs) {
    await purgeAccount(id).catch((error: unknown) =>
      logger.error(`purgeAccount failed for user ${id}`, error),
    );
  }
}
