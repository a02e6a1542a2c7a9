import type { Refusal } from '@/domain/actions/refusal';
import { actionSchema, type Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import { migrateAction } from '@/domain/format/migrate';
import { adaptSyncResponse } from '@/domain/format/syncResponse';
import { MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import { idSchema } from '@/domain/validation';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import type { CallContext } from './callable';
import { commitActions } from './commitActions';
import { assignNewMember } from './staff/assignment';
import { createAccount, getAccountRef, readCallerAccount } from './store/accounts';
import { loadCatalog } from './store/catalog';

/** Actions are validated one by one afterwards, so that a malformed one blocks no other. */
export const syncRequestSchema = z
  .object({
    actions: z.object({ id: idSchema }).passthrough().array().max(MAX_ACTIONS_PER_BATCH),
    /** The format of `actions`. A version 1 app omits it. */
    formatVersion: z.number().int().min(1).default(1),
  })
  .strict();

function parseActions(inputs: { id: string }[]): { actions: Action[]; refusals: Refusal[] } {
  const actions: Action[] = [];
  const refusals: Refusal[] = [];
  for (const input of inputs) {
    const parsed = actionSchema.safeParse(input);
    if (parsed.success) actions.push(parsed.data);
    else refusals.push({ actionId: input.id, reason: 'invalidAction' });
  }
  return { actions, refusals };
}

/** Applies a batch from the caller's outbox in one transaction. Her first call creates her account. */
export async function syncActions(
  request: z.infer<typeof syncRequestSchema>,
  { caller, now }: CallContext,
): Promise<SyncResponse> {
  const { actions, refusals: invalidActions } = parseActions(
    request.actions.map((action) => migrateAction(action, request.formatVersion)),
  );
  const catalog = await loadCatalog();

  const { revision, refusals, isNewMember } = await getFirestore().runTransaction(async (transaction) => {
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
    if (isOnboarded !== storedAccount?.isOnboarded)
      transaction.set(getAccountRef(caller.id), { ...account, isOnboarded });
    return { ...response, isNewMember: isOnboarded && !account.isOnboarded && !account.staff };
  });

  if (isNewMember) await assignNewMember(caller.id);
  return adaptSyncResponse({ revision, refusals: [...invalidActions, ...refusals] }, request.formatVersion);
}
