import { actionSchema } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import type { AdjustmentRequest } from '@/domain/community/requests';
import { getToday } from '@/domain/member/today';
import { getFirestore } from 'firebase-admin/firestore';

import { parseInput, type CallContext } from '../callable';
import { commitActions } from '../commitActions';
import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';
import { loadCatalog } from '../store/catalog';
import { readSummary } from '../store/members';

/** Applies a coach's change to one of her members, by the same rules as the member's own changes. */
export async function adjustPlan(
  { memberId, action: payload }: AdjustmentRequest,
  { caller, now }: CallContext,
): Promise<SyncResponse> {
  const catalog = await loadCatalog();
  return getFirestore().runTransaction(async (transaction) => {
    const [callerAccount, account, summary] = await Promise.all([
      readCallerAccount(transaction, caller.id),
      readAccount(transaction, memberId),
      readSummary(transaction, memberId),
    ]);
    const isAssigned =
      callerAccount?.role === 'coach' && [account?.coachId, account?.nutritionistId].includes(caller.id);
    if (!isAssigned || !account || account.deletedAt || !summary) throw createRefusal('notYourMember');

    const { timezone, utcOffsetMinutes } = summary.profile;
    const moment = { at: now, zone: timezone, utcOffsetMinutes };
    const action = parseInput(actionSchema, { ...payload, ...moment, heldDate: getToday(summary, moment) });
    return commitActions(transaction, {
      userId: memberId,
      account,
      actions: [action],
      now,
      catalog,
      actor: 'coach',
    });
  });
}
