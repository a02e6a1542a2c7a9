import { actionSchema } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import type { AdjustmentRequest } from '@/domain/community/requests';
import { getToday } from '@/domain/member/today';
import { getFirestore } from 'firebase-admin/firestore';

import { parseInput, type CallContext } from '../callable';
import { commitActions } from '../commitActions';
import { createRefusal } from '../refusal';
import { requireAssignedStaff } from './requireAssignedStaff';
import { loadCatalog } from '../store/catalog';
import { readSummary } from '../store/members';

/** Applies a coach's change to one of her members, by the same rules as the member's own changes. */
export async function adjustPlan(
  { memberId, action: payload }: AdjustmentRequest,
  { caller, now }: CallContext,
): Promise<SyncResponse> {
  const catalog = await loadCatalog();
  return getFirestore().runTransaction(async (transaction) => {
    const [{ author, memberAccount: account }, summary] = await Promise.all([
      requireAssignedStaff(transaction, caller.id, memberId),
      readSummary(transaction, memberId),
    ]);
    if (!summary) throw createRefusal('notYourMember');

    const { timezone, utcOffsetMinutes } = summary.profile;
    const moment = { at: now, zone: timezone, utcOffsetMinutes };
    const action = parseInput(actionSchema, {
      ...payload,
      ...moment,
      heldDate: getToday(summary, moment),
      staffAuthor: author,
    });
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
