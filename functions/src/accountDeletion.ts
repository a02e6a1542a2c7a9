import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { createAccount } from '@/domain/member/account';
import { PURGE_DELAY_HOURS } from '@/domain/member/deletion';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { CallContext } from './callable';
import { hideFromCommunity, purgeFromCommunity } from './community/removal';
import type { ServerMediaStorage } from './mediaStorage';
import { purgeStaffData } from './staff/purgeStaffData';
import { getAccountRef, readAccount } from './store/accounts';
import { getSummaryRef } from './store/members';
import { getRosterEntryRef } from './store/roster';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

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
    await hideFromCommunity(transaction, caller.id, now);
    transaction.delete(getRosterEntryRef(caller.id));
    transaction.set(getAccountRef(caller.id), { ...account, deletedAt: account.deletedAt ?? now });
  });
  await getAuth().updateUser(caller.id, { disabled: true });
  await getAuth().revokeRefreshTokens(caller.id);
  return null;
}

async function purgeDocumentsAndAuthUser(userId: string): Promise<void> {
  await purgeStaffData(userId);
  await purgeFromCommunity(userId);
  await getFirestore().recursiveDelete(getSummaryRef(userId));
  // Unlike `deleteUser`, this succeeds for a user that is gone already.
  const { errors } = await getAuth().deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
}

/** Runs `purgeStep` for each of `userIds`, logs each failure, and returns the ids for which it succeeded. */
async function runPurgeStep(
  userIds: string[],
  purgeStep: (userId: string) => Promise<void>,
): Promise<string[]> {
  const succeededIds: string[] = [];
  for (const userId of userIds) {
    try {
      await purgeStep(userId);
      succeededIds.push(userId);
    } catch (error) {
      logger.error(`purgeDeletedAccounts failed for user ${userId}`, error);
    }
  }
  return succeededIds;
}

/**
 * Photos go after every account's documents, so that an outage of `mediaStorage` delays nothing else. The account
 * document goes last, so that the next run resumes a purge that failed.
 */
export async function purgeDeletedAccounts(now: number, mediaStorage?: ServerMediaStorage): Promise<void> {
  const accounts = await getFirestore()
    .collection('users')
    .where('deletedAt', '<=', now - PURGE_DELAY_HOURS * HOUR_MS)
    .get();
  const userIds = accounts.docs.map(({ id }) => id);

  const purgedIds = await runPurgeStep(userIds, purgeDocumentsAndAuthUser);
  await runPurgeStep(purgedIds, async (userId) => {
    await mediaStorage?.removePhotos(userId);
    await getAccountRef(userId).delete();
  });
}
