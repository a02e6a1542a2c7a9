import type { Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import { processSyncRequest, type SyncRequest } from '@/domain/actions/syncRequest';
import type { Catalog } from '@/domain/catalog/catalog';
import { NewerFormatError } from '@/domain/format/migrate';
import { createAccount } from '@/domain/member/account';
import { mergeConsent, type Consent } from '@/domain/member/consent';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { CallContext } from './callable';
import { commitActions } from './commitActions';
import { assignNewMember } from './staff/assignment';
import { getAccountRef, readCallerAccount } from './store/accounts';
import { loadCatalog } from './store/catalog';

/** The codes of contention and outages, which `runTransaction` throws after its own retries. */
const TRANSIENT_ERROR_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

function isRequestError(error: unknown): boolean {
  if (error instanceof HttpsError || error instanceof NewerFormatError) return true;
  return error instanceof Error && 'code' in error && TRANSIENT_ERROR_CODES.includes(error.code);
}

/** Applies `actions` in one transaction. Her first batch creates her account. */
async function commitBatch(
  actions: Action[],
  sentConsent: Consent | null,
  catalog: Catalog,
  { caller, now }: CallContext,
): Promise<SyncResponse> {
  const { response, isNewMember } = await getFirestore().runTransaction(async (transaction) => {
    const storedAccount = await readCallerAccount(transaction, caller.id);
    const account = storedAccount ?? createAccount(caller.email, now);
    const response = await commitActions(transaction, {
      userId: caller.id,
      account,
      actions,
      now,
      catalog,
      actor: 'member',
    });

    const isOnboarded = response.revision > 0;
    const consent = mergeConsent(account.consent, sentConsent, now);
    const accountRef = getAccountRef(caller.id);
    if (!storedAccount) transaction.create(accountRef, { ...account, isOnboarded, consent });
    else if (isOnboarded !== account.isOnboarded || consent !== account.consent)
      transaction.update(accountRef, { isOnboarded, consent });
    return { response, isNewMember: isOnboarded && !account.isOnboarded && !account.staff };
  });

  // The batch is committed, and `assignWaitingMembers` repeats an assignment that fails.
  if (isNewMember) {
    await assignNewMember(caller.id).catch((error: unknown) =>
      logger.error(`assignNewMember failed for user ${caller.id}`, error),
    );
  }
  return response;
}

export async function syncActions(request: SyncRequest, context: CallContext): Promise<SyncResponse> {
  const catalog = await loadCatalog();
  return processSyncRequest(request, {
    commitBatch: (actions) => commitBatch(actions, request.consent, catalog, context),
    isRequestError,
    logActionError: ({ type, id }, error) =>
      logger.error(`commitBatch threw for ${type} action ${id} of user ${context.caller.id}`, error),
  });
}
