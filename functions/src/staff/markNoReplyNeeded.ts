import type { ThreadPosition } from '@/domain/community/requests';
import { clearWaitingState } from '@/domain/community/threads';
import { getFirestore } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { requireThreadAccess } from '../community/requireThreadAccess';
import { createRefusal } from '../refusal';
import { readCallerAccount } from '../store/accounts';
import { getThreadRef, readThread } from '../store/threads';

/** Ends a member's wait without a message. `sequence` is the last message that the caller has seen. */
export function markNoReplyNeeded(
  { threadId, sequence }: ThreadPosition,
  context: CallContext,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const [account, storedThread] = await Promise.all([
      readCallerAccount(transaction, context.caller.id),
      readThread(transaction, threadId),
    ]);
    const thread = requireThreadAccess(storedThread, account, context);
    if (account?.role !== 'coach') throw createRefusal('notYourMember');
    if (thread.waitingSince === null) return null;
    if (sequence < thread.messageCount) throw createRefusal('newerMessage');

    transaction.set(getThreadRef(threadId), clearWaitingState(thread));
    return null;
  });
}
